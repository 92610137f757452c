import { createContext, useContext } from 'react';
import type { StoreApi } from 'zustand';

import type { AppServices } from '~/services/appServices';
import { type AutosaveQueue, createAutosaveQueue } from '~/services/autosaveQueue';
import { createInterfaceStore, type InterfaceState } from '~/stores/interfaceStore';
import { createPreferenceStore } from '~/stores/preferenceStore';
import { createRecordStore, type RecordState } from '~/stores/recordStore';
import type { Preferences } from '~/types/preferences';
import { logUnexpectedError } from '~/utils/userError';

export type AppInstance = {
  services: AppServices;
  recordStore: StoreApi<RecordState>;
  preferenceStore: StoreApi<Preferences>;
  interfaceStore: StoreApi<InterfaceState>;
  autosaveQueue: AutosaveQueue;
};

export const AppInstanceContext = createContext<AppInstance | null>(null);

export function createAppInstance(services: AppServices): AppInstance {
  const interfaceStore = createInterfaceStore();
  return {
    services,
    recordStore: createRecordStore(),
    preferenceStore: createPreferenceStore(),
    interfaceStore,
    autosaveQueue: createAutosaveQueue({
      onSuccess: () => interfaceStore.setState({ autosaveFailure: null }),
      onPendingChange: (hasPendingSaves) => interfaceStore.setState({ hasPendingSaves }),
      onFailure(error) {
        logUnexpectedError(error);
        interfaceStore.setState({ autosaveFailure: { error } });
      },
    }),
  };
}

export function useAppInstance(): AppInstance {
  const instance = useContext(AppInstanceContext);
  if (!instance) throw new Error('useAppInstance requires an AppInstanceContext provider');
  return instance;
}
