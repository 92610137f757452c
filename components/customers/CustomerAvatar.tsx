import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '~/components/common/AppText';
import { getInitials } from '~/utils/initials';

export function CustomerAvatar({ name, isLarge }: { name: string; isLarge?: boolean }): ReactNode {
  return (
    <View
      aria-hidden
      className={`items-center justify-center rounded-full bg-accentTint ${isLarge ? 'h-16 w-16' : 'h-11 w-11'}`}>
      <AppText
        variant={isLarge ? 'subtitle' : 'strong'}
        color="accentText"
        allowFontScaling={false}>
        {getInitials(name)}
      </AppText>
    </View>
  );
}
