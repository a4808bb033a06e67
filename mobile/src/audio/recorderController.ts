import { RECORDING_MAX_MS } from '@class-notes/shared/limits';
import type { AudioMark } from '@class-notes/shared/records';
import type { Library } from '../db/library';
import {
  createRecordingDraft,
  finishRecordingDraft,
  listRecordingDrafts,
  noteOpenPart,
  storePart,
  type RecordingDraft,
} from '../db/recordingDrafts';
import type { Capture, Recorder } from '../platform/recorder.types';

const LIMIT_CHECK_MS = 250;
/** The meter's empty end. A quiet room lies a little above it. */
const SILENCE_DB = -60;

export interface ActiveRecording {
  recordingId: string;
  meetingId: string;
  /** `interrupted` is a pause that a call or the background caused. */
  phase: 'recording' | 'paused' | 'interrupted' | 'saving';
}

export type RecorderNotice =
  | { kind: 'saved' | 'recovered' | 'reachedLimit'; title: string }
  | { kind: 'empty' }
  | { kind: 'failed' | 'notSaved'; error: unknown };

export interface RecorderListener {
  onChange(active: ActiveRecording | null): void;
  onNotice(notice: RecorderNotice): void;
}

/** Runs one recording at a time. Its calls take turns. Only `start` rejects: other failures come as notices. */
export interface RecorderController {
  start(meetingId: string, titleOf: (position: number) => string): Promise<void>;
  pause(): Promise<void>;
  resume(): Promise<void>;
  /** Stops and saves, but only that meeting's recording if one is named. */
  stop(meetingId?: string): Promise<void>;
  /** Saves the recordings that a crash or a closed tab left unfinished. */
  recover(): Promise<void>;
  /** Where this meeting's recording stands, or null unless it is taking audio. */
  currentMark(meetingId: string): AudioMark | null;
  /** `level` runs from 0 to 1. */
  meter(): { elapsedMs: number; level: number };
}

interface Take {
  draft: RecordingDraft;
  capture: Capture;
  phase: ActiveRecording['phase'];
  limitCheck: ReturnType<typeof setInterval>;
}

export function createRecorderController(
  library: Library,
  recorder: Recorder,
  listener: RecorderListener,
): RecorderController {
  let take: Take | null = null;
  let lastTurn = Promise.resolve();

  const reportFailure = (error: unknown): void => listener.onNotice({ kind: 'failed', error });
  const takeTurn = (work: () => Promise<void>): Promise<void> => waitForTurn(work).catch(reportFailure);

  function waitForTurn(work: () => Promise<void>): Promise<void> {
    const turn = lastTurn.then(work);
    lastTurn = turn.catch(() => undefined);
    return turn;
  }

  /** What was asked of one recording must not reach the next. */
  const takeTurnFor = (draftId: string | undefined, work: (current: Take) => Promise<void>): Promise<void> =>
    takeTurn(async () => {
      if (take && take.draft.id === draftId) await work(take);
    });

  function enter(current: Take, phase: Take['phase']): void {
    current.phase = phase;
    listener.onChange({ recordingId: current.draft.id, meetingId: current.draft.meetingId, phase });
  }

  async function save(draft: RecordingDraft, kind: 'saved' | 'recovered' | 'reachedLimit'): Promise<void> {
    try {
      if (await finishRecordingDraft(library, draft.id, recorder))
        listener.onNotice({ kind, title: draft.title });
      else if (kind === 'saved') listener.onNotice({ kind: 'empty' });
    } catch (error) {
      listener.onNotice({ kind: 'notSaved', error });
    }
  }

  async function end(current: Take, kind: 'saved' | 'reachedLimit', failure?: unknown): Promise<void> {
    clearInterval(current.limitCheck);
    enter(current, 'saving');
    await current.capture.stop().catch((error: unknown) => (failure ??= error));
    await save(current.draft, kind);
    take = null;
    listener.onChange(null);
    if (failure) reportFailure(failure);
  }

  async function pause(current: Take, phase: 'paused' | 'interrupted'): Promise<void> {
    if (current.phase !== 'recording') return;
    enter(current, phase);
    await current.capture.pause().catch((error: unknown) => end(current, 'saved', error));
  }

  async function begin(draft: RecordingDraft): Promise<void> {
    let partCount = 0;
    const capture = await recorder.startCapture({
      onPartOpened: (path) => noteOpenPart(library, draft.id, path),
      onPart: (part, repeated) => storePart(library, draft.id, { index: partCount++, repeated }, part),
      onInterrupted: () => void takeTurnFor(draft.id, (current) => pause(current, 'interrupted')),
      onFailed: (error) => void takeTurnFor(draft.id, (current) => end(current, 'saved', error)),
    });
    const limitCheck = setInterval(() => {
      if (capture.elapsedMs() < RECORDING_MAX_MS) return;
      void takeTurnFor(draft.id, (current) => end(current, 'reachedLimit'));
    }, LIMIT_CHECK_MS);
    take = { draft, capture, limitCheck, phase: 'recording' };
    enter(take, 'recording');
  }

  return {
    start: (meetingId, titleOf) =>
      waitForTurn(async () => {
        if (take?.draft.meetingId === meetingId) return;
        if (take) await end(take, 'saved');
        const draft = await createRecordingDraft(library, meetingId, titleOf);
        try {
          await begin(draft);
        } catch (error) {
          await finishRecordingDraft(library, draft.id, recorder);
          throw error;
        }
      }),
    pause: () => takeTurnFor(take?.draft.id, (current) => pause(current, 'paused')),
    resume: () =>
      takeTurnFor(take?.draft.id, async (current) => {
        if (current.phase === 'recording') return;
        await current.capture.resume();
        enter(current, 'recording');
      }),
    stop: (meetingId) =>
      takeTurn(async () => {
        if (take && (!meetingId || take.draft.meetingId === meetingId)) await end(take, 'saved');
      }),
    recover: () =>
      takeTurn(async () => {
        for (const draft of await library.read(listRecordingDrafts)) {
          if (draft.id !== take?.draft.id) await save(draft, 'recovered');
        }
      }),
    currentMark: (meetingId) =>
      take?.phase === 'recording' && take.draft.meetingId === meetingId
        ? { recordingId: take.draft.id, offsetMs: take.capture.elapsedMs() }
        : null,
    meter: () => ({
      elapsedMs: take?.capture.elapsedMs() ?? 0,
      level: Math.min(1, Math.max(0, 1 - (take?.capture.loudnessDb() ?? SILENCE_DB) / SILENCE_DB)),
    }),
  };
}
