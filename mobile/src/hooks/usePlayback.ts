import type { AudioMark } from '@class-notes/shared/records';
import { useEffect, useState } from 'react';
import { Refusal } from '../db/refusal';
import { describeError } from '../i18n/describeError';
import { openPlayer } from '../platform/player';
import type { Player } from '../platform/player.types';
import { useOpenAccount } from './useLibrary';

interface Playback {
  /** Null while the recording is being fetched and opened, and after a failure. */
  player: Player | null;
  isPlaying: boolean;
  positionMs: number;
  error: string | null;
}

const waitingFor = (request: AudioMark | null): Playback => ({
  player: null,
  isPlaying: false,
  positionMs: request?.offsetMs ?? 0,
  error: null,
});

/** Downloads the recording if need be, and plays from the mark. Each new request object starts anew. */
export function usePlayback(request: AudioMark | null): Playback {
  const { library, sync } = useOpenAccount();
  const [latest, setLatest] = useState<{ request: AudioMark; playback: Playback }>();

  useEffect(() => {
    if (!request) return;
    let playback = waitingFor(request);
    let opened: Player | undefined;
    let isWanted = true;

    const update = (change: Partial<Playback>): void => {
      playback = { ...playback, ...change };
      if (isWanted) setLatest({ request, playback });
    };
    const fail = (error: unknown): void =>
      update({ player: null, isPlaying: false, error: describeError(error) });

    const start = async (): Promise<void> => {
      await sync.fetchFile(request.recordingId);
      const player = await openPlayer(await library.files.open(request.recordingId), {
        onProgress: (progress) => playback.player && update(progress),
        onEnded() {
          player.pause();
          update({ isPlaying: false, positionMs: 0 });
          player.seek(0).catch(fail);
        },
        onFailed: () => fail(new Refusal('unplayable')),
      });
      if (!isWanted) return player.close();
      opened = player;
      await player.seek(request.offsetMs);
      if (!isWanted) return;
      update({ player });
      await player.play();
    };
    start().catch(fail);

    return () => {
      isWanted = false;
      opened?.close();
    };
  }, [library, sync, request]);

  return latest?.request === request ? latest.playback : waitingFor(request);
}
