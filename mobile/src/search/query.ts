import { fold } from '@class-notes/shared/fold';
import { countChars, SEARCH_MIN_CHARS } from '@class-notes/shared/limits';

export const QUERY_MAX_CHARS = 200;
/** Ranking keeps one bit for each term. */
const QUERY_MAX_TERMS = 24;
const TERM_MAX_SPELLINGS = 64;
const TRIGRAM_CHARS = 3;

/** A PDF font may give one of these as U+FFFD. Longer ones come first, as in a font. */
const LIGATURES = ['ffi', 'ffl', 'tti', 'ff', 'fi', 'fl', 'ft', 'tt', 'ti'];
const PHRASE_OR_WORD = /["“”„«»]([^"“”„«»]*)["“”„«»]?|\S+/g;
const HYPHENS_IN_WORDS = /([\p{L}\p{M}])[-\u2010\u2011\u2013](?=\p{L})/gu;

/** A word or a quoted phrase. */
export interface Term {
  /** The term matches where the folded text contains any of these. */
  spellings: string[];
  /** The term as typed, folded, at the start of a word. Such a match ranks higher. */
  atWordStart: string;
}

export interface SearchQuery {
  terms: Term[];
}

/** Without the other spellings that the fold appends. */
const foldTerm = (typed: string): string => fold(typed).split('\n', 1)[0]!.trim();

/** A trigram index needs three characters: two letters match a word's start, and one a whole word. */
function anchor(folded: string): string {
  if (countChars(folded) === 1) return ` ${folded} `;
  return countChars(folded.split(' ', 1)[0]!) < TRIGRAM_CHARS ? ` ${folded}` : folded;
}

function withUnmappedLigatures(spellings: string[]): string[] {
  const all = new Set(spellings);
  for (const ligature of LIGATURES) {
    for (const spelling of [...all]) {
      if (spelling !== ligature && all.size < TERM_MAX_SPELLINGS)
        all.add(spelling.replaceAll(ligature, '\uFFFD'));
    }
  }
  return [...all];
}

function termFor(typed: string): Term {
  const folded = foldTerm(typed);
  const asOneWord = foldTerm(typed.replace(HYPHENS_IN_WORDS, '$1'));
  const spellings = countChars(asOneWord) < TRIGRAM_CHARS ? [folded] : [folded, asOneWord];
  return {
    spellings: withUnmappedLigatures(spellings).map(anchor),
    atWordStart: ` ${anchor(folded).trimStart()}`,
  };
}

/** Gives null for a query that is too short to search for. */
export function parseQuery(text: string): SearchQuery | null {
  const typedTerms = [...text.slice(0, QUERY_MAX_CHARS).matchAll(PHRASE_OR_WORD)]
    .map(([word, phrase]) => (phrase ?? word).trim())
    .filter((typed) => foldTerm(typed) !== '')
    .slice(0, QUERY_MAX_TERMS);
  if (countChars(typedTerms.join('').normalize('NFC')) < SEARCH_MIN_CHARS) return null;

  const terms = typedTerms.map(termFor);
  // A last letter may be a word half typed, so results stay on screen between "cell" and "cell wa".
  if (terms.length > 1 && /^\p{L}$/u.test(typedTerms.at(-1)!)) {
    terms.at(-1)!.spellings.push(anchor(foldTerm(typedTerms.slice(-2).join(' '))));
  }
  return { terms };
}
