// Media on its way into a job is listed in the key-value storage, so that neither a failed save
// nor the end of the process loses track of it.
import pLimit from 'p-limit';
import { z } from 'zod';

import type { KeyValueStorage } from './device/keyValueStorage';

import { unsavedRecordingSchema, type UnsavedRecording } from '~/types/audioClip';

const RECORDINGS_KEY = 'media.unsavedRecordings';
const IMPORT_KEY = 'media.pendingImport';

/** `uris` is empty while the picker is open. */
const pendingImportSchema = z.object({ jobId: z.string(), uris: z.array(z.string()) });
type PendingImport = z.infer<typeof pendingImportSchema>;

const runExclusively = pLimit(1);

export async function readUnsavedRecordings(storage: KeyValueStorage): Promise<UnsavedRecording[]> {
  const json = await storage.getItem(RECORDINGS_KEY);
  return unsavedRecordingSchema.array().parse(JSON.parse(json ?? '[]'));
}

function replaceRecording(
  storage: KeyValueStorage,
  recordingId: string,
  replacements: UnsavedRecording[]
): Promise<void> {
  return runExclusively(async () => {
    const others = (await readUnsavedRecordings(storage)).filter(({ id }) => id !== recordingId);
    await storage.setItem(RECORDINGS_KEY, JSON.stringify([...others, ...replacements]));
  });
}

export function setUnsavedRecording(
  storage: KeyValueStorage,
  recording: UnsavedRecording
): Promise<void> {
  return replaceRecording(storage, recording.id, [recording]);
}

export function removeUnsavedRecording(
  storage: KeyValueStorage,
  recordingId: string
): Promise<void> {
  return replaceRecording(storage, recordingId, []);
}

export async function readPendingImport(storage: KeyValueStorage): Promise<PendingImport | null> {
  const json = await storage.getItem(IMPORT_KEY);
  return pendingImportSchema.nullable().parse(JSON.parse(json ?? 'null'));
}

export function clearPendingImport(storage: KeyValueStorage): Promise<void> {
  return storage.removeItem(IMPORT_KEY);
}

export async function runAsPendingImport<Result>(
  storage: KeyValueStorage,
  pendingImport: PendingImport,
  operation: () => Promise<Result>
): Promise<Result> {
  await storage.setItem(IMPORT_KEY, JSON.stringify(pendingImport));
  try {
    return await operation();
  } finally {
    await clearPendingImport(storage);
  }
}

/** A draft for which this is true is not blank, although it stores nothing yet. */
export async function hasPendingMedia(storage: KeyValueStorage, jobId: string): Promise<boolean> {
  const entries = [await readPendingImport(storage), ...(await readUnsavedRecordings(storage))];
  return entries.some((entry) => entry?.jobId === jobId);
}
