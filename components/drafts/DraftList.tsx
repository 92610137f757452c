import { type ReactNode, useState } from 'react';

import { DraftCard } from './DraftCard';
import { DraftSheet } from './DraftSheet';

import { Button } from '~/components/common/Button';
import { EmptyCard } from '~/components/common/EmptyCard';
import { Section } from '~/components/common/Section';
import { findLatestReportDraft } from '~/domain/documentRules';
import { useLocalizer } from '~/hooks/useLocalizer';
import { useJobDetails } from '~/hooks/useRecords';

export function DraftList({ jobId }: { jobId: string }): ReactNode {
  const { t } = useLocalizer();
  const drafts = useJobDetails(jobId, ({ writingDrafts }) => writingDrafts);
  const [isWriting, setIsWriting] = useState(false);
  const printedDraft = findLatestReportDraft(drafts);

  return (
    <Section
      title={t('assistant.drafts.title')}
      action={
        <Button
          variant="text"
          isSmall
          icon="plus"
          label={t('assistant.drafts.write')}
          accessibilityLabel={t('assistant.drafts.writeLabel')}
          onPress={() => setIsWriting(true)}
        />
      }>
      {drafts.length === 0 && (
        <EmptyCard
          icon="text-box-edit-outline"
          title={t('assistant.drafts.emptyTitle')}
          message={t('assistant.drafts.emptyMessage')}
        />
      )}
      {[...drafts].reverse().map((draft) => (
        <DraftCard key={draft.id} draft={draft} isPrinted={draft === printedDraft} />
      ))}
      {isWriting && <DraftSheet jobId={jobId} onClose={() => setIsWriting(false)} />}
    </Section>
  );
}
