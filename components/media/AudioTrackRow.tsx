import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SeekBar } from './SeekBar';

import { IconButton } from '~/components/common/IconButton';
import type { AudioPlayback, AudioTrack } from '~/hooks/useAudioPlayback';
import { useLocalizer } from '~/hooks/useLocalizer';

type Props = {
  track: AudioTrack;
  /** Identifies the track in its controls' labels. */
  name: string;
  title?: string;
  playback: AudioPlayback;
  /** Icon buttons at the end of the row. */
  children?: ReactNode;
};

export function AudioTrackRow({ track, name, title = name, playback, children }: Props): ReactNode {
  const { t } = useLocalizer();
  const { isPlaying, positionSec } = playback.getState(track);
  return (
    <View className="flex-row items-center gap-3 rounded-2xl bg-card py-3 pl-3">
      <IconButton
        variant="filled"
        color="accentText"
        icon={isPlaying ? 'pause' : 'play'}
        label={t(isPlaying ? 'media.audio.pause' : 'media.audio.play', { name })}
        onPress={isPlaying ? playback.pause : () => playback.play(track)}
      />
      <SeekBar
        title={title}
        accessibilityLabel={t('media.audio.position', { name })}
        positionSec={positionSec}
        durationSec={track.durationSec}
        onSeek={(seconds) => playback.seekTo(track, seconds)}
      />
      <View className={children ? '-ml-2 flex-row' : 'w-1'}>{children}</View>
    </View>
  );
}
