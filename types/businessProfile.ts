import { z } from 'zod';

import { currencySchema, idSchema, relativePathSchema } from './scalars';

export const paperSizeSchema = z.enum(['letter', 'a4']);
export type PaperSize = z.infer<typeof paperSizeSchema>;

export const businessProfileSchema = z.object({
  id: idSchema,
  name: z.string(),
  tradeLine: z.string(),
  address: z.string(),
  phone: z.string(),
  email: z.string(),
  logoPath: relativePathSchema.nullable(),
  currency: currencySchema,
  taxId: z.string(),
  licenseNumber: z.string(),
  legalNotice: z.string(),
  paymentInstructions: z.string(),
  terms: z.string(),
  /** Empty prints the translated word for tax. */
  taxLabel: z.string(),
  /** Null prints no due date. */
  paymentTermDays: z.int().nonnegative().nullable(),
  /** Null prints no expiry date. */
  estimateValidityDays: z.int().nonnegative().nullable(),
  paperSize: paperSizeSchema,
  estimatePrefix: z.string(),
  invoicePrefix: z.string(),
  nextEstimateNo: z.int().positive(),
  nextInvoiceNo: z.int().positive(),
});
export type BusinessProfile = z.infer<typeof businessProfileSchema>;
