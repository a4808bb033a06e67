import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { DomUtils, parseDocument } from 'htmlparser2';
import { describe, expect, it } from 'vitest';
import { addAttachment } from '../../src/db/attachments';
import { amendRecord, freshFields, storeRecord } from '../../src/db/records';
import { cleanNote } from '../../src/export/cleanNote';
import { exportMeeting } from '../../src/export/exportMeeting';
import { addMeeting, addSubject, openTestLibrary } from '../support/testLibrary';

const wording = {
  language: 'en',
  conflictedCopy: 'Conflicted copy',
  pdfsHeading: 'PDFs',
  recordingsHeading: 'Recordings',
  pdfCard: (name) => `PDF: ${name}`,
  missingImage: (name) => `Missing: ${name}`,
  when: ({ date }) => date,
  duration: (ms) => `${ms / 1000} s`,
};
const clean = (html) =>
  cleanNote(html, { conflictLabel: 'Conflicted copy', attachmentHtml: (id) => `[${id}]` });
const elements = (html, name = '*') =>
  DomUtils.findAll((element) => name === '*' || element.name === name, parseDocument(html).children);
const textsOf = (html, name) => elements(html, name).map((element) => DomUtils.textContent(element));

async function openMeeting(subjectName?, title?) {
  const library = await openTestLibrary();
  const { id: meetingId } = await addMeeting(library, (await addSubject(library, subjectName)).id, title);
  return {
    library,
    attach: (kind, fileName, mimeType = 'image/png') =>
      addAttachment(library, { meetingId, kind, fileName, mimeType, sizeBytes: 3 }, new Blob(['abc'])),
    record: (title, durationMs) =>
      library.write((tx) =>
        storeRecord(tx, 'Recording', {
          ...freshFields(tx),
          ...{ meetingId, title, durationMs, mimeType: 'audio/mp4' },
          ...{ sizeBytes: 1, storagePath: null, expired: false },
        }),
      ),
    write: (contentHtml) =>
      library.write((tx) =>
        storeRecord(tx, 'Note', {
          ...freshFields(tx),
          ...{ meetingId, contentHtml, plainText: '' },
          ...{ blockTimestamps: {}, version: 1, clock: {} },
        }),
      ),
    export: (fetchFile = () => Promise.reject(new Error('Offline'))) =>
      exportMeeting(library, meetingId, { fetchFile, wording }),
  };
}

describe('note markup', () => {
  it.each([
    [
      '<h2 data-block-id="a"><strong>A</strong> &amp; <mark>b</mark></h2>',
      '<h2><strong>A</strong> &amp; <mark>b</mark></h2>',
    ],
    ['<ol start="4"><li><p>a<br>b</p></li></ol>', '<ol start="4"><li><p>a<br>b</p></li></ol>'],
    ['<p><a data-attachment-id="x" data-page="7">Slides, page 7</a></p>', '<p>Slides, page 7</p>'],
    ['<img data-attachment-id="x"><div data-type="pdf" data-attachment-id="y"></div>', '[x][y]'],
    ['<p onclick="go()" style="color: red">a<script>go()</script><img src="photo.png"></p>', '<p>a</p>'],
    ['</main><p><em>unclosed', '<p><em>unclosed</em></p>'],
  ])('rewrites %s', (html, expected) => {
    expect(clean(html)).toBe(expected);
  });

  it('shows which checklist items are ticked, and labels a Conflicted copy', () => {
    const item = (checked, text) =>
      `<li data-checked="${checked}" data-type="taskItem"><label><input type="checkbox"><span></span></label><div><p>${text}</p></div></li>`;
    const list = `<ul data-type="taskList">${item(true, 'Read')}${item(false, 'Write')}</ul>`;
    const html = clean(`<section data-type="conflicted-copy">${list}</section>`);
    expect(textsOf(html, 'section')).toEqual(['Conflicted copy☑\uFE0ERead☐Write']);
  });

  it('lets through no tag or attribute beyond its own, whatever the markup', () => {
    const fragments = ['<', '>', '</', '/>', '"', '=', ' ', '&lt;', '<!--', '-->', '<p', '<ol start="', '1'];
    const names = ['script', 'style', 'svg', 'textarea', 'iframe', 'a href=x', 'img src=x', ' onload=x'];
    const markup = fc.array(fc.constantFrom(...fragments, ...names, ...names.map((name) => `<${name}>`)), {
      maxLength: 30,
      size: 'max',
    });
    const property = fc.property(markup, (pieces) => {
      expect(clean(pieces.join('')).replace(/<\/?(p|ol)>|<ol start="\d+">/g, '')).not.toMatch(/[<>]/);
    });
    fc.assert(property, { seed: 11, numRuns: 2000 });
  });
});

describe('the exported page', () => {
  it('keeps every name as text', async () => {
    const name = '</title><b>R&D</b> "1"';
    const meeting = await openMeeting(name, name);
    await meeting.attach('pdf', name);
    await meeting.attach('image', name, 'image/png"><b>');
    await meeting.record(name, 20_000);
    const { html } = await meeting.export();

    expect(elements(html, 'b')).toEqual([]);
    expect(textsOf(html, 'title')).toEqual([name]);
    expect(textsOf(html, 'header')).toEqual([`${name}${name}2027-01-11`]);
    expect(textsOf(html, 'li')).toEqual([name, `${name} (20 s)`]);
    expect(elements(html, 'img')[0].attribs).toEqual({ alt: name, src: 'data:image/jpeg;base64,YWJj' });
  });

  it('shows images where the note has them, the others below it, and no removed one', async () => {
    const meeting = await openMeeting();
    await meeting.attach('image', 'below.png');
    const inline = await meeting.attach('image', 'inline.png');
    const removed = await meeting.attach('image', 'removed.png');
    await meeting.library.write((tx) => amendRecord(tx, 'Attachment', removed.id, { deleted: true }));
    await meeting.write(
      [inline.id, removed.id, randomUUID()].map((id) => `<img data-attachment-id="${id}">`).join(''),
    );

    const { html, fileName } = await meeting.export();
    expect(elements(html, 'img').map(({ attribs }) => attribs.alt)).toEqual(['inline.png', 'below.png']);
    expect(fileName).toBe('Biology - Meeting 1.html');
  });

  it('fetches an image that the device lacks, and names one that it cannot get', async () => {
    const meeting = await openMeeting();
    const { library } = meeting;
    const { id } = await meeting.attach('image', 'board.png');
    await library.files.remove(id);
    await library.write((tx) => tx.run('DELETE FROM local_files'));

    const offline = await meeting.export();
    expect([offline.missingImages, textsOf(offline.html, 'main')]).toEqual([1, ['Missing: board.png']]);

    const online = await meeting.export((wanted) => library.files.adopt(wanted, new Blob(['abc'])));
    expect(online.missingImages).toBe(0);
    expect(elements(online.html, 'img')[0].attribs.src).toBe('data:image/png;base64,YWJj');
  });
});
