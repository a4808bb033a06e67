import type { EventEmitter } from 'node:events';
import type { Config } from './config';
import type { Db } from './db/schema';
import type { FileStorage } from './files/fileStorage';

/** All that the server's code reaches outside itself. */
export interface Services {
  config: Config;
  db: Db;
  files: FileStorage;
  now: () => number;
  /** Hints within this process. Other servers on the same database do not hear them. */
  events: EventEmitter<{ textJobQueued: [] }>;
  /** scrypt's N for new password hashes. */
  passwordCost: number;
}
