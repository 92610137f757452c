import { useCallback } from 'react';
import { useStore } from 'zustand';

import { useAppInstance } from './appInstance';

import { savePreferences } from '~/services/preferenceService';
import type { Preferences } from '~/types/preferences';

export function usePreference<Name extends keyof Preferences>(name: Name): Preferences[Name] {
  return useStore(useAppInstance().preferenceStore, (preferences) => preferences[name]);
}

export function useUpdatePreferences(): (changes: Partial<Preferences>) => Promise<void> {
  const { services, preferenceStore } = useAppInstance();
  return useCallback(
    async (changes) => {
      await savePreferences(services.keyValueStorage, changes);
      preferenceStore.setState(changes);
    },
    [services, preferenceStore]
  );
}
