import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';

export function IconTile({
  icon,
  isDestructive,
}: {
  icon: IconName;
  isDestructive?: boolean;
}): ReactNode {
  return (
    <View
      className={`h-10 w-10 items-center justify-center rounded-xl ${isDestructive ? 'bg-dangerTint' : 'bg-accentTint'}`}>
      <Icon name={icon} color={isDestructive ? 'danger' : 'accentText'} />
    </View>
  );
}
