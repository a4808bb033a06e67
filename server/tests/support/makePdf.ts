import { createCipheriv, createHash, randomBytes } from 'node:crypto';
import { PDFDocument, PDFHexString, PDFName, PDFRawStream, PDFString, StandardFonts } from 'pdf-lib';
import type { PDFFont, PDFPage } from 'pdf-lib';

interface PdfOptions {
  /** Pads the file to exactly this size. */
  sizeBytes?: number;
  /** Needed to open the file. */
  password?: string;
  /** Restricts copying; the file opens without it. */
  ownerPassword?: string;
  /** Junk in front of the header. */
  strayBytes?: number;
  /** Last changes through pdf-lib: links, forms, rotation, scripts. */
  edit?: (document: PDFDocument) => void | Promise<void>;
}

const FONT_SIZE = 12;
const LINE_HEIGHT = 16;

/**
 * A Letter-size PDF with one page per text, and one line per `\n`. An empty text gives a page with no text
 * layer, like a scan. Lines outside Windows-1252 extract and select properly, but are drawn as boxes.
 */
export async function makePdf(pageTexts: string[], options: PdfOptions = {}): Promise<Buffer> {
  const document = await PDFDocument.create({ updateMetadata: false });
  const helvetica = await document.embedFont(StandardFonts.Helvetica);
  for (const text of pageTexts) drawLines(document.addPage([612, 792]), text, helvetica);
  await options.edit?.(document);
  await document.flush();
  if (options.password ?? options.ownerPassword) encrypt(document, options);

  const junk = Buffer.alloc(options.strayBytes ?? 0, '#');
  const save = async () => Buffer.concat([junk, await document.save({ useObjectStreams: false })]);
  const unpadded = await save();
  if (options.sizeBytes === undefined) return unpadded;

  // Readers look for the trailer near the end, so most of the padding goes into an unused stream.
  const room = options.sizeBytes - unpadded.length - 200;
  if (room > 0) document.context.register(document.context.stream(randomBytes(room)));
  const padded = await save();
  return Buffer.concat([padded, Buffer.alloc(options.sizeBytes - padded.length, '\n')]);
}

/** Passes the signature check, but no reader can open it. */
export const makeDamagedPdf = (): Buffer => Buffer.from('%PDF-1.7\nThe download stopped here.\n');

/** `pageCount` page texts, "Page 1" onwards, with the given extra text by page number. */
export const numberedPages = (pageCount: number, extra: Record<number, string> = {}): string[] =>
  Array.from({ length: pageCount }, (_, index) => `Page ${index + 1}\n${extra[index + 1] ?? ''}`.trim());

/** Appends raw content-stream operators to a page. */
export function drawOperators(page: PDFPage, operators: string): void {
  const { context } = page.doc;
  page.node.addContentStream(context.register(context.flateStream(operators)));
}

/**
 * Adds a font of up to 255 box glyphs, one em wide, where code n (from 1) stands for `glyphs[n - 1]`, or for
 * nothing known if that is null. Returns its name for the Tf operator.
 */
export function addBoxFont(page: PDFPage, glyphs: (string | null)[]): string {
  const { context } = page.doc;
  const mappings = glyphs.flatMap((text, index) =>
    text === null ? [] : `<${hexCode(index + 1)}> <${Buffer.from(text, 'utf16le').swap16().toString('hex')}>`,
  );
  const toUnicode = `/CIDInit /ProcSet findresource begin 12 dict begin begincmap /CMapType 2 def
    1 begincodespacerange <00> <ff> endcodespacerange
    ${mappings.length} beginbfchar ${mappings.join('\n')} endbfchar
    endcmap CMapName currentdict /CMap defineresource pop end end`;
  const font = context.obj({
    Type: 'Font',
    Subtype: 'Type3',
    FontBBox: [0, 0, 1000, 700],
    FontMatrix: [0.001, 0, 0, 0.001, 0, 0],
    FirstChar: 1,
    LastChar: glyphs.length,
    Widths: glyphs.map(() => 1000),
    Encoding: { Differences: [1, ...glyphs.map(() => 'box')] },
    CharProcs: { box: context.register(context.stream('1000 0 50 0 950 700 d1 50 0 900 700 re f')) },
    ToUnicode: context.register(context.stream(toUnicode)),
  });
  return page.node.newFontDictionary('Box', context.register(font)).toString();
}

/** Draws glyphs left to right, each standing for the given text. */
export function drawGlyphs(page: PDFPage, glyphs: (string | null)[], x: number, y: number): void {
  const distinct = [...new Set(glyphs)];
  const codes = glyphs.map((glyph) => hexCode(distinct.indexOf(glyph) + 1)).join('');
  drawOperators(page, `BT ${addBoxFont(page, distinct)} ${FONT_SIZE} Tf ${x} ${y} Td <${codes}> Tj ET`);
}

/** Makes a rectangle at the top of the page a link to a web address. */
export function addLink(page: PDFPage, url: string): void {
  const { context } = page.doc;
  const link = { Subtype: 'Link', Rect: [50, 700, 560, 760], A: { S: 'URI', URI: PDFString.of(url) } };
  page.node.addAnnot(context.register(context.obj({ Type: 'Annot', ...link })));
}

const hexCode = (code: number): string => code.toString(16).padStart(2, '0');

function drawLines(page: PDFPage, text: string, font: PDFFont): void {
  const known = new Set(font.getCharacterSet());
  const fontName = page.node.newFontDictionary('Text', font.ref).toString();
  const operators = text.split('\n').map((line, index) => {
    const y = 736 - index * LINE_HEIGHT;
    if (line === '') return '';
    if ([...line].every((char) => known.has(char.codePointAt(0)!))) {
      return `BT ${fontName} ${FONT_SIZE} Tf 56 ${y} Td ${font.encodeText(line).toString()} Tj ET`;
    }
    drawGlyphs(page, [...line], 56, y);
    return '';
  });
  drawOperators(page, operators.join('\n'));
}

/** The standard security handler at revision 5 (AES-256). Only streams are encrypted, so keep to page text. */
function encrypt({ context }: PDFDocument, { password = '', ownerPassword = password }: PdfOptions): void {
  const fileKey = randomBytes(32);
  const aes = (key: Buffer, data: Uint8Array, iv?: Buffer): Buffer => {
    const cipher = createCipheriv('aes-256-cbc', key, iv ?? Buffer.alloc(16)).setAutoPadding(Boolean(iv));
    return Buffer.concat([iv ?? Buffer.alloc(0), cipher.update(data), cipher.final()]);
  };
  const lock = (secret: string, userEntry: Buffer = Buffer.alloc(0)): [Buffer, Buffer] => {
    const [checkSalt, keySalt] = [randomBytes(8), randomBytes(8)];
    const hash = (salt: Buffer) =>
      createHash('sha256').update(secret).update(salt).update(userEntry).digest();
    return [Buffer.concat([hash(checkSalt), checkSalt, keySalt]), aes(hash(keySalt), fileKey)];
  };

  for (const [ref, object] of context.enumerateIndirectObjects()) {
    if (!('getContents' in object)) continue;
    const stream = object as PDFRawStream;
    context.assign(ref, PDFRawStream.of(stream.dict, aes(fileKey, stream.getContents(), randomBytes(16))));
  }

  const nothingAllowed = -3904;
  const permissions = Buffer.from('\0\0\0\0\xff\xff\xff\xffTadb\0\0\0\0', 'latin1');
  permissions.writeInt32LE(nothingAllowed);
  const [U, UE] = lock(password);
  const [O, OE] = lock(ownerPassword, U);
  const hex = (bytes: Buffer) => PDFHexString.of(bytes.toString('hex'));
  const handler = context.obj({
    Filter: 'Standard',
    V: 5,
    R: 5,
    Length: 256,
    P: nothingAllowed,
    CF: { StdCF: { CFM: 'AESV3', AuthEvent: 'DocOpen', Length: 32 } },
    StmF: 'StdCF',
    StrF: 'StdCF',
  });
  for (const [name, bytes] of Object.entries({ U, UE, O, OE, Perms: aes(fileKey, permissions) })) {
    handler.set(PDFName.of(name), hex(bytes));
  }
  context.trailerInfo.Encrypt = context.register(handler);
  context.trailerInfo.ID = context.obj([hex(randomBytes(16)), hex(randomBytes(16))]);
}
