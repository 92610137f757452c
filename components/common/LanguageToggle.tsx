import type { ReactNode } from 'react';

import { Button } from './Button';

import { useLocalizer } from '~/hooks/useLocalizer';
import type { Language } from '~/types/preferences';

type Props = {
  language: Language;
  /** Shows only the other language's own name, which its speakers can read. */
  isNameOnly?: boolean;
  onChange(language: Language): void;
};

/** Switches what a customer will read to the other language; the interface keeps its own. */
export function LanguageToggle({ language, isNameOnly, onChange }: Props): ReactNode {
  const { t } = useLocalizer();
  const otherLanguage = language === 'en' ? 'es' : 'en';
  return (
    <Button
      variant="text"
      isSmall
      icon="translate"
      label={t(
        isNameOnly
          ? `common.languages.${otherLanguage}`
          : `documents.switchLanguage.${otherLanguage}`
      )}
      onPress={() => onChange(otherLanguage)}
    />
  );
}
