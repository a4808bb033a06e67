import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { App } from '../../../src/App';
import { setConnected } from '../natives/expo-network';
import { keychain } from '../natives/expo-secure-store';
import { appState } from './appState';

const SERVER_URL = process.env.TEST_SERVER_URL;
const PASSWORD = 'correct horse battery';

export const tap = async (testID) => fireEvent.press(await screen.findByTestId(testID));
export const tapText = async (text) => fireEvent.press(await screen.findByText(text));
export const fill = async (testID, text) => fireEvent.changeText(await screen.findByTestId(testID), text);

export const setOnline = (isOnline) => act(async () => setConnected(isOnline));
export const moveAppTo = (state) => act(async () => appState.moveTo(state));

export const launchApp = () => render(<App />);

/** Quits the app and starts it again, with what it stored. */
export async function relaunchApp() {
  screen.unmount();
  launchApp();
}

export async function enter(button, email) {
  await fill('email', email);
  await fill('password', PASSWORD);
  await tap(button);
  await screen.findByTestId('subjects-screen');
}

/** Starts a freshly installed app, and ends at Subjects in a new account. Gives its e-mail address. */
export async function launchSignedUp() {
  const email = `student-${randomUUID().slice(0, 8)}@example.test`;
  launchApp();
  await fill('server-address', SERVER_URL);
  await tap('connect');
  await enter('sign-up', email);
  return email;
}

/** From Subjects, and back to it. */
export async function addSubject(name = 'Biology') {
  await screen.findByTestId('subjects-screen');
  await tap('add-subject');
  await fill('subject-name', name);
  await tap('save');
  await screen.findByText(name);
}

/** From a subject, into the new meeting. */
export async function addMeeting(title) {
  await tap('add-meeting');
  await screen.findByTestId('meeting-title');
  if (title) await fill('meeting-title', title);
  await tap('save');
  await waitFor(() => expect(screen.queryByText('New meeting')).toBeNull());
}

/** From Subjects, into the first meeting of a new subject. */
export async function startMeeting(subject = 'Biology', title) {
  await addSubject(subject);
  await tapText(subject);
  await addMeeting(title);
}

beforeEach(async () => {
  await AsyncStorage.clear();
  keychain.clear();
  setConnected(true);
  appState.currentState = 'active';
});
