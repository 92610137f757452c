import { z } from 'zod';

import { longTextSchema, REQUIRED_MESSAGE } from './fieldSchemas';

import { languageSchema } from '~/types/preferences';
import { writingDraftKindSchema } from '~/types/writingDraft';

const EXCERPT_LENGTH = 60;

export const writingDraftInputSchema = z.object({
  kind: writingDraftKindSchema,
  language: languageSchema,
  body: longTextSchema.min(1, REQUIRED_MESSAGE),
});
export type WritingDraftInput = z.infer<typeof writingDraftInputSchema>;

/** Returns the start of `body` on one line, to name a draft. */
export function createExcerpt(body: string): string {
  const characters = [...body.replace(/\s+/g, ' ')];
  const excerpt = characters.slice(0, EXCERPT_LENGTH).join('');
  return characters.length > EXCERPT_LENGTH ? `${excerpt.trimEnd()}…` : excerpt;
}
