import { MEGABYTE, NOTE_MAX_BYTES } from '@class-notes/shared/limits';
import type { AudioMark } from '@class-notes/shared/records';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { Skeletons } from '../components/Skeletons';
import { useFeedback } from '../hooks/useFeedback';
import { useAttachments } from '../hooks/useRecords';
import type { NoteController } from './noteController';
import { NoteSurface } from './NoteSurface';
import { PageFeed } from './PageFeed';
import type { PageEvent } from './protocol';
import { useCardActions } from './useCardActions';

interface NoteBodyProps {
  note: NoteController;
  meetingId: string;
  /** A search query to scroll to, and the PDF that it was found in. */
  find?: string;
  foundIn?: string;
  onOpenPdf: (id: string, page?: number) => void;
  onPlay: (mark: AudioMark | undefined) => void;
}

/** The note's page, and the app's answers to what it asks. */
export function NoteBody({ note, meetingId, find, foundIn, onOpenPdf, onPlay }: NoteBodyProps): ReactElement {
  const { t } = useTranslation();
  const { toast, attempt } = useFeedback();
  const cards = useCardActions(note, meetingId, onOpenPdf);
  const attachments = useAttachments(meetingId).data;
  const [hasFailed, setFailed] = useState(false);

  useEffect(() => {
    if (find) note.send({ type: 'reveal', query: find, cardId: foundIn });
  }, [note, find, foundIn]);

  function answer(event: PageEvent): unknown {
    switch (event.type) {
      case 'tooLarge':
        return toast({
          message: t('refusals.noteTooLarge', { limit: NOTE_MAX_BYTES / MEGABYTE }),
          isError: true,
        });
      case 'open':
        return onOpenPdf(event.id, event.page);
      case 'play':
        return onPlay(note.markOf(event.blockId));
      case 'menu':
        return cards.showMenu(event.id, event.inNote);
      case 'photoWanted':
        return cards.sendPhoto(event.id);
      case 'pasteHeld':
        return cards.adoptPasted(event.ids);
      default:
        return note.hear(event);
    }
  }

  if (hasFailed) {
    return (
      <EmptyState icon={CircleAlert} title={t('common.loadFailed')} hint={t('refusals.appNotLoaded')}>
        <Button label={t('common.retry')} onPress={() => setFailed(false)} />
      </EmptyState>
    );
  }
  if (!attachments) return <Skeletons />;
  return (
    <>
      <PageFeed note={note} attachments={attachments} />
      <NoteSurface
        connect={note.connect}
        onEvent={(event) => attempt(() => answer(event))}
        onLoadFailed={() => setFailed(true)}
      />
    </>
  );
}
