import { tidyText } from '../text/tidy';
import { readString, type Engine } from './engine';

const SUBTYPE = { note: 1, freeText: 3, widget: 20 };
const HIDDEN_FLAGS = 0b10_0010;
/** Combo box, list box and text field. The others hold states such as "Off". */
const WORDED_FIELD_TYPES = [4, 5, 6];
const PASSWORD_FIELD_FLAG = 1 << 13;
const CONTENTS_KEY = Buffer.from('Contents\0');

function textOf(engine: Engine, annotation: number, form: number): string {
  const { call, runtime, scratch } = engine;
  const subtype = call.FPDFAnnot_GetSubtype(annotation);
  if (call.FPDFAnnot_GetFlags(annotation) & HIDDEN_FLAGS) return '';
  if (subtype === SUBTYPE.note || subtype === SUBTYPE.freeText) {
    runtime.HEAPU8.set(CONTENTS_KEY, scratch);
    return readString(engine, (...buffer) => call.FPDFAnnot_GetStringValue(annotation, scratch, ...buffer));
  }
  const isWordedField =
    subtype === SUBTYPE.widget &&
    WORDED_FIELD_TYPES.includes(call.FPDFAnnot_GetFormFieldType(form, annotation)) &&
    !(call.FPDFAnnot_GetFormFieldFlags(form, annotation) & PASSWORD_FIELD_FLAG);
  if (!isWordedField) return '';
  return readString(engine, (...buffer) => call.FPDFAnnot_GetFormFieldValue(form, annotation, ...buffer));
}

/** What was typed onto a page: form values, text boxes and sticky notes. */
export function readAnnotationText(engine: Engine, page: number, form: number): string {
  const { call } = engine;
  const texts = Array.from({ length: call.FPDFPage_GetAnnotCount(page) }, (_, index) => {
    const annotation = call.FPDFPage_GetAnnot(page, index);
    const text = annotation ? textOf(engine, annotation, form) : '';
    call.FPDFPage_CloseAnnot(annotation);
    return text;
  });
  return tidyText(texts.join('\n'));
}
