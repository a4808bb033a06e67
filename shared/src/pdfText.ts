import { z } from 'zod';
import { textStateSchema } from './records';

/**
 * What the server makes of a PDF. `pdfText` has a form feed between pages. A file that is `unreadable` and
 * yet has a `pageCount` is not damaged: it opens, but reading its text would pass one of the server's bounds.
 */
export const pdfTextSchema = z.object({
  pdfText: z.string().nullable(),
  pageCount: z.int().nonnegative().nullable(),
  textState: textStateSchema,
});

export type PdfText = z.output<typeof pdfTextSchema>;
