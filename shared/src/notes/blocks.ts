import { formatStamp, parseStamp, type Stamp } from './clock';
import { attributeOf, readTokens, type OpenTag, type Span } from './tokens';

/**
 * A top-level element of a note. The opening and closing tags of a Conflicted copy are blank blocks of
 * their own, so the blocks between them are stamped and merged like any other.
 */
export interface Block {
  /** Without its stamp. */
  html: string;
  stamp: Stamp | null;
  text: string;
  /** The cards and images that it shows. A page link is not one. */
  attachmentIds: string[];
  /** It holds nothing that a user could miss. */
  blank: boolean;
}

interface OpenBlock extends Span {
  /** Text or inline tags that stand outside any element, and are put into a paragraph. */
  loose: boolean;
  stampAttribute?: Span & { value: string };
  text: string[];
  attachmentIds: string[];
  hasImage: boolean;
}

export const CONFLICTED_COPY_TYPE = 'conflicted-copy';

const VOID_TAGS = new Set('area base br col embed hr img input link meta source track wbr'.split(' '));
const INLINE_TAGS = new Set('a b br code del em font i ins mark s small span strong sub sup u'.split(' '));

const frame = (html: string): Block => ({ html, stamp: null, text: '', attachmentIds: [], blank: true });

function finishBlock(html: string, block: OpenBlock, unclosed: string[]): Block {
  const { start, end, stampAttribute: stamp, attachmentIds } = block;
  const source = stamp
    ? html.slice(start, stamp.start).trimEnd() + html.slice(stamp.end, end)
    : html.slice(start, end);
  const closed = unclosed.reduceRight((sofar, name) => `${sofar}</${name}>`, source);
  const text = block.text.join('').trim();
  return {
    html: block.loose ? `<p>${closed}</p>` : closed,
    stamp: stamp ? parseStamp(stamp.value) : null,
    text,
    attachmentIds,
    blank: text === '' && attachmentIds.length === 0 && !block.hasImage,
  };
}

/** Takes any HTML, in linear time. What the editor wrote comes back unchanged; the rest is closed. */
export function parseBlocks(html: string): Block[] {
  const blocks: Block[] = [];
  const openTags: string[] = [];
  const openCounts = new Map<string, number>();
  let current: OpenBlock | null = null;

  function finish(): void {
    if (current) blocks.push(finishBlock(html, current, openTags));
    current = null;
    for (const name of openTags.splice(0)) openCounts.delete(name);
  }

  function extend({ start, end }: Span, loose: boolean): OpenBlock {
    current ??= { start, end, loose, text: [], attachmentIds: [], hasImage: false };
    current.end = end;
    return current;
  }

  function breakLine({ text }: OpenBlock, name: string): void {
    if ((name === 'br' || !INLINE_TAGS.has(name)) && text[text.length - 1] !== '\n') text.push('\n');
  }

  function onOpen(tag: OpenTag): void {
    const inline = INLINE_TAGS.has(tag.name);
    const startsBlock = openTags.length === 0 && !inline;
    if (startsBlock) finish();
    if (startsBlock && attributeOf(tag, 'data-type')?.value === CONFLICTED_COPY_TYPE) {
      if (tag.name === 'section') return void blocks.push(frame(html.slice(tag.start, tag.end)));
    }
    const block = extend(tag, inline);
    if (startsBlock) block.stampAttribute = attributeOf(tag, 'data-stamp');
    const attachmentId = tag.name !== 'a' && attributeOf(tag, 'data-attachment-id')?.value;
    if (attachmentId) block.attachmentIds.push(attachmentId);
    block.hasImage ||= tag.name === 'img';
    breakLine(block, tag.name);
    if (!VOID_TAGS.has(tag.name)) {
      openTags.push(tag.name);
      openCounts.set(tag.name, (openCounts.get(tag.name) ?? 0) + 1);
    } else if (startsBlock) finish();
  }

  function onClose(name: string, end: number): void {
    if (openTags.length === 0 && name === 'section') {
      finish();
      blocks.push(frame('</section>'));
    }
    // A stray one would close the paragraph that loose text is put into.
    if (name === 'p' && current?.loose && !openCounts.get(name)) finish();
    if (!current || !openCounts.get(name)) return;
    for (let closed; closed !== name;) {
      closed = openTags.pop() ?? name;
      openCounts.set(closed, (openCounts.get(closed) ?? 1) - 1);
    }
    current.end = end;
    breakLine(current, name);
    if (openTags.length === 0 && !current.loose) finish();
  }

  function onText(text: string, span: Span): void {
    if (current || text.trim() !== '') extend(span, true).text.push(text);
  }

  readTokens(html, { onOpen, onClose, onText });
  finish();
  return blocks;
}

function withStamp({ html, stamp, blank }: Block): string {
  if (!stamp || blank) return html;
  const nameEnd = html.search(/[\s/>]/);
  return html.slice(0, nameEnd) + formatStamp(stamp) + html.slice(nameEnd);
}

/** The note as it is stored and synced. */
export const stampedHtmlOf = (blocks: Block[]): string => blocks.map(withStamp).join('');

/** The note as the editor holds it. */
export const bareHtmlOf = (blocks: Block[]): string => blocks.map(({ html }) => html).join('');

export const textOf = (blocks: Block[]): string =>
  blocks
    .map(({ text }) => text)
    .filter(Boolean)
    .join('\n');

export const attachmentsOf = (blocks: Block[]): string[] => [
  ...new Set(blocks.flatMap(({ attachmentIds }) => attachmentIds)),
];

/** Drops the cards and images of some attachments. A block that also holds text stays. */
export const withoutCards = (blocks: Block[], isGone: (attachmentId: string) => boolean): Block[] =>
  blocks.filter(({ text, attachmentIds }) => text !== '' || !attachmentIds.some(isGone));

/** One line for each paragraph, heading or list item. */
export const plainTextOf = (html: string): string => textOf(parseBlocks(html));

/** The attachments that the note shows as cards or images, in order. */
export const attachmentIdsIn = (html: string): string[] => attachmentsOf(parseBlocks(html));
