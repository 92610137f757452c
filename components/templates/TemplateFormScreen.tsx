import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';

import { Button } from '~/components/common/Button';
import { Card } from '~/components/common/Card';
import { FormTextField } from '~/components/common/FormTextField';
import { FormTradeField } from '~/components/common/FormTradeField';
import { IconButton } from '~/components/common/IconButton';
import { NotFoundScreen } from '~/components/common/NotFoundScreen';
import { Screen } from '~/components/common/Screen';
import { ScreenBody } from '~/components/common/ScreenBody';
import { Section } from '~/components/common/Section';
import { LineItemEditor } from '~/components/pricing/LineItemEditor';
import { type TemplateInput, templateInputSchema } from '~/domain/templateSchemas';
import { useAction } from '~/hooks/useAction';
import { useConfirmDeletion } from '~/hooks/useConfirm';
import { useLeaveGuard } from '~/hooks/useLeaveGuard';
import { useLocalizer } from '~/hooks/useLocalizer';
import { useNotice } from '~/hooks/useNotice';
import { useProfile, useRecords } from '~/hooks/useRecords';
import { useRetainedValue } from '~/hooks/useRetainedValue';
import { useServices } from '~/hooks/useServices';
import { createTemplate, deleteTemplate, updateTemplate } from '~/services/templateService';
import type { Template } from '~/types/template';
import { goBack } from '~/utils/navigation';

const EMPTY_TEMPLATE: TemplateInput = {
  name: '',
  trade: '',
  serviceType: '',
  workDetails: '',
  notes: '',
  lineItems: [],
};

/** Edits the template with `templateId`, or adds one when it is absent. */
export function TemplateFormScreen({ templateId }: { templateId?: string }): ReactNode {
  const { t } = useLocalizer();
  const services = useServices();
  const confirmDeletion = useConfirmDeletion();
  const { showSuccess } = useNotice();
  const { currency } = useProfile();
  const template = useRetainedValue(
    useRecords(({ templates }) => templates.find(({ id }) => id === templateId))
  );
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(templateInputSchema),
    defaultValues: template ?? EMPTY_TEMPLATE,
    mode: 'onTouched',
  });
  const { allowLeaving } = useLeaveGuard(formState.isDirty);

  function closeWithNotice(text: string): void {
    allowLeaving();
    goBack();
    showSuccess(text);
  }

  const save = useAction(
    handleSubmit(async (input) => {
      if (templateId) await updateTemplate(services, templateId, input);
      else await createTemplate(services, input);
      closeWithNotice(t('templates.saved'));
    })
  );

  const requestDeletion = useAction(async ({ id, name }: Template) => {
    const isConfirmed = await confirmDeletion({
      title: t('templates.delete.title', { name }),
      message: t('templates.delete.message'),
    });
    if (!isConfirmed) return;
    await deleteTemplate(services, id);
    closeWithNotice(t('templates.deleted'));
  });

  if (templateId && !template) return <NotFoundScreen />;
  return (
    <Screen
      title={t(template ? 'templates.edit' : 'templates.add')}
      actions={
        template && (
          <IconButton
            icon="trash-can-outline"
            label={t('templates.delete.action')}
            onPress={() => requestDeletion.run(template)}
          />
        )
      }>
      <ScreenBody
        footer={
          <Button
            variant="primary"
            label={t('templates.form.save')}
            isPending={save.isPending}
            onPress={save.run}
          />
        }>
        <Card>
          <FormTextField control={control} name="name" label={t('templates.form.name')} />
          <FormTradeField control={control} name="trade" />
          <FormTextField
            control={control}
            name="serviceType"
            label={t('common.jobFields.serviceType')}
          />
        </Card>
        <Section title={t('templates.form.lineItems')}>
          <Controller
            control={control}
            name="lineItems"
            render={({ field }) => (
              <LineItemEditor items={field.value} currency={currency} onChange={field.onChange} />
            )}
          />
        </Section>
        <Section title={t('templates.form.work')}>
          <Card>
            <FormTextField
              control={control}
              name="workDetails"
              label={t('templates.form.workDetails')}
              minLineCount={4}
            />
            <FormTextField
              control={control}
              name="notes"
              label={t('templates.form.notes')}
              minLineCount={4}
            />
          </Card>
        </Section>
      </ScreenBody>
    </Screen>
  );
}
