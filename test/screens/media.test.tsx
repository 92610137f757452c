import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { CAMERA_IMAGE } from '~/test/fakes/fakeImagePicker';
import type { FakeServices } from '~/test/fakes/fakeServices';
import {
  addAudioClip,
  addPhotos,
  createImages,
  createMediaServices,
  listDocumentFiles,
  readAudioClips,
  readPhotos,
  recordAudio,
} from '~/test/support/mediaServices';
import { advanceTime, press, renderApp, typeText } from '~/test/support/renderApp';

async function openMediaTab({ photoCount = 0, clipDurations = [] as number[] } = {}) {
  const services = createMediaServices();
  if (photoCount > 0) await addPhotos(services, createImages(photoCount));
  for (const durationSec of clipDurations) await addAudioClip(services, durationSec);
  await renderApp(services, '/jobs/job-1?tab=media');
  return services;
}

async function recordFor(services: FakeServices, durationSec: number) {
  await press('Record audio');
  await press('Start recording');
  await runEvent(() => services.audioRecorder.advanceTime(durationSec));
}

/** Runs something that the device does, and waits for the work that it starts. */
async function runEvent(event: () => void) {
  act(event);
  await advanceTime();
}

describe('permissions', () => {
  test('acceptance check 7: a denied camera is explained and the library still works', async () => {
    const services = await openMediaTab();
    services.imagePicker.isCameraDenied = true;

    await press('Camera');
    expect(screen.getByText('Camera access is off')).toBeOnTheScreen();
    await press('Open Settings');
    await press('Library');

    expect(services.linking.openAppSettingsCallCount).toBe(1);
    expect(screen.getByRole('button', { name: 'Photo 1' })).toBeOnTheScreen();
  });

  test('explains a denied photo library', async () => {
    const services = await openMediaTab();
    services.imagePicker.isLibraryDenied = true;

    await press('Library');

    expect(screen.getByText('Photo access is off')).toBeOnTheScreen();
  });

  test('explains a denied microphone', async () => {
    const services = await openMediaTab();
    services.audioRecorder.isDenied = true;

    await press('Record audio');

    expect(screen.getByText('Microphone access is off')).toBeOnTheScreen();
  });

  test('notices a microphone permission granted after a denial', async () => {
    const services = await openMediaTab();
    services.audioRecorder.isDenied = true;
    await press('Record audio');
    await press('Not now');

    services.audioRecorder.isDenied = false;
    await press('Record audio');

    expect(screen.getByRole('button', { name: 'Start recording' })).toBeOnTheScreen();
  });
});

describe('photos', () => {
  test('acceptance check 9: the report has the marked photo and is shared with the audio', async () => {
    const services = await openMediaTab({ photoCount: 2, clipDurations: [10, 20] });

    await press('Include photo 2 in report', 'checkbox');
    await press('Documents', 'tab');
    await press(/^Report/);
    const { text: html } = (await screen.findByTestId('pdf-page')).props.accessibilityValue;
    await press('Attach audio files', 'checkbox');
    await press('Share');

    expect(html.match(/<figure/g)).toHaveLength(1);
    expect(services.shareSheet.fileShares).toMatchObject([
      [{ mimeType: 'application/pdf' }, { mimeType: 'audio/mp4' }, { mimeType: 'audio/mp4' }],
    ]);
  });

  test('says how much of a batch was added when one file is unreadable', async () => {
    const services = await openMediaTab();
    services.imagePicker.images = [CAMERA_IMAGE, 'corrupt', CAMERA_IMAGE];

    await press('Library');

    expect(
      await screen.findByText("Photos added: 2 of 3. One file couldn't be read as a photo.")
    ).toBeOnTheScreen();
  });

  test('selects all photos, also those that the collapsed grid hides', async () => {
    await openMediaTab({ photoCount: 12 });
    expect(screen.queryByRole('button', { name: 'Photo 1' })).toBeNull();

    await press('Select all');
    await press('Show all 12');

    expect(screen.getByText('12 of 12 in report')).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: 'Include photo 1 in report' })).toBeChecked();
  });

  test('saves the stage and caption of the photo that the viewer shows', async () => {
    const services = await openMediaTab({ photoCount: 2 });
    await press('Photo 1');

    await press('Next photo');
    await press('After', 'radio');
    await press('Add a caption');
    await typeText('What the photo shows', 'New valve');
    await press('Save');

    expect(await readPhotos(services)).toMatchObject([
      { stage: 'none', caption: '' },
      { stage: 'after', caption: 'New valve' },
    ]);
  });

  test('saves both of two quick taps on different controls', async () => {
    const services = await openMediaTab({ photoCount: 1 });
    await press('Photo 1');

    fireEvent(screen.getByLabelText('Include in report'), 'valueChange', true);
    fireEvent.press(screen.getByRole('radio', { name: 'Before' }));
    await advanceTime();

    expect(await readPhotos(services)).toMatchObject([{ includeInReport: true, stage: 'before' }]);
  });

  test('returns to the tab after the only photo is deleted', async () => {
    await openMediaTab({ photoCount: 1 });
    await press('Photo 1');

    await press('Delete photo');
    await press('Delete');

    expect(screen.getByText('No photos yet')).toBeOnTheScreen();
  });
});

describe('recorder', () => {
  test('acceptance check 8: record, play, delete and record again leaves one clip', async () => {
    const services = await openMediaTab();
    await recordFor(services, 10);
    await press('Stop');
    await press('Save');
    await press('Play: Audio note 1');
    expect(services.audioPlayer.playbacks).toHaveLength(1);

    await press('Delete: Audio note 1');
    await press('Delete');
    await recordFor(services, 4);
    await press('Stop');
    await press('Save');

    expect(screen.getAllByRole('button', { name: /^Play: / })).toHaveLength(1);
    expect(await readAudioClips(services)).toMatchObject([{ durationSec: 4 }]);
    expect(listDocumentFiles(services)).toHaveLength(1);
  });

  test('drops a recording after a confirmed discard', async () => {
    const services = await openMediaTab();
    await recordFor(services, 10);

    await press('Discard');
    await press('Discard');

    expect(screen.getByRole('button', { name: 'Start recording' })).toBeOnTheScreen();
    expect(listDocumentFiles(services)).toEqual([]);
  });

  test('saves the partial clip after an interruption, and says so', async () => {
    const services = await openMediaTab();
    await recordFor(services, 65);

    await runEvent(services.audioRecorder.interrupt);

    expect(screen.getByText(/interrupted\. Its first 1:05 is saved/)).toBeOnTheScreen();
    expect(await readAudioClips(services)).toMatchObject([{ durationSec: 65 }]);
  });

  test('stops and saves at 30 minutes', async () => {
    const services = await openMediaTab();

    await recordFor(services, 1800);

    expect(screen.getByText(/reached the 30-minute limit/)).toBeOnTheScreen();
    expect(await readAudioClips(services)).toMatchObject([{ durationSec: 1800 }]);
  });

  test.each([
    ['the sheet is closed', () => press('Close')],
    ['another tab opens', () => runEvent(() => router.setParams({ tab: 'notes' }))],
    ['the job is left', () => runEvent(() => router.replace('/'))],
  ])('saves a running recording when %s', async (_description, leaveRecorder) => {
    const services = await openMediaTab();
    await recordFor(services, 10);

    await leaveRecorder();
    await advanceTime();

    expect(await readAudioClips(services)).toMatchObject([{ durationSec: 10 }]);
  });

  test('keeps a recording whose save fails until it can be saved', async () => {
    const services = await openMediaTab();
    await recordFor(services, 10);
    await press('Stop');
    services.fileSystem.setFreeByteCount(0);
    await press('Save');
    expect(screen.getByText(/isn't in the job yet/)).toBeOnTheScreen();

    services.fileSystem.setFreeByteCount(1_000_000_000);
    await press('Save');

    expect(screen.getByRole('button', { name: 'Play: Audio note 1' })).toBeOnTheScreen();
    expect(screen.queryByText(/isn't in the job yet/)).toBeNull();
  });

  test('says at launch that a recording did not survive the end of the process', async () => {
    const services = createMediaServices();
    await recordAudio(services, 10);

    await renderApp(services);

    expect(await screen.findByText(/closed while recording/)).toBeOnTheScreen();
  });
});

describe('playback', () => {
  test('plays one clip at a time', async () => {
    const services = await openMediaTab({ clipDurations: [10, 20] });

    await press('Play: Audio note 1');
    await press('Play: Audio note 2');

    expect(services.audioPlayer.playbacks).toMatchObject([
      { uri: expect.stringContaining('id-2') },
    ]);
  });

  test('resumes from the position that a screen reader moved to', async () => {
    const services = await openMediaTab({ clipDurations: [47] });
    await press('Play: Audio note 1');
    await runEvent(() => services.audioPlayer.advanceTime(18));
    await press('Pause: Audio note 1');

    fireEvent(screen.getByLabelText('Position: Audio note 1'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });
    await press('Play: Audio note 1');

    expect(screen.getByText('0:23 / 0:47')).toBeOnTheScreen();
    expect(services.audioPlayer.playbacks).toMatchObject([{ positionSec: 23 }]);
  });

  test.each([
    ['the recorder', 'Record audio'],
    ['a photo', 'Photo 1'],
  ])('stops when %s opens', async (_description, buttonName) => {
    const services = await openMediaTab({ photoCount: 1, clipDurations: [10] });
    await press('Play: Audio note 1');

    await press(buttonName);

    expect(services.audioPlayer.playbacks).toEqual([]);
  });

  test('explains a clip that cannot be played', async () => {
    const services = await openMediaTab({ clipDurations: [10] });
    await press('Play: Audio note 1');

    await runEvent(() => services.audioPlayer.end('failed'));

    expect(await screen.findByText(/file is missing or damaged/)).toBeOnTheScreen();
  });
});
