import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import type { IncomingFile } from '../db/fileStore';
import { Refusal } from '../db/refusal';

/** Android reports a download with no extension as octet-stream. The import judges by content. */
const OFFERED_TYPES = ['application/pdf', 'application/octet-stream'];

/** Gives no files when the user cancels. */
export async function choosePdfs(): Promise<IncomingFile[]> {
  const { assets } = await getDocumentAsync({ type: OFFERED_TYPES, multiple: true }).catch(
    (error: { code?: string }) => {
      throw error.code === 'ERR_PICKING_IN_PROGRESS' ? new Refusal('pickerBusy') : (error as Error);
    },
  );
  return (assets ?? []).map(({ name, uri }) => ({ name, source: uri }));
}

/** Removes the picker's copy of a file that was not imported. */
export function discardChosen({ source }: IncomingFile): void {
  const copy = new File(source as string);
  if (copy.exists) copy.delete();
}
