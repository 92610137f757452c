import type { AppServices } from './appServices';
import type { RecordingProgress } from './device/audioRecorder';
import { commitJobChange } from './jobCommit';
import { readUnsavedRecordings, removeUnsavedRecording, setUnsavedRecording } from './pendingMedia';
import { assertFreeSpace } from './storage/freeSpace';
import { getJobFilePath } from './storage/paths';

import { MAX_RECORDING_DURATION_SEC } from '~/constants/media';
import { getAudioFormat } from '~/domain/audioFormat';
import type { StoppedRecording, UnsavedRecording } from '~/types/audioClip';
import { relativePathSchema } from '~/types/scalars';
import { joinUri } from '~/utils/uri';
import { UserError } from '~/utils/userError';

/** A clip of the maximum duration at 64 kbit/s, and its copy while it is saved. */
const RECORDING_BYTE_ESTIMATE = 30_000_000;

export type RecordingSessionListener = {
  onProgress(progress: RecordingProgress): void;
  /** The duration limit or an interruption ended the recording. The listener calls `stop`. */
  onForcedStop(): void;
};

export type RecordingSession = {
  /** May be called repeatedly. Rejects with a `UserError` if no playable audio was captured. */
  stop(): Promise<StoppedRecording>;
};

export type RecordingRecovery = { savedCount: number; lostCount: number; failedCount: number };

export function getRecordingUri({ fileSystem }: AppServices, { path }: UnsavedRecording): string {
  // An empty path would name the whole document directory, which discardRecording would delete.
  return joinUri(fileSystem.documentDirectoryUri, relativePathSchema.parse(path));
}

export async function discardRecording(
  services: AppServices,
  recording: UnsavedRecording
): Promise<void> {
  await services.fileSystem.delete(getRecordingUri(services, recording));
  await removeUnsavedRecording(services.keyValueStorage, recording.id);
}

/**
 * Stores the duration. When the recorder reported none, because it failed or its process ended,
 * the file is read; an unplayable one is discarded, and the result is null.
 */
async function finishRecording(
  services: AppServices,
  recording: UnsavedRecording,
  reportedSec: number | null
): Promise<StoppedRecording | null> {
  const uri = getRecordingUri(services, recording);
  const hasFile = Boolean(await services.fileSystem.getFileSize(uri));
  const exactSec = hasFile
    ? (reportedSec ?? (await services.audioPlayer.readDurationSec(uri)))
    : null;
  if (exactSec === null) {
    await discardRecording(services, recording);
    return null;
  }
  const durationSec = Math.min(Math.max(1, Math.round(exactSec)), MAX_RECORDING_DURATION_SEC);
  const stoppedRecording = { ...recording, durationSec };
  await setUnsavedRecording(services.keyValueStorage, stoppedRecording);
  return stoppedRecording;
}

/** Keeps the screen awake until the session stops, because locking it backgrounds the app. */
export async function startRecording(
  services: AppServices,
  jobId: string,
  listener: RecordingSessionListener
): Promise<RecordingSession> {
  await assertFreeSpace(services.fileSystem, RECORDING_BYTE_ESTIMATE);
  let stopResult: Promise<StoppedRecording> | undefined;
  const session: RecordingSession = { stop: () => (stopResult ??= stopRecorder()) };

  function handleForcedStop(): void {
    if (!stopResult) listener.onForcedStop();
  }

  function handleProgress(progress: RecordingProgress): void {
    listener.onProgress(progress);
    if (progress.durationMs >= MAX_RECORDING_DURATION_SEC * 1000) handleForcedStop();
  }

  const activeRecording = await services.audioRecorder
    .start(MAX_RECORDING_DURATION_SEC, {
      onProgress: handleProgress,
      onInterruption: handleForcedStop,
    })
    .catch((error: unknown) => {
      throw new UserError(
        `The recorder did not start: ${error}`,
        'media.errors.microphoneUnavailable'
      );
    });
  const allowScreenLock = services.screenLock.keepAwake();
  const recording: UnsavedRecording = {
    id: services.createId(),
    jobId,
    path: activeRecording.path,
    durationSec: null,
    recordedAt: services.getCurrentTime().toISOString(),
  };

  async function stopRecorder(): Promise<StoppedRecording> {
    const reportedSec = await activeRecording.stop().then(
      (durationMs) => durationMs / 1000,
      () => null
    );
    allowScreenLock();
    const stoppedRecording = await finishRecording(services, recording, reportedSec);
    if (stoppedRecording) return stoppedRecording;
    throw new UserError(`${recording.path} is not playable`, 'media.errors.recordingFailed');
  }

  try {
    await setUnsavedRecording(services.keyValueStorage, recording);
  } catch (error) {
    await Promise.allSettled([session.stop()]);
    await discardRecording(services, recording);
    throw error;
  }
  return session;
}

/** If it rejects, the recording stays unsaved. Saving it twice adds one clip. */
export async function saveRecording(
  services: AppServices,
  recording: StoppedRecording
): Promise<void> {
  const { path, ...clipFields } = recording;
  const { id, jobId } = recording;
  const filePath = getJobFilePath(jobId, 'audio', `${id}.${getAudioFormat(path).extension}`);
  await commitJobChange(services, jobId, ({ audioClips }) => {
    if (audioClips.some((clip) => clip.id === id)) return {};
    return {
      stores: { audioClips: [...audioClips, { ...clipFields, filePath }] },
      addedFiles: [{ sourceUri: getRecordingUri(services, recording), path: filePath }],
    };
  });
  // The clip is stored, so a failed cleanup is not a failed save; the next launch repeats it.
  await Promise.allSettled([discardRecording(services, recording)]);
}

export async function getStoppedRecordings(
  { keyValueStorage }: AppServices,
  jobId: string
): Promise<StoppedRecording[]> {
  return (await readUnsavedRecordings(keyValueStorage)).filter(
    (recording): recording is StoppedRecording =>
      recording.jobId === jobId && recording.durationSec !== null
  );
}

async function isRecordingObsolete(
  { repository }: AppServices,
  recording: UnsavedRecording
): Promise<boolean> {
  if (!repository.getRecords().jobs.some(({ id }) => id === recording.jobId)) return true;
  const { audioClips } = await repository.readJobDetails(recording.jobId);
  return audioClips.some(({ id }) => id === recording.id);
}

/** Runs at launch, and saves each playable recording that an earlier run left unsaved. */
export async function recoverRecordings(services: AppServices): Promise<RecordingRecovery> {
  const recovery: RecordingRecovery = { savedCount: 0, lostCount: 0, failedCount: 0 };
  for (const recording of await readUnsavedRecordings(services.keyValueStorage)) {
    try {
      if (await isRecordingObsolete(services, recording)) {
        await discardRecording(services, recording);
        continue;
      }
      const stoppedRecording = await finishRecording(services, recording, recording.durationSec);
      if (stoppedRecording) await saveRecording(services, stoppedRecording);
      recovery[stoppedRecording ? 'savedCount' : 'lostCount'] += 1;
    } catch {
      // It stays listed, for the Media tab and the next launch.
      recovery.failedCount += 1;
    }
  }
  return recovery;
}
