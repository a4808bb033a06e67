import type { AttachmentOnDevice } from '../db/attachments';

/** Worded by the locale key `pdfState.<state>`. */
export type PdfCardState =
  | 'uploading'
  | 'downloading'
  | 'uploadFailed'
  | 'waitingForUpload'
  | 'expired'
  | 'waitingForText'
  | 'searchable'
  | 'noText'
  | 'locked'
  | 'tooLarge'
  | 'damaged';

type Whereabouts = Pick<AttachmentOnDevice, 'uploadState' | 'storagePath' | 'expired'>;
type Reading = Pick<AttachmentOnDevice, 'textState' | 'pageCount'>;

const STATE_OF_TEXT = {
  text: 'searchable',
  'no-text': 'noText',
  password: 'locked',
  unreadable: 'damaged',
} as const;

/** Why neither this device nor the server has the file, or null if one of them does. */
export function absenceOf(file: Whereabouts): 'expired' | 'waitingForUpload' | null {
  if (file.uploadState !== null || file.storagePath !== null) return null;
  return file.expired ? 'expired' : 'waitingForUpload';
}

export function textStateOf({ textState, pageCount }: Reading): PdfCardState {
  if (textState === null) return 'waitingForText';
  // A file whose pages could be counted is sound, and passed one of the server's bounds.
  return textState === 'unreadable' && pageCount !== null ? 'tooLarge' : STATE_OF_TEXT[textState];
}

/** The one thing that a card says. `transfer` is the fraction done of a running upload or download. */
export function cardStateOf(pdf: Whereabouts & Reading, transfer?: number | null): PdfCardState {
  if (typeof transfer === 'number') return pdf.uploadState === null ? 'downloading' : 'uploading';
  if (pdf.uploadState === 'failed') return 'uploadFailed';
  return absenceOf(pdf) ?? textStateOf(pdf);
}
