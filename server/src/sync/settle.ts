import { randomUUID } from 'node:crypto';
import { MEETING_MAX_ATTACHMENTS, SUBJECT_NAME_MAX_CHARS } from '@class-notes/shared/limits';
import { attachmentIdsIn, parseBlocks, stampedHtmlOf, withoutCards } from '@class-notes/shared/notes/blocks';
import { WRITER_ID_CHARS } from '@class-notes/shared/notes/clock';
import { holdsUnseenText } from '@class-notes/shared/notes/merge';
import { noteIdFor } from '@class-notes/shared/notes/note';
import { recordIdSchema, type Entity, type Meeting, type Subject } from '@class-notes/shared/records';
import { subjectNameKey } from '@class-notes/shared/subjectNames';
import type { RecordChange } from '@class-notes/shared/sync';
import { withEnding } from '@class-notes/shared/titles';
import type { Batch } from './batch';

const FILE_ENTITIES: Entity[] = ['Attachment', 'Recording'];
const RESTORED_FILE = { deleted: false, deletedWithMeeting: false };

/** Repairs what edits from different devices break when they meet. It runs once, after a push's ops. */
export class Settlement {
  private readonly meetingIds = new Set<string>();
  /** Meetings whose own op has arrived. Until then, a file deleted with one is merely ahead of it. */
  private readonly decidedMeetingIds = new Set<string>();
  private readonly subjectIds = new Set<string>();
  /** Subjects that took their name in this push, in order of arrival. */
  private readonly newlyNamedIds = new Set<string>();

  constructor(private readonly batch: Batch) {}

  /** Call it before the change is stored. */
  async watch({ entity, record }: RecordChange): Promise<void> {
    if (entity === 'Subject') {
      this.subjectIds.add(record.id);
      const before = await this.batch.get(entity, record.id);
      if (!before || before.deleted || before.name !== record.name) this.newlyNamedIds.add(record.id);
    } else if (entity === 'Meeting') {
      this.meetingIds.add(record.id);
      this.decidedMeetingIds.add(record.id);
    } else if (entity === 'TodoItem') this.subjectIds.add(record.subjectId);
    else {
      // A file that changes meeting may leave a card behind.
      const before = await this.batch.get(entity, record.id);
      this.meetingIds.add(record.meetingId).add((before ?? record).meetingId);
    }
  }

  async run(): Promise<void> {
    for (const id of this.meetingIds) await this.settleMeeting(id);
    for (const id of this.subjectIds) await this.settleSubject(id);
    if (this.newlyNamedIds.size > 0) await this.separateNames();
  }

  private async settleMeeting(id: string): Promise<void> {
    const meeting = await this.batch.get('Meeting', id);
    if (!meeting) return;
    if (meeting.deleted) {
      if (!(await this.holdsUnseenWork(meeting))) return;
      await this.batch.amend('Meeting', meeting, { deleted: false, seenNoteClock: null });
      this.decidedMeetingIds.add(id);
    }
    this.subjectIds.add(meeting.subjectId);
    if (this.decidedMeetingIds.has(id)) await this.restoreFilesDeletedWith(id);
    await this.claimShownAttachments(id);
  }

  private async holdsUnseenWork({ id, seenNoteClock }: Meeting): Promise<boolean> {
    if ((await this.batch.childrenOf(id, FILE_ENTITIES, 'live')).length > 0) return true;
    const note = await this.batch.get('Note', noteIdFor(id));
    return note !== undefined && holdsUnseenText(note, seenNoteClock ?? {});
  }

  private async restoreFilesDeletedWith(meetingId: string): Promise<void> {
    for (const child of await this.batch.childrenOf(meetingId, FILE_ENTITIES, 'deleted')) {
      const entity = child.entity as 'Attachment' | 'Recording';
      const file = await this.batch.get(entity, child.id);
      if (file?.deletedWithMeeting) await this.batch.amend(entity, file, RESTORED_FILE);
    }
  }

  private async attachmentsShownIn(meetingId: string): Promise<string[]> {
    const html = (await this.batch.get('Note', noteIdFor(meetingId)))?.contentHtml;
    return html?.includes('data-attachment-id') ? attachmentIdsIn(html) : [];
  }

  /**
   * Leaves no dead card. Another device may have deleted its attachment, or, while the note was moving
   * to a new meeting, edited it back into the old one. If two notes show it, its own meeting keeps it.
   */
  private async claimShownAttachments(meetingId: string): Promise<void> {
    const shownIds = await this.attachmentsShownIn(meetingId);
    if (shownIds.length === 0) return;
    const live = new Set(
      (await this.batch.childrenOf(meetingId, ['Attachment'], 'live')).map(({ id }) => id),
    );
    const missingIds = shownIds.filter((id) => !live.has(id) && recordIdSchema.safeParse(id).success);
    const surplusIds = new Set<string>();
    for (const id of missingIds.slice(0, MEETING_MAX_ATTACHMENTS)) {
      const file = await this.batch.get('Attachment', id);
      if (!file) continue;
      const isOwn = file.meetingId === meetingId;
      if (isOwn && file.deletedWithMeeting) continue;
      const isShownAtHome =
        !isOwn && !file.deleted && (await this.attachmentsShownIn(file.meetingId)).includes(id);
      if (isShownAtHome) surplusIds.add(id);
      else await this.batch.amend('Attachment', file, { ...RESTORED_FILE, meetingId });
    }
    if (surplusIds.size > 0) await this.dropCards(meetingId, surplusIds);
  }

  private async dropCards(meetingId: string, attachmentIds: Set<string>): Promise<void> {
    const note = (await this.batch.get('Note', noteIdFor(meetingId)))!;
    const blocks = parseBlocks(note.contentHtml);
    const kept = withoutCards(blocks, (id) => attachmentIds.has(id));
    if (kept.length === blocks.length) return;
    const clock = { ...note.clock, [randomUUID().slice(-WRITER_ID_CHARS)]: 1 };
    await this.batch.amend('Note', note, {
      contentHtml: stampedHtmlOf(kept),
      clock,
      version: note.version + 1,
    });
  }

  private async settleSubject(id: string): Promise<void> {
    const subject = await this.batch.get('Subject', id);
    if (!subject?.deleted) return;
    if ((await this.batch.childrenOf(id, ['Meeting', 'TodoItem'], 'live')).length === 0) return;
    await this.batch.amend('Subject', subject, { deleted: false });
    this.newlyNamedIds.add(id);
  }

  private async separateNames(): Promise<void> {
    const subjects = await this.batch.account.childrenOf(null, 'Subject');
    const live = new Map(subjects.filter(({ deleted }) => !deleted).map((subject) => [subject.id, subject]));
    const keyOfName = ({ name }: Subject): string => subjectNameKey(name);
    const taken = new Set([...live.values()].filter(({ id }) => !this.newlyNamedIds.has(id)).map(keyOfName));
    const clashing: Subject[] = [];
    for (const id of this.newlyNamedIds) {
      const subject = live.get(id);
      if (!subject) continue;
      if (taken.has(keyOfName(subject))) clashing.push(subject);
      taken.add(keyOfName(subject));
    }

    const lastNumbers = new Map<string, number>();
    for (const subject of clashing) {
      let [name, number] = [subject.name, lastNumbers.get(keyOfName(subject)) ?? 1];
      while (taken.has(subjectNameKey(name))) {
        name = withEnding(subject.name, ` (${++number})`, SUBJECT_NAME_MAX_CHARS);
      }
      lastNumbers.set(keyOfName(subject), number);
      taken.add(subjectNameKey(name));
      await this.batch.amend('Subject', subject, { name });
    }
  }
}
