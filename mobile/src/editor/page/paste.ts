import { Extension } from '@tiptap/core';
import { Fragment, Slice, type Node as NoteNode } from '@tiptap/pm/model';
import { Plugin } from '@tiptap/pm/state';
import type { EditorView } from '@tiptap/pm/view';
import { blockIdOf, eachBlock, mapBlocks, withAttributes, withBlockIds } from './blockIds';
import type { PageContext } from './context';
import { attachmentIdOf, isCard } from './nodes';

const CELL_SEPARATOR = ' | ';

/** A note has no tables. Each row becomes a line, or the words of neighbouring cells would run together. */
function flattenTables(html: string): string {
  if (!/<t[dh][\s>]/i.test(html)) return html;
  const { body } = new DOMParser().parseFromString(html, 'text/html');
  for (const row of [...body.querySelectorAll('tr')].reverse()) {
    const line = body.ownerDocument.createElement('div');
    for (const [index, cell] of [...row.cells].entries()) {
      const [only, second] = cell.children;
      if (only?.tagName === 'P' && !second) only.replaceWith(...only.childNodes);
      line.append(index > 0 ? CELL_SEPARATOR : '', ...cell.childNodes);
    }
    row.closest('table')?.after(line);
    row.remove();
  }
  return body.innerHTML;
}

const withContent = (slice: Slice, content: Fragment): Slice =>
  new Slice(content, slice.openStart, slice.openEnd);

/** A copy gets ids of its own. Cut blocks keep theirs, and so their audio marks. */
function withFreeIds(slice: Slice, view: EditorView): Slice {
  if (view.dragging?.move) return slice;
  const taken = new Set<string>();
  eachBlock(view.state.doc, (node) => taken.add(blockIdOf(node) ?? ''));
  return withContent(slice, withBlockIds(slice.content, taken));
}

function withAttachmentIds(fragment: Fragment, ids: Record<string, string>): Fragment {
  const rename = (node: NoteNode): NoteNode => {
    const attachmentId = ids[attachmentIdOf(node)];
    return attachmentId ? withAttributes(node, { attachmentId }) : node;
  };
  return mapBlocks(fragment, (node) => {
    if (isCard(node)) return ids[attachmentIdOf(node)] ? rename(node) : null;
    if (node.isTextblock) return node.copy(Fragment.fromArray(node.children.map(rename)));
    return node.isLeaf || node.childCount > 0 ? node : node.type.createAndFill(node.attrs);
  });
}

export interface PasteGuard {
  extension: Extension;
  release(view: EditorView, ids: Record<string, string>): void;
}

/** Holds back a paste with cards from elsewhere, until the app has given this meeting its own copies. */
export function createPasteGuard(context: PageContext): PasteGuard {
  const held: Slice[] = [];

  function holdIfForeign(_view: EditorView, _event: Event, slice: Slice): boolean {
    const ids = new Set<string>();
    eachBlock(slice.content, (node) => isCard(node) && ids.add(attachmentIdOf(node)));
    if ([...ids].every((id) => context.attachments.has(id))) return false;
    held.push(slice);
    context.emit({ type: 'pasteHeld', ids: [...ids] });
    return true;
  }

  const props = {
    transformPastedHTML: flattenTables,
    transformPasted: withFreeIds,
    handlePaste: holdIfForeign,
    handleDrop: holdIfForeign,
  };
  return {
    extension: Extension.create({ name: 'pasteGuard', addProseMirrorPlugins: () => [new Plugin({ props })] }),
    release(view, ids) {
      const slice = held.shift();
      const content = slice && withAttachmentIds(slice.content, ids);
      if (!content || content.size === 0) return;
      view.dispatch(view.state.tr.replaceSelection(Slice.maxOpen(content)).scrollIntoView());
    },
  };
}
