import axios, { type AxiosProgressEvent, type AxiosRequestConfig } from 'axios';
import type { FileStore, TransferRequest } from '../db/fileStore';

const ROOT = 'files';
const UNFINISHED = 'unfinished';
const CREATE = { create: true };

/** Every browser with a private file system can move its files; TypeScript's DOM types lack the call. */
type MovableHandle = FileSystemFileHandle & {
  move(folder: FileSystemDirectoryHandle, name: string): Promise<void>;
};

async function removeIfThere(folder: FileSystemDirectoryHandle, name: string): Promise<void> {
  try {
    await folder.removeEntry(name, { recursive: true });
  } catch (error) {
    if ((error as DOMException).name !== 'NotFoundError') throw error;
  }
}

function readDataUri(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = () => reject(reader.error!);
    reader.readAsDataURL(blob);
  });
}

const optionsOf = ({ headers, signal }: TransferRequest): AxiosRequestConfig => ({
  headers,
  signal,
  validateStatus: null,
});

const progressOf =
  (request: TransferRequest) =>
  ({ loaded, total }: AxiosProgressEvent): void =>
    request.onProgress(loaded, total ?? 0);

/** Keeps the files in the browser's private file system (OPFS). */
export async function openFileStore(folderName: string): Promise<FileStore> {
  const root = await (await navigator.storage.getDirectory()).getDirectoryHandle(ROOT, CREATE);
  const openFolder = (): Promise<FileSystemDirectoryHandle> => root.getDirectoryHandle(folderName, CREATE);
  await removeIfThere(await openFolder(), UNFINISHED);

  async function open(id: string): Promise<File> {
    return (await (await openFolder()).getFileHandle(id)).getFile();
  }

  async function storeWhole(id: string, bytes: Blob | ReadableStream<Uint8Array>): Promise<void> {
    const folder = await openFolder();
    const unfinished = await folder.getDirectoryHandle(UNFINISHED, CREATE);
    const draftName = crypto.randomUUID();
    try {
      const draft = (await unfinished.getFileHandle(draftName, CREATE)) as MovableHandle;
      const writable = await draft.createWritable();
      if (bytes instanceof Blob) {
        // Written whole, a Blob's bytes never pass through the page's thread.
        await writable.write(bytes);
        await writable.close();
      } else {
        await bytes.pipeTo(writable);
      }
      await removeIfThere(folder, id);
      await draft.move(folder, id);
    } catch (error) {
      // A draft that is still locked goes at the next start, and the first error is the one to report.
      await unfinished.removeEntry(draftName).catch(() => undefined);
      throw error;
    }
  }

  return {
    async inspect(source, headBytes) {
      const blob = source as Blob;
      return { sizeBytes: blob.size, head: new Uint8Array(await blob.slice(0, headBytes).arrayBuffer()) };
    },
    adopt: (id, source) => storeWhole(id, source as Blob),
    copy: async (fromId, toId) => storeWhole(toId, await open(fromId)),
    open,
    dataUri: async (id, type) => readDataUri(new Blob([await open(id)], { type })),
    remove: async (id) => removeIfThere(await openFolder(), id),
    async list() {
      const ids: string[] = [];
      for await (const entry of (await openFolder()).values()) {
        if (entry.kind === 'file') ids.push(entry.name);
      }
      return ids;
    },
    clear: () => removeIfThere(root, folderName),
    async upload(id, fields, request) {
      const form = new FormData();
      for (const [name, value] of Object.entries(fields)) form.append(name, value);
      form.append('file', await open(id));
      const { status, data } = await axios.post<string>(request.url, form, {
        ...optionsOf(request),
        responseType: 'text',
        onUploadProgress: progressOf(request),
      });
      return { status, body: data };
    },
    async download(id, request) {
      const { status, data } = await axios.get<ReadableStream<Uint8Array>>(request.url, {
        ...optionsOf(request),
        adapter: 'fetch',
        fetchOptions: { cache: 'no-store' },
        responseType: 'stream',
        onDownloadProgress: progressOf(request),
      });
      if (status !== 200) return { status, body: await new Response(data).text() };
      await storeWhole(id, data);
      return { status, body: '' };
    },
  };
}
