import { describe, expect, test } from 'vitest';
import { asSearchText, findInLayerText } from '../../src/pdf/browser/layerMatches';
import { findTyped, lineOf, searchByReading, startingMatch } from '../../src/pdf/find';
import { pageLinkHtml, quoteOf } from '../../src/pdf/pageLink';
import { parseQuery } from '../../src/search/query';

const PAGES = [
  'The cell wall',
  'A wall, and far from it a cell',
  'No such words',
  'cell\nwall and cell wall',
];
const search = searchByReading(PAGES.length, async (page) => PAGES[page - 1]);

const places = (found) =>
  found.matches.map((match) => `${match.onPage.page}: ${lineOf(match).find((run) => run.isMatch).text}`);

describe('finding', () => {
  test('takes several words as a phrase', async () => {
    expect(places(await findTyped('Cell wall', search))).toEqual([
      '1: cell wall',
      '4: cell wall',
      '4: cell wall',
    ]);
  });

  test('takes them one by one where the PDF lacks the phrase', async () => {
    expect(places(await findTyped('words far', search))).toEqual(['2: far', '3: words']);
  });

  test('finds what Search found on the page that it named', async () => {
    expect(places(await findTyped('cell wall', search, 2))).toContain('2: wall');
  });

  test('waits for two characters', async () => {
    expect(await findTyped('c', search)).toBeNull();
  });

  test('starts from the page being read, and wraps round', async () => {
    expect(startingMatch(await findTyped('cell', search), 3, false)).toBe(2);
    expect(startingMatch(await findTyped('far', search), 3, false)).toBe(0);
  });

  test('after Search, starts at the match that its snippet showed', async () => {
    const page = searchByReading(1, async () => 'Organelles, then the organ');
    const inWord = searchByReading(1, async () => 'A microorganism, then the organ');
    expect(startingMatch(await findTyped('organ', page), 1, true)).toBe(0);
    expect(startingMatch(await findTyped('organ', inWord), 1, true)).toBe(1);
  });

  test('goes on past a page that cannot be read', async () => {
    const damaged = searchByReading(2, async (page) => (page === 1 ? Promise.reject(new Error()) : 'cell'));
    expect(places(await findTyped('cell', damaged))).toEqual(['2: cell']);
  });
});

test.each([
  ['a ligature', 'The eﬃcient ﬁlter', 'filter', 'ﬁlter'],
  ['a line-end hyphen', 'the mito-\nchondria are', 'mitochondria', 'mito-\nchondria'],
  ['an accent set apart', 'by Szemer ´ edi in', 'Szemerédi', 'Szemer ´ edi'],
  ['letter spacing', 'the K R E B S cycle', 'krebs', 'K R E B S'],
  ['a glyph with no Unicode', 'see h\u001dps here', 'https', 'h\uFFFDps'],
  ['a reversed lam-alef', 'العشرة األوائل', 'الأوائل', 'األوائل'],
])('highlights across %s in the viewer’s own text', (_, layerText, typed, highlighted) => {
  const text = asSearchText(layerText);
  const ranges = findInLayerText(text, parseQuery(typed), 1);
  expect(ranges.map(({ start, end }) => text.slice(start, end))).toEqual([highlighted]);
});

test('never matches across words when the page has all its matches', () => {
  expect(findInLayerText('the rapid therapist', parseQuery('therap'), 1)).toEqual([{ start: 10, end: 16 }]);
});

test('a quote is running text, and stays text in the note', () => {
  const quote = quoteOf(' if a<b, the ﬁlter is well-\nknown\nand x² stays ');
  expect(quote).toBe('if a<b, the filter is well-known and x² stays');
  expect(quoteOf(' \n')).toBeNull();
  expect(pageLinkHtml({ id: 'id', fileName: '<i>.pdf' }, { page: 7, quote })).toBe(
    '<blockquote><p>if a&lt;b, the filter is well-known and x² stays</p></blockquote>' +
      '<p><a data-attachment-id="id" data-page="7">&lt;i&gt;.pdf, page 7</a></p>',
  );
});
