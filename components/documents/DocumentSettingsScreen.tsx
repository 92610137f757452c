import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';

import { NumberingFields } from './NumberingFields';

import { Button } from '~/components/common/Button';
import { Card } from '~/components/common/Card';
import { FormTextField } from '~/components/common/FormTextField';
import { Screen } from '~/components/common/Screen';
import { ScreenBody } from '~/components/common/ScreenBody';
import { Section } from '~/components/common/Section';
import { SegmentedControl } from '~/components/common/SegmentedControl';
import {
  createDocumentSettingsSchema,
  listRaisedNumbers,
  toDocumentSettingsInput,
  type DocumentSettingsInput,
} from '~/domain/documentSettings';
import { useAction } from '~/hooks/useAction';
import { useConfirm } from '~/hooks/useConfirm';
import { useLeaveGuard } from '~/hooks/useLeaveGuard';
import { useLocalizer } from '~/hooks/useLocalizer';
import { useNotice } from '~/hooks/useNotice';
import { useProfile } from '~/hooks/useRecords';
import { useServices } from '~/hooks/useServices';
import { saveDocumentSettings } from '~/services/documentService';
import { paperSizeSchema } from '~/types/businessProfile';
import { goBack } from '~/utils/navigation';

const PRINTED_TEXT_FIELDS = ['paymentInstructions', 'terms', 'legalNotice'] as const;

export function DocumentSettingsScreen(): ReactNode {
  const { t } = useLocalizer();
  const services = useServices();
  const profile = useProfile();
  const confirm = useConfirm();
  const { showSuccess } = useNotice();
  const { control, handleSubmit, formState } = useForm<DocumentSettingsInput>({
    resolver: zodResolver(createDocumentSettingsSchema(profile)),
    defaultValues: toDocumentSettingsInput(profile),
    mode: 'onTouched',
  });
  const { allowLeaving } = useLeaveGuard(formState.isDirty);

  /** A raised number cannot be lowered again, so a typing mistake would be permanent. */
  async function confirmRaisedNumbers(input: DocumentSettingsInput): Promise<boolean> {
    const raisedNumbers = listRaisedNumbers(profile, input);
    if (raisedNumbers.length === 0) return true;
    return confirm({
      title: t('documents.settings.raise.title'),
      message: t('documents.settings.raise.message', { numbers: raisedNumbers.join(', ') }),
      confirmLabel: t('documents.settings.raise.confirm'),
    });
  }

  const saveAction = useAction(
    handleSubmit(async (input) => {
      if (!(await confirmRaisedNumbers(input))) return;
      await saveDocumentSettings(services, input);
      showSuccess(t('documents.settings.saved'));
      allowLeaving();
      goBack();
    })
  );

  return (
    <Screen title={t('documents.settings.title')}>
      <ScreenBody
        footer={
          <Button
            variant="primary"
            label={t('common.actions.save')}
            isPending={saveAction.isPending}
            onPress={saveAction.run}
          />
        }>
        <NumberingFields control={control} kind="invoice" />
        <NumberingFields control={control} kind="estimate" />
        <Section title={t('documents.settings.paperSize')}>
          <Controller
            control={control}
            name="paperSize"
            render={({ field }) => (
              <SegmentedControl
                label={t('documents.settings.paperSize')}
                segments={paperSizeSchema.options.map((value) => ({
                  value,
                  label: t(`documents.settings.paperSizes.${value}`),
                }))}
                value={field.value}
                onChange={field.onChange}
              />
            )}
          />
        </Section>
        <Section title={t('documents.settings.printedText')}>
          <Card>
            <FormTextField
              control={control}
              name="taxLabel"
              label={t('documents.settings.taxLabel.label')}
              hint={t('documents.settings.taxLabel.hint')}
            />
            {PRINTED_TEXT_FIELDS.map((name) => (
              <FormTextField
                key={name}
                control={control}
                name={name}
                label={t(`documents.settings.${name}.label`)}
                hint={t(`documents.settings.${name}.hint`)}
                minLineCount={3}
              />
            ))}
          </Card>
        </Section>
      </ScreenBody>
    </Screen>
  );
}
