import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import type { ByteRange, FileStorage } from '../../src/files/fileStorage';

export class MemoryFiles implements FileStorage {
  readonly stored = new Map<string, Buffer>();

  async write(storagePath: string, chunks: AsyncIterable<Uint8Array>) {
    this.stored.set(storagePath, await buffer(chunks));
  }

  async read(storagePath: string, range?: ByteRange) {
    const bytes = await this.readAll(storagePath);
    return Readable.from([range ? bytes.subarray(range.start, range.end + 1) : bytes], { objectMode: false });
  }

  async readAll(storagePath: string) {
    const bytes = this.stored.get(storagePath);
    if (!bytes) throw Object.assign(new Error('No such file'), { code: 'ENOENT' });
    return Buffer.from(bytes);
  }

  async remove(storagePath: string) {
    this.stored.delete(storagePath);
  }
}
