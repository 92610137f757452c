import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { type Tone, TONES } from './tones';

type Props = {
  tone: Tone;
  text: string;
  icon?: IconName;
  /** Small text buttons, shown under the text. */
  children?: ReactNode;
};

/** A message that stays on the page for as long as its cause does. */
export function Banner({ tone, text, icon = TONES[tone].icon, children }: Props): ReactNode {
  return (
    <View
      aria-live="polite"
      className={`flex-row gap-3 rounded-2xl px-4 pt-3 ${children ? '' : 'pb-3'} ${TONES[tone].classes}`}>
      <Icon name={icon} color={TONES[tone].color} size={20} />
      <View className="flex-1">
        <AppText variant="label">{text}</AppText>
        {children ? <View className="flex-row flex-wrap gap-x-6">{children}</View> : null}
      </View>
    </View>
  );
}
