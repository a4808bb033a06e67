import { useEffect, useState } from 'react';
import type { AttachmentOnDevice } from '../db/attachments';
import type { FileSource } from '../db/fileStore';
import { lastPageOf } from '../db/readingPositions';
import { describeError } from '../i18n/describeError';
import { useAppSelector } from '../store/hooks';
import { useOpenAccount } from './useLibrary';

export interface StoredPdf {
  source: FileSource;
  lastPage: number;
}

interface StoredPdfState {
  file: StoredPdf | undefined;
  error: string | undefined;
  retry: () => void;
}

/** Opens a PDF, downloading it first if need be. It tries again when the file or the server turns up. */
export function useStoredPdf({ id, uploadState, storagePath }: AttachmentOnDevice): StoredPdfState {
  const { library, sync } = useOpenAccount();
  const reachable = useAppSelector((state) => state.sync.status.reachable);
  const [file, setFile] = useState<StoredPdf>();
  const [error, setError] = useState<string>();
  const [retries, setRetries] = useState(0);
  const isHeld = uploadState !== null;
  const isWanted = !file && (isHeld || storagePath !== null);

  useEffect(() => {
    if (!isWanted) return;
    let isCurrent = true;
    async function open(): Promise<StoredPdf> {
      if (!isHeld) await sync.fetchFile(id);
      const [source, lastPage] = await Promise.all([
        library.files.open(id),
        library.read((sql) => lastPageOf(sql, id)),
      ]);
      return { source, lastPage };
    }
    open().then(
      (opened) => isCurrent && setFile(opened),
      (cause: unknown) => isCurrent && setError(describeError(cause)),
    );
    return () => {
      isCurrent = false;
      setError(undefined);
    };
  }, [library, sync, id, isHeld, isWanted, reachable, retries]);

  return { file, error, retry: () => setRetries(retries + 1) };
}
