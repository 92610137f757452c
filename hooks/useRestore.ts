import { useState } from 'react';

import { useAppInstance } from './appInstance';
import { useAction } from './useAction';
import { useLocalizer } from './useLocalizer';
import { type RunningTask, useLongTask } from './useLongTask';
import { useNotice } from './useNotice';
import { useReloadApp } from './useReloadApp';

import type { DocumentCounters } from '~/domain/documentNumber';
import { createTranslate } from '~/locales';
import type { BackupManifest } from '~/services/backup/manifest';
import { inspectBackup, restoreBackup } from '~/services/backup/restoreService';
import { deleteCacheFiles } from '~/services/temporaryFiles';
import { UserError } from '~/utils/userError';

type RestoreStep =
  | { name: 'idle' }
  | { name: 'confirming'; uri: string; manifest: BackupManifest }
  | { name: 'failed'; error: unknown };

export type Restore = {
  step: RestoreStep;
  runningTask: RunningTask | null;
  isPending: boolean;
  chooseFile(): void;
  confirm(counters: DocumentCounters): void;
  dismiss(): void;
};

/** Drives a restore from choosing the file to reloading the app; `RestoreOverlays` shows it. */
export function useRestore(onRestored?: () => void): Restore {
  const { services, autosaveQueue } = useAppInstance();
  const { language } = useLocalizer();
  const { showSuccess } = useNotice();
  const reloadApp = useReloadApp();
  const { runningTask, runTask } = useLongTask();
  const [step, setStep] = useState<RestoreStep>({ name: 'idle' });
  const deletePickedFile = (uri: string): Promise<void> =>
    deleteCacheFiles(services.fileSystem, [uri]);

  const chooseFile = useAction(async () => {
    const file = await services.filePicker.pickFile();
    if (!file) return;
    try {
      const manifest = await inspectBackup(services, file.uri);
      setStep({ name: 'confirming', uri: file.uri, manifest });
    } catch (error) {
      setStep({ name: 'failed', error });
      await deletePickedFile(file.uri);
    }
  });

  async function loadRestoredData({ preferences }: BackupManifest): Promise<void> {
    // An edit that is still pending belongs to the replaced data.
    autosaveQueue.cancel('');
    await reloadApp().catch((error: unknown) => {
      throw new UserError(
        `Cannot open the restored data: ${error}`,
        'backup.restore.restartNeeded'
      );
    });
    showSuccess(createTranslate(preferences.language ?? language)('backup.restore.done'));
    onRestored?.();
  }

  const confirm = useAction(async (counters: DocumentCounters) => {
    if (step.name !== 'confirming') return;
    const { uri, manifest } = step;
    setStep({ name: 'idle' });
    const outcome = await runTask((options) =>
      restoreBackup(services, { uri, counters }, options)
    ).catch((error: unknown) => setStep({ name: 'failed', error }));
    await deletePickedFile(uri);
    if (outcome) await loadRestoredData(manifest);
  });

  function dismiss(): void {
    if (step.name === 'confirming') void deletePickedFile(step.uri);
    setStep({ name: 'idle' });
  }

  return {
    step,
    runningTask,
    isPending: chooseFile.isPending || confirm.isPending,
    chooseFile: chooseFile.run,
    confirm: confirm.run,
    dismiss,
  };
}
