// The library's own JavaScript, over a native view that opens the real file with PDFium, as Android's does.
import { dirname, join } from 'node:path';

const folder = dirname(require.resolve('react-native-pdf/package.json'));
jest.doMock(join(folder, 'fabric/RNPDFPdfNativeComponent.js'), () =>
  jest.requireActual('../pdfView/nativeView'),
);
jest.doMock('react-native-blob-util', () => ({ fs: { dirs: {}, unlink: async () => undefined } }));

module.exports = jest.requireActual(join(folder, 'index.js'));
