import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '~/components/common/AppText';
import { Icon } from '~/components/common/Icon';
import { getInitials } from '~/utils/initials';

const SIZE = 56;

/** The business's logo, or its initials while it has none. */
export function BusinessAvatar({
  name,
  logoUri,
}: {
  name: string;
  logoUri: string | null;
}): ReactNode {
  const initials = getInitials(name);
  if (logoUri) {
    return (
      <View
        aria-hidden
        className="overflow-hidden rounded-2xl border border-divider bg-overlayText">
        <Image
          source={{ uri: logoUri }}
          alt=""
          cachePolicy="memory"
          contentFit="contain"
          style={{ width: SIZE, height: SIZE }}
        />
      </View>
    );
  }
  return (
    <View
      aria-hidden
      className="h-14 w-14 items-center justify-center rounded-2xl border border-accentBorder bg-accent">
      {initials ? (
        <AppText variant="subtitle" color="onAccent" maxFontSizeMultiplier={1}>
          {initials}
        </AppText>
      ) : (
        <Icon name="storefront-outline" color="onAccent" size={28} />
      )}
    </View>
  );
}
