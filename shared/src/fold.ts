// One fold serves the index, the query and the highlighter. Stored indexes hold its output, so a
// change to it needs a migration that indexes everything again.

export interface MappedFold {
  folded: string;
  /** For each unit of `folded`, where its character starts in the original text. */
  origins: readonly number[];
}

/** A place in the output where a hyphen stood between two letters. */
interface Joint {
  at: number;
  /** A hyphen at the end of a line leaves no space. */
  isClosed: boolean;
}

const SPACE = 0x20;
const LINE_FEED = 0x0a;
const UNITS_PER_CALL = 8192;
const SPACING_ACCENT = /[`¨¯´¸ˆˇˉˊˋ˘-˝΄΅]/;
const IGNORED = /[\p{M}\p{Cf}\u0640]/gu;
const BLANK = /[\s\p{Cc}\p{Cs}]/u;
const WORD_CHARACTER = /[\p{L}\p{N}\uFFFD]/u;
const LETTER = /[\p{L}\uFFFD]/u;
const CJK = /[\u2E80-\u312F\u31F0-\u9FFF\uF900-\uFAFF\u{20000}-\u{3FFFF}]/u;
const HYPHEN = /[-\u00AD\u2010\u2011\u2013\u2212]/;
const HYPHEN_AND_BREAK = /.([ \t]*\r?\n[ \t]*)?/y;
// prettier-ignore
const LOOKALIKES: Record<string, string> = {
  ı: 'i', ł: 'l', đ: 'd', ø: 'o', ß: 'ss', æ: 'ae', œ: 'oe', ς: 'σ', ی: 'ي', ى: 'ي', ک: 'ك',
  '‘': "'", '’': "'", '‚': "'", ʼ: "'", '“': '"', '”': '"', '„': '"', '«': '"', '»': '"',
  '\u2010': '-', '\u2013': '-', '\u2212': '-', '\u2044': '/',
};

/** Punctuation and CJK characters get spaces around them, so that each counts as a word. */
function foldCharacter(character: string): string {
  if (SPACING_ACCENT.test(character)) return '';
  const parts = [...character.normalize('NFKD').toLowerCase().replace(IGNORED, '')];
  return parts
    .map((part) => LOOKALIKES[part] ?? part)
    .map((part) =>
      BLANK.test(part) ? ' ' : WORD_CHARACTER.test(part) && !CJK.test(part) ? part : ` ${part} `,
    )
    .join('');
}

const foldsByCodePoint = new Map<number, string>();
// Two tables answer for nearly all text. They fill as characters are met.
const foldsToOneUnit = new Uint16Array(0x10000);
const foldsToOneWord = new Uint16Array(0x10000);

function foldOf(codePoint: number): string {
  const known = foldsByCodePoint.get(codePoint);
  if (known !== undefined) return known;
  const character = String.fromCodePoint(codePoint);
  const folded = foldCharacter(character);
  foldsByCodePoint.set(codePoint, folded);
  if (codePoint < 0xd800 || (codePoint > 0xdfff && codePoint <= 0xffff)) {
    if (folded.length === 1) foldsToOneUnit[codePoint] = folded.charCodeAt(0);
    if (/^ . $/.test(folded) && !HYPHEN.test(character)) foldsToOneWord[codePoint] = folded.charCodeAt(1);
  }
  return folded;
}

class Output {
  units: number[] = [SPACE];
  origins: number[] = [0];
  length = 1;

  /** Appends a unit, unless it would be a second space in a row. */
  push(unit: number, origin: number): void {
    if (unit === SPACE && this.units[this.length - 1] === SPACE) return;
    this.units[this.length] = unit;
    this.origins[this.length++] = origin;
  }

  repeat(from: number, to: number): void {
    for (let at = from; at < to; at++) this.push(this.units[at]!, this.origins[at]!);
  }

  /** Folds what the tables answer for, and gives where that ends. Indexing spends its time here. */
  pushTabled(text: string, from: number): number {
    const { units, origins } = this;
    let { length } = this;
    let previous = units[length - 1];
    let at = from;
    for (; at < text.length; at++) {
      const code = text.charCodeAt(at);
      let unit = foldsToOneUnit[code]!;
      if (unit === 0) {
        if (foldsToOneWord[code] === 0) break;
        if (previous !== SPACE) {
          units[length] = SPACE;
          origins[length++] = at;
        }
        units[length] = foldsToOneWord[code]!;
        origins[length++] = at;
        unit = SPACE;
      } else if (unit === SPACE && previous === SPACE) continue;
      units[length] = previous = unit;
      origins[length++] = at;
    }
    this.length = length;
    return at;
  }

  toString(): string {
    let text = '';
    for (let from = 0; from < this.length; from += UNITS_PER_CALL) {
      text += String.fromCharCode.apply(
        null,
        this.units.slice(from, Math.min(from + UNITS_PER_CALL, this.length)),
      );
    }
    return text;
  }
}

/** If the character at `at` is a hyphen between letters, folds it and gives where the next letter is. */
function foldJoint(text: string, at: number, output: Output, joints: Joint[]): number | null {
  if (!HYPHEN.test(text[at]!) || !LETTER.test(String.fromCharCode(output.units[output.length - 1]!)))
    return null;
  HYPHEN_AND_BREAK.lastIndex = at;
  const next = at + HYPHEN_AND_BREAK.exec(text)![0].length;
  if (!LETTER.test(foldOf(text.charCodeAt(next) || SPACE).charAt(0))) return null;
  const isClosed = text[at] === '\u00AD' || next > at + 1;
  joints.push({ at: output.length, isClosed });
  if (!isClosed) output.push(SPACE, at);
  return next;
}

/**
 * "E-mail" may be sought as one word or two, and a hyphen at a line's end may be real or not. So each
 * hyphenated word is added again, on a line of its own, in the spellings that the text lacks.
 */
function appendOtherSpellings(output: Output, joints: Joint[]): void {
  const endOfWord = (from: number): number => output.units.indexOf(SPACE, from + 1);
  for (let first = 0, last = 0; first < joints.length; first = ++last) {
    while (last + 1 < joints.length && joints[last + 1]!.at <= endOfWord(joints[last]!.at)) last++;
    const compound = joints.slice(first, last + 1);
    for (const asOneWord of [true, false]) {
      if (compound.every(({ isClosed }) => isClosed === asOneWord)) continue;
      output.push(LINE_FEED, 0);
      let from = output.units.lastIndexOf(SPACE, compound[0]!.at - 1);
      for (const { at, isClosed } of compound) {
        output.repeat(from, at);
        if (!asOneWord) output.push(SPACE, 0);
        from = isClosed ? at : at + 1;
      }
      output.repeat(from, endOfWord(from) + 1);
    }
  }
}

// Reused, because allocating for each page would cost as much as folding it.
const output = new Output();

/**
 * Text as search sees it: no case, accents or ligatures, and one space around each word.
 * `origins` is valid until the next fold.
 */
export function foldWithOrigins(text: string): MappedFold {
  const joints: Joint[] = [];
  output.length = 1;
  for (let at = output.pushTabled(text, 0); at < text.length; at = output.pushTabled(text, at)) {
    const afterJoint = foldJoint(text, at, output, joints);
    if (afterJoint !== null) {
      at = afterJoint;
      continue;
    }
    const codePoint = text.codePointAt(at)!;
    const folded = foldOf(codePoint);
    for (let unit = 0; unit < folded.length; unit++) output.push(folded.charCodeAt(unit), at);
    at += codePoint > 0xffff ? 2 : 1;
  }
  output.push(SPACE, text.length);
  appendOtherSpellings(output, joints);
  return { folded: output.toString(), origins: output.origins };
}

export const fold = (text: string): string => foldWithOrigins(text).folded;
