import type { Attachment, Entity, RecordOf } from '@class-notes/shared/records';
import { accountDeleted } from '../refusal';
import type { Store } from '../services';
import type { Db, FileKind } from './schema';

type FileEntity = 'Attachment' | 'Recording';
type AnyRecord = RecordOf<Entity>;
/** The fields of an attachment or recording that only the server sets. */
type FileFields = Pick<Attachment, 'storagePath' | 'expired' | 'pdfText' | 'pageCount' | 'textState'>;

export const NO_TEXT = { pdfText: null, pageCount: null, textState: null } as const;
export const entityOfKind = (kind: FileKind): FileEntity =>
  kind === 'recording' ? 'Recording' : 'Attachment';

function parentIdOf(record: AnyRecord): string | null {
  if ('subjectId' in record) return record.subjectId;
  return 'meetingId' in record ? record.meetingId : null;
}

/** One user's records, inside a transaction that no other write of that user overlaps. */
export class AccountWrite {
  queuedTextJob = false;

  constructor(
    /** Use this, never `services.db`, which on SQLite would wait for this very transaction. */
    readonly db: Db,
    readonly userId: string,
    readonly now: number,
    /** Stored with the user when the transaction ends. */
    readonly totals: { lastStamp: number; usedBytes: number },
  ) {}

  async get<E extends Entity>(entity: E, id: string): Promise<RecordOf<E> | undefined> {
    const row = await this.db
      .selectFrom('records')
      .select('body')
      .where((is) => is.and({ userId: this.userId, entity, id }))
      .executeTakeFirst();
    return row && (JSON.parse(row.body) as RecordOf<E>);
  }

  /** The records of this entity under a parent, deleted ones too. Subjects have the parent `null`. */
  async childrenOf<E extends Entity>(parentId: string | null, entity: E): Promise<RecordOf<E>[]> {
    const rows = await this.db
      .selectFrom('records')
      .select('body')
      .where((is) => is.and({ userId: this.userId, entity, parentId }))
      .execute();
    return rows.map(({ body }) => JSON.parse(body) as RecordOf<E>);
  }

  /**
   * Stores a record under the next stamp and returns it as stored. Whatever the record says, `userId`
   * and the file fields keep the server's values.
   */
  async put<E extends Entity>(entity: E, record: RecordOf<E>): Promise<RecordOf<E>> {
    const fileFields =
      entity === 'Attachment' || entity === 'Recording' ? await this.fileFieldsOf(entity, record.id) : {};
    const stored = { ...record, ...fileFields, userId: this.userId };
    await this.store(entity, stored);
    return stored;
  }

  /** Moves only the stamp, not `updatedAt`. Does nothing if the record has not arrived. */
  async setFileFields(entity: FileEntity, id: string, fields: Partial<FileFields>): Promise<void> {
    const record = await this.get(entity, id);
    if (record) await this.store(entity, { ...record, ...fields });
  }

  async queueTextJob(recordId: string, storagePath: string): Promise<void> {
    await this.db
      .insertInto('textJobs')
      .values({
        userId: this.userId,
        recordId,
        storagePath,
        queuedAt: this.now,
        claimedUntil: 0,
        attempts: 0,
      })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    this.queuedTextJob = true;
  }

  private async fileFieldsOf(entity: FileEntity, id: string): Promise<Partial<FileFields>> {
    const previous = (await this.get(entity, id)) ?? (await this.adoptEarlyUpload(entity, id));
    const { storagePath, expired, pdfText, pageCount, textState } = { ...NO_TEXT, ...previous };
    return { storagePath, expired, ...(entity === 'Attachment' && { pdfText, pageCount, textState }) };
  }

  /** A file may arrive before its record. */
  private async adoptEarlyUpload(
    entity: FileEntity,
    recordId: string,
  ): Promise<Pick<FileFields, 'storagePath' | 'expired'>> {
    const file = await this.db
      .selectFrom('files')
      .select(['kind', 'storagePath'])
      .where((is) => is.and({ userId: this.userId, recordId }))
      .executeTakeFirst();
    if (!file || entityOfKind(file.kind) !== entity) return { storagePath: null, expired: false };
    if (file.kind === 'pdf') await this.queueTextJob(recordId, file.storagePath);
    return { storagePath: file.storagePath, expired: false };
  }

  private async store(entity: Entity, record: AnyRecord): Promise<void> {
    const key = { userId: this.userId, entity, id: record.id };
    const previous = await this.db
      .selectFrom('records')
      .select(['deletedAt', 'bodyBytes'])
      .where((is) => is.and(key))
      .executeTakeFirst();
    const body = JSON.stringify(record);
    const row = {
      parentId: parentIdOf(record),
      stamp: Math.max(this.now, this.totals.lastStamp + 1),
      deletedAt: 'deleted' in record && record.deleted ? (previous?.deletedAt ?? this.now) : null,
      expiring: Number('expired' in record && record.deleted && !record.expired),
      bodyBytes: Buffer.byteLength(body),
      body,
    };
    const statement = previous
      ? this.db
          .updateTable('records')
          .set(row)
          .where((is) => is.and(key))
      : this.db.insertInto('records').values({ ...key, ...row });
    await statement.execute();
    this.totals.lastStamp = row.stamp;
    this.totals.usedBytes += row.bodyBytes - (previous?.bodyBytes ?? 0);
  }
}

/** The only way to change a user's records or files. Throws `account-deleted` if the user is gone. */
export async function writeAccount<Result>(
  { db, now, events }: Store,
  userId: string,
  change: (write: AccountWrite) => Promise<Result>,
): Promise<Result> {
  const { result, write } = await db.transaction().execute(async (transaction) => {
    const user = transaction.updateTable('users').where('id', '=', userId);
    // An update as the first statement takes the lock: the user's row on PostgreSQL, the file on SQLite.
    const before = await user
      .set((row) => ({ lastStamp: row.ref('lastStamp') }))
      .returning(['lastStamp', 'usedBytes'])
      .executeTakeFirst();
    if (!before) throw accountDeleted();

    const write = new AccountWrite(transaction, userId, now(), before);
    const result = await change(write);
    await user.set(write.totals).execute();
    return { result, write };
  });
  if (write.queuedTextJob) events.emit('textJobQueued');
  return result;
}
