import { expect, test } from '../fixtures';

test('acceptance 1: a new subject replaces the empty state with one card', async ({ app }) => {
  await expect(app.text('No subjects yet')).toBeVisible();
  await app.expectAccessible();
  await app.addSubject('Biology');
  await expect(app.byId('subject-card')).toHaveText([/Biology.*0 meetings.*0 open to-dos/]);
  await expect(app.text('No subjects yet')).toHaveCount(0);
  await app.expectAccessible();
  await app.page.reload();
  await expect(app.byId('subject-card')).toHaveCount(1);
});

test('acceptance 2: a name that differs only in case is refused, and nothing is saved', async ({ app }) => {
  await app.addSubject('Biology');
  await app.byId('add-subject').click();
  await app.byId('subject-name').fill('biology');
  await app.byId('save').click();
  await expect(app.text('You already have a subject with this name')).toBeVisible();
  await app.expectAccessible();
  await app.back();
  await expect(app.text('Discard your changes?')).toBeVisible();
  await app.expectAccessible();
  await app.button('Discard').click();
  await expect(app.byId('subject-card')).toHaveText([/Biology/]);
});

test('a long press opens the menu, and Edit keeps to the limits', async ({ app }) => {
  await app.addSubject('Biology');
  await app.subjectCard('Biology').click({ delay: 900 });
  await app.expectAccessible();
  await app.button('Edit').click();
  await app.byId('subject-name').fill('x'.repeat(61));
  await app.byId('subject-detail').fill('Room 4');
  await app.byId('save').click();
  await expect(app.text('Use at most 60 characters')).toBeVisible();
  await app.byId('subject-name').fill('  Cell <b>biology</b> ');
  await app.page.getByRole('radio', { name: 'Teal' }).click();
  await app.byId('save').click();
  await expect(app.byId('subject-card')).toHaveText([/^Cell <b>biology<\/b>Room 4/]);
});

test('meetings are numbered, checked and listed newest first', async ({ app }) => {
  await app.addSubject();
  await app.subjectCard('Biology').click();
  await expect(app.text('No meetings yet')).toBeVisible();
  await app.addMeeting();
  await app.back();

  await app.byId('add-meeting').click();
  await expect(app.byId('meeting-title')).toHaveValue('Meeting 2');
  await expect(app.byId('meeting-date')).toHaveValue(new Date().toLocaleDateString('sv'));
  await app.byId('meeting-date').fill('2020-03-02');
  await app.byId('meeting-start').fill('10:00');
  await app.byId('meeting-end').fill('10:00');
  await app.byId('save').click();
  await expect(app.text('The end time must be later than the start time')).toBeVisible();
  await app.expectAccessible();
  await app.byId('meeting-end').fill('11:30');
  await app.byId('save').click();
  await app.page.waitForURL(/\/meetings\/[\da-f-]{36}/);

  await app.page.goBack();
  await app.page.reload();
  await expect(app.byId('meeting-card')).toHaveText([
    /Meeting 1/,
    /Meeting 2.*Mon, 2 Mar 2020 · 10:00 – 11:30/,
  ]);
  await app.expectAccessible();
});
