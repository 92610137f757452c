import { type ReactNode, useState } from 'react';

import { SpellingSheet } from './SpellingSheet';

import { Button } from '~/components/common/Button';
import { useLocalizer } from '~/hooks/useLocalizer';

type Props = {
  jobId: string;
  /** Returns the text as it is on screen, saved or not. */
  getText(): string;
  /** Receives the whole text after each replacement, and after each one that is undone. */
  onChangeText(text: string): void;
  disabled?: boolean;
};

export function SpellingButton({ jobId, getText, onChangeText, ...buttonProps }: Props): ReactNode {
  const { t } = useLocalizer();
  const [sourceText, setSourceText] = useState<string | null>(null);
  return (
    <>
      <Button
        icon="spellcheck"
        label={t('spelling.open')}
        onPress={() => setSourceText(getText())}
        {...buttonProps}
      />
      {sourceText !== null && (
        <SpellingSheet
          jobId={jobId}
          sourceText={sourceText}
          onChangeText={onChangeText}
          onClose={() => setSourceText(null)}
        />
      )}
    </>
  );
}
