import type { EmitEvent, Photo } from '../protocol';

/** How far outside the visible part of the note a photo is kept in memory. */
const NEARBY = '600px 0px';

export interface PhotoSlot {
  id: string;
  /** Null takes the picture away again. */
  show(photo: Photo | null): void;
}

export interface PhotoLoader {
  watch(frame: Element, slot: PhotoSlot): void;
  forget(frame: Element): void;
  askAgain(frame: Element): void;
  receive(id: string, photo: Photo): void;
}

/** Only photos near the screen are asked for and held, so a note of a hundred costs no more than a few. */
export function createPhotoLoader(scroller: Element, emit: EmitEvent): PhotoLoader {
  const slots = new Map<Element, PhotoSlot>();
  const nearby = new Set<Element>();

  function askAgain(frame: Element): void {
    const slot = slots.get(frame);
    if (slot && nearby.has(frame)) emit({ type: 'photoWanted', id: slot.id });
  }

  const observer = new IntersectionObserver(
    (entries) => {
      for (const { target, isIntersecting } of entries) {
        if (isIntersecting) {
          nearby.add(target);
          askAgain(target);
        } else if (nearby.delete(target)) slots.get(target)?.show(null);
      }
    },
    { root: scroller, rootMargin: NEARBY },
  );

  return {
    askAgain,
    watch(frame, slot) {
      slots.set(frame, slot);
      observer.observe(frame);
    },
    forget(frame) {
      slots.get(frame)?.show(null);
      observer.unobserve(frame);
      slots.delete(frame);
      nearby.delete(frame);
    },
    receive(id, photo) {
      for (const frame of nearby) {
        const slot = slots.get(frame);
        if (slot?.id === id) slot.show(photo);
      }
    },
  };
}
