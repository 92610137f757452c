import { z } from 'zod';

import { languageSchema } from './preferences';
import { idSchema, timestampSchema } from './scalars';

export const writingDraftKindSchema = z.enum(['report', 'message', 'translation']);
export type WritingDraftKind = z.infer<typeof writingDraftKindSchema>;

export const writingDraftSchema = z.object({
  id: idSchema,
  jobId: idSchema,
  kind: writingDraftKindSchema,
  language: languageSchema,
  body: z.string(),
  createdAt: timestampSchema,
});
export type WritingDraft = z.infer<typeof writingDraftSchema>;
