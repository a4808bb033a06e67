import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { SharedFile } from './share.types';
import { temporaryFile } from './temporaryFiles';

/** Opens the share sheet. The sheet takes a file's name from its path, so it gets a named copy. */
export async function shareFile(file: SharedFile): Promise<void> {
  const copy = temporaryFile(file.name);
  if ('text' in file) copy.write(file.text);
  else await new File(file.source as string).copy(copy);
  await shareAsync(copy.uri, { mimeType: file.mimeType, dialogTitle: file.name });
}
