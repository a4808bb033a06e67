import type { Appearance, AttachmentView, EmitEvent } from '../protocol';
import type { PhotoLoader } from './photoLoader';

/** What the app has told the page, for the parts that draw it. */
export interface PageContext {
  emit: EmitEvent;
  labels: Appearance['labels'];
  /** Keeps an attachment's last view after it is deleted, so that undo draws its card at once. */
  attachments: Map<string, AttachmentView>;
  /** Each card and photo on the page redraws itself through these. */
  redraws: Set<() => void>;
  photos: PhotoLoader;
}
