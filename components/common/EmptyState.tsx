import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

type Props = {
  icon: IconName;
  title: string;
  message: string;
  /** The buttons for the next action. */
  children?: ReactNode;
};

export function EmptyState({ icon, title, message, children }: Props): ReactNode {
  return (
    <View className="grow items-center justify-center gap-3 px-4 py-8">
      <View className="h-24 w-24 items-center justify-center rounded-full bg-fill">
        <Icon name={icon} color="accentText" size={44} />
      </View>
      <AppText role="heading" variant="subtitle" className="text-center">
        {title}
      </AppText>
      <AppText color="textMuted" className="text-center">
        {message}
      </AppText>
      {children ? <View className="gap-3 self-stretch pt-2">{children}</View> : null}
    </View>
  );
}
