import { useEffect, useState } from 'react';
import type { ViewStyle } from 'react-native';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import {
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import {
  clampZoom,
  getSwipeIndex,
  MAX_ZOOM_SCALE,
  NO_ZOOM,
  scaleZoom,
  type Point,
  type Size,
  type Zoom,
} from '~/domain/photoZoom';
import type { Photo } from '~/types/photo';

const TIMING = { duration: 200 };
const DOUBLE_TAP_SCALE = 3;
/** A swipe counts as far as it would travel in this time at its final velocity. */
const SWIPE_PROJECTION_SEC = 0.15;

type Options = {
  photo: Photo;
  index: number;
  photoCount: number;
  viewport: Size;
  onIndexChange(index: number): void;
};

type PhotoGestures = {
  gesture: ComposedGesture;
  pagesStyle: AnimatedStyle<ViewStyle>;
  zoomStyle: AnimatedStyle<ViewStyle>;
  canZoomIn: boolean;
  canZoomOut: boolean;
  zoomBy(factor: number): void;
};

/** Pinch and double tap zoom. A drag moves a zoomed photo, and otherwise turns the page. */
export function usePhotoGestures({
  photo,
  index,
  photoCount,
  viewport,
  onIndexChange,
}: Options): PhotoGestures {
  const zoom = useSharedValue(NO_ZOOM);
  const pagePosition = useSharedValue(index);
  const [canZoomIn, setCanZoomIn] = useState(true);
  const [canZoomOut, setCanZoomOut] = useState(false);
  const image = { width: photo.width, height: photo.height };

  useEffect(() => {
    zoom.set(NO_ZOOM);
    pagePosition.set(withTiming(index, TIMING));
  }, [photo.id, index, zoom, pagePosition]);

  useAnimatedReaction(
    () => zoom.get().scale < MAX_ZOOM_SCALE,
    (isBelowMax, wasBelowMax) => {
      if (isBelowMax !== wasBelowMax) scheduleOnRN(setCanZoomIn, isBelowMax);
    }
  );
  useAnimatedReaction(
    () => zoom.get().scale > 1,
    (isZoomed, wasZoomed) => {
      if (isZoomed !== wasZoomed) scheduleOnRN(setCanZoomOut, isZoomed);
    }
  );

  const getScaledZoom = (factor: number, focus: Point): Zoom => {
    'worklet';
    return clampZoom(scaleZoom(zoom.get(), factor, focus, viewport), image, viewport);
  };

  const pinch = Gesture.Pinch()
    .onStart(() => pagePosition.set(withTiming(index, TIMING)))
    .onChange(({ scaleChange, focalX, focalY }) => {
      zoom.set(getScaledZoom(scaleChange, { x: focalX, y: focalY }));
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(20)
    .onStart(({ x, y }) => {
      const nextZoom = zoom.get().scale > 1 ? NO_ZOOM : getScaledZoom(DOUBLE_TAP_SCALE, { x, y });
      zoom.set(withTiming(nextZoom, TIMING));
    });

  const drag = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY, numberOfPointers }) => {
      const { scale, x, y } = zoom.get();
      if (scale > 1) {
        zoom.set(clampZoom({ scale, x: x + changeX, y: y + changeY }, image, viewport));
      } else if (numberOfPointers === 1) {
        pagePosition.set(pagePosition.get() - changeX / viewport.width);
      }
    })
    .onEnd(({ velocityX }) => {
      // The page has not moved if the drag belonged to a pinch or to a zoomed photo.
      const dragOffset = pagePosition.get() - index;
      if (dragOffset === 0) return;
      const offset = dragOffset - (velocityX * SWIPE_PROJECTION_SEC) / viewport.width;
      const nextIndex = getSwipeIndex(index, offset, photoCount);
      pagePosition.set(withTiming(nextIndex, TIMING));
      scheduleOnRN(onIndexChange, nextIndex);
    });

  const pagesStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -pagePosition.get() * viewport.width }],
  }));
  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return {
    gesture: Gesture.Simultaneous(pinch, drag, doubleTap),
    pagesStyle,
    zoomStyle,
    canZoomIn,
    canZoomOut,
    zoomBy(factor) {
      const center = { x: viewport.width / 2, y: viewport.height / 2 };
      zoom.set(withTiming(getScaledZoom(factor, center), TIMING));
    },
  };
}
