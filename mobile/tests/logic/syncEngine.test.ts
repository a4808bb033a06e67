import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { newMeeting } from '../../../server/tests/support/testRecords';
import { opOf, pullAll, push } from '../../../server/tests/support/syncCalls';
import { startTestServer } from '../../../server/tests/support/testServer';
import { ApiError } from '../../src/api/apiError';
import { deleteMeeting } from '../../src/db/deletion';
import { setAttachmentDeleted } from '../../src/db/notes';
import { listSubjects } from '../../src/db/subjects';
import { countUnsyncedWork, isMeetingConfirmed, listSyncFailures } from '../../src/db/syncState';
import { openTestDevice, paragraph } from '../support/testDevice';
import { addMeeting, addSubject, openTestLibrary } from '../support/testLibrary';

let server, account, device, subject, meeting;
beforeEach(async () => {
  server = await startTestServer();
  account = await server.signUp();
  device = await openTestDevice(server, account);
  subject = await addSubject(device.library);
  meeting = await addMeeting(device.library, subject.id);
  await device.sync();
});
afterEach(async () => {
  await device.engine.stop();
  await server.stop();
});

const read = (query, ...values) => device.library.read((sql) => query(sql, ...values));
const readOps = () => read((sql) => sql.all('SELECT attempts, lastError FROM sync_ops'));
async function goOnline() {
  device.setOnline(true);
  await device.engine.whenIdle();
}
async function type(text) {
  await device.type(meeting.id, paragraph(text));
  await device.engine.whenIdle();
}

describe('when sync runs', () => {
  test('an edit goes out at once, in one request that holds only that note', async () => {
    await goOnline();
    const [pushes, pulls] = [vi.spyOn(device.api, 'push'), vi.spyOn(device.api, 'pull')];
    await type('text');
    expect(pushes.mock.calls.map(([ops]) => ops.map(({ entity }) => entity))).toEqual([['Note']]);
    expect(pulls).not.toHaveBeenCalled();
    expect(await read(isMeetingConfirmed, meeting.id)).toBe(true);
  });

  test('an idle device pulls every 15 s in front, and not at all in the background or offline', async () => {
    await goOnline();
    const pulls = vi.spyOn(device.api, 'pull');
    await device.wait(60_000);
    expect(pulls).toHaveBeenCalledTimes(4);
    device.engine.setConditions({ online: true, inFront: false });
    await device.wait(60_000);
    device.setOnline(false);
    await device.wait(60_000);
    expect(pulls).toHaveBeenCalledTimes(4);
    await goOnline();
    expect(pulls).toHaveBeenCalledTimes(5);
  });

  test('a long pull reports its progress, and sends an edit between its pages', async () => {
    await push(account, ...Array.from({ length: 240 }, () => opOf('Meeting', newMeeting())));
    const [pull, pushes] = [device.api.pull, vi.spyOn(device.api, 'push')];
    const pulls = vi.spyOn(device.api, 'pull').mockImplementationOnce(async (...call) => {
      await device.type(meeting.id, paragraph('meanwhile'));
      return pull(...call);
    });
    await goOnline();
    const progress = device.heard.statuses.slice(-3).map(({ catchingUp }) => catchingUp);
    expect(progress).toEqual([{ done: 100, total: 240 }, { done: 200, total: 240 }, null]);
    expect(pushes.mock.invocationCallOrder[0]).toBeLessThan(pulls.mock.invocationCallOrder[1]);
  });

  test('stopping ends a request that hangs, and leaves no timer', async () => {
    server.faults.timeOut = '/';
    const pulls = vi.spyOn(device.api, 'pull');
    device.setOnline(true);
    await vi.waitFor(() => expect(pulls).toHaveBeenCalled());
    await device.engine.stop();
    expect(device.time.countTimers()).toBe(0);
  });
});

describe('when it fails', () => {
  test('a server that does not answer leaves the op queued, with its attempts, until it does', async () => {
    await device.type(meeting.id, paragraph('text'));
    server.faults.timeOut = '/sync';
    const pushes = vi.spyOn(device.api, 'push');
    device.setOnline(true);
    await vi.waitFor(() => expect(pushes).toHaveBeenCalled());
    await device.wait(20_000);
    expect(await readOps()).toEqual([
      { attempts: 1, lastError: expect.stringContaining('cannot be reached') },
    ]);
    expect([device.heard.statuses.at(-1).reachable, await read(isMeetingConfirmed, meeting.id)]).toEqual([
      false,
      false,
    ]);

    server.faults.timeOut = null;
    await device.wait(15_000);
    expect([device.heard.statuses.at(-1).reachable, await readOps()]).toEqual([true, []]);
  });

  test("a server that cannot store still gives the other devices' changes", async () => {
    await push(account, opOf('Meeting', newMeeting({ subjectId: subject.id })));
    await device.type(meeting.id, paragraph('text'));
    server.faults.fail = '/sync/push';
    await goOnline();
    expect(await read(listSubjects)).toMatchObject([{ meetingCount: 2 }]);
    expect(await read(countUnsyncedWork)).toEqual({ records: 1, files: 0, failed: 0 });
  });

  test('a refused op fails alone, keeps its data, is listed, and goes through on Retry', async () => {
    server.services.config.storageCapBytes = 3000;
    await device.type(meeting.id, paragraph('x'.repeat(3000)));
    const other = await addMeeting(device.library, subject.id, 'Other');
    await goOnline();
    const failures = await read(listSyncFailures);
    expect(failures).toMatchObject([
      { kind: 'op', entity: 'Note', name: 'Meeting 1', lastError: expect.stringContaining('full') },
    ]);
    expect(await read(isMeetingConfirmed, other.id)).toBe(true);

    server.services.config.storageCapBytes = 1e6;
    await device.wait(60_000);
    expect(await read(countUnsyncedWork)).toEqual({ records: 1, files: 0, failed: 1 });
    await device.engine.retry(failures[0].recordId);
    expect(await read(listSyncFailures)).toEqual([]);
    expect((await pullAll(account))[failures[0].recordId].plainText).toHaveLength(3000);
  });

  test('when a proxy refuses a whole push, only the op at fault fails', async () => {
    await device.type(meeting.id, paragraph('large'));
    for (const title of ['One', 'Two', 'Three']) await addMeeting(device.library, subject.id, title);
    const send = device.api.push;
    vi.spyOn(device.api, 'push').mockImplementation((ops, ...rest) =>
      ops.some(({ entity }) => entity === 'Note')
        ? Promise.reject(new ApiError(413, 'not-ours', 'Too large'))
        : send(ops, ...rest),
    );
    await goOnline();
    expect(await readOps()).toEqual([{ attempts: 1, lastError: 'Too large' }]);
  });

  test("the server's full disk is listed, and the op is tried again by itself", async () => {
    await goOnline();
    vi.spyOn(device.api, 'push').mockRejectedValueOnce(new ApiError(507, 'disk-full', 'The disk is full.'));
    await type('text');
    expect(await read(listSyncFailures)).toMatchObject([{ lastError: 'The disk is full.' }]);
    await device.wait(10 * 60_000);
    expect(await readOps()).toEqual([]);
  });

  test("this device's full disk is reported once, and the page arrives when there is room", async () => {
    await push(
      account,
      ...Array.from({ length: 300 }, () => opOf('Meeting', newMeeting({ subjectId: subject.id }))),
    );
    await read((sql) => sql.all('PRAGMA max_page_count = 1'));
    await goOnline();
    await device.wait(60_000);
    expect([device.heard.notices, await read(listSubjects)]).toMatchObject([
      [{ kind: 'diskFull' }],
      [{ meetingCount: 1 }],
    ]);
    await read((sql) => sql.all('PRAGMA max_page_count = 100000'));
    await device.wait(15_000);
    expect(await read(listSubjects)).toMatchObject([{ meetingCount: 301 }]);
  });
});

describe('accounts', () => {
  test('a 401 pauses the queue, which goes out after the next sign-in', async () => {
    await account.post('/auth/signout');
    await device.type(meeting.id, paragraph('text'));
    await goOnline();
    await device.wait(60_000);
    expect(device.heard.signOuts).toEqual(['expired']);
    expect(await read(countUnsyncedWork)).toEqual({ records: 1, files: 0, failed: 0 });

    device = await openTestDevice(server, await server.signIn(account.user.email), {
      library: device.library,
    });
    await device.sync();
    expect(await readOps()).toEqual([]);
  });

  test('a deleted account is reported as such', async () => {
    await (await server.signIn(account.user.email)).call('DELETE', '/account');
    await goOnline();
    expect(device.heard.signOuts).toEqual(['account-deleted']);
  });

  test('a delete made before hearing of a restore is not undone by what the backup held', async () => {
    const photo = await device.attach(meeting.id);
    await device.sync();
    const backup = await server.snapshot();
    await setAttachmentDeleted(device.library, photo.id, true);
    await device.sync();
    await deleteMeeting(device.library, meeting.id);
    await server.restoreFrom(backup);

    device = await openTestDevice(server, await server.signIn(account.user.email), {
      library: device.library,
    });
    await device.sync();
    expect(await read(listSubjects)).toMatchObject([{ meetingCount: 0 }]);
  });

  test('after a restore to before the sign-up, everything goes to the account that is made again', async () => {
    await device.type(meeting.id, paragraph('text'));
    const photo = await device.attach(meeting.id, 'pixels');
    await device.sync();
    const empty = await startTestServer();
    await server.restoreFrom(await empty.snapshot());
    await empty.stop();

    const remade = await server.signUp(account.user.email);
    const library = { ...device.library, userId: remade.user.id };
    await (await openTestDevice(server, remade, { library })).sync();
    device = await openTestDevice(server, remade, { library: await openTestLibrary() });
    await goOnline();
    await device.engine.fetchFile(photo.id);
    expect((await device.note(meeting.id)).plainText).toBe('text');
    expect(await (await device.library.files.open(photo.id)).text()).toBe('pixels');
  });
});
