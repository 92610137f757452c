import { getDevSettings, useDevSettings } from '~/dev/devSettings';
import type { FileSystem } from '~/services/device/fileSystem';

type FaultSetting = 'fileReadMode' | 'fileWriteMode' | 'printerMode';

const SLOW_DELAY_MS = 1_500;
const LOW_FREE_BYTE_COUNT = 2_000_000;

function waitForSettingsChange(): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = useDevSettings.subscribe(() => {
      unsubscribe();
      resolve();
    });
  });
}

/** Wraps `operation` so that it is delayed, held or failed as the dev panel's `setting` says. */
export function addFault<Args extends unknown[], Result>(
  setting: FaultSetting,
  operation: (...args: Args) => Promise<Result>
): (...args: Args) => Promise<Result> {
  return async (...args) => {
    while (getDevSettings()[setting] === 'hang') await waitForSettingsChange();
    const mode = getDevSettings()[setting];
    if (mode === 'fail') throw new Error(`Simulated failure: ${setting} is "fail"`);
    if (mode === 'slow') await new Promise((resolve) => setTimeout(resolve, SLOW_DELAY_MS));
    return operation(...args);
  };
}

export function addFileSystemFaults(fileSystem: FileSystem): FileSystem {
  return {
    ...fileSystem,
    listDirectory: addFault('fileReadMode', fileSystem.listDirectory),
    readText: addFault('fileReadMode', fileSystem.readText),
    readBase64: addFault('fileReadMode', fileSystem.readBase64),
    openReader: addFault('fileReadMode', fileSystem.openReader),
    writeText: addFault('fileWriteMode', fileSystem.writeText),
    writeBase64: addFault('fileWriteMode', fileSystem.writeBase64),
    openWriter: addFault('fileWriteMode', fileSystem.openWriter),
    copyFile: addFault('fileWriteMode', fileSystem.copyFile),
    getFreeByteCount: async () =>
      getDevSettings().isStorageLow ? LOW_FREE_BYTE_COUNT : fileSystem.getFreeByteCount(),
  };
}
