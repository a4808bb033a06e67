import { parseBlocks, type Block } from './blocks';
import type { Stamp } from './clock';

/**
 * The blocks of `html`, where those that `previous` lacks carry `stamp`. Only the stretch that differs
 * is parsed, so a keystroke in a long note costs little more than comparing it.
 */
export function stampChanges(previous: Block[], html: string, stamp: Stamp): Block[] {
  let [first, afterLast] = [0, previous.length];
  let [start, end] = [0, html.length];
  for (const block of previous) {
    if (!html.startsWith(block.html, start)) break;
    start += block.html.length;
    first++;
  }
  for (; afterLast > first; afterLast--) {
    const kept = previous[afterLast - 1]?.html ?? '';
    if (end - kept.length < start || !html.endsWith(kept, end)) break;
    end -= kept.length;
  }

  const displaced = new Map(previous.slice(first, afterLast).map((block) => [block.html, block]));
  // A plain slice would keep this save's whole text in memory for as long as one of its blocks lives.
  const stretch = ` ${html.slice(start, end)}`.slice(1);
  const changed = parseBlocks(stretch).map((block) => {
    const unchanged = displaced.get(block.html);
    displaced.delete(block.html);
    return unchanged ?? { ...block, stamp };
  });
  return previous.slice(0, first).concat(changed, previous.slice(afterLast));
}
