import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { DOCUMENT_ICONS } from './documentIcons';

import { RowGroup } from '~/components/common/Card';
import { EmptyState } from '~/components/common/EmptyState';
import { ListRow } from '~/components/common/ListRow';
import { Section } from '~/components/common/Section';
import { getDocumentTitle } from '~/domain/documentNumber';
import { listRevisions, type DocumentRevision } from '~/domain/documentRules';
import { useLocalizer } from '~/hooks/useLocalizer';
import { useJobDetails } from '~/hooks/useRecords';
import { joinParts } from '~/utils/text';

export function SavedDocumentList({ jobId }: { jobId: string }): ReactNode {
  const { t, language, formatDate, formatMoney } = useLocalizer();
  const documents = useJobDetails(jobId, (details) => details.documents);
  const currency = useJobDetails(jobId, ({ job }) => job.currency);

  function renderRevision({ document, revisionNumber, isLatest }: DocumentRevision): ReactNode {
    const subtitleParts = [
      formatDate(document.createdAt),
      document.kind !== 'report' && formatMoney(document.total, currency),
      (revisionNumber > 1 || !isLatest) && t('documents.saved.revision', { revisionNumber }),
      document.language !== language && t(`common.languages.${document.language}`),
    ];
    return (
      <ListRow
        key={document.id}
        icon={isLatest ? DOCUMENT_ICONS[document.kind] : 'history'}
        title={getDocumentTitle(t, document)}
        subtitle={joinParts(subtitleParts)}
        onPress={() => router.navigate(`/jobs/${jobId}/documents/${document.id}`)}
      />
    );
  }

  if (documents.length === 0) {
    return (
      <EmptyState
        icon="file-document-multiple-outline"
        title={t('documents.saved.emptyTitle')}
        message={t('documents.saved.emptyMessage')}
      />
    );
  }
  const revisions = listRevisions(documents);
  const replacedRevisions = revisions.filter(({ isLatest }) => !isLatest);
  return (
    <>
      <Section title={t('documents.saved.title')}>
        <RowGroup>{revisions.filter(({ isLatest }) => isLatest).map(renderRevision)}</RowGroup>
      </Section>
      {replacedRevisions.length > 0 && (
        <Section isQuiet title={t('documents.saved.replacedTitle')}>
          <RowGroup>{replacedRevisions.map(renderRevision)}</RowGroup>
        </Section>
      )}
    </>
  );
}
