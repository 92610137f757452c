import { setAudioModeAsync } from 'expo-audio';

/** iOS resets every omitted field, so each call passes the whole mode. */
export function setAudioMode(mode: 'recording' | 'playback'): Promise<void> {
  return setAudioModeAsync({
    allowsRecording: mode === 'recording',
    playsInSilentMode: true,
    interruptionMode: 'doNotMix',
    shouldPlayInBackground: false,
    shouldRouteThroughEarpiece: false,
  });
}
