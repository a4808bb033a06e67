import { readFileSync } from 'node:fs';
import { expect, test } from '../fixtures';
import { TodosPage } from '../pages/TodosPage';

test.use({ timezoneId: 'America/New_York' });

async function openTodosTab(app) {
  await app.addSubject();
  await app.subjectCard('Biology').click();
  await app.byId('todos-tab').click();
  return new TodosPage(app);
}

test('acceptance 7: a linked assignment and a loose to-do share the subject’s tab', async ({ app }) => {
  const todos = new TodosPage(app);
  await app.startMeeting();
  await app.back();
  await app.addMeeting();
  await app.back();
  await app.byId('todos-tab').click();
  await todos.add('Buy a lab coat');
  await todos.add('Lab report', {
    isAssignment: true,
    meeting: 'Meeting 1',
    date: '2099-05-04',
    time: '09:00',
  });
  await expect(todos.rows).toHaveText([
    /Lab report.*4 May 2099, 9:00.*Assignment · Meeting 1/,
    /Buy a lab coat.*To-do$/,
  ]);
  await app.expectAccessible();

  await todos.tick('Buy a lab coat');
  await expect(todos.rows).toHaveText([/Lab report/]);
  await app.byId('completed-toggle').click();
  await expect(todos.rows).toHaveText([/Lab report/, /Buy a lab coat/]);

  await app.byId('meetings-tab').click();
  await app.button('Menu for Meeting 1').click();
  await app.button('Delete').click();
  await app.byId('dialog-confirm').click();
  await app.byId('todos-tab').click();
  await expect(todos.rows.first()).toHaveText(/Assignment$/);
  await app.back();
  await expect(app.subjectCard('Biology')).toContainText('1 open to-do');
});

test('All To-dos has five groups, which move on with the time @phone', async ({ app }) => {
  await app.page.clock.install({ time: new Date('2027-03-10T12:00:00-05:00') });
  const todos = await openTodosTab(app);
  await todos.add('Yesterday', { date: '2027-03-09' });
  await todos.add('Tonight', { date: '2027-03-10', time: '22:00' });
  await todos.add('Friday', { date: '2027-03-12' });
  await todos.add('April', { date: '2027-04-01' });
  await todos.add('Some day');
  await app.back();
  await app.byId('open-all-todos').click();
  const groups = app.page.getByRole('heading', { level: 2 });
  await expect(groups).toHaveText(['Overdue (1)', 'Today (1)', 'This week (1)', 'Later (1)', 'No date (1)']);
  await app.expectAccessible();

  await app.page.clock.fastForward(40 * 60 * 60 * 1000);
  await expect(groups).toHaveText(['Overdue (2)', 'Today (1)', 'Later (1)', 'No date (1)']);
  await todos.tick('Some day');
  await expect(todos.rows).toHaveCount(4);
  await app.button('Undo').click();
  await expect(todos.rows).toHaveCount(5);
});

test('a browser offers an .ics file, in which the title stays text', async ({ app }) => {
  const todos = await openTodosTab(app);
  await todos.fillNew('Essay; part 1, draft', { date: '2027-03-14', time: '09:00' });
  await app.page.getByRole('switch', { name: 'Add to calendar' }).click();
  await app.expectAccessible();
  await app.byId('save').click();

  const download = app.page.waitForEvent('download');
  await app.button('Get .ics file').click();
  const lines = readFileSync(await (await download).path(), 'utf8').split('\r\n');
  expect(lines).toContain('SUMMARY:[Biology] Essay\\; part 1\\, draft');
  expect(lines).toContain('DTSTART:20270314T130000Z');
  expect(lines).toContain('DTEND:20270314T140000Z');
});
