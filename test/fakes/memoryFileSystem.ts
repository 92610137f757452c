import type { FileSystem } from '~/services/device/fileSystem';

type Directory = Map<string, Directory | Buffer>;

export type MemoryFileSystem = FileSystem & {
  readBytes(uri: string): Buffer;
  writeBytes(uri: string, content: Uint8Array | string): void;
  /** Returns the sorted paths, relative to `uri`, of all files under that directory. */
  listFiles(uri: string): string[];
  /** Later writes reduce the count, and fail once it is exhausted; deletions increase it. */
  setFreeByteCount(byteCount: number): void;
};

const DEFAULT_FREE_BYTE_COUNT = 64_000_000_000;

function splitUri(uri: string): string[] {
  return uri.replace('file://', '').split('/').filter(Boolean).map(decodeURIComponent);
}

function countBytes(node: Directory | Buffer | undefined): number {
  if (!(node instanceof Map)) return node?.length ?? 0;
  return [...node.values()].reduce((sum, child) => sum + countBytes(child), 0);
}

function listPaths(directory: Directory): string[] {
  return [...directory].flatMap(([name, node]) =>
    node instanceof Map ? listPaths(node).map((path) => `${name}/${path}`) : [name]
  );
}

export function createMemoryFileSystem(): MemoryFileSystem {
  const root: Directory = new Map();
  let freeByteCount = DEFAULT_FREE_BYTE_COUNT;

  function findNode(names: string[]): Directory | Buffer | undefined {
    return names.reduce<Directory | Buffer | undefined>(
      (node, name) => (node instanceof Map ? node.get(name) : undefined),
      root
    );
  }

  function getDirectory(uri: string): Directory {
    const node = findNode(splitUri(uri));
    return node instanceof Map ? node : new Map();
  }

  function setNode(uri: string, node: Directory | Buffer): void {
    const names = splitUri(uri);
    let parent = root;
    for (const name of names.slice(0, -1)) {
      const child = parent.get(name) ?? new Map();
      if (!(child instanceof Map)) throw new Error(`"${name}" in ${uri} is not a directory`);
      parent.set(name, child);
      parent = child;
    }
    const addedByteCount = countBytes(node) - countBytes(findNode(names));
    if (addedByteCount > freeByteCount) throw new Error(`No space left to write ${uri}`);
    freeByteCount -= addedByteCount;
    parent.set(names[names.length - 1] ?? '', node);
  }

  function deleteNode(uri: string): void {
    const names = splitUri(uri);
    freeByteCount += countBytes(findNode(names));
    const parent = findNode(names.slice(0, -1));
    if (parent instanceof Map) parent.delete(names[names.length - 1] ?? '');
  }

  function readBytes(uri: string): Buffer {
    const node = findNode(splitUri(uri));
    if (!node || node instanceof Map) throw new Error(`No file at ${uri}`);
    return node;
  }

  function writeBytes(uri: string, content: Uint8Array | string): void {
    setNode(uri, Buffer.from(content));
  }

  return {
    documentDirectoryUri: 'file:///documents/',
    cacheDirectoryUri: 'file:///cache/',
    readBytes,
    writeBytes,
    listFiles: (uri) => listPaths(getDirectory(uri)).sort(),
    setFreeByteCount(byteCount) {
      freeByteCount = byteCount;
    },
    getFreeByteCount: async () => freeByteCount,
    async getFileSize(uri) {
      const node = findNode(splitUri(uri));
      return !node || node instanceof Map ? null : node.length;
    },
    listDirectory: async (uri) =>
      [...getDirectory(uri)].map(([name, node]) => ({
        name,
        isDirectory: node instanceof Map,
        byteCount: node instanceof Map ? 0 : node.length,
      })),
    readText: async (uri) => readBytes(uri).toString('utf8'),
    readBase64: async (uri) => readBytes(uri).toString('base64'),
    writeText: async (uri, text) => writeBytes(uri, text),
    writeBase64: async (uri, base64) => writeBytes(uri, Buffer.from(base64, 'base64')),
    async openReader(uri) {
      const bytes = readBytes(uri);
      return {
        byteCount: bytes.length,
        read: async (offset, length) => new Uint8Array(bytes.subarray(offset, offset + length)),
        close: async () => {},
      };
    },
    async openWriter(uri) {
      writeBytes(uri, '');
      return {
        write: async (bytes) => setNode(uri, Buffer.concat([readBytes(uri), bytes])),
        close: async () => {},
      };
    },
    copyFile: async (sourceUri, destinationUri) => setNode(destinationUri, readBytes(sourceUri)),
    async moveFile(sourceUri, destinationUri) {
      const bytes = readBytes(sourceUri);
      deleteNode(sourceUri);
      setNode(destinationUri, bytes);
    },
    async moveDirectory(sourceUri, destinationUri) {
      const directory = findNode(splitUri(sourceUri));
      if (!(directory instanceof Map)) throw new Error(`No directory at ${sourceUri}`);
      if (findNode(splitUri(destinationUri))) throw new Error(`${destinationUri} already exists`);
      deleteNode(sourceUri);
      setNode(destinationUri, directory);
    },
    delete: async (uri) => deleteNode(uri),
  };
}
