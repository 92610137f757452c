// A zip entry costs milliseconds and kilobytes of memory, and a job has up to eight small stores.
// A backup therefore holds them in bundles: JSON objects that map each path to its content.
import { z } from 'zod';

import { createBackupError } from './backupError';
import { type TaskOptions, trackProgress } from './progress';

import type { DataDirectory } from '~/services/storage/dataDirectory';
import type { StoreFile } from '~/services/storage/listStoreFiles';
import { parseJson } from '~/services/storage/parseJson';
import { relativePathSchema } from '~/types/scalars';

const BUNDLE_DIRECTORY = 'job-stores';
const BUNDLE_TEXT_LENGTH = 250_000;

const bundleSchema = z.record(relativePathSchema, z.unknown());

/** Each function returns the bundle that it completed, if any. */
export type StoreBundler = { add(files: StoreFile[]): StoreFile[]; flush(): StoreFile[] };

export function createStoreBundler(): StoreBundler {
  let members: string[] = [];
  let textLength = 0;
  let bundleCount = 0;

  function flush(): StoreFile[] {
    if (members.length === 0) return [];
    const text = `{\n${members.join(',\n')}\n}`;
    members = [];
    textLength = 0;
    bundleCount += 1;
    return [{ path: `${BUNDLE_DIRECTORY}/${bundleCount}.json`, text }];
  }

  return {
    flush,
    add(files) {
      for (const { path, text } of files) {
        members.push(`${JSON.stringify(path)}:${text}`);
        textLength += text.length;
      }
      return textLength < BUNDLE_TEXT_LENGTH ? [] : flush();
    },
  };
}

/** Replaces the bundles in `directory` with the stores that they hold. */
export async function expandStoreBundles(
  { fileSystem, getUri }: DataDirectory,
  options: TaskOptions
): Promise<void> {
  const entries = await fileSystem.listDirectory(getUri(BUNDLE_DIRECTORY));
  const totalByteCount = entries.reduce((sum, entry) => sum + entry.byteCount, 0);
  const advanceProgress = trackProgress('expanding', totalByteCount, options);
  for (const { name } of entries) {
    const bundlePath = `${BUNDLE_DIRECTORY}/${name}`;
    const bundle = parseJson(await fileSystem.readText(getUri(bundlePath)), bundleSchema);
    if (!bundle) throw createBackupError('damaged', `${bundlePath} is invalid`);
    for (const [path, value] of Object.entries(bundle)) {
      const text = JSON.stringify(value);
      await fileSystem.writeText(getUri(path), text);
      await advanceProgress(path.length + text.length);
    }
  }
  await fileSystem.delete(getUri(BUNDLE_DIRECTORY));
}
