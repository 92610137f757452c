import type { AppServices } from './appServices';
import type { SharedFile } from './device/shareSheet';
import { throwWriteError } from './storage/freeSpace';
import { findStoredFileUri } from './storedFiles';
import { createTemporaryUri } from './temporaryFiles';

import { UserError } from '~/utils/userError';

/** `path` is relative to the data directory; `fileName` is what the recipient sees. */
export type StoredFile = { path: string; fileName: string; mimeType: string };

export type ShareServices = Pick<
  AppServices,
  'repository' | 'fileSystem' | 'shareSheet' | 'createId'
>;

/** Opens the share sheet with a named cache copy of each file. */
export async function shareStoredFiles(
  services: ShareServices,
  files: StoredFile[]
): Promise<void> {
  const { fileSystem, shareSheet } = services;
  const copies: SharedFile[] = [];
  for (const { path, fileName, mimeType } of files) {
    const sourceUri = await findStoredFileUri(services, path);
    if (!sourceUri) {
      throw new UserError(`No file to share at ${path}`, 'documents.errors.fileMissing', {
        fileName,
      });
    }
    const uri = createTemporaryUri(services, fileName);
    await fileSystem
      .copyFile(sourceUri, uri)
      .catch((error: unknown) => throwWriteError(fileSystem, error, uri));
    copies.push({ uri, mimeType });
  }
  await shareSheet.shareFiles(copies);
}
