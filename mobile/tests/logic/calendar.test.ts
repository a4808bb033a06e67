import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { startCalendarSync } from '../../src/calendar/calendarSync';
import { icsFileOf } from '../../src/calendar/icsFile';
import { deleteSubject } from '../../src/db/deletion';
import { storeRecord } from '../../src/db/records';
import { saveSubject } from '../../src/db/subjects';
import { findRecord, selectRecords } from '../../src/db/tables';
import { editTodo, setTodoDeleted, setTodoDone } from '../../src/db/todos';
import { createMemoryCalendar } from '../support/memoryCalendar';
import { addSubject, openTestLibrary } from '../support/testLibrary';
import { addTodo, todoInput } from '../support/testTodos';

const DUE = '2027-03-14T13:00:00.000Z';
const ON_CALENDAR = { dueAt: DUE, addToCalendar: true };
let clock = Date.parse('2027-01-11T10:00:00Z');

async function openPhone(sharedEvents?) {
  const library = await openTestLibrary({ now: () => (clock += 1000) });
  const phone = { library, chosenId: null, errors: [], ...createMemoryCalendar(sharedEvents) };
  phone.sync = startCalendarSync({
    library,
    calendar: phone.calendar,
    chosenId: () => phone.chosenId,
    onError: (error) => phone.errors.push(error),
  });
  return phone;
}

async function phoneWithEvent(sharedEvents?) {
  const phone = await openPhone(sharedEvents);
  const subject = await addSubject(phone.library);
  const todo = await addTodo(phone.library, subject.id, ON_CALENDAR);
  await phone.sync.review();
  return { phone, subject, todo };
}

/** Stores the newer of each record, as a pull does. */
async function copyRecords(from, to) {
  for (const entity of ['Subject', 'TodoItem']) {
    const records = await from.library.read((sql) => selectRecords(sql, entity, '1'));
    await to.library.write(async (tx) => {
      for (const record of records) {
        const held = await findRecord(tx, entity, record.id);
        if (!held || held.updatedAt < record.updatedAt) await storeRecord(tx, entity, record);
      }
    });
  }
  await to.sync.review();
}

const titles = (phone) => phone.events.map(({ title }) => title);

describe('one phone', () => {
  it('makes an event of one hour as soon as the to-do is saved', async () => {
    const phone = await openPhone();
    await addTodo(phone.library, (await addSubject(phone.library)).id, ON_CALENDAR);
    await expect
      .poll(() => phone.events)
      .toMatchObject([
        { title: '[Biology] Lab report', start: new Date(DUE), end: new Date('2027-03-14T14:00:00Z') },
      ]);
  });

  it('updates the same event for a new title, due date or subject name', async () => {
    const { phone, subject, todo } = await phoneWithEvent();
    const { id } = phone.events[0];
    const dueAt = '2031-06-01T08:00:00.000Z';
    await editTodo(phone.library, todo.id, todoInput({ ...ON_CALENDAR, title: 'Essay', dueAt }));
    await saveSubject(phone.library, { ...subject, name: 'Genetics' }, subject.id);
    await expect
      .poll(() => phone.events)
      .toMatchObject([{ id, title: '[Genetics] Essay', start: new Date(dueAt) }]);
  });

  it.each([
    ['completing it', ({ phone, todo }) => setTodoDone(phone.library, todo.id, true)],
    ['deleting it', ({ phone, todo }) => setTodoDeleted(phone.library, todo.id, true)],
    ['clearing the switch', ({ phone, todo }) => editTodo(phone.library, todo.id, todoInput({ dueAt: DUE }))],
    ['deleting the subject', ({ phone, subject }) => deleteSubject(phone.library, subject.id)],
  ])('removes the event on %s, and no look-alike', async (_name, act) => {
    const start = await phoneWithEvent();
    const lookAlike = { ...start.phone.events[0], id: 'other', notes: 'Bring goggles' };
    start.phone.events.push(lookAlike);
    await act(start);
    await expect.poll(() => start.phone.events).toEqual([lookAlike]);
  });

  it('leaves alone an event that has taken over the id of ours', async () => {
    const { phone, todo } = await phoneWithEvent();
    Object.assign(phone.events[0], { title: 'Dentist', notes: '' });
    await setTodoDone(phone.library, todo.id, true);
    await phone.sync.review();
    expect(titles(phone)).toEqual(['Dentist']);
  });

  it('makes an event that the user deleted again only once its to-do changes', async () => {
    const { phone, todo } = await phoneWithEvent();
    phone.events.length = 0;
    await phone.sync.review();
    expect(titles(phone)).toEqual([]);
    await editTodo(phone.library, todo.id, todoInput({ ...ON_CALENDAR, title: 'Essay' }));
    await expect.poll(() => titles(phone)).toEqual(['[Biology] Essay']);
  });

  it('moves events to a newly chosen calendar, and to the default when that one is gone', async () => {
    const { phone } = await phoneWithEvent();
    phone.chosenId = 'school';
    await phone.sync.review();
    expect(phone.events).toMatchObject([{ calendarId: 'school' }]);
    phone.state.calendarIds = ['home'];
    phone.events.length = 0;
    await phone.sync.review();
    expect(phone.events).toMatchObject([{ calendarId: 'home' }]);
  });

  it('asks for access only once a to-do needs it, and catches up when it is granted later', async () => {
    const phone = await openPhone();
    Object.assign(phone.state, { access: 'unasked', answer: 'denied' });
    const subject = await addSubject(phone.library);
    await phone.sync.review();
    expect(phone.state.access).toBe('unasked');

    await addTodo(phone.library, subject.id, ON_CALENDAR);
    await phone.sync.review();
    expect([phone.state.access, titles(phone)]).toEqual(['denied', []]);

    phone.state.access = 'granted';
    await phone.sync.review();
    expect(titles(phone)).toEqual(['[Biology] Lab report']);
  });

  it('reports a refused event once, writes the others, and tries again', async () => {
    const phone = await openPhone();
    phone.state.refusedTitle = '[Biology] Lab report';
    const subject = await addSubject(phone.library);
    await addTodo(phone.library, subject.id, ON_CALENDAR);
    await addTodo(phone.library, subject.id, { ...ON_CALENDAR, title: 'Essay' });
    await phone.sync.review();
    expect([titles(phone), phone.errors.length]).toEqual([['[Biology] Essay'], 1]);

    phone.state.refusedTitle = null;
    await phone.sync.review();
    expect(phone.events).toHaveLength(2);
  });
});

describe('two phones that share a calendar', () => {
  it('hold one event, and none once the other phone completes the item', async () => {
    const { phone: a, todo } = await phoneWithEvent();
    const b = await openPhone(a.events);
    b.chosenId = 'school';
    await copyRecords(a, b);
    await a.sync.review();
    expect(a.events).toMatchObject([{ calendarId: 'home' }]);

    await setTodoDone(b.library, todo.id, true);
    await b.sync.review();
    await a.sync.review();
    expect(a.events).toEqual([]);
  });

  it('keep the same one of two events made before the calendars had met', async () => {
    const { phone: a } = await phoneWithEvent();
    const b = await openPhone();
    await copyRecords(a, b);
    const [first, second] = [a.events[0], b.events[0]];
    a.events.push(second);
    b.events.push(first);
    await Promise.all([a.sync.review(), b.sync.review()]);
    expect([a.events, b.events]).toEqual([[first], [first]]);
  });

  it("leave an event whose to-do has not arrived yet, or is another account's", async () => {
    const { phone: a, subject } = await phoneWithEvent();
    const later = await addTodo(a.library, subject.id, { dueAt: DUE });
    const b = await openPhone(a.events);
    await copyRecords(a, b);
    await editTodo(a.library, later.id, todoInput(ON_CALENDAR));
    await a.sync.review();
    await b.sync.review();
    await (await openPhone(a.events)).sync.review();
    expect(a.events).toHaveLength(2);
  });

  it('remove the event of an item that was completed while its maker was signed out', async () => {
    const { phone: a, todo } = await phoneWithEvent();
    a.sync.stop();
    await setTodoDone(a.library, todo.id, true);
    await copyRecords(a, await openPhone(a.events));
    expect(a.events).toEqual([]);
  });

  it('never hold a duplicate, and end with the right event, after any edits and syncs', async () => {
    const step = fc.record({
      onA: fc.boolean(),
      act: fc.constantFrom('tick', 'edit', 'delete', 'sync'),
      flag: fc.boolean(),
      day: fc.integer({ min: 1, max: 28 }),
    });
    const property = fc.asyncProperty(fc.array(step, { maxLength: 12 }), async (steps) => {
      const { phone: a, todo } = await phoneWithEvent();
      const b = await openPhone(a.events);
      await copyRecords(a, b);
      for (const { onA, act, flag, day } of steps) {
        const [phone, other] = onA ? [a, b] : [b, a];
        const dueAt = new Date(Date.UTC(2027, 3, day)).toISOString();
        if (act === 'tick') await setTodoDone(phone.library, todo.id, flag);
        if (act === 'delete') await setTodoDeleted(phone.library, todo.id, flag);
        if (act === 'edit') await editTodo(phone.library, todo.id, todoInput({ dueAt, addToCalendar: flag }));
        if (act === 'sync') await copyRecords(other, phone);
        await phone.sync.review();
        expect(a.events.length).toBeLessThan(2);
      }
      await copyRecords(a, b);
      await copyRecords(b, a);
      const last = await a.library.read((sql) => findRecord(sql, 'TodoItem', todo.id));
      const wanted = last.addToCalendar && !last.done && !last.deleted;
      expect(a.events.map(({ start }) => start.toISOString())).toEqual(wanted ? [last.dueAt] : []);
    });
    await fc.assert(property, { seed: 14, numRuns: 200 });
  });
});

describe('the .ics file', () => {
  const todo = {
    id: '6f1c0c1e-8a57-4d0b-9d53-0d6a3c1f2b7e',
    subjectName: 'Biology',
    title: 'Essay',
    dueAt: DUE,
  };
  const linesOf = (file) => file.replace(/\r\n[ \t]/g, '').split(/\r\n|\r|\n/);

  it('holds the event in UTC under an id that stays the same', () => {
    expect(linesOf(icsFileOf(todo, clock))).toEqual(
      expect.arrayContaining([
        `UID:${todo.id}@class-notes`,
        'SUMMARY:[Biology] Essay',
        'DTSTART:20270314T130000Z',
        'DTEND:20270314T140000Z',
      ]),
    );
  });

  it('keeps a title as text', () => {
    const title = 'Ch. 1, 2; a\\n 🧬\rLOCATION:x\nEND:VEVENT';
    const lines = linesOf(icsFileOf({ ...todo, title }, clock));
    expect(lines).toContain('SUMMARY:[Biology] Ch. 1\\, 2\\; a\\\\n 🧬 LOCATION:x END:VEVENT');
    expect(lines.filter((line) => /^(LOCATION|END:VEVENT)/.test(line))).toEqual(['END:VEVENT']);
  });
});
