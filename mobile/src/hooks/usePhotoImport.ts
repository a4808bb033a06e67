import { useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { IncomingFile } from '../db/fileStore';
import { Refusal } from '../db/refusal';
import type { LocalAttachment } from '../db/tables';
import { describeError } from '../i18n/describeError';
import { importPhoto } from '../photos/importPhoto';
import { photos } from '../platform/photos';
import type { Webcam } from '../platform/photos.types';
import { useDeviceAccess } from './useDeviceAccess';
import { useFeedback } from './useFeedback';
import { useLibrary } from './useLibrary';

export interface PhotoImport {
  takePhoto: () => void;
  pickPhotos: () => void;
  /** Each file succeeds or fails alone, and a failure is shown. */
  importPhotos: (files: IncomingFile[]) => Promise<void>;
  /** The props of `CameraSheet`. */
  camera: { webcam: Webcam | null; onPhoto: (photo: IncomingFile) => void; onClose: () => void };
}

export function usePhotoImport(meetingId: string, onAdded: (image: LocalAttachment) => unknown): PhotoImport {
  const { t } = useTranslation();
  const library = useLibrary();
  const { toast } = useFeedback();
  const withAccess = useDeviceAccess();
  const [webcam, setWebcam] = useState<Webcam | null>(null);
  const latestOnAdded = useRef<typeof onAdded>(null);

  useEffect(() => {
    latestOnAdded.current = onAdded;
  });
  useEffect(() => () => webcam?.close(), [webcam]);

  const actions = useMemo(() => {
    // One at a time: a decoded photo takes about 50 MB.
    async function importPhotos(files: IncomingFile[]): Promise<void> {
      for (const [index, file] of files.entries()) {
        try {
          const image = await importPhoto(library, meetingId, file);
          await latestOnAdded.current?.(image);
        } catch (error) {
          const cause = describeError(error);
          const rest = files.slice(index);
          if (rest.length > 1 && error instanceof Refusal && error.code === 'tooManyAttachments') {
            for (const { source } of rest) photos.discard(source);
            return toast({ message: t('photos.restNotAdded', { count: rest.length, cause }), isError: true });
          }
          toast({ message: t('photos.notAdded', { name: file.name, cause }), isError: true });
        }
      }
    }

    async function takePhoto(): Promise<void> {
      const result = await photos.openCamera();
      if (Array.isArray(result)) await importPhotos(result);
      else setWebcam(result);
    }

    return {
      importPhotos,
      takePhoto: () => withAccess(takePhoto),
      pickPhotos: () => withAccess(async () => importPhotos(await photos.chooseFromLibrary())),
    };
  }, [library, meetingId, t, toast, withAccess]);

  const onClose = (): void => setWebcam(null);
  function onPhoto(photo: IncomingFile): void {
    onClose();
    void actions.importPhotos([photo]);
  }
  return { ...actions, camera: { webcam, onPhoto, onClose } };
}
