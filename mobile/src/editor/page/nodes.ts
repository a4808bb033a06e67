import { Node, type Attribute, type NodeViewRenderer } from '@tiptap/core';
import type { Node as NoteNode } from '@tiptap/pm/model';
import { NodeSelection } from '@tiptap/pm/state';
import type { AttachmentView } from '../protocol';
import { createCard } from './cards';
import type { PageContext } from './context';
import { element } from './dom';

export const isCard = (node: NoteNode): boolean => node.type.name === 'pdf' || node.type.name === 'image';
export const attachmentIdOf = (node: NoteNode): string => node.attrs.attachmentId as string;

const attachmentId: Attribute = {
  default: '',
  parseHTML: (source) => source.getAttribute('data-attachment-id'),
  renderHTML: (attributes) => ({ 'data-attachment-id': attributes.attachmentId as string }),
};

const cardView =
  (context: PageContext, kind: AttachmentView['kind']): NodeViewRenderer =>
  ({ node }) => ({
    ...createCard(context, { id: attachmentIdOf(node), kind }, true),
    update: (next) => next.type === node.type && attachmentIdOf(next) === attachmentIdOf(node),
    stopEvent: ({ target, type }) =>
      /^(key|mouse|click)/.test(type) && target instanceof Element && target.closest('button') !== null,
    ignoreMutation: ({ type }) => type !== 'selection',
  });

const CARD = { group: 'block', atom: true, draggable: true, addAttributes: () => ({ attachmentId }) };

export const pdfNode = (context: PageContext): Node =>
  Node.create({
    ...CARD,
    name: 'pdf',
    parseHTML: () => [{ tag: 'div[data-type="pdf"][data-attachment-id]' }],
    renderHTML: ({ HTMLAttributes }) => ['div', { 'data-type': 'pdf', ...HTMLAttributes }],
    addNodeView: () => cardView(context, 'pdf'),
    addKeyboardShortcuts: () => ({
      Enter({ editor }) {
        const { selection } = editor.state;
        if (!(selection instanceof NodeSelection) || selection.node.type.name !== 'pdf') return false;
        context.emit({ type: 'open', id: attachmentIdOf(selection.node) });
        return true;
      },
    }),
  });

/** It has no `src`, so no note can make the app load an address. */
export const imageNode = (context: PageContext): Node =>
  Node.create({
    ...CARD,
    name: 'image',
    parseHTML: () => [{ tag: 'img[data-attachment-id]' }],
    renderHTML: ({ HTMLAttributes }) => ['img', HTMLAttributes],
    addNodeView: () => cardView(context, 'image'),
  });

export const pageLinkNode = (context: PageContext): Node =>
  Node.create({
    name: 'pageLink',
    group: 'inline',
    inline: true,
    atom: true,
    addAttributes: () => ({
      attachmentId,
      page: {
        default: 1,
        parseHTML: (source) => Math.max(1, Number.parseInt(source.dataset.page ?? '', 10) || 1),
        renderHTML: (attributes) => ({ 'data-page': attributes.page as number }),
      },
      label: { default: '', parseHTML: (source) => source.textContent, rendered: false },
    }),
    parseHTML: () => [{ tag: 'a[data-attachment-id][data-page]' }],
    renderHTML: ({ node, HTMLAttributes }) => ['a', HTMLAttributes, node.attrs.label as string],
    renderText: ({ node }) => node.attrs.label as string,
    addNodeView:
      () =>
      ({ node }) => {
        const dom = element('span', 'note-page-link', node.attrs.label as string);
        const open = (): void =>
          context.emit({ type: 'open', id: attachmentIdOf(node), page: node.attrs.page as number });
        dom.setAttribute('role', 'link');
        dom.tabIndex = 0;
        dom.addEventListener('mousedown', (event) => event.preventDefault());
        dom.addEventListener('click', open);
        dom.addEventListener('keydown', (event) => {
          if (event.key !== 'Enter') return;
          event.preventDefault();
          open();
        });
        return { dom };
      },
  });

export const conflictedCopyNode = (context: PageContext): Node =>
  Node.create({
    name: 'conflictedCopy',
    group: 'block',
    content: 'block+',
    defining: true,
    parseHTML: () => [{ tag: 'section[data-type="conflicted-copy"]' }],
    renderHTML: ({ HTMLAttributes }) => ['section', { 'data-type': 'conflicted-copy', ...HTMLAttributes }, 0],
    addNodeView: () => () => {
      const label = element('div', 'note-conflict-label', context.labels.conflictedCopy);
      label.contentEditable = 'false';
      const contentDOM = element('div', '');
      const dom = element('section', 'note-conflict', label, contentDOM);
      dom.dataset.testid = 'conflicted-copy';
      return { dom, contentDOM };
    },
  });
