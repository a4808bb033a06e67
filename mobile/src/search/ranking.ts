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

interface Place extends Hit {
  fit: number;
}

/** A title, a note or a PDF, with its matching slots best first. */
export interface RankedSource {
  source: Source;
  slots: number[];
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

function placesIn(source: Source, hits: Hit[], neededInResult: TermSet, query: SearchQuery): Place[] {
  const hasNameHit = source.fileName !== null && hits[0]!.slot === TITLE_SLOT;
  const needed = hasNameHit ? neededBeneath(source.fileName!, neededInResult, query) : neededInResult;
  const whenHeld = needed === allTermsOf(query) ? FIT.loose : FIT.underHeadings;
  // A note is one place, however many passages it is indexed in.
  const elsewhereInNote = source.entity === 'Note' ? unionOf(hits) : 0;
  return hits.map(({ slot, terms, isClose }) => {
    const fit = isClose ? FIT.close : holds(terms | elsewhereInNote, needed) ? whenHeld : FIT.partial;
    return { slot, terms, isClose, fit };
  });
}

/** How few of these places share each place's terms. It puts a rare word's page before the pages with "the". */
function rarityAmong(places: Place[]): (place: Place) => number {
  const counts = new Map<TermSet, number>();
  for (const { terms } of places) counts.set(terms, (counts.get(terms) ?? 0) + 1);
  return ({ terms }) => 1 / counts.get(terms)!;
}

function rankSource(source: Source, places: Place[]): RankedSource {
  const rarityOf = rarityAmong(places.filter(({ fit }) => fit === FIT.partial));
  places.sort(
    (a, b) =>
      b.fit - a.fit ||
      (a.fit === FIT.partial ? rarityOf(b) - rarityOf(a) : countOf(b.terms) - countOf(a.terms)),
  );
  const { fit } = places[0]!;
  const best = places.filter((place) => place.fit === fit);
  const nameCount = Number(best.some(({ slot }) => slot === TITLE_SLOT));
  const weight =
    source.entity === 'Attachment'
      ? nameCount * WEIGHT.fileName + Math.log2(1 + best.length - nameCount)
      : WEIGHT[source.entity];
  return {
    source,
    slots: places.map(({ slot }) => slot),
    fit,
    weight: fit === FIT.close ? weight : weight / 2,
  };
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
  const places = sources.map((source) => placesIn(source, hitsOf(source), needed, query));
  const complete = places.map((ofSource) => ofSource.filter(({ fit }) => fit !== FIT.partial));
  const isScattered = complete.every(({ length }) => length === 0);

  const ranked = (isScattered ? places : complete)
    .flatMap((shown, index) => (shown.length > 0 ? [rankSource(sources[index]!, shown)] : []))
    .sort((a, b) => b.fit - a.fit || b.weight - a.weight) as RankedResult['sources'];
  const fit = Math.min(ranked[0].fit, FIT.underHeadings);
  const weight = ranked.reduce((sum, source) => (source.fit >= fit ? sum + source.weight : sum), 0);
  return { sources: ranked, isScattered, fit, weight };
}

function bestFirst(a: RankedResult, b: RankedResult): number {
  const [first, second] = [a.sources[0].source, b.sources[0].source];
  const [firstDate, secondDate] = [first.date ?? '', second.date ?? ''];
  return (
    b.fit - a.fit ||
    (first.done ?? 0) - (second.done ?? 0) ||
    b.weight - a.weight ||
    Number(firstDate < secondDate) - Number(firstDate > secondDate) ||
    second.key - first.key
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
