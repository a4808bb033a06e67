import { Extension } from '@tiptap/core';
import type { Node as NoteNode } from '@tiptap/pm/model';
import { Plugin, PluginKey } from '@tiptap/pm/state';
import { Decoration, DecorationSet, type EditorView } from '@tiptap/pm/view';
import { findBestMatch, findMatches } from '../../search/matches';
import { parseQuery, type SearchQuery } from '../../search/query';

/** On each side of the match that is scrolled to. A short word can match a long note many thousand times. */
const MOST_HIGHLIGHTS = 200;
const HIGHLIGHT = { class: 'note-match' };
const matchesKey = new PluginKey<DecorationSet>('matches');

/** The highlights last until the next edit. */
export const SearchMatch = Extension.create({
  name: 'searchMatch',
  addProseMirrorPlugins: () => [
    new Plugin<DecorationSet>({
      key: matchesKey,
      state: {
        init: () => DecorationSet.empty,
        apply: (transaction, shown) =>
          (transaction.getMeta(matchesKey) as DecorationSet | undefined) ??
          (transaction.docChanged ? DecorationSet.empty : shown),
      },
      props: { decorations: (state) => matchesKey.getState(state) },
    }),
  ],
});

/** The note's text, padded so that each character's index is its position in the document. */
function textByPosition(doc: NoteNode): string {
  let text = '';
  doc.descendants((node, position) => {
    if (node.isText) text += '\n'.repeat(position - text.length) + node.text;
  });
  return text;
}

function highlightText(view: EditorView, query: SearchQuery): Element | null {
  const { doc, tr } = view.state;
  const found = findBestMatch(textByPosition(doc), query);
  if (!found) return null;
  const index = found.all.indexOf(found.best);
  const highlights = found.all
    .slice(Math.max(0, index - MOST_HIGHLIGHTS), index + MOST_HIGHLIGHTS)
    .map((match) =>
      Decoration.inline(
        match.start,
        match.end,
        match === found.best ? { class: 'note-match note-best' } : HIGHLIGHT,
      ),
    );
  view.dispatch(tr.setMeta(matchesKey, DecorationSet.create(doc, highlights)));
  return view.dom.querySelector('.note-best');
}

/** Photos above the target change height as they load, so it is followed until the user takes over. */
function holdInSight(sheet: Element, target: Element): void {
  const observer = new ResizeObserver(() => target.scrollIntoView({ block: 'center' }));
  observer.observe(sheet);
  for (const type of ['wheel', 'pointerdown', 'keydown']) {
    window.addEventListener(type, () => observer.disconnect(), { once: true, capture: true, passive: true });
  }
}

/** Scrolls to the query's best match in the text, or else to the card, or to a page link that matches. */
export function revealMatch(view: EditorView, sheet: Element, text: string, cardId?: string): void {
  const query = parseQuery(text);
  if (!query) return;
  const isWanted = ({ dataset, textContent }: HTMLElement): boolean =>
    cardId ? dataset.card === cardId : findMatches(textContent, query).length > 0;
  const candidates = sheet.querySelectorAll<HTMLElement>(cardId ? '.note-card' : '.note-page-link');
  const target = highlightText(view, query) ?? [...candidates].find(isWanted);
  if (target) holdInSight(sheet, target);
}
