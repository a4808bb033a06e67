import { findAttachment } from '../db/attachments';
import { Refusal } from '../db/refusal';
import { PDF_TYPE } from '../pdf/importPdf';
import { shareFile } from '../platform/share';
import { useFeedback } from './useFeedback';
import { useOpenAccount } from './useLibrary';

/** iOS and most apps go by the extension, which a renamed file may have lost. */
const withPdfExtension = (name: string): string => (/\.pdf$/i.test(name) ? name : `${name}.pdf`);

/** A second tap while the file downloads must not open a second sheet. */
const beingFetched = new Set<string>();

export function usePdfActions(): { sharePdf: (attachment: { id: string }) => void } {
  const { library, sync } = useOpenAccount();
  const { attempt } = useFeedback();

  async function share(id: string): Promise<void> {
    const pdf = await library.read((sql) => findAttachment(sql, id));
    if (!pdf) throw new Refusal('recordGone');
    if (pdf.uploadState === null) {
      if (beingFetched.has(id)) return;
      beingFetched.add(id);
      await sync.fetchFile(id).finally(() => beingFetched.delete(id));
    }
    const source = await library.files.open(id);
    await shareFile({ name: withPdfExtension(pdf.fileName), mimeType: PDF_TYPE, source });
  }

  return { sharePdf: ({ id }) => attempt(() => share(id)) };
}
