import { FILE_MAX_BYTES, MEGABYTE } from '@class-notes/shared/limits';
import { hasPdfSignature, PDF_HEAD_BYTES } from '@class-notes/shared/pdfSignature';
import type { FileKind } from '../db/schema';
import { Refusal } from '../refusal';

const KIND_NAMES = { pdf: 'A PDF', image: 'An image', recording: 'A recording' };

export function checkFileSize(kind: FileKind, sizeBytes: number): void {
  if (sizeBytes <= FILE_MAX_BYTES[kind]) return;
  throw new Refusal('too-large', `${KIND_NAMES[kind]} can be up to ${FILE_MAX_BYTES[kind] / MEGABYTE} MB.`);
}

function checkHead(kind: FileKind, head: Uint8Array): void {
  if (kind === 'pdf' && !hasPdfSignature(head)) throw new Refusal('not-a-pdf', 'This file is not a PDF.');
}

/** Passes a file on, and refuses it as soon as it proves too large or, for a PDF, to be none. */
export async function* checkedChunks(kind: FileKind, chunks: AsyncIterable<Buffer>): AsyncGenerator<Buffer> {
  let head = Buffer.alloc(0);
  let sizeBytes = 0;
  for await (const chunk of chunks) {
    sizeBytes += chunk.length;
    checkFileSize(kind, sizeBytes);
    if (head.length < PDF_HEAD_BYTES) {
      head = Buffer.concat([head, chunk]);
      if (head.length >= PDF_HEAD_BYTES) checkHead(kind, head);
    }
    yield chunk;
  }
  checkHead(kind, head);
}
