import { screen, waitFor } from '@testing-library/react-native';
import { readdirSync } from 'node:fs';
import { Linking } from 'react-native';
import { disk } from './fileSystem/disk';
import { findInNote, inNote } from './harness/note';
import { launchSignedUp, startMeeting, tap, tapText } from './harness/phone';
import { bitmapsInMemory } from './natives/expo-image-manipulator';
import { imagePicker } from './natives/expo-image-picker';

/** The type and stand-in pixels of the note's photo at this index. */
const shownPhoto = (index) =>
  waitFor(() => {
    const { src } = inNote('note-photo')[index].querySelector('img');
    const [, type, base64] = src.match(/^data:(.*);base64,(.*)/);
    return { type, ...JSON.parse(atob(base64)) };
  });

beforeEach(async () => {
  Object.assign(imagePicker, { isCameraAllowed: true, isLibraryAllowed: true });
  await launchSignedUp();
  await startMeeting();
  await findInNote('note-editor');
});

test('photos go in upright and within 2,048 px, each alone, and no original stays behind', async () => {
  imagePicker.willChoose({
    pixels: { width: 4032, height: 3024, exif: { Orientation: 6, GPSLatitude: 52.2 } },
  });
  await tap('take-photo');
  expect(await shownPhoto(0)).toEqual({ type: 'image/jpeg', width: 1536, height: 2048 });

  imagePicker.willChoose(
    { name: 'broken.heic', pixels: 'damaged' },
    { name: 'Diagram.PNG', pixels: { width: 300, height: 200 } },
  );
  await tap('pick-photos');
  await screen.findByText(/“broken.heic” was not added. It is damaged/);
  expect(await shownPhoto(1)).toEqual({ type: 'image/png', width: 300, height: 200 });

  await waitFor(() => expect(screen.getByTestId('sync-badge')).toHaveTextContent('Synced'));
  const cached = readdirSync(disk.cache(), { recursive: true, withFileTypes: true });
  expect(cached.filter((entry) => entry.isFile())).toEqual([]);
  expect(bitmapsInMemory.size).toBe(0);
});

test('photos past the limit of 100 are refused in one message', async () => {
  imagePicker.willChoose(...Array(103).fill({ pixels: { width: 10, height: 10 } }));
  await tap('pick-photos');
  await screen.findByText('3 photos were not added. A meeting holds at most 100 attachments.');
  await waitFor(() => expect(inNote('note-photo')).toHaveLength(100));
});

test('a denied camera or photo library is explained, with a way to Settings', async () => {
  Object.assign(imagePicker, { isCameraAllowed: false, isLibraryAllowed: false });
  await tap('take-photo');
  await screen.findByText(/needs the camera/);
  await tapText('Open Settings');
  await waitFor(() => expect(Linking.openSettings).toHaveBeenCalledTimes(1));

  await tap('pick-photos');
  await screen.findByText(/needs your photo library/);
  await tapText('Open Settings');
  await waitFor(() => expect(Linking.openSettings).toHaveBeenCalledTimes(2));
});
