import { DARK_PALETTE, LIGHT_PALETTE } from '../../theme/tokens';
import type { Appearance } from '../protocol';

// A string, so that Metro and the phone bundle share it. Sizes in em follow the system's text size.
export const PAGE_STYLES = `
.note-page { position: absolute; inset: 0; overflow-y: auto; overscroll-behavior: contain;
  background: var(--card); color: var(--text); color-scheme: var(--scheme);
  font: calc(1rem * var(--font-scale)) / 1.5 -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif;
  -webkit-text-size-adjust: 100%; -webkit-tap-highlight-color: transparent;
  --match: #fdba74; }
.note-page[data-scheme='dark'] { --match: #9a3412; }
.note-page * { box-sizing: border-box; }
.note-page [hidden] { display: none; }
.note-sheet { max-width: 792px; min-height: 100%; margin: 0 auto; padding: 16px 16px 96px; cursor: text; }
.note-text { position: relative; outline: none; caret-color: var(--accent); }
.note-text:has(.note-clock) { padding-right: 32px; }
/* A layer for each block lets the browser reuse the paint of those that a keystroke leaves alone. */
.note-text > :is(p, h1, h2, ul, ol, blockquote) { position: relative; }
.note-text > :is(ul, ol, blockquote) .note-clock { right: -44px; }
.note-text :is(p, h1, h2, h3, h4, h5, h6) { margin: 0 0 0.5em; unicode-bidi: plaintext; }
.note-text :is(h1, h2, h3, h4, h5, h6) { font-size: 1em; font-weight: 600; line-height: 1.3; margin-bottom: 8px; }
.note-text h1 { font-size: 1.375em; padding-top: 4px; }
.note-text h2 { font-size: 1.125em; padding-top: 4px; }
.note-text :is(ul, ol) { margin: 0 0 0.5em; padding-left: 1.6em; }
.note-text li :is(p, ul, ol) { margin-bottom: 0.25em; }
.note-text ul[data-type='taskList'] { list-style: none; padding-left: 0; }
.note-text li[data-checked] { display: flex; }
.note-text li[data-checked] > label { flex: none; width: 44px; margin: -2px -6px 0 -8px; padding: 5px 0 0 10px; cursor: pointer; }
.note-text li[data-checked] > label input { display: block; width: 1.125rem; height: 1.125rem; margin: 0; accent-color: var(--accent); }
.note-text li[data-checked] > div { flex: 1; min-width: 0; }
.note-text li[data-checked='true'] > div > p { color: var(--secondary); text-decoration: line-through; }
.note-text blockquote { margin: 0 0 0.5em; padding-left: 12px; border-left: 3px solid var(--accent); }
.note-text :is(code, pre) { font: 0.9em ui-monospace, Menlo, Consolas, monospace; background: var(--page); border-radius: 4px; }
.note-text pre { margin: 0 0 0.5em; padding: 12px; font-size: 1em; }
.note-text hr { margin: 16px 0; border: 0; border-top: 1px solid var(--border); }
.note-text mark { background: var(--mark); color: inherit; border-radius: 2px; }
.note-text .note-match { background: var(--match); border-radius: 2px; }
.note-text .ProseMirror-selectednode { outline: 2px solid var(--accent); }
.note-text .ProseMirror-gapcursor::after { border-color: var(--text); }
.note-text.note-empty::before { content: attr(aria-placeholder); position: absolute; color: var(--secondary); pointer-events: none; }
.note-page-link { color: var(--accent); text-decoration: underline; cursor: pointer; padding: 10px 0; }

.note-page button { border: 0; padding: 0; background: none; color: inherit; font: inherit; cursor: pointer;
  border-radius: 11px; -webkit-user-select: none; user-select: none; }
.note-page button:disabled { cursor: default; }
.note-page button:active { opacity: 0.6; }
.note-page :is(button, [role='link']):focus-visible { outline: 2px solid var(--accent); outline-offset: -2px; }
.note-icon { display: block; flex: none; width: 20px; height: 20px; margin: auto; fill: none; stroke: currentColor;
  stroke-width: 2; stroke-linecap: round; stroke-linejoin: round; }
.note-icon-more { stroke-width: 3; }
.note-page .note-clock { position: absolute; right: -12px; width: 44px; height: 28px; margin-top: -2px; color: var(--accent); }

.note-card, .note-photo { position: relative; margin: 4px 0 12px; border: 1px solid var(--border); border-radius: 12px;
  overflow: hidden; white-space: normal; cursor: default; }
.note-page .note-card { display: flex; align-items: center; max-width: 560px; background: var(--card); box-shadow: 0 1px 2px #0000000d; }
.note-page .note-card-open { display: flex; flex: 1; align-items: center; gap: 12px; min-width: 0; padding: 12px 0 12px 12px; text-align: start; }
.note-card-open .note-icon { width: 44px; height: 44px; margin: 0; padding: 10px; border-radius: 8px; background: var(--accentTint); color: var(--accent); stroke-width: 1.75; }
.note-card-text { display: flex; flex-direction: column; min-width: 0; }
.note-card-name { font-weight: 600; line-height: 1.35; overflow-wrap: anywhere; white-space: pre-wrap;
  display: -webkit-box; -webkit-box-orient: vertical; -webkit-line-clamp: 2; overflow: hidden; }
.note-card-line { display: flex; flex-wrap: wrap; column-gap: 12px; font-size: 0.875em; color: var(--secondary); }
.note-warning { color: var(--warning); }
.note-page .note-card-menu { flex: none; width: 44px; height: 44px; margin: 0 4px; color: var(--secondary); }
.note-card-progress { position: absolute; left: 0; bottom: 0; width: 100%; height: 4px; border: 0; appearance: none; background: var(--accentTint); }
.note-card-progress::-webkit-progress-bar { background: var(--accentTint); }
.note-card-progress::-webkit-progress-value { background: var(--accent); }
.note-card-progress::-moz-progress-bar { background: var(--accent); }
.note-photo { display: flex; align-items: center; justify-content: center; background: var(--page);
  aspect-ratio: var(--ratio, 1.5); width: min(100%, var(--width, 560px), 640px * var(--ratio, 1.5)); min-width: 96px; min-height: 56px; }
.note-photo img { position: absolute; inset: 0; width: 100%; height: 100%; object-fit: contain; }
.note-photo-message { padding: 0 16px; text-align: center; font-size: 0.875em; color: var(--secondary); }
.note-page .note-photo .note-card-menu { position: absolute; top: 0; right: 0; margin: 0; border: 6px solid transparent;
  border-radius: 50%; background: var(--card) padding-box; }

.note-conflict { margin: 12px 0; padding: 12px 12px 4px; border: 1px solid var(--warning); border-radius: 12px; }
.note-conflict-label, .note-loose-label { margin-bottom: 8px; font-size: 0.75em; font-weight: 600; letter-spacing: 0.04em;
  text-transform: uppercase; color: var(--secondary); -webkit-user-select: none; user-select: none; }
.note-conflict-label { color: var(--warning); }
.note-loose { margin-top: 32px; padding-top: 16px; border-top: 1px solid var(--border); cursor: default; }
`;

export function applyAppearance(page: HTMLElement, { scheme, fontScale }: Appearance): void {
  page.dataset.scheme = scheme;
  const variables = {
    ...(scheme === 'dark' ? DARK_PALETTE : LIGHT_PALETTE),
    scheme,
    'font-scale': String(fontScale),
  };
  for (const [name, value] of Object.entries(variables)) page.style.setProperty(`--${name}`, value);
}
