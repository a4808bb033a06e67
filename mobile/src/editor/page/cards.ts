import type { AttachmentView, Photo } from '../protocol';
import type { PageContext } from './context';
import { button, element, icon, setText } from './dom';

export interface Card {
  dom: HTMLElement;
  destroy(): void;
}

interface CardFace {
  dom: HTMLElement;
  /** `view` is undefined while this device has no record of the attachment. */
  draw(view: AttachmentView | undefined): void;
  release?(): void;
}

function pdfFace(context: PageContext, id: string): CardFace {
  const name = element('span', 'note-card-name');
  const details = element('span', 'note-card-details');
  const state = element('span', 'note-card-state');
  const text = element('span', 'note-card-text', name, element('span', 'note-card-line', details, state));
  const open = button('note-card-open', () => context.emit({ type: 'open', id }), icon('document'), text);
  const dom = element('div', 'note-card', open);
  dom.dataset.testid = 'pdf-card';
  state.dataset.testid = 'pdf-card-state';
  return {
    dom,
    draw(view) {
      setText(name, view?.name ?? context.labels.missing);
      setText(details, view?.details ?? '');
      setText(state, view?.state ?? '');
      state.classList.toggle('note-warning', view?.isWarning ?? false);
      open.disabled = !view;
      open.title = view?.openLabel ?? '';
    },
  };
}

function photoFace(context: PageContext, id: string): CardFace {
  const picture = element('img', '');
  const message = element('span', 'note-photo-message');
  const dom = element('div', 'note-photo', message);
  dom.dataset.testid = 'note-photo';
  picture.draggable = false;
  let availability: string | undefined;

  // The frame keeps the photo's shape, so the note does not jump when the picture is let go.
  picture.addEventListener('load', () => {
    dom.style.setProperty('--ratio', String(picture.naturalWidth / picture.naturalHeight));
    dom.style.setProperty('--width', `${picture.naturalWidth}px`);
  });
  picture.addEventListener('error', () => show({ message: context.labels.unreadablePhoto }));

  function show(photo: Photo | null): void {
    if (picture.src.startsWith('blob:')) URL.revokeObjectURL(picture.src);
    if (photo && 'source' in photo) {
      picture.src = typeof photo.source === 'string' ? photo.source : URL.createObjectURL(photo.source);
      dom.prepend(picture);
    } else {
      picture.remove();
      picture.removeAttribute('src');
    }
    setText(message, photo && 'message' in photo ? photo.message : '');
  }

  context.photos.watch(dom, { id, show });
  return {
    dom,
    draw(view) {
      picture.alt = view?.name ?? '';
      if (view?.availability !== availability && !picture.parentNode) context.photos.askAgain(dom);
      availability = view?.availability;
    },
    release: () => context.photos.forget(dom),
  };
}

/** A PDF's card or a photo, in the note or below it. */
export function createCard(
  context: PageContext,
  { id, kind }: Pick<AttachmentView, 'id' | 'kind'>,
  inNote: boolean,
): Card {
  const face = (kind === 'pdf' ? pdfFace : photoFace)(context, id);
  const menu = button('note-card-menu', () => context.emit({ type: 'menu', id, inNote }), icon('more'));
  const progress = element('progress', 'note-card-progress');
  face.dom.append(menu, progress);
  face.dom.dataset.card = id;

  function redraw(): void {
    const view = context.attachments.get(id);
    face.draw(view);
    menu.setAttribute('aria-label', view?.menuLabel ?? context.labels.missing);
    progress.hidden = (view?.progress ?? null) === null;
    progress.value = view?.progress ?? 0;
    progress.setAttribute('aria-label', view?.state ?? '');
  }

  redraw();
  context.redraws.add(redraw);
  return {
    dom: face.dom,
    destroy() {
      context.redraws.delete(redraw);
      face.release?.();
    },
  };
}
