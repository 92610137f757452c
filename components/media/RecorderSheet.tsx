import type { ReactNode } from 'react';

import { AudioTrackRow } from './AudioTrackRow';
import { RecordingMeter } from './RecordingMeter';

import { AppText } from '~/components/common/AppText';
import { Banner } from '~/components/common/Banner';
import { Button } from '~/components/common/Button';
import { Columns } from '~/components/common/Columns';
import { Sheet } from '~/components/common/Sheet';
import { MAX_RECORDING_DURATION_SEC } from '~/constants/media';
import { useAudioPlayback } from '~/hooks/useAudioPlayback';
import { useAudioRecorder } from '~/hooks/useAudioRecorder';
import { useLocalizer } from '~/hooks/useLocalizer';
import { useServices } from '~/hooks/useServices';
import { getRecordingUri } from '~/services/recordingService';
import type { StoppedRecording } from '~/types/audioClip';
import { formatDuration } from '~/utils/duration';

function RecordingReview({ recording }: { recording: StoppedRecording }): ReactNode {
  const { t } = useLocalizer();
  const services = useServices();
  const playback = useAudioPlayback();
  return (
    <>
      <AppText color="textSecondary">{t('media.recorder.review')}</AppText>
      <AudioTrackRow
        track={{ uri: getRecordingUri(services, recording), durationSec: recording.durationSec }}
        name={t('media.recorder.recordingName')}
        playback={playback}
      />
    </>
  );
}

function ForcedStopBanner({ durationSec }: { durationSec: number }): ReactNode {
  const { t } = useLocalizer();
  const text =
    durationSec === MAX_RECORDING_DURATION_SEC
      ? t('media.recorder.limitReached', { minuteCount: durationSec / 60 })
      : t('media.recorder.interrupted', { duration: formatDuration(durationSec) });
  return <Banner tone="success" text={text} />;
}

export function RecorderSheet({ jobId, onClose }: { jobId: string; onClose(): void }): ReactNode {
  const { t } = useLocalizer();
  const { state, start, stop, discard, finish } = useAudioRecorder(jobId, onClose);

  const mainButtons = {
    idle: { icon: 'microphone', label: t('media.recorder.start'), action: start },
    recording: { icon: 'stop', label: t('media.recorder.stop'), action: stop },
    stopped: { icon: 'check', label: t('common.actions.save'), action: finish },
  } as const;
  const { icon, label, action } = mainButtons[state.phase];

  return (
    <Sheet
      title={t('media.recorder.title')}
      onClose={finish.run}
      footer={
        <Columns>
          {state.phase !== 'idle' && (
            <Button
              icon="trash-can-outline"
              label={t('common.actions.discard')}
              onPress={discard.run}
            />
          )}
          <Button
            variant="primary"
            icon={icon}
            label={label}
            isPending={action.isPending}
            onPress={action.run}
          />
        </Columns>
      }>
      {state.phase === 'idle' && state.savedDurationSec !== undefined && (
        <ForcedStopBanner durationSec={state.savedDurationSec} />
      )}
      {state.phase === 'idle' && <RecordingMeter isRecording={false} durationMs={0} levels={[]} />}
      {state.phase === 'recording' && (
        <RecordingMeter isRecording durationMs={state.durationMs} levels={state.levels} />
      )}
      {state.phase === 'stopped' && <RecordingReview recording={state.recording} />}
    </Sheet>
  );
}
