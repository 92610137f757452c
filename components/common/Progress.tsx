import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';

type Props = {
  /** Says what is happening, with a count: "Adding photo 3 of 12". */
  label: string;
  /** From 0 to 1. */
  fraction: number;
};

export function Progress({ label, fraction }: Props): ReactNode {
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="gap-2">
      <AppText variant="label" color="textSecondary" isTabular>
        {label}
      </AppText>
      <View className="h-1.5 overflow-hidden rounded-full bg-divider">
        <View className="h-full rounded-full bg-accent" style={{ width: `${percent}%` }} />
      </View>
    </View>
  );
}
