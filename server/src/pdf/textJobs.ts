import type { PdfText } from '@class-notes/shared/pdfText';
import type { FastifyBaseLogger } from 'fastify';
import { writeAccount } from '../db/accountWrite';
import type { Tables } from '../db/schema';
import type { Services } from '../services';
import type { Extractor } from './extractor';

type Job = Tables['textJobs'];
type StoredPdf = Pick<Job, 'userId' | 'recordId' | 'storagePath'>;

/** How often claims are renewed, and jobs sought that this server was not told of. */
const TICK_MS = 3000;
/** A job whose server died waits this long for another. */
const CLAIM_MS = 15_000;
const RETRY_MS = 30_000;
const MAX_RUNNING = 16;
const MAX_RUNNING_PER_ACCOUNT = 2;
/** A file that was being read at so many of the server's deaths is taken to cause them. */
const MAX_ATTEMPTS = 8;

const keyOf = ({ userId, recordId, storagePath }: StoredPdf): StoredPdf => ({
  userId,
  recordId,
  storagePath,
});

/** Works through the `textJobs` table, beside any other servers that share it. */
export class TextJobs {
  private readonly running = new Map<Job, Promise<void>>();
  private readonly extractions = new Map<string, Promise<PdfText>>();
  private lastRound = Promise.resolve();
  private isRoundDue = false;
  private timer: NodeJS.Timeout | undefined;

  constructor(
    private readonly services: Services,
    private readonly extractor: Extractor,
    private readonly log: FastifyBaseLogger,
  ) {}

  start(): void {
    this.timer = setInterval(this.wake, TICK_MS).unref();
    this.services.events.on('textJobQueued', this.wake);
    this.wake();
  }

  /** Stops the extractor too, and leaves unfinished jobs free for the next server. */
  async stop(): Promise<void> {
    clearInterval(this.timer);
    this.timer = undefined;
    this.services.events.off('textJobQueued', this.wake);
    await this.lastRound;
    await this.extractor.stop();
    await Promise.all(this.running.values());
  }

  /** Extracts a stored file now, or joins the extraction under way, and saves the result for its attachment. */
  extractStored(file: StoredPdf): Promise<PdfText> {
    const { userId, storagePath } = file;
    const extractAndSave = async (): Promise<PdfText> => {
      const stream = await this.services.files.read(storagePath);
      const text = await this.extractor.extract(userId, stream).finally(() => stream.destroy());
      await this.save(file, text);
      return text;
    };
    const extraction =
      this.extractions.get(storagePath) ??
      extractAndSave().finally(() => this.extractions.delete(storagePath));
    this.extractions.set(storagePath, extraction);
    return extraction;
  }

  private readonly wake = (): void => {
    if (this.isRoundDue) return;
    this.isRoundDue = true;
    this.lastRound = this.lastRound
      .then(() => this.runRound())
      .catch((error: unknown) => this.log.error(error, 'Could not claim PDF text jobs'));
  };

  private async runRound(): Promise<void> {
    this.isRoundDue = false;
    if (this.timer) await this.renewClaims();
    while (this.timer && this.running.size < MAX_RUNNING) {
      const job = await this.findNext();
      if (!job) return;
      const claim = { claimedUntil: this.services.now() + CLAIM_MS, attempts: job.attempts + 1 };
      if (!(await this.update(job, claim))) continue;
      const work = this.work(job).finally(() => {
        this.running.delete(job);
        this.wake();
      });
      this.running.set(job, work);
    }
  }

  private async renewClaims(): Promise<void> {
    const now = this.services.now();
    for (const job of this.running.keys()) {
      if (job.claimedUntil - now <= CLAIM_MS - TICK_MS)
        await this.update(job, { claimedUntil: now + CLAIM_MS });
    }
  }

  /** The oldest job of the account with the fewest waiting, so that one upload does not queue behind a term's. */
  private async findNext(): Promise<Job | undefined> {
    const accounts = [...this.running.keys()].map(({ userId }) => userId);
    const busy = accounts.filter(
      (id) => accounts.filter((other) => other === id).length >= MAX_RUNNING_PER_ACCOUNT,
    );
    const free = this.services.db.selectFrom('textJobs').where('claimedUntil', '<=', this.services.now());
    const nextAccount = free
      .select('userId')
      .$if(busy.length > 0, (query) => query.where('userId', 'not in', busy))
      .groupBy('userId')
      .orderBy(({ fn }) => fn.countAll())
      .orderBy(({ fn }) => fn.min('queuedAt'))
      .limit(1);
    return free.selectAll().where('userId', '=', nextAccount).orderBy('queuedAt').limit(1).executeTakeFirst();
  }

  /** Changes the row only if no other server has since `job` was read. */
  private async update(job: Job, change: Partial<Job>): Promise<boolean> {
    const { numUpdatedRows } = await this.services.db
      .updateTable('textJobs')
      .set(change)
      .where((is) => is.and({ ...keyOf(job), attempts: job.attempts }))
      .executeTakeFirst();
    if (numUpdatedRows > 0) Object.assign(job, change);
    return numUpdatedRows > 0;
  }

  private async work(job: Job): Promise<void> {
    try {
      if (job.attempts <= MAX_ATTEMPTS) await this.extractStored(job);
      else await this.save(job, { pdfText: null, pageCount: null, textState: 'unreadable' });
    } catch (error) {
      // The fault is the server's, such as a full disk, and so is not counted against the file.
      if (this.timer) this.log.error(error, 'Could not extract a PDF; it will be tried again');
      const claimedUntil = this.timer ? this.services.now() + RETRY_MS : 0;
      await this.update(job, { claimedUntil, attempts: job.attempts - 1 }).catch(() => {});
    }
  }

  /** Whoever deletes the job stores the text, so it is stored once, and not for a file that has gone. */
  private save(file: StoredPdf, text: PdfText): Promise<void> {
    return writeAccount(this.services, file.userId, async (write) => {
      const { numDeletedRows } = await write.db
        .deleteFrom('textJobs')
        .where((is) => is.and(keyOf(file)))
        .executeTakeFirst();
      if (numDeletedRows > 0) await write.setFileFields('Attachment', file.recordId, text);
    });
  }
}
