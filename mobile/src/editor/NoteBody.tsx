import { MEGABYTE, NOTE_MAX_BYTES } from '@class-notes/shared/limits';
import { CONFLICTED_COPY_LABEL } from '@class-notes/shared/notes/merge';
import type { AudioMark } from '@class-notes/shared/records';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { Skeletons } from '../components/Skeletons';
import { useFeedback } from '../hooks/useFeedback';
import { useAttachments } from '../hooks/useRecords';
import { useAppSelector } from '../store/hooks';
import { viewOf } from './attachmentViews';
import type { NoteController } from './noteController';
import { NoteSurface } from './NoteSurface';
import type { PageEvent } from './protocol';
import { useCardActions } from './useCardActions';

interface NoteBodyProps {
  note: NoteController;
  meetingId: string;
  /** A search query to scroll to. */
  find?: string;
  onOpenPdf: (id: string, page?: number) => void;
  onPlay: (mark: AudioMark | undefined) => void;
}

/** The note's page, told how to look and what its attachments are, and answered when it asks. */
export function NoteBody({ note, meetingId, find, onOpenPdf, onPlay }: NoteBodyProps): ReactElement {
  const { t } = useTranslation();
  const { toast, attempt } = useFeedback();
  const cards = useCardActions(note, meetingId, onOpenPdf);
  const attachments = useAttachments(meetingId).data;
  const transfers = useAppSelector((state) => state.sync.transfers);
  const reachable = useAppSelector((state) => state.sync.status.reachable);
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const { fontScale } = useWindowDimensions();
  const [hasFailed, setFailed] = useState(false);

  useEffect(() => {
    const labels = { ...t('note', { returnObjects: true }), conflictedCopy: CONFLICTED_COPY_LABEL };
    note.send({ type: 'appearance', appearance: { scheme, fontScale, labels } });
  }, [note, scheme, fontScale, t]);

  useEffect(() => {
    const views = attachments?.map((attachment) => viewOf(attachment, transfers[attachment.id], reachable));
    if (views) note.send({ type: 'attachments', attachments: views });
  }, [note, attachments, transfers, reachable]);

  useEffect(() => {
    if (find) note.send({ type: 'reveal', query: find });
  }, [note, find]);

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
    <NoteSurface
      connect={note.connect}
      onEvent={(event) => attempt(() => answer(event))}
      onLoadFailed={() => setFailed(true)}
    />
  );
}
