import { IMAGE_MAX_SIDE_PX } from '@class-notes/shared/limits';
import { wrap } from 'comlink';
import type { IncomingFile } from '../db/fileStore';
import { Refusal } from '../db/refusal';
import { closeMediaStream, openMediaStream } from './mediaStream.web';
import type { Photos, PreparedPhoto, Webcam } from './photos.types';

function chooseImages(
  options: Partial<Pick<HTMLInputElement, 'capture' | 'multiple'>>,
): Promise<IncomingFile[]> {
  const input = Object.assign(document.createElement('input'), options, {
    type: 'file',
    accept: 'image/*',
    hidden: true,
  });
  // Safari reports no choice from an input that is outside the page.
  document.body.append(input);
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => {
      input.remove();
      resolve([...(input.files ?? [])].map((file) => ({ name: file.name, source: file })));
    };
    input.click();
  });
}

async function openCamera(): Promise<IncomingFile[] | Webcam> {
  // Only phones' and tablets' browsers have this attribute.
  if ('capture' in HTMLInputElement.prototype) return chooseImages({ capture: 'environment' });
  const video = { facingMode: 'environment', width: { ideal: IMAGE_MAX_SIDE_PX } };
  const stream = await openMediaStream('camera', { video });
  return { stream, close: () => closeMediaStream(stream) };
}

// Scaling a camera's photo would hold up typing. The worker starts with the app, while there is a network.
const thread = new Worker(new URL('../photos/photoWorker.web', window.location.href));
const redraw = wrap<(image: Blob) => Promise<Blob>>(thread);
const loadFailure = new Promise<null>((resolve) => (thread.onerror = () => resolve(null)));

async function prepare({ source }: IncomingFile): Promise<PreparedPhoto> {
  const jpeg = await Promise.race([redraw(source as Blob), loadFailure]);
  if (!jpeg) throw new Refusal('appNotLoaded');
  return { source: jpeg, format: 'jpeg' };
}

export const photos: Photos = {
  openCamera,
  chooseFromLibrary: () => chooseImages({ multiple: true }),
  prepare,
  discard: () => undefined,
};
