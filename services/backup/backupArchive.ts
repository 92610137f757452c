import { createBackupError } from './backupError';
import {
  type BackupManifest,
  DATA_PREFIX,
  MANIFEST_NAME,
  manifestHeaderSchema,
  manifestSchema,
} from './manifest';
import { readZipEntries, type ZipEntry } from './zipReader';

import type { FileSystem } from '~/services/device/fileSystem';
import { FORMAT_PATH, FORMAT_VERSION } from '~/services/storage/migrations';
import { parseJson } from '~/services/storage/parseJson';
import { relativePathSchema } from '~/types/scalars';

/** The `name` of each entry is a valid path in the data directory. */
export type BackupArchive = { manifest: BackupManifest; entries: ZipEntry[] };

const MAX_MANIFEST_BYTE_COUNT = 100_000;

/** What macOS and Windows add to a directory that is opened or zipped. */
const SYSTEM_FILE_PATTERN = /(^|\/)(__MACOSX\/|\._|(\.DS_Store|Thumbs\.db|desktop\.ini)$)/i;

async function readManifest(entry: ZipEntry): Promise<BackupManifest> {
  const decoder = new TextDecoder();
  let text = '';
  await entry.extract(async (bytes) => {
    text += decoder.decode(bytes, { stream: true });
  });
  const header = parseJson(text, manifestHeaderSchema);
  if (!header) throw createBackupError('foreign', `${entry.name} is not a Faena manifest`);
  if (header.formatVersion > FORMAT_VERSION) {
    throw createBackupError(
      'newer',
      `Unsupported formatVersion ${header.formatVersion} in ${entry.name}; expected ${FORMAT_VERSION} or lower`
    );
  }
  const manifest = parseJson(text, manifestSchema);
  if (!manifest) throw createBackupError('damaged', `${entry.name} is invalid`);
  return manifest;
}

function toDataEntry(entry: ZipEntry, dataPrefix: string): ZipEntry {
  const path = entry.name.slice(dataPrefix.length);
  if (!entry.name.startsWith(dataPrefix) || !relativePathSchema.safeParse(path).success) {
    throw createBackupError('unexpectedEntry', `${entry.name} is not in ${dataPrefix}`, entry.name);
  }
  return { ...entry, name: path };
}

function assertComplete({ manifest, entries }: BackupArchive): void {
  const paths = new Set(entries.map(({ name }) => name));
  const byteCount = entries.reduce((sum, entry) => sum + entry.byteCount, 0);
  const isComplete =
    paths.has(FORMAT_PATH) && paths.size === manifest.fileCount && byteCount === manifest.byteCount;
  if (!isComplete) {
    throw createBackupError(
      'damaged',
      `Found ${paths.size} files of ${byteCount} bytes; expected ${manifest.fileCount} of ${manifest.byteCount}`
    );
  }
}

async function parseArchive(zipEntries: ZipEntry[]): Promise<BackupArchive> {
  const entries = zipEntries.filter(({ name }) => !SYSTEM_FILE_PATTERN.test(name));
  const manifestEntry = entries.find(({ name }) => `/${name}`.endsWith(`/${MANIFEST_NAME}`));
  if (!manifestEntry || manifestEntry.byteCount > MAX_MANIFEST_BYTE_COUNT) {
    throw createBackupError('foreign', `The zip has no ${MANIFEST_NAME} of a plausible size`);
  }
  const manifest = await readManifest(manifestEntry);
  // Zipping an unzipped backup again puts everything in an enclosing directory.
  const dataPrefix = manifestEntry.name.slice(0, -MANIFEST_NAME.length) + DATA_PREFIX;
  const archive = {
    manifest,
    entries: entries
      .filter((entry) => entry !== manifestEntry)
      .map((entry) => toDataEntry(entry, dataPrefix)),
  };
  assertComplete(archive);
  return archive;
}

/** Checks the structure of the backup at `uri`, and keeps the file open while `read` runs. */
export async function readBackupArchive<Result>(
  fileSystem: FileSystem,
  uri: string,
  read: (archive: BackupArchive) => Promise<Result>
): Promise<Result> {
  const file = await fileSystem.openReader(uri);
  try {
    return await read(await parseArchive(await readZipEntries(file)));
  } finally {
    await file.close();
  }
}
