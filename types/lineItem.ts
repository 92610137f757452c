import { z } from 'zod';

import { decimalSchema, idSchema } from './scalars';

export const lineItemKindSchema = z.enum(['part', 'material', 'labor']);
export type LineItemKind = z.infer<typeof lineItemKindSchema>;

/** What a job's line item shares with a template's. */
export const lineItemFieldsSchema = z.object({
  kind: lineItemKindSchema,
  description: z.string(),
  quantity: decimalSchema,
  unitPrice: decimalSchema,
  isTaxable: z.boolean(),
});
export type LineItemFields = z.infer<typeof lineItemFieldsSchema>;

export const lineItemSchema = lineItemFieldsSchema.extend({
  id: idSchema,
  jobId: idSchema,
  /** Equal to the item's index in the job's store. */
  sort: z.int(),
});
export type LineItem = z.infer<typeof lineItemSchema>;
