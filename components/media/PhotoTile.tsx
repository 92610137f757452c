import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { PhotoImage } from './PhotoImage';

import { AppText } from '~/components/common/AppText';
import { Icon } from '~/components/common/Icon';
import { Touchable } from '~/components/common/Touchable';
import { useAction } from '~/hooks/useAction';
import { useLocalizer } from '~/hooks/useLocalizer';
import { useServices } from '~/hooks/useServices';
import { updatePhoto } from '~/services/photoService';
import type { Photo } from '~/types/photo';

type Props = { photo: Photo; number: number };

export const PhotoTile = memo(function PhotoTile({ photo, number }: Props): ReactNode {
  const { t } = useLocalizer();
  const services = useServices();
  const { includeInReport, stage, caption } = photo;
  const stageLabel = stage === 'none' ? '' : t(`common.photoStages.${stage}`);
  const labelParts = [t('media.photos.photoName', { number }), stageLabel, caption];

  const toggleIncluded = useAction(() => {
    services.haptics.playSelection();
    return updatePhoto(services, photo, { includeInReport: !includeInReport });
  });

  return (
    <View className="aspect-square overflow-hidden rounded-xl bg-fill">
      <Touchable
        label={labelParts.filter(Boolean).join(', ')}
        onPress={() => router.navigate(`/jobs/${photo.jobId}/photos/${photo.id}`)}
        className="flex-1">
        <PhotoImage path={photo.thumbnailPath} contentFit="cover" />
        {stageLabel ? (
          <View className="absolute bottom-1.5 left-1.5 rounded-full bg-scrim px-2 py-0.5">
            <AppText variant="badge" color="overlayText" maxFontSizeMultiplier={1.2}>
              {stageLabel}
            </AppText>
          </View>
        ) : null}
      </Touchable>
      <Touchable
        role="checkbox"
        label={t('media.photos.includePhoto', { number })}
        aria-checked={includeInReport}
        onPress={toggleIncluded.run}
        className="absolute right-0 top-0 items-end p-1.5">
        <View
          className={`h-7 w-7 items-center justify-center rounded-full border-2 border-overlayText ${includeInReport ? 'bg-accent' : ''}`}>
          {includeInReport ? (
            <Icon name="check" color="onAccent" size={18} />
          ) : (
            <View className="h-full w-full rounded-full bg-scrim opacity-70" />
          )}
        </View>
      </Touchable>
    </View>
  );
});
