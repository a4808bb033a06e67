import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { IncomingFile } from '../db/fileStore';
import type { LocalAttachment } from '../db/tables';
import { describeError } from '../i18n/describeError';
import { importPdf } from '../pdf/importPdf';
import { choosePdfs, discardChosen } from '../platform/pdfPicker';
import { useFeedback } from './useFeedback';
import { useLibrary } from './useLibrary';

interface PdfImport {
  pickPdfs: () => void;
  /** Each file succeeds or fails alone, in order, and a refusal is shown. Never rejects. */
  importPdfs: (files: IncomingFile[]) => Promise<void>;
}

/** Nothing waits on the picker, because a cancelled one may never answer. */
export function usePdfImport(
  meetingId: string,
  onAdded: (attachment: LocalAttachment) => unknown,
): PdfImport {
  const { t } = useTranslation();
  const library = useLibrary();
  const { toast, attempt } = useFeedback();
  const latestOnAdded = useRef(onAdded);
  useEffect(() => {
    latestOnAdded.current = onAdded;
  });

  async function importPdfs(files: IncomingFile[]): Promise<void> {
    for (const file of files) {
      await importPdf(library, meetingId, file).then(
        (attachment) => attempt(() => latestOnAdded.current(attachment)),
        (error: unknown) => {
          const cause = describeError(error);
          toast({ message: t('pdf.notImported', { name: file.name, cause }), isError: true });
          attempt(() => discardChosen(file));
        },
      );
    }
  }

  return { importPdfs, pickPdfs: () => attempt(async () => importPdfs(await choosePdfs())) };
}
