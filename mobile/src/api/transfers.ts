import type { FILE_MAX_BYTES } from '@class-notes/shared/limits';
import { z } from 'zod';
import type { FileStore, TransferReply, TransferRequest } from '../db/fileStore';
import { isDiskFull } from '../db/refusal';
import type { ApiClient } from './apiClient';
import { errorOfReply, noReply } from './apiError';
import { guardAgainstStall, type Timers } from './stallGuard';

/** Long enough for the network's buffers to drain and the server to flush a large file to disk. */
const TRANSFER_STALL_MS = 60_000;
const uploadReplySchema = z.object({ storagePath: z.string() });

export interface Transfer {
  api: ApiClient;
  files: FileStore;
  timers: Timers;
  cancel: AbortSignal;
  onProgress(doneBytes: number, totalBytes: number): void;
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

async function send(
  transfer: Transfer,
  path: string,
  move: (request: TransferRequest) => Promise<TransferReply>,
): Promise<unknown> {
  const { status, body } = await guardAgainstStall(
    { ...transfer, stallMs: TRANSFER_STALL_MS },
    (signal, keepAlive) =>
      move({
        ...transfer.api.addressOf(path),
        signal,
        onProgress(doneBytes, totalBytes) {
          keepAlive();
          transfer.onProgress(doneBytes, totalBytes);
        },
      }),
  ).catch((error: Error) => Promise.reject(isDiskFull(error) ? error : noReply()));
  if (status !== 200) throw errorOfReply(status, parseJson(body));
  return parseJson(body);
}

/** Gives the file's storage path. */
export async function uploadFile(
  transfer: Transfer,
  recordId: string,
  kind: keyof typeof FILE_MAX_BYTES,
): Promise<string> {
  const body = await send(transfer, '/files', (request) =>
    transfer.files.upload(recordId, { recordId, kind }, request),
  );
  const reply = uploadReplySchema.safeParse(body);
  if (!reply.success) throw errorOfReply(200, body);
  return reply.data.storagePath;
}

export async function downloadFile(transfer: Transfer, recordId: string, storagePath: string): Promise<void> {
  await send(transfer, `/files/${encodeURIComponent(storagePath)}`, (request) =>
    transfer.files.download(recordId, request),
  );
}
