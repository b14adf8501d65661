import { getDistanceM } from '../../lib/geo';
import { MS_PER_SEC } from '../../lib/units';
import { findBestCandidate, type PlanarRoute } from '../course/candidates';
import { isOnRoute } from '../course/matching';
import type { RunContext } from './context';
import type { Fix } from './sampleFilter';
import type { TrackingState } from './state';

const MAX_REMAINING_M = 1000;
const FINISH_AREA_RADIUS_M = 1000;
/** 0 tells a last loop from the line beside it; 4 allows for a first fix 100 m off the route. */
const FIRST_FIX_NOISE_LEVELS_M = [0, 4];

function isShortOfFinish(
  fix: Fix,
  noiseM: number,
  route: PlanarRoute,
  finishDistM: number,
): boolean {
  const candidate = findBestCandidate(route, {
    position: fix,
    heading: null,
    isLegKnownInNoise: false,
    noiseM,
    expectedDistM: finishDistM,
    minDistM: finishDistM - MAX_REMAINING_M,
    maxDistM: finishDistM,
  });
  return candidate !== null && Math.round(finishDistM - candidate.distM) > 0;
}

/** When the runner passed the finish during the `gapMs` before `fix`, or null if they did not. */
export function estimateMissedFinishMs(
  { status, match, lastTotals }: TrackingState,
  fix: Fix,
  gapMs: number,
  { course, route }: RunContext,
): number | null {
  if (!course || !route || status !== 'running' || !isOnRoute(match)) return null;

  const finish = course.points.at(-1)!;
  const remainingM = finish.distM - match.distM;
  const remainingMs = (remainingM / lastTotals.distanceM) * lastTotals.timerSec * MS_PER_SEC;
  const hasPassedFinish =
    remainingM <= MAX_REMAINING_M &&
    remainingMs <= gapMs &&
    getDistanceM(fix, finish) <= FINISH_AREA_RADIUS_M &&
    !FIRST_FIX_NOISE_LEVELS_M.some((noiseM) => isShortOfFinish(fix, noiseM, route, finish.distM));
  return hasPassedFinish ? fix.timestampMs - gapMs + Math.round(remainingMs) : null;
}
