import { I18n } from 'i18n-js';

import { en } from './en';
import { es } from './es';

import type { Language } from '~/types/preferences';

type PluralForms = { one: string; other: string };

type LeafPath<Node> = {
  [Key in keyof Node & string]: Node[Key] extends string | PluralForms
    ? Key
    : `${Key}.${LeafPath<Node[Key]>}`;
}[keyof Node & string];

export type TranslationKey = LeafPath<typeof en>;
export type TranslationParams = Record<string, string | number>;
export type Translate = (key: TranslationKey, params?: TranslationParams) => string;

// The annotation makes a key that is missing from the Spanish files a type error.
const translations: Record<Language, typeof en> = { en, es };

const i18n = new I18n(translations);

export function createTranslate(language: Language): Translate {
  return (key, params) => i18n.t(key, { ...params, locale: language });
}
