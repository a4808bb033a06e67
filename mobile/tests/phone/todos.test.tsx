import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';
import { set } from 'date-fns/set';
import { Platform } from 'react-native';
import { addSubject, fill, launchSignedUp, tap, tapText } from './harness/phone';
import { androidDialog } from './natives/datetimepicker';
import { phoneCalendar } from './natives/expo-calendar';
import { impacts } from './natives/expo-haptics';

const TOMORROW_AT_NINE = set(addDays(new Date(), 1), { hours: 9, minutes: 0, seconds: 0, milliseconds: 0 });
const DENTIST = {
  id: 'own',
  calendarId: '3',
  title: 'Dentist',
  startDate: TOMORROW_AT_NINE.toISOString(),
  endDate: addDays(TOMORROW_AT_NINE, 1).toISOString(),
};

async function pick(testID, date) {
  await tap(testID);
  if (Platform.OS === 'android') return act(async () => androidDialog.current.onValueChange({}, date));
  fireEvent(await screen.findByTestId('ios-picker'), 'valueChange', {}, date);
  await tap('close-sheet');
}

/** Ends in the form, with its calendar switch just pressed. */
async function startAssignment() {
  await launchSignedUp();
  await addSubject('Biology');
  await tapText('Biology');
  await tap('todos-tab');
  await tap('add-todo');
  await fill('todo-title', 'Lab report');
  await tapText('Assignment');
  await pick('todo-due-date', TOMORROW_AT_NINE);
  await pick('todo-due-time', TOMORROW_AT_NINE);
  await act(async () => fireEvent(screen.getByTestId('todo-calendar'), 'valueChange', true));
}

const expectEvents = (...events) =>
  waitFor(() => expect(phoneCalendar.events).toMatchObject([DENTIST, ...events]));

beforeEach(() => {
  phoneCalendar.reset();
  phoneCalendar.events.push({ ...DENTIST });
});

test('acceptance 8: an assignment’s event appears in the calendar, and goes when it is done', async () => {
  phoneCalendar.status = 'granted';
  await startAssignment();
  await tap('save');
  await expectEvents({
    title: '[Biology] Lab report',
    calendarId: '3',
    startDate: TOMORROW_AT_NINE.toISOString(),
    endDate: set(TOMORROW_AT_NINE, { hours: 10 }).toISOString(),
    timeZone: expect.any(String),
  });

  fireEvent.press(await screen.findByLabelText('Lab report'));
  await expectEvents();
  expect(impacts).toHaveLength(1);
});

test('the event follows the subject’s name and the chosen calendar, and goes with the subject', async () => {
  await startAssignment();
  await tap('save');
  await screen.findByTestId('todo-row');
  await tap('subject-menu');
  await tapText('Edit');
  await fill('subject-name', 'Genetics');
  await tap('save');
  await expectEvents({ title: '[Genetics] Lab report', calendarId: '3' });

  await screen.findByTestId('todo-row');
  await tap('back');
  await tap('open-settings');
  await tapText('School');
  expect(screen.queryByText('Holidays')).toBeNull();
  await expectEvents({ title: '[Genetics] Lab report', calendarId: '2' });

  await tap('back');
  fireEvent.press(await screen.findByLabelText('Menu for Genetics'));
  await tapText('Delete');
  await tap('dialog-confirm');
  await expectEvents();
});

test('a denied calendar turns the switch off and says why', async () => {
  phoneCalendar.answer = 'denied';
  await startAssignment();
  await screen.findByText(/may not use your calendar/);
  expect(screen.getByTestId('todo-calendar').props[Platform.select({ ios: 'value', android: 'on' })]).toBe(
    false,
  );
  await tap('save');
  await screen.findByTestId('todo-row');
  await expectEvents();
});
