import { type ReactNode, useState } from 'react';

import { AssistantSheet } from './AssistantSheet';

import { AppText } from '~/components/common/AppText';
import { Button } from '~/components/common/Button';
import { useIsOffline } from '~/hooks/useIsOffline';
import { useLocalizer } from '~/hooks/useLocalizer';
import { usePreference } from '~/hooks/usePreferences';

type Props = {
  jobId: string;
  /** Returns the notes as they are on screen, saved or not. */
  getText(): string;
};

export function AssistantButton({ jobId, getText }: Props): ReactNode {
  const { t, language } = useLocalizer();
  const isEnabled = usePreference('assistantEnabled');
  const isOfflineShown = useIsOffline() && isEnabled;
  const [sourceText, setSourceText] = useState<string | null>(null);
  return (
    <>
      <Button
        icon={isOfflineShown ? 'wifi-off' : 'creation-outline'}
        label={t('assistant.title')}
        onPress={() => setSourceText(getText())}
      />
      {isOfflineShown && (
        <AppText variant="caption" color="textMuted" className="pt-1 text-center">
          {t('assistant.errors.offline.title')}
        </AppText>
      )}
      {sourceText !== null && (
        <AssistantSheet
          jobId={jobId}
          source={{ body: sourceText, language }}
          onClose={() => setSourceText(null)}
        />
      )}
    </>
  );
}
