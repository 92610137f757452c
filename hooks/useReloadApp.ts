import { useCallback } from 'react';

import { useAppInstance } from './appInstance';

import { loadPreferences } from '~/services/preferenceService';

/** Returns a function that loads the records and preferences, at launch and after a restore. */
export function useReloadApp(): () => Promise<void> {
  const { services, recordStore, preferenceStore } = useAppInstance();
  return useCallback(async () => {
    recordStore.setState({ jobDetailsById: {} });
    try {
      await services.repository.open();
    } finally {
      // Opening can finish a restore, which writes preferences; a failure needs their language.
      preferenceStore.setState(await loadPreferences(services.keyValueStorage));
    }
  }, [services, recordStore, preferenceStore]);
}
