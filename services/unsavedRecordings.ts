// A recording is listed here from its start until it is saved or discarded, so that neither a
// failed save nor the end of the process loses track of it.
import pLimit from 'p-limit';

import type { KeyValueStorage } from './device/keyValueStorage';

import { unsavedRecordingSchema, type UnsavedRecording } from '~/types/audioClip';

const STORAGE_KEY = 'media.unsavedRecordings';
const runExclusively = pLimit(1);

export async function readUnsavedRecordings(storage: KeyValueStorage): Promise<UnsavedRecording[]> {
  const json = await storage.getItem(STORAGE_KEY);
  return unsavedRecordingSchema.array().parse(JSON.parse(json ?? '[]'));
}

function replaceEntry(
  storage: KeyValueStorage,
  recordingId: string,
  replacements: UnsavedRecording[]
): Promise<void> {
  return runExclusively(async () => {
    const others = (await readUnsavedRecordings(storage)).filter(({ id }) => id !== recordingId);
    await storage.setItem(STORAGE_KEY, JSON.stringify([...others, ...replacements]));
  });
}

export function setUnsavedRecording(
  storage: KeyValueStorage,
  recording: UnsavedRecording
): Promise<void> {
  return replaceEntry(storage, recording.id, [recording]);
}

export function removeUnsavedRecording(
  storage: KeyValueStorage,
  recordingId: string
): Promise<void> {
  return replaceEntry(storage, recordingId, []);
}
