import fc from 'fast-check';
import { expect, test } from 'vitest';
import { findMatches } from '../../src/search/matches';
import { passagesOf } from '../../src/search/passages';
import { findInPdf } from '../../src/search/pdfPages';
import { parseQuery } from '../../src/search/query';
import { putNote, putPdf, search } from '../support/searchLibrary';
import { addMeeting, addSubject, openTestLibrary } from '../support/testLibrary';

const RUNS = { seed: 20270111, numRuns: 100 };
const textOf = (pieces, minLength, maxLength) =>
  fc.array(fc.constantFrom(...pieces), { minLength, maxLength, size: 'max' }).map((parts) => parts.join(''));

const ACCENTED = [...'abeABÉéäçC', 'e\u0301'];
const accentedWord = (minLength, maxLength) => textOf(ACCENTED, minLength, maxLength);
const prose = fc.array(accentedWord(1, 7), { maxLength: 8 }).map((words) => words.join(' '));
const plain = (text) => text.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase();

const AWKWARD = [...'ftiaF  \n--"*+(:%\'’ßﬁİ´²…分裂가🧬𝐚\u00AD\uFFFD\u0301\u200B\u0640', 'NEAR', '-\n'];

test('the meetings found are those in which a plain scan finds every word', async () => {
  const meetings = fc.array(fc.record({ note: prose, pages: fc.array(prose, { maxLength: 3 }) }), {
    minLength: 4,
    maxLength: 6,
  });
  const queries = fc.array(fc.array(accentedWord(3, 3), { minLength: 1, maxLength: 2 }), {
    minLength: 8,
    maxLength: 8,
  });
  let foundCount = 0;
  const property = fc.asyncProperty(meetings, queries, async (contents, wordLists) => {
    const library = await openTestLibrary();
    const subject = await addSubject(library, '0');
    const ids = [];
    for (const { note, pages } of contents) {
      ids.push((await addMeeting(library, subject.id, '0')).id);
      await putNote(library, ids.at(-1), note);
      await putPdf(library, ids.at(-1), pages, { fileName: '0' });
    }
    for (const words of wordLists) {
      const expected = ids.filter((_, index) => {
        const { note, pages } = contents[index];
        return words.every((word) => plain([note, ...pages].join(' ')).includes(plain(word)));
      });
      const { results } = await search(library, words.join(' '));
      expect(results.map(({ id }) => id).sort()).toEqual(expected.sort());
      foundCount += results.length;
    }
  });
  await fc.assert(property, RUNS);
  expect(foundCount).toBeGreaterThan(RUNS.numRuns);
});

test('highlights cover the characters that a plain scan finds, and no others', () => {
  const property = fc.property(textOf([...ACCENTED, ' '], 40, 120), accentedWord(3, 3), (text, word) => {
    const expected = new Set();
    const letters = [...text.matchAll(/.\p{M}*/gu)];
    letters.forEach(({ index }, at) => {
      const run = letters.slice(at, at + 3).join('');
      if (plain(run) === plain(word))
        for (let unit = 0; unit < run.length; unit++) expected.add(index + unit);
    });
    const covered = findMatches(text, parseQuery(word)).flatMap(({ start, end }) =>
      Array.from({ length: end - start }, (_, unit) => start + unit),
    );
    expect(covered).toEqual([...expected]);
  });
  fc.assert(property, { ...RUNS, numRuns: 10 * RUNS.numRuns });
});

test('index and highlighter agree on any text and any query', async () => {
  const pageTexts = fc.array(textOf(AWKWARD, 0, 40), { minLength: 10, maxLength: 10 });
  const queries = fc.array(textOf(AWKWARD, 1, 5), { minLength: 10, maxLength: 10 });
  const property = fc.asyncProperty(pageTexts, queries, async (pages, typedTexts) => {
    const library = await openTestLibrary();
    const meeting = await addMeeting(library, (await addSubject(library, '0')).id, '0');
    const pdfId = await putPdf(library, meeting.id, pages, { fileName: '0' });
    for (const typed of typedTexts) {
      const query = parseQuery(typed);
      if (!query) continue;
      const highlighted = pages.flatMap((text, index) =>
        findMatches(text, query).length > 0 ? [index + 1] : [],
      );
      const indexed = await library.read((sql) => findInPdf(sql, pdfId, query));
      expect(indexed.map(({ page }) => page)).toEqual(highlighted);

      const hasAll = query.terms.every((term) =>
        pages.some((text) => findMatches(text, { terms: [term] }).length > 0),
      );
      const { results } = await search(library, typed, { pageCounts: { [pdfId]: Infinity } });
      expect(results).toHaveLength(Number(hasAll));
      for (const { snippet } of results[0]?.pdfs[0].pages ?? [])
        expect(snippet.some((run) => run.isMatch)).toBe(true);
    }
  });
  await fc.assert(property, RUNS);
});

test('after any edits, the passages hold every phrase of the note and nothing else', () => {
  const edit = fc.record({
    at: fc.oneof(
      fc.constantFrom(0, 1),
      fc.double({ min: 0, max: 1, noNaN: true }),
      fc.nat(100).map((n) => n / 100),
    ),
    removed: fc.constantFrom(0, 0, 1, 50, 9000),
    words: fc.constantFrom(0, 1, 30, 900, 4000),
    repeats: fc.boolean(),
  });
  const property = fc.property(fc.array(edit, { maxLength: 12 }), (edits) => {
    let [text, stored, serial] = ['', [], 0];
    for (const { at, removed, words, repeats } of edits) {
      const cut = Math.floor(at * text.length);
      const typed = Array.from({ length: words }, () => (repeats ? 'same' : `w${serial++}`)).join(' ');
      text = text.slice(0, cut) + typed + text.slice(cut + removed);
      stored = passagesOf(text, stored);

      let start = 0;
      stored.forEach((passage, index) => {
        expect(passage.slot).toBeGreaterThan(stored[index - 1]?.slot ?? 0);
        expect(text.startsWith(passage.text, start)).toBe(true);
        expect(passage.text.length).toBeGreaterThanOrEqual(
          Math.min(passage.stride + 200, text.length - start),
        );
        if (index > 0) expect(passage.text[0]).toBe(' ');
        if (start + passage.text.length < text.length) expect(passage.text.at(-1)).toBe(' ');
        start += passage.stride;
      });
      expect(start).toBe(text.length);
    }
  });
  fc.assert(property, RUNS);
});
