import type { NoteSave } from '../db/noteSaves';
import type { ParkedSaves } from './parkedSaves.types';

const prefixOf = (userId: string): string => `parked-save:${userId}:`;

export const parkedSaves: ParkedSaves = {
  parkOnExit(userId, prepare) {
    function park(): void {
      const save = prepare();
      if (save) localStorage.setItem(prefixOf(userId) + crypto.randomUUID(), JSON.stringify(save));
    }
    window.addEventListener('pagehide', park);
    return () => window.removeEventListener('pagehide', park);
  },
  async replay(userId, commit) {
    for (const [key, json] of Object.entries<string>(localStorage)) {
      if (!key.startsWith(prefixOf(userId))) continue;
      await commit(JSON.parse(json) as NoteSave);
      localStorage.removeItem(key);
    }
  },
};
