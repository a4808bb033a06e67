import { expect } from '@playwright/test';
import type { AppPage } from './AppPage';

/** The Search screen. */
export class SearchPage {
  constructor(private readonly app: AppPage) {}

  get field() {
    return this.app.byId('search-field');
  }

  get list() {
    return this.app.byId('search-results');
  }

  get subjects() {
    return this.app.byId('search-subject').getByRole('heading');
  }

  get titles() {
    return this.app.byId('search-result-title');
  }

  get highlights() {
    return this.app.byId('highlight');
  }

  get pageLines() {
    return this.app.byId('search-page');
  }

  chip(name: string) {
    return this.app.page.getByRole('radio', { name, exact: true });
  }

  result(title = '') {
    return this.app.byId('search-result').filter({ hasText: title });
  }

  pageLine(page: number) {
    return this.pageLines.filter({ has: this.app.page.getByText(`Page ${page}`, { exact: true }) });
  }

  /** From any screen. */
  async open(text?: string) {
    await this.app.goHome();
    await this.app.byId('open-search').click();
    await expect(this.field).toBeFocused();
    if (text) await this.field.fill(text);
  }

  /** Opens the meeting or the to-do. */
  openResult(title = '') {
    return this.result(title).getByTestId('search-result-open').click();
  }

  expectNothingFound(text: string) {
    return expect(this.app.text(`Nothing found for '${text}'`)).toBeVisible();
  }

  scrollToEnd() {
    return this.list.evaluate((list) => void (list.scrollTop = list.scrollHeight));
  }
}
