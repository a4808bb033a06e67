import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import type { AppPage } from './AppPage';

/** The PDF viewer, full screen or beside the note. */
export class PdfViewerPage {
  constructor(readonly app: AppPage) {}

  get counter() {
    return this.app.byId('pdf-page-counter');
  }

  get findCount() {
    return this.app.byId('pdf-find-count');
  }

  get pages() {
    return this.app.byId('pdf-pages');
  }

  sheet(page: number) {
    return this.pages.locator(`.page[data-page-number="${page}"]`);
  }

  /** The counter shows this page, and it is on screen and drawn. */
  async expectPage(page: number) {
    await expect(this.counter).toHaveText(new RegExp(`^${page} / `));
    await expect(this.sheet(page).locator('.textLayer')).toBeInViewport();
  }

  async goToPage(page: number | string) {
    await this.counter.click();
    await this.app.byId('dialog-input').fill(String(page));
    await this.app.byId('dialog-confirm').click();
  }

  scrollToPage(page: number) {
    return this.sheet(page).evaluate((sheet) => sheet.scrollIntoView());
  }

  async find(text: string) {
    if (!(await this.app.byId('pdf-find-input').isVisible())) await this.app.byId('pdf-find').click();
    await this.app.byId('pdf-find-input').fill(text);
  }

  /** The text under the highlight of the current match, or of the others. */
  highlighted(which: 'pdf-current-match' | 'pdf-match' = 'pdf-current-match') {
    return this.app.page.evaluate((name) => [...(CSS.highlights.get(name) ?? [])].map(String), which);
  }

  async expectMatch(text: string, page: number) {
    await this.expectPage(page);
    await expect.poll(() => this.highlighted()).toEqual([text]);
  }

  async pageWidth(page: number) {
    return (await this.sheet(page).boundingBox())!.width;
  }

  /** Shares as a browser without a share sheet does. */
  async download(share = this.app.byId('pdf-share')) {
    const [download] = await Promise.all([this.app.page.waitForEvent('download'), share.click()]);
    return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
  }
}
