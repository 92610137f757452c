import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { type Tone, TONES } from './tones';

export function Badge({ label, tone }: { label: string; tone: Tone }): ReactNode {
  return (
    <View className={`rounded-full px-2.5 py-[3px] ${TONES[tone].classes}`}>
      <AppText variant="badge" color={TONES[tone].color}>
        {label}
      </AppText>
    </View>
  );
}
