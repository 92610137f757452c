import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';
import { View } from 'react-native';

import { LineItemRow } from './LineItemRow';

import type { LineItemFields } from '~/types/lineItem';

type Props = {
  ref?: Ref<FlashListRef<LineItemFields>>;
  items: LineItemFields[];
  currency: string;
  /** Makes the rows radio buttons; null selects none. */
  selectedIndex?: number | null;
  onPressItem?(index: number): void;
};

/** Renders only the visible rows, inside a full-height sheet. */
export function LineItemList({
  ref,
  items,
  currency,
  selectedIndex,
  onPressItem,
}: Props): ReactNode {
  return (
    <FlashList
      ref={ref}
      data={items}
      maintainVisibleContentPosition={{ disabled: true }}
      renderItem={({ item, index }) => (
        <View
          className={`mb-2 rounded-2xl border px-3 ${index === selectedIndex ? 'border-accentBorder bg-accentTint' : 'border-transparent bg-card'}`}>
          <LineItemRow
            item={item}
            index={index}
            currency={currency}
            isSelected={selectedIndex === undefined ? undefined : index === selectedIndex}
            onPress={onPressItem}
          />
        </View>
      )}
    />
  );
}
