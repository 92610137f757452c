import type { Change } from './repository';

import type { FileSystem } from '~/services/device/fileSystem';
import { UserError } from '~/utils/userError';

// New files stop first and edits next, so that the space a deletion needs is still there.
const FILE_RESERVE_BYTE_COUNT = 50_000_000;
const EDIT_RESERVE_BYTE_COUNT = 5_000_000;

async function assertAvailableBytes(fileSystem: FileSystem, byteCount: number): Promise<void> {
  const freeByteCount = await fileSystem.getFreeByteCount();
  if (freeByteCount === null || freeByteCount >= byteCount) return;
  throw new UserError(
    `${byteCount} bytes are required but ${freeByteCount} are free`,
    'storage.errors.lowSpace',
    { megabyteCount: Math.ceil((byteCount - freeByteCount) / 1_000_000) }
  );
}

/** Throws a `UserError` unless new files of `byteCount` bytes fit with the reserve intact. */
export function assertFreeSpace(fileSystem: FileSystem, byteCount: number): Promise<void> {
  return assertAvailableBytes(fileSystem, byteCount + FILE_RESERVE_BYTE_COUNT);
}

/** A change that deletes files and adds none is always attempted. */
export async function assertSpaceForChange(
  fileSystem: FileSystem,
  { addedFiles = [], deletedPaths = [], deletedJobId }: Change
): Promise<void> {
  if (addedFiles.length > 0) {
    let byteCount = 0;
    for (const { sourceUri } of addedFiles) {
      byteCount += (await fileSystem.getFileSize(sourceUri)) ?? 0;
    }
    await assertFreeSpace(fileSystem, byteCount);
  } else if (!deletedJobId && deletedPaths.length === 0) {
    await assertAvailableBytes(fileSystem, EDIT_RESERVE_BYTE_COUNT);
  }
}

/**
 * Deletes the partial output of a failed write, and rethrows. A full disk has no error code, so
 * the failure is attributed to it when space is low.
 */
export async function throwWriteError(
  fileSystem: FileSystem,
  error: unknown,
  partialOutputUri: string
): Promise<never> {
  try {
    if (!(error instanceof UserError))
      await assertAvailableBytes(fileSystem, EDIT_RESERVE_BYTE_COUNT);
    throw error;
  } finally {
    await Promise.allSettled([fileSystem.delete(partialOutputUri)]);
  }
}
