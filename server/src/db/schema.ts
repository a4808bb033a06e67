import type { Entity } from '@class-notes/shared/records';
import type { FILE_MAX_BYTES } from '@class-notes/shared/limits';
import type { Kysely } from 'kysely';

// Times are milliseconds since 1970, so that both databases run the same queries.

export type FileKind = keyof typeof FILE_MAX_BYTES;

export interface Tables {
  /** One row. */
  instance: { epoch: string };
  users: {
    id: string;
    email: string;
    passwordHash: string;
    createdAt: number;
    /** The highest `stamp` of this user's records. */
    lastStamp: number;
    /** Records and files together. */
    usedBytes: number;
  };
  /** `userId` turns null when the account is deleted, which is how its other devices learn of it. */
  signIns: { tokenHash: string; userId: string | null; expiresAt: number };
  resetLinks: { tokenHash: string; userId: string; expiresAt: number };
  attempts: { keyHash: string; count: number; resetsAt: number };
  records: {
    userId: string;
    entity: Entity;
    id: string;
    /** The subject of a meeting or to-do; the meeting of a note, attachment or recording. */
    parentId: string | null;
    /** The write's `serverUpdatedAt`. It rises with each write of this user. */
    stamp: number;
    /** When the server learned of the delete, or null for a live record. */
    deletedAt: number | null;
    /** 1 for a deleted attachment or recording that the purge has yet to reach, else 0. */
    expiring: number;
    bodyBytes: number;
    /** The whole record as JSON, exactly as a pull gives it. */
    body: string;
  };
  files: {
    userId: string;
    recordId: string;
    kind: FileKind;
    storagePath: string;
    sizeBytes: number;
    storedAt: number;
  };
  /** Bytes that no `files` row owns: uploads under way, and files that are being removed. */
  looseFiles: { storagePath: string; removeAt: number };
  /** PDFs whose attachment still lacks its text. A row goes when its file does. */
  textJobs: {
    userId: string;
    recordId: string;
    storagePath: string;
    queuedAt: number;
    claimedUntil: number;
    attempts: number;
  };
}

export type Db = Kysely<Tables>;
