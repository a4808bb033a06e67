import type { AudioMark } from '@class-notes/shared/records';
import { useEffect, useState, useSyncExternalStore } from 'react';
import type { QueryState } from '../hooks/createQueryHook';
import { useFeedback } from '../hooks/useFeedback';
import { useLibrary } from '../hooks/useLibrary';
import { i18n } from '../i18n';
import { describeError } from '../i18n/describeError';
import { openNoteController, type NoteController, type NoteStatus } from './noteController';

/** Opens a meeting's note, and saves it when the screen goes. */
export function useNoteController(
  meetingId: string,
  currentMark: () => AudioMark | null,
): QueryState<NoteController> {
  const library = useLibrary();
  const { toast } = useFeedback();
  const [tries, setTries] = useState(0);
  const [opened, setOpened] = useState<{ data?: NoteController; error?: string }>({});

  useEffect(() => {
    let note: NoteController | undefined;
    const opening = openNoteController(library, meetingId, currentMark);
    opening.then(
      (data) => setOpened({ data: (note = data) }),
      (error: unknown) => setOpened({ error: describeError(error) }),
    );
    const close = (open: NoteController): void =>
      void open
        .close()
        .catch((error: unknown) =>
          toast({ message: i18n.t('editor.notSaved', { cause: describeError(error) }), isError: true }),
        );
    // An open note queues its save at once, ahead of the library's own closing.
    return () => (note ? close(note) : void opening.then(close, () => undefined));
  }, [library, meetingId, currentMark, toast, tries]);

  return { data: opened.data, error: opened.error, reload: () => setTries(tries + 1) };
}

export function useNoteStatus<Value>(note: NoteController, pick: (status: NoteStatus) => Value): Value {
  return useSyncExternalStore(note.subscribe, () => pick(note.getStatus()));
}
