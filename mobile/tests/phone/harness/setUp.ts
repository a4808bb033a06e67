import 'react-native-gesture-handler/jestSetup';
import { configure } from '@testing-library/react-native';
import { readdirSync } from 'node:fs';
import { join, parse } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { disk } from '../fileSystem/disk';

// Each file in natives/ stands in for the package of its name.
const NATIVES = join(__dirname, '../natives');
const SCOPED = ['datetimepicker', 'slider'];
for (const file of readdirSync(NATIVES)) {
  const { name } = parse(file);
  const packageName = SCOPED.includes(name) ? `@react-native-community/${name}` : name;
  jest.doMock(packageName, () => jest.requireActual(join(NATIVES, file)));
}

jest.doMock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.doMock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.doMock('react-native/Libraries/Modal/Modal', () => jest.requireActual('./NativeModal'));
jest.doMock('react-native/Libraries/AppState/AppState', () => ({
  __esModule: true,
  default: jest.requireActual('./appState').appState,
}));

configure({ asyncUtilTimeout: 30_000 });

// The real database and server answer when they will, which React's warning about act() cannot allow for.
const { error } = console;
console.error = (...parts) => String(parts[0]).includes('not wrapped in act(') || error(...parts);

// On Android tentap posts to its web view 200 ms after each render, and warns if the view has gone by then.
const TENTAP_DELAY_MS = 200;
const { warn } = console;
console.warn = (...parts) => parts[0] === "Editor isn't ready yet" || warn(...parts);

afterAll(async () => {
  await sleep(2 * TENTAP_DELAY_MS);
  disk.erase();
});
