import { randomUUID } from 'node:crypto';
import { expect, onTestFinished, test } from 'vitest';
import { buildCommand } from './support/builtCommand';
import { makePdf } from './support/makePdf';
import { download, storagePathOf } from './support/storedData';
import { opOf, pullAll, pullPage, push } from './support/syncCalls';
import { clientOf, errorOf, signUpAt } from './support/testClient';
import { newAttachment, newSubject } from './support/testRecords';

test.runIf(process.env.TEST_DATABASE_URL)(
  'two processes start together on one PostgreSQL and folder, and act as one server',
  async () => {
    const command = await buildCommand();
    onTestFinished(() => command.remove());
    const settings = await command.newData();
    const servers = await Promise.all([command.serve(settings), command.serve(settings)]);
    const first = await signUpAt(servers[0].url);
    const second = clientOf(servers[1].url, first.token);

    // A cursor that follows writes as they race through both servers skips none of them.
    const subjects = Array.from({ length: 60 }, () => newSubject());
    let isPushing = true;
    const pushing = Promise.all(
      subjects.map((subject, index) => push(index % 2 ? first : second, opOf('Subject', subject))),
    ).finally(() => (isPushing = false));
    const seen: string[] = [];
    for (let since, isLast = false; !isLast;) {
      isLast = !isPushing;
      const page = await pullPage(second, since);
      seen.push(...page.changes.map(({ record }) => record.id));
      since = page.nextSince;
    }
    await pushing;
    expect(seen.toSorted()).toEqual(subjects.map(({ id }) => id).sort());

    const [attachment, bytes] = [newAttachment(), await makePdf(['telomere'])];
    await push(first, opOf('Attachment', attachment));
    const paths = await Promise.all(
      [first, second].map((via) => storagePathOf(via.upload(attachment.id, 'pdf', bytes))),
    );
    expect(paths[1]).toBe(paths[0]);
    for (const via of [first, second]) expect(await download(via, paths[0]!)).toEqual(bytes);
    const pdfText = async () => (await pullAll(second))[attachment.id].pdfText;
    await expect.poll(pdfText, { timeout: 60_000 }).toBe('telomere');

    await first.call('DELETE', '/account');
    expect(await errorOf(second.upload(randomUUID(), 'pdf', bytes))).toMatchObject({
      code: 'account-deleted',
    });
  },
  120_000,
);
