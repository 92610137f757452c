import { z } from 'zod';

import { businessProfileSchema } from '~/types/businessProfile';
import { customerSchema } from '~/types/customer';
import { jobSchema } from '~/types/job';
import { jobStoresSchema } from '~/types/jobDetails';
import { priceEntrySchema } from '~/types/priceEntry';
import { templateSchema } from '~/types/template';

/** The stores at the top of the data directory; each key is one JSON file. */
export const rootStoresSchema = z.object({
  profile: businessProfileSchema.nullable(),
  customers: z.array(customerSchema),
  templates: z.array(templateSchema),
  priceHistory: z.array(priceEntrySchema),
  personalDictionary: z.array(z.string()),
});

export const monthSchema = z.array(jobSchema);

export const ROOT_STORE_NAMES = rootStoresSchema.keyof().options;
export const JOB_STORE_NAMES = jobStoresSchema.keyof().options;
