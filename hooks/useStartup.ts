import { useCallback, useEffect, useState } from 'react';

import { useAppInstance } from './appInstance';
import { useAppStateChange } from './useAppStateChange';
import { useReloadApp } from './useReloadApp';

import { clearTemporaryFiles } from '~/services/temporaryFiles';

type StartupState =
  { status: 'loading' } | { status: 'ready' } | { status: 'failed'; error: unknown };

/** Opens the repository, mirrors it into the store, and saves pending edits on backgrounding. */
export function useStartup(): StartupState & { retry(): void } {
  const { services, recordStore, interfaceStore, autosaveQueue } = useAppInstance();
  const reloadApp = useReloadApp();
  const [state, setState] = useState<StartupState>({ status: 'loading' });

  const start = useCallback(() => {
    Promise.all([reloadApp(), clearTemporaryFiles(services.fileSystem)]).then(
      () => setState({ status: 'ready' }),
      (error: unknown) => setState({ status: 'failed', error })
    );
  }, [services, reloadApp]);

  useEffect(() => {
    const unsubscribe = services.repository.subscribe(({ records, jobDetails, recoveredPaths }) => {
      recordStore.setState(({ jobDetailsById }) => ({
        records,
        jobDetailsById: jobDetails
          ? { ...jobDetailsById, [jobDetails.job.id]: jobDetails }
          : jobDetailsById,
      }));
      if (recoveredPaths?.length) interfaceStore.setState({ hasRecoveredFiles: true });
    });
    start();
    return unsubscribe;
  }, [services, recordStore, interfaceStore, start]);

  useAppStateChange((appState) => {
    if (appState !== 'active') void autosaveQueue.flush();
  });

  return { ...state, retry: start };
}
