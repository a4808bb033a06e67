import { randomUUID } from 'node:crypto';
import { extname } from 'node:path';
import { disk } from '../fileSystem/disk';

const answers = [];

export const imagePicker = {
  isCameraAllowed: true,
  isLibraryAllowed: true,
  /**
   * Sets what the user takes or chooses next. Each image is `{ name?, pixels }`, where `pixels` is what
   * the manipulator's stand-in reads: `{ width, height, exif? }`, or anything else for a damaged file.
   */
  willChoose: (...images) => void answers.push(images),
};

function answer() {
  const images = answers.shift();
  if (!images) return { canceled: true, assets: null };
  const assets = images.map(({ name = null, pixels }) => ({
    fileName: name,
    uri: disk.putInCache(
      JSON.stringify(pixels),
      `ImagePicker/${randomUUID()}${extname(name ?? 'photo.jpg')}`,
    ),
  }));
  return { canceled: false, assets };
}

export const requestCameraPermissionsAsync = async () => ({ granted: imagePicker.isCameraAllowed });
export const requestMediaLibraryPermissionsAsync = async () => ({ granted: imagePicker.isLibraryAllowed });
export const launchCameraAsync = async () => answer();
export const launchImageLibraryAsync = async () => answer();
