import { expect, test } from '../fixtures';

test('acceptance 12: deleting a subject removes it and its children on both devices', async ({
  app,
  openSecondDevice,
}) => {
  await app.addSubject('History');
  await app.startMeeting('Biology', 'Cell division');
  const meetingUrl = app.page.url();
  await app.byId('note-editor').click();
  await app.page.keyboard.type('mitosis');
  await app.back();
  await app.byId('todos-tab').click();
  await app.button('Add item').click();
  await app.byId('todo-title').fill('Read chapter 4');
  await app.byId('save').click();
  await expect(app.byId('todo-title')).toHaveCount(0);
  await app.goHome();
  await app.waitUntilSynced();
  const other = await openSecondDevice();
  await expect(other.subjectCard('Biology')).toContainText(/1 meeting.*1 open to-do/);

  await app.button('Menu for Biology').click();
  await app.button('Delete').click();
  await expect(app.text('Delete “Biology”?')).toBeVisible();
  await app.byId('dialog-confirm').click();
  await app.waitUntilSynced();
  await other.comeToFront();

  for (const device of [app, other]) {
    await expect(device.byId('subject-card')).toHaveText([/History/]);
    await device.byId('open-all-todos').click();
    await expect(device.byId('empty-state')).toBeVisible();
    await device.page.goto('/search?q=mitosis');
    await expect(device.text(/Nothing found for/)).toBeVisible();
    await device.page.goto(meetingUrl);
    await expect(device.text('This is not here')).toBeVisible();
  }
});

test('one subject name made on two devices ends as two subjects on both @desktop', async ({
  app,
  server,
  openSecondDevice,
}) => {
  const other = await openSecondDevice();
  server.faults.fail = '/sync';
  await app.addSubject('Biology');
  await other.addSubject('Biology');
  server.faults.fail = null;
  for (const device of [app, other, app]) {
    await device.comeToFront();
    await device.waitUntilSynced();
  }
  for (const device of [app, other]) {
    await expect(device.byId('subject-card')).toHaveCount(2);
    await expect(device.subjectCard('Biology (2)')).toBeVisible();
  }
});
