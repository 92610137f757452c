import { z } from 'zod';

import { audioClipSchema } from './audioClip';
import { generatedDocumentSchema } from './generatedDocument';
import type { Job } from './job';
import { jobPaymentSchema } from './jobPayment';
import { lineItemSchema } from './lineItem';
import { photoSchema } from './photo';
import { signatureSchema } from './signature';
import { statusEventSchema } from './statusEvent';
import { writingDraftSchema } from './writingDraft';

/** The stores in a job's directory; each key is one JSON file. */
export const jobStoresSchema = z.object({
  lineItems: z.array(lineItemSchema),
  statusEvents: z.array(statusEventSchema),
  payments: z.array(jobPaymentSchema),
  photos: z.array(photoSchema),
  audioClips: z.array(audioClipSchema),
  writingDrafts: z.array(writingDraftSchema),
  documents: z.array(generatedDocumentSchema),
  signatures: z.array(signatureSchema),
});
export type JobStores = z.infer<typeof jobStoresSchema>;

export type JobDetails = JobStores & { job: Job };

export const EMPTY_JOB_STORES: JobStores = {
  lineItems: [],
  statusEvents: [],
  payments: [],
  photos: [],
  audioClips: [],
  writingDrafts: [],
  documents: [],
  signatures: [],
};
