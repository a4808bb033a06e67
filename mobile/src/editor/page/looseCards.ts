import type { AttachmentView } from '../protocol';
import { createCard, type Card } from './cards';
import type { PageContext } from './context';
import { element, setText } from './dom';

export interface LooseCards {
  dom: HTMLElement;
  show(attachments: AttachmentView[]): void;
}

/** The list below the note, for attachments of the meeting that the note does not show. */
export function createLooseCards(context: PageContext): LooseCards {
  const label = element('div', 'note-loose-label');
  const dom = element('div', 'note-loose', label);
  dom.dataset.testid = 'loose-attachments';
  dom.hidden = true;
  const cards = new Map<string, Card>();
  return {
    dom,
    show(attachments) {
      for (const [id, card] of cards) {
        if (attachments.some((attachment) => attachment.id === id)) continue;
        card.destroy();
        card.dom.remove();
        cards.delete(id);
      }
      for (const attachment of attachments) {
        if (cards.has(attachment.id)) continue;
        const card = createCard(context, attachment, false);
        cards.set(attachment.id, card);
        dom.append(card.dom);
      }
      setText(label, context.labels.notInNote);
      dom.hidden = cards.size === 0;
    },
  };
}
