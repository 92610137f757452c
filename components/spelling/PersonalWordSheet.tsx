import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button } from '~/components/common/Button';
import { FormTextField } from '~/components/common/FormTextField';
import { Sheet } from '~/components/common/Sheet';
import { personalWordSchema } from '~/domain/spelling/personalDictionary';
import { useAction } from '~/hooks/useAction';
import { useLocalizer } from '~/hooks/useLocalizer';
import { useNotice } from '~/hooks/useNotice';
import { useServices } from '~/hooks/useServices';
import { removePersonalWord, savePersonalWord } from '~/services/spellingService';

const formSchema = z.object({ word: personalWordSchema });

/** Edits `storedWord`, or adds a word if there is none. */
type Props = { storedWord?: string; onClose(): void };

export function PersonalWordSheet({ storedWord, onClose }: Props): ReactNode {
  const { t } = useLocalizer();
  const services = useServices();
  const { showSuccess } = useNotice();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { word: storedWord ?? '' },
  });

  const saveAction = useAction(() =>
    handleSubmit(async ({ word }) => {
      await savePersonalWord(services, word, storedWord);
      showSuccess(t('spelling.dictionary.saved', { word }));
      onClose();
    })()
  );
  const removeAction = useAction(async (word: string) => {
    await removePersonalWord(services, word);
    showSuccess(t('spelling.dictionary.removed', { word }));
    onClose();
  });

  return (
    <Sheet
      title={t(storedWord ? 'spelling.dictionary.editWord' : 'spelling.dictionary.addWord')}
      onClose={onClose}
      hasUnsavedChanges={formState.isDirty}
      footer={
        <Button
          variant="primary"
          label={t('common.actions.save')}
          isPending={saveAction.isPending}
          onPress={saveAction.run}
        />
      }>
      <FormTextField
        control={control}
        name="word"
        label={t('spelling.dictionary.word')}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        isLastField
        onSubmitEditing={() => saveAction.run()}
      />
      {storedWord ? (
        <Button
          variant="dangerText"
          icon="trash-can-outline"
          label={t('spelling.dictionary.removeWord')}
          isPending={removeAction.isPending}
          onPress={() => removeAction.run(storedWord)}
        />
      ) : null}
    </Sheet>
  );
}
