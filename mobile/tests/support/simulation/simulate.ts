import { randomUUID } from 'node:crypto';
import { DAY_MS } from '../../../../server/src/durations';
import { startTestServer } from '../../../../server/tests/support/testServer';
import { SimulatedDevice } from './device';
import { EDITS, reloadEditor } from './edits';
import { createRandom } from './random';
import { findFaults } from './verdict';

const STEPS = 70;
const YEAR_MS = 365 * DAY_MS;
const EDIT_WEIGHTS = Object.fromEntries(Object.entries(EDITS).map(([name, [weight]]) => [name, weight]));
const STEP_WEIGHTS = {
  edit: 110,
  sync: 44,
  syncAll: 4,
  handOver: 10,
  wait: 6,
  setClock: 4,
  loseToken: 3,
  restartDevice: 4,
  deliverLate: 6,
  backUp: 3,
  restore: 2,
  restartServer: 1,
};

function createLedger(bulkyShare: number) {
  let typed = 0;
  return {
    bulkyShare,
    nextWord: () => `w${++typed}`,
    /** What was typed and has not been deleted by someone who saw it. */
    words: new Set(),
    todos: new Set(),
    files: new Map(),
    removedFiles: new Set(),
    /** Meetings that were deleted, and the files that their deleter knew. */
    givenUp: new Set(),
  };
}

/**
 * Three devices and two servers on one database. In every fourth run the devices take turns, so that
 * no two edits are concurrent. `tamper` may change a device's calls, to break a rule on purpose.
 */
export async function startSimulation(tamper = (api) => api) {
  const first = await startTestServer();
  const startSecond = () => startTestServer({ services: first.services });
  let second = await startSecond();
  const emptyBackup = await first.snapshot();
  const counts: Record<string, number> = {};
  const count = (event: string) => void (counts[event] = (counts[event] ?? 0) + 1);

  async function run(seed: number): Promise<string[]> {
    const random = createRandom(`${seed}`);
    const isSequential = seed % 4 === 0;
    const ledger = createLedger(seed % 20 === 1 ? 0.4 : 0);
    const email = `student-${randomUUID()}@example.test`;
    let signingIn: Promise<unknown> = Promise.resolve();
    const world = {
      seed,
      count,
      tamper,
      lateRequests: [],
      pickServerUrl: (chooser) => chooser.pick([first, second]).url,
      // After a restore to before the sign-up, the account has to be made again.
      signIn: () => (signingIn = signingIn.then(() => first.signIn(email).catch(() => first.signUp(email)))),
    };
    // A day for each run, as one address may sign up only so often.
    first.clock.aheadMs += DAY_MS;
    await first.restoreFrom(emptyBackup);
    let backup = emptyBackup;

    const devices = ['A', 'B', 'C'].map((name) => new SimulatedDevice(world, name));
    let [turn] = devices;
    const edit = (device) => EDITS[device.random.weighted(EDIT_WEIGHTS)][1](device, ledger);
    for (const [index, device] of devices.entries()) {
      device.time.skewMs = random.chance(0.7) ? (index - 1) * YEAR_MS : 0;
      device.meanwhile = async () => (!isSequential || device === turn) && edit(device);
      await device.start();
    }
    await EDITS.addMeeting[1](turn);
    for (const device of devices) await device.syncFully();

    const steps = {
      edit: (device) => edit(isSequential ? turn : device),
      sync: (device) => device.sync({ faulty: true }),
      syncAll: () => Promise.all(devices.map((device) => device.sync({ faulty: true }))),
      async handOver(device) {
        await turn.syncFully();
        await device.syncFully();
        await reloadEditor(device);
        turn = device;
      },
      wait: (device) => device.time.advance(random.below(300_000), device.engine.whenIdle),
      setClock: (device) => (device.time.skewMs = (random.below(3) - 1) * YEAR_MS),
      loseToken: (device) => device.loseToken(),
      restartDevice: (device) => device.start(),
      deliverLate: () =>
        world.lateRequests
          .shift()?.()
          .catch(() => {}),
      backUp: async () => (backup = await first.snapshot()),
      restore: () => first.restoreFrom(backup),
      async restartServer() {
        await second.stop();
        second = await startSecond();
      },
    };
    for (let taken = 0; taken < STEPS; taken++) {
      const step = random.weighted(STEP_WEIGHTS);
      count(step);
      await steps[step](random.pick(devices));
    }

    const newcomer = new SimulatedDevice(world, 'newcomer');
    await newcomer.start();
    try {
      for (let pass = 0; pass < 2; pass++) for (const device of devices) await device.syncFully();
      for (const device of [...devices, newcomer]) await device.syncFully();
      return await findFaults(devices, newcomer, ledger, isSequential);
    } finally {
      for (const device of [...devices, newcomer]) await device.close();
    }
  }

  return {
    /** How often each step, fault and notice has occurred. */
    counts,
    /** Gives the broken promises of each of the seeds `from` to `to` that broke any. */
    async runSeeds(from: number, to: number) {
      const failures = [];
      for (let seed = from; seed <= to; seed++) {
        const faults = await run(seed).catch((error) => [String(error.stack)]);
        if (faults.length > 0) failures.push({ seed, faults });
      }
      return failures;
    },
    async stop() {
      await second.stop();
      await first.stop();
    },
  };
}
