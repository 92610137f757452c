import { z } from 'zod';

import { languageSchema } from './preferences';
import {
  calendarDateSchema,
  decimalSchema,
  idSchema,
  relativePathSchema,
  timestampSchema,
} from './scalars';

export const documentKindSchema = z.enum(['report', 'estimate', 'invoice']);
export type DocumentKind = z.infer<typeof documentKindSchema>;

/** A job's documents are stored oldest first, so the last of a kind is its latest revision. */
export const generatedDocumentSchema = z.object({
  id: idSchema,
  jobId: idSchema,
  kind: documentKindSchema,
  number: z.string().nullable(),
  filePath: relativePathSchema,
  createdAt: timestampSchema,
  language: languageSchema,
  issueDate: calendarDateSchema,
  /** An invoice's due date or an estimate's expiry. */
  dueDate: calendarDateSchema.nullable(),
  total: decimalSchema,
  documentContentHash: z.string(),
});
export type GeneratedDocument = z.infer<typeof generatedDocumentSchema>;
