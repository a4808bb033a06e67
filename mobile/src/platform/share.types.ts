import type { FileSource } from '../db/fileStore';

/** Stored bytes or a text, to be handed over as a file. `name` includes the extension. */
export type SharedFile = { name: string; mimeType: string } & ({ source: FileSource } | { text: string });
