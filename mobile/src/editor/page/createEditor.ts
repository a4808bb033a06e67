import { Editor, Extension } from '@tiptap/core';
import { Highlight } from '@tiptap/extension-highlight';
import { TaskItem, TaskList } from '@tiptap/extension-list';
import type { Node as NoteNode } from '@tiptap/pm/model';
import { Plugin } from '@tiptap/pm/state';
import { StarterKit } from '@tiptap/starter-kit';
import { NOTE_MAX_BYTES } from '@class-notes/shared/limits';
import { STAMP_MAX_BYTES } from '@class-notes/shared/notes/clock';
import { htmlBytes } from './blockHtml';
import { BlockIds } from './blockIds';
import { clockButtons } from './clocks';
import type { PageContext } from './context';
import { TYPEABLE_ENDINGS } from './edits';
import { conflictedCopyNode, imageNode, pageLinkNode, pdfNode } from './nodes';
import { SearchMatch } from './searchMatch';

/** Keeps the caret this far from the edge, and so clear of the toolbar. */
const CARET_MARGIN_PX = 48;

const savedBytes = (doc: NoteNode): number =>
  doc.children.reduce(
    (bytes, block) =>
      bytes + STAMP_MAX_BYTES * (block.type.name === 'conflictedCopy' ? 1 + block.childCount : 1),
    htmlBytes(doc),
  );

/** Declines an edit that would take the note past its limit. One that shortens it is always allowed. */
const sizeLimit = (context: PageContext): Extension =>
  Extension.create({
    name: 'sizeLimit',
    addProseMirrorPlugins: () => [
      new Plugin({
        filterTransaction(transaction, { doc }) {
          if (!transaction.docChanged || transaction.getMeta('preventUpdate')) return true;
          const bytes = savedBytes(transaction.doc);
          if (bytes <= NOTE_MAX_BYTES || bytes <= savedBytes(doc)) return true;
          context.emit({ type: 'tooLarge' });
          return false;
        },
      }),
    ],
  });

const isBlank = (doc: NoteNode): boolean =>
  doc.childCount === 1 && doc.child(0).type.name === 'paragraph' && doc.child(0).childCount === 0;

export function createEditor(mount: HTMLElement, context: PageContext, pasteGuard: Extension): Editor {
  return new Editor({
    element: mount,
    extensions: [
      StarterKit.configure({ link: false, trailingNode: { notAfter: TYPEABLE_ENDINGS } }),
      Highlight,
      TaskList,
      TaskItem.configure({
        nested: true,
        a11y: { checkboxLabel: (item) => item.firstChild?.textContent || context.labels.emptyTask },
      }),
      ...[pdfNode, imageNode, pageLinkNode, conflictedCopyNode, clockButtons, sizeLimit].map((create) =>
        create(context),
      ),
      BlockIds,
      SearchMatch,
      pasteGuard,
    ],
    // Paste rules would read the asterisks of a pasted formula as Markdown, and drop them.
    enablePasteRules: false,
    // It reports each deleted node, which nothing here needs, at the cost of a walk per edit.
    enableCoreExtensions: { delete: false },
    editorProps: {
      // Tab indents inside a list, so Escape is the keyboard's way out of the note.
      handleKeyDown: (view, { key }) => void (key === 'Escape' && view.dom.blur()),
      scrollMargin: CARET_MARGIN_PX,
      scrollThreshold: CARET_MARGIN_PX,
      attributes: ({ doc }) => ({
        class: isBlank(doc) ? 'note-text note-empty' : 'note-text',
        'aria-label': context.labels.note,
        'aria-multiline': 'true',
        'aria-placeholder': context.labels.placeholder,
        'data-testid': 'note-editor',
      }),
    },
  });
}
