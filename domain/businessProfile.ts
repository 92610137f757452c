import { z } from 'zod';

import { emailSchema, lineSchema, phoneSchema, requiredLineSchema } from './fieldSchemas';

import type { BusinessProfile } from '~/types/businessProfile';
import { currencySchema } from '~/types/scalars';

/** The regions whose standard paper is US Letter; all others use A4. */
const LETTER_REGIONS = [
  'BZ',
  'CA',
  'CL',
  'CO',
  'CR',
  'DO',
  'GT',
  'MX',
  'NI',
  'PA',
  'PH',
  'PR',
  'SV',
  'US',
  'VE',
];

export const profileInputSchema = z.object({
  name: requiredLineSchema,
  tradeLine: lineSchema,
  address: lineSchema,
  phone: phoneSchema,
  email: emailSchema,
  taxId: lineSchema,
  licenseNumber: lineSchema,
  currency: currencySchema,
  /** The stored logo's URI, a newly picked image's, or null for no logo. */
  logoUri: z.string().nullable(),
});
export type ProfileInput = z.infer<typeof profileInputSchema>;

export function createDefaultProfile(id: string, regionCode: string): BusinessProfile {
  return {
    id,
    name: '',
    tradeLine: '',
    address: '',
    phone: '',
    email: '',
    logoPath: null,
    currency: 'USD',
    taxId: '',
    licenseNumber: '',
    legalNotice: '',
    paymentInstructions: '',
    terms: '',
    taxLabel: '',
    paymentTermDays: null,
    estimateValidityDays: null,
    paperSize: LETTER_REGIONS.includes(regionCode) ? 'letter' : 'a4',
    estimatePrefix: 'EST-',
    invoicePrefix: 'INV-',
    nextEstimateNo: 1,
    nextInvoiceNo: 1,
  };
}
