import type { AppServices } from './appServices';
import type { FileSystem } from './device/fileSystem';

import { joinUri } from '~/utils/uri';

function getTemporaryDirectoryUri(fileSystem: FileSystem): string {
  return joinUri(fileSystem.cacheDirectoryUri, 'temporary');
}

/** Returns an unused URI that ends in `fileName`. The file lasts until the next launch at most. */
export function createTemporaryUri(
  { fileSystem, createId }: Pick<AppServices, 'fileSystem' | 'createId'>,
  fileName: string
): string {
  return joinUri(getTemporaryDirectoryUri(fileSystem), `${createId()}/${fileName}`);
}

/** Never rejects: a leftover cache file is harmless, and must not fail the work that used it. */
export async function deleteCacheFiles(fileSystem: FileSystem, uris: string[]): Promise<void> {
  await Promise.allSettled(uris.map((uri) => fileSystem.delete(uri)));
}

/** Runs at launch, because the app that receives a shared file reads it after the sheet closes. */
export function clearTemporaryFiles(fileSystem: FileSystem): Promise<void> {
  return deleteCacheFiles(fileSystem, [getTemporaryDirectoryUri(fileSystem)]);
}
