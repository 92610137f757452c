import { createDateFormatter, type DateFormatter } from './dateFormat';
import { createNumberFormatter, type NumberFormatter } from './numberFormat';

import { createTranslate, type Translate } from '~/locales';
import type { Language } from '~/types/preferences';

export type Localizer = { language: Language; t: Translate } & NumberFormatter & DateFormatter;

/** Words and month names follow `language`; numbers follow the device's `regionTag`. */
export function createLocalizer(language: Language, regionTag: string): Localizer {
  return {
    language,
    t: createTranslate(language),
    ...createNumberFormatter(regionTag),
    ...createDateFormatter(language),
  };
}
