import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { SharedFile } from './share.types';
import { temporaryFile } from './temporaryFiles';

/** Opens the share sheet. The sheet takes a file's name from its path, so it gets a named copy. */
export async function shareFile(file: SharedFile): Promise<void> {
  const copy = temporaryFile(file.name);
  if ('text' in file) copy.write(file.text);
  else await new File(file.source as string).copy(copy);
  try {
    await shareAsync(copy.uri, { mimeType: file.mimeType, dialogTitle: file.name });
  } catch (error) {
    // A second tap finds Android's sheet already opening.
    if ((error as { code?: string }).code !== 'ERR_SHARING_IN_PROGRESS') throw error;
  }
}
