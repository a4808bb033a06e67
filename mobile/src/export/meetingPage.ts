import type { Meeting, Recording } from '@class-notes/shared/records';
import { escapeUTF8 } from 'entities/escape';
import type { LocalAttachment } from '../db/tables';
import { cleanNote } from './cleanNote';
import { PAGE_STYLE } from './pageStyle';

export interface MeetingContents {
  meeting: Meeting;
  subjectName: string;
  contentHtml: string;
  attachments: LocalAttachment[];
  recordings: Recording[];
}

export interface PageWording {
  language: string;
  conflictedCopy: string;
  pdfsHeading: string;
  recordingsHeading: string;
  pdfCard(fileName: string): string;
  missingImage(fileName: string): string;
  when(meeting: Meeting): string;
  duration(durationMs: number): string;
}

const CONTENT_POLICY = "default-src 'none'; img-src data:; style-src 'unsafe-inline'";

function listSection(heading: string, items: string[]): string {
  if (items.length === 0) return '';
  return `<h2>${escapeUTF8(heading)}</h2><ul>${items.map((item) => `<li>${item}</li>`).join('')}</ul>`;
}

/** One page that needs no other file. `imageUris` holds a data URI for each image whose bytes are at hand. */
export function renderMeetingPage(
  { meeting, subjectName, contentHtml, attachments, recordings }: MeetingContents,
  imageUris: Map<string, string>,
  wording: PageWording,
): string {
  const byId = new Map(attachments.map((attachment) => [attachment.id, attachment]));
  const shownIds = new Set<string>();

  function attachmentHtml(id: string): string {
    const attachment = byId.get(id);
    if (!attachment) return '';
    shownIds.add(id);
    const { kind, fileName } = attachment;
    const uri = imageUris.get(id);
    if (uri) return `<img alt="${escapeUTF8(fileName)}" src="${uri}">`;
    const label = kind === 'pdf' ? wording.pdfCard(fileName) : wording.missingImage(fileName);
    return `<p class="file">${escapeUTF8(label)}</p>`;
  }

  const note = cleanNote(contentHtml, { conflictLabel: wording.conflictedCopy, attachmentHtml });
  const imagesBelow = attachments
    .filter(({ id, kind }) => kind === 'image' && !shownIds.has(id))
    .map(({ id }) => attachmentHtml(id));
  const pdfItems = attachments
    .filter(({ kind }) => kind === 'pdf')
    .map(({ fileName }) => escapeUTF8(fileName));
  const recordingItems = recordings.map(
    ({ title, durationMs }) =>
      `${escapeUTF8(title)} <span>(${escapeUTF8(wording.duration(durationMs))})</span>`,
  );
  const title = escapeUTF8(meeting.title);

  return `<!doctype html>
<html lang="${escapeUTF8(wording.language)}">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_POLICY}">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title}</title>
<style>${PAGE_STYLE}</style>
</head>
<body>
<header><h1>${title}</h1><p>${escapeUTF8(subjectName)}</p><p>${escapeUTF8(wording.when(meeting))}</p></header>
<main>${note}${imagesBelow.join('')}</main>
<footer>${listSection(wording.pdfsHeading, pdfItems)}${listSection(wording.recordingsHeading, recordingItems)}</footer>
</body>
</html>
`;
}
