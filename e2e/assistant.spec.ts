import type { OpenOptions } from './support/appDriver';
import { expect, test } from './support/assistantServer';
import { pressButton } from './support/controls';
import { readPdf } from './support/pdf';

import { buildJob, buildJobDetails } from '~/test/support/builders';

const WORK_NOTES = 'cambié el boiler de 40 gal, Rheem XG40T06EC36U1. $1.285,00';
const NOTES = `${WORK_NOTES}\nportón 4471#, paga tarde`;

const NOTES_TAB: OpenOptions = {
  path: '/jobs/job-1?tab=notes',
  changes: [{ jobDetails: buildJobDetails({ job: buildJob({ notes: NOTES }) }) }],
};

test('notes become a report through the server and its model', async ({
  app,
  page,
  model,
  apiUrl,
}) => {
  model.reply = 'Replaced the 40 gal water heater with a Rheem XG40T06EC36U1 for $1,258.00.';
  await app.open({ ...NOTES_TAB, settings: { apiUrl } });

  await test.step('turn the assistant on', async () => {
    await pressButton(page, 'Assistant');
    await pressButton(page, 'Open Settings');
    await expect(page.getByText(`is sent to ${new URL(apiUrl).host}`)).toBeVisible();
    await page.getByRole('switch', { name: 'Use the assistant' }).click();
    await pressButton(page, 'Back');
  });

  await test.step('send the notes without the private line', async () => {
    await pressButton(page, 'Assistant');
    await page.getByLabel('Text to send').fill(WORK_NOTES);
    await pressButton(page, 'Send to assistant');
    await expect(page.getByLabel('Result', { exact: true })).toHaveValue(model.reply);
    expect(model.requests).toMatchObject([
      { messages: [{ role: 'system' }, { role: 'user', content: WORK_NOTES }] },
    ]);
  });

  await test.step("correct the model's wrong price and use the result", async () => {
    await expect(page.getByLabel('Not in your text: $1,258.00')).toBeVisible();
    await page.getByLabel('Result', { exact: true }).fill(model.reply.replace('258', '285'));
    await expect(page.getByText('match your text')).toBeVisible();
    await pressButton(page, 'Use');
    await expect(page.getByText('Prints on the report')).toBeVisible();
  });

  await test.step('share the report after a restart', async () => {
    await app.restart(NOTES_TAB.path);
    await expect(page.getByRole('textbox', { name: 'Notes' })).toHaveValue(NOTES);
    await page.getByRole('tab', { name: 'Documents' }).click();
    await pressButton(page, 'Report');
    await pressButton(page, 'Share');
    const [file] = await app.readSharedFiles();
    const { text } = await readPdf(file.buffer);
    expect(text).toContain('water heater with a Rheem XG40T06EC36U1 for $1,285.00.');
    expect(text).not.toContain('4471');
  });
});

test('a request over the quota in PostgreSQL says when to try again', async ({
  app,
  page,
  model,
  apiUrl,
}) => {
  await app.open({ ...NOTES_TAB, settings: { apiUrl }, preferences: { assistantEnabled: true } });
  await pressButton(page, 'Assistant');
  await pressButton(page, 'Send to assistant');
  await pressButton(page, 'Change the request');

  await pressButton(page, 'Send to assistant');

  await expect(page.getByText('Try again in 24 hours.')).toBeVisible();
  expect(model.requests).toHaveLength(1);
});

test('the app sends no request until the assistant is turned on', async ({
  app,
  page,
  apiUrl,
  baseURL,
}) => {
  const requestedOrigins = new Set<string>();
  page.on('request', (request) => {
    if (request.url().startsWith('http')) requestedOrigins.add(new URL(request.url()).origin);
  });
  await app.open({ ...NOTES_TAB, settings: { apiUrl } });

  await pressButton(page, 'Write a draft');
  await page.getByLabel('Text', { exact: true }).fill('Replaced the water heater.');
  await pressButton(page, 'Save');
  await pressButton(page, 'Assistant');
  await pressButton(page, 'Open Settings');
  await page.getByRole('switch', { name: 'Use the assistant' }).click();
  await pressButton(page, 'Back');
  expect([...requestedOrigins]).toEqual([baseURL]);

  await pressButton(page, 'Assistant');

  await expect.poll(() => [...requestedOrigins]).toEqual([baseURL, apiUrl]);
});
