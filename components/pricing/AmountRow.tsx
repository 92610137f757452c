import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText, type TextVariant } from '~/components/common/AppText';
import type { ColorName } from '~/constants/theme';

type Props = {
  label: string;
  /** Formatted text. */
  amount: string;
  variant?: TextVariant;
  color?: ColorName;
};

/** A screen reader announces the label and amount together. A long amount wraps to its own line. */
export function AmountRow({ label, amount, variant, color }: Props): ReactNode {
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}, ${amount}`}
      className="flex-row flex-wrap items-baseline gap-x-3">
      <AppText variant={variant} color={color} className="shrink">
        {label}
      </AppText>
      <AppText variant={variant} color={color} isTabular className="shrink grow text-right">
        {amount}
      </AppText>
    </View>
  );
}
