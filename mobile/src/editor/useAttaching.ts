import { hasPdfSignature, PDF_HEAD_BYTES } from '@class-notes/shared/pdfSignature';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import type { IncomingFile } from '../db/fileStore';
import type { LocalAttachment } from '../db/tables';
import { useLibrary } from '../hooks/useLibrary';
import { usePdfImport } from '../hooks/usePdfImport';
import { usePhotoImport } from '../hooks/usePhotoImport';
import { isImageFile } from '../photos/imageFiles';
import { watchDroppedFiles } from '../platform/droppedFiles';
import { cardHtmlOf } from './attachmentViews';
import type { NoteController } from './noteController';

type Attaching = ReturnType<typeof usePdfImport> & ReturnType<typeof usePhotoImport>;

/** Puts picked, dropped and pasted files into the note. */
export function useAttaching(note: NoteController, meetingId: string): Attaching {
  const { files } = useLibrary();
  const showCard = (attachment: LocalAttachment): Promise<void> => note.insert(cardHtmlOf(attachment));
  const pdfs = usePdfImport(meetingId, showCard);
  const photos = usePhotoImport(meetingId, showCard);
  const { importPdfs } = pdfs;
  const { importPhotos } = photos;

  useFocusEffect(
    useCallback(() => {
      const holdsPdf = ({ source }: IncomingFile): Promise<boolean> =>
        files.inspect(source, PDF_HEAD_BYTES).then(
          ({ head }) => hasPdfSignature(head),
          () => false,
        );
      // One at a time, so that the cards stand in the order of the files.
      async function importEach(dropped: IncomingFile[]): Promise<void> {
        for (const file of dropped) {
          const isPhoto = isImageFile(file) && !(await holdsPdf(file));
          await (isPhoto ? importPhotos : importPdfs)([file]);
        }
      }
      return watchDroppedFiles((dropped) => void importEach(dropped));
    }, [files, importPdfs, importPhotos]),
  );

  return { ...pdfs, ...photos };
}
