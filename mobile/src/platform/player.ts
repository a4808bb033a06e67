import { createAudioPlayer } from 'expo-audio';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import type { FileSource } from '../db/fileStore';
import { Refusal } from '../db/refusal';
import { applyAudioMode } from './audioSession';
import type { Player, PlayerListener } from './player.types';
import { temporaryFile } from './temporaryFiles';

const PROGRESS_INTERVAL_MS = 250;

export async function openPlayer(source: FileSource, listener: PlayerListener): Promise<Player> {
  // iOS tells a file's type by its extension, and stored files have none.
  const namedCopy = Platform.OS === 'ios' ? temporaryFile('recording.m4a') : null;
  if (namedCopy) await new File(source as string).copy(namedCopy);
  await applyAudioMode();
  // Ending the audio session on a pause would also end a recording in progress.
  const native = createAudioPlayer(namedCopy?.uri ?? (source as string), {
    updateInterval: PROGRESS_INTERVAL_MS,
    keepAudioSessionActive: true,
  });

  return new Promise((resolve, reject) => {
    let hasLoaded = false;
    const player: Player = {
      play: () => Promise.resolve().then(() => native.play()),
      pause: () => native.pause(),
      // With no tolerance given, iOS may land anywhere.
      seek: (positionMs) => native.seekTo(positionMs / 1000, 0, 0),
      close() {
        subscription.remove();
        native.pause();
        native.remove();
        native.release();
        if (namedCopy?.exists) namedCopy.delete();
      },
    };
    const noteLoaded = (): void => {
      hasLoaded = true;
      resolve(player);
    };
    const subscription = native.addListener('playbackStatusUpdate', (status) => {
      if (status.error && !hasLoaded) {
        player.close();
        reject(new Refusal('unplayable'));
      } else if (status.error) listener.onFailed();
      else if (status.didJustFinish) listener.onEnded();
      else if (hasLoaded)
        listener.onProgress({ isPlaying: status.playing, positionMs: status.currentTime * 1000 });
      else if (status.isLoaded) noteLoaded();
    });
    if (native.isLoaded) noteLoaded();
  });
}
