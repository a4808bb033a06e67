import { EventEmitter } from 'node:events';
import { existsSync } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { PASSWORD_COST } from '../auth/passwords';
import { type Config, OperatorError } from '../config';
import { connectPostgres, connectSqlite } from '../db/connect';
import { migrate } from '../db/migrate';
import type { Db } from '../db/schema';
import { FileFolder } from '../files/fileFolder';
import type { Services, Store } from '../services';

export const databasePathIn = (folder: string): string => join(folder, 'class-notes.db');

/** Turns any failure into a message that names the setting to look at. */
export async function blame<Result>(setting: string, work: () => Result | Promise<Result>): Promise<Result> {
  try {
    return await work();
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new OperatorError(`${setting} cannot be used: ${message || code}`);
  }
}

/** Brings the database up to date, and pairs it with the files in a data or backup folder. */
export async function openStore(db: Db, folder: string): Promise<Store> {
  await migrate(db).catch(async (error: unknown) => {
    await db.destroy();
    throw error;
  });
  return { db, files: new FileFolder(join(folder, 'files')), now: Date.now, events: new EventEmitter() };
}

export async function openServices(config: Config): Promise<Services> {
  const { dataDir, databaseUrl } = config;
  await blame('DATA_DIR', () => mkdir(join(dataDir, 'files'), { recursive: true, mode: 0o700 }));
  const store = await blame(databaseUrl ? 'DATABASE_URL' : 'DATA_DIR', () =>
    openStore(databaseUrl ? connectPostgres(databaseUrl) : connectSqlite(databasePathIn(dataDir)), dataDir),
  );
  return { ...store, config, passwordCost: PASSWORD_COST };
}

/** For commands that must not mistake a wrong folder for a server with no data. */
export function openExistingServices(config: Config): Promise<Services> {
  const { dataDir, databaseUrl } = config;
  if (existsSync(databaseUrl ? join(dataDir, 'files') : databasePathIn(dataDir))) return openServices(config);
  throw new OperatorError(`DATA_DIR (${dataDir}) holds no data. Give this command the server's settings.`);
}

/** Closes the database when the work has ended, in whatever way. */
export async function withStore<Opened extends Store, Result>(
  opening: Promise<Opened>,
  work: (store: Opened) => Promise<Result>,
): Promise<Result> {
  const store = await opening;
  return work(store).finally(() => store.db.destroy());
}
