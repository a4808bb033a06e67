import { randomBytes, randomUUID } from 'node:crypto';
import { type Entity, RECORD_SCHEMAS, type RecordOf } from '@class-notes/shared/records';

function maker<E extends Entity>(entity: E, defaults: () => object) {
  return (fields: Partial<RecordOf<E>> = {}) => {
    const now = new Date().toISOString();
    const record = { id: randomUUID(), createdAt: now, updatedAt: now, ...defaults(), ...fields };
    return RECORD_SCHEMAS[entity].parse(record) as RecordOf<E>;
  };
}

export const newSubject = maker('Subject', () => ({ name: `Subject ${randomUUID()}`, color: '#2563eb' }));
export const newMeeting = maker('Meeting', () => ({
  subjectId: randomUUID(),
  title: 'Meeting 1',
  date: '2027-01-11',
}));
export const newAttachment = maker('Attachment', () => ({
  meetingId: randomUUID(),
  kind: 'pdf',
  fileName: 'slides.pdf',
  mimeType: 'application/pdf',
  sizeBytes: 1,
}));
export const newRecording = maker('Recording', () => ({
  meetingId: randomUUID(),
  title: 'Recording 1',
  durationMs: 1000,
  sizeBytes: 1,
}));

/** Passes as a PDF upload, and differs from every other. It holds no page. */
export const pdfBytes = (sizeBytes = 2000) =>
  Buffer.concat([Buffer.from('%PDF-1.7\n'), randomBytes(sizeBytes)], sizeBytes);
