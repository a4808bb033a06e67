// The note page (`page/`) runs in the browser's own document, and in a web view on phones.
// The app drives it with these commands and hears these events, in order, and knows nothing else of it.

export const FORMATS = [
  'bold',
  'italic',
  'underline',
  'highlight',
  'bulletList',
  'orderedList',
  'taskList',
  'heading',
  'subheading',
] as const;
export type Format = (typeof FORMATS)[number];
export type Tool = Format | 'undo' | 'redo';

export interface ToolState {
  active: Format[];
  canUndo: boolean;
  canRedo: boolean;
}

/** An attachment, already worded. */
export interface AttachmentView {
  id: string;
  kind: 'pdf' | 'image';
  name: string;
  /** Pages and size. */
  details: string;
  state: string;
  isWarning: boolean;
  /** From 0 to 1 during a transfer. */
  progress: number | null;
  /** Changes when a photo that could not be shown is worth asking for again. */
  availability: string;
  openLabel: string;
  menuLabel: string;
}

export interface Appearance {
  scheme: 'light' | 'dark';
  fontScale: number;
  labels: Record<
    | 'note'
    | 'placeholder'
    | 'conflictedCopy'
    | 'playFromHere'
    | 'notInNote'
    | 'missing'
    | 'unreadablePhoto'
    | 'emptyTask',
    string
  >;
}

/** A Blob in browsers, a data URI on phones, or why there is neither. */
export type Photo = { source: Blob | string } | { message: string };

/** The note's top-level blocks: so many kept from the last report at either end, and these between. */
export interface BlockSplice {
  keptAtStart: number;
  keptAtEnd: number;
  blocks: string[];
}

export type PageCommand =
  | { type: 'appearance'; appearance: Appearance }
  | { type: 'load'; html: string }
  /** Shows a remote change, unless the page has reported more changes than the app had heard of. */
  | { type: 'refresh'; html: string; changesHeard: number }
  | { type: 'attachments'; attachments: AttachmentView[] }
  | { type: 'photo'; id: string; photo: Photo }
  | { type: 'clocks'; blockIds: string[] }
  | { type: 'tool'; tool: Tool }
  | { type: 'insert'; html: string }
  | { type: 'removeCard'; id: string }
  | { type: 'restoreCard'; id: string }
  /** Answers `pasteHeld`: the id that each attachment has in this meeting. The others are left out. */
  | { type: 'releasePaste'; ids: Record<string, string> }
  /** Scrolls to the query's match in the text, or else to this card. */
  | { type: 'reveal'; query: string; cardId?: string }
  | { type: 'focus' }
  | { type: 'blur' };

export type PageEvent =
  /** The page is empty and listening. A web view says so again each time it restarts. */
  | { type: 'started' }
  | { type: 'loaded' }
  | { type: 'refreshed'; applied: boolean }
  | { type: 'changed'; splice: BlockSplice; typedBlockId: string | null; cardsChanged: boolean }
  | { type: 'tools'; state: ToolState }
  | { type: 'tooLarge' }
  | { type: 'photoWanted'; id: string }
  | { type: 'open'; id: string; page?: number }
  | { type: 'menu'; id: string; inNote: boolean }
  | { type: 'play'; blockId: string }
  | { type: 'pasteHeld'; ids: string[] };

export type SendCommand = (command: PageCommand) => void;
export type EmitEvent = (event: PageEvent) => void;

/** The type of this protocol's messages among tentap's own. */
export const BRIDGE_CHANNEL = 'class-notes';
