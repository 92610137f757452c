import type { Translate } from '~/locales';
import { type Language, languageSchema } from '~/types/preferences';

export function getLanguageOptions(t: Translate): { value: Language; label: string }[] {
  return languageSchema.options.map((value) => ({ value, label: t(`common.languages.${value}`) }));
}
