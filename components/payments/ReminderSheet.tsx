import { type ReactNode, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { Button } from '~/components/common/Button';
import { FormTextField } from '~/components/common/FormTextField';
import { SegmentedControl } from '~/components/common/SegmentedControl';
import { Sheet } from '~/components/common/Sheet';
import { createReminderText } from '~/domain/paymentReminder';
import type { Receivable } from '~/domain/receivables';
import { useAction } from '~/hooks/useAction';
import { useLocalizer } from '~/hooks/useLocalizer';
import { useProfile } from '~/hooks/useRecords';
import { useServices } from '~/hooks/useServices';
import { type Language } from '~/types/preferences';
import { getLanguageOptions } from '~/utils/languages';
import { createLocalizer } from '~/utils/localizer';

type Props = { receivable: Receivable; invoiceLanguage: Language; today: string; onClose(): void };

export function ReminderSheet({ receivable, invoiceLanguage, today, onClose }: Props): ReactNode {
  const { t } = useLocalizer();
  const { deviceLocale, shareSheet } = useServices();
  const profile = useProfile();
  const [language, setLanguage] = useState(invoiceLanguage);
  // Each language has its own text, so switching does not discard an edit.
  const [defaultValues] = useState(() => {
    const createText = (textLanguage: Language): string =>
      createReminderText(
        receivable,
        profile,
        today,
        createLocalizer(textLanguage, deviceLocale.regionTag)
      );
    return { en: createText('en'), es: createText('es') };
  });
  const form = useForm({ defaultValues });
  const text = useWatch({ control: form.control })[language] ?? '';

  // The share sheet does not report a cancellation, so this sheet stays open with its text.
  const share = useAction(async () => {
    await shareSheet.shareText(text);
    form.reset(form.getValues());
  });

  return (
    <Sheet
      title={t('payments.reminder.title')}
      hasUnsavedChanges={form.formState.isDirty}
      onClose={onClose}
      footer={
        <Button
          variant="primary"
          icon="share-variant-outline"
          label={t('common.actions.share')}
          disabled={text.trim() === ''}
          onPress={share.run}
        />
      }>
      <SegmentedControl<Language>
        label={t('payments.reminder.language')}
        segments={getLanguageOptions(t)}
        value={language}
        onChange={setLanguage}
      />
      <FormTextField
        key={language}
        control={form.control}
        name={language}
        label={t('payments.reminder.message')}
        hint={t('payments.reminder.hint')}
        minLineCount={11}
      />
    </Sheet>
  );
}
