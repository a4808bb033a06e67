import { escapeUTF8 } from 'entities/escape';
import { Parser } from 'htmlparser2';

/** Kept without their attributes. Of any other element only the text stays. */
const PLAIN_TAGS = new Set(
  'p h1 h2 h3 h4 h5 h6 strong b em i u s mark code pre blockquote ul ol li div'.split(' '),
);
const EMPTY_TAGS = new Set(['br', 'hr']);
/** Their text is code, and not the user's words. */
const DROPPED_TAGS = new Set(['script', 'style']);

export interface NoteParts {
  conflictLabel: string;
  /** The markup that stands for an image or a PDF card. */
  attachmentHtml(id: string): string;
}

function markupOf(tag: string, attributes: Record<string, string>, parts: NoteParts): [string, string] {
  const {
    'data-type': type,
    'data-attachment-id': attachmentId,
    'data-checked': checked,
    start,
  } = attributes;
  if (attachmentId && (tag === 'img' || type === 'pdf')) return [parts.attachmentHtml(attachmentId), ''];
  if (type === 'conflicted-copy') {
    return [
      `<section class="conflict"><p class="label">${escapeUTF8(parts.conflictLabel)}</p>`,
      '</section>',
    ];
  }
  if (tag === 'ul' && type === 'taskList') return ['<ul class="checklist">', '</ul>'];
  if (tag === 'li' && checked !== undefined) {
    const box = checked === 'false' ? '☐' : '☑\uFE0E';
    return [`<li><span class="box">${box}</span>`, '</li>'];
  }
  if (tag === 'ol' && start && /^\d+$/.test(start)) return [`<ol start="${start}">`, '</ol>'];
  if (EMPTY_TAGS.has(tag)) return [`<${tag}>`, ''];
  return PLAIN_TAGS.has(tag) ? [`<${tag}>`, `</${tag}>`] : ['', ''];
}

/** A note can arrive by sync holding anything, so none of its markup is copied: each tag is written anew. */
export function cleanNote(contentHtml: string, parts: NoteParts): string {
  const pieces: string[] = [];
  const closers: string[] = [];
  let dropping = false;
  new Parser({
    onopentag(tag, attributes) {
      const [opener, closer] = markupOf(tag, attributes, parts);
      pieces.push(opener);
      closers.push(closer);
      dropping = DROPPED_TAGS.has(tag);
    },
    ontext(text) {
      if (!dropping) pieces.push(escapeUTF8(text));
    },
    onclosetag() {
      pieces.push(closers.pop() ?? '');
      dropping = false;
    },
  }).end(contentHtml);
  return pieces.join('');
}
