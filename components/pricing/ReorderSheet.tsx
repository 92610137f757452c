import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { ReorderList } from './ReorderList';

import { AppText } from '~/components/common/AppText';
import { Button } from '~/components/common/Button';
import { IconButton } from '~/components/common/IconButton';
import { Sheet } from '~/components/common/Sheet';
import type { LineItemActions } from '~/domain/lineItems';
import { useAction } from '~/hooks/useAction';
import { useLocalizer } from '~/hooks/useLocalizer';
import { useServices } from '~/hooks/useServices';
import type { LineItemFields } from '~/types/lineItem';

const MOVES = [
  { name: 'toTop', icon: 'arrow-collapse-up', offset: -Infinity },
  { name: 'up', icon: 'arrow-up', offset: -1 },
  { name: 'down', icon: 'arrow-down', offset: 1 },
  { name: 'toBottom', icon: 'arrow-collapse-down', offset: Infinity },
] as const;

type Props = {
  items: LineItemFields[];
  currency: string;
  actions: LineItemActions;
  onClose(): void;
};

/** The arrows stay in place under the thumb while the selected row moves. */
export function ReorderSheet({ items, currency, actions, onClose }: Props): ReactNode {
  const { t } = useLocalizer();
  const { haptics } = useServices();
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);

  const moveItem = useAction(async (fromIndex: number, toIndex: number) => {
    await actions.move(fromIndex, toIndex - fromIndex);
    haptics.playSelection();
    setSelectedIndex(toIndex);
  });

  const moveButtons = MOVES.map(({ name, icon, offset }) => {
    const fromIndex = selectedIndex ?? 0;
    const toIndex = Math.min(Math.max(fromIndex + offset, 0), items.length - 1);
    return (
      <IconButton
        key={name}
        variant="filled"
        icon={icon}
        label={t(`pricing.reorder.${name}`)}
        disabled={selectedIndex === null || toIndex === fromIndex}
        onPress={() => moveItem.run(fromIndex, toIndex)}
        className="grow"
      />
    );
  });

  return (
    <Sheet
      title={t('pricing.reorder.title')}
      isFullHeight
      onClose={onClose}
      footer={
        <>
          <View className="flex-row gap-3">{moveButtons}</View>
          <Button variant="primary" label={t('common.actions.done')} onPress={onClose} />
        </>
      }>
      <AppText variant="label" color="textMuted" accessibilityLiveRegion="polite">
        {selectedIndex === null
          ? t('pricing.reorder.instructions')
          : t('pricing.reorder.position', { position: selectedIndex + 1, total: items.length })}
      </AppText>
      <ReorderList
        items={items}
        currency={currency}
        selectedIndex={selectedIndex}
        onSelect={setSelectedIndex}
      />
    </Sheet>
  );
}
