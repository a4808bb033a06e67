import { expect, test } from 'vitest';
import { startSimulation } from '../support/simulation/simulate';

test('three devices under faults lose nothing, end equal, and make no needless copy', async () => {
  const simulation = await startSimulation();
  const failures = await simulation.runSeeds(1, 20);
  await simulation.stop();
  expect(failures).toEqual([]);
  const faults = [
    'droppedRequest',
    'droppedReply',
    'lateRequest',
    'loseToken',
    'restartDevice',
    'restartServer',
  ];
  expect(Object.keys(simulation.counts)).toEqual(expect.arrayContaining([...faults, 'restore', 'restored']));
}, 180_000);

const changingRecords = (change) => (api) => ({
  ...api,
  push: (ops, query) =>
    api.push(
      ops.map((op) => ({ ...op, record: { ...op.record, ...change(op.record) } })),
      query,
    ),
});
const withOneEpoch =
  (call) =>
  async (...request) => ({ ...(await call(...request)), epoch: 'same' });

const BROKEN_RULES = [
  ['notes have no clock', changingRecords(() => ({ clock: undefined })), /needless copy/],
  ['a delete does not say what it saw', changingRecords(() => ({ seenNoteClock: null })), /lost text/],
  [
    'a restore goes unnoticed',
    (api) => ({
      ...api,
      push: withOneEpoch((ops, { since }) => api.push(ops, { since })),
      pull: withOneEpoch(api.pull),
    }),
    /diverged/,
  ],
];

test.each(BROKEN_RULES)(
  'the simulation fails when %s',
  async (_rule, tamper, fault) => {
    const simulation = await startSimulation(tamper);
    let found = '';
    for (let seed = 2; seed < 60 && !fault.test(found); seed++)
      found = JSON.stringify(await simulation.runSeeds(seed, seed));
    await simulation.stop();
    expect(found).toMatch(fault);
  },
  180_000,
);
