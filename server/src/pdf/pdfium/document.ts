import { readSync } from 'node:fs';
import type { PdfiumPage, PdfSource, Slice } from '../messages';
import { composeText } from '../text/compose';
import { readAnnotationText } from './annotations';
import type { Engine } from './engine';
import { TextLayer } from './textLayer';

const FPDF_ERR_PASSWORD = 4;
/** A certificate or rights-management lock. */
const FPDF_ERR_SECURITY = 5;

const BLOCK_BYTES = 16 * 1024;

/** Fills PDFium's many small reads from one block of the file. */
function blockReader({ fd }: PdfSource): (target: Uint8Array, position: number) => boolean {
  const block = new Uint8Array(BLOCK_BYTES);
  let [start, end] = [0, 0];
  return (target, position) => {
    if (target.length > BLOCK_BYTES) return readSync(fd, target, { position }) === target.length;
    if (position < start || position + target.length > end) {
      [start, end] = [position, position + readSync(fd, block, { position })];
    }
    target.set(block.subarray(position - start, position - start + target.length));
    return position + target.length <= end;
  };
}

export class PdfiumDocument {
  readonly pageCount: Slice['pageCount'];
  pagesRead = 0;
  private readonly handle: number;
  private readonly cleanUps: (() => void)[] = [];
  private readonly form: number = 0;

  constructor(
    private readonly engine: Engine,
    readonly source: PdfSource,
  ) {
    const { call, runtime } = engine;
    const read = blockReader(source);
    const getBlock = runtime.addFunction(
      (_param, position, buffer, bytes) =>
        Number(read(runtime.HEAPU8.subarray(buffer, buffer + bytes), position)),
      'iiiii',
    );
    const fileAccess = call.malloc(12);
    runtime.HEAPU32.set([source.sizeBytes, getBlock, 0], fileAccess / 4);
    this.cleanUps.push(
      () => runtime.removeFunction(getBlock),
      () => call.free(fileAccess),
    );

    this.handle = call.FPDF_LoadCustomDocument(fileAccess, 0);
    if (!this.handle) {
      const isLocked = [FPDF_ERR_PASSWORD, FPDF_ERR_SECURITY].includes(call.FPDF_GetLastError());
      this.pageCount = isLocked ? 'password' : 'damaged';
      return;
    }
    this.cleanUps.push(() => call.FPDF_CloseDocument(this.handle));
    this.pageCount = call.FPDF_GetPageCount(this.handle) || 'damaged';

    if (call.FPDF_GetFormType(this.handle) !== 0) {
      const formInfo = call.PDFiumExt_OpenFormFillInfo();
      this.form = call.PDFiumExt_InitFormFillEnvironment(this.handle, formInfo);
      this.cleanUps.push(
        () => call.PDFiumExt_CloseFormFillInfo(formInfo),
        () => call.PDFiumExt_ExitFormFillEnvironment(this.form),
      );
    }
  }

  readPage(index: number): PdfiumPage | null {
    const { call } = this.engine;
    this.pagesRead++;
    const page = call.FPDF_LoadPage(this.handle, index);
    if (!page) return null;
    const layer = TextLayer.upright(this.engine, page);
    const result = {
      ...composeText(layer),
      annotationText: readAnnotationText(this.engine, page, this.form),
    };
    layer.close();
    call.FPDF_ClosePage(page);
    return result;
  }

  close(): void {
    for (const cleanUp of this.cleanUps.toReversed()) cleanUp();
  }
}
