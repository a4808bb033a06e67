import { randomUUID } from 'node:crypto';
import { disk } from '../fileSystem/disk';

const answers = [];
let isOpen = false;

/** Sets what the user does in the picker, the next time that it opens. */
export const documentPicker = {
  /** Each file is `{ name, bytes }`. As on some Android phones, the picker gives no size or useful type. */
  willChoose(...files) {
    answers.push(async () => ({
      canceled: false,
      assets: files.map(({ name, bytes }) => ({
        name,
        mimeType: 'application/octet-stream',
        uri: disk.putInCache(bytes, `DocumentPicker/${randomUUID()}`),
      })),
    }));
  },
  /** Gives the call that cancels it. */
  willStayOpen() {
    let cancel;
    const cancelled = new Promise((resolve) => (cancel = resolve));
    answers.push(() => cancelled);
    return () => cancel();
  },
};

export async function getDocumentAsync() {
  if (isOpen) throw Object.assign(new Error('Picking in progress'), { code: 'ERR_PICKING_IN_PROGRESS' });
  isOpen = true;
  const answer = await answers.shift()?.();
  isOpen = false;
  return answer ?? { canceled: true, assets: null };
}
