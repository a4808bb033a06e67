import type { Entity, RecordOf } from '@class-notes/shared/records';
import { writeAccount } from '../../src/db/accountWrite';
import type { Store } from '../../src/services';
import type { TestAccount } from './testClient';
import { newAttachment, pdfBytes } from './testRecords';

export const putRecord = <E extends Entity>(
  store: Store,
  account: TestAccount,
  entity: E,
  record: RecordOf<E>,
) => writeAccount(store, account.user.id, (write) => write.put(entity, record));

export const getRecord = <E extends Entity>(store: Store, account: TestAccount, entity: E, id: string) =>
  writeAccount(store, account.user.id, (write) => write.get(entity, id));

export async function storagePathOf(replying: Promise<Response>): Promise<string> {
  const reply = await replying;
  if (!reply.ok) throw new Error(`The upload gave ${reply.status}: ${await reply.text()}`);
  return ((await reply.json()) as { storagePath: string }).storagePath;
}

export async function download(account: Pick<TestAccount, 'get'>, storagePath: string) {
  const reply = await account.get(`/files/${storagePath}`);
  return reply.ok ? Buffer.from(await reply.arrayBuffer()) : reply.status;
}

/** An attachment's record and its file, as a device leaves them. */
export async function storeAttachment(store: Store, account: TestAccount, kind: 'pdf' | 'image' = 'image') {
  const bytes = pdfBytes();
  const record = await putRecord(
    store,
    account,
    'Attachment',
    newAttachment({ kind, sizeBytes: bytes.length }),
  );
  return { record, bytes, storagePath: await storagePathOf(account.upload(record.id, kind, bytes)) };
}
