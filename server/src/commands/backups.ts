import { existsSync } from 'node:fs';
import { copyFile, mkdir, mkdtemp, readdir, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { backUp, restore } from '../backup';
import { type Config, OperatorError } from '../config';
import { connectSqlite } from '../db/connect';
import type { Db } from '../db/schema';
import {
  blame,
  databasePathIn,
  openExistingServices,
  openServices,
  openStore,
  withStore,
} from './dataFolder';

async function describeContents(db: Db): Promise<string> {
  const counted = async (table: 'users' | 'files', noun: string): Promise<string> => {
    const { count } = await db
      .selectFrom(table)
      .select(db.fn.countAll<number>().as('count'))
      .executeTakeFirstOrThrow();
    return `${count} ${noun}${count === 1 ? '' : 's'}`;
  };
  return `${await counted('users', 'account')} and ${await counted('files', 'file')}`;
}

export function backUpTo(config: Config, folder: string): Promise<void> {
  return withStore(openExistingServices(config), async (live) => {
    await blame(folder, () => mkdir(folder, { recursive: true, mode: 0o700 }));
    if ((await readdir(folder)).length > 0)
      throw new OperatorError(`${folder} is not empty. Name a new folder.`);

    // The database gets its name last, so that an unfinished backup cannot be restored.
    const unfinished = `${databasePathIn(folder)}.partial`;
    const contents = await withStore(openStore(connectSqlite(unfinished), folder), async (backup) => {
      const missing = await backUp(live, backup);
      if (missing > 0)
        console.warn(`Files that were deleted meanwhile, or are missing from DATA_DIR: ${missing}`);
      return describeContents(backup.db);
    });
    await rename(unfinished, databasePathIn(folder));
    console.log(`Backed up ${contents} to ${folder}`);
  });
}

export async function restoreFrom(config: Config, folder: string, { replace = false }): Promise<void> {
  if (!existsSync(databasePathIn(folder))) throw new OperatorError(`${folder} holds no finished backup.`);
  await withStore(openServices(config), async (live) => {
    if (!replace && (await live.db.selectFrom('users').select('id').limit(1).executeTakeFirst())) {
      const contents = await describeContents(live.db);
      throw new OperatorError(
        `This server already holds ${contents}. Add --replace to put the backup in their place.`,
      );
    }

    // A backup from an earlier release is migrated in a copy, and stays as it is.
    const scratch = await mkdtemp(join(config.dataDir, 'restoring-'));
    try {
      await copyFile(databasePathIn(folder), databasePathIn(scratch));
      const backup = blame(folder, () => openStore(connectSqlite(databasePathIn(scratch)), folder));
      await withStore(backup, (opened) => restore(opened, live));
    } finally {
      await rm(scratch, { recursive: true });
    }
    console.log(`Restored ${await describeContents(live.db)}. Every device must sign in again.`);
  });
}
