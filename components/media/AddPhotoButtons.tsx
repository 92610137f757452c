import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '~/components/common/Button';
import { Progress } from '~/components/common/Progress';
import { Sheet } from '~/components/common/Sheet';
import { useLocalizer } from '~/hooks/useLocalizer';
import { usePhotoImport } from '~/hooks/usePhotoImport';
import type { PhotoSource } from '~/services/photoImportService';

const SOURCES = [
  { source: 'camera', icon: 'camera-outline' },
  { source: 'library', icon: 'image-multiple-outline' },
] as const;

type Props = { jobId: string; onDenied(source: PhotoSource): void };

export function AddPhotoButtons({ jobId, onDenied }: Props): ReactNode {
  const { t } = useLocalizer();
  const { progress, addPhotos, cancel } = usePhotoImport(jobId, onDenied);

  return (
    <View className="flex-row flex-wrap gap-3">
      {SOURCES.map(({ source, icon }) => (
        <Button
          key={source}
          icon={icon}
          label={t(`media.photos.${source}`)}
          isPending={progress?.source === source}
          onPress={() => addPhotos(source)}
          className="min-w-[45%] grow"
        />
      ))}
      {progress && progress.totalCount > 1 && (
        <Sheet
          title={t('media.import.title')}
          onClose={cancel}
          footer={<Button label={t('media.import.stop')} onPress={cancel} />}>
          <Progress
            label={t('media.import.progress', {
              number: progress.processedCount + 1,
              totalCount: progress.totalCount,
            })}
            fraction={progress.processedCount / progress.totalCount}
          />
        </Sheet>
      )}
    </View>
  );
}
