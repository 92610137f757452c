import type { AppServices } from './appServices';

/** Resolves to null if no file is at `path` in the data directory. */
export async function findStoredFileUri(
  { repository, fileSystem }: Pick<AppServices, 'repository' | 'fileSystem'>,
  path: string
): Promise<string | null> {
  const uri = repository.getFileUri(path);
  return (await fileSystem.getFileSize(uri)) === null ? null : uri;
}
