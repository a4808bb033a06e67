import { readdirSync } from 'node:fs';
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pullReplySchema } from '@class-notes/shared/sync';
import { expect, onTestFinished, test } from 'vitest';
import { openServices } from '../src/commands/dataFolder';
import { readConfig } from '../src/config';
import { download } from './support/storedData';
import { opOf, pullPage, push } from './support/syncCalls';
import { newSubject } from './support/testRecords';
import { startTestServer } from './support/testServer';

/** A data folder as each release wrote it. Add one with each release, and never change an old one. */
const RELEASES = join(import.meta.dirname, 'releases');

test.each(readdirSync(RELEASES))(
  'the data folder of release %s opens with all that it held',
  async (release) => {
    const DATA_DIR = await mkdtemp(join(tmpdir(), 'class-notes-'));
    onTestFinished(() => rm(DATA_DIR, { recursive: true }));
    await cp(join(RELEASES, release), DATA_DIR, { recursive: true });
    const services = await openServices(readConfig({ DATA_DIR, PORT: '0', LOG_LEVEL: 'silent' }));
    const server = await startTestServer({ services });
    onTestFinished(() => server.stop().finally(() => services.db.destroy()));

    const account = await server.signIn('student@example.test');
    const { changes, nextSince } = pullReplySchema.parse(await pullPage(account));
    const records = Object.fromEntries(changes.map(({ entity, record }) => [entity, record]));
    expect(records).toMatchObject({
      Subject: { name: 'Biology' },
      Meeting: { title: 'Cell division' },
      Note: { plainText: expect.stringContaining('Exam on Friday') },
      Attachment: { pdfText: 'Mitosis\fTelomere', pageCount: 2 },
      TodoItem: { title: 'Read chapter 4' },
    });
    expect(await download(account, records.Attachment.storagePath)).toHaveLength(
      records.Attachment.sizeBytes,
    );
    expect(await download(account, records.Recording.storagePath)).toEqual(Buffer.from('sound'));

    await push(account, opOf('Subject', newSubject({ name: 'Physics' })));
    expect((await pullPage(account, nextSince)).changes).toMatchObject([{ record: { name: 'Physics' } }]);
  },
);
