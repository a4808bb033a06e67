import { listAttachments, type AttachmentOnDevice } from '../db/attachments';
import type { Library } from '../db/library';
import { requireRecord } from '../db/records';
import type { Sql } from '../db/sql';
import { selectRecords } from '../db/tables';
import { renderMeetingPage, type MeetingContents, type PageWording } from './meetingPage';

const IMAGES_AT_ONCE = 4;

export interface MeetingExport {
  fileName: string;
  html: string;
  /** How many images could not be had. The page names each in its place. */
  missingImages: number;
}

async function readContents(
  sql: Sql,
  meetingId: string,
): Promise<MeetingContents & { attachments: AttachmentOnDevice[] }> {
  const meeting = await requireRecord(sql, 'Meeting', meetingId);
  const [note] = await selectRecords(sql, 'Note', 'meetingId = ?', [meetingId]);
  return {
    meeting,
    subjectName: (await requireRecord(sql, 'Subject', meeting.subjectId)).name,
    contentHtml: note?.contentHtml ?? '',
    attachments: await listAttachments(sql, meetingId),
    recordings: await selectRecords(sql, 'Recording', 'meetingId = ? AND deleted = 0 ORDER BY createdAt', [
      meetingId,
    ]),
  };
}

/** The type goes into the page as it is, and another device wrote it. */
function photoType(mimeType: string): string {
  return /^image\/(png|gif|webp)$/.test(mimeType) ? mimeType : 'image/jpeg';
}

export async function exportMeeting(
  library: Library,
  meetingId: string,
  { fetchFile, wording }: { fetchFile: (id: string) => Promise<void>; wording: PageWording },
): Promise<MeetingExport> {
  const contents = await library.read((sql) => readContents(sql, meetingId));
  const attachments: AttachmentOnDevice[] = contents.attachments;
  const images = attachments.filter(({ kind }) => kind === 'image');
  const imageUris = new Map<string, string>();

  async function embed({ id, mimeType, uploadState }: AttachmentOnDevice): Promise<void> {
    if (uploadState === null) await fetchFile(id);
    imageUris.set(id, await library.files.dataUri(id, photoType(mimeType)));
  }
  for (let first = 0; first < images.length; first += IMAGES_AT_ONCE) {
    await Promise.allSettled(images.slice(first, first + IMAGES_AT_ONCE).map(embed));
  }

  return {
    fileName: `${contents.subjectName} - ${contents.meeting.title}.html`,
    html: renderMeetingPage(contents, imageUris, wording),
    missingImages: images.length - imageUris.size,
  };
}
