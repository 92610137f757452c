import { act, fireEvent, screen } from 'expo-router/testing-library';

import { CANNED_RESULTS, FAKE_DELAY_MS } from '~/dev/fakeAssistant';
import { AssistantError } from '~/services/assistant/assistantError';
import { savePreferences } from '~/services/preferenceService';
import { createFakeServices, type FakeServices } from '~/test/fakes/fakeServices';
import {
  buildJob,
  buildJobDetails,
  buildProfile,
  buildWritingDraft,
} from '~/test/support/builders';
import { advanceTime, changeAppState, press, renderApp, typeText } from '~/test/support/renderApp';
import type { WritingDraft } from '~/types/writingDraft';

const NOTES = 'boiler 40 gal Rheem XG40T06EC36U1, flex 3/4". $1.285,00, dejo $500. porton 4471';

async function openNotes({ assistantEnabled = true, writingDrafts = [] as WritingDraft[] } = {}) {
  const jobDetails = [buildJobDetails({ job: buildJob({ notes: NOTES }), writingDrafts })];
  const services = createFakeServices({ seed: { profile: buildProfile(), jobDetails } });
  await savePreferences(services.keyValueStorage, { assistantEnabled });
  await renderApp(services, '/jobs/job-1?tab=notes');
  return services;
}

async function requestResult() {
  await press('Assistant');
  await press('Send to assistant');
}

function readJob(services: FakeServices) {
  return services.repository.readJobDetails('job-1');
}

describe('availability', () => {
  test('acceptance check 10: offline, the assistant is unavailable and the notes are unchanged', async () => {
    const services = await openNotes();
    await act(async () => services.network.setOffline(true));

    await press('Assistant');

    expect(screen.getByRole('heading', { name: 'Assistant unavailable offline' })).toBeVisible();
    await press('Close');
    expect(screen.getByDisplayValue(NOTES)).toHaveAccessibleName('Notes');
    expect((await readJob(services)).job.notes).toBe(NOTES);
  });

  test('the Assistant button says when the phone is offline', async () => {
    const services = await openNotes();

    await act(async () => services.network.setOffline(true));

    expect(screen.getByText('Assistant unavailable offline')).toBeVisible();
  });

  test('with the assistant off, the sheet says so and makes no request', async () => {
    const services = await openNotes({ assistantEnabled: false });

    await press('Assistant');

    expect(screen.getByText('The assistant is off')).toBeVisible();
    expect(services.assistant).toMatchObject({ healthCheckCount: 0, requests: [] });
  });

  test('the switch in Settings, beside the name of the host, turns the assistant on', async () => {
    const services = await openNotes({ assistantEnabled: false });
    await press('Assistant');
    await press('Open Settings');
    expect(screen.getByText(/is sent to assistant\.example\.com/)).toBeVisible();

    fireEvent(screen.getByLabelText('Use the assistant'), 'valueChange', true);
    await press('Back');
    await requestResult();

    expect(services.assistant.requests).toHaveLength(1);
  });

  test('a failed health check can be repeated', async () => {
    const services = await openNotes();
    jest
      .spyOn(services.assistant, 'checkHealth')
      .mockRejectedValueOnce(new AssistantError('unreachable', 'Simulated network error'));
    await press('Assistant');
    expect(screen.getByText("Can't reach the assistant")).toBeVisible();

    await press('Try again');

    expect(screen.getByRole('button', { name: 'Send to assistant' })).toBeEnabled();
  });
});

describe('request', () => {
  test('only the trimmed text is sent', async () => {
    const services = await openNotes();
    await press('Assistant');

    await typeText('Text to send', 'boiler 40 gal');
    await press('Draft customer message', 'radio');
    await press('Send to assistant');

    expect(services.assistant.requests).toMatchObject([
      { mode: 'message', text: 'boiler 40 gal', language: 'en' },
    ]);
  });

  test('a text over the limit says how much to trim and cannot be sent', async () => {
    await openNotes();
    await press('Assistant');

    await typeText('Text to send', 'x'.repeat(10_025));

    expect(screen.getByText(/25 characters over/)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Send to assistant' })).toBeDisabled();
  });

  test('Translate defaults to the other language', async () => {
    await openNotes();
    await press('Assistant');

    await press('Translate ES↔EN', 'radio');

    expect(screen.getByRole('radio', { name: 'Español' })).toBeChecked();
  });

  test('a chosen language stays when the mode changes', async () => {
    await openNotes();
    await press('Assistant');

    await press('English', 'radio');
    await press('Translate ES↔EN', 'radio');

    expect(screen.getByRole('radio', { name: 'English' })).toBeChecked();
  });

  test.each([
    ['fail', /took too long/],
    ['refuse', /declined this text/],
  ] as const)(
    'a request that ends in "%s" shows why and keeps the text',
    async (behavior, text) => {
      const services = await openNotes();
      services.assistant.behavior = behavior;

      await requestResult();

      expect(screen.getByText(text)).toBeVisible();
      expect(screen.getByLabelText('Text to send')).toHaveDisplayValue(NOTES);
    }
  );

  test('Cancel returns to the request, and no result appears later', async () => {
    const services = await openNotes();
    services.assistant.behavior = 'delay';
    await requestResult();

    await press('Cancel');
    await advanceTime(FAKE_DELAY_MS);

    expect(screen.getByRole('button', { name: 'Send to assistant' })).toBeEnabled();
    expect(screen.queryByText(/Try again/)).toBeNull();
  });

  test('closing the sheet cancels the request', async () => {
    const services = await openNotes();
    services.assistant.behavior = 'delay';
    await requestResult();

    await press('Close');

    expect(services.assistant.requests[0].signal?.aborted).toBe(true);
  });
});

describe('result', () => {
  test('Use saves the edited result as a draft and keeps the notes', async () => {
    const services = await openNotes();
    await requestResult();

    await typeText('Result', 'Replaced the water heater.');
    await press('Use');

    expect(await readJob(services)).toMatchObject({
      job: { notes: NOTES },
      writingDrafts: [{ kind: 'report', language: 'en', body: 'Replaced the water heater.' }],
    });
    expect(screen.getByText('Prints on the report')).toBeVisible();
  });

  test('Discard saves nothing', async () => {
    const services = await openNotes();
    await requestResult();

    await press('Discard');

    expect(screen.queryByLabelText('Result')).toBeNull();
    expect((await readJob(services)).writingDrafts).toEqual([]);
  });

  test('the changed values follow the edits of the result', async () => {
    await openNotes();
    await requestResult();
    expect(screen.getByLabelText('Missing from the result: 4471')).toBeVisible();

    await typeText('Result', CANNED_RESULTS.en.replace('$500', '$50'));

    expect(screen.getByLabelText('Missing from the result: $500; 4471')).toBeVisible();
    expect(screen.getByLabelText('Not in your text: $50')).toBeVisible();
  });

  test('a failed save keeps the result on screen', async () => {
    const services = await openNotes();
    await requestResult();
    jest.spyOn(services.repository, 'commit').mockRejectedValueOnce(new Error('Simulated failure'));

    await press('Use');

    expect(screen.getByLabelText('Result')).toHaveDisplayValue(CANNED_RESULTS.en);
  });
});

describe('drafts', () => {
  test('a draft can be written by hand with the assistant off', async () => {
    const services = await openNotes({ assistantEnabled: false });

    await press('Write a draft');
    await press('Message', 'radio');
    await typeText('Text', 'The heater is working again.');
    await press('Save');

    expect((await readJob(services)).writingDrafts).toMatchObject([
      { kind: 'message', body: 'The heater is working again.' },
    ]);
  });

  test('the list shows an edit', async () => {
    await openNotes({ writingDrafts: [buildWritingDraft()] });

    await press(/^Report, English/);
    await typeText('Text', 'Replaced both elements.');
    await press('Save');

    expect(screen.getByText('Replaced both elements.')).toBeVisible();
    expect(screen.queryByText('Replaced the heating element.')).toBeNull();
  });

  test('Share hands the text to the share sheet', async () => {
    const services = await openNotes({ writingDrafts: [buildWritingDraft()] });

    await press(/^Share:/);

    expect(services.shareSheet.sharedTexts).toEqual(['Replaced the heating element.']);
  });

  test('a draft being written is stored on backgrounding, and Save adds no second one', async () => {
    const services = await openNotes();
    await press('Write a draft');
    await typeText('Text', 'Se cambió la válvula.');

    await changeAppState('background');
    expect((await readJob(services)).writingDrafts).toHaveLength(1);
    await press('Save');

    expect((await readJob(services)).writingDrafts).toMatchObject([
      { body: 'Se cambió la válvula.' },
    ]);
  });

  test('a draft is deleted after confirmation', async () => {
    await openNotes({ writingDrafts: [buildWritingDraft()] });

    await press(/^Delete:/);
    await press('Delete');

    expect(screen.getByText('No drafts yet')).toBeVisible();
  });

  test('an improved draft is added with the kind and language of its source', async () => {
    const draft = buildWritingDraft({ kind: 'message', language: 'es', body: 'ya quedo' });
    const services = await openNotes({ writingDrafts: [draft] });

    await press(/^Improve:/);
    await press('Send to assistant');
    await press('Use');

    expect((await readJob(services)).writingDrafts).toMatchObject([
      draft,
      { kind: 'message', language: 'es', body: CANNED_RESULTS.es },
    ]);
  });
});
