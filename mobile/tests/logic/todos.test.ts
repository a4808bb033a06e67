import { afterEach, describe, expect, it, vi } from 'vitest';
import { deleteMeeting, deleteSubject } from '../../src/db/deletion';
import { listOpenTodos, listSubjectTodos, setTodoDeleted, setTodoDone } from '../../src/db/todos';
import { groupTodos } from '../../src/todos/groups';
import { todoFormSchema, toFormValues, toTodoInput } from '../../src/todos/formValues';
import { addMeeting, addSubject, openTestLibrary } from '../support/testLibrary';
import { addTodo, todoInput } from '../support/testTodos';

afterEach(() => vi.unstubAllEnvs());

describe('stored to-dos', () => {
  it("lists a subject's open items by due date, then the completed ones", async () => {
    const library = await openTestLibrary();
    const { id } = await addSubject(library);
    await addTodo(library, id, { title: 'Undated' });
    await addTodo(library, id, { title: 'Second', dueAt: '2027-01-12T09:00:00Z' });
    await addTodo(library, id, { title: 'First', dueAt: '2027-01-12T10:00:00+02:00' });
    await setTodoDone(library, (await addTodo(library, id, { title: 'Ticked' })).id, true);
    await setTodoDeleted(library, (await addTodo(library, id, { title: 'Deleted' })).id, true);
    await addTodo(library, (await addSubject(library, 'History')).id);

    const todos = await library.read((sql) => listSubjectTodos(sql, id));
    expect(todos.map(({ title }) => title)).toEqual(['First', 'Second', 'Undated', 'Ticked']);
  });

  it('reads an item as unlinked once its meeting is deleted, and drops it with its subject', async () => {
    const library = await openTestLibrary();
    const subject = await addSubject(library);
    const meeting = await addMeeting(library, subject.id);
    await addTodo(library, subject.id, { meetingId: meeting.id });
    expect(await library.read(listOpenTodos)).toMatchObject([{ meetingTitle: 'Meeting 1' }]);
    await deleteMeeting(library, meeting.id);
    expect(await library.read(listOpenTodos)).toMatchObject([{ meetingTitle: null }]);
    await deleteSubject(library, subject.id);
    expect(await library.read(listOpenTodos)).toEqual([]);
  });

  it('records when an item was ticked, and forgets it when unticked', async () => {
    const library = await openTestLibrary({ now: () => Date.parse('2027-01-11T10:00:00Z') });
    const { id } = await addTodo(library, (await addSubject(library)).id);
    expect(await setTodoDone(library, id, true)).toMatchObject({ doneAt: '2027-01-11T10:00:00.000Z' });
    expect(await setTodoDone(library, id, false)).toMatchObject({ done: false, doneAt: null });
  });
});

describe('groups', () => {
  const SUNDAY = 0;
  const MONDAY = 1;
  // A Saturday, 21:00 in New York. Clocks go forward there that night.
  const NOW = '2027-03-14T02:00:00Z';

  it.each([
    ['America/New_York', MONDAY, null, 'noDate'],
    ['America/New_York', MONDAY, '2027-03-14T01:59:59Z', 'overdue'],
    ['America/New_York', MONDAY, NOW, 'today'],
    ['America/New_York', MONDAY, '2027-03-14T04:59:00Z', 'today'],
    ['America/New_York', MONDAY, '2027-03-14T05:00:00Z', 'thisWeek'],
    ['America/New_York', SUNDAY, '2027-03-14T05:00:00Z', 'later'],
    ['America/New_York', MONDAY, '2027-03-15T03:59:00Z', 'thisWeek'],
    ['America/New_York', MONDAY, '2027-03-15T04:00:00Z', 'later'],
    ['Asia/Tokyo', SUNDAY, '2027-03-14T05:00:00Z', 'today'],
    ['Asia/Tokyo', SUNDAY, '2027-03-20T14:59:00Z', 'thisWeek'],
  ])('in %s with weeks from day %i, %s is in %s', (zone, weekStartsOn, dueAt, name) => {
    vi.stubEnv('TZ', zone);
    const todos = [{ dueAt, done: false }];
    expect(groupTodos(todos, Date.parse(NOW), weekStartsOn)).toEqual([{ name, todos }]);
  });
});

describe('the form', () => {
  const values = (fields) => ({ ...toFormValues(null), title: 'Essay', ...fields });

  it.each([
    ['2027-03-14', '09:00', '2027-03-14T13:00:00.000Z'],
    ['2027-03-13', null, '2027-03-14T04:59:00.000Z'],
    [null, null, null],
  ])('reads %s at %s in New York as %s', (dueDate, dueTime, dueAt) => {
    vi.stubEnv('TZ', 'America/New_York');
    expect(toTodoInput(values({ dueDate, dueTime }), null).dueAt).toBe(dueAt);
  });

  it('keeps an untouched due time in the hour that comes twice', () => {
    vi.stubEnv('TZ', 'America/New_York');
    const saved = todoInput({ dueAt: '2027-11-07T06:30:00.000Z' });
    expect(toTodoInput(toFormValues(saved), saved).dueAt).toBe(saved.dueAt);
  });

  it.each([
    [{ title: '  ' }, 'title', 'required'],
    [{ title: 'x'.repeat(121) }, 'title', 'tooLong:120'],
    [{ notes: 'x'.repeat(1001) }, 'notes', 'tooLong:1000'],
    [{ dueTime: '09:00' }, 'dueDate', 'timeNeedsDate'],
    [{ dueDate: 'incomplete' }, 'dueDate', 'invalidDate'],
    [{ dueDate: '2027-03-14', dueTime: 'incomplete' }, 'dueTime', 'invalidTime'],
  ])('refuses bad input %#', (fields, field, message) => {
    expect(todoFormSchema.safeParse(values(fields)).error.issues).toMatchObject([{ path: [field], message }]);
  });
});
