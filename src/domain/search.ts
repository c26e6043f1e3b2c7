import type { NameField, SearchIndex } from './searchIndex';
import {
  createContainedNameMatcher,
  createNameMatcher,
  createTermMatcher,
  MATCH_KINDS,
  type MatchKind,
  type NameMatch,
  type NameMatcher,
} from './searchMatchers';
import { capQuery, getSourceRange, normaliseText, splitWords, type TextRange } from './searchText';

export { createSearchIndex } from './searchIndex';

const MAX_RESULT_COUNT = 10;
const PLURAL_PATTERN = /[a-z]{3}s$/;

/** Primary names precede aliases. */
const FIELD_RANKS: Record<NameField, number> = {
  nameEn: 0,
  nameZh: 0,
  latin: 0,
  alias: 1,
  pinyin: 2,
  family: 3,
};

export interface SearchResult {
  speciesId: string;
  kind: MatchKind;
  field: NameField;
  /** The name that matched, as the catalog spells it. */
  matchedText: string;
  /** The characters of `matchedText` to highlight. */
  matchRange: TextRange;
}

/** The start of the name ranks first, then the start of a later word, then the inside of a word. */
function getPositionRank({ name, start }: NameMatch): number {
  if (start === 0) {
    return 0;
  }
  return name.wordStarts.includes(start) ? 1 : 2;
}

function compareMatches(first: NameMatch, second: NameMatch): number {
  return (
    MATCH_KINDS.indexOf(first.kind) - MATCH_KINDS.indexOf(second.kind) ||
    first.distance - second.distance ||
    getPositionRank(first) - getPositionRank(second) ||
    FIELD_RANKS[first.name.field] - FIELD_RANKS[second.name.field] ||
    first.name.text.length - second.name.text.length
  );
}

/** The best match of each species, best first. Equal matches keep the catalog's order. */
function findMatches(searchIndex: SearchIndex, matchName: NameMatcher): NameMatch[] {
  const matchesBySpeciesId = new Map<string, NameMatch>();
  for (const name of searchIndex) {
    const match = matchName(name);
    if (match) {
      const previousMatch = matchesBySpeciesId.get(name.speciesId);
      if (!previousMatch || compareMatches(match, previousMatch) < 0) {
        matchesBySpeciesId.set(name.speciesId, match);
      }
    }
  }
  return [...matchesBySpeciesId.values()].sort(compareMatches);
}

function isLiteralMatch(match: NameMatch | null | undefined): match is NameMatch {
  return match?.kind === 'exact' || match?.kind === 'prefix' || match?.kind === 'substring';
}

/** A plural `query` that is neither in a species name nor a family's name also matches its singular. */
function findNameMatches(searchIndex: SearchIndex, query: string): NameMatch[] {
  const matchName = createNameMatcher(query);
  const matches = findMatches(searchIndex, matchName);
  const isFamilyName = matches[0]?.kind === 'family' && matches[0].name.text === query;
  if (isLiteralMatch(matches[0]) || isFamilyName || !PLURAL_PATTERN.test(query)) {
    return matches;
  }
  const matchSingular = createNameMatcher(query.slice(0, -1));
  return findMatches(searchIndex, (name) => {
    const singularMatch = matchSingular(name);
    return isLiteralMatch(singularMatch) ? singularMatch : matchName(name);
  });
}

function createResult(match: NameMatch): SearchResult {
  const { speciesId, field, sourceText } = match.name;
  return {
    speciesId,
    kind: match.kind,
    field,
    matchedText: sourceText,
    matchRange: getSourceRange(match.name, match),
  };
}

/** Returns at most ten results, best first, with one result per species. */
export function searchSpecies(searchIndex: SearchIndex, query: string): SearchResult[] {
  const normalisedQuery = normaliseText(capQuery(query).query);
  if (normalisedQuery.text === '') {
    return [];
  }
  let matches = findNameMatches(searchIndex, normalisedQuery.text);
  if (matches.length === 0) {
    matches = findMatches(searchIndex, createTermMatcher([normalisedQuery.text]));
  }
  if (matches.length === 0 && normalisedQuery.wordStarts.length > 1) {
    matches = findMatches(searchIndex, createTermMatcher(splitWords(normalisedQuery)));
  }
  if (matches.length === 0) {
    matches = findMatches(searchIndex, createContainedNameMatcher(normalisedQuery));
  }
  return matches.slice(0, MAX_RESULT_COUNT).map(createResult);
}
