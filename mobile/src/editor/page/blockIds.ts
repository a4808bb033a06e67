import { Extension } from '@tiptap/core';
import { Fragment, type Node as NoteNode } from '@tiptap/pm/model';
import { Plugin, type Transaction } from '@tiptap/pm/state';
import { ReplaceStep } from '@tiptap/pm/transform';

const TYPES_WITH_IDS = [
  ...['paragraph', 'heading', 'codeBlock', 'blockquote', 'horizontalRule'],
  ...['bulletList', 'orderedList', 'taskList', 'pdf', 'image', 'conflictedCopy'],
];
const ID_CHARS = 8;
export const BLOCK_ID_BYTES = ' data-block-id=""'.length + ID_CHARS;

export const blockIdOf = (node: NoteNode): string | null =>
  (node.attrs.blockId as string | undefined) ?? null;
export const takesBlockId = (node: NoteNode): boolean => 'blockId' in node.attrs;

const newBlockId = (): string =>
  Math.floor(Math.random() * 36 ** ID_CHARS)
    .toString(36)
    .padStart(ID_CHARS, '0');

/** Visits every node above the text. */
export function eachBlock(
  root: NoteNode | Fragment,
  visit: (node: NoteNode, position: number) => void,
): void {
  root.descendants((node, position) => {
    visit(node, position);
    return !node.isTextblock;
  });
}

/** Rebuilds the nodes above the text, children first. `change` drops one by returning null. */
export function mapBlocks(fragment: Fragment, change: (node: NoteNode) => NoteNode | null): Fragment {
  const changed = fragment.content.flatMap(
    (node) =>
      change(node.isTextblock || node.isLeaf ? node : node.copy(mapBlocks(node.content, change))) ?? [],
  );
  return Fragment.fromArray(changed);
}

export const withAttributes = (node: NoteNode, attributes: Record<string, unknown>): NoteNode =>
  node.type.create({ ...node.attrs, ...attributes }, node.content, node.marks);

/** Gives each block that lacks an id, or has one that is `taken`, a new one. */
export function withBlockIds(fragment: Fragment, taken = new Set<string>()): Fragment {
  return mapBlocks(fragment, (node) => {
    if (!takesBlockId(node)) return node;
    const id = blockIdOf(node);
    if (id === null || taken.has(id)) return withAttributes(node, { blockId: newBlockId() });
    taken.add(id);
    return node;
  });
}

/** True of ordinary typing, which lets the work that walks the whole note be skipped. */
export function changesOnlyText(transaction: Transaction): boolean {
  return transaction.steps.every((step, index) => {
    const before = transaction.docs[index];
    if (!before || !(step instanceof ReplaceStep)) return false;
    const start = before.resolve(step.from);
    const isInline = step.slice.content.content.every((node) => node.isInline);
    return isInline && start.parent.isTextblock && start.sameParent(before.resolve(step.to));
  });
}

/** A split leaves two blocks with one id. It stays with the text, since an audio mark may hang on it. */
function positionsNeedingIds(doc: NoteNode): number[] {
  const holders = new Map<string, { position: number; isEmpty: boolean }>();
  const positions: number[] = [];
  eachBlock(doc, (node, position) => {
    if (!takesBlockId(node)) return;
    const id = blockIdOf(node);
    const holder = id === null ? undefined : holders.get(id);
    const isEmpty = node.childCount === 0;
    if (id === null || (holder && (isEmpty || !holder.isEmpty))) {
      positions.push(position);
      return;
    }
    if (holder) positions.push(holder.position);
    holders.set(id, { position, isEmpty });
  });
  return positions;
}

export const BlockIds = Extension.create({
  name: 'blockIds',
  addGlobalAttributes: () => [
    {
      types: TYPES_WITH_IDS,
      attributes: {
        blockId: {
          default: null,
          parseHTML: (source) => /^[\w-]{1,100}$/.exec(source.dataset.blockId ?? '')?.[0],
          renderHTML: (attributes) => ({ 'data-block-id': attributes.blockId as string | null }),
        },
      },
    },
  ],
  addProseMirrorPlugins: () => [
    new Plugin({
      appendTransaction(transactions, _before, { doc, tr, storedMarks }) {
        if (transactions.every(changesOnlyText)) return null;
        for (const position of positionsNeedingIds(doc))
          tr.setNodeAttribute(position, 'blockId', newBlockId());
        return tr.docChanged ? tr.setStoredMarks(storedMarks) : null;
      },
    }),
  ],
});
