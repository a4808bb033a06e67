import { v5 as uuidFromName } from 'uuid';
import { NOTE_MAX_BYTES } from '../limits';

/** Every device derives the same id, so a meeting never gets two notes. */
export const noteIdFor = (meetingId: string): string => uuidFromName(meetingId, uuidFromName.URL);

const UTF8_MAX_BYTES_PER_UNIT = 3;

export function exceedsNoteLimit(contentHtml: string): boolean {
  if (contentHtml.length * UTF8_MAX_BYTES_PER_UNIT <= NOTE_MAX_BYTES) return false;
  return contentHtml.length > NOTE_MAX_BYTES || new TextEncoder().encode(contentHtml).length > NOTE_MAX_BYTES;
}
