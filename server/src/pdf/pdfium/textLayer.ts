import type { Glyphs, Place, Span } from '../text/glyphs';
import type { Engine } from './engine';
import { findSpan } from './spans';

const DIRECTION_SAMPLES = 15;

/** PDFium's reading of one page. */
export class TextLayer implements Glyphs {
  readonly count: number;
  private readonly handle: number;

  /** PDFium finds lines as the page is shown, and scrambles text that is sideways or upside down there. */
  static upright(engine: Engine, page: number): TextLayer {
    const layer = new TextLayer(engine, page);
    const turns = layer.mainQuarterTurns();
    if (layer.count === 0 || turns === engine.call.FPDFPage_GetRotation(page)) return layer;
    layer.close();
    engine.call.FPDFPage_SetRotation(page, turns);
    return new TextLayer(engine, page);
  }

  private constructor(
    private readonly engine: Engine,
    page: number,
  ) {
    this.handle = engine.call.FPDFText_LoadPage(page);
    this.count = engine.call.FPDFText_CountChars(this.handle);
  }

  codeAt(index: number): number {
    return this.engine.call.FPDFText_GetUnicode(this.handle, index);
  }

  isUnmapped(index: number): boolean {
    return this.engine.call.FPDFText_HasUnicodeMapError(this.handle, index) === 1;
  }

  isInferred(index: number): boolean {
    return this.engine.call.FPDFText_IsGenerated(this.handle, index) === 1;
  }

  isLineEndHyphen(index: number): boolean {
    return this.engine.call.FPDFText_IsHyphen(this.handle, index) === 1;
  }

  hasNamelessFont(index: number): boolean {
    return this.engine.call.FPDFText_GetFontInfo(this.handle, index, 0, 0, 0) <= 1;
  }

  spanAt(index: number): Span | undefined {
    return findSpan(this.engine, this.engine.call.FPDFText_GetTextObject(this.handle, index));
  }

  placeOf(index: number): Place {
    const { call, runtime, scratch } = this.engine;
    const [a, b, c, d] = this.matrixAt(index);
    const scale = Math.hypot(a, b) || 1;
    // Mirrored text is measured as if it were not, so that `along` always grows to the reader's right.
    const sign = a * d - b * c < 0 ? -1 : 1;
    const [cos, sin] = [(sign * a) / scale, (sign * b) / scale];

    call.FPDFText_GetCharOrigin(this.handle, index, scratch, scratch + 8);
    const [x, y] = [runtime.HEAPF64[scratch / 8]!, runtime.HEAPF64[scratch / 8 + 1]!];
    call.FPDFText_GetLooseCharBox(this.handle, index, scratch);
    const box = runtime.HEAPF32.subarray(scratch / 4);
    const ends = [box[0]! * cos + box[3]! * sin, box[2]! * cos + box[1]! * sin] as const;
    const height = Math.abs((box[1]! - box[3]!) * cos) + Math.abs((box[2]! - box[0]!) * sin);
    // A Type 3 font's size says nothing of how large its glyphs are.
    const size = this.hasNamelessFont(index)
      ? height
      : Math.abs(call.FPDFText_GetFontSize(this.handle, index)) * Math.hypot(c, d);
    return {
      origin: x * cos + y * sin,
      start: Math.min(...ends),
      end: Math.max(...ends),
      baseline: y * cos - x * sin,
      size,
      span: this.spanAt(index),
    };
  }

  close(): void {
    this.engine.call.FPDFText_ClosePage(this.handle);
  }

  private matrixAt(index: number): [number, number, number, number] {
    const { call, runtime, scratch } = this.engine;
    call.FPDFText_GetMatrix(this.handle, index, scratch);
    const [floats, at] = [runtime.HEAPF32, scratch / 4];
    return [floats[at]!, floats[at + 1]!, floats[at + 2]!, floats[at + 3]!];
  }

  /** How far most of the text is turned anticlockwise, which is how far to turn the page clockwise. */
  private mainQuarterTurns(): number {
    const votes = [0, 0, 0, 0];
    for (let sample = 0.5; sample < DIRECTION_SAMPLES; sample++) {
      let index = Math.floor((sample * this.count) / DIRECTION_SAMPLES);
      while (index < this.count && this.isInferred(index)) index++;
      if (index >= this.count) break;
      const [a, b] = this.matrixAt(index);
      votes[Math.round(Math.atan2(b, a) / (Math.PI / 2)) & 3]!++;
    }
    return votes.indexOf(Math.max(...votes));
  }
}
