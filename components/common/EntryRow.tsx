import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

import { useCompactLayout } from '~/hooks/useCompactLayout';

/** A longer amount would leave too little room for the title beside it. */
const MAX_INLINE_AMOUNT_LENGTH = 12;
const ROW_CLASSES = 'min-h-[60px] flex-row items-center gap-3 py-2.5';

type Props = {
  icon: IconName;
  title: string;
  subtitle: string;
  /** Formatted text. */
  amount: string;
  onPress?(): void;
};

/** A line item, a suggested price or a payment: what it is, and its amount. */
export function EntryRow({ icon, title, subtitle, amount, onPress }: Props): ReactNode {
  const isStacked = useCompactLayout() || amount.length > MAX_INLINE_AMOUNT_LENGTH;
  const label = `${title}, ${subtitle}, ${amount}`;
  const content = (
    <>
      <IconTile icon={icon} />
      <View className={`flex-1 gap-x-3 ${isStacked ? '' : 'flex-row items-center'}`}>
        <View className={isStacked ? '' : 'flex-1'}>
          {/* Without onPress there is no editor in which to read the rest of a long title. */}
          <AppText variant="medium" numberOfLines={onPress ? 2 : undefined}>
            {title}
          </AppText>
          <AppText variant="label" color="textMuted">
            {subtitle}
          </AppText>
        </View>
        <AppText variant="strong" isTabular>
          {amount}
        </AppText>
      </View>
    </>
  );

  if (!onPress) {
    return (
      <View accessible role="group" aria-label={label} className={ROW_CLASSES}>
        {content}
      </View>
    );
  }
  return (
    <Touchable label={label} onPress={onPress} className={ROW_CLASSES}>
      {content}
    </Touchable>
  );
}
