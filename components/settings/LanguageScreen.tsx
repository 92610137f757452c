import type { ReactNode } from 'react';

import { ChoiceScreen } from './ChoiceScreen';

import { useLocalizer } from '~/hooks/useLocalizer';
import { useUpdatePreferences } from '~/hooks/usePreferences';
import { getLanguageOptions } from '~/utils/languages';

export function LanguageScreen(): ReactNode {
  const { t, language } = useLocalizer();
  const updatePreferences = useUpdatePreferences();
  return (
    <ChoiceScreen
      title={t('settings.language')}
      hint={t('settings.languageHint')}
      options={getLanguageOptions(t)}
      value={language}
      onChange={(value) => updatePreferences({ language: value })}
    />
  );
}
