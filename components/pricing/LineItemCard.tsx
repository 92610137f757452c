import { memo, type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { AllItemsSheet } from './AllItemsSheet';
import { LineItemRow } from './LineItemRow';
import { LineItemSheet } from './LineItemSheet';
import { ReorderSheet } from './ReorderSheet';

import { AppText } from '~/components/common/AppText';
import { Button } from '~/components/common/Button';
import { RowGroup } from '~/components/common/Card';
import { IconTile } from '~/components/common/IconTile';
import { ListRow } from '~/components/common/ListRow';
import { assertLineItemCount, type LineItemActions } from '~/domain/lineItems';
import { useAction } from '~/hooks/useAction';
import { useLocalizer } from '~/hooks/useLocalizer';
import type { LineItemFields } from '~/types/lineItem';

/** A longer list shows its last rows, so that a new item and the totals stay within reach. */
const MAX_INLINE_ROW_COUNT = 15;

type Props = {
  items: LineItemFields[];
  currency: string;
  actions: LineItemActions;
  isReadOnly?: boolean;
};

function NoItems(): ReactNode {
  const { t } = useLocalizer();
  return (
    <View className="items-center gap-1 py-5">
      <IconTile icon="format-list-bulleted" />
      <AppText variant="strong" className="pt-2 text-center">
        {t('pricing.items.emptyTitle')}
      </AppText>
      <AppText variant="label" color="textMuted" className="text-center">
        {t('pricing.items.emptyMessage')}
      </AppText>
    </View>
  );
}

export const LineItemCard = memo(function LineItemCard({
  isReadOnly,
  ...listProps
}: Props): ReactNode {
  const { items, currency } = listProps;
  const { t } = useLocalizer();
  const [listSheet, setListSheet] = useState<'all' | 'reorder' | null>(null);
  const [editedIndex, setEditedIndex] = useState<number | 'new' | null>(null);
  const editItem = isReadOnly ? undefined : setEditedIndex;
  const firstInlineIndex = Math.max(items.length - MAX_INLINE_ROW_COUNT, 0);
  const closeListSheet = (): void => setListSheet(null);

  const startNewItem = useAction(async () => {
    assertLineItemCount(items.length + 1);
    setEditedIndex('new');
  });

  return (
    <>
      <RowGroup>
        {items.length === 0 && <NoItems />}
        {firstInlineIndex > 0 && (
          <ListRow
            icon="format-list-numbered"
            title={t('pricing.items.showAll', { total: items.length })}
            subtitle={t('pricing.items.lastShown', { total: MAX_INLINE_ROW_COUNT })}
            onPress={() => setListSheet('all')}
          />
        )}
        {items.slice(firstInlineIndex).map((item, offset) => (
          <LineItemRow
            key={firstInlineIndex + offset}
            item={item}
            index={firstInlineIndex + offset}
            currency={currency}
            onPress={editItem}
          />
        ))}
        {!isReadOnly && (
          <View className="flex-row flex-wrap gap-x-3">
            <Button
              variant="text"
              icon="plus"
              label={t('pricing.items.add')}
              onPress={startNewItem.run}
              className="grow"
            />
            {items.length > 1 && (
              <Button
                variant="text"
                icon="swap-vertical"
                label={t('pricing.reorder.action')}
                onPress={() => setListSheet('reorder')}
                className="grow"
              />
            )}
          </View>
        )}
      </RowGroup>
      {listSheet === 'all' && (
        <AllItemsSheet
          items={items}
          currency={currency}
          onEdit={editItem}
          onClose={closeListSheet}
        />
      )}
      {listSheet === 'reorder' && <ReorderSheet {...listProps} onClose={closeListSheet} />}
      {editedIndex !== null && (
        <LineItemSheet
          {...listProps}
          initialIndex={editedIndex === 'new' ? null : editedIndex}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </>
  );
});
