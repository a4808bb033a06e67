import { act, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { webViewWindows } from '../natives/react-native-webview';

/** The elements with this test id in the note's web view, as it is now. */
export const inNote = (testId) => [
  ...(webViewWindows.at(-1)?.document.querySelectorAll(`[data-testid="${testId}"]`) ?? []),
];

/** Waits for one, such as `note-editor`, `pdf-card`, `note-photo` or `block-clock`. */
export const findInNote = (testId, index = 0) =>
  waitFor(() => {
    const found = inNote(testId)[index];
    if (!found) throw new Error(`The note shows no ${testId} at ${index}`);
    return found;
  });

export const expectInNote = (testId, text) =>
  waitFor(() =>
    expect(
      inNote(testId)
        .map((part) => part.textContent)
        .join('\n'),
    ).toContain(text),
  );

const crossBridge = () => act(() => new Promise((resolve) => setTimeout(resolve, 20)));

/** Types at the caret, which starts at the end of the note. A line break presses Enter. */
export async function typeInNote(text) {
  await screen.findByTestId('note-web-view');
  await findInNote('note-editor');
  await crossBridge();
  const { editor } = await findInNote('note-editor');
  for (const [index, line] of text.split('\n').entries()) {
    if (index > 0) editor.commands.enter();
    if (line) editor.view.dispatch(editor.state.tr.insertText(line));
  }
  await crossBridge();
}

/** Taps a clock or page link, or a card's Open button. */
export async function tapInNote(testId, index = 0) {
  const part = await findInNote(testId, index);
  (part.querySelector('button') ?? part).click();
}

/** Opens the menu of a `pdf-card` or `note-photo`. */
export async function openCardMenu(testId = 'pdf-card', index = 0) {
  (await findInNote(testId, index)).querySelector('.note-card-menu').click();
}

/** The system ends the web view's process, as it may when memory is short. */
export function endWebViewProcess() {
  const handler = Platform.OS === 'ios' ? 'onContentProcessDidTerminate' : 'onRenderProcessGone';
  return act(async () => screen.getByTestId('note-web-view').props[handler]());
}
