import { listFileStandings, markFileHeld, forgetFile } from '../db/localFiles';
import type { Library } from '../db/library';
import type { SyncContext } from './context';

const SECOND_SWEEP_MS = 60_000;
const SWEEP_INTERVAL_MS = 60 * 60_000;
/** A recording in progress keeps its audio under `<recording id>.part-<number>`. */
const PART_MARK = '.part-';

/**
 * Makes the file store and the database agree, and returns the files that nothing accounts for. Those
 * go only if the previous sweep found them too, since an import stores its bytes before its record.
 */
async function sweep(library: Library, earlierStrays: Set<string>): Promise<Set<string>> {
  const { files } = library;
  const before = await library.read(listFileStandings);
  const stored = new Set(await files.list());
  const wasHeld = new Set(before.filter(({ held }) => held).map(({ id }) => id));

  const { spent, known } = await library.write(async (tx) => {
    const standings = await listFileStandings(tx);
    const spent: string[] = [];
    for (const { id, held, onServer, purged } of standings) {
      if (purged && stored.has(id)) spent.push(id);
      if (held && (purged || (wasHeld.has(id) && !stored.has(id)))) await forgetFile(tx, id);
      else if (!held && !purged && stored.has(id))
        await markFileHeld(tx, id, onServer ? 'uploaded' : 'local');
    }
    return { spent, known: new Set(standings.map(({ id }) => id)) };
  });

  const recording = new Set([...stored].filter((id) => id.includes(PART_MARK)).map((id) => id.split('.')[0]));
  const strays = [...stored].filter((id) => !known.has(id) && !recording.has(id.split('.')[0]));
  for (const id of [...spent, ...strays.filter((id) => earlierStrays.has(id))]) await files.remove(id);
  return new Set(strays);
}

export function startSweeping(
  { library, timers, cancel }: SyncContext,
  onError: (error: unknown) => void,
): { whenIdle(): Promise<void> } {
  let strays = new Set<string>();
  let running: Promise<void>;
  let stopTimer: (() => void) | undefined;
  cancel.addEventListener('abort', () => stopTimer?.());

  function run(nextInMs: number): void {
    running = sweep(library, strays)
      .then((found) => void (strays = found), onError)
      .then(() => {
        if (!cancel.aborted) stopTimer = timers.after(nextInMs, () => run(SWEEP_INTERVAL_MS));
      });
  }

  run(SECOND_SWEEP_MS);
  return { whenIdle: () => running };
}
