import type { AttachmentView, EmitEvent, PageCommand, SendCommand } from '../protocol';
import type { PageContext } from './context';
import { element } from './dom';
import { createLooseCards, type LooseCards } from './looseCards';
import { openNote, type OpenNote } from './openNote';
import { createPhotoLoader } from './photoLoader';
import { applyAppearance, PAGE_STYLES } from './styles';

export interface NotePage {
  /** Announces the page. Call it once `run` is connected. */
  start(): void;
  run: SendCommand;
  destroy(): void;
}

/** Nothing can be typed until the app has sent the appearance and then the note. */
export function mountNotePage(parent: HTMLElement, emit: EmitEvent): NotePage {
  const sheet = element('div', 'note-sheet');
  const page = element('div', 'note-page', element('style', '', PAGE_STYLES), sheet);
  parent.append(page);

  const photos = createPhotoLoader(page, emit);
  const shared = {
    emit,
    photos,
    attachments: new Map<string, AttachmentView>(),
    redraws: new Set<() => void>(),
  };
  let context: PageContext | null = null;
  let opened: { note: OpenNote; loose: LooseCards } | null = null;
  let liveAttachments: AttachmentView[] = [];

  function showLooseCards(): void {
    opened?.loose.show(liveAttachments.filter(({ id }) => !opened?.note.hasShown(id)));
  }

  function load(html: string): void {
    if (!context || opened) return;
    opened = { note: openNote(sheet, context, html, showLooseCards), loose: createLooseCards(context) };
    sheet.append(opened.loose.dom);
    showLooseCards();
    emit({ type: 'loaded' });
  }

  function run(command: PageCommand): void {
    switch (command.type) {
      case 'appearance':
        context ??= { ...shared, labels: command.appearance.labels };
        return applyAppearance(page, command.appearance);
      case 'load':
        return load(command.html);
      case 'attachments':
        liveAttachments = command.attachments;
        liveAttachments.forEach((view) => shared.attachments.set(view.id, view));
        shared.redraws.forEach((redraw) => redraw());
        return showLooseCards();
      case 'photo':
        return photos.receive(command.id, command.photo);
      default:
        return opened?.note.run(command);
    }
  }

  // The blank space below a short note belongs to it.
  sheet.addEventListener('mousedown', (event) => {
    const text = sheet.firstElementChild;
    if (event.target !== sheet || !text || event.clientY < text.getBoundingClientRect().bottom) return;
    event.preventDefault();
    opened?.note.focusEnd();
  });
  // A phone's keyboard opens by making the page shorter.
  const onResize = (): void => opened?.note.keepCaretInSight();
  window.addEventListener('resize', onResize);

  return {
    start: () => emit({ type: 'started' }),
    run,
    destroy() {
      window.removeEventListener('resize', onResize);
      opened?.loose.show([]);
      opened?.note.destroy();
      opened = null;
      page.remove();
    },
  };
}
