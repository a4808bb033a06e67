import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { NOTE_MAX_BYTES } from '../src/limits';
import { attachmentIdsIn, bareHtmlOf, parseBlocks, plainTextOf, stampedHtmlOf } from '../src/notes/blocks';
import { exceedsNoteLimit, noteIdFor } from '../src/notes/note';
import { stampChanges } from '../src/notes/stamping';

const SEEDED = { seed: 4, numRuns: 500 };
const EDITOR_BLOCKS = [
  '<h2 data-block-id="h">Cell <strong>division</strong></h2>',
  '<p data-block-id="p">a &lt; b &amp;&nbsp;c<br>data-stamp="x:1"</p>',
  '<p data-block-id="empty"></p>',
  '<ul data-type="taskList"><li data-checked="true"><label><input type="checkbox"></label><p>one</p></li><li><p>two</p></li></ul>',
  '<div data-type="pdf" data-attachment-id="slides"></div>',
  '<img data-attachment-id="photo">',
  '<blockquote><p><a data-attachment-id="linked" data-page="7" title="a > b">page 7</a></p></blockquote>',
  '<hr>',
  '<section data-type="conflicted-copy" data-block-id="s"><p data-block-id="c">copied</p></section>',
];
const editorHtml = fc.array(fc.constantFrom(...EDITOR_BLOCKS)).map((blocks) => blocks.join(''));
const SCRAPS = `<p> </p> <b> </b> <li> </ul> <br/> <img <div\ta=" " ' = > < / <!-- --> &amp; &am <textarea> </section> <![CDATA[ word`;
const brokenHtml = fc
  .array(fc.constantFrom(...SCRAPS.split(' '), ' ', '<section data-type="conflicted-copy">'), {
    size: 'medium',
  })
  .map((scraps) => scraps.join(''));
const by = (writer, counter = 1) => ({ writer, counter });

describe('reading a note', () => {
  test('gives one line for each paragraph, heading or item', () => {
    expect(plainTextOf(EDITOR_BLOCKS.join(''))).toBe(
      'Cell division\na < b &\u00a0c\ndata-stamp="x:1"\none\ntwo\npage 7\ncopied',
    );
  });

  test('lists cards and images, and not page links', () => {
    expect(attachmentIdsIn(EDITOR_BLOCKS.join(''))).toEqual(['slides', 'photo']);
  });

  test('closes what another client left open, and puts bare text in a paragraph', () => {
    expect(bareHtmlOf(parseBlocks('loose <b>bold</b><ul><li>open<!-- never closed'))).toBe(
      '<p>loose <b>bold</b></p><ul><li>open</li></ul>',
    );
  });

  test('whatever a note holds, a block that is added after it can be read', () => {
    fc.assert(
      fc.property(brokenHtml, (html) => {
        const extended = `${bareHtmlOf(parseBlocks(html))}<p>added</p>`;
        expect(parseBlocks(extended).at(-1).html).toBe('<p>added</p>');
        expect(plainTextOf(extended).split('word').length).toBe(plainTextOf(html).split('word').length);
      }),
      { ...SEEDED, numRuns: 5000 },
    );
  });

  test('takes nesting as deep as the size limit allows', () => {
    expect(plainTextOf(`${'<b>'.repeat(150_000)}deep${'</i>'.repeat(100_000)}`)).toBe('deep');
  });
});

describe('stamping', () => {
  test("stamps come off again, leaving exactly the editor's HTML", () => {
    fc.assert(
      fc.property(editorHtml, editorHtml, (before, after) => {
        const blocks = stampChanges(stampChanges([], before, by('a')), after, by('a', 2));
        const reread = parseBlocks(stampedHtmlOf(blocks));
        expect(bareHtmlOf(reread)).toBe(after);
        expect(reread.filter(({ blank }) => !blank)).toEqual(blocks.filter(({ blank }) => !blank));
      }),
      SEEDED,
    );
  });

  test('only new and changed blocks get the new stamp, even inside a Conflicted copy', () => {
    const note = (...texts) =>
      `<p>${texts[0]}</p><p>${texts[1]}</p><section data-type="conflicted-copy"><p>${texts[2]}</p><p>${texts[3]}</p></section>`;
    const blocks = stampChanges(stampChanges([], note(1, 2, 3, 4), by('a')), note('1x', 2, 3, '4x'), by('b'));
    const writers = blocks.filter(({ blank }) => !blank).map(({ stamp }) => stamp.writer);
    expect(writers).toEqual(['b', 'a', 'a', 'b']);
  });
});

test("a note's id is the version 5 uuid of its meeting's id", () => {
  expect(noteIdFor('5ab71c39-27bc-4aa8-8ee1-012cd5af68f9')).toBe('8555abf2-8b1a-54a4-b7f4-41fa6c7421bd');
});

test('the size limit is inclusive, and counts bytes', () => {
  expect(exceedsNoteLimit('x'.repeat(NOTE_MAX_BYTES))).toBe(false);
  expect(exceedsNoteLimit(`é${'x'.repeat(NOTE_MAX_BYTES - 1)}`)).toBe(true);
});
