import { zodResolver } from '@hookform/resolvers/zod';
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
} {
  const { t } = useLocalizer();
  const services = useServices();
  const { showSuccess } = useNotice();
  const form = useForm<WritingDraftInput>({
    resolver: zodResolver(writingDraftInputSchema),
    defaultValues: { kind: draft.kind, language: draft.language, body: draft.body },
  });

  const save = useAction(() =>
    form.handleSubmit(async (input) => {
      if ('id' in draft) await updateWritingDraft(services, draft, input);
      else await addWritingDraft(services, jobId, input);
      showSuccess(t('assistant.drafts.saved'));
      onSaved();
    })()
  );

  return { form, save };
}
