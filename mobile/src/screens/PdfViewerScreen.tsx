import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { appendToNote } from '../db/notes';
import { useFeedback } from '../hooks/useFeedback';
import { useLibrary } from '../hooks/useLibrary';
import { useAttachment } from '../hooks/useRecords';
import type { RouteProps } from '../navigation/routes';
import { pageLinkHtml, type PageReference } from '../pdf/pageLink';
import { PdfPane } from '../pdf/PdfPane';

export function PdfViewerScreen({ route, navigation }: RouteProps<'PdfViewer'>): ReactElement {
  const { attachmentId, page, find } = route.params;
  const { t } = useTranslation();
  const library = useLibrary();
  const { toast, attempt } = useFeedback();
  const { data: pdf } = useAttachment(attachmentId);

  async function addToNote(reference: PageReference): Promise<void> {
    if (!pdf) return;
    await appendToNote(library, pdf.meetingId, pageLinkHtml(pdf, reference));
    toast({ message: t(reference.quote ? 'pdf.quoteAdded' : 'pdf.linkAdded', { page: reference.page }) });
  }

  // Once the reader has moved on, a reload should open where they are, not where Search sent them.
  function forgetTarget(reached: number): void {
    if (page !== undefined && reached !== page) navigation.setParams({ page: undefined, find: undefined });
  }

  return (
    <PdfPane
      isFullScreen
      attachmentId={attachmentId}
      page={page}
      find={find}
      onPage={forgetTarget}
      onAddToNote={(reference) => attempt(() => addToNote(reference))}
      onClose={() => navigation.goBack()}
    />
  );
}
