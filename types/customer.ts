import { z } from 'zod';

import { idSchema, timestampSchema } from './scalars';

export const customerFieldsSchema = z.object({
  name: z.string(),
  street: z.string(),
  city: z.string(),
  region: z.string(),
  postalCode: z.string(),
  phone: z.string(),
  email: z.string(),
  taxId: z.string(),
  /** Empty when the bill goes to the service address. */
  billingAddress: z.string(),
});
export type CustomerFields = z.infer<typeof customerFieldsSchema>;

export const customerSchema = customerFieldsSchema.extend({
  id: idSchema,
  createdAt: timestampSchema,
});
export type Customer = z.infer<typeof customerSchema>;

export const EMPTY_CUSTOMER_FIELDS: CustomerFields = {
  name: '',
  street: '',
  city: '',
  region: '',
  postalCode: '',
  phone: '',
  email: '',
  taxId: '',
  billingAddress: '',
};
