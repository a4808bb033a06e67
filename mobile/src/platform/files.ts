import { randomUUID } from 'expo-crypto';
import { Directory, File, FileMode, Paths, UploadType } from 'expo-file-system';
import type { FileStore } from '../db/fileStore';
import { clearTemporaryFiles } from './temporaryFiles';

/** A refused download gives no reply, only an error that names the status. */
const REFUSED_STATUS = /response has status:? (\d{3})/;

function removeIfThere(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

/** No path is ever stored, because iOS moves the documents folder when the app is updated. */
export function openFileStore(folderName: string): Promise<FileStore> {
  const folder = new Directory(Paths.document, 'files', folderName);
  const unfinished = new Directory(folder, 'unfinished');
  const stored = (id: string): File => new File(folder, id);

  async function storeWhole(id: string, fill: (draft: File) => Promise<unknown>): Promise<void> {
    unfinished.create({ intermediates: true, idempotent: true });
    const draftName = randomUUID();
    try {
      await fill(new File(unfinished, draftName));
      await new File(unfinished, draftName).move(stored(id), { overwrite: true });
    } finally {
      removeIfThere(new File(unfinished, draftName));
    }
  }

  /** The library throws where the store's callers expect a rejection. */
  const promised = <Result>(work: () => Result): Promise<Result> => Promise.resolve().then(work);

  const store: FileStore = {
    inspect: (source, headBytes) =>
      promised(() => {
        const file = new File(source as string);
        const handle = file.open(FileMode.ReadOnly);
        try {
          return { sizeBytes: file.size, head: handle.readBytes(headBytes) };
        } finally {
          handle.close();
        }
      }),
    adopt: (id, source) => storeWhole(id, (draft) => new File(source as string).move(draft)),
    copy: (fromId, toId) => storeWhole(toId, (draft) => stored(fromId).copy(draft)),
    open: (id) =>
      promised(() => {
        if (!stored(id).exists) throw new Error(`The file ${id} is not on this device`);
        return stored(id).uri;
      }),
    dataUri: async (id, mimeType) => `data:${mimeType};base64,${await stored(id).base64()}`,
    remove: (id) => promised(() => removeIfThere(stored(id))),
    list: () =>
      promised(() =>
        (folder.exists ? folder.list() : []).filter((entry) => entry instanceof File).map(({ name }) => name),
      ),
    clear: () =>
      promised(() => {
        removeIfThere(folder);
        clearTemporaryFiles();
      }),
    async upload(id, fields, request) {
      const { status, body } = await stored(id).upload(request.url, {
        uploadType: UploadType.MULTIPART,
        fieldName: 'file',
        mimeType: 'application/octet-stream',
        parameters: fields,
        headers: request.headers,
        signal: request.signal,
        // A background session waits for a network without saying so, which would read as a stall.
        sessionType: 'foreground',
        onProgress: ({ bytesSent, totalBytes }) => request.onProgress(bytesSent, totalBytes),
      });
      return { status, body };
    },
    async download(id, request) {
      try {
        await storeWhole(id, (draft) =>
          File.downloadFileAsync(request.url, draft, {
            headers: request.headers,
            signal: request.signal,
            onProgress: ({ bytesWritten, totalBytes }) => request.onProgress(bytesWritten, totalBytes),
          }),
        );
        return { status: 200, body: '' };
      } catch (error) {
        const status = REFUSED_STATUS.exec(String(error))?.[1];
        if (!status) throw error;
        return { status: Number(status), body: '' };
      }
    },
  };
  return promised(() => removeIfThere(unfinished)).then(() => store);
}
