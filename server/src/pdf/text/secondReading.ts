import type { PdfiumPage } from '../messages';
import { RIGHT_TO_LEFT } from './bidi';

/** The big brackets of formulas have no Unicode either, but there are few kinds of them. */
const ALPHABET_MIN_GLYPHS = 12;

const countLetters = (text: string): number => text.replace(/\P{L}/gu, '').length;

/** The pages to give to pdf.js: those that did not load, and those that seem to be in a font PDFium cannot map. */
export function doubtfulPages(pages: (PdfiumPage | null)[]): number[] {
  const garbled = pages.flatMap((page) => (page?.unmappedCodes ? page : []));
  const isWriting =
    garbled.some(({ text }) => countLetters(text) === 0) ||
    new Set(garbled.map(({ unmappedCodes }) => unmappedCodes).join('')).size >= ALPHABET_MIN_GLYPHS;
  return pages.flatMap((page, index) => (!page || (isWriting && page.unmappedCodes) ? index : []));
}

/** Whether pdf.js made more of a garbled page than PDFium did. */
export function readsBetter(pdfjsText: string, { text, unmappedCodes = '' }: PdfiumPage): boolean {
  const letters = countLetters(text);
  // pdf.js runs right-to-left words together, which would spoil more than it adds.
  if (RIGHT_TO_LEFT.test(text) && letters > unmappedCodes.length) return false;
  return countLetters(pdfjsText) - letters >= unmappedCodes.length / 2;
}
