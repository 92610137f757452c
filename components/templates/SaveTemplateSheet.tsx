import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { AppText } from '~/components/common/AppText';
import { Button } from '~/components/common/Button';
import { FormTextField } from '~/components/common/FormTextField';
import { Sheet } from '~/components/common/Sheet';
import { templateNameSchema } from '~/domain/templateSchemas';
import { useAction } from '~/hooks/useAction';
import { useRequireSavedJob } from '~/hooks/useAutosave';
import { useLocalizer } from '~/hooks/useLocalizer';
import { useNotice } from '~/hooks/useNotice';
import { useJobDetails } from '~/hooks/useRecords';
import { useServices } from '~/hooks/useServices';
import { saveJobAsTemplate } from '~/services/templateService';

type Props = { jobId: string; onClose(): void };

export function SaveTemplateSheet({ jobId, onClose }: Props): ReactNode {
  const { t } = useLocalizer();
  const services = useServices();
  const requireSavedJob = useRequireSavedJob();
  const { showSuccess } = useNotice();
  const serviceType = useJobDetails(jobId, ({ job }) => job.serviceType);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(templateNameSchema),
    defaultValues: { name: serviceType },
  });

  const save = useAction(
    handleSubmit(async ({ name }) => {
      await requireSavedJob(jobId);
      await saveJobAsTemplate(services, jobId, name);
      showSuccess(t('templates.saved'));
      onClose();
    })
  );

  return (
    <Sheet
      title={t('templates.fromJob.title')}
      hasUnsavedChanges={formState.isDirty}
      onClose={onClose}
      footer={
        <Button
          variant="primary"
          label={t('templates.form.save')}
          isPending={save.isPending}
          onPress={save.run}
        />
      }>
      <AppText color="textMuted">{t('templates.fromJob.message')}</AppText>
      <FormTextField control={control} name="name" label={t('templates.form.name')} isLastField />
    </Sheet>
  );
}
