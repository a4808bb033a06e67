import { readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { fileURLToPath } from 'node:url';

/** What the share sheet was given, oldest first. Like another app, a test reads the bytes afterwards. */
export const sharedFiles = [];

export const isAvailableAsync = async () => true;

export async function shareAsync(uri, { mimeType } = {}) {
  const path = fileURLToPath(uri);
  sharedFiles.push({ name: basename(path), mimeType, read: () => readFileSync(path) });
}
