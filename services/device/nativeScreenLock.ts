import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { ScreenLock } from './screenLock';

export function createNativeScreenLock(): ScreenLock {
  let lockCount = 0;
  return {
    keepAwake() {
      // One tag per lock, so that releasing one leaves the others in force.
      const tag = `screen-lock-${++lockCount}`;
      // Android rejects both calls when there is no activity, and then no screen to keep on.
      activateKeepAwakeAsync(tag).catch(() => {});
      return () => void deactivateKeepAwake(tag).catch(() => {});
    },
  };
}
