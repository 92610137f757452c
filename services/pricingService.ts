import type { RecordServices } from './appServices';
import { assertJobUnlocked, commitJobChange } from './jobCommit';

import { parseInput } from '~/domain/fieldSchemas';
import { assertLineItemCount, moveItem } from '~/domain/lineItems';
import { addPriceEntry } from '~/domain/priceHistory';
import { createLineItemSchema } from '~/domain/pricingSchemas';
import { createPricingTermsSchema, type PricingTerms } from '~/domain/pricingTerms';
import type { LineItem, LineItemFields } from '~/types/lineItem';

const lineItemInputSchema = createLineItemSchema('.');
const pricingTermsInputSchema = createPricingTermsSchema('.');

/** `savedItem` enters the price history in the same commit. */
async function commitLineItems(
  services: RecordServices,
  jobId: string,
  updateItems: (lineItems: LineItem[]) => LineItem[],
  savedItem?: LineItemFields
): Promise<void> {
  await commitJobChange(services, jobId, ({ job, lineItems }, { priceHistory }) => {
    assertJobUnlocked(job);
    const sortedItems = updateItems(lineItems).map((item, index) =>
      item.sort === index ? item : { ...item, sort: index }
    );
    return {
      stores: { lineItems: sortedItems },
      priceHistory: savedItem ? addPriceEntry(priceHistory, savedItem, job.currency) : priceHistory,
    };
  });
}

function getLineItemIndex(lineItems: LineItem[], lineItemId: string): number {
  const index = lineItems.findIndex((item) => item.id === lineItemId);
  if (index === -1) throw new Error(`Line item ${lineItemId} does not exist`);
  return index;
}

export async function addLineItem(
  services: RecordServices,
  jobId: string,
  input: LineItemFields
): Promise<void> {
  const fields = parseInput(lineItemInputSchema, input);
  const appendItem = (lineItems: LineItem[]): LineItem[] => {
    assertLineItemCount(lineItems.length + 1);
    return [...lineItems, { ...fields, id: services.createId(), jobId, sort: lineItems.length }];
  };
  await commitLineItems(services, jobId, appendItem, fields);
}

export async function updateLineItem(
  services: RecordServices,
  jobId: string,
  lineItemId: string,
  input: LineItemFields
): Promise<void> {
  const fields = parseInput(lineItemInputSchema, input);
  const replaceItem = (lineItems: LineItem[]): LineItem[] => {
    const itemIndex = getLineItemIndex(lineItems, lineItemId);
    return lineItems.map((item, index) => (index === itemIndex ? { ...item, ...fields } : item));
  };
  await commitLineItems(services, jobId, replaceItem, fields);
}

/** Moves the item by `offset` positions, toward the end of the list if it is positive. */
export async function moveLineItem(
  services: RecordServices,
  jobId: string,
  lineItemId: string,
  offset: number
): Promise<void> {
  await commitLineItems(services, jobId, (lineItems) =>
    moveItem(lineItems, getLineItemIndex(lineItems, lineItemId), offset)
  );
}

export async function deleteLineItem(
  services: RecordServices,
  jobId: string,
  lineItemId: string
): Promise<void> {
  await commitLineItems(services, jobId, (lineItems) =>
    lineItems.filter((item) => item.id !== lineItemId)
  );
}

/** Only line items are locked on a completed job, so a discount at payment time still works. */
export async function updatePricingTerms(
  services: RecordServices,
  jobId: string,
  input: PricingTerms
): Promise<void> {
  const terms = parseInput(pricingTermsInputSchema, input);
  await commitJobChange(services, jobId, () => ({ job: terms }));
}
