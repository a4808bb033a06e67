import type { FileSource } from './fileStore';
import type { Library } from './library';
import { markFileHeld } from './localFiles';
import { commitEdit, freshFields } from './records';
import { firstRow, type Sql } from './sql';
import { findRecord } from './tables';

/** A recording in the making. Its audio goes to the file store part by part, so a crash keeps it. */
export interface RecordingDraft {
  /** The id that the Recording will have. */
  id: string;
  meetingId: string;
  title: string;
  createdAt: string;
  /** The file that a phone's recorder was last writing, which joins the store only once it is closed. */
  openPartPath: string | null;
}

export interface JoinedAudio {
  source: FileSource;
  durationMs: number;
}

/** The device's side of turning a draft into a Recording. */
export interface PartJoiner {
  findOpenPart(path: string): FileSource | null;
  /** Gives one seekable MP4, or null if the parts hold no audio. */
  joinParts(parts: FileSource[]): Promise<JoinedAudio | null>;
}

const partPrefix = (draftId: string): string => `${draftId}.part-`;

export function listRecordingDrafts(sql: Sql): Promise<RecordingDraft[]> {
  return sql.all('SELECT * FROM recording_drafts ORDER BY createdAt');
}

/** `titleOf` is given the recording's number within its meeting. */
export function createRecordingDraft(
  library: Library,
  meetingId: string,
  titleOf: (position: number) => string,
): Promise<RecordingDraft> {
  return library.write(async (tx) => {
    const statement = 'SELECT count(*) AS made FROM recordings WHERE meetingId = ?';
    const title = titleOf(((await firstRow<{ made: number }>(tx, statement, [meetingId]))?.made ?? 0) + 1);
    const { id, createdAt } = freshFields(tx);
    await tx.run('INSERT INTO recording_drafts VALUES (?, ?, ?, ?, NULL)', [id, meetingId, title, createdAt]);
    return { id, meetingId, title, createdAt, openPartPath: null };
  });
}

export function noteOpenPart(library: Library, draftId: string, path: string): Promise<void> {
  return library.write((tx) =>
    tx.run('UPDATE recording_drafts SET openPartPath = ? WHERE id = ?', [path, draftId]),
  );
}

function partId(draftId: string, first: number, last: number): string {
  return partPrefix(draftId) + [first, last].map((index) => String(index).padStart(6, '0')).join('-');
}

/** A part that repeats the audio of the `repeated` parts before it takes their place. */
export async function storePart(
  library: Library,
  draftId: string,
  { index, repeated = 0 }: { index: number; repeated?: number },
  part: FileSource,
): Promise<void> {
  await library.files.adopt(partId(draftId, index - repeated, index), part);
  for (let earlier = index - repeated; earlier < index; earlier++) {
    await library.files.remove(partId(draftId, earlier, earlier));
  }
}

async function listParts(library: Library, draftId: string): Promise<string[]> {
  return (await library.files.list()).filter((id) => id.startsWith(partPrefix(draftId)));
}

/** The parts in order, without those that a crash left beside the part that took their place. */
async function listDistinctParts(library: Library, draftId: string): Promise<string[]> {
  const spans = (await listParts(library, draftId)).map((id) => {
    const [first = 0, last = 0] = id.split('-').slice(-2).map(Number);
    return { id, first, last };
  });
  const distinct: string[] = [];
  let next = 0;
  for (const { id, first, last } of spans.sort((a, b) => a.first - b.first || b.last - a.last)) {
    if (first < next) continue;
    distinct.push(id);
    next = last + 1;
  }
  return distinct;
}

async function saveRecording(library: Library, draftId: string, joiner: PartJoiner): Promise<boolean> {
  const draft = await library.read((sql) =>
    firstRow<RecordingDraft>(sql, 'SELECT * FROM recording_drafts WHERE id = ?', [draftId]),
  );
  if (!draft) return false;
  const { openPartPath, ...fields } = draft;
  const openPart = openPartPath && joiner.findOpenPart(openPartPath);
  if (openPart)
    await storePart(library, draftId, { index: (await listParts(library, draftId)).length }, openPart);

  const parts = await Promise.all(
    (await listDistinctParts(library, draftId)).map((id) => library.files.open(id)),
  );
  const audio = parts.length > 0 && (await joiner.joinParts(parts));
  if (!audio) return false;
  const { sizeBytes } = await library.files.inspect(audio.source, 0);
  await library.files.adopt(draftId, audio.source);
  await library.write(async (tx) => {
    await markFileHeld(tx, draftId, 'local');
    await commitEdit(tx, 'Recording', {
      ...freshFields(tx),
      ...fields,
      durationMs: audio.durationMs,
      mimeType: 'audio/mp4',
      sizeBytes,
      storagePath: null,
      expired: false,
    });
  });
  return true;
}

/**
 * Makes the draft a Recording, and says whether there was any audio to save. The parts go only after
 * the Recording has been written, so a failure or a crash at any point is mended by calling this again.
 */
export async function finishRecordingDraft(
  library: Library,
  draftId: string,
  joiner: PartJoiner,
): Promise<boolean> {
  const savedEarlier = (await library.read((sql) => findRecord(sql, 'Recording', draftId))) !== null;
  const saved = savedEarlier || (await saveRecording(library, draftId, joiner));
  await Promise.all((await listParts(library, draftId)).map((id) => library.files.remove(id)));
  await library.write((tx) => tx.run('DELETE FROM recording_drafts WHERE id = ?', [draftId]));
  return saved;
}
