import type { Node as NoteNode } from '@tiptap/pm/model';
import { EditorState, Selection, type Transaction } from '@tiptap/pm/state';
import { closeHistory, isHistoryTransaction } from '@tiptap/pm/history';
import type { PageCommand } from '../protocol';
import { spliceBetween, warmUp } from './blockHtml';
import { blockIdOf, changesOnlyText } from './blockIds';
import { clocksKey } from './clocks';
import type { PageContext } from './context';
import { createEditor } from './createEditor';
import {
  cardsIn,
  insertBlocks,
  parseBlocks,
  parseNote,
  removeCards,
  restoreCard,
  showVersion,
  type RemovedCard,
} from './edits';
import { createPasteGuard } from './paste';
import { revealMatch } from './searchMatch';
import { applyTool, toolStateOf } from './tools';

type NoteCommand = Exclude<PageCommand, { type: 'appearance' | 'load' | 'attachments' | 'photo' }>;

export interface OpenNote {
  run(command: NoteCommand): void;
  /** True of a card in the note, and of one just deleted from it, whose attachment is about to go too. */
  hasShown(attachmentId: string): boolean;
  focusEnd(): void;
  keepCaretInSight(): void;
  destroy(): void;
}

const cardIdsIn = (doc: NoteNode): Set<string> => new Set(cardsIn(doc).map((card) => card.id));

const isTyping = (transaction: Transaction): boolean =>
  transaction.doc.content.size > transaction.before.content.size &&
  changesOnlyText(transaction) &&
  !isHistoryTransaction(transaction);

/** The editor on one loaded note. It reports each edit at once, so the app never has to ask for the text. */
export function openNote(
  sheet: HTMLElement,
  context: PageContext,
  html: string,
  onCardsChanged: () => void,
): OpenNote {
  const pasteGuard = createPasteGuard(context);
  const editor = createEditor(sheet, context, pasteGuard.extension);
  const { view, schema } = editor;
  const doc = parseNote(schema, html);
  view.updateState(EditorState.create({ doc, plugins: view.state.plugins, selection: Selection.atEnd(doc) }));
  warmUp(doc);

  let reported: readonly NoteNode[] = [];
  let changeCount = 0;
  let cardIds = cardIdsIn(doc);
  let shownIds = new Set(cardIds);
  let reportedTools = '';
  const removedCards = new Map<string, RemovedCard>();

  function noticeCards(): boolean {
    const before = cardIds;
    cardIds = cardIdsIn(view.state.doc);
    if (cardIds.size === before.size && [...cardIds].every((id) => before.has(id))) return false;
    cardIds.forEach((id) => shownIds.add(id));
    onCardsChanged();
    return true;
  }

  editor.on('update', ({ transaction }) => {
    const { doc: edited, selection } = view.state;
    const splice = spliceBetween(reported, edited.children);
    reported = edited.children;
    changeCount++;
    context.emit({
      type: 'changed',
      splice,
      typedBlockId: isTyping(transaction) ? blockIdOf(selection.$head.parent) : null,
      cardsChanged: !changesOnlyText(transaction) && noticeCards(),
    });
  });

  function reportTools(): void {
    const state = toolStateOf(editor);
    if (JSON.stringify(state) === reportedTools) return;
    reportedTools = JSON.stringify(state);
    context.emit({ type: 'tools', state });
  }
  editor.on('transaction', reportTools);
  reportTools();

  function refresh(nextHtml: string): void {
    view.dispatch(showVersion(view.state, parseNote(schema, nextHtml)).setMeta('preventUpdate', true));
    reported = [];
    cardIds = cardIdsIn(view.state.doc);
    shownIds = new Set(cardIds);
    onCardsChanged();
    warmUp(view.state.doc);
  }

  /** ProseMirror itself scrolls only while the note has the focus. */
  function scrollToCaret(): void {
    const { node } = view.domAtPos(view.state.selection.head);
    (node instanceof Element ? node : node.parentElement)?.scrollIntoView({ block: 'nearest' });
  }

  function run(command: NoteCommand): void {
    switch (command.type) {
      case 'refresh': {
        const applied = command.changesHeard === changeCount;
        if (applied) refresh(command.html);
        return context.emit({ type: 'refreshed', applied });
      }
      case 'clocks':
        return view.dispatch(view.state.tr.setMeta(clocksKey, command.blockIds));
      case 'tool':
        return applyTool(editor, command.tool);
      case 'insert':
        view.dispatch(insertBlocks(view.state, parseBlocks(schema, command.html)));
        // Undoing what is typed next must not take these blocks with it.
        view.dispatch(closeHistory(view.state.tr));
        return scrollToCaret();
      case 'removeCard': {
        const [transaction, removed] = removeCards(view.state, command.id);
        if (removed) removedCards.set(command.id, removed);
        return view.dispatch(transaction);
      }
      case 'restoreCard': {
        const removed = removedCards.get(command.id);
        return removed && view.dispatch(restoreCard(view.state, removed));
      }
      case 'releasePaste':
        return pasteGuard.release(view, command.ids);
      case 'reveal':
        return revealMatch(view, sheet, command.query, command.cardId);
      case 'focus':
        return view.focus();
      case 'blur':
        return view.dom.blur();
    }
  }

  return {
    run,
    hasShown: (id) => shownIds.has(id),
    focusEnd() {
      view.dispatch(view.state.tr.setSelection(Selection.atEnd(view.state.doc)));
      view.focus();
    },
    keepCaretInSight: () => view.hasFocus() && view.dispatch(view.state.tr.scrollIntoView()),
    destroy: () => editor.destroy(),
  };
}
