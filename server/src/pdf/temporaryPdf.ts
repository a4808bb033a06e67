import { randomUUID } from 'node:crypto';
import { open, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { PdfSource } from './messages';

/** Keeps a PDF on disk while it is used. The file has no name by then, so even a crash leaves nothing behind. */
export async function withTemporaryPdf<Result>(
  chunks: AsyncIterable<Uint8Array>,
  use: (source: PdfSource) => Promise<Result>,
): Promise<Result> {
  const id = randomUUID();
  const path = join(tmpdir(), `class-notes-${id}.pdf`);
  const file = await open(path, 'wx+', 0o600);
  try {
    await rm(path);
    await writeFile(file, chunks);
    return await use({ id, fd: file.fd, sizeBytes: (await file.stat()).size });
  } finally {
    await file.close();
  }
}
