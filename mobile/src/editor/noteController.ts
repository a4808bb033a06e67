import type { AudioMark } from '@class-notes/shared/records';
import type { Library } from '../db/library';
import { appendToNote, openNoteDraft } from '../db/notes';
import { isMeetingConfirmed, SYNC_STATE_TOPICS } from '../db/syncState';
import { parkedSaves } from '../platform/parkedSaves';
import { registerPendingWork } from '../store/pendingWork';
import { createNoteWriter, type SaveState } from './noteWriter';
import type { PageCommand, PageEvent, SendCommand, ToolState } from './protocol';

export interface NoteStatus extends SaveState {
  /** Null until the page shows the note. */
  tools: ToolState | null;
  isConfirmed: boolean;
  /** The meeting that this text went to, after a merge that was too large. */
  movedTo: string | null;
}

/** One open note: the link between its page, its saves and the screen around it. */
export interface NoteController {
  /** Gives the call that disconnects the page. */
  connect: (send: SendCommand) => () => void;
  hear(event: PageEvent): void;
  send: SendCommand;
  isShown(): boolean;
  /** At the caret, or at the end of a note that is not on screen. */
  insert(blocksHtml: string): Promise<void>;
  save(): Promise<void>;
  markOf(blockId: string): AudioMark | undefined;
  getStatus: () => NoteStatus;
  subscribe: (listener: () => void) => () => void;
  close(): Promise<void>;
}

/** A page that starts, or restarts, needs the last of each of these before its note. */
const STANDING_COMMANDS: PageCommand['type'][] = ['appearance', 'attachments'];

export async function openNoteController(
  library: Library,
  meetingId: string,
  currentMark: () => AudioMark | null,
): Promise<NoteController> {
  const readConfirmed = (): Promise<boolean> => library.read((sql) => isMeetingConfirmed(sql, meetingId));
  const draft = await openNoteDraft(library, meetingId);
  const listeners = new Set<() => void>();
  const standing = new Map<string, PageCommand>();
  let status: NoteStatus = {
    tools: null,
    isUnsaved: false,
    failure: undefined,
    isConfirmed: false,
    movedTo: null,
  };
  let toPage: SendCommand | null = null;
  let hasStarted = false;
  let isClosed = false;
  let search: PageCommand | null = null;

  function update(fields: Partial<NoteStatus>): void {
    status = { ...status, ...fields };
    listeners.forEach((listener) => listener());
  }
  const checkConfirmed = (): void =>
    void readConfirmed().then(
      (isConfirmed) => update({ isConfirmed }),
      () => update({ isConfirmed: false }),
    );

  function send(command: PageCommand): void {
    if (STANDING_COMMANDS.includes(command.type)) standing.set(command.type, command);
    if (command.type === 'reveal' && !status.tools) search = command;
    else if (hasStarted) toPage?.(command);
  }

  const writer = createNoteWriter({
    draft,
    send,
    currentMark,
    onSaveState(state) {
      // Until the check that follows the save has answered, the badge must not say Synced.
      update({ ...state, isConfirmed: false });
      if (state.isUnsaved) return;
      if (isClosed) stopAll();
      else checkConfirmed();
    },
  });

  const stops = [
    registerPendingWork('note', () => writer.save()),
    draft.watch((notice) =>
      notice.kind === 'moved' ? update({ movedTo: notice.meetingId }) : writer.showStoredNote(),
    ),
    library.subscribe(
      (changes) => changes.some(({ topic }) => SYNC_STATE_TOPICS.includes(topic)) && checkConfirmed(),
    ),
    parkedSaves.parkOnExit(library.userId, () => {
      const content = writer.unsavedContent();
      return content && draft.prepare(content);
    }),
  ];
  const stopAll = (): void => stops.forEach((stop) => stop());
  update({ isConfirmed: await readConfirmed() });

  const isShown = (): boolean => status.tools !== null;
  return {
    send,
    isShown,
    connect(pageInput) {
      toPage = pageInput;
      return () => {
        toPage = null;
        update({ tools: null });
      };
    },
    hear(event) {
      if (event.type === 'started') {
        hasStarted = true;
        update({ tools: null });
        standing.forEach(send);
      }
      if (event.type === 'tools') update({ tools: event.state });
      writer.hear(event);
      if (event.type === 'loaded' && search) send(search);
    },
    insert: async (html) =>
      isShown() ? send({ type: 'insert', html }) : appendToNote(library, meetingId, html),
    save: () => writer.save(),
    markOf: (blockId) => writer.markOf(blockId),
    getStatus: () => status,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    close() {
      isClosed = true;
      // Text that could not be saved stays pending work until a later try succeeds.
      return writer.close().then(stopAll);
    },
  };
}
