import { randomUUID } from 'node:crypto';
import { openLibrary } from '../../src/db/library';
import { createMeeting } from '../../src/db/meetings';
import { saveSubject } from '../../src/db/subjects';
import { createMemoryFiles } from './memoryFiles';
import { openNodeSqlite } from './nodeSqlite';

export function openTestLibrary({ path = ':memory:', files = createMemoryFiles(), ...environment } = {}) {
  const defaults = { userId: 'user', now: Date.now, newId: randomUUID };
  return openLibrary(openNodeSqlite(path), files, { ...defaults, ...environment });
}

export const addSubject = (library, name = 'Biology') =>
  saveSubject(library, { name, color: '#2563eb', detail: null });

export const addMeeting = (library, subjectId, title = 'Meeting 1', date = '2027-01-11') =>
  createMeeting(library, subjectId, { title, date, startTime: null, endTime: null });
