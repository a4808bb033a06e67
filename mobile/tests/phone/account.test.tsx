import { screen, waitFor } from '@testing-library/react-native';
import { readdirSync } from 'node:fs';
import { createServer } from 'node:http';
import { once } from 'node:events';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { disk } from './fileSystem/disk';
import {
  addSubject,
  enter,
  fill,
  launchApp,
  launchSignedUp,
  relaunchApp,
  setOnline,
  tap,
  tapText,
} from './harness/phone';
import { keychain } from './natives/expo-secure-store';

const databases = () => readdirSync(`${disk.documents()}/SQLite`);

test('the server address is checked, with its own message for each fault', async () => {
  const stranger = createServer((_, reply) => reply.end('<html>')).listen(0, '127.0.0.1');
  await once(stranger, 'listening');
  const address = `127.0.0.1:${stranger.address().port}`;
  const tryAddress = async (typed, message) => {
    await fill('server-address', typed);
    await tap('connect');
    expect(await screen.findByText(message)).toBeTruthy();
  };

  launchApp();
  await tryAddress('my server', /^Enter an address such as/);
  await tryAddress(address, /is not a Class Notes server/);
  stranger.closeAllConnections();
  await once(stranger.close(), 'close');
  await tryAddress(address, /cannot be reached/);
});

test('subjects open offline after a restart, and sign-out warns, then clears the phone', async () => {
  const email = await launchSignedUp();
  await addSubject('Biology');
  await tap('open-settings');
  await screen.findByText('Everything is synced');
  expect(keychain.size).toBe(1);
  const databasesBefore = databases();

  await setOnline(false);
  await relaunchApp();
  await screen.findByText('Biology');
  await screen.findByTestId('offline-strip');
  await addSubject('Chemistry');
  await tap('open-settings');
  await tap('sign-out');
  await screen.findByText(/Not on the server yet: 1 change\./);
  await tapText('Sign out anyway');
  await screen.findByTestId('email');
  expect(keychain.size).toBe(0);
  expect(databasesBefore.length - databases().length).toBe(3);

  await setOnline(true);
  await enter('sign-in', email);
  await screen.findByText('Biology');
  expect(screen.queryByText('Chemistry')).toBeNull();
});

test('a long press on a subject leads to Delete, which asks first', async () => {
  await launchSignedUp();
  await addSubject('Biology');
  fireGestureHandler(getByGestureTestId('subject-card-long-press'), [{ state: State.ACTIVE }]);
  await tapText('Delete');
  await screen.findByText('Delete “Biology”?');
  await tap('dialog-confirm');
  await waitFor(() => expect(screen.getByText('No subjects yet')).toBeTruthy());
});
