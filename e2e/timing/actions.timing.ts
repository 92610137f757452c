// Prints how long each action takes with 100 and with 10,000 jobs. It sets no time limit.
import type { Page } from '@playwright/test';

import { getMedian, timeAction, timeLaunch } from './stopwatch';

import { expect, test } from '~/e2e/support/fixtures';
import {
  buildCustomerFields,
  buildJob,
  buildJobDetails,
  buildLineItem,
} from '~/test/support/builders';

const JOB_COUNTS = [100, 10_000];
const ROUND_COUNT = 5;
const CPU_THROTTLING_RATE = 4;
/** Long enough for an animation and the next autosave to end. */
const IDLE_DURATION_MS = 1_000;
const TYPED_TEXT = ' Cambie la balvula y revise la presion.';
const KEYSTROKE_INTERVAL_MS = 150;

const generatorSeed = Number(process.env.TIMING_SEED ?? 1);

const selectButton = (label: string) => `[role=button][aria-label^="${label}"]`;
const selectField = (label: string) => `:is(input, textarea)[aria-label^="${label}"]`;
const selectTab = (label: string) => `[role=tab][aria-label="${label}"]`;

/** Each round opens a job of its own, so that no round reads a cached one. */
function buildRoundJob(round: number) {
  const job = buildJob({
    id: `round-${round}`,
    customerSnapshot: buildCustomerFields({ name: `Zenobia ${round}` }),
    createdAt: new Date().toISOString(),
  });
  return { jobDetails: buildJobDetails({ job, lineItems: [buildLineItem({ jobId: job.id })] }) };
}

/** Resolves to the main thread's busy time per keystroke, with the autosaves that typing causes. */
async function timeTyping(page: Page): Promise<number> {
  const session = await page.context().newCDPSession(page);
  await session.send('Performance.enable');
  await page.keyboard.type(TYPED_TEXT, { delay: KEYSTROKE_INTERVAL_MS });
  await page.waitForTimeout(IDLE_DURATION_MS);
  const { metrics } = await session.send('Performance.getMetrics');
  await session.detach();
  return (metrics.find(({ name }) => name === 'TaskDuration').value * 1_000) / TYPED_TEXT.length;
}

async function timeRound(page: Page, round: number): Promise<Record<string, number>> {
  const jobRow = selectButton(`Zenobia ${round}`);
  async function runAction(target: string, result: string, text?: string) {
    await page.waitForTimeout(IDLE_DURATION_MS);
    return timeAction(page, { target, result, text });
  }

  const launch = await timeLaunch(page, jobRow);
  const switchSegment = await runAction(
    '[role=radio][aria-label^="Completed"]',
    '[role=button][aria-label$=", Completed"]'
  );
  const search = await runAction('[role=searchbox]', jobRow, `zenobia ${round}`);
  await page.locator(selectButton('Clear')).click();
  await runAction('[role=radio][aria-label^="Active"]', jobRow);
  const openJob = await runAction(jobRow, selectField('Street'));

  await runAction(selectTab('Notes'), selectField('Notes'));
  await page.locator(selectField('Notes')).focus();
  const keystroke = await timeTyping(page);
  const spelling = await runAction(selectButton('Spelling'), selectButton('Replace with'));
  await page.locator(selectButton('Close')).click();

  await runAction(selectTab('Pricing'), selectButton('Add item'));
  await runAction(selectButton('Add item'), selectField('Description'));
  await page.locator(selectField('Description')).fill('Anode rod');
  await page.locator(selectField('Unit price')).fill('42.50');
  const addLine = await runAction(
    '[role=dialog] [aria-label="Save"]',
    '[role=tabpanel] [role=button][aria-label*="Anode rod"]'
  );
  const preview = await runAction(selectButton('Invoice'), '[role=img][aria-label^="Page 1."]');
  await runAction(selectButton('Back'), selectButton('Add item'));
  const returnToList = await runAction(selectButton('Back'), `${jobRow}[aria-label*="92.50"]`);

  return {
    launch,
    switchSegment,
    search,
    openJob,
    keystroke,
    spelling,
    addLine,
    preview,
    returnToList,
  };
}

async function timeBackup(page: Page): Promise<number> {
  await page.goto('/settings/backup');
  await page
    .getByText(/^About /)
    .first()
    .waitFor({ timeout: 600_000 });
  return timeAction(page, {
    target: selectButton('Create backup'),
    result: '[aria-label="Share sheet"]',
  });
}

test('action durations', async ({ app, page }) => {
  const session = await page.context().newCDPSession(page);
  const rounds = Array.from({ length: ROUND_COUNT }, (_, round) => round);
  const medians: Record<string, number[]> = {};

  for (const generatedJobCount of JOB_COUNTS) {
    await session.send('Emulation.setCPUThrottlingRate', { rate: 1 });
    await app.open({ generatedJobCount, generatorSeed, changes: rounds.map(buildRoundJob) });
    await session.send('Emulation.setCPUThrottlingRate', { rate: CPU_THROTTLING_RATE });

    const results = [];
    for (const round of rounds) results.push(await timeRound(page, round));
    for (const name of Object.keys(results[0])) {
      (medians[name] ??= []).push(getMedian(results.map((result) => result[name])));
    }
    (medians.backup ??= []).push(await timeBackup(page));
  }

  const rows = Object.entries(medians).map(([action, [small, large]]) => ({
    action,
    '100 jobs (ms)': Math.round(small),
    '10,000 jobs (ms)': Math.round(large),
    ratio: Number((large / small).toFixed(2)),
  }));
  console.table(rows);
  expect(rows.filter(({ ratio }) => !(ratio > 0))).toEqual([]);
});
