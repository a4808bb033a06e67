import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { nameOnDisk } from './fileNames';

const KEPT_MS = 24 * 60 * 60 * 1000;

/** Another app may still be reading a shared file after the sheet has closed, so copies go a day later. */
function removeOldCopies(root: Directory): void {
  for (const folder of root.list()) {
    if (Date.now() - parseInt(folder.name, 10) > KEPT_MS) folder.delete();
  }
}

/** A place in the cache for a file of this name, in a folder of its own so that names never clash. */
export function temporaryFile(name: string): File {
  const root = new Directory(Paths.cache, 'named');
  const folder = new Directory(root, `${Date.now()}-${randomUUID()}`);
  folder.create({ intermediates: true });
  removeOldCopies(root);
  // The library's own joining leaves [ ] | ^ unescaped, and Android then rejects the URI.
  return new File(folder.uri + encodeURIComponent(nameOnDisk(name)));
}

/** Empties the cache, where pickers, the printer and uploads also leave copies. */
export function clearTemporaryFiles(): void {
  for (const entry of Paths.cache.list()) {
    try {
      entry.delete();
    } catch {
      // The system keeps folders of its own here, which the app may not remove.
    }
  }
}
