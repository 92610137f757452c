import { useEffect, useState } from 'react';

import { useAction, type Action } from './useAction';
import { useConfirmRecordingDiscard } from './useAudioRecorder';
import { useLocalizer } from './useLocalizer';
import { useNotice } from './useNotice';
import { useServices } from './useServices';

import { discardRecording, getStoppedRecordings, saveRecording } from '~/services/recordingService';
import type { StoppedRecording } from '~/types/audioClip';

type StoppedRecordings = {
  recordings: StoppedRecording[];
  save: Action<[StoppedRecording]>;
  discard: Action<[StoppedRecording]>;
};

/** The job's recordings whose save failed. They are read again whenever the recorder closes. */
export function useStoppedRecordings(jobId: string, isRecorderOpen: boolean): StoppedRecordings {
  const services = useServices();
  const { t } = useLocalizer();
  const { showSuccess } = useNotice();
  const confirmDiscard = useConfirmRecordingDiscard();
  const [recordings, setRecordings] = useState<StoppedRecording[]>([]);

  const { run: reload } = useAction(async () =>
    setRecordings(await getStoppedRecordings(services, jobId))
  );

  useEffect(() => {
    if (!isRecorderOpen) void reload();
  }, [isRecorderOpen, reload]);

  const save = useAction(async (recording: StoppedRecording) => {
    await saveRecording(services, recording);
    showSuccess(t('media.recorder.saved'));
    await reload();
  });

  const discard = useAction(async (recording: StoppedRecording) => {
    if (!(await confirmDiscard())) return;
    await discardRecording(services, recording);
    await reload();
  });

  return { recordings, save, discard };
}
