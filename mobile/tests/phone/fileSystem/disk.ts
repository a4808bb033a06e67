import { mkdirSync, mkdtempSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { randomUUID } from 'node:crypto';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { pathToFileURL } from 'node:url';

const root = mkdtempSync(join(tmpdir(), 'class-notes-phone-'));
let container = join(root, randomUUID());

function folder(name) {
  mkdirSync(join(container, name), { recursive: true });
  return join(container, name);
}

/** The phone's storage, in a temporary folder. */
export const disk = {
  /** While true, whatever needs more space fails. */
  isFull: false,
  documents: () => folder('Documents'),
  cache: () => folder('Caches'),
  /** Puts a file in the cache, as pickers and recorders do, and gives its URI. */
  putInCache(bytes, path = randomUUID()) {
    const file = join(disk.cache(), path);
    mkdirSync(dirname(file), { recursive: true });
    writeFileSync(file, bytes);
    return pathToFileURL(file).href;
  },
  /** What iOS does when the app is updated. */
  moveContainer() {
    const moved = join(root, randomUUID());
    renameSync(container, moved);
    container = moved;
  },
  requireSpace() {
    if (disk.isFull) throw new Error('write failed: ENOSPC (No space left on device)');
  },
  erase() {
    disk.isFull = false;
    rmSync(root, { recursive: true, force: true });
  },
};
