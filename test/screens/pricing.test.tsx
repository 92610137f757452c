import { fireEvent, screen } from 'expo-router/testing-library';

import { AUTOSAVE_DELAY_MS } from '~/services/autosaveQueue';
import { loadPreferences, savePreferences } from '~/services/preferenceService';
import { createFakeServices, type FakeServices } from '~/test/fakes/fakeServices';
import { buildJob, buildJobDetails, buildLineItem, buildProfile } from '~/test/support/builders';
import { advanceTime, changeAppState, press, renderApp, typeText } from '~/test/support/renderApp';
import type { JobDetails } from '~/types/jobDetails';

const PRICING_URL = '/jobs/job-1?tab=pricing';
const LINE_ITEMS = [
  buildLineItem({ id: 'element', quantity: '2', unitPrice: '50.00' }),
  buildLineItem({ id: 'labor', description: 'Replace and test', unitPrice: '80.00', sort: 1 }),
];

function createServices(details: Partial<JobDetails> = { lineItems: LINE_ITEMS }) {
  return createFakeServices({
    seed: { profile: buildProfile(), jobDetails: [buildJobDetails(details)] },
  });
}

async function renderPricingTab(services = createServices()) {
  await renderApp(services, PRICING_URL);
  return services;
}

function readJob({ repository }: FakeServices) {
  return repository.readJobDetails('job-1');
}

async function fillItem(description: string, quantity: string, unitPrice: string) {
  await typeText('Description', description);
  await typeText('Quantity', quantity);
  await typeText('Unit price', unitPrice);
}

async function leaveField(label: string) {
  fireEvent(screen.getByLabelText(label), 'blur');
  await advanceTime();
}

async function readPreviewHtml(): Promise<string> {
  return (await screen.findByTestId('pdf-page')).props.accessibilityValue.text;
}

test('an unpriced item opens with an empty price, so that typed digits are whole units', async () => {
  await renderPricingTab(createServices({ lineItems: [buildLineItem({ unitPrice: '0' })] }));

  await press(/^Heating element/);

  expect(screen.getByLabelText('Unit price')).toHaveDisplayValue('');
});

describe('totals', () => {
  test('acceptance check 4: two lines, 10% discount and 8.25% tax total 175.37', async () => {
    await renderPricingTab(createServices({}));

    await press('Add item');
    await fillItem('Heating element', '2', '50.00');
    await press('Add another');
    await fillItem('Replace and test', '1', '80.00');
    await press('Save');
    await typeText('Discount', '10');
    await typeText('Tax rate', '8.25');

    expect(screen.getByLabelText('Subtotal, $180.00')).toBeOnTheScreen();
    expect(screen.getByLabelText('Discount (10%), −$18.00')).toBeOnTheScreen();
    expect(screen.getByLabelText('Tax (8.25%), $13.37')).toBeOnTheScreen();
    expect(screen.getByLabelText('Total, $175.37')).toBeOnTheScreen();
  });

  test('acceptance check 6: a fixed discount of 500 is capped at the subtotal', async () => {
    await renderPricingTab();

    await typeText('Discount', '500');
    await press('Fixed amount', 'radio');

    expect(screen.getByLabelText('Discount, −$180.00')).toBeOnTheScreen();
    expect(screen.getByLabelText('Total, $0.00')).toBeOnTheScreen();
  });

  test('a line that is switched to not taxable is left out of the tax', async () => {
    const job = buildJob({ taxRatePct: '8.25' });
    await renderPricingTab(createServices({ job, lineItems: LINE_ITEMS }));

    await press(/^Replace and test/);
    fireEvent(screen.getByLabelText('Taxable'), 'valueChange', false);
    await press('Save');

    expect(screen.getByLabelText('Tax (8.25%), $8.25')).toBeOnTheScreen();
  });
});

describe('discount and tax fields', () => {
  test('a 0% rate shows the hint', async () => {
    await renderPricingTab();

    expect(screen.getByText('Tax rate entered manually')).toBeOnTheScreen();
  });

  test('a typed rate is remembered', async () => {
    const services = await renderPricingTab();

    await typeText('Tax rate', '8,875');
    await leaveField('Tax rate');

    expect((await loadPreferences(services.keyValueStorage)).lastTaxRatePct).toBe('8.875');
  });

  test('the last rate is applied with one tap', async () => {
    const services = createServices();
    await savePreferences(services.keyValueStorage, { lastTaxRatePct: '8.25' });
    await renderPricingTab(services);

    await press('Use 8.25%');

    expect((await readJob(services)).job.taxRatePct).toBe('8.25');
  });

  test('a field shows the value as it was read after editing', async () => {
    await renderPricingTab();
    await press('Fixed amount', 'radio');

    await typeText('Discount', '$1,250');
    await leaveField('Discount');

    expect(screen.getByLabelText('Discount')).toHaveDisplayValue('1250.00');
  });

  test('uncommitted-edit: a rate that is still being typed reaches the invoice', async () => {
    await renderPricingTab();

    await typeText('Tax rate', '10');
    await press('Invoice');

    expect(await readPreviewHtml()).toContain('$198.00');
  });

  test('an invalid rate shows no total', async () => {
    await renderPricingTab();

    await typeText('Tax rate', '825');

    expect(screen.getByLabelText('Total, —')).toBeOnTheScreen();
  });

  test('an invalid rate keeps the invoice from opening, and says why', async () => {
    await renderPricingTab();

    await typeText('Tax rate', '825');
    await press('Invoice');

    expect(screen.getByText('Fix the tax rate on the Pricing tab first.')).toBeOnTheScreen();
    expect(screen).toHavePathname('/jobs/job-1');
  });

  test('an invalid discount stops a preview from the Documents tab too', async () => {
    await renderPricingTab();

    await typeText('Discount', '150');
    await press('Documents', 'tab');
    await press(/^Invoice/);

    expect(await screen.findByText('Fix the discount on the Pricing tab first.')).toBeOnTheScreen();
    expect(screen.queryByTestId('pdf-page')).toBeNull();
  });

  test('the valid beginning of an invalid rate is not stored', async () => {
    const services = await renderPricingTab();

    await typeText('Tax rate', '82');
    await advanceTime(AUTOSAVE_DELAY_MS);
    await typeText('Tax rate', '825');
    await leaveField('Tax rate');

    expect((await readJob(services)).job.taxRatePct).toBe('0');
  });

  test('a discount is saved while the rate is invalid', async () => {
    const services = await renderPricingTab();

    await typeText('Tax rate', '825');
    await typeText('Discount', '10');
    await leaveField('Discount');

    expect((await readJob(services)).job.discountValue).toBe('10');
  });
});

describe('line items', () => {
  test('decimal-comma: 2,5 at 38,40 is 96.00', async () => {
    await renderPricingTab(createServices({}));

    await press('Add item');
    await fillItem('Copper pipe', '2,5', '38,40');
    await press('Save');

    expect(screen.getByLabelText('Subtotal, $96.00')).toBeOnTheScreen();
  });

  test('decimal-comma: saving a line unchanged in Spain keeps its price', async () => {
    const services = createServices({ lineItems: [buildLineItem({ unitPrice: '38.40' })] });
    const deviceLocale = { ...services.deviceLocale, languageCode: 'es', regionTag: 'es-ES' };
    await renderPricingTab({ ...services, deviceLocale });

    await press(/^Heating element/);
    expect(screen.getByLabelText('Precio unitario')).toHaveDisplayValue('38,40');
    await press('Guardar');

    expect((await readJob(services)).lineItems[0].unitPrice).toBe('38.40');
  });

  test('an ambiguous quantity is refused with both readings', async () => {
    await renderPricingTab();

    await press('Add item');
    await fillItem('Copper pipe', '1,250', '4');
    await press('Save');

    expect(screen.getByText(/^Is that 1250 or 1\.25\?/)).toBeOnTheScreen();
  });

  test('uncommitted-edit: a price typed without pressing Save reaches the invoice', async () => {
    const lineItems = [buildLineItem({ quantity: '2', unitPrice: '45.00' })];
    await renderPricingTab(createServices({ lineItems }));

    await press(/^Heating element/);
    await typeText('Unit price', '54.00');
    await press('Close');
    await press('Documents', 'tab');
    await press(/^Invoice/);

    expect(await readPreviewHtml()).toContain('$108.00');
  });

  test('uncommitted-edit: a new item is saved on backgrounding', async () => {
    const services = await renderPricingTab(createServices({}));

    await press('Add item');
    await fillItem('Copper pipe', '2', '54');
    await changeAppState('background');

    expect((await readJob(services)).job.total).toBe('108.00');
  });

  test('an item saved on backgrounding is not added again by Save', async () => {
    const services = await renderPricingTab(createServices({}));

    await press('Add item');
    await fillItem('Copper pipe', '2', '54');
    await changeAppState('background');
    await typeText('Quantity', '3');
    await press('Save');

    expect((await readJob(services)).lineItems).toMatchObject([{ quantity: '3' }]);
  });

  test('closing with an invalid edit asks before discarding it', async () => {
    await renderPricingTab();

    await press(/^Heating element/);
    await typeText('Unit price', '5,4,0');
    await press('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('a failed save keeps the typed item on screen', async () => {
    const services = await renderPricingTab();
    jest.spyOn(services.repository, 'commit').mockRejectedValue(new Error('Write failed'));

    await press('Add item');
    await fillItem('Copper pipe', '2', '54');
    await press('Save');

    expect(screen.getByText(/nothing was changed/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Description')).toHaveDisplayValue('Copper pipe');
  });

  test('a suggestion fills in the kind, price and taxable setting', async () => {
    const services = createServices({});
    const entry = {
      kind: 'labor',
      description: 'Flush tank',
      unitPrice: '95.00',
      isTaxable: false,
    } as const;
    await services.repository.commit(() => ({ priceHistory: [{ ...entry, currency: 'USD' }] }));
    await renderPricingTab(services);

    await press('Add item');
    await typeText('Description', 'flu');
    await press(/^Flush tank/);
    await press('Save');

    expect((await readJob(services)).lineItems).toMatchObject([entry]);
  });

  test('an item is reordered with buttons', async () => {
    const services = await renderPricingTab();

    await press('Reorder');
    await press(/^Replace and test/, 'radio');
    await press('Move up');

    expect((await readJob(services)).lineItems.map(({ id }) => id)).toEqual(['labor', 'element']);
  });

  test('an item is deleted after confirmation', async () => {
    await renderPricingTab();

    await press(/^Heating element/);
    await press('Delete');
    await press('Delete');

    expect(screen.getByLabelText('Subtotal, $80.00')).toBeOnTheScreen();
  });

  test('the items of a completed job are read-only', async () => {
    const job = buildJob({ status: 'completed' });
    await renderPricingTab(createServices({ job, lineItems: LINE_ITEMS }));

    expect(screen.getByText('Heating element')).toBeOnTheScreen();
    expect(
      screen.queryByRole('button', { name: /^(Heating element|Add item|Reorder)/ })
    ).toBeNull();
  });
});
