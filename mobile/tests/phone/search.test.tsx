import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { expectInNote, typeInNote } from './harness/note';
import { addMeeting, fill, launchSignedUp, setOnline, startMeeting, tap } from './harness/phone';

const expectShown = (testID, texts) =>
  waitFor(() => {
    const shown = screen.queryAllByTestId(testID);
    expect(shown).toHaveLength(texts.length);
    texts.forEach((text, index) => expect(shown[index]).toHaveTextContent(text));
  });

test('offline, search groups notes by subject, filters them, and opens a meeting at its match', async () => {
  await launchSignedUp();
  await setOnline(false);
  await startMeeting('Biology');
  await typeInNote('Phases of mitosis');
  await tap('back');
  await addMeeting('Mitosis again');
  await tap('back');
  await tap('back');
  await startMeeting('Genetics', 'Inheritance');
  await typeInNote('Errors in MITÓSIS');
  await tap('back');

  await tap('open-search');
  await fill('search-field', 'm');
  await screen.findByText('Search all your subjects');
  await fill('search-field', 'Mitosis');
  await expectShown('search-subject', [/^Biology2 results/, /^Genetics1 result/]);
  await expectShown('highlight', ['Mitosis', 'mitosis', 'MITÓSIS']);

  fireEvent.press(screen.getByRole('radio', { name: 'Genetics' }));
  await expectShown('search-result-title', ['Inheritance']);
  await tap('search-result-open');
  await expectInNote('note-editor', 'Errors in MITÓSIS');
  await tap('back');
  await expectShown('search-result-title', ['Inheritance']);

  await fill('search-field', 'phases');
  await screen.findByText("Nothing found for 'phases'");
  await tap('search-all-subjects');
  await expectShown('search-note', ['Phases of mitosis']);
});
