import { setAudioModeAsync } from 'expo-audio';

let isRecording = false;

/** On iOS a mode without `allowsRecording` stops the recorder, so the player must not set one of its own. */
export function applyAudioMode(): Promise<void> {
  return setAudioModeAsync({
    allowsRecording: isRecording,
    playsInSilentMode: true,
    interruptionMode: 'doNotMix',
    shouldPlayInBackground: false,
    shouldRouteThroughEarpiece: false,
    allowsBackgroundRecording: false,
  });
}

export function setRecordingMode(recording: boolean): Promise<void> {
  isRecording = recording;
  return applyAudioMode();
}
