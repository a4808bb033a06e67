import { expect, test } from 'vitest';
import { hasPdfSignature } from '../src/pdfSignature';

const after = (strayBytes: number) => new TextEncoder().encode(`${'\0'.repeat(strayBytes)}%PDF-1.7\n`);

test('a header counts wherever readers look for it, and no further in', () => {
  expect([0, 20, 1024, 1025].map((count) => hasPdfSignature(after(count)))).toEqual([
    true,
    true,
    true,
    false,
  ]);
});

test.each(['', '%PDF', '<!doctype html><title>slides.pdf</title>'])('%j is no PDF', (text) => {
  expect(hasPdfSignature(new TextEncoder().encode(text))).toBe(false);
});
