import { IMAGE_MAX_SIDE_PX } from '@class-notes/shared/limits';
import type { IncomingFile } from '../db/fileStore';

export const JPEG_QUALITY = 0.85;

interface Size {
  width: number;
  height: number;
}

/** Scales down to the limit, and never up. */
export function fittedSize({ width, height }: Size): Size {
  const scale = Math.min(1, IMAGE_MAX_SIDE_PX / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}

export const IMAGE_EXTENSION = /\.(jpe?g|jfif|png|gif|webp|avif|hei[cf]|bmp|tiff?|svg)$/i;

/** Tells a dropped or pasted file that is meant as an image. Whether it can be read is found on import. */
export function isImageFile({ name, source }: IncomingFile): boolean {
  return IMAGE_EXTENSION.test(name) || (typeof source !== 'string' && source.type.startsWith('image/'));
}
