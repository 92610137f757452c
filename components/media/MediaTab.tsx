import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { AddPhotoButtons } from './AddPhotoButtons';
import { AudioSection } from './AudioSection';
import { PhotoGrid } from './PhotoGrid';
import { RecorderSheet } from './RecorderSheet';

import { Button } from '~/components/common/Button';
import { Footer } from '~/components/common/Footer';
import { PermissionDialog, type Permission } from '~/components/common/PermissionDialog';
import { useAction } from '~/hooks/useAction';
import { useLocalizer } from '~/hooks/useLocalizer';
import { useServices } from '~/hooks/useServices';

export function MediaTab({ jobId }: { jobId: string }): ReactNode {
  const { t } = useLocalizer();
  const { audioRecorder } = useServices();
  const [deniedPermission, setDeniedPermission] = useState<Permission | null>(null);
  const [isRecorderOpen, setIsRecorderOpen] = useState(false);

  const openRecorder = useAction(async () => {
    if (await audioRecorder.requestPermission()) setIsRecorderOpen(true);
    else setDeniedPermission('microphone');
  });

  return (
    <View className="flex-1">
      <PhotoGrid jobId={jobId}>
        <AddPhotoButtons jobId={jobId} onDenied={setDeniedPermission} />
        <AudioSection jobId={jobId} isRecorderOpen={isRecorderOpen} />
      </PhotoGrid>
      <Footer>
        <Button
          variant="primary"
          icon="microphone"
          label={t('media.audio.record')}
          onPress={openRecorder.run}
        />
      </Footer>
      {isRecorderOpen && <RecorderSheet jobId={jobId} onClose={() => setIsRecorderOpen(false)} />}
      {deniedPermission && (
        <PermissionDialog permission={deniedPermission} onClose={() => setDeniedPermission(null)} />
      )}
    </View>
  );
}
