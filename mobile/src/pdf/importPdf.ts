import { FILE_MAX_BYTES, FILE_NAME_MAX_CHARS } from '@class-notes/shared/limits';
import { hasPdfSignature, PDF_HEAD_BYTES } from '@class-notes/shared/pdfSignature';
import { addAttachment } from '../db/attachments';
import type { IncomingFile } from '../db/fileStore';
import type { Library } from '../db/library';
import { Refusal } from '../db/refusal';
import type { LocalAttachment } from '../db/tables';
import { i18n } from '../i18n';
import { formatSize } from '../i18n/format';

export const PDF_TYPE = 'application/pdf';

/** Judges the file by its content and its measured size, and stores it, or throws the cause. */
export async function importPdf(
  library: Library,
  meetingId: string,
  { name, source }: IncomingFile,
): Promise<LocalAttachment> {
  const { sizeBytes, head } = await library.files.inspect(source, PDF_HEAD_BYTES).catch(() => {
    // Such as a dropped folder, or a file that has gone since it was chosen.
    throw new Refusal('pdfUnreadable');
  });
  if (sizeBytes === 0) throw new Refusal('pdfEmpty');
  if (!hasPdfSignature(head)) throw new Refusal('pdfNotAPdf');
  if (sizeBytes > FILE_MAX_BYTES.pdf) {
    throw new Refusal('pdfTooLarge', { size: formatSize(sizeBytes), limit: formatSize(FILE_MAX_BYTES.pdf) });
  }
  // The server would refuse a record with a blank or longer name, and the file would never sync.
  const fileName = name.trim() === '' ? i18n.t('pdf.untitled') : name.slice(0, FILE_NAME_MAX_CHARS);
  return addAttachment(library, { meetingId, kind: 'pdf', fileName, mimeType: PDF_TYPE, sizeBytes }, source);
}
