import * as fs from 'node:fs';
import { basename, dirname, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { Platform } from 'react-native';
import { disk } from './disk';

export const folderUri = (path) => `${pathToFileURL(path).href}/`;

class Entry {
  constructor(uri) {
    this.location = uri;
  }

  validatePath() {}

  get path() {
    // Android parses with java.net.URI, which is stricter than URL.
    if (Platform.OS === 'android' && /[[\]|^{}` ]/.test(this.location)) {
      throw new Error(`Illegal character in path: ${this.location}`);
    }
    return fileURLToPath(this.location);
  }

  get stat() {
    return fs.statSync(this.path, { throwIfNoEntry: false });
  }

  delete() {
    fs.rmSync(this.path, { recursive: true });
  }

  targetIn(destination, options) {
    const isFolder = destination instanceof FileSystemDirectory;
    const target = isFolder ? join(destination.path, basename(this.path)) : destination.path;
    if (fs.existsSync(target) && !options?.overwrite) throw new Error('Destination already exists');
    return target;
  }

  moveSync(destination, options) {
    const target = this.targetIn(destination, options);
    fs.renameSync(this.path, target);
    this.location = pathToFileURL(target).href;
  }

  async move(destination, options) {
    this.moveSync(destination, options);
  }
}

export class FileSystemFile extends Entry {
  get uri() {
    return this.location;
  }

  get exists() {
    return this.stat?.isFile() ?? false;
  }

  get size() {
    return this.stat?.size ?? 0;
  }

  create({ intermediates = false, overwrite = false } = {}) {
    if (intermediates) fs.mkdirSync(dirname(this.path), { recursive: true });
    fs.writeFileSync(this.path, '', { flag: overwrite ? 'w' : 'wx' });
  }

  write(content, { encoding = 'utf8', append = false } = {}) {
    disk.requireSpace();
    fs.writeFileSync(this.path, content, { encoding, flag: append ? 'a' : 'w' });
  }

  async copy(destination, options) {
    disk.requireSpace();
    fs.copyFileSync(this.path, this.targetIn(destination, options));
  }

  bytesSync() {
    return new Uint8Array(fs.readFileSync(this.path));
  }

  textSync() {
    return fs.readFileSync(this.path, 'utf8');
  }

  async bytes() {
    return this.bytesSync();
  }

  async text() {
    return this.textSync();
  }

  async base64() {
    return fs.readFileSync(this.path, 'base64');
  }

  open(mode = 'rw') {
    const descriptor = fs.openSync(this.path, mode === 'r' ? 'r' : 'r+');
    const handle = {
      offset: 0,
      size: this.size,
      readBytes(length) {
        const bytes = new Uint8Array(length);
        const count = fs.readSync(descriptor, bytes, 0, length, handle.offset);
        handle.offset += count;
        return bytes.slice(0, count);
      },
      writeBytes(bytes) {
        disk.requireSpace();
        handle.offset += fs.writeSync(descriptor, bytes, 0, bytes.length, handle.offset);
      },
      close: () => fs.closeSync(descriptor),
    };
    return handle;
  }
}

export class FileSystemDirectory extends Entry {
  get uri() {
    return this.location.replace(/\/?$/, '/');
  }

  get exists() {
    return this.stat?.isDirectory() ?? false;
  }

  create({ intermediates = false, idempotent = false } = {}) {
    if (this.exists && !idempotent) throw new Error('Unable to create directory: it already exists');
    if (!this.exists) fs.mkdirSync(this.path, { recursive: intermediates });
  }

  listAsRecords() {
    return fs.readdirSync(this.path, { withFileTypes: true }).map((entry) => ({
      isDirectory: entry.isDirectory(),
      uri: this.uri + encodeURIComponent(entry.name),
    }));
  }
}
