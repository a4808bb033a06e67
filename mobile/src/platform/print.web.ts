/** Prints from a frame that may run no script, because expo-print would print the app's own page. */
export async function printHtml(html: string): Promise<void> {
  const frame = document.createElement('iframe');
  frame.setAttribute('sandbox', 'allow-same-origin allow-modals');
  frame.inert = true;
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0';
  frame.srcdoc = html;
  await new Promise((resolve) => {
    frame.addEventListener('load', resolve, { once: true });
    document.body.append(frame);
  });
  frame.contentWindow?.print();
  // Some browsers return from print() while their dialog still reads the frame, so it stays until the user is back.
  for (const type of ['pointerdown', 'keydown']) {
    addEventListener(type, () => frame.remove(), { once: true, capture: true });
  }
}
