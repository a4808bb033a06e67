import type { AudioMark } from '@class-notes/shared/records';
import type { NoteContent, NoteDraft, NoteSnapshot } from '../db/notes';
import type { PageEvent, SendCommand } from './protocol';

const SAVE_AFTER_PAUSE_MS = 1500;
/** While typing goes on without a pause, and after a save has failed. */
const SAVE_EVERY_MS = 5000;

export interface SaveState {
  isUnsaved: boolean;
  /** Why the last save failed. */
  failure: unknown;
}

interface NoteWriterOptions {
  draft: NoteDraft;
  send: SendCommand;
  currentMark(): AudioMark | null;
  onSaveState(state: SaveState): void;
}

export interface NoteWriter {
  hear(event: PageEvent): void;
  /** Null while the page holds nothing that is not stored. */
  unsavedContent(): NoteContent | null;
  save(): Promise<void>;
  /** Shows the stored note as soon as that replaces no typed text. */
  showStoredNote(): void;
  markOf(blockId: string): AudioMark | undefined;
  /** Saves for the last time. If that fails, it goes on trying. */
  close(): Promise<void>;
}

/** Keeps the app's copy of the page's text, saves it, and brings remote changes in. Only edits are saved. */
export function createNoteWriter({ draft, send, ...options }: NoteWriterOptions): NoteWriter {
  let blocks = [draft.loaded.contentHtml];
  let marks = { ...draft.loaded.blockTimestamps };
  let edits = 0;
  let savedEdits = 0;
  /** How many changes the page has reported since it loaded, or null until it has. */
  let changesHeard: number | null = null;
  let failure: unknown;
  let isBehind = false;
  let offered: NoteSnapshot | null = null;
  let isClosed = false;
  let pauseTimer: ReturnType<typeof setTimeout> | undefined;
  let steadyTimer: ReturnType<typeof setTimeout> | undefined;

  const isIdle = (): boolean => edits === savedEdits && pauseTimer === undefined;
  const report = (): void => options.onSaveState({ isUnsaved: edits !== savedEdits, failure });
  const showClocks = (): void => send({ type: 'clocks', blockIds: Object.keys(marks) });
  // A failure is shown through the save state.
  const saveQuietly = (): void => void save().catch(() => undefined);

  function unsavedContent(): NoteContent | null {
    if (edits === savedEdits) return null;
    const contentHtml = blocks.join('');
    // A deleted block's mark is not stored, but stays here for undo.
    const blockTimestamps: NoteContent['blockTimestamps'] = {};
    for (const [, id = ''] of contentHtml.matchAll(/data-block-id="([\w-]+)"/g)) {
      if (Object.hasOwn(marks, id)) blockTimestamps[id] = marks[id]!;
    }
    return { contentHtml, blockTimestamps };
  }

  async function save(): Promise<void> {
    steadyTimer = void clearTimeout(steadyTimer);
    const [content, editsInContent] = [unsavedContent(), edits];
    if (!content) return offerStoredNote();
    try {
      await draft.save(content);
      savedEdits = Math.max(savedEdits, editsInContent);
      failure = undefined;
    } catch (error) {
      failure = error;
      steadyTimer ??= setTimeout(saveQuietly, SAVE_EVERY_MS);
      throw error;
    } finally {
      report();
    }
    await offerStoredNote();
  }

  async function offerStoredNote(): Promise<void> {
    if (!isBehind || isClosed || !isIdle()) return;
    const editsBefore = edits;
    const snapshot = await draft.peek();
    if (edits !== editsBefore || changesHeard === null || offered) return;
    isBehind = false;
    offered = snapshot;
    send({ type: 'refresh', html: snapshot.contentHtml, changesHeard });
  }

  function settleOffer(isShown: boolean): void {
    if (offered && isShown) {
      draft.adopt(offered);
      blocks = [offered.contentHtml];
      marks = { ...marks, ...offered.blockTimestamps };
      showClocks();
    } else if (offered) isBehind = true;
    offered = null;
  }

  function takeEdit({ splice, typedBlockId, cardsChanged }: Extract<PageEvent, { type: 'changed' }>): void {
    const { keptAtStart, keptAtEnd } = splice;
    blocks = [...blocks.slice(0, keptAtStart), ...splice.blocks, ...blocks.slice(blocks.length - keptAtEnd)];
    changesHeard = (changesHeard ?? 0) + 1;
    if (edits++ === savedEdits) report();

    const mark = typedBlockId && !Object.hasOwn(marks, typedBlockId) && options.currentMark();
    if (mark) {
      marks[typedBlockId] = mark;
      showClocks();
    }

    clearTimeout(pauseTimer);
    pauseTimer = setTimeout(() => {
      pauseTimer = undefined;
      saveQuietly();
    }, SAVE_AFTER_PAUSE_MS);
    // A card's attachment comes and goes with the save, so that one does not wait.
    if (cardsChanged || isClosed) saveQuietly();
    else steadyTimer ??= setTimeout(saveQuietly, SAVE_EVERY_MS);
  }

  const catchUp = (): void => void offerStoredNote().catch(() => undefined);

  return {
    unsavedContent,
    save,
    markOf: (blockId) => marks[blockId],
    hear(event) {
      switch (event.type) {
        case 'started':
          changesHeard = null;
          settleOffer(false);
          return send({ type: 'load', html: blocks.join('') });
        case 'loaded':
          changesHeard = 0;
          showClocks();
          return catchUp();
        case 'refreshed':
          settleOffer(event.applied);
          return catchUp();
        case 'changed':
          return takeEdit(event);
      }
    },
    showStoredNote() {
      isBehind = true;
      catchUp();
    },
    close() {
      isClosed = true;
      clearTimeout(pauseTimer);
      return save();
    },
  };
}
