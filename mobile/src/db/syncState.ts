import { noteIdFor } from '@class-notes/shared/notes/note';
import { ENTITIES, type Entity } from '@class-notes/shared/records';
import type { Topic } from './library';
import { HAS_FAILED_SQL, UNCONFIRMED_SQL } from './localFiles';
import { firstRow, type Sql } from './sql';

/** The changes after which the badge, the counts and the list of failures can differ. */
export const SYNC_STATE_TOPICS: Topic[] = ['SyncOp', 'LocalFile', 'Attachment', 'Recording'];

/**
 * Whether the server has confirmed this meeting, its subject, its note, and its files with their bytes,
 * whichever device still has to upload them.
 */
export async function isMeetingConfirmed(sql: Sql, meetingId: string): Promise<boolean> {
  const opsOn = (entity: Entity, ids: string): string =>
    `SELECT 1 FROM sync_ops WHERE entity = '${entity}' AND recordId IN (${ids})`;
  const unconfirmed = [
    opsOn('Subject', 'SELECT subjectId FROM meetings WHERE id = ?'),
    opsOn('Meeting', '?'),
    opsOn('Attachment', 'SELECT id FROM attachments WHERE meetingId = ?'),
    opsOn('Recording', 'SELECT id FROM recordings WHERE meetingId = ?'),
    `SELECT 1 FROM file_records file WHERE meetingId = ? AND NOT deleted
       AND storagePath IS NULL AND (NOT expired OR EXISTS (SELECT 1 FROM local_files WHERE recordId = file.id))`,
  ];
  const statement = `${[opsOn('Note', '?'), ...unconfirmed].join(' UNION ALL ')} LIMIT 1`;
  return (
    (await firstRow(sql, statement, [noteIdFor(meetingId), ...unconfirmed.map(() => meetingId)])) === null
  );
}

/** What signing out would lose. `failed` counts those of the records and files that have failed. */
export interface UnsyncedWork {
  records: number;
  files: number;
  failed: number;
}

export async function countUnsyncedWork(sql: Sql): Promise<UnsyncedWork> {
  const files = `SELECT count(*) FROM local_files WHERE ${UNCONFIRMED_SQL}`;
  const work = await firstRow<UnsyncedWork>(
    sql,
    `SELECT (SELECT count(*) FROM sync_ops) AS records, (${files}) AS files,
       (SELECT count(*) FROM sync_ops WHERE failed = 1) + (${files} AND ${HAS_FAILED_SQL}) AS failed`,
  );
  return work!;
}

export interface SyncFailure {
  /** An upload of a file's bytes, or an op that carries a record. */
  kind: 'upload' | 'op';
  entity: Entity;
  /** What `SyncEngine.retry` takes. */
  recordId: string;
  /** A note goes by its meeting's title. */
  name: string;
  lastError: string;
}

const NAME_QUERIES: Record<Entity, string> = {
  Subject: 'SELECT name FROM subjects WHERE id = recordId',
  Meeting: 'SELECT title FROM meetings WHERE id = recordId',
  Note: 'SELECT title FROM notes n JOIN meetings m ON m.id = n.meetingId WHERE n.id = recordId',
  Attachment: 'SELECT fileName FROM attachments WHERE id = recordId',
  Recording: 'SELECT title FROM recordings WHERE id = recordId',
  TodoItem: 'SELECT title FROM todos WHERE id = recordId',
};
const NAME = `coalesce(${ENTITIES.map((entity) => `(${NAME_QUERIES[entity]})`).join()}, '')`;

/** A failed upload stays in the list while it is being tried again. */
export function listSyncFailures(sql: Sql): Promise<SyncFailure[]> {
  return sql.all(
    `SELECT 'op' AS kind, entity, recordId, ${NAME} AS name, lastError FROM sync_ops WHERE failed = 1
     UNION ALL
     SELECT 'upload', (SELECT entity FROM file_records WHERE id = recordId), recordId, ${NAME}, lastError
     FROM local_files WHERE ${UNCONFIRMED_SQL} AND ${HAS_FAILED_SQL}
     ORDER BY name, recordId`,
  );
}

/** Whether the server still owes the text of this PDF. */
export async function awaitsPdfText(sql: Sql, attachmentId: string): Promise<boolean> {
  const statement = `SELECT 1 FROM attachments WHERE id = ? AND kind = 'pdf' AND textState IS NULL`;
  return (await firstRow(sql, statement, [attachmentId])) !== null;
}
