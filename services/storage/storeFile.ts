import type { z } from 'zod';

import type { DataDirectory } from './dataDirectory';
import type { WrittenFile } from './fileCommit';
import { parseJson } from './parseJson';
import { getBakPath } from './paths';

import { UserError } from '~/utils/userError';

/** Reads the stores of one operation, and remembers which came from their `.bak`. */
export type StoreReader = {
  /** Resolves to undefined only if the store was never written. */
  readStore<Value>(path: string, schema: z.ZodType<Value>): Promise<Value | undefined>;
  recoveredValues: Map<string, unknown>;
};

export function isDamagedStoreError(error: unknown): error is UserError {
  return error instanceof UserError && error.translationKey === 'storage.errors.damaged';
}

export function createStoreReader(directory: DataDirectory, currentTime: Date): StoreReader {
  const { fileSystem, getUri, hasFile } = directory;
  const recoveredValues = new Map<string, unknown>();

  async function readStore<Value>(
    path: string,
    schema: z.ZodType<Value>
  ): Promise<Value | undefined> {
    const hasStore = await hasFile(path);
    if (hasStore) {
      const value = parseJson(await fileSystem.readText(getUri(path)), schema);
      if (value !== undefined) return value;
    }
    const hasBak = await hasFile(getBakPath(path));
    if (!hasStore && !hasBak) return undefined;
    const bakValue = hasBak
      ? parseJson(await fileSystem.readText(getUri(getBakPath(path))), schema)
      : undefined;
    if (bakValue === undefined) {
      throw new UserError(`${path} is invalid and has no valid .bak`, 'storage.errors.damaged');
    }
    if (hasStore) {
      await fileSystem.copyFile(getUri(path), getUri(`${path}.corrupt-${currentTime.getTime()}`));
    }
    recoveredValues.set(path, bakValue);
    return bakValue;
  }

  return { readStore, recoveredValues };
}

/** Writes the store and its `.bak` alike, so that nothing of the previous version remains. */
export function createStoreAndBakFiles(path: string, value: unknown): WrittenFile[] {
  const text = JSON.stringify(value);
  return [
    { path, text },
    { path: getBakPath(path), text },
  ];
}

/** The previous version becomes the `.bak`. A first version is its own `.bak`. */
export async function createStoreFiles(
  directory: DataDirectory,
  path: string,
  value: unknown
): Promise<WrittenFile[]> {
  return (await directory.hasFile(path))
    ? [{ path, text: JSON.stringify(value) }]
    : createStoreAndBakFiles(path, value);
}
