import { createHash } from 'node:crypto';

/** The same seed gives the same numbers. */
export function createRandom(seed: string) {
  let drawn = 0;
  const hex = () => createHash('md5').update(`${seed} ${drawn++}`).digest('hex');
  const fraction = () => parseInt(hex().slice(0, 8), 16) / 2 ** 32;
  const below = (limit: number) => Math.floor(fraction() * limit);
  return {
    below,
    chance: (probability: number) => fraction() < probability,
    pick: <Item>(items: Item[]): Item | undefined => items[below(items.length)],
    uuid: () => hex().replace(/(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-'),
    /** Picks a key, in proportion to its weight. */
    weighted(weights: Record<string, number>): string {
      const keys = Object.entries(weights).flatMap(([key, weight]) => Array(weight).fill(key));
      return keys[below(keys.length)];
    },
  };
}
