import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { DocumentPreview } from './DocumentPreview';
import { NotesQuestion } from './NotesQuestion';

import { Button } from '~/components/common/Button';
import { EmptyState } from '~/components/common/EmptyState';
import { Screen } from '~/components/common/Screen';
import { ScreenBody } from '~/components/common/ScreenBody';
import { getDocumentNumber, getDocumentTitle } from '~/domain/documentNumber';
import { canPrintNotes, findMissingRequirement } from '~/domain/documentRules';
import { useLocalizer } from '~/hooks/useLocalizer';
import { useJobDetails, useProfile } from '~/hooks/useRecords';
import type { DocumentKind } from '~/types/generatedDocument';

const REQUIREMENTS = {
  customerName: { icon: 'account-outline', tab: 'info' },
  lineItem: { icon: 'format-list-bulleted', tab: 'pricing' },
} as const;

export function PreviewScreen({ jobId, kind }: { jobId: string; kind: DocumentKind }): ReactNode {
  const { t } = useLocalizer();
  const profile = useProfile();
  const { customerName, number, requirement, asksAboutNotes } = useJobDetails(jobId, (details) => ({
    customerName: details.job.customerSnapshot.name,
    number: getDocumentNumber(details.documents, profile, kind),
    requirement: findMissingRequirement(details, kind),
    asksAboutNotes: canPrintNotes(details, kind) && details.job.includeNotesInReport === null,
  }));

  if (requirement) {
    const { icon, tab } = REQUIREMENTS[requirement];
    return (
      <Screen title={t(`common.documentKinds.${kind}`)} subtitle={customerName}>
        <ScreenBody>
          <EmptyState
            icon={icon}
            title={t(`documents.requirements.${requirement}.title`)}
            message={t(`documents.requirements.${requirement}.message`)}>
            <Button
              variant="primary"
              label={t(`documents.requirements.${requirement}.action`)}
              onPress={() => router.dismissTo(`/jobs/${jobId}?tab=${tab}`)}
            />
          </EmptyState>
        </ScreenBody>
      </Screen>
    );
  }
  return (
    <Screen title={getDocumentTitle(t, { kind, number })} subtitle={customerName}>
      {asksAboutNotes ? (
        <NotesQuestion jobId={jobId} />
      ) : (
        <DocumentPreview key={kind} jobId={jobId} kind={kind} />
      )}
    </Screen>
  );
}
