import { CONFLICTED_COPY_LABEL } from '@class-notes/shared/notes/merge';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { exportMeeting, type MeetingExport } from '../export/exportMeeting';
import type { PageWording } from '../export/meetingPage';
import { formatDay, formatDuration } from '../i18n/format';
import { printHtml } from '../platform/print';
import { shareFile } from '../platform/share';
import { saveOpenNotes } from '../store/pendingWork';
import { useFeedback } from './useFeedback';
import { useOpenAccount } from './useLibrary';

const SLOW_AFTER_MS = 700;

/** Both reject on failure, so run them from a menu or through `attempt`. */
export function useNoteExport(meetingId: string): {
  exportHtml: () => Promise<void>;
  print: () => Promise<void>;
} {
  const { t, i18n } = useTranslation();
  const { library, sync } = useOpenAccount();
  const { toast } = useFeedback();
  const isPreparing = useRef(false);

  const wording: PageWording = {
    language: i18n.language,
    conflictedCopy: CONFLICTED_COPY_LABEL,
    pdfsHeading: t('export.pdfs'),
    recordingsHeading: t('export.recordings'),
    pdfCard: (fileName) => t('export.pdfCard', { fileName }),
    missingImage: (fileName) => t('export.missingImage', { fileName }),
    when: ({ date }) => formatDay(date),
    duration: formatDuration,
  };

  async function prepare(): Promise<MeetingExport> {
    isPreparing.current = true;
    const slow = setTimeout(() => toast({ message: t('export.preparing') }), SLOW_AFTER_MS);
    try {
      await saveOpenNotes();
      return await exportMeeting(library, meetingId, { fetchFile: (id) => sync.fetchFile(id), wording });
    } finally {
      clearTimeout(slow);
      isPreparing.current = false;
    }
  }

  async function deliver(send: (page: MeetingExport) => Promise<void>): Promise<void> {
    if (isPreparing.current) return;
    const page = await prepare();
    await send(page);
    // Said afterwards, or the system's dialog would cover it.
    if (page.missingImages > 0) {
      toast({ message: t('export.missingImages', { count: page.missingImages }), isError: true });
    }
  }

  return {
    exportHtml: () =>
      deliver(({ fileName, html }) => shareFile({ name: fileName, mimeType: 'text/html', text: html })),
    print: () => deliver(({ html }) => printHtml(html)),
  };
}
