import type { Span } from '../text/glyphs';
import type { Engine } from './engine';

const ACTUAL_TEXT_KEY = Buffer.from('ActualText\0');
const UTF_16 = new TextDecoder('utf-16be');

/** The marked content that gives a text object's glyphs an ActualText in UTF-16, if there is any. */
export function findSpan({ call, runtime, scratch }: Engine, textObject: number): Span | undefined {
  const [size, key] = [scratch, scratch + 4];
  for (let index = call.FPDFPageObj_CountMarks(textObject) - 1; index >= 0; index--) {
    const mark = call.FPDFPageObj_GetMark(textObject, index);
    runtime.HEAPU8.set(ACTUAL_TEXT_KEY, key);
    if (!call.FPDFPageObjMark_GetParamBlobValue(mark, key, 0, 0, size)) continue;
    const bytes = runtime.HEAPU32[size / 4]!;
    const buffer = call.malloc(bytes);
    call.FPDFPageObjMark_GetParamBlobValue(mark, key, buffer, bytes, size);
    const value = runtime.HEAPU8.slice(buffer, buffer + bytes);
    call.free(buffer);
    if (value[0] === 0xfe) return { id: mark, part: textObject, text: UTF_16.decode(value) };
  }
  return undefined;
}
