import type { Readable } from 'node:stream';

/** Both ends are inclusive, as in HTTP. */
export interface ByteRange {
  start: number;
  end: number;
}

/** Holds bytes under their `storagePath`. A stored file never changes. It knows nothing of accounts. */
export interface FileStorage {
  /** Resolves once the bytes would outlive a power cut. */
  write(storagePath: string, chunks: AsyncIterable<Uint8Array>): Promise<void>;
  /** Rejects with the code ENOENT if there is no such file. */
  read(storagePath: string, range?: ByteRange): Promise<Readable>;
  readAll(storagePath: string): Promise<Buffer>;
  /** Removing what is not there is no error. */
  remove(storagePath: string): Promise<void>;
}

export const isMissingFile = (error: unknown): boolean => (error as NodeJS.ErrnoException).code === 'ENOENT';
