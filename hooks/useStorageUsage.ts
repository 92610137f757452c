import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { useServices } from './useServices';

import {
  type MeasurementProgress,
  measureStorageUsage,
  type StorageUsage,
} from '~/services/storageUsageService';

type StorageUsageState =
  | { status: 'measuring'; progress?: MeasurementProgress }
  | { status: 'ready'; usage: StorageUsage }
  | { status: 'failed'; error: unknown };

/** Measures while the screen is focused. A previous result stays until the next one is ready. */
export function useStorageUsage(): StorageUsageState & { retry(): void } {
  const services = useServices();
  const [state, setState] = useState<StorageUsageState>({ status: 'measuring' });
  const hasFailed = state.status === 'failed';

  useFocusEffect(
    useCallback(() => {
      if (hasFailed) return;
      const controller = new AbortController();
      measureStorageUsage(services, {
        signal: controller.signal,
        onProgress: (progress) =>
          setState((current) =>
            current.status === 'measuring' ? { ...current, progress } : current
          ),
      }).then(
        (usage) => usage && setState({ status: 'ready', usage }),
        (error: unknown) => setState({ status: 'failed', error })
      );
      return () => controller.abort();
    }, [services, hasFailed])
  );

  return { ...state, retry: () => setState({ status: 'measuring' }) };
}
