import { z } from 'zod';

import { lineItemFieldsSchema } from './lineItem';
import { currencySchema } from './scalars';

/** The latest price of a description that the owner has used before. */
export const priceEntrySchema = lineItemFieldsSchema
  .omit({ quantity: true })
  .extend({ currency: currencySchema });
export type PriceEntry = z.infer<typeof priceEntrySchema>;
