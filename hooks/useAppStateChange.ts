import { useEffect } from 'react';
import { AppState, type AppStateStatus } from 'react-native';

import { useLatestCallback } from './useLatestCallback';

export function useAppStateChange(listener: (appState: AppStateStatus) => void): void {
  const handleChange = useLatestCallback(listener);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', handleChange);
    return () => subscription.remove();
  }, [handleChange]);
}
