import type { ReactNode } from 'react';

import { ChoiceScreen } from './ChoiceScreen';

import { useLocalizer } from '~/hooks/useLocalizer';
import { usePreference, useUpdatePreferences } from '~/hooks/usePreferences';
import { themeModeSchema } from '~/types/preferences';

export function ThemeScreen(): ReactNode {
  const { t } = useLocalizer();
  const updatePreferences = useUpdatePreferences();
  return (
    <ChoiceScreen
      title={t('settings.theme')}
      options={themeModeSchema.options.map((value) => ({
        value,
        label: t(`settings.themeModes.${value}`),
      }))}
      value={usePreference('themeMode')}
      onChange={(themeMode) => updatePreferences({ themeMode })}
    />
  );
}
