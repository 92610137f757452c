import { useId } from 'react';
import type { GestureResponderEvent } from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 350;
const DOUBLE_TAP_DISTANCE = 32;

let lastTap: { controlId: string; pageX: number; pageY: number; timestamp: number } | undefined;

/**
 * Returns a press handler that ignores the second half of a double tap when the first half
 * replaced the control under the finger, as Share replaces Invoice.
 */
export function useTapGuard(onPress: () => void): (event?: GestureResponderEvent) => void {
  const controlId = useId();
  return (event) => {
    if (event && isStrayTap(controlId, event)) return;
    onPress();
  };
}

function isStrayTap(controlId: string, { nativeEvent }: GestureResponderEvent): boolean {
  const { pageX, pageY, timestamp } = nativeEvent;
  const previousTap = lastTap;
  lastTap = { controlId, pageX, pageY, timestamp };
  return (
    previousTap !== undefined &&
    previousTap.controlId !== controlId &&
    timestamp - previousTap.timestamp < DOUBLE_TAP_INTERVAL_MS &&
    Math.hypot(pageX - previousTap.pageX, pageY - previousTap.pageY) < DOUBLE_TAP_DISTANCE
  );
}
