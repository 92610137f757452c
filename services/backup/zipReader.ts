import { type FileEntry, ZipReader } from '@zip.js/zip.js/index-native.js';

import { createBackupError } from './backupError';
import { PORTABLE_ZIP_OPTIONS, ZipSource } from './zipSource';

import type { FileReader } from '~/services/device/fileSystem';

export type ZipEntry = {
  /** As stored, with `/` separators. It may point anywhere, so validate it before use. */
  name: string;
  byteCount: number;
  /** Rejects with a `UserError` if the content fails its checksum or differs in size. */
  extract(write: (bytes: Uint8Array) => Promise<void>): Promise<void>;
};

async function extractEntry(
  entry: FileEntry,
  write: Parameters<ZipEntry['extract']>[0]
): Promise<void> {
  let writeError: unknown;
  const stream = new WritableStream<Uint8Array>({
    write: (bytes) =>
      write(bytes).catch((error: unknown) => {
        writeError = error;
        throw error;
      }),
  });
  try {
    await entry.getData(stream);
  } catch (error) {
    throw writeError ?? createBackupError('damaged', `Cannot read ${entry.filename}: ${error}`);
  }
}

async function hasZipSignature(file: FileReader): Promise<boolean> {
  return String.fromCharCode(...(await file.read(0, 2))) === 'PK';
}

/** Lists the files of a zip from its central directory, never by scanning for signatures. */
export async function readZipEntries(file: FileReader): Promise<ZipEntry[]> {
  const reader = new ZipReader(new ZipSource(file), {
    ...PORTABLE_ZIP_OPTIONS,
    checkCrc32: true,
    filenameValidation: 'tolerant',
    // Some Windows tools write backslashes.
    normalizeFilename: (name) => name.replaceAll('\\', '/'),
  });
  const entries = await reader.getEntries().catch(async (error: unknown) => {
    // The central directory is at the end, so a download that stopped early has none.
    const cause = (await hasZipSignature(file)) ? 'truncated' : 'foreign';
    throw createBackupError(cause, `Cannot read the central directory: ${error}`);
  });
  return entries.flatMap((entry) => {
    if (entry.directory) return [];
    if (entry.encrypted) throw createBackupError('encrypted', `${entry.filename} is encrypted`);
    return {
      name: entry.filename,
      byteCount: entry.uncompressedSize,
      extract: (write) => extractEntry(entry, write),
    };
  });
}
