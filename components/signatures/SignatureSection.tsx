import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { SignatureSheet } from './SignatureSheet';

import { RowGroup } from '~/components/common/Card';
import { ListRow } from '~/components/common/ListRow';
import { Section } from '~/components/common/Section';
import { getSignatureState } from '~/domain/signatures';
import { useAction } from '~/hooks/useAction';
import { useRequireSavedJob } from '~/hooks/useAutosave';
import { useLocalizer } from '~/hooks/useLocalizer';
import { useJobDetails } from '~/hooks/useRecords';
import { signatureKindSchema, type SignatureKind } from '~/types/signature';

const STATUS_ICONS = {
  unsigned: 'draw',
  valid: 'check-circle-outline',
  outdated: 'alert-outline',
} as const;

function SignatureRow({ jobId, kind }: { jobId: string; kind: SignatureKind }): ReactNode {
  const { t, formatDate } = useLocalizer();
  const requireSavedJob = useRequireSavedJob();
  const state = useJobDetails(jobId, (details) => getSignatureState(details, kind));
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const signAction = useAction(async () => {
    setIsSheetOpen(false);
    await requireSavedJob(jobId);
    router.navigate(`/jobs/${jobId}/signature?kind=${kind}`);
  });
  const rowProps = { icon: STATUS_ICONS[state.status], title: t(`signature.${kind}.title`) };

  if (state.status === 'unsigned') {
    return <ListRow {...rowProps} subtitle={t('signature.unsigned')} onPress={signAction.run} />;
  }
  const { signature } = state;
  const isOutdated = state.status === 'outdated';
  const signedText = t('signature.signedBy', {
    name: signature.signerName,
    date: formatDate(signature.signedAt),
  });
  return (
    <>
      <ListRow
        {...rowProps}
        subtitle={isOutdated ? t('signature.outdated') : signedText}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <SignatureSheet
          signature={signature}
          signedText={signedText}
          isOutdated={isOutdated}
          onSignAgain={signAction.run}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

export function SignatureSection({ jobId }: { jobId: string }): ReactNode {
  const { t } = useLocalizer();
  return (
    <Section title={t('signature.sectionTitle')}>
      <RowGroup>
        {signatureKindSchema.options.map((kind) => (
          <SignatureRow key={kind} jobId={jobId} kind={kind} />
        ))}
      </RowGroup>
    </Section>
  );
}
