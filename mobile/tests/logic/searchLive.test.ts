import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createLiveSearch } from '../../src/search/liveSearch';
import { putPdf } from '../support/searchLibrary';
import { addMeeting, addSubject, openTestLibrary } from '../support/testLibrary';

let library, subject, live, answers, errors, statements, onStatement;
const settled = () => library.read(async () => undefined);

beforeEach(async () => {
  library = await openTestLibrary();
  subject = await addSubject(library);
  [answers, errors, statements, onStatement] = [[], [], [], () => undefined];
  const observed = (sql) => ({
    all(statement, params) {
      statements.push(params?.[0] ?? statement);
      onStatement();
      return sql.all(statement, params);
    },
  });
  live = createLiveSearch(
    { ...library, read: (work) => library.read((sql) => work(observed(sql))) },
    { onAnswer: (answer) => answers.push(answer), onError: (error) => errors.push(error) },
  );
});
afterEach(() => vi.useRealTimers());

test('of the keystrokes typed during a search, only the last is searched and answered', async () => {
  await addMeeting(library, subject.id, 'Mitochondria');
  onStatement = () => {
    onStatement = () => undefined;
    for (const text of ['mito', 'mitoc', 'mitochondria']) live.ask(text, undefined);
  };
  live.ask('mit', undefined);
  await settled();
  expect(answers).toMatchObject([{ text: 'mitochondria', outcome: { totalCount: 1 } }]);
  expect(statements.join()).not.toMatch(/"mito"|"mitoc"/);
});

test('text that arrives refreshes the results, and keeps what was paged in', async () => {
  vi.useFakeTimers();
  for (let week = 0; week < 30; week++) await addMeeting(library, subject.id, `Cell ${week}`);
  const late = await addMeeting(library, subject.id, 'Late');
  const stop = live.watch();
  live.ask('cell', undefined);
  await settled();
  live.showMoreResults();
  await vi.runAllTimersAsync();
  expect(answers.at(-1).outcome).toMatchObject({ totalCount: 30, results: { length: 26 } });

  await putPdf(library, late.id, ['cell']);
  await vi.runAllTimersAsync();
  expect(answers.at(-1).outcome).toMatchObject({ totalCount: 31, results: { length: 26 } });

  stop();
  statements = [];
  await addMeeting(library, subject.id, 'Cell 31');
  await vi.runAllTimersAsync();
  expect(statements).toEqual([]);
});

test('a failed read is reported, and the next one runs', async () => {
  onStatement = () => {
    throw new Error('disk I/O error');
  };
  live.ask('cell', undefined);
  await vi.waitFor(() => expect(errors).toHaveLength(1));
  onStatement = () => undefined;
  live.refresh();
  await settled();
  expect(answers).toMatchObject([{ text: 'cell' }]);
});
