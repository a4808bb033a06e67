export const RIGHT_TO_LEFT =
  /[\u05D0-\u05F2\u0620-\u064A\u066E-\u06D3\u0750-\u077F\uFB1D-\uFDFF\uFE70-\uFEFC]/;

const MIRRORED = new Map(Object.entries({ '(': ')', ')': '(', '[': ']', ']': '[' }));
const mirror = (text: string): string => MIRRORED.get(text) ?? text;

/** Right-to-left letter, other letter, number, space or punctuation. */
function kindOf(unit: string): 'R' | 'L' | 'N' | ' ' | '.' {
  if (RIGHT_TO_LEFT.test(unit)) return 'R';
  if (/\p{L}/u.test(unit)) return 'L';
  if (/\p{N}/u.test(unit)) return 'N';
  return unit === ' ' ? ' ' : '.';
}

/** Files and PDFium each may have mirrored a bracket, so its side of the word decides which way it faces. */
const faceBrackets = (line: string): string =>
  line
    .replace(/(?<=^| )[)\]](?=[\p{L}\p{N}])/gu, mirror)
    .replace(/(?<=[\p{L}\p{M}\p{N}])[([](?=$|[ .,:\u060C])/gu, mirror);

/** Latin phrases and numbers keep their own direction. */
function turnRound(units: string[]): string {
  const runs = units
    .map(kindOf)
    .join('')
    .matchAll(/L(?:[^R]*[LN])?|N+(?:\.N+)*|./g);
  return Array.from(runs, ({ index, 0: run }) => mirror(units.slice(index, index + run.length).join('')))
    .reverse()
    .join('');
}

/** Undoes the bidirectional algorithm (UAX #9) for one line without nesting, given from left to right. */
export function logicalOrder(units: string[]): string {
  const kinds = units.map(kindOf).join('');
  const letters = kinds.replace(/[^LR]/g, '');
  const isRightToLeft =
    letters.at(0) === letters.at(-1)
      ? letters.startsWith('R')
      : 2 * letters.replaceAll('L', '').length >= letters.length;
  if (isRightToLeft) return faceBrackets(turnRound(units));
  const runs = Array.from(kinds.matchAll(/R(?:[^L]*R)?|./g), ({ index, 0: run }) =>
    run.startsWith('R') ? turnRound(units.slice(index, index + run.length)) : units[index],
  );
  return faceBrackets(runs.join(''));
}
