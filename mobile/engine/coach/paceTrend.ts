import { getDurationSec, getPaceSecPerKm, METERS_PER_KM } from '../../lib/units';
import type { RunProgress } from '../tracking';
import { isOnClimb, isWalkBreak, type Situation } from './situation';
import type { PaceTrend } from './state';

const DRIFT_TOLERANCE_RATIO = 0.03;
const MIN_TREND_DURATION_SEC = 60;
/** GPS error alone can put a minute of running this far off the plan, which is more than 3%. */
const MIN_MEASURABLE_DRIFT_M = 14;

/** A run/walk runner is never at the planned pace, so only their splits are compared with it. */
export function canJudgePace(progress: RunProgress): boolean {
  return (
    progress.state === 'running' &&
    progress.signal === 'good' &&
    !progress.hasWalkRunPattern &&
    !progress.isOffCourse &&
    !isOnClimb(progress)
  );
}

export function classifyPace(paceSecPerKm: number, plannedPaceSecPerKm: number): PaceTrend['kind'] {
  const driftRatio = paceSecPerKm / plannedPaceSecPerKm - 1;
  if (Math.abs(driftRatio) <= DRIFT_TOLERANCE_RATIO) return 'pace_steady';
  return driftRatio > 0 ? 'pace_slow' : 'pace_fast';
}

export function updatePaceTrend({ coach, nowMs, progress }: Situation): PaceTrend | null {
  const { paceSecPerKm, plannedPaceSecPerKm } = progress;
  if (!paceSecPerKm || !plannedPaceSecPerKm) return null;
  if (!canJudgePace(progress) || isWalkBreak(progress)) return null;
  const kind = classifyPace(paceSecPerKm, plannedPaceSecPerKm);
  return kind === coach.paceTrend?.kind
    ? coach.paceTrend
    : { kind, startedAtMs: nowMs, startDistanceM: progress.distanceM };
}

/** The trend, once it has lasted 60 s and the distance covered in that time confirms it. */
export function getSustainedTrend({ coach, nowMs, progress }: Situation): PaceTrend['kind'] | null {
  const trend = coach.paceTrend;
  if (!trend || !progress.plannedPaceSecPerKm) return null;
  const durationSec = getDurationSec(trend.startedAtMs, nowMs);
  if (durationSec < MIN_TREND_DURATION_SEC) return null;
  const coveredM = progress.distanceM - trend.startDistanceM;
  const plannedM = (durationSec / progress.plannedPaceSecPerKm) * METERS_PER_KM;
  const measuredKind =
    Math.abs(coveredM - plannedM) < MIN_MEASURABLE_DRIFT_M
      ? 'pace_steady'
      : classifyPace(getPaceSecPerKm(coveredM, durationSec), progress.plannedPaceSecPerKm);
  return measuredKind === trend.kind ? trend.kind : null;
}
