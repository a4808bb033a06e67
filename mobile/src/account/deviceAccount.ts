import type { AccountUser } from '@class-notes/shared/accounts';
import { randomUUID } from 'expo-crypto';
import { v5 as nameToUuid } from 'uuid';
import { openLibrary, type Library } from '../db/library';
import { commitSave } from '../db/notes';
import { openDatabase } from '../platform/database';
import { openFileStore } from '../platform/files';
import { host } from '../platform/host';
import { parkedSaves } from '../platform/parkedSaves';
import { tokenStore } from '../platform/tokenStore';

/**
 * Names an account's database, file folder and token. It goes by e-mail address, not by id, so that the
 * data stays with an account that had to be made again after the server was restored.
 */
export function storageNameOf(serverUrl: string, { email }: AccountUser): string {
  return nameToUuid(`${serverUrl}/${encodeURIComponent(email)}`, nameToUuid.URL);
}

export interface DeviceAccount {
  token: string;
  library: Library;
  /** With `erase`, nothing of the account stays on the device. */
  close(erase: boolean): Promise<void>;
}

/** Resolves to null when the device has no token for the account. */
export async function openDeviceAccount(
  serverUrl: string,
  user: AccountUser,
  onOpenElsewhere: () => void,
): Promise<DeviceAccount | null> {
  const name = storageNameOf(serverUrl, user);
  const release = await host.claimStorage(onOpenElsewhere);
  let account: DeviceAccount | null = null;
  try {
    const token = await tokenStore.read(name);
    if (token === null) return null;
    const [database, files] = await Promise.all([openDatabase(name), openFileStore(name)]);
    const environment = { userId: user.id, now: Date.now, newId: randomUUID };
    const library = await openLibrary(database, files, environment).catch(async (error: unknown) => {
      await database.close();
      throw error;
    });

    // On a full disk the save stays parked, and the notes open without it.
    await parkedSaves.replay(user.id, (save) => commitSave(library, save)).catch(console.warn);

    // The token goes last: an erase that is cut short leaves the user signed in, and able to try again.
    const eraseAll = async (): Promise<void> => {
      await library.read(() => database.erase());
      await files.clear();
      await parkedSaves.replay(user.id, () => Promise.resolve());
      await tokenStore.remove(name);
    };
    account = { token, library, close: (erase) => (erase ? eraseAll() : library.close()).finally(release) };
    return account;
  } finally {
    if (!account) release();
  }
}
