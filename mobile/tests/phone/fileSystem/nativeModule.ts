import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import { createReadStream, createWriteStream, openSync } from 'node:fs';
import { request } from 'node:http';
import { text } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { Platform } from 'react-native';
import { disk } from './disk';
import { FileSystemDirectory, FileSystemFile, folderUri } from './entries';

function listen(events, name, listener) {
  events.on(name, listener);
  return { remove: () => events.off(name, listener) };
}

async function* counted(chunks, report) {
  let total = 0;
  for await (const chunk of chunks) {
    report((total += chunk.length));
    yield chunk;
  }
}

class FileSystemUploadTask {
  events = new EventEmitter();

  addListener(name, listener) {
    return listen(this.events, name, listener);
  }

  async start(url, file, { httpMethod, headers, parameters = {}, fieldName, mimeType }) {
    if (!file.exists) throw new Error('Unable to upload a file: File does not exist');
    const boundary = randomUUID();
    const part = (name) => `--${boundary}\r\nContent-Disposition: form-data; name="${name}"`;
    const fields = Object.entries(parameters).map(([name, value]) => `${part(name)}\r\n\r\n${value}\r\n`);
    const head = `${fields.join('')}${part(fieldName)}; filename="${file.name}"\r\nContent-Type: ${mimeType}\r\n\r\n`;
    const tail = `\r\n--${boundary}--\r\n`;
    const totalBytes = Buffer.byteLength(head + tail) + file.size;
    async function* body() {
      yield head;
      yield* createReadStream(file.path);
      yield tail;
    }
    this.call = request(url, {
      method: httpMethod,
      agent: false,
      headers: {
        ...headers,
        'Content-Type': `multipart/form-data; boundary=${boundary}`,
        'Content-Length': totalBytes,
      },
    });
    const report = (bytesSent) => this.events.emit('progress', { bytesSent, totalBytes });
    // A server may answer before it has read the whole body.
    pipeline(counted(body(), report), this.call).catch(() => undefined);
    const [reply] = await once(this.call, 'response');
    return { status: reply.statusCode, headers: reply.headers, body: await text(reply) };
  }

  cancel() {
    this.call?.destroy(new Error('Upload was cancelled'));
  }
}

const events = new EventEmitter();
const downloads = new Map();

async function downloadFileAsync(url, destination, options, uuid) {
  const call = request(url, { headers: options?.headers, agent: false }).end();
  downloads.set(uuid, call);
  const [reply] = await once(call, 'response');
  if (reply.statusCode >= 300) {
    reply.resume();
    const colon = Platform.OS === 'android' ? ':' : '';
    throw new Error(`Unable to download a file: response has status${colon} ${reply.statusCode}`);
  }
  const totalBytes = Number(reply.headers['content-length'] ?? -1);
  const report = (bytesWritten) => {
    disk.requireSpace();
    events.emit('downloadProgress', { uuid, data: { bytesWritten, totalBytes } });
  };
  // Like Android, this leaves part of a file behind when it fails.
  await pipeline(counted(reply, report), createWriteStream('', { fd: openSync(destination.path, 'w') }));
  return destination.uri;
}

export default {
  FileSystemFile,
  FileSystemDirectory,
  FileSystemUploadTask,
  downloadFileAsync,
  cancelDownloadAsync: (uuid) => downloads.get(uuid)?.destroy(new Error('Download was cancelled')),
  addListener: (name, listener) => listen(events, name, listener),
  get documentDirectory() {
    return folderUri(disk.documents());
  },
  get cacheDirectory() {
    return folderUri(disk.cache());
  },
};
