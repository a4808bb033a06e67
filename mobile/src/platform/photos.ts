import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  requestMediaLibraryPermissionsAsync,
  type ImagePickerOptions,
  type ImagePickerResult,
} from 'expo-image-picker';
import type { IncomingFile } from '../db/fileStore';
import { fittedSize, JPEG_QUALITY } from '../photos/imageFiles';
import { PermissionDenied } from './permissions';
import type { Photos, PreparedPhoto } from './photos.types';

/** At full quality the picker hands over the file as it is, so it is compressed only once. */
const ORIGINAL_IMAGES: ImagePickerOptions = { mediaTypes: 'images', quality: 1 };

/** As JPEG, the clear parts of these would turn black. */
const MAY_BE_TRANSPARENT = /\.(png|gif|webp)$/i;

const filesOf = ({ assets }: ImagePickerResult): IncomingFile[] =>
  (assets ?? []).map(({ fileName, uri }) => ({ name: fileName ?? new File(uri).name, source: uri }));

async function openCamera(): Promise<IncomingFile[]> {
  if (!(await requestCameraPermissionsAsync()).granted) throw new PermissionDenied('camera');
  try {
    return filesOf(await launchCameraAsync(ORIGINAL_IMAGES));
  } catch (error) {
    // Android 9 and earlier also ask for storage here.
    const isDenied = (error as { code?: string }).code === 'ERR_USER_REJECTED_PERMISSIONS';
    throw isDenied ? new PermissionDenied('photos') : error;
  }
}

async function chooseFromLibrary(): Promise<IncomingFile[]> {
  if (!(await requestMediaLibraryPermissionsAsync()).granted) throw new PermissionDenied('photos');
  const options = { ...ORIGINAL_IMAGES, allowsMultipleSelection: true, orderedSelection: true };
  return filesOf(await launchImageLibraryAsync(options));
}

async function prepare({ source }: IncomingFile): Promise<PreparedPhoto> {
  const uri = source as string;
  const context = ImageManipulator.manipulate(uri);
  // Each of these holds a whole bitmap, so they go before the next photo is read.
  const held: { release(): void }[] = [context];
  try {
    // The picker's width and height can be swapped or zero, so the upright image is measured.
    const upright = await context.renderAsync();
    held.push(upright);
    const fitted = await context.resize(fittedSize(upright)).renderAsync();
    held.push(fitted);
    const format = MAY_BE_TRANSPARENT.test(uri) ? SaveFormat.PNG : SaveFormat.JPEG;
    return { source: (await fitted.saveAsync({ format, compress: JPEG_QUALITY })).uri, format };
  } finally {
    for (const object of held) object.release();
  }
}

export const photos: Photos = {
  openCamera,
  chooseFromLibrary,
  prepare,
  discard(source) {
    const copy = new File(source as string);
    if (copy.exists) copy.delete();
  },
};
