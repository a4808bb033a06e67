import { mkdir, open, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { Readable } from 'node:stream';
import type { ByteRange, FileStorage } from './fileStorage';

const PARTIAL = '.partial';

/** A new name in a folder is durable only once the folder itself is synced. */
async function syncFolder(path: string): Promise<void> {
  if (process.platform === 'win32') return;
  const folder = await open(path);
  await folder.sync().finally(() => folder.close());
}

export class FileFolder implements FileStorage {
  constructor(private readonly root: string) {}

  /** Spreads files over 256 folders by the start of their random names. */
  pathOf(storagePath: string): string {
    return join(this.root, storagePath.slice(0, 2), storagePath);
  }

  async write(storagePath: string, chunks: AsyncIterable<Uint8Array>): Promise<void> {
    const path = this.pathOf(storagePath);
    await mkdir(dirname(path), { recursive: true, mode: 0o700 });
    // Written beside its place first, so that a restore that is cut short spoils no file that is there.
    const file = await open(path + PARTIAL, 'w', 0o600);
    try {
      await writeFile(file, chunks);
      await file.sync();
    } finally {
      await file.close();
    }
    await rename(path + PARTIAL, path);
    await Promise.all([syncFolder(dirname(path)), syncFolder(this.root)]);
  }

  async read(storagePath: string, range?: ByteRange): Promise<Readable> {
    const file = await open(this.pathOf(storagePath));
    return file.createReadStream(range);
  }

  readAll(storagePath: string): Promise<Buffer> {
    return readFile(this.pathOf(storagePath));
  }

  async remove(storagePath: string): Promise<void> {
    const path = this.pathOf(storagePath);
    await Promise.all([rm(path, { force: true }), rm(path + PARTIAL, { force: true })]);
  }
}
