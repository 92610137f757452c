import { z } from 'zod';

import { normalizeWord } from './letterCase';
import { MAX_WORD_LENGTH } from './spellChecker';

import { REQUIRED_MESSAGE } from '~/domain/fieldSchemas';
import { encodeMessage } from '~/utils/validationMessage';

export const personalWordSchema = z
  .string()
  .trim()
  .normalize('NFC')
  .min(1, REQUIRED_MESSAGE)
  .max(MAX_WORD_LENGTH, encodeMessage('common.errors.tooLong', { limit: MAX_WORD_LENGTH }))
  .regex(/^[\p{L}\p{M}]*$/u, encodeMessage('spelling.dictionary.errors.notOneWord'));

/** Words of the personal dictionary match in any capitalization. */
export function omitWords(personalDictionary: string[], omittedWords: string[]): string[] {
  const normalizedWords = omittedWords.map(normalizeWord);
  return personalDictionary.filter((word) => !normalizedWords.includes(normalizeWord(word)));
}
