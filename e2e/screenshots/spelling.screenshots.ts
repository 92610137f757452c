import type { Page, Route } from '@playwright/test';

import type { AppDriver } from '~/e2e/support/appDriver';
import { test } from '~/e2e/support/scenes';
import type { Translate } from '~/locales';
import { buildCustomerFields, buildJob, buildJobDetails } from '~/test/support/builders';

const FIELD_NOTES = [
  'cambie el boiler de 40 gal en casa de la sra Whitlock, 4127 Mesquite Hollow. puse Rheem XG40T06EC36U1 y 2 flex de 3/4". el viejo estava liqueando por abajo. $1,285.00 con labor, dejo $500 de deposito',
  'saltava el diferencial, puesto Schneider A9R60240 40A 30mA y 12,5 m de cable de 2,5 mm². aislamiento 0,3 MΩ en la linea del orno. 186,40 € + IVA 21%',
  'minisplit Mirage EXF121F de 12,000 BTU no enfria. capasitor de 35 µF marcava 11 µF, lo cambie. chekie gas R-410A 118 psi sin fuga. $850 pago en efectibo, garantia 30 dias',
].join('\n\n');

const DICTIONARY_URL = '**/*.bin*';
/** Longer than the interval in which the review ignores a second tap. */
const TAP_DELAY_MS = 400;

function pressButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true }).click({ delay: TAP_DELAY_MS });
}

async function openReview(app: AppDriver, page: Page, t: Translate, notes: string) {
  const customerSnapshot = buildCustomerFields({
    name: 'Joan Whitlock',
    street: '4127 Mesquite Hollow',
  });
  const jobDetails = buildJobDetails({ job: buildJob({ notes, customerSnapshot }) });
  await app.open({ changes: [{ jobDetails }], path: '/jobs/job-1' });
  await page.getByRole('tab', { name: t('common.jobFields.notes') }).click();
  await pressButton(page, t('spelling.open'));
  // A click on a sheet that is still sliding in would scroll the page to reach it.
  await page.waitForTimeout(1_000);
}

test('spelling review', async ({ app, page, t, capture }) => {
  await openReview(app, page, t, FIELD_NOTES);
  await page.getByRole('heading', { name: 'estava' }).waitFor();
  await capture('spelling-review');

  await pressButton(page, t('spelling.replaceWith', { word: 'estaba' }));
  await page.getByRole('link', { name: 'efectibo' }).click();
  await pressButton(page, t('spelling.replaceWith', { word: 'efectivo' }));
  await capture('spelling-replaced');
});

test('spelling review without suggestions, then finished', async ({ app, page, t, capture }) => {
  await openReview(app, page, t, `Se pidió el cartucho ${'Hydrotechnik'.repeat(5)} para el lunes.`);
  await page.getByText(t('spelling.noSuggestions')).waitFor();
  await capture('spelling-no-suggestions');

  await pressButton(page, t('spelling.ignore'));
  await page.getByText(t('spelling.finished')).waitFor();
  await capture('spelling-finished');
});

test('spelling review at the end of a long note', async ({ app, page, t, capture }) => {
  await openReview(app, page, t, `${FIELD_NOTES.replaceAll('\n\n', '. ')}. `.repeat(94));
  await pressButton(page, t('spelling.previousWord'));
  await page.getByRole('heading', { name: 'dias' }).waitFor();
  await capture('spelling-long-note');
});

test('spelling review of empty notes', async ({ app, page, t, capture }) => {
  await openReview(app, page, t, '');
  await capture('spelling-empty');
});

test('spelling dictionary loading, then failed', async ({ app, page, context, t, capture }) => {
  const pendingRoute = new Promise<Route>((resolve) => {
    void context.route(DICTIONARY_URL, resolve);
  });
  await openReview(app, page, t, FIELD_NOTES);
  await capture('spelling-loading');

  await (await pendingRoute).abort();
  await page.getByText(t('spelling.loadFailed')).waitFor();
  await capture('spelling-error');
});

test('empty personal dictionary', async ({ app, page, t, capture }) => {
  await app.open({ path: '/settings/dictionary' });
  await page.getByText(t('spelling.dictionary.emptyTitle')).waitFor();
  await capture('dictionary-empty');

  await pressButton(page, t('spelling.dictionary.addWord'));
  await page.getByRole('textbox', { name: t('spelling.dictionary.word') }).fill('wax ring');
  await pressButton(page, t('common.actions.save'));
  await capture('dictionary-invalid-word');
});

test('personal dictionary', async ({ app, page, capture }) => {
  const personalDictionary = ['sinke', 'Okafor', 'flapper', 'Iturralde', 'liqueando', 'Barragán'];
  await app.open({ changes: [{ personalDictionary }], path: '/settings/dictionary' });
  await page.getByText('Okafor').waitFor();
  await capture('dictionary-words');

  await pressButton(page, 'flapper');
  await capture('dictionary-edit-word');
});
