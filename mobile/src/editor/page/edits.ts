import { closeHistory } from '@tiptap/pm/history';
import { DOMParser as NoteParser, type Fragment, type Node as NoteNode, type Schema } from '@tiptap/pm/model';
import { Selection, TextSelection, type EditorState, type Transaction } from '@tiptap/pm/state';
import { blockIdOf, eachBlock, withBlockIds } from './blockIds';
import { attachmentIdOf, isCard } from './nodes';

/** A note that ends with anything else gets an empty paragraph, to have a place for the caret. */
export const TYPEABLE_ENDINGS = ['paragraph', 'heading', 'bulletList', 'orderedList', 'taskList'];

/** The browser parses into an inert document, and the schema keeps only what it knows. */
export function parseBlocks(schema: Schema, html: string): Fragment {
  const { body } = new DOMParser().parseFromString(`<body>${html}`, 'text/html');
  return NoteParser.fromSchema(schema).parse(body, { preserveWhitespace: true }).content;
}

/** Complete from the start, so that no plugin has to amend it: loading a note is never an edit. */
export function parseNote(schema: Schema, html: string): NoteNode {
  let blocks = parseBlocks(schema, html);
  if (!TYPEABLE_ENDINGS.includes(blocks.lastChild?.type.name ?? '')) {
    blocks = blocks.addToEnd(schema.node('paragraph'));
  }
  return schema.topNodeType.create(null, withBlockIds(blocks));
}

function findBlock(doc: NoteNode, id: string | null): { node: NoteNode; position: number } | null {
  let found = null;
  eachBlock(doc, (node, position) => {
    if (id !== null && blockIdOf(node) === id) found = { node, position };
  });
  return found;
}

/** Replaces only the blocks that differ, out of undo's reach, and leaves the caret in its block. */
export function showVersion({ doc, tr, selection }: EditorState, next: NoteNode): Transaction {
  const shorter = Math.min(doc.childCount, next.childCount);
  let [same, start, fromEnd] = [0, 0, 0];
  for (; same < shorter && doc.child(same).eq(next.child(same)); same++) start += doc.child(same).nodeSize;
  for (let back = 1; same + back <= shorter; back++) {
    const block = doc.child(doc.childCount - back);
    if (!block.eq(next.child(next.childCount - back))) break;
    fromEnd += block.nodeSize;
  }
  tr.replace(start, doc.content.size - fromEnd, next.slice(start, next.content.size - fromEnd));

  const { $head } = selection;
  const wasReplaced = $head.pos > start && $head.pos < doc.content.size - fromEnd;
  const home = wasReplaced ? findBlock(tr.doc, blockIdOf($head.parent)) : null;
  if (home) {
    const offset = Math.min($head.parentOffset, home.node.content.size);
    tr.setSelection(TextSelection.near(tr.doc.resolve(home.position + 1 + offset)));
  }
  // A caret that became a selected card would delete that card with the next keystroke.
  if (selection.empty && !tr.selection.empty) {
    tr.setSelection(Selection.findFrom(tr.selection.$to, 1, true) ?? Selection.atEnd(tr.doc));
  }
  return tr.setMeta('addToHistory', false);
}

/** Puts blocks after the one with the caret, and the caret on a line below them. */
export function insertBlocks({ tr, selection, schema }: EditorState, blocks: Fragment): Transaction {
  const { $to } = selection;
  const isOnEmptyLine =
    $to.depth === 1 && $to.parent.type.name === 'paragraph' && $to.parent.childCount === 0;
  const position = isOnEmptyLine ? $to.before(1) : $to.after(1);
  tr.insert(position, isOnEmptyLine ? blocks : blocks.addToEnd(schema.node('paragraph')));
  tr.setSelection(Selection.near(tr.doc.resolve(position + blocks.size)));
  return closeHistory(tr);
}

export function cardsIn(doc: NoteNode): { id: string; node: NoteNode; position: number }[] {
  const cards: ReturnType<typeof cardsIn> = [];
  eachBlock(
    doc,
    (node, position) => isCard(node) && cards.push({ id: attachmentIdOf(node), node, position }),
  );
  return cards;
}

export interface RemovedCard {
  node: NoteNode;
  /** Where it stood: after this top-level block, or first. */
  afterBlockId: string | null;
}

/** Takes out every card of the attachment. */
export function removeCards({ doc, tr }: EditorState, id: string): [Transaction, RemovedCard | null] {
  let removed: RemovedCard | null = null;
  for (const card of cardsIn(doc).reverse()) {
    if (card.id !== id) continue;
    const before = doc.childBefore(card.position).node;
    removed = { node: card.node, afterBlockId: before && blockIdOf(before) };
    tr.delete(card.position, card.position + card.node.nodeSize);
  }
  return [closeHistory(tr), removed];
}

export function restoreCard({ doc, tr }: EditorState, { node, afterBlockId }: RemovedCard): Transaction {
  if (cardsIn(doc).some((card) => card.id === attachmentIdOf(node))) return tr;
  const before = findBlock(doc, afterBlockId);
  const fallback = afterBlockId === null ? 0 : doc.content.size;
  return closeHistory(tr).insert(before ? before.position + before.node.nodeSize : fallback, node);
}
