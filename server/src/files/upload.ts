import { randomUUID } from 'node:crypto';
import { MEGABYTE } from '@class-notes/shared/limits';
import { recordIdSchema } from '@class-notes/shared/records';
import type { Multipart } from '@fastify/multipart';
import { z } from 'zod';
import { storageUsedBy } from '../auth/accounts';
import { type AccountWrite, entityOfKind, writeAccount } from '../db/accountWrite';
import type { Db, FileKind } from '../db/schema';
import { DAY_MS, HOUR_MS } from '../durations';
import { Refusal } from '../refusal';
import type { Services } from '../services';
import { checkedChunks, checkFileSize } from './checkedChunks';
import { removeLooseFile } from './looseFiles';

export const uploadFieldsSchema = z.object({
  recordId: recordIdSchema,
  kind: z.enum(['image', 'pdf', 'recording']),
});
type UploadFields = z.output<typeof uploadFieldsSchema>;

/** More than a form's boundaries, headers and fields add to its file. */
const FORM_OVERHEAD_BYTES = 64 * 1024;

const incomplete = (): Refusal =>
  new Refusal('invalid-request', 'An upload needs a recordId, a kind (image, pdf or recording) and a file.');
const otherKind = (): Refusal => new Refusal('invalid-request', 'This record is another kind of file.');

function checkRoom({ config }: Services, neededBytes: number): void {
  if (neededBytes <= config.storageCapBytes) return;
  const cap = `${(config.storageCapBytes / MEGABYTE).toLocaleString('en')} MB`;
  throw new Refusal('storage-cap', `This file does not fit in your account's ${cap} of storage.`);
}

async function storedPathOf(
  db: Db,
  userId: string,
  { recordId, kind }: UploadFields,
): Promise<string | undefined> {
  const file = await db
    .selectFrom('files')
    .select(['kind', 'storagePath'])
    .where((is) => is.and({ userId, recordId }))
    .executeTakeFirst();
  if (file && file.kind !== kind) throw otherKind();
  return file?.storagePath;
}

async function kindOfRecord(write: AccountWrite, recordId: string): Promise<FileKind | undefined> {
  const attachment = await write.get('Attachment', recordId);
  return attachment?.kind ?? ((await write.get('Recording', recordId)) && 'recording');
}

/** One `POST /files`. The bytes are loose until they are safely stored and a transaction gives them an owner. */
class Upload {
  private readonly storagePath = randomUUID();
  private isLoose = false;
  private sizeBytes = 0;

  constructor(
    private readonly services: Services,
    private readonly userId: string,
  ) {}

  /** Refuses by the declared length what could not pass, before any of it is stored. */
  async admit(fields: UploadFields, bodyBytes: number): Promise<void> {
    const { db } = this.services;
    const leastBytes = Math.max(0, bodyBytes - FORM_OVERHEAD_BYTES);
    checkFileSize(fields.kind, leastBytes);
    if (await storedPathOf(db, this.userId, fields)) return;
    checkRoom(this.services, (await storageUsedBy(db, this.userId)) + leastBytes);
  }

  async write(kind: FileKind, chunks: AsyncIterable<Buffer>): Promise<void> {
    const { db, files, now } = this.services;
    await db
      .insertInto('looseFiles')
      .values({ storagePath: this.storagePath, removeAt: now() + DAY_MS })
      .execute();
    this.isLoose = true;
    await files.write(this.storagePath, this.measured(kind, chunks));
  }

  /** For a form that names the kind only after the file. */
  async recheck(kind: FileKind): Promise<void> {
    const chunks = this.measured(kind, await this.services.files.read(this.storagePath));
    while (!(await chunks.next()).done);
  }

  /** The first upload for a record wins, and a later one gets the same answer. */
  confirm(fields: UploadFields): Promise<string> {
    const { userId, storagePath, sizeBytes } = this;
    const { recordId, kind } = fields;
    return writeAccount(this.services, userId, async (write) => {
      const earlier = await storedPathOf(write.db, userId, fields);
      if (earlier) return earlier;
      const recordKind = await kindOfRecord(write, recordId);
      if (recordKind && recordKind !== kind) throw otherKind();
      checkRoom(this.services, write.totals.usedBytes + sizeBytes);

      const { numDeletedRows } = await write.db
        .deleteFrom('looseFiles')
        .where('storagePath', '=', storagePath)
        .where('removeAt', '>', write.now + HOUR_MS)
        .executeTakeFirstOrThrow();
      if (!numDeletedRows) throw new Refusal('unavailable', 'The upload took too long. Try again.');

      const file = { userId, recordId, kind, storagePath, sizeBytes, storedAt: write.now };
      await write.db.insertInto('files').values(file).execute();
      write.totals.usedBytes += sizeBytes;
      await write.setFileFields(entityOfKind(kind), recordId, { storagePath, expired: false });
      if (recordKind === 'pdf') await write.queueTextJob(recordId, storagePath);
      // From here the commit may succeed even if it seems to fail, so only the purge may remove the bytes.
      this.isLoose = false;
      return storagePath;
    });
  }

  /** What this fails to remove, the purge removes. */
  async discardIfLoose(): Promise<void> {
    if (this.isLoose) await removeLooseFile(this.services, this.storagePath).catch(() => {});
  }

  private async *measured(kind: FileKind, chunks: AsyncIterable<Buffer>): AsyncGenerator<Buffer> {
    this.sizeBytes = 0;
    for await (const chunk of checkedChunks(kind, chunks)) {
      this.sizeBytes += chunk.length;
      yield chunk;
    }
  }
}

/** Streams a form's file to storage, and returns its `storagePath` once it is safely there. */
export async function receiveUpload(
  services: Services,
  userId: string,
  form: { parts: AsyncIterable<Multipart>; bodyBytes: number },
): Promise<string> {
  const upload = new Upload(services, userId);
  const given = new Map<string, unknown>();
  const readFields = (): UploadFields | undefined =>
    uploadFieldsSchema.safeParse(Object.fromEntries(given)).data;
  let checkedKind: FileKind | undefined;
  try {
    for await (const part of form.parts) {
      if (part.type === 'field') given.set(part.fieldname, part.value);
      else if (part.fieldname !== 'file') throw incomplete();
      else {
        const fields = readFields();
        if (fields) await upload.admit(fields, form.bodyBytes);
        // Until the kind is known, the largest limit holds.
        checkedKind = fields?.kind ?? 'recording';
        await upload.write(checkedKind, part.file);
      }
    }
    const fields = readFields();
    if (!fields || !checkedKind) throw incomplete();
    if (fields.kind !== checkedKind) await upload.recheck(fields.kind);
    return await upload.confirm(fields);
  } finally {
    await upload.discardIfLoose();
  }
}
