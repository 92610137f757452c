import { z } from 'zod';

import { type Language, languageSchema } from '~/types/preferences';
import type { WritingDraftKind } from '~/types/writingDraft';
import { encodeMessage } from '~/utils/validationMessage';

/** The `maxLength` of `text` in server/openapi.json. */
export const MAX_ASSISTANT_TEXT_LENGTH = 10_000;

export const assistantRequestSchema = z.object({
  mode: z.enum(['report', 'message', 'improve', 'translate']),
  text: z
    .string()
    .trim()
    .min(1, encodeMessage('assistant.request.textRequired'))
    .max(
      MAX_ASSISTANT_TEXT_LENGTH,
      encodeMessage('assistant.request.textTooLong', { limit: MAX_ASSISTANT_TEXT_LENGTH })
    ),
  language: languageSchema,
});
export type AssistantRequest = z.infer<typeof assistantRequestSchema>;

/** The text that the assistant starts from. `kind` is absent when it is the job's notes. */
export type AssistantSource = { body: string; language: Language; kind?: WritingDraftKind };

export function getDefaultResultLanguage(
  mode: AssistantRequest['mode'],
  sourceLanguage: Language
): Language {
  if (mode !== 'translate') return sourceLanguage;
  return sourceLanguage === 'en' ? 'es' : 'en';
}

export function getResultKind(
  mode: AssistantRequest['mode'],
  sourceKind: WritingDraftKind = 'report'
): WritingDraftKind {
  if (mode === 'improve') return sourceKind;
  return mode === 'translate' ? 'translation' : mode;
}
