import { isSameDay } from 'date-fns/isSameDay';
import type { ReactNode } from 'react';

import { AudioTrackRow } from './AudioTrackRow';

import { IconButton } from '~/components/common/IconButton';
import { useAction } from '~/hooks/useAction';
import type { AudioPlayback } from '~/hooks/useAudioPlayback';
import { useConfirmDeletion } from '~/hooks/useConfirm';
import { useLocalizer } from '~/hooks/useLocalizer';
import { useServices } from '~/hooks/useServices';
import { deleteAudioClip, shareAudioClip } from '~/services/audioService';
import type { AudioClip } from '~/types/audioClip';
import { formatDuration } from '~/utils/duration';

type Props = { clip: AudioClip; number: number; playback: AudioPlayback };

export function AudioClipRow({ clip, number, playback }: Props): ReactNode {
  const { t, formatTime, formatMonthDay } = useLocalizer();
  const services = useServices();
  const confirmDeletion = useConfirmDeletion();
  const { filePath, durationSec, recordedAt } = clip;
  const name = t('media.audio.clipName', { number });
  const isFromToday = isSameDay(recordedAt, services.getCurrentTime());

  const shareClip = useAction(() => {
    playback.pause();
    return shareAudioClip(services, clip, t);
  });

  const deleteClip = useAction(async () => {
    playback.pause();
    const isConfirmed = await confirmDeletion({
      title: t('media.audio.deleteTitle', { number }),
      message: t('media.audio.deleteMessage', { duration: formatDuration(durationSec) }),
    });
    if (isConfirmed) await deleteAudioClip(services, clip);
  });

  return (
    <AudioTrackRow
      track={{ uri: services.repository.getFileUri(filePath), durationSec }}
      name={name}
      title={isFromToday ? formatTime(recordedAt) : formatMonthDay(recordedAt)}
      playback={playback}>
      <IconButton
        icon="share-variant-outline"
        label={t('media.audio.share', { name })}
        onPress={shareClip.run}
      />
      <IconButton
        icon="trash-can-outline"
        label={t('media.audio.delete', { name })}
        onPress={deleteClip.run}
      />
    </AudioTrackRow>
  );
}
