import type { FileSystem } from '~/services/device/fileSystem';
import type { MemoryFileSystem } from '~/test/fakes/memoryFileSystem';

/** `fail` rejects one operation. `kill` also rejects every later one, as a dead process would. */
export const FAULT_MODES = ['fail', 'kill'] as const;
export type FaultMode = (typeof FAULT_MODES)[number];

export type FaultyFileSystem = MemoryFileSystem & {
  /** Schedules a fault at the operation with this zero-based index, counted from now. */
  injectFault(mode: FaultMode, operationIndex: number): void;
  /** Returns whether the fault occurred, and makes operations work again. */
  clearFault(): boolean;
  /** Counts a call to another service as an operation, and rejects if the fault falls on it. */
  checkFault(): Promise<void>;
};

/** An interrupted operation leaves the partial effect that it can leave on a phone. */
export function createFaultyFileSystem(fileSystem: MemoryFileSystem): FaultyFileSystem {
  let fault: { mode: FaultMode; remainingCount: number } | null = null;

  async function checkFault(applyPartialEffect?: () => unknown): Promise<void> {
    if (!fault) return;
    const remainingCount = fault.remainingCount--;
    if (remainingCount === 0) await applyPartialEffect?.();
    if (remainingCount === 0 || (remainingCount < 0 && fault.mode === 'kill')) {
      throw new Error(`Injected fault: ${fault.mode}`);
    }
  }

  function wrapOperation<Args extends unknown[], Result>(
    operation: (...args: Args) => Promise<Result>,
    applyPartialEffect?: (...args: Args) => unknown
  ): (...args: Args) => Promise<Result> {
    return async (...args) => {
      await checkFault(() => applyPartialEffect?.(...args));
      return operation(...args);
    };
  }

  function writeHalf(uri: string, content: string | Buffer): void {
    fileSystem.writeBytes(uri, content.slice(0, content.length / 2));
  }

  async function deleteHalf(uri: string): Promise<void> {
    const paths = fileSystem.listFiles(uri);
    for (const path of paths.slice(0, paths.length / 2)) await fileSystem.delete(`${uri}/${path}`);
  }

  const operations: Omit<FileSystem, 'documentDirectoryUri' | 'cacheDirectoryUri'> = {
    getFileSize: wrapOperation(fileSystem.getFileSize),
    listDirectory: wrapOperation(fileSystem.listDirectory),
    readText: wrapOperation(fileSystem.readText),
    readBase64: wrapOperation(fileSystem.readBase64),
    writeText: wrapOperation(fileSystem.writeText, writeHalf),
    writeBase64: wrapOperation(fileSystem.writeBase64, writeHalf),
    openReader: wrapOperation(async (uri: string) => {
      const reader = await fileSystem.openReader(uri);
      return { ...reader, read: wrapOperation(reader.read) };
    }),
    openWriter: wrapOperation(async (uri: string) => {
      const writer = await fileSystem.openWriter(uri);
      return { ...writer, write: wrapOperation(writer.write) };
    }),
    copyFile: wrapOperation(fileSystem.copyFile, (sourceUri, destinationUri) =>
      writeHalf(destinationUri, fileSystem.readBytes(sourceUri))
    ),
    // An overwriting move deletes the destination first.
    moveFile: wrapOperation(fileSystem.moveFile, (_, destinationUri) =>
      fileSystem.delete(destinationUri)
    ),
    moveDirectory: wrapOperation(fileSystem.moveDirectory),
    delete: wrapOperation(fileSystem.delete, deleteHalf),
    getFreeByteCount: wrapOperation(fileSystem.getFreeByteCount),
  };

  return {
    ...fileSystem,
    ...operations,
    checkFault: () => checkFault(),
    injectFault(mode, operationIndex) {
      fault = { mode, remainingCount: operationIndex };
    },
    clearFault() {
      const hasOccurred = fault !== null && fault.remainingCount < 0;
      fault = null;
      return hasOccurred;
    },
  };
}
