// A restore builds a complete data directory beside the live one. Its commit point is one
// rename: the live directory becomes the replaced one, and carries the plan with it.
import { z } from 'zod';

import { type DataDirectory, getDataDirectory } from './dataDirectory';
import { finishPendingCommit, getStagedPath, stageFile } from './fileCommit';
import { throwWriteError } from './freeSpace';
import { FORMAT_PATH } from './migrations';
import { parseJson } from './parseJson';
import type { PrepareReplacement } from './repository';

import type { AppServices } from '~/services/appServices';
import { savePreferences } from '~/services/preferenceService';
import { preferencesSchema } from '~/types/preferences';
import { relativePathSchema } from '~/types/scalars';

type ReplacementServices = Pick<AppServices, 'fileSystem' | 'keyValueStorage'>;

const INCOMING_DIRECTORY = 'data-incoming';
const REPLACED_DIRECTORY = 'data-replaced';
const PLAN_PATH = getStagedPath('replacement.json');

const planSchema = z.object({
  preferences: preferencesSchema,
  keptPaths: z.array(relativePathSchema),
});

/** Moves the file or directory at `path`, if it is still in `source`. */
async function moveEntry(
  source: DataDirectory,
  target: DataDirectory,
  path: string
): Promise<void> {
  const { fileSystem } = source;
  if (await source.hasFile(path)) {
    await fileSystem.moveFile(source.getUri(path), target.getUri(path));
  } else if ((await fileSystem.listDirectory(source.getUri(path))).length > 0) {
    await fileSystem.moveDirectory(source.getUri(path), target.getUri(path));
  }
}

/** Completes a replacement that passed its commit point, and discards one that did not. */
export async function finishDataReplacement({
  fileSystem,
  keyValueStorage,
}: ReplacementServices): Promise<void> {
  const live = getDataDirectory(fileSystem);
  const incoming = getDataDirectory(fileSystem, INCOMING_DIRECTORY);
  const replaced = getDataDirectory(fileSystem, REPLACED_DIRECTORY);

  if (await replaced.hasFile(PLAN_PATH)) {
    if (await incoming.hasFile(FORMAT_PATH)) await fileSystem.moveDirectory(incoming.uri, live.uri);
    const plan = parseJson(await fileSystem.readText(replaced.getUri(PLAN_PATH)), planSchema);
    for (const path of plan?.keptPaths ?? []) await moveEntry(replaced, live, path);
    await savePreferences(keyValueStorage, plan?.preferences ?? {});
    await fileSystem.delete(replaced.getUri(PLAN_PATH));
  }
  await fileSystem.delete(replaced.uri);
  await fileSystem.delete(incoming.uri);
}

/** Runs up to the commit point. If it rejects, nothing has changed. */
export async function commitDataReplacement(
  services: ReplacementServices,
  prepare: PrepareReplacement
): Promise<void> {
  const { fileSystem } = services;
  const live = getDataDirectory(fileSystem);
  const incoming = getDataDirectory(fileSystem, INCOMING_DIRECTORY);
  await finishDataReplacement(services);
  await finishPendingCommit(live);
  try {
    const plan = await prepare({ live, incoming });
    await stageFile(live, { path: PLAN_PATH, text: JSON.stringify(plan) }, PLAN_PATH);
    await fileSystem.moveDirectory(live.uri, getDataDirectory(fileSystem, REPLACED_DIRECTORY).uri);
  } catch (error) {
    await throwWriteError(fileSystem, error, incoming.uri);
  }
}
