import { randomUUID } from 'node:crypto';
import { type Kysely, sql } from 'kysely';

// SQLite and PostgreSQL both take these statements as they stand.
const STATEMENTS = `
CREATE TABLE instance (epoch text NOT NULL);

CREATE TABLE users (
  id text PRIMARY KEY, email text NOT NULL UNIQUE, "passwordHash" text NOT NULL,
  "createdAt" bigint NOT NULL, "lastStamp" bigint NOT NULL, "usedBytes" bigint NOT NULL
);

CREATE TABLE "signIns" (
  "tokenHash" text PRIMARY KEY, "userId" text REFERENCES users ON DELETE SET NULL, "expiresAt" bigint NOT NULL
);
CREATE INDEX sign_ins_by_user ON "signIns" ("userId");

CREATE TABLE "resetLinks" (
  "tokenHash" text PRIMARY KEY, "userId" text NOT NULL REFERENCES users ON DELETE CASCADE,
  "expiresAt" bigint NOT NULL
);

CREATE TABLE attempts ("keyHash" text PRIMARY KEY, count integer NOT NULL, "resetsAt" bigint NOT NULL);

CREATE TABLE records (
  "userId" text NOT NULL REFERENCES users ON DELETE CASCADE, entity text NOT NULL, id text NOT NULL,
  "parentId" text, stamp bigint NOT NULL, "deletedAt" bigint, expiring integer NOT NULL,
  "bodyBytes" integer NOT NULL, body text NOT NULL,
  PRIMARY KEY ("userId", entity, id)
);
CREATE UNIQUE INDEX records_by_stamp ON records ("userId", stamp);
CREATE INDEX expiring_records ON records ("deletedAt") WHERE expiring = 1;
CREATE INDEX records_by_parent ON records ("userId", entity, "parentId");

CREATE TABLE files (
  "userId" text NOT NULL REFERENCES users ON DELETE CASCADE, "recordId" text NOT NULL, kind text NOT NULL,
  "storagePath" text NOT NULL UNIQUE, "sizeBytes" bigint NOT NULL, "storedAt" bigint NOT NULL,
  PRIMARY KEY ("userId", "recordId")
);

CREATE TABLE "looseFiles" ("storagePath" text PRIMARY KEY, "removeAt" bigint NOT NULL);

CREATE TABLE "textJobs" (
  "userId" text NOT NULL, "recordId" text NOT NULL, "storagePath" text NOT NULL,
  "queuedAt" bigint NOT NULL, "claimedUntil" bigint NOT NULL, attempts integer NOT NULL,
  PRIMARY KEY ("userId", "recordId"),
  FOREIGN KEY ("userId", "recordId") REFERENCES files ON DELETE CASCADE
)`;

export async function up(db: Kysely<unknown>): Promise<void> {
  for (const statement of STATEMENTS.split(';')) await sql.raw(statement).execute(db);
  await sql`INSERT INTO instance VALUES (${randomUUID()})`.execute(db);
}
