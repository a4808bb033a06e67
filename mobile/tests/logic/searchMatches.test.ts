import { describe, expect, test } from 'vitest';
import { findBestMatch, findMatches } from '../../src/search/matches';
import { parseQuery } from '../../src/search/query';
import { snippetOf } from '../../src/search/snippet';

const highlighted = (text, typed) =>
  findMatches(text, parseQuery(typed)).map(({ start, end }) => text.slice(start, end));

describe('highlights cover exactly the original characters', () => {
  test.each([
    ['The eﬃcient ﬁlter', 'filter', ['ﬁlter']],
    ['The eﬃcient ﬁlter', 'EFFICIENT', ['eﬃcient']],
    ['the mito\u00ADchondria', 'mitochondria', ['mito\u00ADchondria']],
    ['the mito\u00AD\nchondria', 'mitochondria', ['mito\u00AD\nchondria']],
    ['the mito-\r\nchondria', 'mitochondria', ['mito-\r\nchondria']],
    ['a well-\nknown fact', 'well-known', ['well-\nknown']],
    ['a well\u00ADknown fact', 'well known', ['well', 'known']],
    ['a well\u00ADknown fact', '"a well-known fact"', ['a well\u00ADknown fact']],
    ['a well-known fact', '"a well known fact"', ['a well-known fact']],
    ['a well known fact', 'well-known', ['well known']],
    ['state-of-\nthe-art', 'state-of-the-art', ['state-of-\nthe-art']],
    ['by e-mail or email', 'email', ['e-mail', 'email']],
    ['by e-mail or email', 'e-mail', ['e-mail', 'email']],
    ['a T-cell at low-pH', 'T cell pH', ['T', 'cell', 'pH']],
    ['Michaelis–Menten', 'michaelis-menten', ['Michaelis–Menten']],
    ['un caf´e na¨ıve', 'café naive', ['caf´e', 'na¨ıve']],
    ['un cafe\u0301.', 'CAFÉ', ['cafe\u0301']],
    ['Prüfungsvorbereitung', 'pruf bereit', ['Prüf', 'bereit']],
    ['Straße', 'STRASSE', ['Straße']],
    ['İSTANBUL sınıf', 'istanbul SINIF', ['İSTANBUL', 'sınıf']],
    ['Łańcuch Đẳng', 'lancuch dang', ['Łańcuch', 'Đẳng']],
    ['Σημειώσεις', 'ΣΗΜΕΙΩΣΕΙΣ', ['Σημειώσεις']],
    ['细胞有丝分裂过程', '分裂', ['分裂']],
    ['有丝分\n裂', '分裂', ['分\n裂']],
    ['세포 분열은', '분열', ['분열']],
    ['الْكِتَاب', 'کتاب', ['كِتَاب']],
    ['𝐄𝐧𝐭𝐫𝐨𝐩𝐲 🧬🧪', 'entropy 🧬🧪', ['𝐄𝐧𝐭𝐫𝐨𝐩𝐲', '🧬🧪']],
    ['H₂O', 'h2o', ['H₂O']],
    ['iden\uFFFDfica\uFFFDon of a \uFFFDt', 'identification fit', ['iden\uFFFDfica\uFFFDon', '\uFFFDt']],
    ['o\uFFFDce', 'office', ['o\uFFFDce']],
    ['graph of pH', 'ph', ['pH']],
    ['C, C# and C++', 'c++', ['C++']],
    ['vitamin C and D', 'vitamin D', ['vitamin', 'D']],
    ['the cell wall', 'cell w', ['cell w']],
    ['aren’t', "aren't", ['aren’t']],
    ['wall of a cell\nwall', '“cell wall”', ['cell\nwall']],
    ['wall of a cell wall', '"cell wa', ['cell wa']],
    ['a 12" ruler', '12"', ['12"']],
    ['100% or a_b*', '100% a_b*', ['100%', 'a_b*']],
    ['therapist', '"the rapist"', []],
    ['about', 'a-b', []],
  ])('%j, searched for %j', (text, typed, expected) => {
    expect(highlighted(text, typed)).toEqual(expected);
  });
});

test.each(['', ' ', 'a', ' a ', 'e\u0301', '""', '"a"', '´´'])('%j is too short to search for', (typed) => {
  expect(parseQuery(typed)).toBeNull();
});

test('the best match has the words together, and at the start of a word', () => {
  const apart = `cell ${'filler '.repeat(20)}wall ${'filler '.repeat(20)}`;
  expect(findBestMatch(`${apart}the cell wall`, parseQuery('wall cell')).best.start).toBe(apart.length + 4);
  expect(findBestMatch('hashing, as in cuckoo hashing', parseQuery('cuckoo hashing')).best.start).toBe(15);
  expect(findBestMatch('internal RNA', parseQuery('rna')).best).toEqual({ start: 9, end: 12 });
});

test('a snippet is one line of whole words around the match', () => {
  const text = `${'before '.repeat(40)}the\nmito\u00ADchondria ${'after '.repeat(40)}`;
  const [lead, match, tail] = snippetOf(text, parseQuery('mitochondria'));
  expect(lead.text).toMatch(/^…(before ){2,4}the $/);
  expect(match).toEqual({ text: 'mitochondria', isMatch: true });
  expect(tail.text).toMatch(/^( after)+…$/);
});
