import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { listMissingFiles, type MissingFile } from '../db/subjectFiles';
import { describeError } from '../i18n/describeError';
import { useAppSelector } from '../store/hooks';
import { useFeedback, type Toast } from './useFeedback';
import { useOpenAccount } from './useLibrary';

interface SubjectDownload {
  /** Goes on after the screen is left, and ends with a toast. */
  download: () => void;
  /** From 0 to 1 by bytes, or null while nothing is being downloaded. */
  fraction: number | null;
}

/** Brings all of a subject's files to this device. */
export function useSubjectDownload(subjectId: string): SubjectDownload {
  const { t } = useTranslation();
  const { library, sync } = useOpenAccount();
  const { toast, attempt } = useFeedback();
  const isRunning = useRef(false);
  const [step, setStep] = useState<{ file: MissingFile; doneBytes: number; totalBytes: number } | null>(null);
  const ofFile = useAppSelector((state) => (step && state.sync.transfers[step.file.id]) ?? 0);

  async function fetchMissing(): Promise<Toast> {
    const missing = await library.read((sql) => listMissingFiles(sql, subjectId));
    const available = missing.filter(({ storagePath }) => storagePath !== null);
    const totalBytes = available.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0) || 1;
    const failures: unknown[] = [];
    let doneBytes = 0;
    for (const file of available) {
      setStep({ file, doneBytes, totalBytes });
      await sync.fetchFile(file.id).catch((error: unknown) => failures.push(error));
      doneBytes += file.sizeBytes;
    }
    if (failures.length > 0) {
      const cause = describeError(failures[0]);
      return { message: t('pdfOffline.failed', { count: failures.length, cause }), isError: true };
    }
    const count = missing.length - available.length;
    return { message: count > 0 ? t('pdfOffline.waiting', { count }) : t('pdfOffline.done') };
  }

  function download(): void {
    if (isRunning.current) return;
    isRunning.current = true;
    attempt(() =>
      fetchMissing()
        .then(toast)
        .finally(() => {
          isRunning.current = false;
          setStep(null);
        }),
    );
  }

  return { download, fraction: step && (step.doneBytes + ofFile * step.file.sizeBytes) / step.totalBytes };
}
