import type { DirectoryEntry } from '~/services/device/fileSystem';

export type StoredFile = { path: string; bytes: Uint8Array };

/** A tree of files in IndexedDB. Paths are absolute and decoded, with no trailing slash. */
export type FileDatabase = {
  getEntry(path: string): Promise<DirectoryEntry | undefined>;
  listEntries(directoryPath: string): Promise<DirectoryEntry[]>;
  readFile(path: string): Promise<Uint8Array | undefined>;
  /** Reads every file below `directoryPath`. */
  readTree(directoryPath: string): Promise<StoredFile[]>;
  /** Writes all of `files` in one transaction and creates their directories. */
  writeFiles(files: StoredFile[]): Promise<void>;
  deleteTree(path: string): Promise<void>;
};

// Entries are apart from contents so that listing a directory loads no file.
const ENTRIES = 'entries';
const CONTENTS = 'contents';
const PARENT_INDEX = 'parentPath';

function awaitRequest<Result>(request: IDBRequest<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

function getDescendantRange(path: string): IDBKeyRange {
  return IDBKeyRange.bound(`${path}/`, `${path}/\uffff`);
}

function createEntries(files: StoredFile[]): Map<string, DirectoryEntry & { parentPath: string }> {
  const entries: ReturnType<typeof createEntries> = new Map();
  for (const file of files) {
    let path = file.path;
    while (path && !entries.has(path)) {
      const separatorIndex = path.lastIndexOf('/');
      const parentPath = path.slice(0, separatorIndex);
      const isDirectory = path !== file.path;
      const byteCount = isDirectory ? 0 : file.bytes.length;
      entries.set(path, {
        name: path.slice(separatorIndex + 1),
        parentPath,
        isDirectory,
        byteCount,
      });
      path = parentPath;
    }
  }
  return entries;
}

export async function openFileDatabase(): Promise<FileDatabase> {
  const openRequest = indexedDB.open('files');
  openRequest.onupgradeneeded = () => {
    openRequest.result.createObjectStore(ENTRIES).createIndex(PARENT_INDEX, PARENT_INDEX);
    openRequest.result.createObjectStore(CONTENTS);
  };
  const database = await awaitRequest(openRequest);

  function getReadOnlyStore(name: string): IDBObjectStore {
    return database.transaction(name).objectStore(name);
  }

  function updateStores(
    update: (entries: IDBObjectStore, contents: IDBObjectStore) => void
  ): Promise<void> {
    const transaction = database.transaction([ENTRIES, CONTENTS], 'readwrite');
    update(transaction.objectStore(ENTRIES), transaction.objectStore(CONTENTS));
    return new Promise((resolve, reject) => {
      transaction.oncomplete = () => resolve();
      transaction.onabort = () => reject(transaction.error);
    });
  }

  return {
    getEntry: (path) => awaitRequest(getReadOnlyStore(ENTRIES).get(path)),
    listEntries: (directoryPath) =>
      awaitRequest(getReadOnlyStore(ENTRIES).index(PARENT_INDEX).getAll(directoryPath)),
    readFile: (path) => awaitRequest(getReadOnlyStore(CONTENTS).get(path)),
    async readTree(directoryPath) {
      const contents = getReadOnlyStore(CONTENTS);
      const range = getDescendantRange(directoryPath);
      const [paths, values] = await Promise.all([
        awaitRequest(contents.getAllKeys(range)),
        awaitRequest(contents.getAll(range)),
      ]);
      return paths.map((path, index) => ({ path: String(path), bytes: values[index] }));
    },
    writeFiles: (files) =>
      updateStores((entries, contents) => {
        createEntries(files).forEach((entry, path) => entries.put(entry, path));
        files.forEach(({ path, bytes }) => contents.put(bytes, path));
      }),
    deleteTree: (path) =>
      updateStores((...stores) => {
        for (const store of stores) {
          store.delete(path);
          store.delete(getDescendantRange(path));
        }
      }),
  };
}
