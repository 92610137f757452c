import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { SpellingReview } from './SpellingReview';

import { Button } from '~/components/common/Button';
import { EmptyState } from '~/components/common/EmptyState';
import { ErrorState } from '~/components/common/ErrorState';
import { Sheet } from '~/components/common/Sheet';
import { SkeletonCards } from '~/components/common/SkeletonCards';
import { useLocalizer } from '~/hooks/useLocalizer';
import { useSpellChecker } from '~/hooks/useSpellChecker';
import type { SpellingReviewOptions } from '~/hooks/useSpellingReview';

type Props = Omit<SpellingReviewOptions, 'spellChecker'> & { onClose(): void };

function SpellingContent(props: Props): ReactNode {
  const { t } = useLocalizer();
  const { spellChecker, failure, retry } = useSpellChecker();
  if (spellChecker) return <SpellingReview spellChecker={spellChecker} {...props} />;
  if (!failure) return <SkeletonCards count={2} />;
  return (
    <ScrollView contentContainerClassName="grow">
      <ErrorState title={t('spelling.loadFailed')} error={failure.error} onRetry={retry} />
    </ScrollView>
  );
}

export function SpellingSheet(props: Props): ReactNode {
  const { t } = useLocalizer();
  const hasText = props.sourceText.trim() !== '';
  return (
    <Sheet title={t('spelling.title')} onClose={props.onClose} isFullHeight={hasText}>
      {hasText ? (
        <SpellingContent {...props} />
      ) : (
        <EmptyState
          icon="spellcheck"
          title={t('spelling.empty.title')}
          message={t('spelling.empty.message')}>
          <Button variant="primary" label={t('spelling.empty.action')} onPress={props.onClose} />
        </EmptyState>
      )}
    </Sheet>
  );
}
