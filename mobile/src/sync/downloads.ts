import { noReply } from '../api/apiError';
import { downloadFile } from '../api/transfers';
import { findFileRecord, findUploadState, markFileHeld } from '../db/localFiles';
import { Refusal } from '../db/refusal';
import type { SyncContext } from './context';
import { withProgress } from './progress';

/** With two uploads, this leaves one of a browser's six connections for notes. */
const PARALLEL_DOWNLOADS = 3;

export interface Downloads {
  fetchFile(recordId: string): Promise<void>;
  whenIdle(): Promise<unknown>;
}

export function createDownloads(context: SyncContext, isOnline: () => boolean): Downloads {
  const { library, cancel } = context;
  const underWay = new Map<string, Promise<void>>();
  const waiting: (() => void)[] = [];
  let freeSlots = PARALLEL_DOWNLOADS;

  async function inSlot(work: () => Promise<void>): Promise<void> {
    if (freeSlots > 0) freeSlots--;
    else await new Promise<void>((resolve) => waiting.push(resolve));
    try {
      await work();
    } finally {
      // The newest request goes next: it is the one that the user has just tapped.
      const next = waiting.pop();
      if (next) next();
      else freeSlots++;
    }
  }

  async function download(id: string): Promise<void> {
    if (await library.read((sql) => findUploadState(sql, id))) return;
    const file = await library.read((sql) => findFileRecord(sql, id));
    if (!file) throw new Refusal('recordGone');
    const { storagePath } = file;
    if (!storagePath) throw new Refusal(file.expired ? 'fileExpired' : 'fileNotUploaded');
    await inSlot(async () => {
      if (cancel.aborted || !isOnline()) throw noReply();
      await withProgress(context, file, (transfer) => downloadFile(transfer, id, storagePath));
    });
    await library.write(async (tx) => {
      const isOnServer = Boolean((await findFileRecord(tx, id))?.storagePath);
      await markFileHeld(tx, id, isOnServer ? 'uploaded' : 'local');
    });
  }

  return {
    fetchFile(id) {
      const fetched = underWay.get(id) ?? download(id).finally(() => underWay.delete(id));
      underWay.set(id, fetched);
      return fetched;
    },
    whenIdle: () => Promise.allSettled([...underWay.values()]),
  };
}
