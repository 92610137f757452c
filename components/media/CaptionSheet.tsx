import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '~/components/common/Button';
import { FormTextField } from '~/components/common/FormTextField';
import { Sheet } from '~/components/common/Sheet';
import { useAction } from '~/hooks/useAction';
import { useLocalizer } from '~/hooks/useLocalizer';
import { useServices } from '~/hooks/useServices';
import { captionInputSchema, updatePhoto } from '~/services/photoService';
import type { Photo } from '~/types/photo';

export function CaptionSheet({ photo, onClose }: { photo: Photo; onClose(): void }): ReactNode {
  const { t } = useLocalizer();
  const services = useServices();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(captionInputSchema),
    defaultValues: { caption: photo.caption },
  });

  const save = useAction(() =>
    handleSubmit(async (changes) => {
      await updatePhoto(services, photo, changes);
      onClose();
    })()
  );

  return (
    <Sheet
      title={t('media.viewer.caption')}
      onClose={onClose}
      hasUnsavedChanges={formState.isDirty}
      footer={
        <Button
          variant="primary"
          label={t('common.actions.save')}
          isPending={save.isPending}
          onPress={save.run}
        />
      }>
      <FormTextField
        control={control}
        name="caption"
        label={t('media.viewer.captionLabel')}
        hint={t('media.viewer.captionHint')}
        autoFocus
        autoCapitalize="sentences"
        isLastField
        onSubmitEditing={() => save.run()}
      />
    </Sheet>
  );
}
