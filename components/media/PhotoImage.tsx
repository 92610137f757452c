import { Image, type ImageProps } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '~/components/common/AppText';
import { Icon } from '~/components/common/Icon';
import { useLocalizer } from '~/hooks/useLocalizer';
import { useServices } from '~/hooks/useServices';

type Props = Pick<ImageProps, 'contentFit' | 'allowDownscaling' | 'accessibilityLabel'> & {
  path: string;
};

/** Fills its parent with a stored image, or with a placeholder if the file cannot be loaded. */
export function PhotoImage({ path, accessibilityLabel = '', ...imageProps }: Props): ReactNode {
  const { t } = useLocalizer();
  const { repository } = useServices();
  // The grid recycles its cells, so a failure belongs to a path and not to the component.
  const [failedPath, setFailedPath] = useState<string | null>(null);

  if (failedPath === path) {
    return (
      <View className="flex-1 items-center justify-center gap-1 bg-fill p-1">
        <Icon name="image-off-outline" color="textMuted" />
        <AppText
          variant="caption"
          color="textMuted"
          maxFontSizeMultiplier={1.2}
          className="text-center">
          {t('media.photos.missing')}
        </AppText>
      </View>
    );
  }

  return (
    <Image
      source={{ uri: repository.getFileUri(path) }}
      recyclingKey={path}
      // A copy in the disk cache would outlive the deleted photo.
      cachePolicy="memory"
      accessibilityLabel={accessibilityLabel}
      onError={() => setFailedPath(path)}
      style={{ flex: 1 }}
      {...imageProps}
    />
  );
}
