import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { BackupContents } from './BackupContents';

import { AppText } from '~/components/common/AppText';
import { Banner } from '~/components/common/Banner';
import { Button } from '~/components/common/Button';
import { Columns } from '~/components/common/Columns';
import { FormTextField } from '~/components/common/FormTextField';
import { Sheet } from '~/components/common/Sheet';
import { INPUT_PRESETS } from '~/components/common/inputPresets';
import {
  type DocumentCounters,
  formatDocumentNumber,
  NUMBERING_FIELDS,
  raiseDocumentCounters,
} from '~/domain/documentNumber';
import { createDocumentSettingsSchema, parseSequenceNumber } from '~/domain/documentSettings';
import { useLocalizer } from '~/hooks/useLocalizer';
import { useRecords } from '~/hooks/useRecords';
import type { Translate } from '~/locales';
import type { BackupManifest } from '~/services/backup/manifest';
import type { Records } from '~/types/records';

type Props = {
  manifest: BackupManifest;
  hasUnreadableData?: boolean;
  onConfirm(counters: DocumentCounters): void;
  onClose(): void;
};

function getReplacementWarning(
  t: Translate,
  { jobs, customers }: Records,
  createdAt: string
): string {
  const warning = t('backup.restore.replaces', {
    jobs: t('backup.restore.jobCount', { count: jobs.length }),
    customers: t('backup.restore.customerCount', { count: customers.length }),
  });
  const count = jobs.filter(({ updatedAt }) => updatedAt > createdAt).length;
  return count === 0 ? warning : `${warning} ${t('backup.restore.newerJobs', { count })}`;
}

export function RestoreSheet({
  manifest,
  hasUnreadableData,
  onConfirm,
  onClose,
}: Props): ReactNode {
  const { t } = useLocalizer();
  const records = useRecords((currentRecords) => currentRecords);
  const hasData = records.profile !== null;
  const minimumCounters = records.profile
    ? raiseDocumentCounters(records.profile, manifest.profile)
    : manifest.profile;
  const schema = createDocumentSettingsSchema(minimumCounters).pick({
    nextInvoiceNo: true,
    nextEstimateNo: true,
  });
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      nextInvoiceNo: String(minimumCounters.nextInvoiceNo),
      nextEstimateNo: String(minimumCounters.nextEstimateNo),
    },
  });
  const values = useWatch({ control });
  const submit = handleSubmit(({ nextInvoiceNo, nextEstimateNo }) =>
    onConfirm({ nextInvoiceNo: Number(nextInvoiceNo), nextEstimateNo: Number(nextEstimateNo) })
  );

  return (
    <Sheet
      title={t('backup.restore.title')}
      onClose={onClose}
      footer={
        <Button
          variant={hasData ? 'danger' : 'primary'}
          label={t(hasData ? 'backup.restore.replaceAction' : 'backup.restore.action')}
          onPress={submit}
        />
      }>
      <BackupContents manifest={manifest} />
      {hasData && (
        <Banner tone="warning" text={getReplacementWarning(t, records, manifest.createdAt)} />
      )}
      {hasUnreadableData && <Banner tone="warning" text={t('backup.restore.replacesUnreadable')} />}
      {!manifest.includesMedia && <Banner tone="info" text={t('backup.restore.withoutMedia')} />}
      <AppText role="heading" variant="strong">
        {t('backup.restore.numbersTitle')}
      </AppText>
      <AppText variant="label" color="textSecondary" className="-mt-2">
        {t('backup.restore.numbersMessage')}
      </AppText>
      <Columns>
        {(['invoice', 'estimate'] as const).map((kind) => {
          const { counter, prefix } = NUMBERING_FIELDS[kind];
          const sequenceNumber = parseSequenceNumber(values[counter] ?? '');
          return (
            <FormTextField
              key={kind}
              control={control}
              name={counter}
              label={t(`backup.restore.nextNumber.${kind}`)}
              hint={
                sequenceNumber
                  ? formatDocumentNumber(manifest.profile[prefix], sequenceNumber)
                  : undefined
              }
              isLastField={kind === 'estimate'}
              {...INPUT_PRESETS.integer}
            />
          );
        })}
      </Columns>
    </Sheet>
  );
}
