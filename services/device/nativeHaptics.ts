import {
  AndroidHaptics,
  notificationAsync,
  NotificationFeedbackType,
  performAndroidHapticsAsync,
  selectionAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

import type { Haptics } from './haptics';

/** A device without the effect rejects, which must not fail the action that it confirms. */
function ignoreFailure(effect: Promise<void>): void {
  effect.catch(() => {});
}

export function createNativeHaptics(): Haptics {
  if (Platform.OS === 'android') {
    // These follow the system's touch feedback setting and need no VIBRATE permission.
    return {
      playSuccess: () => ignoreFailure(performAndroidHapticsAsync(AndroidHaptics.Confirm)),
      playSelection: () => ignoreFailure(performAndroidHapticsAsync(AndroidHaptics.Clock_Tick)),
    };
  }
  return {
    playSuccess: () => ignoreFailure(notificationAsync(NotificationFeedbackType.Success)),
    playSelection: () => ignoreFailure(selectionAsync()),
  };
}
