import { type ReactNode, useState } from 'react';

import { AssistantSheet } from './AssistantSheet';

import { Button } from '~/components/common/Button';
import { useLocalizer } from '~/hooks/useLocalizer';

type Props = {
  jobId: string;
  /** Returns the notes as they are on screen, saved or not. */
  getText(): string;
};

export function AssistantButton({ jobId, getText }: Props): ReactNode {
  const { t, language } = useLocalizer();
  const [sourceText, setSourceText] = useState<string | null>(null);
  return (
    <>
      <Button
        icon="creation-outline"
        label={t('assistant.title')}
        onPress={() => setSourceText(getText())}
      />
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
