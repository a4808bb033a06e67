import { findAttachment, listAttachments } from '../db/attachments';
import { listMeetings } from '../db/meetings';
import { findLive } from '../db/records';
import { listSubjects } from '../db/subjects';
import { createQueryHook } from './createQueryHook';

export const useSubjects = createQueryHook('subjects', ['Subject', 'Meeting', 'TodoItem'], listSubjects);
export const useSubject = createQueryHook('subject', ['Subject'], (sql, id: string) =>
  findLive(sql, 'Subject', id),
);

export const useMeetings = createQueryHook(
  'meetings',
  ['Meeting', 'Note', 'Attachment', 'Recording'],
  listMeetings,
);
export const useMeeting = createQueryHook('meeting', ['Meeting'], (sql, id: string) =>
  findLive(sql, 'Meeting', id),
);

export const useAttachments = createQueryHook('attachments', ['Attachment', 'LocalFile'], listAttachments);
export const useAttachment = createQueryHook('attachment', ['Attachment', 'LocalFile'], findAttachment);
