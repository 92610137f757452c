import { useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CaptionSheet } from './CaptionSheet';

import { AppText } from '~/components/common/AppText';
import { Icon } from '~/components/common/Icon';
import { SegmentedControl } from '~/components/common/SegmentedControl';
import { SwitchRow } from '~/components/common/SwitchRow';
import { Touchable } from '~/components/common/Touchable';
import { useLocalizer } from '~/hooks/useLocalizer';
import { useNotice } from '~/hooks/useNotice';
import { useServices } from '~/hooks/useServices';
import { updatePhoto, type PhotoChanges } from '~/services/photoService';
import { photoStageSchema, type Photo } from '~/types/photo';

export function PhotoDetails({ photo }: { photo: Photo }): ReactNode {
  const { t } = useLocalizer();
  const services = useServices();
  const { bottom } = useSafeAreaInsets();
  const [isEditingCaption, setIsEditingCaption] = useState(false);
  const { showError } = useNotice();
  const { caption } = photo;

  // Not a `useAction`, which would ignore a tap on one control while another one is saving.
  function saveChanges(changes: PhotoChanges): void {
    updatePhoto(services, photo, changes).catch(showError);
  }

  return (
    <View className="max-h-[45%]" style={{ paddingBottom: bottom }}>
      <ScrollView contentContainerClassName="gap-2 px-5 pb-3 pt-1">
        <SwitchRow
          label={t('media.viewer.include')}
          isChecked={photo.includeInReport}
          onChange={(includeInReport) => saveChanges({ includeInReport })}
        />
        <SegmentedControl
          label={t('media.viewer.stage')}
          segments={photoStageSchema.options.map((stage) => ({
            value: stage,
            label: t(stage === 'none' ? 'media.viewer.noStage' : `common.photoStages.${stage}`),
          }))}
          value={photo.stage}
          onChange={(stage) => saveChanges({ stage })}
        />
        <Touchable
          label={
            caption ? t('media.viewer.editCaption', { caption }) : t('media.viewer.addCaption')
          }
          onPress={() => setIsEditingCaption(true)}
          className="flex-row items-center gap-3 rounded-2xl bg-card px-4 py-3">
          <AppText color={caption ? 'text' : 'textMuted'} numberOfLines={2} className="flex-1">
            {caption || t('media.viewer.addCaption')}
          </AppText>
          <Icon name="pencil-outline" color="accentText" />
        </Touchable>
      </ScrollView>
      {isEditingCaption && (
        <CaptionSheet photo={photo} onClose={() => setIsEditingCaption(false)} />
      )}
    </View>
  );
}
