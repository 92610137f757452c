import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { EncodingType, writeAsStringAsync } from 'expo-file-system/legacy';

import type { FileSystem } from './fileSystem';

function createParentDirectory(entry: File | Directory): void {
  entry.parentDirectory.create({ intermediates: true, idempotent: true });
}

function prepareFile(uri: string): File {
  const file = new File(uri);
  createParentDirectory(file);
  return file;
}

// File.write is synchronous and would block the JavaScript thread for the whole write.
function writeString(uri: string, content: string, encoding: EncodingType): Promise<void> {
  return writeAsStringAsync(prepareFile(uri).uri, content, { encoding });
}

export function createNativeFileSystem(): FileSystem {
  return {
    documentDirectoryUri: Paths.document.uri,
    cacheDirectoryUri: Paths.cache.uri,

    async getFileSize(uri) {
      const file = new File(uri);
      return file.exists ? file.size : null;
    },

    async listDirectory(uri) {
      const directory = new Directory(uri);
      if (!directory.exists) return [];
      return directory.list().map((entry) => ({
        name: entry.name,
        isDirectory: entry instanceof Directory,
        byteCount: entry instanceof Directory ? 0 : entry.size,
      }));
    },

    async readText(uri) {
      const file = new File(uri);
      try {
        return await file.text();
      } catch {
        // iOS rejects invalid UTF-8, which would make a damaged store look like an I/O error.
        return new TextDecoder().decode(await file.bytes());
      }
    },

    readBase64: async (uri) => new File(uri).base64(),
    writeText: async (uri, text) => writeString(uri, text, EncodingType.UTF8),
    writeBase64: async (uri, base64) => writeString(uri, base64, EncodingType.Base64),

    async openReader(uri) {
      const file = new File(uri);
      const handle = file.open(FileMode.ReadOnly);
      return {
        byteCount: file.size,
        async read(offset, length) {
          handle.offset = offset;
          return handle.readBytes(length);
        },
        close: async () => handle.close(),
      };
    },

    async openWriter(uri) {
      const file = new File(uri);
      file.create({ intermediates: true, overwrite: true });
      const handle = file.open(FileMode.WriteOnly);
      return {
        write: async (bytes) => handle.writeBytes(bytes),
        close: async () => handle.close(),
      };
    },

    copyFile: async (sourceUri, destinationUri) =>
      new File(sourceUri).copy(prepareFile(destinationUri), { overwrite: true }),

    moveFile: async (sourceUri, destinationUri) =>
      new File(sourceUri).move(prepareFile(destinationUri), { overwrite: true }),

    async moveDirectory(sourceUri, destinationUri) {
      const destination = new Directory(destinationUri);
      // `move` would nest the source in it. `rename` cannot move a directory before Android 8.
      if (destination.exists) throw new Error(`destinationUri ${destinationUri} already exists`);
      createParentDirectory(destination);
      await new Directory(sourceUri).move(destination);
    },

    async delete(uri) {
      const { exists, isDirectory } = Paths.info(uri);
      if (exists) (isDirectory ? new Directory(uri) : new File(uri)).delete();
    },

    getFreeByteCount: async () => Paths.availableDiskSpace,
  };
}
