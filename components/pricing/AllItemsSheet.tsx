import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { LineItemRow } from './LineItemRow';

import { Sheet } from '~/components/common/Sheet';
import { useLocalizer } from '~/hooks/useLocalizer';
import type { LineItemFields } from '~/types/lineItem';

type Props = {
  items: LineItemFields[];
  currency: string;
  onEdit?(index: number): void;
  onClose(): void;
};

export function AllItemsSheet({ items, currency, onEdit, onClose }: Props): ReactNode {
  const { t } = useLocalizer();
  return (
    <Sheet title={t('pricing.items.allTitle')} isFullHeight onClose={onClose}>
      <FlashList
        data={items}
        renderItem={({ item, index }) => (
          <View className="mb-2 rounded-2xl bg-card px-4">
            <LineItemRow item={item} index={index} currency={currency} onPress={onEdit} />
          </View>
        )}
      />
    </Sheet>
  );
}
