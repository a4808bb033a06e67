import { expect } from '@playwright/test';
import type { AppPage } from './AppPage';

export interface PickedFile {
  name: string;
  buffer: Buffer;
  mimeType?: string;
}

/** The meeting screen: its note, bars, cards and menu. */
export class MeetingPage {
  constructor(private readonly app: AppPage) {}

  get editor() {
    return this.app.byId('note-editor');
  }

  get photos() {
    return this.app.byId('note-photo');
  }

  get clocks() {
    return this.app.byId('block-clock');
  }

  card(name = '') {
    return this.app.byId('pdf-card').filter({ hasText: name });
  }

  /** Types at the end of the note. A line break presses Enter. */
  async type(text: string) {
    await this.editor.focus();
    await this.editor.evaluate((note) => note.editor.commands.setTextSelection(Infinity));
    await this.app.page.keyboard.type(text);
  }

  /** Such as `bold`, `heading`, `bulletList` or `undo`. */
  useTool(tool: string) {
    return this.app.byId(`tool-${tool}`).click();
  }

  /** Pastes at the caret, as if the clipboard held these formats. */
  paste(formats: Record<string, string>) {
    return this.editor.evaluate((note, entries) => {
      const clipboardData = new DataTransfer();
      for (const [type, data] of entries) clipboardData.setData(type, data);
      note.dispatchEvent(new ClipboardEvent('paste', { clipboardData, bubbles: true, cancelable: true }));
    }, Object.entries(formats));
  }

  /** Presses a button of the attachment bar and picks the files, without waiting for their cards. */
  async pick(button: 'import-pdf' | 'pick-photos', files: PickedFile[]) {
    await expect(this.editor).toBeVisible();
    const chooser = this.app.page.waitForEvent('filechooser');
    await this.app.byId(button).click();
    const mimeType = button === 'import-pdf' ? 'application/pdf' : 'image/png';
    await (await chooser).setFiles(files.map((file) => ({ mimeType, ...file })));
  }

  async drop(files: PickedFile[]) {
    const encoded = files.map(({ buffer, ...file }) => ({ ...file, base64: buffer.toString('base64') }));
    await this.editor.evaluate((note, dropped) => {
      const dataTransfer = new DataTransfer();
      for (const { name, mimeType, base64 } of dropped) {
        const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
        dataTransfer.items.add(new File([bytes], name, { type: mimeType }));
      }
      note.dispatchEvent(new DragEvent('drop', { dataTransfer, bubbles: true, cancelable: true }));
    }, encoded);
  }

  async importPdf(buffer: Buffer, name = 'Week 3.pdf') {
    await this.pick('import-pdf', [{ name, buffer }]);
    await expect(this.card(name)).toBeVisible();
  }

  async addPhoto(buffer: Buffer, name = 'Whiteboard.png') {
    const before = await this.photos.count();
    await this.pick('pick-photos', [{ name, buffer }]);
    await expect(this.photos).toHaveCount(before + 1);
  }

  expectCardState(state: string | RegExp, name = '') {
    return expect(this.card(name).getByTestId('pdf-card-state')).toHaveText(state);
  }

  /** Beside the note on wide screens, and full screen on others. */
  openCard(name = '') {
    return this.card(name).getByRole('button').first().click();
  }

  /** Open, Share, Rename or Remove. */
  async chooseOnCard(action: string, name = '') {
    await this.card(name).getByRole('button').last().click();
    await this.chooseInSheet(action);
  }

  /** Print, Export HTML, Rename or Delete meeting. */
  async chooseInMenu(action: string) {
    await this.app.byId('meeting-menu').click();
    await this.chooseInSheet(action);
  }

  expectBadge(state: 'Synced' | 'Pending' | 'Offline') {
    return expect(this.app.byId('sync-badge')).toHaveText(state);
  }

  private chooseInSheet(action: string) {
    return this.app.page.getByRole('dialog').getByText(action, { exact: true }).click();
  }
}
