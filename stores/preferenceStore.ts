import { createStore, type StoreApi } from 'zustand';

import { DEFAULT_PREFERENCES, type Preferences } from '~/types/preferences';

export function createPreferenceStore(): StoreApi<Preferences> {
  return createStore<Preferences>(() => DEFAULT_PREFERENCES);
}
