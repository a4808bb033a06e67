import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { noteIdFor } from '@class-notes/shared/notes/note';
import type { BuiltCommand } from './builtCommand';
import { download, storagePathOf } from './storedData';
import { noteOp, opOf, pullAll, push } from './syncCalls';
import { clientOf, signUpAt } from './testClient';
import { newMeeting, newRecording, newSubject, pdfBytes } from './testRecords';

const WRITERS = 4;

/** A meeting with a note and a recording, and how far the server has confirmed them. */
function newLecture(subjectId: string, sizeBytes: number) {
  const meeting = newMeeting({ subjectId });
  const recording = newRecording({ meetingId: meeting.id, sizeBytes });
  const text = randomUUID();
  const note = noteOp(meeting.id, `<p data-block-id="a">${text}</p>`, { clock: { writer: 1 } });
  const ops = [opOf('Meeting', meeting), note, opOf('Recording', recording)];
  return { meeting, recording, text, ops, bytes: pdfBytes(sizeBytes), isPushed: false, storagePath: '' };
}

/**
 * Kills a real server again and again while devices push and upload. Devices retry what was cut off, and
 * never send again what was confirmed. Returns what was confirmed and is not there in the end.
 */
export async function killWhileWriting(command: BuiltCommand, kills: number) {
  const settings = await command.newData();
  let server = await command.serve(settings);
  const { token } = await signUpAt(server.url);
  const subject = newSubject();
  await push(clientOf(server.url, token), opOf('Subject', subject));

  const lectures: ReturnType<typeof newLecture>[] = [];
  const unfinished: typeof lectures = [];
  for (let kill = 0; kill < kills; kill++) {
    const client = clientOf(server.url, token);
    let isKilled = false;
    let onUpload = () => {};
    const firstUpload = new Promise<void>((resolve) => (onUpload = resolve));

    async function writeUntilKilled() {
      while (!isKilled) {
        const retried = unfinished.pop();
        const lecture = retried ?? newLecture(subject.id, 1000 + ((lectures.length * 104_729) % 400_000));
        if (!retried) lectures.push(lecture);
        try {
          lecture.isPushed ||= (await push(client, ...lecture.ops)).every(({ error }) => !error);
          lecture.storagePath = await storagePathOf(
            client.upload(lecture.recording.id, 'recording', lecture.bytes),
          );
          onUpload();
        } catch (error) {
          if (!isKilled) throw error;
          unfinished.push(lecture);
        }
      }
    }
    const writing = Promise.all(Array.from({ length: WRITERS }, writeUntilKilled));
    await Promise.race([firstUpload, writing]);
    await sleep((kill * 37) % 100);
    isKilled = true;
    await server.stop('SIGKILL');
    await writing;
    server = await command.serve(settings);
  }

  const client = clientOf(server.url, token);
  const records = await pullAll(client);
  const losses: string[] = [];
  for (const { meeting, recording, text, bytes, isPushed, storagePath } of lectures) {
    if (isPushed && !(records[meeting.id] && records[noteIdFor(meeting.id)]?.plainText === text)) {
      losses.push(`note of ${meeting.id}`);
    }
    // A file that was never confirmed may be absent, but if a record names it, it must be whole.
    const named = records[recording.id]?.storagePath;
    const stored = named && (await download(client, named));
    const isWhole = Buffer.isBuffer(stored) && stored.equals(bytes);
    if ((storagePath && named !== storagePath) || (named && !isWhole)) losses.push(`file ${recording.id}`);
  }
  await server.stop();
  return {
    pushes: lectures.filter(({ isPushed }) => isPushed).length,
    uploads: lectures.filter(({ storagePath }) => storagePath).length,
    losses,
  };
}
