import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { Button } from '~/components/common/Button';
import { FormTextField } from '~/components/common/FormTextField';
import { LanguageField } from '~/components/common/LanguageField';
import { SegmentedControl } from '~/components/common/SegmentedControl';
import { Sheet } from '~/components/common/Sheet';
import { SpellingButton } from '~/components/spelling/SpellingButton';
import { useAppStateChange } from '~/hooks/useAppStateChange';
import { useLocalizer } from '~/hooks/useLocalizer';
import { useWritingDraftForm } from '~/hooks/useWritingDraftForm';
import {
  type WritingDraft,
  type WritingDraftKind,
  writingDraftKindSchema,
} from '~/types/writingDraft';

const USER_EDIT = { shouldDirty: true };

/** Edits `draft`, or writes a new one without it. */
type Props = { jobId: string; draft?: WritingDraft; onClose(): void };

export function DraftSheet({ jobId, draft, onClose }: Props): ReactNode {
  const { t, language: interfaceLanguage } = useLocalizer();
  const { form, save, saveInBackground } = useWritingDraftForm({
    jobId,
    draft: draft ?? { kind: 'report', language: interfaceLanguage, body: '' },
    onSaved: onClose,
  });
  const { control, formState, getValues, setValue } = form;
  const [kind, language] = useWatch({ control, name: ['kind', 'language'] });
  useAppStateChange((appState) => {
    if (appState !== 'active') saveInBackground();
  });

  return (
    <Sheet
      title={t(draft ? 'assistant.drafts.editTitle' : 'assistant.drafts.newTitle')}
      hasUnsavedChanges={formState.isDirty}
      onClose={onClose}
      footer={
        <Button
          variant="primary"
          label={t('common.actions.save')}
          isPending={save.isPending}
          onPress={save.run}
        />
      }>
      <SegmentedControl<WritingDraftKind>
        label={t('assistant.drafts.kind')}
        segments={writingDraftKindSchema.options.map((value) => ({
          value,
          label: t(`assistant.drafts.kinds.${value}`),
        }))}
        value={kind}
        onChange={(value) => setValue('kind', value, USER_EDIT)}
      />
      <FormTextField
        control={control}
        name="body"
        label={t('assistant.drafts.body')}
        placeholder={t('assistant.drafts.placeholder')}
        hint={kind === 'report' ? t('assistant.drafts.reportHint') : undefined}
        minLineCount={6}
      />
      <SpellingButton
        jobId={jobId}
        getText={() => getValues('body')}
        onChangeText={(text) => setValue('body', text, USER_EDIT)}
      />
      <LanguageField
        label={t('assistant.drafts.language')}
        value={language}
        onChange={(value) => setValue('language', value, USER_EDIT)}
      />
    </Sheet>
  );
}
