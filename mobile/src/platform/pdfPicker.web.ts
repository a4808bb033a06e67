import { getDocumentAsync } from 'expo-document-picker';
import type { IncomingFile } from '../db/fileStore';

/** Gives no files when the user cancels, and in some browsers never answers then. */
export async function choosePdfs(): Promise<IncomingFile[]> {
  const { assets } = await getDocumentAsync({ type: 'application/pdf', multiple: true, base64: false });
  return (assets ?? []).map(({ name, uri, file }) => {
    URL.revokeObjectURL(uri);
    return { name, source: file! };
  });
}

/** A browser makes no copy of a chosen file. */
export function discardChosen(): void {}
