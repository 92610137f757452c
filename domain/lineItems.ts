import { MAX_LINE_ITEM_COUNT } from '~/constants/limits';
import type { LineItemFields } from '~/types/lineItem';
import { UserError } from '~/utils/userError';

export function assertLineItemCount(lineItemCount: number): void {
  if (lineItemCount > MAX_LINE_ITEM_COUNT) {
    throw new UserError(
      `lineItemCount ${lineItemCount} exceeds the limit of ${MAX_LINE_ITEM_COUNT}`,
      'pricing.errors.tooManyItems',
      { limit: MAX_LINE_ITEM_COUNT }
    );
  }
}

/** Returns a copy with the item at `index` moved by `offset`, stopping at either end. */
export function moveItem<Item>(items: Item[], index: number, offset: number): Item[] {
  const reorderedItems = [...items];
  const movedItems = reorderedItems.splice(index, 1);
  reorderedItems.splice(Math.max(index + offset, 0), 0, ...movedItems);
  return reorderedItems;
}

/** Edits to a list of line items, whether a job stores it or a template's form holds it. */
export type LineItemActions = {
  add(fields: LineItemFields): Promise<void> | void;
  update(index: number, fields: LineItemFields): Promise<void> | void;
  move(index: number, offset: number): Promise<void> | void;
  remove(index: number): Promise<void> | void;
};
