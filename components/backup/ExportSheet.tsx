import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { type Control, useForm, useWatch } from 'react-hook-form';

import { TaskDialog } from './TaskDialog';

import { AppText } from '~/components/common/AppText';
import { Banner } from '~/components/common/Banner';
import { Button } from '~/components/common/Button';
import { Columns } from '~/components/common/Columns';
import { DateField } from '~/components/common/DateField';
import { SelectField } from '~/components/common/SelectField';
import { Sheet } from '~/components/common/Sheet';
import {
  type DateRange,
  dateRangeSchema,
  findPeriod,
  getPeriodRange,
  hasInvoiceInRange,
  mayHavePaymentsInRange,
  PERIODS,
} from '~/domain/dateRange';
import { useAccountantExport } from '~/hooks/useAccountantExport';
import { useFormField } from '~/hooks/useFormField';
import { useLocalizer } from '~/hooks/useLocalizer';
import { useRecords } from '~/hooks/useRecords';
import { useServices } from '~/hooks/useServices';

function RangeDateField({
  control,
  name,
}: {
  control: Control<DateRange>;
  name: keyof DateRange;
}): ReactNode {
  const { t } = useLocalizer();
  const { field, error } = useFormField({ control, name });
  return (
    <DateField
      label={t(`backup.export.${name}`)}
      value={field.value}
      error={error}
      onChange={field.onChange}
    />
  );
}

export function ExportSheet({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useLocalizer();
  const { getCurrentTime } = useServices();
  const jobs = useRecords((records) => records.jobs);
  const { exportRange, runningTask } = useAccountantExport();
  const { control, handleSubmit, reset } = useForm<DateRange>({
    resolver: zodResolver(dateRangeSchema),
    mode: 'onChange',
    defaultValues: getPeriodRange('lastMonth', getCurrentTime()),
  });
  const [startDate, endDate] = useWatch({ control, name: ['startDate', 'endDate'] });
  const range = { startDate, endDate };
  const period = findPeriod(range, getCurrentTime());
  const invoiceCount = jobs.filter((job) => hasInvoiceInRange(job, range)).length;
  const isReversed = endDate < startDate;
  const isEmpty =
    !isReversed && invoiceCount === 0 && !jobs.some((job) => mayHavePaymentsInRange(job, range));

  return (
    <Sheet
      title={t('backup.export.title')}
      onClose={onClose}
      footer={
        <Button
          variant="primary"
          icon="export-variant"
          label={t('backup.export.action')}
          disabled={isEmpty}
          isPending={exportRange.isPending}
          onPress={handleSubmit(exportRange.run)}
        />
      }>
      <AppText color="textSecondary">{t('backup.export.message')}</AppText>
      <SelectField
        label={t('backup.export.period')}
        value={period ?? 'custom'}
        options={[...PERIODS, ...(period ? [] : (['custom'] as const))].map((value) => ({
          value,
          label: t(`backup.export.periods.${value}`),
        }))}
        onChange={(value) => value !== 'custom' && reset(getPeriodRange(value, getCurrentTime()))}
      />
      <Columns>
        <RangeDateField control={control} name="startDate" />
        <RangeDateField control={control} name="endDate" />
      </Columns>
      {!isReversed && (
        <Banner
          tone={isEmpty ? 'warning' : 'info'}
          text={
            isEmpty
              ? t('backup.export.empty')
              : t('backup.export.invoiceCount', { count: invoiceCount })
          }
        />
      )}
      {runningTask && <TaskDialog title={t('backup.export.progressTitle')} task={runningTask} />}
    </Sheet>
  );
}
