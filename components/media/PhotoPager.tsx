import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { PhotoImage } from './PhotoImage';

import { IconButton } from '~/components/common/IconButton';
import { useLocalizer } from '~/hooks/useLocalizer';
import { usePhotoGestures } from '~/hooks/usePhotoGestures';
import type { Photo } from '~/types/photo';

const ZOOM_STEP = 2;

type Props = { photos: Photo[]; photo: Photo; index: number; onIndexChange(index: number): void };

/** Draws `photo` and its two neighbors, so that memory does not grow with the photo count. */
export function PhotoPager({ photos, photo, index, onIndexChange }: Props): ReactNode {
  const { t } = useLocalizer();
  const [viewport, setViewport] = useState({ width: 0, height: 0 });
  const { gesture, pagesStyle, zoomStyle, canZoomIn, canZoomOut, zoomBy } = usePhotoGestures({
    photo,
    index,
    photoCount: photos.length,
    viewport,
    onIndexChange,
  });
  const firstIndex = Math.max(0, index - 1);

  return (
    <View className="flex-1 bg-viewerBackground">
      <GestureDetector gesture={gesture}>
        <View
          collapsable={false}
          className="flex-1 overflow-hidden"
          onLayout={({ nativeEvent: { layout } }) =>
            setViewport({ width: layout.width, height: layout.height })
          }>
          <Animated.View style={[{ flex: 1 }, pagesStyle]}>
            {photos.slice(firstIndex, index + 2).map(({ id, filePath, caption }, offset) => (
              <View
                key={id}
                aria-hidden={id !== photo.id}
                className="absolute overflow-hidden"
                style={{ ...viewport, left: (firstIndex + offset) * viewport.width }}>
                <Animated.View style={[{ flex: 1 }, zoomStyle]}>
                  <PhotoImage
                    path={filePath}
                    accessibilityLabel={
                      caption || t('media.photos.photoName', { number: firstIndex + offset + 1 })
                    }
                    contentFit="contain"
                    allowDownscaling={false}
                  />
                </Animated.View>
              </View>
            ))}
          </Animated.View>
        </View>
      </GestureDetector>
      <View className="flex-row justify-between px-1.5">
        <IconButton
          color="overlayText"
          icon="chevron-left"
          label={t('media.viewer.previous')}
          disabled={index === 0}
          onPress={() => onIndexChange(index - 1)}
        />
        <View className="flex-row gap-2">
          <IconButton
            color="overlayText"
            icon="magnify-minus-outline"
            label={t('media.viewer.zoomOut')}
            disabled={!canZoomOut}
            onPress={() => zoomBy(1 / ZOOM_STEP)}
          />
          <IconButton
            color="overlayText"
            icon="magnify-plus-outline"
            label={t('media.viewer.zoomIn')}
            disabled={!canZoomIn}
            onPress={() => zoomBy(ZOOM_STEP)}
          />
        </View>
        <IconButton
          color="overlayText"
          icon="chevron-right"
          label={t('media.viewer.next')}
          disabled={index === photos.length - 1}
          onPress={() => onIndexChange(index + 1)}
        />
      </View>
    </View>
  );
}
