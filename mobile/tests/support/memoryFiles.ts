import type { FileStore } from '../../src/db/fileStore';

/** A file store in a map, which moves bytes over real HTTP. Its sources are Blobs. */
export function createMemoryFiles(blobs = new Map<string, Blob>()): FileStore {
  const open = async (id) => blobs.get(id) ?? Promise.reject(new Error(`No file ${id}`));
  return {
    inspect: async (blob: Blob, headBytes) => ({
      sizeBytes: blob.size,
      head: new Uint8Array(await blob.slice(0, headBytes).arrayBuffer()),
    }),
    adopt: async (id, blob: Blob) => void blobs.set(id, blob),
    copy: async (fromId, toId) => void blobs.set(toId, await open(fromId)),
    open,
    dataUri: async (id, mimeType) =>
      `data:${mimeType};base64,${Buffer.from(await (await open(id)).arrayBuffer()).toString('base64')}`,
    remove: async (id) => void blobs.delete(id),
    list: async () => [...blobs.keys()],
    clear: async () => blobs.clear(),
    async upload(id, fields, { url, headers, signal }) {
      const body = new FormData();
      for (const [name, value] of Object.entries(fields)) body.append(name, value);
      body.append('file', await open(id), id);
      const reply = await fetch(url, { method: 'POST', headers, signal, body });
      return { status: reply.status, body: await reply.text() };
    },
    async download(id, { url, headers, signal }) {
      const reply = await fetch(url, { headers, signal });
      if (reply.status !== 200) return { status: reply.status, body: await reply.text() };
      blobs.set(id, await reply.blob());
      return { status: 200, body: '' };
    },
  };
}
