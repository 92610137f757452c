import { z } from 'zod';

import { lineItemFieldsSchema } from './lineItem';
import { idSchema } from './scalars';

export const templateSchema = z.object({
  id: idSchema,
  name: z.string(),
  trade: z.string(),
  serviceType: z.string(),
  workDetails: z.string(),
  notes: z.string(),
  lineItems: z.array(lineItemFieldsSchema),
});
export type Template = z.infer<typeof templateSchema>;
