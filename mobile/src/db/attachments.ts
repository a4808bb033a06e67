import { MEETING_MAX_ATTACHMENTS } from '@class-notes/shared/limits';
import { fileNameSchema } from '@class-notes/shared/records';
import type { FileSource } from './fileStore';
import type { Library } from './library';
import { markFileHeld, type UploadState } from './localFiles';
import { amendRecord, commitEdit, freshFields } from './records';
import { Refusal } from './refusal';
import { firstRow, type Sql } from './sql';
import { selectRows, type LocalAttachment } from './tables';

export type NewAttachment = Pick<
  LocalAttachment,
  'meetingId' | 'kind' | 'fileName' | 'mimeType' | 'sizeBytes'
>;

/** `uploadState` is null while this device lacks the bytes. */
export type AttachmentOnDevice = LocalAttachment & { uploadState: UploadState | null };

const WITH_UPLOAD_STATE = `
  SELECT attachments.*, uploadState FROM attachments LEFT JOIN local_files ON recordId = id`;

/** A meeting's live attachments, oldest first. */
export function listAttachments(sql: Sql, meetingId: string): Promise<AttachmentOnDevice[]> {
  return selectRows(sql, `${WITH_UPLOAD_STATE} WHERE meetingId = ? AND deleted = 0 ORDER BY createdAt, id`, [
    meetingId,
  ]);
}

export async function findAttachment(sql: Sql, id: string): Promise<AttachmentOnDevice | null> {
  const [attachment] = await selectRows<AttachmentOnDevice>(sql, `${WITH_UPLOAD_STATE} WHERE id = ?`, [id]);
  return attachment ?? null;
}

async function requireRoom(sql: Sql, meetingId: string): Promise<void> {
  const statement = 'SELECT count(*) AS held FROM attachments WHERE meetingId = ? AND deleted = 0';
  const row = await firstRow<{ held: number }>(sql, statement, [meetingId]);
  if (row && row.held >= MEETING_MAX_ATTACHMENTS) {
    throw new Refusal('tooManyAttachments', { limit: MEETING_MAX_ATTACHMENTS });
  }
}

/** The bytes go in before the record, so a crash leaves a whole attachment or none. */
async function createAttachment(
  library: Library,
  attachment: NewAttachment,
  storeBytes: (id: string) => Promise<void>,
): Promise<LocalAttachment> {
  await library.read((sql) => requireRoom(sql, attachment.meetingId));
  const fields = freshFields(library);
  await storeBytes(fields.id);
  try {
    return await library.write(async (tx) => {
      await requireRoom(tx, attachment.meetingId);
      await markFileHeld(tx, fields.id, 'local');
      const serverFields = { storagePath: null, expired: false, pageCount: null, textState: null };
      return commitEdit(tx, 'Attachment', { ...fields, ...attachment, ...serverFields });
    });
  } catch (error) {
    await library.files.remove(fields.id);
    throw error;
  }
}

export function addAttachment(
  library: Library,
  attachment: NewAttachment,
  source: FileSource,
): Promise<LocalAttachment> {
  return createAttachment(library, attachment, (id) => library.files.adopt(id, source));
}

/** The file store must hold the original's bytes. */
export function copyAttachment(
  library: Library,
  original: LocalAttachment,
  meetingId: string,
): Promise<LocalAttachment> {
  const { kind, fileName, mimeType, sizeBytes } = original;
  const copy = { meetingId, kind, fileName, mimeType, sizeBytes };
  return createAttachment(library, copy, (id) => library.files.copy(original.id, id));
}

export async function renameAttachment(library: Library, id: string, fileName: string): Promise<void> {
  await library.write((tx) =>
    amendRecord(tx, 'Attachment', id, { fileName: fileNameSchema.parse(fileName) }),
  );
}
