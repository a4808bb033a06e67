import { expect, onTestFinished, test } from 'vitest';
import { buildCommand } from '../support/builtCommand';
import { makeDamagedPdf, makePdf } from '../support/makePdf';
import { postPdf } from '../support/pdfCalls';
import { signUpAt } from '../support/testClient';

test('the built server finds its worker for PDFium and for pdf.js, and stops cleanly with it warm', async () => {
  const command = await buildCommand();
  onTestFinished(command.remove);
  const server = await command.serve(await command.newData());
  const student = await signUpAt(server.url);
  expect(await (await postPdf(student, await makePdf(['telomere']))).json()).toMatchObject({
    pdfText: 'telomere',
  });
  // Only pdf.js, as the second reader, declares a file damaged.
  expect(await (await postPdf(student, makeDamagedPdf())).json()).toMatchObject({ textState: 'unreadable' });
  expect(await server.stop()).toBe(0);
});
