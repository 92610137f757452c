import { useState } from 'react';

import { useAppInstance } from './appInstance';
import { type Action, useAction } from './useAction';
import { useConfirm } from './useConfirm';
import { useLocalizer } from './useLocalizer';
import { type RunningTask, useLongTask } from './useLongTask';
import { useNotice } from './useNotice';
import { useUpdatePreferences } from './usePreferences';

import { type BackupFile, createBackup } from '~/services/backup/backupService';
import { ZIP_MIME_TYPE } from '~/services/backup/zipWriter';
import { deleteCacheFiles } from '~/services/temporaryFiles';

type Backup = {
  create: Action<[includesMedia: boolean]>;
  shareAgain: Action<[file: BackupFile]>;
  runningTask: RunningTask | null;
  /** A finished backup that the owner has not confirmed as saved. */
  unsavedFile: BackupFile | null;
};

export function useBackup(): Backup {
  const { services, autosaveQueue } = useAppInstance();
  const { t } = useLocalizer();
  const confirm = useConfirm();
  const { showSuccess } = useNotice();
  const updatePreferences = useUpdatePreferences();
  const { runningTask, runTask } = useLongTask();
  const [unsavedFile, setUnsavedFile] = useState<BackupFile | null>(null);

  async function shareBackup(file: BackupFile): Promise<void> {
    setUnsavedFile(file);
    await services.shareSheet.shareFiles([{ uri: file.uri, mimeType: ZIP_MIME_TYPE }]);
    // The share sheet does not report a cancellation.
    const isSaved = await confirm({
      title: t('backup.create.savedTitle'),
      message: t('backup.create.savedMessage'),
      confirmLabel: t('backup.create.savedYes'),
      cancelLabel: t('backup.create.savedNo'),
    });
    if (!isSaved) return;
    await updatePreferences({ lastBackupAt: file.createdAt });
    setUnsavedFile(null);
    showSuccess(t('backup.create.saved'));
  }

  const create = useAction(async (includesMedia: boolean) => {
    setUnsavedFile(null);
    await deleteCacheFiles(services.fileSystem, unsavedFile ? [unsavedFile.uri] : []);
    await autosaveQueue.flush();
    const outcome = await runTask((options) =>
      createBackup(services, { includesMedia, t }, options)
    );
    if (outcome) await shareBackup(outcome.result);
  });

  return { create, shareAgain: useAction(shareBackup), runningTask, unsavedFile };
}
