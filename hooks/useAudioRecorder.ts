import { useEffect, useRef, useState } from 'react';

import { useAction, type Action } from './useAction';
import { useConfirm } from './useConfirm';
import { useLatestCallback } from './useLatestCallback';
import { useLocalizer } from './useLocalizer';
import { useNotice } from './useNotice';
import { useServices } from './useServices';

import type { RecordingProgress } from '~/services/device/audioRecorder';
import {
  discardRecording,
  saveRecording,
  startRecording,
  type RecordingSession,
} from '~/services/recordingService';
import type { StoppedRecording } from '~/types/audioClip';

export type RecorderState =
  /** `savedDurationSec` belongs to a recording that the limit or an interruption just ended. */
  | { phase: 'idle'; savedDurationSec?: number }
  | { phase: 'recording'; durationMs: number; levels: number[] }
  | { phase: 'stopped'; recording: StoppedRecording };

type AudioRecorderControls = {
  state: RecorderState;
  start: Action<[]>;
  stop: Action<[]>;
  discard: Action<[]>;
  /** Saves the recording, if there is one, and closes the recorder. */
  finish: Action<[]>;
};

export const LEVEL_HISTORY_LENGTH = 36;

export function useConfirmRecordingDiscard(): () => Promise<boolean> {
  const { t } = useLocalizer();
  const confirm = useConfirm();
  return () =>
    confirm({
      title: t('media.recorder.discardTitle'),
      message: t('media.recorder.discardMessage'),
      confirmLabel: t('common.actions.discard'),
      cancelLabel: t('media.recorder.keep'),
      isDestructive: true,
    });
}

/** Only a confirmed discard drops a recording: closing and unmounting both save it. */
export function useAudioRecorder(jobId: string, onClose: () => void): AudioRecorderControls {
  const services = useServices();
  const { t } = useLocalizer();
  const notice = useNotice();
  const confirmDiscard = useConfirmRecordingDiscard();
  const [state, setState] = useState<RecorderState>({ phase: 'idle' });
  // A promise, so that a session that is still starting can be saved too.
  const sessionRef = useRef<Promise<RecordingSession> | null>(null);

  /** Stops the session for exactly one caller; any other gets null. */
  async function takeRecording(): Promise<StoppedRecording | null> {
    const session = sessionRef.current;
    sessionRef.current = null;
    return session && (await session).stop();
  }

  /** Resolves to null if nothing was saved. The Media tab lists a recording that failed to save. */
  async function saveSession(): Promise<StoppedRecording | null> {
    try {
      const recording = await takeRecording();
      if (recording) await saveRecording(services, recording);
      return recording;
    } catch (error) {
      notice.showError(error);
      return null;
    }
  }

  async function handleForcedStop(): Promise<void> {
    if (!sessionRef.current) return;
    const recording = await saveSession();
    // A notice would expire during the call, so the recorder stays open and explains.
    if (recording) setState({ phase: 'idle', savedDurationSec: recording.durationSec });
    else onClose();
  }

  function handleProgress({ durationMs, level }: RecordingProgress): void {
    setState((current) => {
      const levels = current.phase === 'recording' ? current.levels : [];
      return {
        phase: 'recording',
        durationMs,
        levels: [...levels, level].slice(-LEVEL_HISTORY_LENGTH),
      };
    });
  }

  async function resetOnFailure<Result>(operation: Promise<Result>): Promise<Result> {
    try {
      return await operation;
    } catch (error) {
      sessionRef.current = null;
      setState({ phase: 'idle' });
      throw error;
    }
  }

  const start = useAction(async () => {
    sessionRef.current ??= startRecording(services, jobId, {
      onProgress: handleProgress,
      onForcedStop: handleForcedStop,
    });
    await resetOnFailure(sessionRef.current);
    handleProgress({ durationMs: 0, level: 0 });
    services.haptics.playSelection();
  });

  const stop = useAction(async () => {
    const session = await sessionRef.current;
    if (session) setState({ phase: 'stopped', recording: await resetOnFailure(session.stop()) });
  });

  const discard = useAction(async () => {
    if (!(await confirmDiscard())) return;
    const recording = await resetOnFailure(takeRecording());
    if (!recording) return;
    setState({ phase: 'idle' });
    await discardRecording(services, recording);
  });

  const finish = useAction(async () => {
    if (await saveSession()) notice.showSuccess(t('media.recorder.saved'));
    onClose();
  });

  const saveOnUnmount = useLatestCallback(() => {
    if (sessionRef.current) void finish.run();
  });
  useEffect(() => saveOnUnmount, [saveOnUnmount]);

  return { state, start, stop, discard, finish };
}
