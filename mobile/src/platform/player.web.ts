import type { FileSource } from '../db/fileStore';
import { Refusal } from '../db/refusal';
import type { Player, PlayerListener } from './player.types';

export function openPlayer(source: FileSource, listener: PlayerListener): Promise<Player> {
  const url = URL.createObjectURL(new Blob([source], { type: 'audio/mp4' }));
  const audio = new Audio(url);
  const open = new AbortController();
  const on = (event: keyof HTMLMediaElementEventMap, handle: () => void): void =>
    audio.addEventListener(event, handle, { signal: open.signal });

  const player: Player = {
    // A pause, or Safari's wish for a fresh tap, rejects the call and leaves the Play button showing.
    play: () => audio.play().catch(() => undefined),
    pause: () => audio.pause(),
    seek(positionMs) {
      audio.currentTime = positionMs / 1000;
      return Promise.resolve();
    },
    close() {
      open.abort();
      audio.removeAttribute('src');
      audio.load();
      URL.revokeObjectURL(url);
    },
  };

  for (const event of ['play', 'pause', 'timeupdate'] as const) {
    on(event, () => listener.onProgress({ isPlaying: !audio.paused, positionMs: audio.currentTime * 1000 }));
  }
  on('ended', () => listener.onEnded());
  return new Promise((resolve, reject) => {
    on('loadedmetadata', () => resolve(player));
    on('error', () => {
      if (audio.readyState > HTMLMediaElement.HAVE_NOTHING) return listener.onFailed();
      player.close();
      reject(new Refusal('unplayable'));
    });
  });
}
