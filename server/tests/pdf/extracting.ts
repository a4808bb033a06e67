import { Readable } from 'node:stream';
import type { PDFDocument, PDFPage } from 'pdf-lib';
import { DEFAULT_BOUNDS, type Bounds } from '../../src/pdf/bounds';
import { Extractor } from '../../src/pdf/extractor';
import { drawOperators } from '../support/makePdf';

export function startExtractor(bounds: Partial<Bounds> = {}) {
  const extractor = new Extractor({ ...DEFAULT_BOUNDS, threads: 2, ...bounds });
  return {
    extract: (pdf: Buffer, account = 'student') => extractor.extract(account, Readable.from([pdf])),
    stop: () => extractor.stop(),
  };
}

/** Makes a page draw a form that draws another ten times, twelve deep: more than any reader gets through. */
export function makeEndless(page: PDFPage): void {
  const { context } = page.doc;
  const form = (operators: string, XObject = {}) =>
    context.register(
      context.stream(operators, { Subtype: 'Form', BBox: [0, 0, 9, 9], Resources: { XObject } }),
    );
  let inner = form('BT ET '.repeat(2000));
  for (let depth = 0; depth < 12; depth++) inner = form('/X Do '.repeat(10), { X: inner });
  drawOperators(page, `${page.node.newXObject('X', inner).toString()} Do`);
}

export const onPage = (index: number, edit: (page: PDFPage) => void) => ({
  edit: (document: PDFDocument) => edit(document.getPage(index)),
});
