import type { IncomingFile } from '../db/fileStore';

type WatchDroppedFiles = (onFiles: (files: IncomingFile[]) => void) => () => void;

/** Phones take files through their pickers alone. */
export const watchDroppedFiles: WatchDroppedFiles = () => () => undefined;
