import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';

import { Card } from '~/components/common/Card';
import { DateField } from '~/components/common/DateField';
import { FormTextField } from '~/components/common/FormTextField';
import { FormTradeField } from '~/components/common/FormTradeField';
import { Section } from '~/components/common/Section';
import { SpellingButton } from '~/components/spelling/SpellingButton';
import type { JobInfo } from '~/domain/jobInfo';
import { useAction } from '~/hooks/useAction';
import { useLocalizer } from '~/hooks/useLocalizer';
import { useJobDetails } from '~/hooks/useRecords';
import { useServices } from '~/hooks/useServices';
import { updateServiceDate } from '~/services/jobService';

type Props = { jobId: string; onFinishEditing(): void };

export function WorkSection({ jobId, onFinishEditing }: Props): ReactNode {
  const { t } = useLocalizer();
  const services = useServices();
  const { control, getValues, setValue } = useFormContext<JobInfo>();
  const serviceDate = useJobDetails(jobId, ({ job }) => job.serviceDate);
  const changeServiceDate = useAction((date: string | null) =>
    updateServiceDate(services, jobId, date)
  );

  return (
    <Section title={t('jobs.info.work')}>
      <Card>
        <FormTradeField control={control} name="trade" />
        <FormTextField
          control={control}
          name="serviceType"
          label={t('common.jobFields.serviceType')}
          placeholder={t('jobs.info.serviceTypePlaceholder')}
          onBlur={onFinishEditing}
        />
        <FormTextField
          control={control}
          name="workDetails"
          label={t('common.jobFields.workDetails')}
          placeholder={t('jobs.info.workDetailsPlaceholder')}
          hint={t('jobs.info.workDetailsHint')}
          minLineCount={4}
          onBlur={onFinishEditing}
        />
        <SpellingButton
          jobId={jobId}
          getText={() => getValues('workDetails')}
          onChangeText={(text) => {
            setValue('workDetails', text);
            onFinishEditing();
          }}
        />
        <DateField
          label={t('common.jobFields.serviceDate')}
          value={serviceDate}
          onChange={changeServiceDate.run}
          onClear={() => changeServiceDate.run(null)}
        />
      </Card>
    </Section>
  );
}
