// One fold serves the index, the query and the highlighter. Stored indexes hold its output, so a
// change to it needs a migration that indexes everything again.

export interface MappedFold {
  folded: string;
  /** For each unit of `folded`, where its character starts in the original text. */
  origins: Int32Array;
}

/** A place in the output where a hyphen stood between two letters. */
interface Joint {
  at: number;
  /** A hyphen at the end of a line leaves no space. */
  isClosed: boolean;
}

const SPACE = 0x20;
const LINE_FEED = 0x0a;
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
/** The fold of each unit met so far that folds to a single unit. Most text needs nothing else. */
const simpleFolds = new Uint16Array(0x10000);

function foldOf(codePoint: number): string {
  let folded = foldsByCodePoint.get(codePoint);
  if (folded === undefined) {
    folded = foldCharacter(String.fromCodePoint(codePoint));
    foldsByCodePoint.set(codePoint, folded);
    const isSurrogate = codePoint >= 0xd800 && codePoint <= 0xdfff;
    if (folded.length === 1 && !isSurrogate) simpleFolds[codePoint] = folded.charCodeAt(0);
  }
  return folded;
}

class Output {
  units: Uint16Array;
  origins: Int32Array;
  length = 0;

  constructor(capacity: number) {
    this.units = new Uint16Array(capacity);
    this.origins = new Int32Array(capacity);
  }

  /** Appends a unit, unless it would be a second space in a row. */
  push(unit: number, origin: number): void {
    if (unit === SPACE && this.length > 0 && this.units[this.length - 1] === SPACE) return;
    if (this.length === this.units.length) this.grow();
    this.units[this.length] = unit;
    this.origins[this.length++] = origin;
  }

  repeat(from: number, to: number): void {
    for (let at = from; at < to; at++) this.push(this.units[at]!, this.origins[at]!);
  }

  toString(): string {
    let text = '';
    for (let from = 0; from < this.length; from += 8192) {
      const units = this.units.subarray(from, Math.min(from + 8192, this.length));
      text += String.fromCharCode.apply(null, units as unknown as number[]);
    }
    return text;
  }

  private grow(): void {
    const larger = new Output(this.length * 2);
    larger.units.set(this.units);
    larger.origins.set(this.origins);
    this.units = larger.units;
    this.origins = larger.origins;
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
const output = new Output(4096);

/**
 * Text as search sees it: no case, accents or ligatures, and one space around each word.
 * `origins` is valid until the next fold.
 */
export function foldWithOrigins(text: string): MappedFold {
  const joints: Joint[] = [];
  output.length = 0;
  output.push(SPACE, 0);
  for (let at = 0; at < text.length;) {
    const simple = simpleFolds[text.charCodeAt(at)]!;
    if (simple !== 0) {
      output.push(simple, at++);
      continue;
    }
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
