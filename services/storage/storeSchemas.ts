// Validation is most of startup, so the schemas of the stores that grow large are compiled.
import { z } from 'zod';

import { businessProfileSchema } from '~/types/businessProfile';
import { customerSchema } from '~/types/customer';
import { type Job, jobSchema } from '~/types/job';
import { jobStoresSchema } from '~/types/jobDetails';
import { priceEntrySchema } from '~/types/priceEntry';
import { templateSchema } from '~/types/template';

/** The stores at the top of the data directory; each key is one JSON file. */
export const rootStoresSchema = z.object({
  profile: businessProfileSchema.nullable(),
  customers: z.compile(z.array(customerSchema)),
  templates: z.array(templateSchema),
  priceHistory: z.compile(z.array(priceEntrySchema)),
  personalDictionary: z.array(z.string()),
});

// Every autosave rewrites a month, so the fields that are null in most jobs are left out of it.
export const monthSchema = z.compile(
  z.array(
    jobSchema.extend({
      includeNotesInReport: jobSchema.shape.includeNotesInReport.default(null),
      templateId: jobSchema.shape.templateId.default(null),
      estimateNumber: jobSchema.shape.estimateNumber.default(null),
    })
  )
);

export function toStoredMonth(jobs: Job[]): z.input<typeof monthSchema> {
  return jobs.map((job) => ({
    ...job,
    includeNotesInReport: job.includeNotesInReport ?? undefined,
    templateId: job.templateId ?? undefined,
    estimateNumber: job.estimateNumber ?? undefined,
  }));
}

export const ROOT_STORE_NAMES = rootStoresSchema.keyof().options;
export const JOB_STORE_NAMES = jobStoresSchema.keyof().options;
