import {
  addLineItem,
  deleteLineItem,
  moveLineItem,
  updateLineItem,
  updatePricingTerms,
} from '~/services/pricingService';
import { buildJob, buildLineItem } from '~/test/support/builders';
import { createServicesWithJob } from '~/test/support/pricingServices';

type Services = ReturnType<typeof createServicesWithJob>;

const TERMS = {
  discountType: 'none',
  discountValue: '0',
  taxRatePct: '0',
  depositAmount: '0',
} as const;

function buildLineItems(...ids: string[]) {
  return ids.map((id, sort) => buildLineItem({ id, sort }));
}

async function readLineOrder({ repository }: Services) {
  const { lineItems } = await repository.readJobDetails('job-1');
  return lineItems.map(({ sort, id }) => `${sort}:${id}`);
}

describe('line items', () => {
  test('adding one updates the total that lists show', async () => {
    const services = createServicesWithJob();

    await addLineItem(services, 'job-1', buildLineItem({ quantity: '2.5', unitPrice: '38.40' }));

    expect(services.repository.getRecords().jobs[0].total).toBe('96.00');
  });

  test('saving one records its price in the job’s currency', async () => {
    const services = createServicesWithJob({
      job: buildJob({ currency: 'MXN' }),
      lineItems: buildLineItems('a'),
    });
    const fields = {
      kind: 'labor',
      description: 'Visit',
      unitPrice: '450',
      isTaxable: false,
    } as const;

    await updateLineItem(services, 'job-1', 'a', { ...fields, quantity: '2' });

    expect(services.repository.getRecords().priceHistory).toEqual([{ ...fields, currency: 'MXN' }]);
  });

  test.each([
    ['c', -1, ['0:a', '1:c', '2:b']],
    ['a', 2, ['0:b', '1:c', '2:a']],
    ['a', -1, ['0:a', '1:b', '2:c']],
    ['c', 1, ['0:a', '1:b', '2:c']],
  ])('moving %s by %i gives %j', async (id, offset, expectedOrder) => {
    const services = createServicesWithJob({ lineItems: buildLineItems('a', 'b', 'c') });

    await moveLineItem(services, 'job-1', id, offset);

    expect(await readLineOrder(services)).toEqual(expectedOrder);
  });

  test('deleting one renumbers the rest', async () => {
    const services = createServicesWithJob({ lineItems: buildLineItems('a', 'b', 'c') });

    await deleteLineItem(services, 'job-1', 'a');

    expect(await readLineOrder(services)).toEqual(['0:b', '1:c']);
  });

  test('a zero quantity is refused', async () => {
    const result = addLineItem(createServicesWithJob(), 'job-1', buildLineItem({ quantity: '0' }));

    await expect(result).rejects.toMatchObject({ translationKey: 'pricing.errors.zero' });
  });

  test('the 501st is refused with the limit', async () => {
    const ids = Array.from({ length: 500 }, (_, index) => `line-${index}`);
    const services = createServicesWithJob({ lineItems: buildLineItems(...ids) });

    const result = addLineItem(services, 'job-1', buildLineItem());

    await expect(result).rejects.toMatchObject({ translationParams: { limit: 500 } });
  });

  test.each<[string, (services: Services) => Promise<void>]>([
    ['add', (services) => addLineItem(services, 'job-1', buildLineItem())],
    ['update', (services) => updateLineItem(services, 'job-1', 'a', buildLineItem())],
    ['move', (services) => moveLineItem(services, 'job-1', 'a', 1)],
    ['delete', (services) => deleteLineItem(services, 'job-1', 'a')],
  ])('a completed job refuses to %s one', async (_, changeItems) => {
    const services = createServicesWithJob({
      job: buildJob({ status: 'completed' }),
      lineItems: buildLineItems('a', 'b'),
    });

    await expect(changeItems(services)).rejects.toMatchObject({
      translationKey: 'common.errors.jobLocked',
    });
  });
});

describe('pricing terms', () => {
  test('a percent discount above 100 is refused', async () => {
    const terms = { ...TERMS, discountType: 'percent', discountValue: '500' } as const;

    const result = updatePricingTerms(createServicesWithJob(), 'job-1', terms);

    await expect(result).rejects.toMatchObject({ translationKey: 'pricing.errors.tooLarge' });
  });

  test('a zero discount is stored as no discount', async () => {
    const services = createServicesWithJob();

    await updatePricingTerms(services, 'job-1', { ...TERMS, discountType: 'fixed' });

    expect(services.repository.getRecords().jobs[0].discountType).toBe('none');
  });
});
