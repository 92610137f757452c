import { z } from 'zod';

import type { DataDirectory } from './dataDirectory';
import { commitFiles, type FileChange, finishPendingCommit } from './fileCommit';
import { parseJson } from './parseJson';
import { createStoreAndBakFiles, type StoreReader } from './storeFile';

import { UserError } from '~/utils/userError';

/** Returns the files of the next format version. They commit together with `format.json`. */
export type Migration = (directory: DataDirectory) => Promise<FileChange>;

/** The entry at index N converts version N + 1. Append only: a released entry never changes. */
const MIGRATIONS: Migration[] = [];

export const FORMAT_VERSION = MIGRATIONS.length + 1;
export const FORMAT_PATH = 'format.json';

const formatSchema = z.object({ formatVersion: z.int().positive() });

function assertKnownVersion(formatVersion: number, latestVersion: number): void {
  if (formatVersion <= latestVersion) return;
  throw new UserError(
    `Unsupported formatVersion ${formatVersion} in ${FORMAT_PATH}; expected ${latestVersion} or lower`,
    'storage.errors.newerFormat'
  );
}

/** Only reads, so that it can precede the recovery of a commit that a newer release left. */
export async function assertSupportedFormat(directory: DataDirectory): Promise<void> {
  if (!(await directory.hasFile(FORMAT_PATH))) return;
  const text = await directory.fileSystem.readText(directory.getUri(FORMAT_PATH));
  assertKnownVersion(parseJson(text, formatSchema)?.formatVersion ?? 1, FORMAT_VERSION);
}

/** Brings `directory` to the latest version, one commit per version. */
export async function migrateData(
  directory: DataDirectory,
  { readStore }: StoreReader,
  migrations = MIGRATIONS
): Promise<void> {
  function commitVersion(formatVersion: number, change: FileChange): Promise<void> {
    const formatFiles = createStoreAndBakFiles(FORMAT_PATH, { formatVersion });
    return commitFiles(directory, {
      ...change,
      writtenFiles: [...change.writtenFiles, ...formatFiles],
    });
  }

  const latestVersion = migrations.length + 1;
  const format = await readStore(FORMAT_PATH, formatSchema);
  if (!format) return commitVersion(latestVersion, { writtenFiles: [], deletedPaths: [] });
  assertKnownVersion(format.formatVersion, latestVersion);
  for (const [index, migrate] of migrations.slice(format.formatVersion - 1).entries()) {
    await commitVersion(format.formatVersion + index + 1, await migrate(directory));
    await finishPendingCommit(directory);
  }
}
