import Fuse from 'fuse.js';
import type { Race } from '../api/types.gen';
import { formatDistanceValue } from './format';
import { getRaceCategory } from './races';
import { getStateName } from './states';
import { removeAccents } from './text';

export type SearchableRace = Pick<Race, 'name' | 'aliases' | 'city' | 'state' | 'distanceM'>;

export const MAX_QUERY_LENGTH = 60;

// Results are ordered by penalty, lowest first.
const NAME_WORD_PENALTY = 0.001;
const PREFIX_PENALTY = 0.1;
const SECONDARY_FIELD_PENALTY = 0.15;
const MIN_FUZZY_TERM_LENGTH = 4;
const MIN_INITIALS_LENGTH = 3;
/** Fuse's score is the fraction of a term's letters that differ, plus a cost for each skipped one. */
const FUZZY_OPTIONS = { includeScore: true, threshold: 0.4, distance: 8 };
/** Corrections that score this much worse than the best one are dropped. */
const FUZZY_SCORE_MARGIN = 0.1;

const SYNONYM_GROUPS = [
  ['st', 'saint'],
  ['mt', 'mount'],
  ['ft', 'fort'],
];
/** Words that a runner may type although a race's name lacks them. */
const OPTIONAL_TERM = /^(the|and|of|in|race|run|full|20\d\d)$/;

interface Posting {
  raceIndex: number;
  penalty: number;
}

interface WordMatch {
  word: string;
  penalty: number;
}

function splitWords(text: string): string[] {
  const plainText = removeAccents(text)
    .replace(/['’.]/g, '')
    .toLowerCase()
    .replace(/\b1\/2\b/g, 'half')
    .replace(/\b10 ?km?\b/g, '10k');
  return plainText.split(/[\s,:;!?&/()"“”–—-]+/).filter(Boolean);
}

function getSecondaryWords(race: SearchableRace, nameWords: string[]): string[] {
  const cityWords = splitWords(race.city);
  const miles = formatDistanceValue(race.distanceM, 'mi');
  const initials = nameWords.map((word) => word[0]).join('');
  const synonyms = SYNONYM_GROUPS.filter((group) =>
    group.some((word) => nameWords.includes(word) || cityWords.includes(word)),
  );
  return [
    ...cityWords,
    cityWords.join(''),
    ...splitWords(
      `${race.state} ${getStateName(race.state)} ${getRaceCategory(race) ?? ''} ${miles}`,
    ),
    ...(initials.length >= MIN_INITIALS_LENGTH ? [initials] : []),
    ...synonyms.flat(),
  ];
}

function buildInvertedIndex(races: readonly SearchableRace[]): Map<string, Posting[]> {
  const index = new Map<string, Posting[]>();
  const addWords = (words: string[], posting: Posting): void => {
    for (const word of words) {
      if (!index.has(word)) index.set(word, []);
      index.get(word)?.push(posting);
    }
  };
  races.forEach((race, raceIndex) => {
    const nameWords = splitWords(race.name);
    addWords([...nameWords, ...race.aliases.flatMap(splitWords)], {
      raceIndex,
      penalty: nameWords.length * NAME_WORD_PENALTY,
    });
    addWords(getSecondaryWords(race, nameWords), { raceIndex, penalty: SECONDARY_FIELD_PENALTY });
  });
  return index;
}

/** One typing error leaves two of a word's first three letters among the term's first three. */
function hasSimilarStart(word: string, termStart: string): boolean {
  const isShared = (index: number): boolean => termStart.includes(word.charAt(index));
  return isShared(0) ? isShared(1) || isShared(2) : isShared(1) && isShared(2);
}

function findCorrections(term: string, vocabulary: string[]): WordMatch[] {
  if (term.length < MIN_FUZZY_TERM_LENGTH || OPTIONAL_TERM.test(term)) return [];
  const termStart = term.slice(0, 3);
  const minLength = term.length * (1 - FUZZY_OPTIONS.threshold);
  const candidates = vocabulary.filter(
    (word) => word.length >= minLength && hasSimilarStart(word, termStart),
  );
  return new Fuse(candidates, FUZZY_OPTIONS)
    .search(term)
    .map(({ item, score = 0 }) => ({ word: item, penalty: score }));
}

function findCompletions(term: string, vocabulary: string[]): WordMatch[] {
  return vocabulary
    .filter((word) => word.startsWith(term))
    .map((word) => ({ word, penalty: word === term ? 0 : PREFIX_PENALTY }));
}

function findCompletionsOrCorrections(term: string, vocabulary: string[]): WordMatch[] {
  const completions = findCompletions(term, vocabulary);
  if (completions.length > 0) return completions;
  const corrections = findCorrections(term, vocabulary);
  const maxPenalty = (corrections[0]?.penalty ?? 0) + FUZZY_SCORE_MARGIN;
  return corrections.filter(({ penalty }) => penalty <= maxPenalty);
}

/** Returns a function that ranks the races for which `findWords` matches every term. */
function createTermMatcher<Item>(
  races: readonly Item[],
  index: Map<string, Posting[]>,
  findWords: (term: string, vocabulary: string[]) => WordMatch[],
): (terms: string[]) => Item[] {
  const vocabulary = [...index.keys()];
  const penaltiesByTerm = new Map<string, number[]>();

  function scoreTerm(term: string): number[] {
    const penalties = new Array<number>(races.length).fill(OPTIONAL_TERM.test(term) ? 1 : Infinity);
    for (const match of findWords(term, vocabulary)) {
      for (const { raceIndex, penalty } of index.get(match.word) ?? []) {
        penalties[raceIndex] = Math.min(penalties[raceIndex] ?? Infinity, match.penalty + penalty);
      }
    }
    penaltiesByTerm.set(term, penalties);
    return penalties;
  }

  return (terms) => {
    let results = races.map((race, raceIndex) => ({ race, raceIndex, penalty: 0 }));
    for (const term of terms) {
      if (results.length === 0) break;
      const penalties = penaltiesByTerm.get(term) ?? scoreTerm(term);
      for (const result of results) result.penalty += penalties[result.raceIndex] ?? Infinity;
      results = results.filter(({ penalty }) => penalty < Infinity);
    }
    return results.sort((a, b) => a.penalty - b.penalty).map(({ race }) => race);
  };
}

/**
 * Returns a function that finds the races matching every word of a query, best first and otherwise
 * in their given order. Fuzzy matching runs on the distinct words, not on the races, which keeps a
 * keystroke within one frame.
 */
export function createRaceSearch<Item extends SearchableRace>(
  races: readonly Item[],
): (query: string) => Item[] {
  const index = buildInvertedIndex(races);
  const matchClosely = createTermMatcher(races, index, findCompletionsOrCorrections);
  const matchPrefixes = createTermMatcher(races, index, findCompletions);
  const matchLoosely = createTermMatcher(races, index, (term, vocabulary) => [
    ...findCompletions(term, vocabulary),
    ...findCorrections(term, vocabulary),
  ]);

  return (query) => {
    const terms = splitWords(query);
    const matches = matchClosely(terms);
    if (matches.length > 0) return matches;
    // A word may be split ("peach tree"), or mistyped as another word ("maine corps").
    const joinedMatches = matchPrefixes([terms.join('')]);
    return joinedMatches.length > 0 ? joinedMatches : matchLoosely(terms);
  };
}
