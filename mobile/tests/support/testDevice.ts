import { createApiClient } from '../../src/api/apiClient';
import { addAttachment } from '../../src/db/attachments';
import { findNote, openNoteDraft } from '../../src/db/notes';
import { createSyncEngine } from '../../src/sync/engine';
import { createManualTime } from './manualTime';
import { openTestLibrary } from './testLibrary';

/** The real device code, signed in to a test server. It starts offline, and its time moves by `wait`. */
export async function openTestDevice(server, account, options = {}) {
  const time = createManualTime();
  const library = options.library ?? (await openTestLibrary({ userId: account.user.id, now: time.now }));
  const api = createApiClient({ serverUrl: server.url, token: account.token, timers: time });
  const heard = { statuses: [], transfers: [], notices: [], signOuts: [] };
  const engine = createSyncEngine({
    library,
    api,
    timers: time,
    listener: {
      onStatus: (status) => heard.statuses.push(status),
      onTransfer: (id, fraction) => heard.transfers.push([id, fraction]),
      onNotice: (notice) => heard.notices.push(notice),
      onSignedOut: (reason) => heard.signOuts.push(reason),
    },
  });
  const setOnline = (online: boolean) => engine.setConditions({ online, inFront: true });
  setOnline(false);

  return {
    library,
    api,
    engine,
    time,
    heard,
    setOnline,
    /** Goes online until nothing is left to do, and offline again. */
    async sync() {
      setOnline(true);
      await engine.syncNow();
      await engine.whenIdle();
      setOnline(false);
    },
    wait: (durationMs: number) => time.advance(durationMs, engine.whenIdle),
    note: (meetingId: string) => library.read((sql) => findNote(sql, meetingId)),
    /** Opens the editor, adds to the end of the note, and leaves. */
    async type(meetingId: string, html: string) {
      const draft = await openNoteDraft(library, meetingId);
      await draft.save({ ...draft.loaded, contentHtml: draft.loaded.contentHtml + html });
    },
    attach(meetingId: string, bytes: BlobPart = 'bytes', kind = 'image') {
      const blob = new Blob([bytes]);
      const [fileName, mimeType] =
        kind === 'pdf' ? ['slides.pdf', 'application/pdf'] : ['photo.jpg', 'image/jpeg'];
      return addAttachment(library, { meetingId, kind, fileName, mimeType, sizeBytes: blob.size }, blob);
    },
  };
}

export const paragraph = (text: string) =>
  `<p data-block-id="${text.slice(0, 20).replace(/\W/g, '')}">${text}</p>`;
export const card = (id: string) => `<div data-type="pdf" data-attachment-id="${id}"></div>`;
