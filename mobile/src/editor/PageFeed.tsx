import { CONFLICTED_COPY_LABEL } from '@class-notes/shared/notes/merge';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useColorScheme, useWindowDimensions } from 'react-native';
import type { AttachmentOnDevice } from '../db/attachments';
import { useAppSelector } from '../store/hooks';
import { viewOf } from './attachmentViews';
import type { NoteController } from './noteController';

interface PageFeedProps {
  note: NoteController;
  attachments: AttachmentOnDevice[];
}

/**
 * Tells the page how to look and what its attachments are. It is a component of its own so that each
 * step of a transfer does not render the web view again.
 */
export function PageFeed({ note, attachments }: PageFeedProps): null {
  const { t } = useTranslation();
  const transfers = useAppSelector((state) => state.sync.transfers);
  const reachable = useAppSelector((state) => state.sync.status.reachable);
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const { fontScale } = useWindowDimensions();

  useEffect(() => {
    const labels = { ...t('note', { returnObjects: true }), conflictedCopy: CONFLICTED_COPY_LABEL };
    note.send({ type: 'appearance', appearance: { scheme, fontScale, labels } });
  }, [note, scheme, fontScale, t]);

  useEffect(() => {
    const views = attachments.map((attachment) => viewOf(attachment, transfers[attachment.id], reachable));
    note.send({ type: 'attachments', attachments: views });
  }, [note, attachments, transfers, reachable]);

  return null;
}
