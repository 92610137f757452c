import { type ReactNode, useMemo } from 'react';

import { LocalizerContext } from '~/hooks/useLocalizer';
import { usePreference } from '~/hooks/usePreferences';
import { useServices } from '~/hooks/useServices';
import { createLocalizer } from '~/utils/localizer';

export function LocalizerProvider({ children }: { children: ReactNode }): ReactNode {
  const { languageCode, regionTag } = useServices().deviceLocale;
  const language = usePreference('language') ?? (languageCode === 'es' ? 'es' : 'en');
  const localizer = useMemo(() => createLocalizer(language, regionTag), [language, regionTag]);
  return <LocalizerContext value={localizer}>{children}</LocalizerContext>;
}
