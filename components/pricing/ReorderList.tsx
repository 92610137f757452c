import { type ReactNode, useEffect, useRef } from 'react';
import { FlatList, useWindowDimensions, View } from 'react-native';

import { AppText } from '~/components/common/AppText';
import { Icon } from '~/components/common/Icon';
import { Touchable } from '~/components/common/Touchable';
import { calculateLineTotal } from '~/domain/pricing';
import { useLocalizer } from '~/hooks/useLocalizer';
import type { LineItemFields } from '~/types/lineItem';

const ROW_TEXT_HEIGHT = 42;
const ROW_SPACING = 26;

type Props = {
  items: LineItemFields[];
  currency: string;
  selectedIndex: number | null;
  onSelect(index: number): void;
};

/**
 * Follows the selected row. A jump over hundreds of rows needs exact offsets, which FlashList only
 * estimates, so this is a FlatList with rows of one height.
 */
export function ReorderList({ items, currency, selectedIndex, onSelect }: Props): ReactNode {
  const { formatMoney } = useLocalizer();
  const listRef = useRef<FlatList<LineItemFields>>(null);
  const rowHeight = Math.ceil(ROW_TEXT_HEIGHT * useWindowDimensions().fontScale) + ROW_SPACING;

  useEffect(() => {
    if (selectedIndex === null) return;
    listRef.current?.scrollToIndex({ index: selectedIndex, viewPosition: 0.5, animated: false });
  }, [selectedIndex]);

  function renderRow(item: LineItemFields, index: number): ReactNode {
    const isSelected = index === selectedIndex;
    const amount = formatMoney(calculateLineTotal(item), currency);
    return (
      <Touchable
        role="radio"
        label={`${item.description}, ${amount}`}
        aria-checked={isSelected}
        onPress={() => onSelect(index)}
        className={`mb-2 flex-1 flex-row items-center gap-3 rounded-2xl border px-4 ${isSelected ? 'border-accentBorder bg-accentTint' : 'border-transparent bg-card'}`}>
        <Icon
          name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
          color={isSelected ? 'accentText' : 'outline'}
        />
        <View className="flex-1">
          <AppText variant="medium" numberOfLines={1}>
            {item.description}
          </AppText>
          <AppText variant="label" color="textMuted" isTabular numberOfLines={1}>
            {amount}
          </AppText>
        </View>
      </Touchable>
    );
  }

  return (
    <FlatList
      ref={listRef}
      data={items}
      extraData={selectedIndex}
      windowSize={5}
      keyExtractor={(_, index) => String(index)}
      getItemLayout={(_, index) => ({ index, length: rowHeight, offset: rowHeight * index })}
      renderItem={({ item, index }) => (
        <View style={{ height: rowHeight }}>{renderRow(item, index)}</View>
      )}
    />
  );
}
