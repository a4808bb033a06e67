import { expose } from 'comlink';
import { fittedSize, JPEG_QUALITY } from './imageFiles';

async function redraw(image: Blob): Promise<Blob> {
  const upright = await createImageBitmap(image);
  try {
    const { width, height } = fittedSize(upright);
    const canvas = new OffscreenCanvas(width, height);
    const context = canvas.getContext('2d')!;
    // JPEG has no transparency, and would show the clear parts of a diagram as black.
    context.fillStyle = 'white';
    context.fillRect(0, 0, width, height);
    context.imageSmoothingQuality = 'high';
    context.drawImage(upright, 0, 0, width, height);
    return await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
  } finally {
    upright.close();
  }
}

expose(redraw);
