import { degrees, PDFHexString, StandardFonts, type PDFPage } from 'pdf-lib';
import { afterAll, describe, expect, test } from 'vitest';
import { addBoxFont, drawGlyphs, drawOperators, makePdf } from '../support/makePdf';
import { onPage, startExtractor } from './extracting';

const { extract, stop } = startExtractor();
afterAll(stop);

const textOf = async (...pdf: Parameters<typeof makePdf>) => (await extract(await makePdf(...pdf))).pdfText;
const textDrawnBy = (draw: (page: PDFPage) => void) => textOf([''], onPage(0, draw));

/** The name of a font of the standard fourteen, for the Tf operator. */
function addFont(page: PDFPage, entries = {}) {
  const { context } = page.doc;
  const font = {
    Type: 'Font',
    Subtype: 'Type1',
    BaseFont: 'Courier',
    Encoding: 'WinAnsiEncoding',
    ...entries,
  };
  return page.node.newFontDictionary('F', context.register(context.obj(font))).toString();
}
/** Runs text operators in Courier at 10 points, where each glyph is 6 wide. */
const textOfOperators = (operators: string, font = {}) =>
  textDrawnBy((page) => drawOperators(page, `BT ${addFont(page, font)} 10 Tf 50 700 Td ${operators} ET`));
const spelledAs = (text: string, operators: string) =>
  `/Span <</ActualText ${PDFHexString.fromText(text).toString()}>> BDC ${operators} EMC`;
/** Glyphs as they stand on the page, from left to right. */
const textOfGlyphs = (glyphs: (string | null)[]) => textDrawnBy((page) => drawGlyphs(page, glyphs, 50, 700));
const turnedRound = (text: string) => [...text].reverse();

describe('Latin text', () => {
  test('pages keep their places, empty ones too', async () => {
    expect(await textOf(['', 'one\ntwo', '', 'three', ''])).toBe('\fone\ntwo\f\fthree\f');
  });

  test('ligatures are spelled out', async () => {
    expect(await textOf(['The eﬃcient ﬁlter'])).toBe('The efficient filter');
  });

  test('a ligature without Unicode is marked, and a bullet without it is dropped', async () => {
    expect(await textOfGlyphs([null, ' ', ...'so', null, ...'ware ', ...'o', '\uE049', 'en'])).toBe(
      'so\uFFFDware o\uFFFDen',
    );
  });

  test('a hyphen at a line end is soft, and one within a line stays', async () => {
    expect(await textOf(['the well-known mito-\nchondria'])).toBe('the well-known mito\u00ADchondria');
  });

  test('an accent drawn apart joins its letter, before it or after it', async () => {
    const accentFirst = '[(Szemer\\264) 600 (edi and)] TJ';
    const accentLast = '0 -20 Td (Komlos too) Tj 24 1 Td (\\264) Tj';
    expect(await textOfOperators(`${accentFirst} ${accentLast}`)).toBe('Szemerédi and\nKomlós too');
  });

  test('an accent that stands alone stays', async () => {
    expect(await textOf(['run `ls` or x^y in ~/notes'])).toBe('run `ls` or x^y in ~/notes');
  });

  test('a letter-spaced heading keeps its words whole', async () => {
    const letters = [...'CELL DIVISION'].map((letter) => `(${letter}) Tj 9 0 Td`);
    expect(await textOfOperators(letters.join(' '))).toBe('CELL DIVISION');
  });

  test('letters in the cells of a table stay apart', async () => {
    const letters = [...'ABCDEFG'].map((letter) => `(${letter}) Tj 20 0 Td`);
    expect(await textOfOperators(letters.join(' '))).toBe('A B C D E F G');
  });

  test('a shadow does not double a ligature', async () => {
    const rest = [...'ciently'].map((letter) => `(${letter}) Tj 6 0 Td`).join(' ');
    const word = `(e) Tj 6 0 Td ${spelledAs('ffi', '(#) Tj')} 6 0 Td ${rest}`;
    expect(await textOfOperators(`${word} -53.5 -0.5 Td ${word}`)).toBe('efficiently');
  });

  test('columns are read one after the other', async () => {
    const columns = '(left one) Tj 0 -12 Td (left two) Tj 250 12 Td (right one) Tj 0 -12 Td (right two) Tj';
    expect(await textOfOperators(columns)).toBe('left one\nleft two\nright one\nright two');
  });

  test.each([90, 180, 270])('a page shown turned by %i degrees is read in order', async (angle) => {
    const turned = onPage(0, (page) => page.setRotation(degrees(angle)));
    expect(await textOf(['first line\nsecond line\nthird'], turned)).toBe('first line\nsecond line\nthird');
  });

  test('text drawn sideways is read in order', async () => {
    const lines = ['first line', 'second line', 'third'].map((line) => `(${line}) Tj 0 -12 Td`);
    expect(await textOfOperators(`0 -1 1 0 300 700 Tm ${lines.join(' ')}`)).toBe(
      'first line\nsecond line\nthird',
    );
  });

  test('control characters in a page neither split it nor reach the database', async () => {
    const text = await textOfGlyphs([...'one', '\f', ...'two ', '\0', ' ', '\uD800', ...' three']);
    expect(text).toBe('one two three');
  });
});

describe('other scripts', () => {
  test.each(['细胞有丝分裂过程', 'Σημειώσεις Έκδοσης', 'let 𝑥 be'])('%s comes out as drawn', async (text) => {
    expect(await textOf([text])).toBe(text);
  });

  test('Hebrew is in reading order, around a Latin word and a number', async () => {
    const line = [
      ...turnedRound(' בגרעין'),
      ...'1953',
      ...turnedRound(' משנת '),
      ...'DNA',
      ...turnedRound('רצף '),
    ];
    expect(await textOfGlyphs(line)).toBe('רצף DNA משנת 1953 בגרעין');
  });

  test('a Latin word that JavaScript also knows stays text', async () => {
    expect(await textOfGlyphs([...turnedRound(' ריק'), ...'constructor', ...turnedRound('זהו ')])).toBe(
      'זהו constructor ריק',
    );
  });

  test('a Hebrew phrase in an English line keeps its word order', async () => {
    const line = [...'The phrase ', ...turnedRound('שלום עולם'), ...' greets everyone'];
    expect(await textOfGlyphs(line)).toBe('The phrase שלום עולם greets everyone');
  });

  test('a space that takes no room does not split a Hebrew word', async () => {
    const text = await textDrawnBy((page) => {
      const font = addBoxFont(page, [...turnedRound('שלום'), ' ']);
      drawOperators(page, `BT ${font} 12 Tf 50 700 Td [<010205> 1000 <0304>] TJ ET`);
    });
    expect(text).toBe('שלום');
  });

  test.each(['لا', '\uFEFB'])('the Arabic ligature %s is not reversed', async (lamAlef) => {
    expect(await textOfGlyphs(['ل', lamAlef, 'خ', ' ', 'في'])).toBe('في خلال');
  });

  test('a span’s own text is taken once, with its marks in place', async () => {
    const spans = ['ם', 'וֹ', 'ל', 'שָׁ'].map((text) => spelledAs(text, '(#) Tj 6 0 Td'));
    expect(await textOfOperators(`(1 ) Tj 12 0 Td ${spans.join(' ')}`)).toBe('שָׁלוֹם 1'.normalize('NFC'));
  });

  test('a cluster of several glyphs leaves no space in its word', async () => {
    const cluster = (text: string) => spelledAs(text, '(#) Tj 6 0 Td (#) Tj 6 0 Td');
    const operators = `${['को', 'शि', 'का'].map(cluster).join(' ')} ( x) Tj`;
    expect(await textOfOperators(operators)).toBe('कोशिका x');
  });

  test('a mark drawn over the next letter does not repeat its cluster', async () => {
    const operators = `${spelledAs('มี', '(#) Tj 7 0 Td (*) Tj')} -1 0 Td ${spelledAs('ด', '(%) Tj')} 6 0 Td ( x) Tj`;
    expect(await textOfOperators(operators)).toBe('มีด x');
  });

  test('a page in a font that PDFium cannot map is read by pdf.js, between pages that it can', async () => {
    const sentence = 'quick brown foxes jumped';
    const names = [...sentence].map((char) => `G${char.charCodeAt(0).toString(16)}`);
    const codes = Buffer.from(names.map((_, index) => 128 + index)).toString('hex');
    const garbled = onPage(1, (page) => {
      const font = addFont(page, { Encoding: { Differences: [128, ...names] } });
      drawOperators(page, `BT ${font} 10 Tf 50 700 Td <${codes}> Tj ET`);
    });
    expect(await textOf(['before', '', 'after'], garbled)).toBe(`before\f${sentence}\fafter`);
  });
});

describe('files', () => {
  test('form values and typed comments are on their page, and passwords are not', async () => {
    const text = await textOf(['Cover', 'Organelle:'], {
      async edit(document) {
        const [page, form, { context }] = [document.getPage(1), document.getForm(), document];
        const font = await document.embedFont(StandardFonts.Helvetica);
        for (const [name, value] of Object.entries({ answer: 'ribosome', secret: 'hunter2' })) {
          const field = form.createTextField(name);
          field.setText(value);
          if (name === 'secret') field.enablePassword();
          field.addToPage(page, { font });
        }
        form.createCheckBox('done').addToPage(page);
        const comment = {
          Subtype: 'FreeText',
          Rect: [0, 0, 9, 9],
          Contents: PDFHexString.fromText('in the exam'),
        };
        page.node.addAnnot(context.register(context.obj(comment)));
      },
    });
    expect(text).toBe('Cover\fOrganelle:\nribosome\nin the exam');
  });

  test.each([{ ownerPassword: 'owner' }, { strayBytes: 20 }, { strayBytes: 1024 }])(
    '%j is no obstacle',
    async (options) => {
      expect(await textOf(['telomere'], options)).toBe('telomere');
    },
  );

  test('a file whose end is cut off gives the text that it has', async () => {
    const pdf = await makePdf(['telomere']);
    const cut = pdf.subarray(0, pdf.lastIndexOf('startxref'));
    expect((await extract(cut)).pdfText).toBe('telomere');
  });
});
