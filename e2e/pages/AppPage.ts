import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const PASSWORD = 'correct horse battery';

/** One browser profile with the app open: signing in, subjects, meetings and dialogs. */
export class AppPage {
  constructor(
    readonly page: Page,
    readonly email: string,
  ) {}

  /** Screens lower in the stack stay in the page, hidden. */
  byId(testId: string) {
    return this.page.getByTestId(testId).filter({ visible: true });
  }

  text(text: string | RegExp) {
    return this.page.getByText(text).filter({ visible: true });
  }

  button(name: string) {
    return this.page.getByRole('button', { name, exact: true });
  }

  async submitCredentials(button: 'sign-in' | 'sign-up', email = this.email, password = PASSWORD) {
    await this.byId('email').fill(email);
    await this.byId('password').fill(password);
    await this.byId(button).click();
  }

  async enter(button: 'sign-in' | 'sign-up', email = this.email, password = PASSWORD) {
    await this.submitCredentials(button, email, password);
    await expect(this.byId('subjects-screen')).toBeVisible();
  }

  back() {
    return this.byId('back').click();
  }

  /** Presses Back until Subjects shows. */
  async goHome() {
    await expect(async () => {
      if (!(await this.byId('subjects-screen').isVisible())) await this.byId('back').click({ timeout: 2000 });
      await expect(this.byId('subjects-screen')).toBeVisible({ timeout: 300 });
    }).toPass({ intervals: [0] });
  }

  subjectCard(name: string) {
    return this.byId('subject-card').filter({ hasText: name });
  }

  meetingCard(title: string) {
    return this.byId('meeting-card').filter({ hasText: title });
  }

  /** From Subjects, and back to it. */
  async addSubject(name = 'Biology') {
    await this.byId('add-subject').click();
    await this.byId('subject-name').fill(name);
    await this.byId('save').click();
    await expect(this.subjectCard(name)).toBeVisible();
  }

  /** From a subject, into the new meeting. */
  async addMeeting(title?: string) {
    await this.byId('add-meeting').click();
    if (title) await this.byId('meeting-title').fill(title);
    await this.byId('save').click();
    await this.page.waitForURL(/\/meetings\/[\da-f-]{36}/);
  }

  /** From Subjects, into the first meeting of a new subject. */
  async startMeeting(subject = 'Biology', title?: string) {
    await this.addSubject(subject);
    await this.subjectCard(subject).click();
    await this.addMeeting(title);
  }

  /** From Subjects. It waits for the records to arrive. */
  async openMeeting(subject = 'Biology', title = 'Meeting 1') {
    await this.subjectCard(subject).click();
    await this.meetingCard(title).click();
  }

  /** Makes the app sync now instead of within 15 s, as it does when its tab comes to the front. */
  async comeToFront() {
    for (const state of ['hidden', 'visible']) {
      await this.page.evaluate((value) => {
        Object.defineProperty(document, 'visibilityState', { value, configurable: true });
        document.dispatchEvent(new Event('visibilitychange'));
      }, state);
    }
  }

  /** From Subjects, and back to it. */
  async waitUntilSynced() {
    await this.byId('open-settings').click();
    await expect(this.byId('sync-summary')).toHaveText('Everything is synced');
    await this.back();
  }

  async expectAccessible() {
    for (const colorScheme of ['dark', 'light'] as const) {
      await this.page.emulateMedia({ colorScheme });
      await this.page.evaluate(
        () => new Promise((done) => requestAnimationFrame(() => requestAnimationFrame(done))),
      );
      const { violations } = await new AxeBuilder({ page: this.page }).setLegacyMode().analyze();
      const found = violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
      expect(found, `axe in ${colorScheme}`).toEqual([]);
    }
  }
}
