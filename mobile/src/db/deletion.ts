import type { Library, Transaction } from './library';
import { amendRecord, commitEdit } from './records';
import { selectRows, selectRecords } from './tables';
import type { NoteClock } from '@class-notes/shared/records';

async function markMeetingDeleted(tx: Transaction, id: string): Promise<void> {
  for (const entity of ['Attachment', 'Recording'] as const) {
    for (const file of await selectRecords(tx, entity, 'meetingId = ? AND deleted = 0', [id])) {
      await commitEdit(tx, entity, { ...file, deleted: true, deletedWithMeeting: true });
    }
  }
  const [note] = await selectRows<{ clock: NoteClock }>(tx, 'SELECT clock FROM notes WHERE meetingId = ?', [
    id,
  ]);
  await amendRecord(tx, 'Meeting', id, { deleted: true, seenNoteClock: note?.clock ?? {} });
}

/** Its to-dos stay, and read as unlinked. */
export function deleteMeeting(library: Library, id: string): Promise<void> {
  return library.write((tx) => markMeetingDeleted(tx, id));
}

export function deleteSubject(library: Library, id: string): Promise<void> {
  return library.write(async (tx) => {
    const liveChildren = 'subjectId = ? AND deleted = 0';
    for (const todo of await selectRecords(tx, 'TodoItem', liveChildren, [id])) {
      await commitEdit(tx, 'TodoItem', { ...todo, deleted: true });
    }
    for (const meeting of await selectRecords(tx, 'Meeting', liveChildren, [id])) {
      await markMeetingDeleted(tx, meeting.id);
    }
    await amendRecord(tx, 'Subject', id, { deleted: true });
  });
}
