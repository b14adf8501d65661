import { METERS_PER_UNIT } from '../../../lib/units';
import { findIndexAfter } from '../../course/lookup';
import { findPaceDrift } from '../paceDrift';
import { countPhraseUse, getNextBanter, getPhraseCount } from '../phrases/rotation';
import type { Banter } from '../phrases/types';
import { classifySplit, getPlanStanding } from '../planStanding';
import {
  getRaceFraction,
  getSpokenAtMs,
  getSpokenCount,
  isLateInRace,
  isWalkBreak,
  type Candidate,
  type Situation,
} from '../situation';
import type { CoachSettings } from '../state';
import { isQuietStretch } from './conditions';

type Pool = keyof Banter;

export const BANTER_INTERVALS_MS: Record<CoachSettings['calloutFrequency'], number> = {
  low: 300_000,
  normal: 180_000,
  high: 90_000,
};
const EARLY_MAX_FRACTION = 0.25;
const LATE_MIN_FRACTION = 0.7;
const CLOSING_MIN_FRACTION = 0.95;
/** Closing lines call for a last effort, which is too early two kilometers from a marathon's end. */
const CLOSING_MAX_DISTANCE_M = 1000;
/** Banter waits if a split or a course callout is due within this distance. */
const CLEARANCE_M = 45;
const GENERAL_LINES_PER_RACE_LINE = 3;
const LINES_PER_SPECIFIC_LINE = 2;
/** Quick Runs are frequent and their own pool is small, so it is drawn on sparingly. */
const LINES_PER_QUICK_RUN_LINE = 4;

function getStagePool(situation: Situation): Pool {
  const raceFraction = getRaceFraction(situation);
  if (raceFraction === null) return 'quickRun';
  if (raceFraction < EARLY_MAX_FRACTION) return 'early';
  if (raceFraction < LATE_MIN_FRACTION) return 'middle';
  const isNearFinish = (situation.progress.remainingDistanceM ?? 0) <= CLOSING_MAX_DISTANCE_M;
  return raceFraction >= CLOSING_MIN_FRACTION && isNearFinish ? 'closing' : 'late';
}

function listSituationalPools(situation: Situation): Pool[] {
  const { progress, units } = situation;
  const pools: Pool[] = [];
  if (progress.currentHill) pools.push('climbing');
  // Earlier in a race, a slow pace gets a reminder, and a lead is no achievement.
  if (isLateInRace(situation)) {
    const trend = findPaceDrift(situation)?.kind ?? classifySplit(progress.lastSplit[units]);
    if (trend === 'pace_slow') pools.push('fading');
    else if (getPlanStanding(situation) === 'ahead') pools.push('ahead');
  }
  if (isQuietStretch(situation)) pools.push('quiet');
  return pools;
}

/** In order of preference. Specific and general lines alternate, so that neither runs out early. */
function listPools(situation: Situation): Pool[] {
  const { coach, progress } = situation;
  if (isWalkBreak(progress)) return ['recovering'];
  const stagePool = getStagePool(situation);
  if (stagePool === 'closing') return ['closing', 'late', 'race', 'general'];

  const specificPools = [...listSituationalPools(situation), stagePool];
  const isRaceLineDue =
    getPhraseCount(coach, 'race') * GENERAL_LINES_PER_RACE_LINE < getPhraseCount(coach, 'general');
  const racePools: Pool[] = isRaceLineDue ? ['race', 'general'] : ['general', 'race'];
  const generalPools: Pool[] = stagePool === 'quickRun' ? ['general'] : racePools;
  const period = stagePool === 'quickRun' ? LINES_PER_QUICK_RUN_LINE : LINES_PER_SPECIFIC_LINE;
  return getSpokenCount(coach, 'banter') % period === 0
    ? [...specificPools, ...generalPools]
    : [...generalPools, ...specificPools];
}

function isCalloutImminent({ cues, progress, units }: Situation): boolean {
  const { courseDistanceM, distanceM } = progress;
  const triggerDistM = cues.triggers[findIndexAfter(cues.triggers, courseDistanceM)]?.distM;
  const toSplitM = METERS_PER_UNIT[units] - (distanceM % METERS_PER_UNIT[units]);
  return Math.min(toSplitM, (triggerDistM ?? Infinity) - courseDistanceM) < CLEARANCE_M;
}

export function getBanterDueAtMs({ coach }: Situation): number {
  return getSpokenAtMs(coach, 'banter') + BANTER_INTERVALS_MS[coach.settings.calloutFrequency];
}

/** Proposes nothing once the fitting lines are used up: silence is better than a repeat. */
export function proposeBanter(situation: Situation): Candidate | null {
  const { coach, progress } = situation;
  if (progress.motion === 'stopped' || isCalloutImminent(situation)) return null;
  for (const pool of listPools(situation)) {
    const line = getNextBanter(coach, pool);
    if (!line) continue;
    return {
      kind: 'banter',
      fact: line,
      stateUpdate: { phraseCounts: countPhraseUse(coach, pool) },
    };
  }
  return null;
}
