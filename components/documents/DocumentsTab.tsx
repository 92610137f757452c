import type { ReactNode } from 'react';

import { SavedDocumentList } from './SavedDocumentList';
import { DOCUMENT_ICONS } from './documentIcons';

import { AppText } from '~/components/common/AppText';
import { Banner } from '~/components/common/Banner';
import { Button } from '~/components/common/Button';
import { Columns } from '~/components/common/Columns';
import { Icon } from '~/components/common/Icon';
import { ScreenBody } from '~/components/common/ScreenBody';
import { Touchable } from '~/components/common/Touchable';
import { SignatureSection } from '~/components/signatures/SignatureSection';
import { findOutdatedInvoice } from '~/domain/documentRules';
import { useCompactLayout } from '~/hooks/useCompactLayout';
import { useLocalizer } from '~/hooks/useLocalizer';
import { useOpenPreview } from '~/hooks/useOpenPreview';
import { useJobDetails } from '~/hooks/useRecords';
import { documentKindSchema, type DocumentKind } from '~/types/generatedDocument';

function OutdatedInvoiceBanner({ jobId }: { jobId: string }): ReactNode {
  const { t, formatMoney } = useLocalizer();
  const openPreview = useOpenPreview(jobId);
  const message = useJobDetails(jobId, ({ job }) => {
    const invoice = findOutdatedInvoice(job);
    return (
      invoice &&
      t('documents.outdatedInvoice.message', {
        number: invoice.number,
        invoiceTotal: formatMoney(invoice.total, job.currency),
        jobTotal: formatMoney(job.total, job.currency),
      })
    );
  });
  if (!message) return null;
  return (
    <Banner tone="warning" text={message}>
      <Button
        variant="text"
        isSmall
        label={t('documents.outdatedInvoice.action')}
        onPress={() => openPreview('invoice')}
      />
    </Banner>
  );
}

function PreviewTile({ jobId, kind }: { jobId: string; kind: DocumentKind }): ReactNode {
  const { t } = useLocalizer();
  const openPreview = useOpenPreview(jobId);
  const isCompact = useCompactLayout();
  const label = t(`common.documentKinds.${kind}`);
  return (
    <Touchable
      label={label}
      accessibilityHint={t('documents.previewHint')}
      onPress={() => openPreview(kind)}
      className={`items-center rounded-2xl bg-accentTint ${isCompact ? 'flex-row gap-3 px-4 py-3' : 'gap-2 px-1 py-4'}`}>
      <Icon name={DOCUMENT_ICONS[kind]} color="accentText" size={28} />
      <AppText variant="labelStrong">{label}</AppText>
    </Touchable>
  );
}

export function DocumentsTab({ jobId }: { jobId: string }): ReactNode {
  return (
    <ScreenBody>
      <OutdatedInvoiceBanner jobId={jobId} />
      <Columns>
        {documentKindSchema.options.map((kind) => (
          <PreviewTile key={kind} jobId={jobId} kind={kind} />
        ))}
      </Columns>
      <SavedDocumentList jobId={jobId} />
      <SignatureSection jobId={jobId} />
    </ScreenBody>
  );
}
