import { openFileDatabase } from './fileDatabase';

import type { FileSystem } from '~/services/device/fileSystem';

export type BrowserFileSystem = FileSystem & {
  /** Writes all of `files` in one transaction, which keeps large sample data quick to load. */
  writeTexts(files: { uri: string; text: string }[]): Promise<void>;
};

function toPath(uri: string): string {
  return decodeURIComponent(new URL(uri).pathname).replace(/\/$/, '');
}

function encodeBase64(bytes: Uint8Array): string {
  return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
}

function decodeBase64(base64: string): Uint8Array {
  return Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
}

async function startFileServiceWorker(): Promise<void> {
  const { serviceWorker } = navigator;
  if (serviceWorker.controller) return;
  const controllerChange = new Promise((resolve) => {
    serviceWorker.addEventListener('controllerchange', resolve, { once: true });
  });
  await serviceWorker.register('/fileServiceWorker.js');
  (await serviceWorker.ready).active?.postMessage('claim');
  await controllerChange;
}

export async function createBrowserFileSystem(): Promise<BrowserFileSystem> {
  const database = await openFileDatabase();
  await startFileServiceWorker();

  async function readBytes(uri: string): Promise<Uint8Array> {
    const bytes = await database.readFile(toPath(uri));
    if (!bytes) throw new Error(`No file at ${uri}`);
    return bytes;
  }

  function writeBytes(uri: string, bytes: Uint8Array): Promise<void> {
    return database.writeFiles([{ path: toPath(uri), bytes }]);
  }

  async function copyFile(sourceUri: string, destinationUri: string): Promise<void> {
    await writeBytes(destinationUri, await readBytes(sourceUri));
  }

  return {
    documentDirectoryUri: `${location.origin}/files/document/`,
    cacheDirectoryUri: `${location.origin}/files/cache/`,
    async getFileSize(uri) {
      const entry = await database.getEntry(toPath(uri));
      return entry && !entry.isDirectory ? entry.byteCount : null;
    },
    listDirectory: (uri) => database.listEntries(toPath(uri)),
    readText: async (uri) => new TextDecoder().decode(await readBytes(uri)),
    readBase64: async (uri) => encodeBase64(await readBytes(uri)),
    writeText: (uri, text) => writeBytes(uri, new TextEncoder().encode(text)),
    writeTexts: (files) =>
      database.writeFiles(
        files.map(({ uri, text }) => ({ path: toPath(uri), bytes: new TextEncoder().encode(text) }))
      ),
    writeBase64: (uri, base64) => writeBytes(uri, decodeBase64(base64)),
    async openReader(uri) {
      const bytes = await readBytes(uri);
      return {
        byteCount: bytes.length,
        read: async (offset, length) => bytes.slice(offset, offset + length),
        close: async () => {},
      };
    },
    async openWriter(uri) {
      const chunks: BlobPart[] = [];
      return {
        write: async (bytes) => void chunks.push(bytes.slice()),
        close: async () => writeBytes(uri, new Uint8Array(await new Blob(chunks).arrayBuffer())),
      };
    },
    copyFile,
    async moveFile(sourceUri, destinationUri) {
      await copyFile(sourceUri, destinationUri);
      await database.deleteTree(toPath(sourceUri));
    },
    async moveDirectory(sourceUri, destinationUri) {
      const [sourcePath, destinationPath] = [toPath(sourceUri), toPath(destinationUri)];
      if (!(await database.getEntry(sourcePath))) throw new Error(`No directory at ${sourceUri}`);
      if (await database.getEntry(destinationPath)) throw new Error(`${destinationUri} exists`);
      const files = await database.readTree(sourcePath);
      await database.writeFiles(
        files.map(({ path, bytes }) => ({
          path: destinationPath + path.slice(sourcePath.length),
          bytes,
        }))
      );
      await database.deleteTree(sourcePath);
    },
    delete: (uri) => database.deleteTree(toPath(uri)),
    async getFreeByteCount() {
      const { quota, usage = 0 } = await navigator.storage.estimate();
      return quota === undefined ? null : quota - usage;
    },
  };
}
