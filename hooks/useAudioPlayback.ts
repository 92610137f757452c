import { useCallback, useEffect, useRef, useState } from 'react';

import { useLocalizer } from './useLocalizer';
import { useNotice } from './useNotice';
import { useServices } from './useServices';

import type { Playback } from '~/services/device/audioPlayer';

export type AudioTrack = { uri: string; durationSec: number };

type PlaybackState = { uri: string; positionSec: number; isPlaying: boolean };

export type AudioPlayback = {
  getState(track: AudioTrack): PlaybackState;
  play(track: AudioTrack): void;
  /** Keeps its identity across renders. */
  pause(): void;
  seekTo(track: AudioTrack, positionSec: number): void;
};

/** Stored durations are rounded, so a position this near the end counts as the end. */
const END_TOLERANCE_SEC = 0.5;

/** Plays one track at a time, and stops on unmounting. */
export function useAudioPlayback(): AudioPlayback {
  const { audioPlayer } = useServices();
  const { t } = useLocalizer();
  const { showWarning } = useNotice();
  const [state, setState] = useState<PlaybackState | null>(null);
  const playbackRef = useRef<Playback | null>(null);

  const pause = useCallback(() => {
    playbackRef.current?.stop();
    playbackRef.current = null;
    setState((current) => current && { ...current, isPlaying: false });
  }, []);

  useEffect(() => pause, [pause]);

  function getState({ uri }: AudioTrack): PlaybackState {
    return state?.uri === uri ? state : { uri, positionSec: 0, isPlaying: false };
  }

  function play(track: AudioTrack): void {
    const { uri, positionSec } = getState(track);
    const startSec = positionSec < track.durationSec - END_TOLERANCE_SEC ? positionSec : 0;
    pause();
    setState({ uri, positionSec: startSec, isPlaying: true });
    playbackRef.current = audioPlayer.play(uri, startSec, {
      onProgress: (progressSec) => setState({ uri, positionSec: progressSec, isPlaying: true }),
      onEnd(reason) {
        pause();
        if (reason !== 'interrupted') setState(null);
        if (reason === 'failed') showWarning(t('media.errors.playbackFailed'));
      },
    });
  }

  function seekTo(track: AudioTrack, positionSec: number): void {
    const { uri, isPlaying } = getState(track);
    if (isPlaying) {
      playbackRef.current?.seekTo(positionSec);
    } else {
      pause();
    }
    setState({ uri, positionSec, isPlaying });
  }

  return { getState, play, pause, seekTo };
}
