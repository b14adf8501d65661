import type { CoachState } from '../state';
import { PHRASE_SETS } from './index';
import type { Banter, RemarkKey } from './types';

type PoolName = RemarkKey | keyof Banter;

/** Primes above any pool's length, so stepping by one visits every line before any repeats. */
const STRIDES = [211, 223, 227, 229, 233, 239, 241];

function getLineAt(lines: readonly string[], useCount: number, seed: number): string {
  const stride = STRIDES[seed % STRIDES.length] ?? 1;
  return lines[(seed + useCount * stride) % lines.length] ?? '';
}

export function getPhraseCount(coach: CoachState, pool: PoolName): number {
  return coach.phraseCounts[pool] ?? 0;
}

export function countPhraseUse(coach: CoachState, pool: PoolName): CoachState['phraseCounts'] {
  return { ...coach.phraseCounts, [pool]: getPhraseCount(coach, pool) + 1 };
}

export function hasUnusedRemark(coach: CoachState, key: RemarkKey): boolean {
  return getPhraseCount(coach, key) < PHRASE_SETS[coach.settings.coachId].remarks[key].length;
}

/** Starts over once every variant has been used. */
export function getNextRemark(coach: CoachState, key: RemarkKey): string {
  const lines = PHRASE_SETS[coach.settings.coachId].remarks[key];
  return getLineAt(lines, getPhraseCount(coach, key), coach.seed);
}

/** Null once every line of the pool has been used. */
export function getNextBanter(coach: CoachState, pool: keyof Banter): string | null {
  const lines = PHRASE_SETS[coach.settings.coachId].banter[pool];
  const useCount = getPhraseCount(coach, pool);
  return useCount < lines.length ? getLineAt(lines, useCount, coach.seed) : null;
}
