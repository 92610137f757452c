import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { AppText } from '~/components/common/AppText';
import { Progress } from '~/components/common/Progress';
import { useLocalizer } from '~/hooks/useLocalizer';
import type { PrintProgress } from '~/services/documentPrintService';

type Props = { label: string; progress?: PrintProgress };

/** A blank page that counts the photos being prepared, and otherwise shows `label`. */
export function PrintingState({ label, progress }: Props): ReactNode {
  const { t } = useLocalizer();
  return (
    <View className="grow justify-center rounded-2xl bg-card p-8">
      {progress && progress.processedPhotoCount < progress.photoCount ? (
        <Progress
          label={t('documents.preview.preparingPhoto', {
            position: progress.processedPhotoCount + 1,
            photoCount: progress.photoCount,
          })}
          fraction={progress.processedPhotoCount / progress.photoCount}
        />
      ) : (
        <View accessible role="progressbar" aria-label={label} className="items-center gap-3">
          <ActivityIndicator aria-hidden />
          <AppText variant="label" color="textSecondary">
            {label}
          </AppText>
        </View>
      )}
    </View>
  );
}
