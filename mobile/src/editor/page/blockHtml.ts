import { DOMSerializer, type Node as NoteNode } from '@tiptap/pm/model';
import type { BlockSplice } from '../protocol';
import { BLOCK_ID_BYTES, blockIdOf, eachBlock, takesBlockId } from './blockIds';

interface Described {
  html: string;
  /** Counts the ids that new blocks are about to get. */
  bytes: number;
}

/** These render as one element around their children, and may hold most of a note. */
const WRAPPERS = new Set([
  'bulletList',
  'orderedList',
  'taskList',
  'listItem',
  'blockquote',
  'conflictedCopy',
]);
const WARM_UP_SLICE_MS = 8;

// Nodes are immutable and an edit keeps the untouched ones, so a keystroke serialises one paragraph.
const described = new WeakMap<NoteNode, Described>();
const encoder = new TextEncoder();

function describeWhole(node: NoteNode): Described {
  const html = (DOMSerializer.fromSchema(node.type.schema).serializeNode(node) as Element).outerHTML;
  const description: Described = { html, bytes: encoder.encode(html).length };
  const include = (part: NoteNode): void => {
    if (takesBlockId(part) && blockIdOf(part) === null) description.bytes += BLOCK_ID_BYTES;
  };
  include(node);
  if (!node.isTextblock) eachBlock(node, include);
  return description;
}

function describeWrapper(node: NoteNode): Described {
  const shell = describeWhole(node.copy());
  const children = node.children.map(describe);
  const closingTag = shell.html.lastIndexOf('</');
  const inside = children.map((child) => child.html).join('');
  return {
    html: shell.html.slice(0, closingTag) + inside + shell.html.slice(closingTag),
    bytes: children.reduce((sum, child) => sum + child.bytes, shell.bytes),
  };
}

function describe(node: NoteNode): Described {
  let description = described.get(node);
  if (!description) {
    description = WRAPPERS.has(node.type.name) ? describeWrapper(node) : describeWhole(node);
    described.set(node, description);
  }
  return description;
}

export const htmlBytes = (doc: NoteNode): number =>
  doc.children.reduce((sum, block) => sum + describe(block).bytes, 0);

/** Serialises a long note in short slices after it is shown, so that the first keystroke need not. */
export function warmUp(doc: NoteNode, from = 0): void {
  setTimeout(() => {
    const deadline = performance.now() + WARM_UP_SLICE_MS;
    let next = from;
    while (next < doc.childCount && performance.now() < deadline) describe(doc.child(next++));
    if (next < doc.childCount) warmUp(doc, next);
  });
}

/** What turns the blocks last reported into `blocks`. */
export function spliceBetween(reported: readonly NoteNode[], blocks: readonly NoteNode[]): BlockSplice {
  const shorter = Math.min(reported.length, blocks.length);
  let keptAtStart = 0;
  while (keptAtStart < shorter && reported[keptAtStart] === blocks[keptAtStart]) keptAtStart++;
  let keptAtEnd = 0;
  while (keptAtStart + keptAtEnd < shorter && reported.at(-1 - keptAtEnd) === blocks.at(-1 - keptAtEnd)) {
    keptAtEnd++;
  }
  const changed = blocks.slice(keptAtStart, blocks.length - keptAtEnd);
  return { keptAtStart, keptAtEnd, blocks: changed.map((block) => describe(block).html) };
}
