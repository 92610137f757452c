import type { FileSystem } from '~/services/device/fileSystem';
import { joinUri } from '~/utils/uri';

/** A directory in the stored format: the live data, or a backup that is being restored. */
export type DataDirectory = {
  fileSystem: FileSystem;
  uri: string;
  getUri(path: string): string;
  hasFile(path: string): Promise<boolean>;
};

export function getDataDirectory(fileSystem: FileSystem, name = 'data'): DataDirectory {
  const uri = joinUri(fileSystem.documentDirectoryUri, name);
  return {
    fileSystem,
    uri,
    getUri: (path) => joinUri(uri, path),
    hasFile: async (path) => (await fileSystem.getFileSize(joinUri(uri, path))) !== null,
  };
}
