import type { EventEmitter } from 'node:events';
import type { Config } from './config';
import type { Db } from './db/schema';
import type { FileStorage } from './files/fileStorage';

/** Where the data lives: a server's own, or a backup. */
export interface Store {
  db: Db;
  files: FileStorage;
  now: () => number;
  /** Hints within this process. Other servers on the same database do not hear them. */
  events: EventEmitter<{ textJobQueued: [] }>;
}

/** All that the server's code reaches outside itself. */
export interface Services extends Store {
  config: Config;
  /** scrypt's N for new password hashes. */
  passwordCost: number;
}
