import { HALF_MARATHON_M, MARATHON_M, METERS_PER_MILE, type Units } from '../../../lib/units';
import { createCue, type Cue, type CueWindow } from './cue';

export type Milestone =
  { type: 'halfway' | 'countdown' | 'finalStretch' } | { type: 'distance'; name: string };

const MILESTONE_WINDOW: CueWindow = { fromM: 0, untilM: 300 };
const FINAL_STRETCH_M = 400;
const COUNTDOWN_DISTANCES_M: Record<Units, number[]> = {
  km: [10_000, 5000, 3000, 1000],
  mi: [6, 3, 2, 1].map((miles) => miles * METERS_PER_MILE),
};
/** Keeps the countdown clear of the halfway line. */
const MAX_COUNTDOWN_FRACTION = 0.4;
const QUICK_RUN_DISTANCES = [
  { distM: 5000, name: 'five K' },
  { distM: 10_000, name: 'ten K' },
  { distM: HALF_MARATHON_M, name: 'a half marathon' },
  { distM: MARATHON_M, name: 'a marathon' },
];

/** `raceDistanceM` is undefined in a Quick Run. */
export function createMilestoneCues(
  raceDistanceM: number | undefined,
  units: Units,
): Cue<Milestone>[] {
  const createMilestoneCue = (milestone: Milestone, distM: number): Cue<Milestone> =>
    createCue(milestone, distM, MILESTONE_WINDOW);
  if (raceDistanceM === undefined) {
    return QUICK_RUN_DISTANCES.map(({ distM, name }) =>
      createMilestoneCue({ type: 'distance', name }, distM),
    );
  }
  return [
    createMilestoneCue({ type: 'halfway' }, raceDistanceM / 2),
    ...COUNTDOWN_DISTANCES_M[units]
      .filter((remainingM) => remainingM < raceDistanceM * MAX_COUNTDOWN_FRACTION)
      .map((remainingM) => createMilestoneCue({ type: 'countdown' }, raceDistanceM - remainingM)),
    createMilestoneCue({ type: 'finalStretch' }, raceDistanceM - FINAL_STRETCH_M),
  ];
}
