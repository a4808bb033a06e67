import type { AttachmentOnDevice } from '../db/attachments';
import type { LocalAttachment } from '../db/tables';
import { i18n } from '../i18n';
import { formatSize } from '../i18n/format';
import { cardStateOf, type PdfCardState } from '../pdf/cardState';
import type { AttachmentView } from './protocol';

const UNTROUBLED_STATES: PdfCardState[] = ['uploading', 'downloading', 'waitingForText', 'searchable'];

export function viewOf(
  attachment: AttachmentOnDevice,
  transfer: number | undefined,
  reachable: boolean,
): AttachmentView {
  const { id, kind, fileName: name, pageCount, sizeBytes, storagePath, uploadState } = attachment;
  const state = cardStateOf(attachment, transfer);
  const pages = pageCount === null ? '' : i18n.t('card.pages', { count: pageCount });
  return {
    id,
    kind,
    name,
    details: [pages, formatSize(sizeBytes)].filter(Boolean).join(' · '),
    state: i18n.t(`pdfState.${state}`),
    isWarning: !UNTROUBLED_STATES.includes(state),
    progress: transfer ?? null,
    availability: [uploadState !== null, storagePath, reachable].join(),
    openLabel: i18n.t('card.openNamed', { name }),
    menuLabel: i18n.t('common.menuFor', { name }),
  };
}

export function cardHtmlOf({ id, kind }: LocalAttachment): string {
  return kind === 'pdf'
    ? `<div data-type="pdf" data-attachment-id="${id}"></div>`
    : `<img data-attachment-id="${id}">`;
}
