import { useFocusEffect } from 'expo-router';
import { Fragment, useCallback, useEffect, type ReactNode } from 'react';

import { AudioClipRow } from './AudioClipRow';
import { AudioTrackRow } from './AudioTrackRow';

import { Banner } from '~/components/common/Banner';
import { Button } from '~/components/common/Button';
import { EmptyCard } from '~/components/common/EmptyCard';
import { Section } from '~/components/common/Section';
import { useAudioPlayback } from '~/hooks/useAudioPlayback';
import { useLocalizer } from '~/hooks/useLocalizer';
import { useJobDetails } from '~/hooks/useRecords';
import { useServices } from '~/hooks/useServices';
import { useStoppedRecordings } from '~/hooks/useStoppedRecordings';
import { getRecordingUri } from '~/services/recordingService';

type Props = { jobId: string; isRecorderOpen: boolean };

export function AudioSection({ jobId, isRecorderOpen }: Props): ReactNode {
  const { t } = useLocalizer();
  const services = useServices();
  const clips = useJobDetails(jobId, (details) => details.audioClips);
  const { recordings, save, discard } = useStoppedRecordings(jobId, isRecorderOpen);
  const playback = useAudioPlayback();
  const { pause } = playback;

  // Playback pauses when its controls are covered or removed.
  useFocusEffect(useCallback(() => pause, [pause]));
  useEffect(pause, [pause, isRecorderOpen, recordings.length]);

  return (
    <Section title={t('media.audio.title')}>
      {recordings.map((recording) => (
        <Fragment key={recording.id}>
          <Banner tone="warning" text={t('media.audio.unsavedMessage')}>
            <Button
              variant="text"
              isSmall
              label={t('common.actions.save')}
              isPending={save.isPending}
              onPress={() => save.run(recording)}
            />
            <Button
              variant="text"
              isSmall
              label={t('common.actions.discard')}
              onPress={() => discard.run(recording)}
            />
          </Banner>
          <AudioTrackRow
            track={{
              uri: getRecordingUri(services, recording),
              durationSec: recording.durationSec,
            }}
            name={t('media.audio.unsavedName')}
            playback={playback}
          />
        </Fragment>
      ))}
      {clips.map((clip, index) => (
        <AudioClipRow key={clip.id} clip={clip} number={index + 1} playback={playback} />
      ))}
      {clips.length + recordings.length === 0 && (
        <EmptyCard
          icon="microphone-outline"
          title={t('media.audio.emptyTitle')}
          message={t('media.audio.emptyMessage')}
        />
      )}
    </Section>
  );
}
