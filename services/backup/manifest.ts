import { z } from 'zod';

import { businessProfileSchema } from '~/types/businessProfile';
import { preferencesSchema } from '~/types/preferences';
import { timestampSchema } from '~/types/scalars';

export const MANIFEST_NAME = 'manifest.json';
/** The entries under this prefix form a data directory. */
export const DATA_PREFIX = 'data/';

const countSchema = z.int().nonnegative();

/** The fields that no format version changes, so that any release can recognize a backup. */
export const manifestHeaderSchema = z.object({
  app: z.literal('faena'),
  formatVersion: z.int().positive(),
});

export const manifestSchema = manifestHeaderSchema.extend({
  createdAt: timestampSchema,
  /** False for the smaller backup, which has no photos or audio and no records of them. */
  includesMedia: z.boolean(),
  profile: businessProfileSchema.pick({
    name: true,
    estimatePrefix: true,
    invoicePrefix: true,
    nextEstimateNo: true,
    nextInvoiceNo: true,
  }),
  preferences: preferencesSchema.pick({ language: true, themeMode: true, lastTaxRatePct: true }),
  counts: z.object({
    jobs: countSchema,
    customers: countSchema,
    documents: countSchema,
    photos: countSchema,
    audioClips: countSchema,
  }),
  /** The number and total size of the entries under `DATA_PREFIX`. */
  fileCount: countSchema,
  byteCount: countSchema,
});
export type BackupManifest = z.infer<typeof manifestSchema>;
