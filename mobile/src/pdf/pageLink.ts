import { escapeUTF8 } from 'entities/escape';
import type { LocalAttachment } from '../db/tables';
import { i18n } from '../i18n';

export interface PageReference {
  page: number;
  /** The selected text, if there was any. */
  quote: string | null;
}

/** A selection as running text, without the page's line breaks and ligatures. */
export function quoteOf(selected: string): string | null {
  const text = selected
    .replace(/[\uFB00-\uFB06]/g, (ligature) => ligature.normalize('NFKC'))
    .replace(/(\p{L}-)\r?\n(?=\p{L})/gu, '$1')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
  return text === '' ? null : text;
}

/** The note blocks for "Add to note": the quote, if any, and a link that reopens the page. */
export function pageLinkHtml(
  pdf: Pick<LocalAttachment, 'id' | 'fileName'>,
  { page, quote }: PageReference,
): string {
  const label = escapeUTF8(i18n.t('pdf.pageLink', { name: pdf.fileName, page }));
  const link = `<p><a data-attachment-id="${pdf.id}" data-page="${page}">${label}</a></p>`;
  return quote ? `<blockquote><p>${escapeUTF8(quote)}</p></blockquote>${link}` : link;
}
