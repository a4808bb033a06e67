// The library's own JavaScript, over a native half that uses real files and real HTTP.
import { dirname, join } from 'node:path';

const source = join(dirname(require.resolve('expo-file-system/package.json')), 'src');
jest.doMock(join(source, 'ExpoFileSystem.ts'), () => jest.requireActual('../fileSystem/nativeModule'));

module.exports = jest.requireActual(join(source, 'index.ts'));
