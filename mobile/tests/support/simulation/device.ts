import { createApiClient } from '../../../src/api/apiClient';
import { noReply } from '../../../src/api/apiError';
import { openLibrary } from '../../../src/db/library';
import { countUnsyncedWork } from '../../../src/db/syncState';
import { createSyncEngine } from '../../../src/sync/engine';
import { createManualTime } from '../manualTime';
import { createMemoryFiles } from '../memoryFiles';
import { openNodeSqlite } from '../nodeSqlite';
import { createRandom } from './random';

/** The real library and sync engine, behind a network that drops and delays. */
export class SimulatedDevice {
  readonly time = createManualTime(Date.UTC(2027, 0, 11));
  readonly random;
  library;
  engine;
  editor = null;
  /** Runs while a reply is on its way back. */
  meanwhile = async () => {};
  private readonly connection = openNodeSqlite();
  private readonly files = createMemoryFiles();
  private account = null;
  private isFaulty = false;

  constructor(
    private readonly world,
    readonly name: string,
  ) {
    this.random = createRandom(`${world.seed} ${name}`);
  }

  /** Starts the app on whatever its database and files hold, and signs in if it must. */
  async start() {
    await this.engine?.stop();
    this.editor = null;
    this.account ??= await this.world.signIn();
    const upload = (...request) => this.overNetwork(() => this.files.upload(...request));
    const environment = { userId: this.account.user.id, now: this.time.now, newId: this.random.uuid };
    this.library = await openLibrary(this.connection, { ...this.files, upload }, environment);
    this.startEngine();
  }

  private startEngine() {
    const { token } = this.account;
    const client = () =>
      createApiClient({ serverUrl: this.world.pickServerUrl(this.random), token, timers: this.time });
    const api = this.world.tamper({
      push: (ops, query) => this.overNetwork(() => client().push(ops, query), this.meanwhile),
      pull: (query) => this.overNetwork(() => client().pull(query), this.meanwhile),
      addressOf: (path) => client().addressOf(path),
    });
    const listener = {
      onStatus() {},
      onTransfer() {},
      onNotice: ({ kind }) => this.world.count(kind),
      onSignedOut: () => void (this.account = null),
    };
    this.engine = createSyncEngine({ library: this.library, api, listener, timers: this.time });
    this.setOnline(false);
  }

  private async overNetwork(send, meanwhile?) {
    const weights = { none: 12, droppedRequest: 1, lateRequest: 1, droppedReply: 2, heldReply: 4 };
    const fault = this.isFaulty ? this.random.weighted(weights) : 'none';
    this.world.count(fault);
    if (fault === 'lateRequest') this.world.lateRequests.push(send);
    if (fault === 'lateRequest' || fault === 'droppedRequest') throw noReply();
    const reply = await send();
    if (fault === 'droppedReply') throw noReply();
    if (fault === 'heldReply') await meanwhile?.();
    return reply;
  }

  setOnline(online: boolean) {
    this.engine.setConditions({ online, inFront: false });
  }

  async sync({ faulty }) {
    if (!this.account) {
      // An editor stays open only if the account is the same one.
      this.account = await this.world.signIn();
      if (this.account.user.id === this.library.userId) this.startEngine();
      else await this.start();
    }
    this.isFaulty = faulty;
    this.setOnline(true);
    await this.engine.whenIdle();
    this.setOnline(false);
    this.isFaulty = false;
  }

  async syncFully() {
    for (let tries = 0; tries < 5; tries++) {
      await this.sync({ faulty: false });
      const { records, files } = await this.library.read(countUnsyncedWork);
      if (this.account && records + files === 0) return;
      await this.time.advance(10 * 60_000, this.engine.whenIdle);
    }
    throw new Error(`Device ${this.name} cannot empty its queue`);
  }

  async loseToken() {
    if (this.account)
      await createApiClient({ serverUrl: this.world.pickServerUrl(this.random), token: this.account.token })
        .signOut()
        .catch(() => {});
  }

  async close() {
    await this.engine.stop();
    await this.library.close();
  }
}
