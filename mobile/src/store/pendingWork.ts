type Save = () => Promise<void>;

const saves = { note: new Set<Save>(), recording: new Set<Save>() };

/** An open editor or recorder says here how to save what it holds. Gives the call that withdraws it. */
export function registerPendingWork(kind: keyof typeof saves, save: Save): () => void {
  saves[kind].add(save);
  return () => void saves[kind].delete(save);
}

/** Saves open notes, and leaves a recording running. */
export async function saveOpenNotes(): Promise<void> {
  await Promise.all([...saves.note].map((save) => save()));
}

/** Ends a recording and saves open notes, before the app reloads or signs out. */
export async function saveAllWork(): Promise<void> {
  await Promise.all([...saves.recording].map((save) => save()));
  await saveOpenNotes();
}
