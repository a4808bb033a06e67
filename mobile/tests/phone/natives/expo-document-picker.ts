import { randomUUID } from 'node:crypto';
import { disk } from '../fileSystem/disk';

const answers = [];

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
  willNeverAnswer: () => void answers.push(() => new Promise(() => undefined)),
};

export const getDocumentAsync = async () => answers.shift()?.() ?? { canceled: true, assets: null };
