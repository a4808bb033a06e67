import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { disk } from './fileSystem/disk';
import { tapInNote, typeInNote } from './harness/note';
import { launchSignedUp, moveAppTo, relaunchApp, startMeeting, tap, tapText } from './harness/phone';
import { microphone, speaker } from './natives/expo-audio';
import { keepAwakeTags } from './natives/expo-keep-awake';

const expectText = (testID, text) =>
  waitFor(() => expect(screen.getByTestId(testID)).toHaveTextContent(text));
const expectPlayingFrom = (currentTime) =>
  waitFor(() => expect([...speaker.players]).toMatchObject([{ playing: true, currentTime }]));

async function press(testID, phase) {
  await tap(testID);
  await expectText('recorder-phase', phase);
}

async function hear(seconds, timeShown) {
  microphone.hear(seconds * 1000);
  await expectText('recorder-time', timeShown);
}

async function stop(title = 'Recording 1') {
  await tap('recorder-stop');
  await screen.findByText(`“${title}” saved`);
}

beforeEach(async () => {
  Object.assign(microphone, { isAllowed: true, isInCall: false });
  speaker.canDecode = true;
  disk.isFull = false;
  await launchSignedUp();
  await startMeeting();
});

test('a call resets the timer, yet all the audio is kept and a later paragraph plays from after it', async () => {
  await press('record', 'Recording');
  await hear(2, '0:02');
  await typeInNote('Before the call');
  await hear(8, '0:10');
  expect(keepAwakeTags.size).toBe(1);

  microphone.takeAway();
  microphone.isInCall = true;
  await expectText('recorder-phase', 'Paused. The audio so far is saved.');
  await tap('recorder-resume');
  await screen.findByText(/microphone could not be started/);
  microphone.isInCall = false;
  await press('recorder-resume', 'Recording');
  await hear(1, '0:11');
  await typeInNote('\nAfter the call');
  await hear(4, '0:15');
  await stop();
  expect([microphone.isOn(), keepAwakeTags.size]).toEqual([false, 0]);

  await tapInNote('block-clock', 1);
  await expectPlayingFrom(11);
  await expectText('recording-details', /0:15 long/);
  fireEvent(screen.getByTestId('recording-scrubber'), 'slidingComplete', 4000);
  await expectPlayingFrom(4);
  await tap('close-sheet');
  await waitFor(() => expect(speaker.players.size).toBe(0));
  await tapInNote('block-clock', 0);
  await expectPlayingFrom(2);
  await expectText('sync-badge', 'Synced');
});

test('the background pauses recording, coming back does not resume it, and leaving the meeting saves it', async () => {
  await press('record', 'Recording');
  await hear(3, '0:03');
  await moveAppTo('background');
  await expectText('recorder-phase', /^Paused/);
  await moveAppTo('active');
  microphone.giveBack();
  expect(microphone.isOn()).toBe(false);

  await tap('back');
  await screen.findByText('“Recording 1” saved');
});

test('a crash keeps the closed parts and the one being written', async () => {
  await press('record', 'Recording');
  await hear(4, '0:04');
  await press('recorder-pause', 'Paused');
  await press('recorder-resume', 'Recording');
  await hear(4.5, '0:08');
  microphone.crash();
  await relaunchApp();

  await screen.findByText(/“Recording 1” was cut short/);
  await tapText('Biology');
  await tapText('Meeting 1');
  await tap('open-recordings');
  await expectText('recording-details', /0:08 long/);
});

test('a full disk at Stop keeps the audio for the next start', async () => {
  await press('record', 'Recording');
  await hear(5, '0:05');
  disk.isFull = true;
  await tap('recorder-stop');
  await screen.findByText(/could not be saved yet.*no space left/);

  disk.isFull = false;
  await relaunchApp();
  await screen.findByText(/“Recording 1” was cut short/);
});

test('playing an earlier recording does not disturb the one being made, which stops at four hours', async () => {
  await press('record', 'Recording');
  await hear(1, '0:01');
  await stop();
  await press('record', 'Recording');
  await tap('open-recordings');
  await tap('play-recording');
  await tap('pause-recording');
  await tap('close-sheet');
  await hear(4 * 3600 - 1, '3:59:59');

  microphone.hear(1000);
  await screen.findByText('Recording stopped at the limit of 4 hours. “Recording 2” is saved.');
  expect(microphone.isOn()).toBe(false);
});

test('a denied microphone leads to Settings, and a format that cannot be played is named as the cause', async () => {
  microphone.isAllowed = false;
  await tap('record');
  await screen.findByText(/needs the microphone/);
  await tapText('Open Settings');
  await waitFor(() => expect(Linking.openSettings).toHaveBeenCalled());

  microphone.isAllowed = true;
  await press('record', 'Recording');
  await hear(1, '0:01');
  await stop();
  speaker.canDecode = false;
  await tap('open-recordings');
  await tap('play-recording');
  await screen.findByText(/cannot play the recording's audio format/);
  expect(speaker.players.size).toBe(0);
});
