import { useCallback, useEffect } from 'react';

import { useAppInstance } from './appInstance';

import type { TranslationKey } from '~/locales';
import type { AutosaveQueue } from '~/services/autosaveQueue';
import { UserError } from '~/utils/userError';

/**
 * Keys for a job's fields are `<jobId>:<field>`. The queue is flushed when a tab or screen is
 * left and on backgrounding; a field calls `flush` when it loses focus.
 */
export function useAutosave(): AutosaveQueue {
  return useAppInstance().autosaveQueue;
}

/**
 * Declares that the text on screen for `key` cannot be saved. While `messageKey` is not null,
 * leaving the job asks first and `useRequireSavedJob` rejects with that message.
 */
export function useInvalidEdit(key: string, messageKey: TranslationKey | null): void {
  const { interfaceStore } = useAppInstance();
  useEffect(() => {
    if (!messageKey) return;
    const edit = { key, messageKey };
    interfaceStore.setState(({ invalidEdits }) => ({ invalidEdits: [...invalidEdits, edit] }));
    return () =>
      interfaceStore.setState(({ invalidEdits }) => ({
        invalidEdits: invalidEdits.filter((other) => other !== edit),
      }));
  }, [interfaceStore, key, messageKey]);
}

/** Returns a function that saves pending edits, and rejects unless the job on screen is stored. */
export function useRequireSavedJob(): (jobId: string) => Promise<void> {
  const { autosaveQueue, interfaceStore } = useAppInstance();
  return useCallback(
    async (jobId) => {
      await autosaveQueue.flush();
      const { autosaveFailure, invalidEdits } = interfaceStore.getState();
      if (autosaveFailure) throw autosaveFailure.error;
      const invalidEdit = invalidEdits.find(({ key }) => key.startsWith(jobId));
      if (invalidEdit)
        throw new UserError(
          `Edit ${invalidEdit.key} is invalid and unsaved`,
          invalidEdit.messageKey
        );
    },
    [autosaveQueue, interfaceStore]
  );
}
