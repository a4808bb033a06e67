import { expect, test } from '@playwright/test';
import { buildEditorHtml } from '../../scripts/build/editorBundle';

const LABELS = { note: 'Note', playFromHere: 'Play', conflictedCopy: 'Conflicted copy' };
const PDF = { id: 'slides', kind: 'pdf', name: '<i>Week 3</i>.pdf', progress: null, menuLabel: 'Menu' };

/** Opens the page that phones ship, and plays tentap's side of the bridge. */
async function openBundle(page, platform: 'ios' | 'android', html: string) {
  const events = [];
  let blocks: string[] = [];
  await page.setContent(await buildEditorHtml());
  await page.exposeFunction('toApp', (message) => {
    const { payload: event } = JSON.parse(message);
    events.push(event);
    if (event.type !== 'changed') return;
    const { keptAtStart, keptAtEnd, blocks: between } = event.splice;
    blocks = [...blocks.slice(0, keptAtStart), ...between, ...blocks.slice(blocks.length - keptAtEnd)];
  });
  await page.evaluate(() => void (window.ReactNativeWebView = { postMessage: window.toApp }));

  const send = (payload) =>
    page.evaluate(
      ([isAndroid, action]) => {
        const data = JSON.stringify({
          type: 'action',
          payload: action,
          id: isAndroid ? `${Math.random()}` : undefined,
        });
        // Android posts to the document, and may do so twice.
        for (const target of isAndroid ? [document, document] : [window]) {
          target.dispatchEvent(new MessageEvent('message', { data }));
        }
      },
      [platform === 'android', { type: 'class-notes', payload }],
    );
  const heard = (event) => expect.poll(() => events).toContainEqual(expect.objectContaining(event));

  await heard({ type: 'started' });
  await send({ type: 'appearance', appearance: { scheme: 'dark', fontScale: 1.5, labels: LABELS } });
  await send({ type: 'attachments', attachments: [PDF] });
  await send({ type: 'load', html });
  await heard({ type: 'loaded' });
  return { send, heard, events, editor: page.getByRole('textbox'), html: () => blocks.join('') };
}

const withoutIds = (html: string) => html.replace(/ data-block-id="[^"]*"/g, '');

for (const platform of ['ios', 'android'] as const) {
  test(`the phone bundle edits through the ${platform} bridge`, { tag: '@phone' }, async ({ page }) => {
    const cards = '<div data-type="pdf" data-attachment-id="slides"></div><img data-attachment-id="board">';
    const note = await openBundle(page, platform, `<p data-block-id="first">Start</p>${cards}`);
    await expect(note.editor).toHaveCSS('font-size', '24px');
    await note.heard({ type: 'photoWanted', id: 'board' });
    const source = `data:image/png;base64,${(await page.screenshot()).toString('base64')}`;
    await note.send({ type: 'photo', id: 'board', photo: { source } });
    await expect(note.editor.locator('.note-photo img')).toHaveJSProperty('naturalHeight', 844);
    await page.getByRole('button', { name: PDF.name }).tap();
    await note.heard({ type: 'open', id: 'slides' });
    expect(note.html()).toBe('');

    await note.send({ type: 'tool', tool: 'bold' });
    await page.keyboard.type('Cells');
    await expect
      .poll(() => withoutIds(note.html()))
      .toBe(`<p>Start</p>${cards}<p><strong>Cells</strong></p>`);
    expect(note.events.findLast(({ splice }) => splice).splice.blocks).toHaveLength(1);

    await note.send({ type: 'refresh', html: '<p>Remote</p>', changesHeard: 0 });
    await note.heard({ type: 'refreshed', applied: false });
    await expect(note.editor).toContainText('Cells');
  });
}

test(
  'a clock stays with its text through a split, a list and composed input',
  { tag: '@phone' },
  async ({ page }) => {
    const note = await openBundle(page, 'android', '<p data-block-id="marked">Spindle</p>');
    await note.send({ type: 'clocks', blockIds: ['marked'] });
    await note.editor.evaluate(({ editor }) => editor.commands.setTextSelection(1));
    await note.send({ type: 'focus' });
    await page.keyboard.press('Enter');
    await note.send({ type: 'tool', tool: 'bulletList' });
    await expect.poll(note.html).toMatch(/<li><p data-block-id="marked">Spindle<\/p><\/li>/);
    await page.getByRole('button', { name: 'Play' }).tap();
    await note.heard({ type: 'play', blockId: 'marked' });

    // A phone's keyboard composes each word, and the first letter brings the block its clock.
    await page.keyboard.press('End');
    await page.keyboard.press('Enter');
    const keyboard = await page.context().newCDPSession(page);
    const compose = (text) =>
      keyboard.send('Input.imeSetComposition', {
        text,
        selectionStart: text.length,
        selectionEnd: text.length,
      });
    await compose('f');
    await expect.poll(note.html).toContain('>f<');
    await note.send({
      type: 'clocks',
      blockIds: ['marked', note.events.findLast(({ splice }) => splice).typedBlockId],
    });
    await compose('fen');
    await keyboard.send('Input.insertText', { text: '分裂' });
    await expect(note.editor.locator('li')).toHaveText(['Spindle', '分裂']);
    await expect(page.getByRole('button', { name: 'Play' })).toHaveCount(2);
  },
);

test('a synced note keeps its text, and runs and loads nothing', { tag: '@phone' }, async ({ page }) => {
  const requests = [];
  page.on('request', (request) => requests.push(request.url()));
  const note = await openBundle(
    page,
    'ios',
    '<p onclick="window.ran = true" style="position: fixed">One <a href="/away">link</a></p><script>window.ran = true</script>' +
      '<img src="/away.png" onerror="window.ran = true"><section data-type="conflicted-copy"><p>Two</p></section>',
  );
  await page.getByText('One link').tap();
  await page.keyboard.press('End');
  await page.keyboard.type('!');
  await expect
    .poll(() => withoutIds(note.html()))
    .toBe('<p>One link!</p><section data-type="conflicted-copy"><p>Two</p></section><p></p>');
  expect([await page.evaluate(() => window.ran), requests]).toEqual([undefined, []]);
});
