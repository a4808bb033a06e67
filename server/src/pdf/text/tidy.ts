/** Gives any reader's text the stored form: NFC, single spaces and line feeds, and no control characters. */
export function tidyText(text: string): string {
  return (
    text
      .replace(/[^\P{Cc}\n\r]|[\p{Cs}\uFFFE\uFFFF]/gu, ' ')
      // Beside a letter an unknown glyph is a ligature. Elsewhere it is a bullet or a symbol.
      .replace(/\uFFFD(?:\uFFFD{2,}|(?<!\p{L}\uFFFD)\uFFFD?(?![\p{L}\uFFFD]))/gu, ' ')
      .replace(/\s{2,}|[^\S \n]/g, (blank) => (/[\n\r]/.test(blank) ? '\n' : ' '))
      .trim()
      .normalize('NFC')
  );
}
