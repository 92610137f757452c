import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { AssistantButton } from '~/components/assistant/AssistantButton';
import { Banner } from '~/components/common/Banner';
import { Columns } from '~/components/common/Columns';
import { FormTextField } from '~/components/common/FormTextField';
import { ScreenBody } from '~/components/common/ScreenBody';
import { DraftList } from '~/components/drafts/DraftList';
import { SpellingButton } from '~/components/spelling/SpellingButton';
import { longTextSchema } from '~/domain/fieldSchemas';
import { useAutosave, useInvalidEdit } from '~/hooks/useAutosave';
import { useLocalizer } from '~/hooks/useLocalizer';
import { useJobDetails, useJobDetailsGetter } from '~/hooks/useRecords';
import { useServices } from '~/hooks/useServices';
import { updateNotes } from '~/services/jobService';

const notesFormSchema = z.object({ notes: longTextSchema });

export function NotesTab({ jobId }: { jobId: string }): ReactNode {
  const { t } = useLocalizer();
  const services = useServices();
  const autosave = useAutosave();
  const getJobDetails = useJobDetailsGetter(jobId);
  const isLocked = useJobDetails(jobId, ({ job }) => job.status === 'completed');
  const { control, getValues, setValue, formState } = useForm({
    resolver: zodResolver(notesFormSchema),
    mode: 'onChange',
    defaultValues: { notes: getJobDetails().job.notes },
  });
  const autosaveKey = `${jobId}:notes`;
  useInvalidEdit(autosaveKey, formState.errors.notes ? 'jobs.errors.invalidNotes' : null);

  function scheduleSave(text: string): void {
    if (longTextSchema.safeParse(text).success)
      autosave.schedule(autosaveKey, () => updateNotes(services, jobId, text));
  }

  function replaceNotes(text: string): void {
    setValue('notes', text, { shouldValidate: true });
    scheduleSave(text);
  }

  return (
    <ScreenBody>
      {isLocked && <Banner tone="neutral" icon="lock-outline" text={t('jobs.notes.locked')} />}
      <FormTextField
        control={control}
        name="notes"
        label={t('common.jobFields.notes')}
        placeholder={t(isLocked ? 'jobs.notes.empty' : 'jobs.notes.placeholder')}
        hint={isLocked ? undefined : t('jobs.notes.hint')}
        minLineCount={9}
        disabled={isLocked}
        onChangeText={scheduleSave}
        onBlur={autosave.flush}
      />
      <Columns>
        <SpellingButton
          jobId={jobId}
          getText={() => getValues('notes')}
          onChangeText={replaceNotes}
          disabled={isLocked}
        />
        <AssistantButton jobId={jobId} getText={() => getValues('notes')} />
      </Columns>
      <DraftList jobId={jobId} />
    </ScreenBody>
  );
}
