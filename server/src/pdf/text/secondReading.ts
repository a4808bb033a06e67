import type { PdfiumPage } from '../messages';

/**
 * Whether pdf.js made more of a garbled page than PDFium did. Where it knows no more, it gives each glyph's
 * code as if that were the character.
 */
export function readsBetter(pdfjsText: string, { text, unmappedCodes = '' }: PdfiumPage): boolean {
  const countLetters = (some: string): number => some.replace(/\P{L}/gu, '').length;
  return countLetters(pdfjsText) - countLetters(text) >= unmappedCodes.length / 2;
}
