import { useState, type ReactNode } from 'react';
import { View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { AppText } from '~/components/common/AppText';
import { formatDuration } from '~/utils/duration';

const ACCESSIBILITY_STEP_SEC = 5;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
/** A drag has to be horizontal by this many points, so that the list still scrolls. */
const DRAG_THRESHOLD = 8;

type Props = {
  title: string;
  accessibilityLabel: string;
  positionSec: number;
  durationSec: number;
  onSeek(positionSec: number): void;
};

/** A title and times above a track. The whole area takes taps and drags. */
export function SeekBar({
  title,
  accessibilityLabel,
  positionSec,
  durationSec,
  onSeek,
}: Props): ReactNode {
  const [width, setWidth] = useState(1);
  const [dragSec, setDragSec] = useState<number | null>(null);

  const clampPosition = (seconds: number): number => Math.min(Math.max(seconds, 0), durationSec);
  const getPositionAt = (x: number): number => clampPosition((x / width) * durationSec);
  const shownSec = clampPosition(dragSec ?? positionSec);
  const percent = durationSec > 0 ? (shownSec / durationSec) * 100 : 0;
  const timeText =
    shownSec > 0
      ? `${formatDuration(shownSec)} / ${formatDuration(durationSec)}`
      : formatDuration(durationSec);

  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onUpdate(({ x }) => setDragSec(getPositionAt(x)))
    .onEnd(({ x }) => onSeek(getPositionAt(x)))
    .onFinalize(() => setDragSec(null));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(DRAG_THRESHOLD)
    .onStart(({ x }) => onSeek(getPositionAt(x)));

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
    onSeek(clampPosition(positionSec + direction * ACCESSIBILITY_STEP_SEC));
  }

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)} touchAction="pan-y">
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={accessibilityLabel}
        aria-valuemin={0}
        aria-valuemax={durationSec}
        aria-valuenow={Math.floor(shownSec)}
        aria-valuetext={timeText}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        className="min-h-12 flex-1 justify-center gap-2 py-1">
        <View className="flex-row flex-wrap justify-between gap-x-2">
          <AppText variant="labelStrong">{title}</AppText>
          <AppText variant="label" color="textMuted" isTabular>
            {timeText}
          </AppText>
        </View>
        <View className="h-1 justify-center rounded-full bg-divider">
          <View className="h-1 rounded-full bg-accent" style={{ width: `${percent}%` }} />
          {shownSec > 0 && (
            <View
              className="absolute -ml-1.5 h-3 w-3 rounded-full bg-accentBorder"
              style={{ left: `${percent}%` }}
            />
          )}
        </View>
      </View>
    </GestureDetector>
  );
}
