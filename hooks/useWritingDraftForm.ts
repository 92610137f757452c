import { zodResolver } from '@hookform/resolvers/zod';
import { useRef } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { type Action, useAction } from './useAction';
import { useLocalizer } from './useLocalizer';
import { useNotice } from './useNotice';
import { useServices } from './useServices';

import { type WritingDraftInput, writingDraftInputSchema } from '~/domain/writingDrafts';
import { addWritingDraft, updateWritingDraft } from '~/services/writingDraftService';
import type { WritingDraft } from '~/types/writingDraft';

type Options = {
  jobId: string;
  /** A stored draft is updated; anything else is the start of a new one. */
  draft: WritingDraft | WritingDraftInput;
  onSaved(): void;
};

export function useWritingDraftForm({ jobId, draft, onSaved }: Options): {
  form: UseFormReturn<WritingDraftInput>;
  save: Action<[]>;
  /** Stores a valid, changed text and leaves the form open. */
  saveInBackground(): void;
} {
  const { t } = useLocalizer();
  const services = useServices();
  const { showSuccess } = useNotice();
  const form = useForm<WritingDraftInput>({
    resolver: zodResolver(writingDraftInputSchema),
    defaultValues: { kind: draft.kind, language: draft.language, body: draft.body },
  });

  const storedDraftRef = useRef('id' in draft ? draft : null);

  async function storeDraft(input: WritingDraftInput): Promise<void> {
    if (storedDraftRef.current) await updateWritingDraft(services, storedDraftRef.current, input);
    else storedDraftRef.current = await addWritingDraft(services, jobId, input);
  }

  const save = useAction(() =>
    form.handleSubmit(async (input) => {
      await storeDraft(input);
      showSuccess(t('assistant.drafts.saved'));
      onSaved();
    })()
  );

  const backgroundSave = useAction(async () => {
    const input = form.getValues();
    if (
      save.isPending ||
      !form.formState.isDirty ||
      !writingDraftInputSchema.safeParse(input).success
    )
      return;
    await storeDraft(input);
    form.reset(input, { keepFieldsRef: true });
  });

  return { form, save, saveInBackground: backgroundSave.run };
}
