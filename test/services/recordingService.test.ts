import {
  discardRecording,
  getRecordingUri,
  getStoppedRecordings,
  recoverRecordings,
  saveRecording,
  startRecording,
} from '~/services/recordingService';
import {
  addAudioClip,
  createMediaServices,
  JOB_ID,
  listDocumentFiles,
  OTHER_JOB_ID,
  readAudioClips,
  recordAudio,
} from '~/test/support/mediaServices';

const RECORDER_FILE_URI = 'file:///documents/Audio/recording-1.m4a';

async function createStoppedRecording() {
  const services = createMediaServices();
  const session = await recordAudio(services, 10);
  return { services, recording: await session.stop() };
}

describe('startRecording', () => {
  test('keeps the screen awake until the recording stops', async () => {
    const services = createMediaServices();

    const session = await recordAudio(services, 1);
    expect(services.screenLock.activeLockCount).toBe(1);

    await session.stop();
    expect(services.screenLock.activeLockCount).toBe(0);
  });

  test.each([
    [1799, 0],
    [1800, 1],
  ])('after %i seconds, has forced a stop %i times', async (durationSec, expectedCount) => {
    const services = createMediaServices();
    const onForcedStop = jest.fn();
    await startRecording(services, JOB_ID, { onProgress: () => {}, onForcedStop });

    services.audioRecorder.advanceTime(durationSec);

    expect(onForcedStop).toHaveBeenCalledTimes(expectedCount);
  });

  test('refuses to start when a full-length clip would not fit', async () => {
    const services = createMediaServices();
    services.fileSystem.setFreeByteCount(60_000_000);

    await expect(recordAudio(services, 1)).rejects.toMatchObject({
      translationKey: 'storage.errors.lowSpace',
    });
    expect(services.audioRecorder.isRecording).toBe(false);
  });

  test('explains a recorder that does not start', async () => {
    const services = createMediaServices();
    jest.spyOn(services.audioRecorder, 'start').mockRejectedValue(new Error('start failed'));

    await expect(recordAudio(services, 1)).rejects.toMatchObject({
      translationKey: 'media.errors.microphoneUnavailable',
    });
  });

  test('releases the microphone if the recording cannot be listed', async () => {
    const services = createMediaServices();
    jest
      .spyOn(services.keyValueStorage, 'setItem')
      .mockRejectedValueOnce(new Error('write failed'));

    await expect(recordAudio(services, 1)).rejects.toThrow('write failed');
    expect(services.audioRecorder.isRecording).toBe(false);
  });
});

describe('stop', () => {
  test.each([
    [0.2, 1],
    [9.6, 10],
    [1800.7, 1800],
  ])('stores %f recorded seconds as %i', async (recordedSec, expectedSec) => {
    const session = await recordAudio(createMediaServices(), recordedSec);

    expect(await session.stop()).toMatchObject({ durationSec: expectedSec });
  });

  test('reports a recorder failure and deletes the unplayable file', async () => {
    const services = createMediaServices();
    services.audioRecorder.failsToStop = true;
    const session = await recordAudio(services, 5);

    await expect(session.stop()).rejects.toMatchObject({
      translationKey: 'media.errors.recordingFailed',
    });
    expect(listDocumentFiles(services)).toEqual([]);
  });

  test('keeps a file that is playable despite a recorder failure', async () => {
    const services = createMediaServices();
    services.audioRecorder.failsToStop = true;
    const session = await recordAudio(services, 5);
    await services.fileSystem.writeText(RECORDER_FILE_URI, '4');

    expect(await session.stop()).toMatchObject({ durationSec: 4 });
  });
});

describe('saveRecording', () => {
  test("moves the file into the job's directory", async () => {
    const services = createMediaServices();

    await addAudioClip(services, 10);

    expect(listDocumentFiles(services)).toEqual(['data/job-data/job-1/audio/id-1.m4a']);
  });

  test('adds one clip when it is called twice', async () => {
    const { services, recording } = await createStoppedRecording();

    await Promise.all([saveRecording(services, recording), saveRecording(services, recording)]);

    expect(await readAudioClips(services)).toHaveLength(1);
  });

  test('keeps a recording that it could not save, listed under its own job', async () => {
    const { services, recording } = await createStoppedRecording();
    services.fileSystem.setFreeByteCount(0);

    await expect(saveRecording(services, recording)).rejects.toThrow();

    expect(await getStoppedRecordings(services, JOB_ID)).toEqual([recording]);
    expect(await getStoppedRecordings(services, OTHER_JOB_ID)).toEqual([]);
    expect(await services.fileSystem.readText(getRecordingUri(services, recording))).toBe('10');
  });
});

test('discardRecording leaves no file and no entry', async () => {
  const { services, recording } = await createStoppedRecording();

  await discardRecording(services, recording);

  expect(listDocumentFiles(services)).toEqual([]);
  expect(await getStoppedRecordings(services, JOB_ID)).toEqual([]);
});

describe('recoverRecordings', () => {
  test('saves a recording that was stopped but not saved', async () => {
    const { services } = await createStoppedRecording();

    expect(await recoverRecordings(services)).toEqual({
      savedCount: 1,
      lostCount: 0,
      failedCount: 0,
    });
    expect(await readAudioClips(services)).toMatchObject([{ durationSec: 10 }]);
  });

  test('reads the duration of a file that was finalized just before the process ended', async () => {
    const services = createMediaServices();
    await recordAudio(services, 7);
    await services.fileSystem.writeText(RECORDER_FILE_URI, '7');

    await recoverRecordings(services);

    expect(await readAudioClips(services)).toMatchObject([{ durationSec: 7 }]);
  });

  test('deletes and counts the unplayable file of a killed process', async () => {
    const services = createMediaServices();
    await recordAudio(services, 7);

    expect(await recoverRecordings(services)).toMatchObject({ lostCount: 1 });
    expect(listDocumentFiles(services)).toEqual([]);
  });

  test('keeps a file when the player cannot tell whether it is playable', async () => {
    const services = createMediaServices();
    await recordAudio(services, 7);
    jest.spyOn(services.audioPlayer, 'readDurationSec').mockRejectedValue(new Error('timed out'));

    expect(await recoverRecordings(services)).toMatchObject({ failedCount: 1 });
    expect(listDocumentFiles(services)).toEqual(['Audio/recording-1.m4a']);
  });

  test('deletes the source of a clip whose cleanup failed, without adding it again', async () => {
    const { services, recording } = await createStoppedRecording();
    jest.spyOn(services.fileSystem, 'delete').mockRejectedValueOnce(new Error('delete failed'));
    await saveRecording(services, recording);

    expect(await recoverRecordings(services)).toMatchObject({ savedCount: 0 });
    expect(listDocumentFiles(services)).toEqual(['data/job-data/job-1/audio/id-1.m4a']);
  });

  test('deletes the recording of a deleted job', async () => {
    const { services } = await createStoppedRecording();
    await services.repository.commit(() => ({ deletedJobId: JOB_ID }));

    await recoverRecordings(services);

    expect(listDocumentFiles(services)).toEqual([]);
  });
});
