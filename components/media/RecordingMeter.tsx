import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '~/components/common/AppText';
import { Card } from '~/components/common/Card';
import { Icon } from '~/components/common/Icon';
import { MAX_RECORDING_DURATION_SEC } from '~/constants/media';
import { LEVEL_HISTORY_LENGTH } from '~/hooks/useAudioRecorder';
import { useLocalizer } from '~/hooks/useLocalizer';
import { formatDuration } from '~/utils/duration';

const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 56;

type Props = {
  isRecording: boolean;
  durationMs: number;
  /** The latest input levels, oldest first. */
  levels: number[];
};

export function RecordingMeter({ isRecording, durationMs, levels }: Props): ReactNode {
  const { t } = useLocalizer();
  const firstBarIndex = LEVEL_HISTORY_LENGTH - levels.length;

  return (
    <Card className="items-center py-6">
      <View className="flex-row items-center gap-1" aria-live="polite">
        {isRecording && <Icon name="record" color="danger" size={18} />}
        <AppText variant="labelStrong" color={isRecording ? 'danger' : 'textMuted'}>
          {isRecording
            ? t('media.recorder.recording')
            : t('media.recorder.ready', { minuteCount: MAX_RECORDING_DURATION_SEC / 60 })}
        </AppText>
      </View>
      <AppText role="timer" variant="title" isTabular>
        {formatDuration(durationMs / 1000)}
      </AppText>
      <View
        aria-hidden
        className="flex-row items-center justify-between self-stretch"
        style={{ height: MAX_BAR_HEIGHT }}>
        {Array.from({ length: LEVEL_HISTORY_LENGTH }, (_, barIndex) => {
          const level = levels[barIndex - firstBarIndex];
          return (
            <View
              key={barIndex}
              className={`w-1 rounded-full ${level === undefined ? 'bg-divider' : 'bg-accent'}`}
              style={{ height: Math.max(MIN_BAR_HEIGHT, (level ?? 0) * MAX_BAR_HEIGHT) }}
            />
          );
        })}
      </View>
    </Card>
  );
}
