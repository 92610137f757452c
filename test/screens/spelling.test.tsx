import { fireEvent, screen } from 'expo-router/testing-library';

import { createFakeServices, type FakeServices } from '~/test/fakes/fakeServices';
import { buildJob, buildJobDetails, buildProfile } from '~/test/support/builders';
import { advanceTime, press, renderApp, typeText } from '~/test/support/renderApp';
import { DICTIONARY_BYTES } from '~/test/support/spellingDictionary';
import type { Job } from '~/types/job';

/** Covers the double-tap interval and the autosave delay. */
const SETTLE_DURATION_MS = 2_000;

function createServices(job: Partial<Job>, personalDictionary: string[] = []) {
  const jobDetails = [buildJobDetails({ job: buildJob(job) })];
  const services = createFakeServices({
    seed: { profile: buildProfile(), jobDetails, personalDictionary },
  });
  services.assetReader.bytes = DICTIONARY_BYTES;
  return services;
}

async function openNotes(services: FakeServices) {
  await renderApp(services, '/jobs/job-1');
  await press('Notes', 'tab');
}

async function openReview(services: FakeServices) {
  await openNotes(services);
  await press('Spelling (ES)');
}

async function pressAndSettle(name: string) {
  await press(name);
  await advanceTime(SETTLE_DURATION_MS);
}

const getSavedNotes = (services: FakeServices) => services.repository.getRecords().jobs[0].notes;
const getPersonalWords = (services: FakeServices) =>
  services.repository.getRecords().personalDictionary;

describe('review', () => {
  test('does not read the dictionary before the review opens', async () => {
    const services = createServices({ notes: 'tuberia' });
    const readBytes = jest.spyOn(services.assetReader, 'readBytes');

    await openNotes(services);

    expect(readBytes).not.toHaveBeenCalled();
  });

  test('replaces only the tapped word and saves the notes', async () => {
    const services = createServices({ notes: 'Fuga en la cosina.\nTuberia de 3/4", $85' });
    await openReview(services);

    await press('Tuberia', 'link');
    await pressAndSettle('Replace with Tubería');

    expect(getSavedNotes(services)).toBe('Fuga en la cosina.\nTubería de 3/4", $85');
    expect(screen.getByText('1 word left')).toBeOnTheScreen();
  });

  test('checks text that is typed but not yet saved', async () => {
    await openNotes(createServices({ notes: '' }));
    await typeText('Notes', 'la yave gotea');

    await press('Spelling (ES)');

    expect(screen.getByRole('button', { name: 'Replace with llave' })).toBeOnTheScreen();
  });

  test('undoes a replacement', async () => {
    const services = createServices({ notes: 'la yave gotea' });
    await openReview(services);
    await pressAndSettle('Replace with llave');

    await pressAndSettle('Undo');

    expect(getSavedNotes(services)).toBe('la yave gotea');
  });

  test('does not apply a double tap to the next word', async () => {
    await openReview(createServices({ notes: 'sinke y flaper' }));

    await press('Ignore');
    fireEvent.press(screen.getByRole('button', { name: 'Ignore' }));
    await advanceTime(SETTLE_DURATION_MS);

    expect(screen.getByText('1 word left')).toBeOnTheScreen();
  });

  test('adds a word to the personal dictionary', async () => {
    const services = createServices({ notes: 'el sinke y otro sinke' });
    await openReview(services);

    await pressAndSettle('Add to dictionary');

    expect(getPersonalWords(services)).toEqual(['sinke']);
    expect(screen.getByText('No words left to review')).toBeOnTheScreen();
  });

  test('undoes adding a word', async () => {
    const services = createServices({ notes: 'el sinke' });
    await openReview(services);
    await pressAndSettle('Add to dictionary');

    await pressAndSettle('Undo');

    expect(getPersonalWords(services)).toEqual([]);
  });

  test('keeps a word pending when adding it fails', async () => {
    const services = createServices({ notes: 'el sinke' });
    await openReview(services);
    jest.spyOn(services.repository, 'commit').mockRejectedValue(new Error('Write failed'));

    await pressAndSettle('Add to dictionary');

    expect(screen.getByText('1 word left')).toBeOnTheScreen();
  });

  test('retries a failed read of the dictionary', async () => {
    const services = createServices({ notes: 'el sinke' });
    jest.spyOn(services.assetReader, 'readBytes').mockRejectedValueOnce(new Error('Read failed'));
    await openReview(services);

    await press('Try again');

    expect(screen.getByText('1 word left')).toBeOnTheScreen();
  });

  test('is disabled for the notes of a completed job', async () => {
    await openNotes(createServices({ status: 'completed', notes: 'tuberia' }));

    expect(screen.getByRole('button', { name: 'Spelling (ES)' })).toBeDisabled();
  });
});

describe('personal dictionary', () => {
  test('lists an added word', async () => {
    await renderApp(createServices({}), '/settings/dictionary');

    await press('Add word');
    await typeText('Word', 'flapper');
    await press('Save');

    expect(screen.getByRole('button', { name: 'flapper' })).toBeOnTheScreen();
  });

  test('explains why two words are refused', async () => {
    await renderApp(createServices({}), '/settings/dictionary');

    await press('Add word');
    await typeText('Word', 'wax ring');
    await press('Save');

    expect(screen.getByText('Enter one word, with letters only.')).toBeOnTheScreen();
  });

  test('removes a word', async () => {
    const services = createServices({}, ['flaper', 'sinke']);
    await renderApp(services, '/settings/dictionary');

    await press('flaper');
    await press('Remove from dictionary');

    expect(getPersonalWords(services)).toEqual(['sinke']);
  });
});
