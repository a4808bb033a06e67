import { FILE_NAME_MAX_CHARS } from '@class-notes/shared/limits';
import { addAttachment } from '../db/attachments';
import type { IncomingFile } from '../db/fileStore';
import type { Library } from '../db/library';
import { isDiskFull, Refusal } from '../db/refusal';
import type { LocalAttachment } from '../db/tables';
import { photos } from '../platform/photos';
import type { PreparedPhoto } from '../platform/photos.types';
import { IMAGE_EXTENSION } from './imageFiles';

const EXTENSIONS = { jpeg: '.jpg', png: '.png' };

async function prepare(file: IncomingFile): Promise<PreparedPhoto> {
  try {
    return await photos.prepare(file);
  } catch (error) {
    throw error instanceof Refusal || isDiskFull(error) ? error : new Refusal('unreadableImage');
  } finally {
    // The original may say where it was taken.
    photos.discard(file.source);
  }
}

export async function importPhoto(
  library: Library,
  meetingId: string,
  file: IncomingFile,
): Promise<LocalAttachment> {
  const { source, format } = await prepare(file);
  try {
    const { sizeBytes } = await library.files.inspect(source, 0);
    const extension = EXTENSIONS[format];
    const stem = file.name.replace(IMAGE_EXTENSION, '').slice(0, FILE_NAME_MAX_CHARS - extension.length);
    const fields = { meetingId, fileName: stem + extension, mimeType: `image/${format}`, sizeBytes };
    return await addAttachment(library, { kind: 'image', ...fields }, source);
  } finally {
    photos.discard(source);
  }
}
