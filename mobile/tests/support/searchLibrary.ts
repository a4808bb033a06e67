import { noteIdFor } from '@class-notes/shared/notes/note';
import { freshFields, storeRecord } from '../../src/db/records';
import { indexPdfText } from '../../src/search/indexer';
import { searchLibrary } from '../../src/search/results';

/** Stores a note as a pull does. */
export const putNote = (library, meetingId, plainText) =>
  library.write((tx) =>
    storeRecord(tx, 'Note', {
      ...freshFields(tx),
      id: noteIdFor(meetingId),
      meetingId,
      plainText,
      contentHtml: '',
      blockTimestamps: {},
      version: 1,
      clock: {},
    }),
  );

/** Stores a PDF and its text as a pull does, and gives its id. */
export function putPdf(library, meetingId, pages: string[], fields = {}): Promise<string> {
  return library.write(async (tx) => {
    const pdf = {
      ...freshFields(tx),
      meetingId,
      kind: 'pdf',
      fileName: 'slides.pdf',
      mimeType: 'application/pdf',
      sizeBytes: 1,
      storagePath: null,
      expired: false,
      pageCount: pages.length,
      textState: 'text',
      ...fields,
    };
    await storeRecord(tx, 'Attachment', pdf);
    await indexPdfText(tx, pdf.id, pages.join('\f'));
    return pdf.id;
  });
}

export const search = (library, text, window = {}) =>
  library.read((sql) => searchLibrary(sql, text, { resultCount: Infinity, ...window }));

/** A snippet as text, with its matches in brackets. */
export const bracketed = (runs) => runs.map(({ text, isMatch }) => (isMatch ? `[${text}]` : text)).join('');

export const titlesFound = async (library, text, window = {}) =>
  (await search(library, text, window)).results.map(({ title }) => title.map((run) => run.text).join(''));
