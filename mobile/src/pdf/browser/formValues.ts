import type { PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';

type Box = [left: number, bottom: number, right: number, top: number];

interface Annotation {
  fieldType?: string;
  fieldValue?: unknown;
  hidden?: boolean;
  rect: Box;
  defaultAppearanceData?: { fontSize: number };
}

const CLASS_NAME = 'formValue';
const DEFAULT_FONT_PX = 11;
const TEXT_AND_CHOICE_FIELDS = ['Tx', 'Ch'];

/** pdf.js draws a form's values but leaves them out of the text layer, where Find and selection work. */
export async function addFormValues(page: PDFPageProxy, layer: HTMLElement): Promise<void> {
  const annotations = (await page.getAnnotations()) as Annotation[];
  if (layer.querySelector(`.${CLASS_NAME}`)) return;
  const [pageLeft, pageBottom, pageRight, pageTop] = page.view as Box;
  for (const { fieldType = '', fieldValue, hidden, rect, defaultAppearanceData } of annotations) {
    if (hidden || !TEXT_AND_CHOICE_FIELDS.includes(fieldType)) continue;
    const span = document.createElement('span');
    span.className = CLASS_NAME;
    span.textContent = [fieldValue].flat().join(' ');
    span.style.left = `${(100 * (rect[0] - pageLeft)) / (pageRight - pageLeft)}%`;
    span.style.top = `${(100 * (pageTop - rect[3])) / (pageTop - pageBottom)}%`;
    span.style.setProperty('--font-height', `${defaultAppearanceData?.fontSize || DEFAULT_FONT_PX}px`);
    layer.append(document.createElement('br'), span);
  }
}
