import { Stack } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { PhotoDetails } from './PhotoDetails';
import { PhotoPager } from './PhotoPager';

import { IconButton } from '~/components/common/IconButton';
import { NotFoundScreen } from '~/components/common/NotFoundScreen';
import { Screen } from '~/components/common/Screen';
import { useAction } from '~/hooks/useAction';
import { useConfirmDeletion } from '~/hooks/useConfirm';
import { useLocalizer } from '~/hooks/useLocalizer';
import { useJobDetails } from '~/hooks/useRecords';
import { useServices } from '~/hooks/useServices';
import { deletePhoto } from '~/services/photoService';
import type { Photo } from '~/types/photo';
import { goBack } from '~/utils/navigation';

type Props = { jobId: string; initialPhotoId: string };

export function PhotoScreen({ jobId, initialPhotoId }: Props): ReactNode {
  const { t, formatDateTime } = useLocalizer();
  const services = useServices();
  const confirmDeletion = useConfirmDeletion();
  const photos = useJobDetails(jobId, (details) => details.photos);
  const [selectedIndex, setSelectedIndex] = useState(() =>
    photos.findIndex(({ id }) => id === initialPhotoId)
  );
  // After a deletion the index selects the next photo, or the new last one.
  const index = Math.min(selectedIndex, photos.length - 1);
  const photo = photos[index];

  const requestDeletion = useAction(async (deletedPhoto: Photo) => {
    const isConfirmed = await confirmDeletion({
      title: t('media.viewer.deleteTitle', { number: index + 1 }),
      message: t('media.viewer.deleteMessage'),
    });
    if (!isConfirmed) return;
    await deletePhoto(services, deletedPhoto);
    if (photos.length === 1) goBack();
  });

  if (selectedIndex < 0) return <NotFoundScreen />;
  // The only photo was deleted, and the screen is closing.
  if (!photo) return null;

  return (
    <Screen
      title={t('media.viewer.title', { number: index + 1, totalCount: photos.length })}
      subtitle={formatDateTime(photo.takenAt)}
      actions={
        <IconButton
          icon="trash-can-outline"
          label={t('media.viewer.delete')}
          onPress={() => requestDeletion.run(photo)}
        />
      }>
      {/* Since iOS 26 a swipe anywhere goes back, which would take the swipe to the previous photo. */}
      <Stack.Screen options={{ fullScreenGestureEnabled: false }} />
      <PhotoPager photos={photos} photo={photo} index={index} onIndexChange={setSelectedIndex} />
      <PhotoDetails photo={photo} />
    </Screen>
  );
}
