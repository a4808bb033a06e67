import { IMAGE_MAX_SIDE_PX } from '@class-notes/shared/limits';
import type { IncomingFile } from '../db/fileStore';
import { fittedSize, JPEG_QUALITY } from '../photos/imageFiles';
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

async function prepare({ source }: IncomingFile): Promise<PreparedPhoto> {
  const upright = await createImageBitmap(source as Blob);
  try {
    const { width, height } = fittedSize(upright);
    const canvas = new OffscreenCanvas(width, height);
    const context = canvas.getContext('2d')!;
    // JPEG has no transparency, and would show the clear parts of a diagram as black.
    context.fillStyle = 'white';
    context.fillRect(0, 0, width, height);
    context.imageSmoothingQuality = 'high';
    context.drawImage(upright, 0, 0, width, height);
    return {
      source: await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY }),
      format: 'jpeg',
    };
  } finally {
    upright.close();
  }
}

export const photos: Photos = {
  openCamera,
  chooseFromLibrary: () => chooseImages({ multiple: true }),
  prepare,
  discard: () => undefined,
};
