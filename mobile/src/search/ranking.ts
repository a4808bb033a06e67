import { fold } from '@class-notes/shared/fold';
import type { Sql } from '../db/sql';
import { findHits, type Hit, type TermSet } from './hits';
import type { SearchQuery } from './query';
import { findLiveSources, listLiveSubjects, type SearchedSubject, type Source } from './sources';
import { TITLE_SLOT } from './textRows';

/** How well one place (a title, a note, a file name or a page) answers the query. */
const FIT = {
  /** Some of the words: the rest stand elsewhere in the meeting. */
  partial: 0,
  /** All the words, but far apart or inside longer ones. */
  loose: 1,
  /** All the words that the subject, title and file name above it lack. */
  underHeadings: 2,
  close: 3,
};
/** A PDF weighs the logarithm of its count of pages, so that a textbook does not outweigh a title. */
const WEIGHT = { Meeting: 12, TodoItem: 12, Note: 4, fileName: 6 };

/** A title, a note or a PDF, and how well its best places fit. */
export interface RankedSource {
  source: Source;
  hits: Hit[];
  /** The terms that a place must hold itself. */
  needed: TermSet;
  /** The fit of a place that holds those terms, but not close together. */
  fitWhenHeld: number;
  fit: number;
  weight: number;
}

export interface RankedResult {
  /** Best first, and never empty. */
  sources: [RankedSource, ...RankedSource[]];
  /** No one place holds all the words. */
  isScattered: boolean;
  fit: number;
  weight: number;
}

export interface RankedSubject extends SearchedSubject {
  results: RankedResult[];
}

const allTermsOf = (query: SearchQuery): TermSet => 2 ** query.terms.length - 1;
const unionOf = (hits: Hit[]): TermSet => hits.reduce((terms, hit) => terms | hit.terms, 0);
const holds = (held: TermSet, needed: TermSet): boolean => (held & needed) === needed;
const countOf = (terms: TermSet): number => (terms === 0 ? 0 : 1 + countOf(terms & (terms - 1)));

/**
 * The terms that are still needed beneath a heading. It answers only for those that start its words,
 * since "Biology" must not stand in for "log", and never for all of them.
 */
function neededBeneath(heading: string, needed: TermSet, query: SearchQuery): TermSet {
  if (countOf(needed) === 1) return needed;
  const folded = fold(heading);
  const rest = query.terms.reduce(
    (terms, { atWordStart }, index) => (folded.includes(atWordStart) ? terms & ~(1 << index) : terms),
    needed,
  );
  return rest || needed;
}

const fitOf = ({ terms, isClose }: Hit, { needed, fitWhenHeld }: RankedSource): number =>
  isClose ? FIT.close : holds(terms, needed) ? fitWhenHeld : FIT.partial;

function rankSource(source: Source, hits: Hit[], neededInResult: TermSet, query: SearchQuery): RankedSource {
  const nameHit = source.fileName !== null && hits[0]!.slot === TITLE_SLOT ? hits[0] : undefined;
  const needed = nameHit ? neededBeneath(source.fileName!, neededInResult, query) : neededInResult;
  const fitWhenHeld = needed === allTermsOf(query) ? FIT.loose : FIT.underHeadings;
  const ranked = { source, hits, needed, fitWhenHeld, fit: FIT.partial, weight: 0 };
  // A note is one place, however many passages it is indexed in.
  if (source.entity === 'Note' && holds(unionOf(hits), needed)) ranked.fit = fitWhenHeld;

  let bestCount = 0;
  for (const hit of hits) {
    const fit = fitOf(hit, ranked);
    if (fit > ranked.fit) [ranked.fit, bestCount] = [fit, 0];
    if (fit === ranked.fit) bestCount++;
  }
  const nameCount = Number(nameHit !== undefined && fitOf(nameHit, ranked) === ranked.fit);
  const weight =
    source.entity === 'Attachment'
      ? nameCount * WEIGHT.fileName + Math.log2(1 + bestCount - nameCount)
      : WEIGHT[source.entity];
  ranked.weight = ranked.fit === FIT.close ? weight : weight / 2;
  return ranked;
}

/**
 * The pages or passages to show, best first: those that hold all that is needed. Failing that, those
 * with any term, and a rare term's page before the many with "the".
 */
export function bestSlotsOf(ranked: RankedSource): number[] {
  const hits = ranked.hits.filter(({ slot }) => slot !== TITLE_SLOT);
  const complete = hits.filter((hit) => fitOf(hit, ranked) !== FIT.partial);
  if (complete.length > 0 || (ranked.fit !== FIT.partial && ranked.source.entity !== 'Note')) {
    complete.sort((a, b) => fitOf(b, ranked) - fitOf(a, ranked) || countOf(b.terms) - countOf(a.terms));
    return complete.map(({ slot }) => slot);
  }
  const counts = new Map<TermSet, number>();
  for (const { terms } of hits) counts.set(terms, (counts.get(terms) ?? 0) + 1);
  return hits.sort((a, b) => counts.get(a.terms)! - counts.get(b.terms)!).map(({ slot }) => slot);
}

/** Ranks the sources of one meeting or to-do. Null if together they lack a needed term. */
function rankResult(
  sources: Source[],
  hitsOf: (source: Source) => Hit[],
  neededInSubject: TermSet,
  query: SearchQuery,
): RankedResult | null {
  if (
    !holds(
      sources.reduce((terms, source) => terms | unionOf(hitsOf(source)), 0),
      neededInSubject,
    )
  )
    return null;
  const hasTitleHit = sources.some(
    ({ recordId, resultId, entity }) => recordId === resultId && entity !== 'Note',
  );
  const needed = hasTitleHit ? neededBeneath(sources[0]!.title, neededInSubject, query) : neededInSubject;
  const all = sources.map((source) => rankSource(source, hitsOf(source), needed, query));
  all.sort((a, b) => b.fit - a.fit || b.weight - a.weight);
  const isScattered = all[0]!.fit === FIT.partial;
  const ranked = (
    isScattered ? all : all.filter(({ fit }) => fit !== FIT.partial)
  ) as RankedResult['sources'];
  const fit = Math.min(ranked[0].fit, FIT.underHeadings);
  const weight = ranked.reduce((sum, source) => (source.fit >= fit ? sum + source.weight : sum), 0);
  return { sources: ranked, isScattered, fit, weight };
}

function bestFirst(a: RankedResult, b: RankedResult): number {
  const first = a.sources[0].source;
  const second = b.sources[0].source;
  return (
    b.fit - a.fit ||
    first.done - second.done ||
    b.weight - a.weight ||
    (first.date === second.date ? second.key - first.key : first.date < second.date ? 1 : -1)
  );
}

function groupByResult(sources: Source[]): Iterable<Source[]> {
  const groups = new Map<string, Source[]>();
  for (const source of sources) {
    const group = groups.get(source.resultId);
    if (group) group.push(source);
    else groups.set(source.resultId, [source]);
  }
  return groups.values();
}

/** Every result of a query, best first, under its subject. A subject stands where its best result does. */
export async function rankResults(sql: Sql, query: SearchQuery): Promise<RankedSubject[]> {
  const allTerms = allTermsOf(query);
  const subjects = new Map<string, RankedSubject & { needed: TermSet }>();
  let inSubjectNames = 0;
  for (const subject of await listLiveSubjects(sql)) {
    const needed = neededBeneath(subject.name, allTerms, query);
    subjects.set(subject.id, { ...subject, needed, results: [] });
    inSubjectNames |= allTerms & ~needed;
  }

  const hits = await findHits(sql, query, inSubjectNames);
  if (hits.size === 0) return [];
  for (const sources of groupByResult(await findLiveSources(sql, [...hits.keys()]))) {
    const subject = subjects.get(sources[0]!.subjectId);
    const result = subject && rankResult(sources, ({ key }) => hits.get(key)!, subject.needed, query);
    if (result) subject.results.push(result);
  }

  const found = [...subjects.values()].filter(({ results }) => results.length > 0);
  for (const { results } of found) results.sort(bestFirst);
  return found.sort((a, b) => bestFirst(a.results[0]!, b.results[0]!));
}
