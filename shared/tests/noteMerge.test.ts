import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { bareHtmlOf, parseBlocks, plainTextOf, stampedHtmlOf } from '../src/notes/blocks';
import { covers } from '../src/notes/clock';
import { holdsUnseenText, mergeNotes } from '../src/notes/merge';
import { stampChanges } from '../src/notes/stamping';

const EMPTY = { contentHtml: '', plainText: '', clock: {}, blockTimestamps: {} };
const p = (text, id = text) => `<p data-block-id="${id}">${text}</p>`;
const merge = (stored, incoming) => mergeNotes(stored, incoming, randomUUID());
const copiesIn = (note) => note.contentHtml.split('data-type="conflicted-copy"').length - 1;

function saved(base, writer, second, html) {
  const counter = (base.clock[writer] ?? 0) + 1;
  const contentHtml = stampedHtmlOf(stampChanges(parseBlocks(base.contentHtml), html, { writer, counter }));
  const updatedAt = new Date(second * 1000).toISOString();
  return {
    ...base,
    contentHtml,
    plainText: plainTextOf(html),
    updatedAt,
    clock: { ...base.clock, [writer]: counter },
  };
}

const base = saved(EMPTY, 'o', 0, p('one') + p('two'));

test("the later edit keeps its place, and only the other's unseen blocks are copied", () => {
  const [a, b] = [
    saved(base, 'a', 1, p('one') + p('two') + p('AAA')),
    saved(base, 'b', 2, p('one') + p('BBB')),
  ];
  for (const merged of [merge(a, b), merge(b, a)]) {
    expect(merged).toMatchObject({
      plainText: 'one\nBBB\nAAA',
      clock: { o: 1, a: 1, b: 1 },
      updatedAt: b.updatedAt,
    });
    expect(copiesIn(merged)).toBe(1);
  }
});

test('a tie keeps the stored note in place', () => {
  expect(merge(saved(EMPTY, 'a', 1, p('stored')), saved(EMPTY, 'b', 1, p('sent'))).plainText).toBe(
    'stored\nsent',
  );
});

test('the same text on both sides, or a blank line, makes no copy', () => {
  const a = saved(EMPTY, 'a', 1, '<p class="x" data-block-id="1" lang="en">R&amp;D</p><p></p>');
  const b = saved(EMPTY, 'b', 2, `<P lang='en' class=x data-block-id="2">R&#38;D</P>`);
  expect(copiesIn(merge(a, b))).toBe(0);
});

test('a change of formatting alone, or a second block with the same text, is kept', () => {
  const a = saved(base, 'a', 1, p('<em>one</em>', 'one') + p('two') + p('two', 'again'));
  expect(merge(a, saved(base, 'b', 2, p('one') + p('two') + p('B'))).plainText).toBe('one\ntwo\nB\none\ntwo');
});

test('copied blocks get fresh ids that carry their audio offsets', () => {
  const [early, late] = [1000, 9000].map((offsetMs) => ({ recordingId: randomUUID(), offsetMs }));
  const list = (text) => `<ul><li>${p(text, 'item')}</li></ul>`;
  const a = { ...saved(EMPTY, 'a', 1, list('data-block-id="item"')), blockTimestamps: { item: early } };
  const b = { ...saved(EMPTY, 'b', 2, list('B')), blockTimestamps: { item: late } };
  const merged = merge(a, b);
  const [, copiedId] = /<p data-block-id="([^"]+)">data-block-id="item"</.exec(merged.contentHtml);
  expect(merged.blockTimestamps).toEqual({ item: late, [copiedId]: early });
});

test("typing on after a conflict never copies the typist's own drafts", () => {
  let draft = saved(base, 'a', 1, p('d'));
  let stored = merge(saved(base, 'b', 2, p('BBB')), draft);
  for (const [index, text] of ['dr', 'dra', 'draft'].entries()) {
    draft = saved(draft, 'a', 3 + index, p(text, 'd'));
    stored = merge(stored, draft);
  }
  expect([stored.plainText, copiesIn(stored)]).toEqual(['draft\nBBB', 1]);
});

test('a writer named like a property of every object is not taken as seen', () => {
  const a = { ...saved(EMPTY, 'a', 1, ''), contentHtml: '<p data-stamp="constructor:1">kept</p>' };
  expect(merge(a, saved(EMPTY, 'b', 2, p('B'))).plainText).toBe('B\nkept');
});

test('deleting text is not unseen text', () => {
  expect(holdsUnseenText(saved(base, 'a', 1, p('one')), base.clock)).toBe(false);
  expect(holdsUnseenText(saved(base, 'a', 1, p('new')), base.clock)).toBe(true);
});

test('in any order of edits and merges, a word goes only if someone deleted it', () => {
  const writer = fc.nat(2);
  const step = fc.record({ writer, other: writer, at: fc.nat(), second: fc.nat(9), kind: fc.nat(4) });
  const join = (stored, sent) => {
    if (covers(stored.clock, sent.clock)) return stored;
    return covers(sent.clock, stored.clock) ? sent : merge(stored, sent);
  };
  fc.assert(
    fc.property(fc.array(step, { size: 'medium' }), (steps) => {
      const notes = [base, base, base];
      const owed = new Set(['one', 'two']);
      steps.forEach(({ writer, other, at, second, kind }, index) => {
        if (kind > 2) return void (notes[writer] = join(notes[writer], notes[other]));
        const blocks = parseBlocks(notes[writer].contentHtml);
        const written = blocks.filter(({ blank }) => !blank);
        const block = written[at % written.length];
        const word = `w${index}`;
        if (kind === 0 && block) {
          for (const gone of block.text.split(' ')) owed.delete(gone);
          block.html = '';
        } else {
          owed.add(word);
          if (kind === 1 && block) block.html = block.html.replace('</p>', ` ${word}</p>`);
          else blocks.push(...parseBlocks(p(word)));
        }
        notes[writer] = saved(notes[writer], `writer${writer}`, second, bareHtmlOf(blocks));
      });
      const final = notes.reduce(join);
      expect(final.plainText).toBe(plainTextOf(final.contentHtml));
      expect(final.plainText.split(/\s/)).toEqual(expect.arrayContaining([...owed]));
    }),
    { seed: 6, numRuns: 500 },
  );
});
