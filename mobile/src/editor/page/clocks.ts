import { Extension } from '@tiptap/core';
import type { Node as NoteNode } from '@tiptap/pm/model';
import { Plugin, PluginKey } from '@tiptap/pm/state';
import { Decoration, DecorationSet } from '@tiptap/pm/view';
import { blockIdOf, changesOnlyText, eachBlock } from './blockIds';
import type { PageContext } from './context';
import { button, icon } from './dom';

interface Clocks {
  blockIds: Set<string>;
  buttons: DecorationSet;
}

/** Its meta is the ids of the blocks that have an audio mark. */
export const clocksKey = new PluginKey<Clocks>('clocks');

function clockButton(context: PageContext, blockId: string): HTMLElement {
  const clock = button('note-clock', () => context.emit({ type: 'play', blockId }), icon('clock'));
  clock.setAttribute('aria-label', context.labels.playFromHere);
  clock.dataset.testid = 'block-clock';
  return clock;
}

/** Each stands before its block, not in it, where it would disturb the caret and a phone's keyboard. */
function placeClocks(context: PageContext, doc: NoteNode, blockIds: Set<string>): Clocks {
  const buttons: Decoration[] = [];
  if (blockIds.size > 0) {
    eachBlock(doc, (node, position) => {
      const id = blockIdOf(node);
      if (id === null || !blockIds.has(id)) return;
      const options = { key: id, side: 1, ignoreSelection: true, stopEvent: () => true };
      buttons.push(Decoration.widget(position, () => clockButton(context, id), options));
    });
  }
  return { blockIds, buttons: DecorationSet.create(doc, buttons) };
}

export const clockButtons = (context: PageContext): Extension =>
  Extension.create({
    name: 'clocks',
    addProseMirrorPlugins: () => [
      new Plugin<Clocks>({
        key: clocksKey,
        state: {
          init: () => ({ blockIds: new Set(), buttons: DecorationSet.empty }),
          apply(transaction, clocks) {
            const { doc, mapping } = transaction;
            const marked = transaction.getMeta(clocksKey) as string[] | undefined;
            if (marked) return placeClocks(context, doc, new Set(marked));
            if (changesOnlyText(transaction)) return { ...clocks, buttons: clocks.buttons.map(mapping, doc) };
            return placeClocks(context, doc, clocks.blockIds);
          },
        },
        props: { decorations: (state) => clocksKey.getState(state)?.buttons },
      }),
    ],
  });
