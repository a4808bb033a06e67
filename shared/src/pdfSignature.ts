/** Readers accept a PDF whose header starts anywhere in its first 1,024 bytes. */
export const PDF_HEAD_BYTES = 1024 + '%PDF-'.length;

/** Judges a file by its first `PDF_HEAD_BYTES` bytes, never by its name or type. */
export function hasPdfSignature(head: Uint8Array): boolean {
  return String.fromCharCode(...head.subarray(0, PDF_HEAD_BYTES)).includes('%PDF-');
}
