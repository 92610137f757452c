import type { TranslationKey, TranslationParams } from '~/locales';

/** zod messages are strings, so a translation key and its parameters travel as JSON. */
export function encodeMessage(key: TranslationKey, params?: TranslationParams): string {
  return JSON.stringify({ key, params });
}

export function decodeMessage(message: string): {
  key: TranslationKey;
  params?: TranslationParams;
} {
  // A rule without a message of ours gets zod's default, which is English text.
  return message.startsWith('{') ? JSON.parse(message) : { key: 'common.errors.unexpected' };
}
