import {
  computeEditDistance,
  countAbsentCharacters,
  createCharacterMask,
  findNearestPrefix,
} from './editDistance';
import type { IndexedName } from './searchIndex';
import type { NormalisedText, TextRange } from './searchText';

/** From the best rank to the worst. */
export const MATCH_KINDS = ['exact', 'prefix', 'substring', 'family', 'fuzzy'] as const;
export type MatchKind = (typeof MATCH_KINDS)[number];

/** `start` and `end` are offsets in the normalised text of `name`. */
export interface NameMatch extends TextRange {
  name: IndexedName;
  kind: MatchKind;
  distance: number;
}

export type NameMatcher = (name: IndexedName) => NameMatch | null;

function getMaxDistance(query: string): number {
  if (query.length < 2) {
    return 0;
  }
  return query.length <= 4 ? 1 : 2;
}

/** Stricter than `getMaxDistance`, because a short term is near the start of many words. */
function getMaxTermDistance(term: string): number {
  if (term.length < 4) {
    return 0;
  }
  return term.length <= 5 ? 1 : 2;
}

/** False for the transliterations and the family names, which are matched more strictly. */
function isSpeciesName({ field }: IndexedName): boolean {
  return field !== 'pinyin' && field !== 'family';
}

/** Creates a constant-time test that rejects most names which are too far from `query` to match. */
function createCandidateFilter(query: string): (name: IndexedName) => boolean {
  const maxDistance = getMaxDistance(query);
  const queryMask = createCharacterMask(query);
  return ({ text, characterMask }) =>
    text.length >= query.length - maxDistance &&
    countAbsentCharacters(queryMask, characterMask) <= maxDistance;
}

function getLiteralKind(name: IndexedName, query: string): MatchKind {
  if (name.field === 'family') {
    return 'family';
  }
  if (name.text === query) {
    return 'exact';
  }
  return name.text.startsWith(query) ? 'prefix' : 'substring';
}

/** Pinyin and family names match only from the start of a word. */
function matchLiterally(name: IndexedName, query: string): NameMatch | null {
  const firstOffset = name.text.indexOf(query);
  if (firstOffset === -1) {
    return null;
  }
  const wordStart = name.wordStarts.find((offset) => name.text.startsWith(query, offset));
  if (wordStart === undefined && !isSpeciesName(name)) {
    return null;
  }
  const start = wordStart ?? firstOffset;
  return { name, kind: getLiteralKind(name, query), distance: 0, start, end: start + query.length };
}

/** Matches a name that contains the normalised `query`, or that is within its edit distance. */
export function createNameMatcher(query: string): NameMatcher {
  const maxDistance = getMaxDistance(query);
  const isCandidate = createCandidateFilter(query);
  return (name) => {
    if (!isCandidate(name)) {
      return null;
    }
    const literalMatch = matchLiterally(name, query);
    if (literalMatch || !isSpeciesName(name)) {
      return literalMatch;
    }
    const distance = computeEditDistance(query, name.text, maxDistance);
    return distance === null
      ? null
      : { name, kind: 'fuzzy', distance, start: 0, end: name.text.length };
  };
}

/** The part of `name` nearest to `term` among those that begin at the start of a word. */
function matchTerm(name: IndexedName, term: string): NameMatch | null {
  const maxDistance = getMaxTermDistance(term);
  let bestMatch: NameMatch | null = null;
  for (const start of name.wordStarts) {
    const prefix = findNearestPrefix(term, name.text.slice(start), maxDistance);
    if (prefix && prefix.distance < (bestMatch?.distance ?? Infinity)) {
      bestMatch = {
        name,
        kind: 'fuzzy',
        distance: prefix.distance,
        start,
        end: start + prefix.length,
      };
    }
  }
  return bestMatch;
}

/**
 * Matches a name in which each of the normalised `terms`, in any order, is near the start of a
 * word. The terms share the edit distance of the whole query.
 */
export function createTermMatcher(terms: string[]): NameMatcher {
  const query = terms.join('');
  const maxDistance = getMaxDistance(query);
  const isCandidate = createCandidateFilter(query);
  return (name) => {
    if (!isSpeciesName(name) || !isCandidate(name)) {
      return null;
    }
    const match: NameMatch = { name, kind: 'fuzzy', distance: 0, start: name.text.length, end: 0 };
    for (const term of terms) {
      const termMatch = matchTerm(name, term);
      if (!termMatch) {
        return null;
      }
      match.distance += termMatch.distance;
      match.start = Math.min(match.start, termMatch.start);
      match.end = Math.max(match.end, termMatch.end);
    }
    return match.distance <= maxDistance ? match : null;
  };
}

/** Matches a name that makes up whole words of `query`. A longer name has a smaller distance. */
export function createContainedNameMatcher({ text, wordStarts }: NormalisedText): NameMatcher {
  return (name) => {
    const start = isSpeciesName(name) ? text.indexOf(name.text) : -1;
    const end = start + name.text.length;
    return wordStarts.includes(start) && (end === text.length || wordStarts.includes(end))
      ? {
          name,
          kind: 'fuzzy',
          distance: text.length - name.text.length,
          start: 0,
          end: name.text.length,
        }
      : null;
  };
}
