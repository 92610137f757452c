import type { ReactNode } from 'react';

import { ChoiceScreen } from './ChoiceScreen';

import { useLocalizer } from '~/hooks/useLocalizer';
import { useUpdatePreferences } from '~/hooks/usePreferences';
import { languageSchema } from '~/types/preferences';

export function LanguageScreen(): ReactNode {
  const { t, language } = useLocalizer();
  const updatePreferences = useUpdatePreferences();
  return (
    <ChoiceScreen
      title={t('settings.language')}
      hint={t('settings.languageHint')}
      options={languageSchema.options.map((value) => ({
        value,
        label: t(`common.languages.${value}`),
      }))}
      value={language}
      onChange={(value) => updatePreferences({ language: value })}
    />
  );
}
