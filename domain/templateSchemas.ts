import { z } from 'zod';

import { lineSchema, longTextSchema, requiredLineSchema } from './fieldSchemas';
import { createLineItemSchema } from './pricingSchemas';

import { MAX_LINE_ITEM_COUNT } from '~/constants/limits';
import { encodeMessage } from '~/utils/validationMessage';

export const templateInputSchema = z.object({
  name: requiredLineSchema,
  trade: lineSchema,
  serviceType: lineSchema,
  workDetails: longTextSchema,
  notes: longTextSchema,
  lineItems: z
    .array(createLineItemSchema('.'))
    .max(
      MAX_LINE_ITEM_COUNT,
      encodeMessage('pricing.errors.tooManyItems', { limit: MAX_LINE_ITEM_COUNT })
    ),
});
export type TemplateInput = z.infer<typeof templateInputSchema>;

export const templateNameSchema = templateInputSchema.pick({ name: true });
