import type { ApiClient } from '../api/apiClient';
import { ApiError } from '../api/apiError';
import { SYSTEM_TIMERS, type Timers } from '../api/stallGuard';
import type { Change, Library } from '../db/library';
import { resetInterruptedUploads } from '../db/localFiles';
import { makeDue } from '../db/opQueue';
import { isDiskFull } from '../db/refusal';
import { awaitsPdfText } from '../db/syncState';
import { createDownloads } from './downloads';
import { runRound } from './round';
import { startSweeping } from './sweep';
import type { SyncEngine, SyncListener, SyncStatus } from './types';
import { createUploadQueue } from './uploads';

const IDLE_INTERVAL_MS = 15_000;
/** After a PDF's upload, pulls start this close together and spread out until its text has come. */
const FIRST_TEXT_WAIT_MS = 200;
const DISK_FULL_REMINDER_MS = 10 * 60_000;
const GATEWAY_STATUSES = [502, 503, 504];

export interface SyncEngineOptions {
  library: Library;
  api: ApiClient;
  listener: SyncListener;
  timers?: Timers;
}

const isEdit = (changes: Change[]): boolean =>
  changes.some(({ topic }) => topic === 'SyncOp') &&
  changes.some(({ topic }) => topic !== 'SyncOp' && topic !== 'LocalFile');

const meansUnreachable = ({ status, code }: ApiError): boolean =>
  status === null || code === 'not-ours' || GATEWAY_STATUSES.includes(status);

/** One engine serves one token. After `onSignedOut` it does nothing more. */
export function createSyncEngine(options: SyncEngineOptions): SyncEngine {
  const { library, listener, timers = SYSTEM_TIMERS } = options;
  const stopper = new AbortController();
  const context = { ...options, timers, cancel: stopper.signal };
  const awaitedTexts = new Set<string>();
  let conditions: { online: boolean; inFront: boolean } | undefined;
  let status: SyncStatus = { reachable: true, catchingUp: null };
  let intervalMs = IDLE_INTERVAL_MS;
  let toldDiskFullAt = -Infinity;
  let outages = 0;
  let stopTimer: (() => void) | undefined;
  let lastRound = library.write(resetInterruptedUploads).catch(report);
  let nextRound: { mustPull: boolean } | undefined;

  const isOnline = (): boolean => !stopper.signal.aborted && conditions?.online !== false;
  const downloads = createDownloads(context, isOnline);
  const uploads = createUploadQueue(context, {
    isConnected: () => isOnline() && status.reachable,
    countOutages: () => outages,
    checkConnection: () => requestRound(true),
    onError: report,
    onUploaded(recordId) {
      awaitedTexts.add(recordId);
      intervalMs = FIRST_TEXT_WAIT_MS;
      void requestRound(false);
    },
  });
  const sweeping = startSweeping(context, report);
  const unsubscribe = library.subscribe((changes) => {
    if (isEdit(changes)) void requestRound(false);
  });

  function setStatus(fields: Partial<SyncStatus>): void {
    const next = { ...status, ...fields };
    if (stopper.signal.aborted || JSON.stringify(next) === JSON.stringify(status)) return;
    if (status.reachable && !next.reachable) outages++;
    status = next;
    listener.onStatus(status);
  }

  function cancelNextPull(): void {
    stopTimer?.();
    stopTimer = undefined;
  }

  function halt(): void {
    stopper.abort();
    cancelNextPull();
    unsubscribe();
  }

  function report(error: unknown): void {
    if (stopper.signal.aborted) return;
    if (error instanceof ApiError) {
      setStatus({ reachable: !meansUnreachable(error) });
      if (error.status !== 401) return;
      halt();
      listener.onSignedOut(error.code === 'account-deleted' ? 'account-deleted' : 'expired');
    } else if (isDiskFull(error)) {
      if (library.now() - toldDiskFullAt < DISK_FULL_REMINDER_MS) return;
      toldDiskFullAt = library.now();
      listener.onNotice({ kind: 'diskFull' });
    } else console.warn('Sync failed', error);
  }

  async function planNextPull(): Promise<void> {
    for (const id of awaitedTexts) {
      if (!(await library.read((sql) => awaitsPdfText(sql, id)))) awaitedTexts.delete(id);
    }
    const delayMs = awaitedTexts.size > 0 ? intervalMs : IDLE_INTERVAL_MS;
    intervalMs = Math.min(Math.round(intervalMs * 1.5), IDLE_INTERVAL_MS);
    if (delayMs < IDLE_INTERVAL_MS) cancelNextPull();
    if (stopTimer || !isOnline() || !conditions?.inFront) return;
    stopTimer = timers.after(delayMs, () => {
      stopTimer = undefined;
      void requestRound(true);
    });
  }

  async function round(mustPull: boolean): Promise<void> {
    if (!isOnline()) return;
    try {
      await runRound(context, mustPull, (catchingUp) => {
        setStatus({ reachable: isOnline(), catchingUp });
        uploads.advance();
      });
    } catch (error) {
      report(error);
      setStatus({ catchingUp: null });
    }
    if (isOnline()) await planNextPull().catch(report);
  }

  /** Rounds run one at a time, and requests made during one share the next. */
  function requestRound(mustPull: boolean): Promise<void> {
    if (nextRound) nextRound.mustPull ||= mustPull;
    else {
      const planned = (nextRound = { mustPull });
      lastRound = lastRound.then(() => {
        nextRound = undefined;
        return round(planned.mustPull);
      });
    }
    return lastRound;
  }

  async function whenIdle(): Promise<void> {
    for (let awaited; awaited !== lastRound;) {
      awaited = lastRound;
      await awaited;
      await Promise.all([uploads.whenIdle(), downloads.whenIdle(), sweeping.whenIdle()]);
    }
  }

  return {
    setConditions(next) {
      const woke = (next.online && !conditions?.online) || (next.inFront && !conditions?.inFront);
      conditions = next;
      if (!next.online) setStatus({ reachable: false });
      if (!next.online || !next.inFront) cancelNextPull();
      if (woke) void requestRound(true);
    },
    syncNow: () => requestRound(true),
    async retry(recordId) {
      await library.write((tx) => makeDue(tx, recordId));
      await requestRound(true);
    },
    fetchFile: (recordId) => downloads.fetchFile(recordId),
    whenIdle,
    stop() {
      halt();
      return whenIdle();
    },
  };
}
