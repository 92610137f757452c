// Neither a write nor an overwriting move is atomic, so every change to a data directory is
// staged first and becomes permanent with one rename: that of the commit file.
import { z } from 'zod';

import type { DataDirectory } from './dataDirectory';
import { throwWriteError } from './freeSpace';
import { parseJson } from './parseJson';
import { getBakPath, isStorePath } from './paths';

import { relativePathSchema } from '~/types/scalars';

const COMMIT_PATH = 'commit.json';
// One directory for all staged files lets startup remove leftovers without visiting any job.
const STAGING_DIRECTORY = 'staging';

const commitSchema = z.object({
  writtenPaths: z.array(relativePathSchema),
  deletedPaths: z.array(relativePathSchema),
});
type Commit = z.infer<typeof commitSchema>;

export type WrittenFile = { path: string; text: string } | { path: string; sourceUri: string };
export type FileChange = { writtenFiles: WrittenFile[]; deletedPaths: string[] };

export function getStagedPath(name: number | string): string {
  return `${STAGING_DIRECTORY}/${name}.tmp`;
}

export async function stageFile(
  { fileSystem, getUri }: DataDirectory,
  file: WrittenFile,
  stagedPath: string
): Promise<void> {
  const stagedUri = getUri(stagedPath);
  let expectedByteCount: number | null;
  if ('text' in file) {
    expectedByteCount = new TextEncoder().encode(file.text).length;
    await fileSystem.writeText(stagedUri, file.text);
  } else {
    expectedByteCount = await fileSystem.getFileSize(file.sourceUri);
    await fileSystem.copyFile(file.sourceUri, stagedUri);
  }
  // A write to a full disk can end early without an error.
  const byteCount = await fileSystem.getFileSize(stagedUri);
  if (byteCount !== expectedByteCount) {
    throw new Error(`Staged ${byteCount} bytes for ${file.path}; expected ${expectedByteCount}`);
  }
}

/** Idempotent, so that it can run again after an interruption at any point. */
async function applyCommit(directory: DataDirectory, commit: Commit): Promise<void> {
  const { fileSystem, getUri, hasFile } = directory;
  for (const [index, path] of commit.writtenPaths.entries()) {
    if (!(await hasFile(getStagedPath(index)))) continue;
    if (isStorePath(path) && (await hasFile(path))) {
      await fileSystem.moveFile(getUri(path), getUri(getBakPath(path)));
    }
    await fileSystem.moveFile(getUri(getStagedPath(index)), getUri(path));
  }
  for (const path of commit.deletedPaths) await fileSystem.delete(getUri(path));
  await fileSystem.delete(getUri(COMMIT_PATH));
}

/** Without fsync, a power loss can keep the commit file and lose the content of a staged store. */
async function shouldDiscardCommit(directory: DataDirectory, commit: Commit): Promise<boolean> {
  let hasInvalidStore = false;
  for (const [index, path] of commit.writtenPaths.entries()) {
    const isApplied = !(await directory.hasFile(getStagedPath(index)));
    if (isApplied) return false;
    if (!isStorePath(path)) continue;
    const text = await directory.fileSystem.readText(directory.getUri(getStagedPath(index)));
    hasInvalidStore ||= parseJson(text, z.unknown()) === undefined;
  }
  return hasInvalidStore;
}

/** Applies a commit that passed its commit point. Must precede any other use of `directory`. */
export async function finishPendingCommit(directory: DataDirectory): Promise<void> {
  const { fileSystem, getUri, hasFile } = directory;
  if (!(await hasFile(COMMIT_PATH))) return;
  const commit = parseJson(await fileSystem.readText(getUri(COMMIT_PATH)), commitSchema);
  if (!commit || (await shouldDiscardCommit(directory, commit))) {
    await fileSystem.delete(getUri(COMMIT_PATH));
  } else {
    await applyCommit(directory, commit);
  }
}

export function deleteStagedFiles({ fileSystem, getUri }: DataDirectory): Promise<void> {
  return fileSystem.delete(getUri(STAGING_DIRECTORY));
}

/** Writes and deletes files as one change. If it rejects, nothing has changed. */
export async function commitFiles(
  directory: DataDirectory,
  { writtenFiles, deletedPaths }: FileChange
): Promise<void> {
  if (writtenFiles.length + deletedPaths.length === 0) return;
  const { fileSystem, getUri } = directory;
  const commit = { writtenPaths: writtenFiles.map(({ path }) => path), deletedPaths };
  await finishPendingCommit(directory);
  try {
    for (const [index, file] of writtenFiles.entries()) {
      await stageFile(directory, file, getStagedPath(index));
    }
    const stagedPath = getStagedPath(COMMIT_PATH);
    await stageFile(directory, { path: COMMIT_PATH, text: JSON.stringify(commit) }, stagedPath);
    await fileSystem.moveFile(getUri(stagedPath), getUri(COMMIT_PATH));
  } catch (error) {
    await throwWriteError(fileSystem, error, getUri(STAGING_DIRECTORY));
  }
  // The change is now permanent, and reporting a failure would invite a retry that duplicates
  // it. The next operation finishes whatever fails here.
  await Promise.allSettled([applyCommit(directory, commit)]);
}
