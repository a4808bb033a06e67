import type { Note, NoteClock } from '../records';
import { CONFLICTED_COPY_TYPE, parseBlocks, stampedHtmlOf, textOf, type Block } from './blocks';
import { covers, hasSeen, joinClocks } from './clock';
import { attributeOf, readTokens } from './tokens';

export const CONFLICTED_COPY_LABEL = 'Conflicted copy';

/** Equal for blocks that read and look the same, whatever their ids or the spelling of their HTML. */
function contentKey({ html }: Block): string {
  const parts: string[] = [];
  readTokens(html, {
    onOpen({ name, attributes }) {
      const meaningful = attributes.filter((attribute) => attribute.name !== 'data-block-id');
      parts.push(
        '\0',
        name,
        meaningful
          .map((one) => `\0${one.name}=${one.value}`)
          .sort()
          .join(),
        '\0',
      );
    },
    onClose: (name) => parts.push('\0/', name, '\0'),
    onText: (text) => parts.push(text),
  });
  return parts.join('');
}

/** The loser's blocks that the winner neither holds nor has seen. */
function blocksAtRisk(loser: Block[], winner: Block[], winnerClock: NoteClock): Block[] {
  const unseen = loser.filter((block) => !block.blank && !hasSeen(winnerClock, block.stamp));
  if (unseen.length === 0) return [];
  // Counting keeps a second "Yes" that the loser typed beside one that both already had.
  const texts = new Set(unseen.map(({ text }) => text));
  const spare = new Map<string, number>();
  const count = (block: Block, change: number): number => {
    const key = contentKey(block);
    const left = (spare.get(key) ?? 0) + change;
    spare.set(key, left);
    return left;
  };
  for (const block of winner) if (texts.has(block.text)) count(block, 1);
  for (const block of loser) if (texts.has(block.text) && hasSeen(winnerClock, block.stamp)) count(block, -1);
  return unseen.filter((block) => count(block, -1) < 0);
}

function renameBlockIds(block: Block, rename: (id: string) => string): Block {
  let html = '';
  let copiedTo = 0;
  readTokens(block.html, {
    onOpen(tag) {
      const id = attributeOf(tag, 'data-block-id');
      if (!id) return;
      html += `${block.html.slice(copiedTo, id.start)}data-block-id="${rename(id.value)}"`;
      copiedTo = id.end;
    },
  });
  return { ...block, html: html + block.html.slice(copiedTo) };
}

/**
 * Joins two notes, neither of whose clocks covers the other. The later edit keeps its place, and a tie
 * goes to `stored`. `uniqueId` is a fresh uuid, from which the copied blocks take their new ids.
 */
export function mergeNotes(stored: Note, incoming: Note, uniqueId: string): Note {
  const [winner, loser] = incoming.updatedAt > stored.updatedAt ? [incoming, stored] : [stored, incoming];
  const clock = joinClocks(stored.clock, incoming.clock);
  const kept = parseBlocks(winner.contentHtml);
  const atRisk = blocksAtRisk(parseBlocks(loser.contentHtml), kept, winner.clock);
  if (atRisk.length === 0) return { ...winner, clock };

  const copyId = uniqueId.slice(-8);
  const loserMarks = new Map(Object.entries(loser.blockTimestamps));
  const blockTimestamps = { ...winner.blockTimestamps };
  let renamed = 0;
  const rename = (id: string): string => {
    const freshId = `${copyId}-${(renamed++).toString(36)}`;
    const mark = loserMarks.get(id);
    if (mark) blockTimestamps[freshId] = mark;
    return freshId;
  };
  const copies = atRisk.map((block) => renameBlockIds(block, rename));
  const opening = `<section data-type="${CONFLICTED_COPY_TYPE}" data-block-id="${copyId}" aria-label="${CONFLICTED_COPY_LABEL}">`;
  return {
    ...winner,
    clock,
    blockTimestamps,
    contentHtml: `${stampedHtmlOf(kept)}${opening}${stampedHtmlOf(copies)}</section>`,
    plainText: textOf(kept.concat(copies)),
  };
}

/** Whether the note holds text or files that someone with `clock` has not seen. */
export function holdsUnseenText(note: Pick<Note, 'clock' | 'contentHtml'>, clock: NoteClock): boolean {
  if (covers(clock, note.clock)) return false;
  return parseBlocks(note.contentHtml).some((block) => !block.blank && !hasSeen(clock, block.stamp));
}
