// An "image" here is a JSON file of `{ width, height, exif? }`. As on phones, loading turns it upright,
// and saving writes the pixels alone.
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { disk } from '../fileSystem/disk';

export const SaveFormat = { JPEG: 'jpeg', PNG: 'png' };

/** The contexts and images that have not been released. */
export const bitmapsInMemory = new Set();

function held(object) {
  bitmapsInMemory.add(object);
  return Object.assign(object, { release: () => bitmapsInMemory.delete(object) });
}

function loadUpright(uri) {
  const { width, height, exif } = JSON.parse(readFileSync(fileURLToPath(uri), 'utf8'));
  if (!width) throw new Error('Could not load the image');
  return exif?.Orientation >= 5 ? { width: height, height: width } : { width, height };
}

function manipulate(uri) {
  let resized;
  const context = held({
    resize(size) {
      resized = size;
      return context;
    },
    async renderAsync() {
      const size = { ...loadUpright(uri), ...resized };
      async function saveAsync({ format }) {
        disk.requireSpace();
        return {
          ...size,
          uri: disk.putInCache(JSON.stringify(size), `ImageManipulator/${randomUUID()}.${format}`),
        };
      }
      return held({ ...size, saveAsync });
    },
  });
  return context;
}

export const ImageManipulator = { manipulate };
