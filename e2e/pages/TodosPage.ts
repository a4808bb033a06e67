import { expect } from '@playwright/test';
import type { AppPage } from './AppPage';

/** A subject's To-dos tab, the to-do form and All To-dos. */
export class TodosPage {
  constructor(private readonly app: AppPage) {}

  get rows() {
    return this.app.byId('todo-row');
  }

  /** From the To-dos tab, up to the press on Save. */
  async fillNew(title: string, { date = '', time = '', isAssignment = false, meeting = '' } = {}) {
    const { app } = this;
    await app.byId('add-todo').click();
    await app.byId('todo-title').fill(title);
    if (isAssignment) await app.page.getByRole('radio', { name: 'Assignment' }).click();
    if (date) await app.byId('todo-due-date').fill(date);
    if (time) await app.byId('todo-due-time').fill(time);
    if (meeting) {
      await app.byId('todo-meeting').click();
      await app.page.getByRole('radio', { name: meeting }).click();
    }
  }

  async add(...item: Parameters<TodosPage['fillNew']>) {
    await this.fillNew(...item);
    await this.app.byId('save').click();
    await expect(this.rows.filter({ hasText: item[0] })).toBeVisible();
  }

  tick(title: string) {
    return this.app.page.getByRole('checkbox', { name: title }).click();
  }
}
