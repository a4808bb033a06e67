import { screen, waitFor } from '@testing-library/react-native';
import { typeInNote } from './harness/note';
import { launchSignedUp, startMeeting, tap, tapText } from './harness/phone';
import { printer } from './natives/expo-print';
import { sharedFiles } from './natives/expo-sharing';

test('Export HTML goes to the share sheet, and Print gets the same page', async () => {
  await launchSignedUp();
  await startMeeting('Biology', 'Week 3/4: cells');
  await typeInNote('Mitosis <b> & meiosis');

  await tap('meeting-menu');
  await tapText('Export HTML');
  await waitFor(() => expect(sharedFiles).toHaveLength(1));
  const [{ name, mimeType, read }] = sharedFiles;
  const html = String(read());
  expect({ name, mimeType }).toEqual({ name: 'Biology - Week 3_4: cells.html', mimeType: 'text/html' });
  expect(html).toContain('Mitosis &lt;b&gt; &amp; meiosis');

  printer.userCancels = true;
  await tap('meeting-menu');
  await tapText('Print');
  await waitFor(() => expect(printer.pages).toEqual([html]));
  expect(screen.queryByTestId('toast')).toBeNull();
});
