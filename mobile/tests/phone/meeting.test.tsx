import { act, screen, waitFor } from '@testing-library/react-native';
import Database from 'better-sqlite3';
import { DeviceEventEmitter } from 'react-native';
import { endWebViewProcess, expectInNote, findInNote, typeInNote } from './harness/note';
import {
  fill,
  launchSignedUp,
  moveAppTo,
  relaunchApp,
  setOnline,
  startMeeting,
  tap,
  tapText,
} from './harness/phone';

const expectBadge = (state) =>
  waitFor(() => expect(screen.getByTestId('sync-badge')).toHaveTextContent(state));

test('acceptance 3: a bold heading and a list are kept after leaving', async () => {
  await launchSignedUp();
  await startMeeting();
  await typeInNote('');
  await tap('tool-heading');
  await tap('tool-bold');
  await typeInNote('Mitosis\n');
  await tap('tool-bulletList');
  await typeInNote('Prophase\nMetaphase');
  await tap('back');
  await screen.findByText(/Metaphase/);
  await tapText('Meeting 1');

  await expectInNote('note-editor', 'Metaphase');
  const note = await findInNote('note-editor');
  expect(note.querySelector('h1 > strong').textContent).toBe('Mitosis');
  expect([...note.querySelectorAll('ul > li')].map((item) => item.textContent)).toEqual([
    'Prophase',
    'Metaphase',
  ]);
});

test('typed text survives the web view’s end, and is saved on going to the background', async () => {
  await launchSignedUp();
  await startMeeting();
  await typeInNote('exam');
  await endWebViewProcess();
  await expectInNote('note-editor', 'exam');
  await typeInNote(' Friday');
  await expectBadge('Pending');
  await moveAppTo('background');
  await moveAppTo('active');
  await expectBadge('Synced');
  await setOnline(false);
  await expectBadge('Offline');

  await relaunchApp();
  await tapText('Biology');
  await screen.findByText('exam Friday');
});

test('formatting stays with the keyboard, and the attachment bar makes room', async () => {
  await launchSignedUp();
  await startMeeting();
  await typeInNote('Cells');
  const keyboard = { endCoordinates: { screenX: 0, screenY: 500, width: 390, height: 340 } };
  await act(async () => DeviceEventEmitter.emit('keyboardDidShow', keyboard));
  expect(screen.queryByTestId('import-pdf')).toBeNull();
  await tap('tool-taskList');
  await waitFor(() => expect(screen.getByTestId('tool-taskList')).toBeSelected());
  expect(screen.getByLabelText('Hide the keyboard')).toBeVisible();

  await act(async () => DeviceEventEmitter.emit('keyboardDidHide', keyboard));
  expect(screen.getByTestId('import-pdf')).toBeVisible();
});

test('a full disk is shown, leaving asks first, and the text is saved once there is room', async () => {
  await launchSignedUp();
  await startMeeting();
  await expectBadge('Synced');
  const { exec } = Database.prototype;
  const fullDisk = jest.spyOn(Database.prototype, 'exec').mockImplementation(function (source) {
    if (source === 'COMMIT') throw new Error('database or disk is full');
    return exec.call(this, source);
  });
  await typeInNote('Kept');
  expect(await screen.findByTestId('save-failure')).toHaveTextContent(/not saved.*space/);
  await tap('back');
  await tapText('Cancel');

  fullDisk.mockRestore();
  await moveAppTo('inactive');
  await waitFor(() => expect(screen.queryByTestId('save-failure')).toBeNull());
  await tap('back');
  await screen.findByText('Kept');
});

test('Rename and Delete meeting are in the menu', async () => {
  await launchSignedUp();
  await startMeeting();
  await tap('meeting-menu');
  await tapText('Rename');
  await screen.findByDisplayValue('Meeting 1');
  await fill('meeting-title', 'Mitosis');
  await tap('save');
  await screen.findByLabelText('Menu for Mitosis');
  await typeInNote('Not wanted');
  await tap('meeting-menu');
  await tapText('Delete meeting');
  await tap('dialog-confirm');
  await screen.findByText('No meetings yet');
});
