import { roundTo } from '../../lib/math';
import type { RunProgress } from '../tracking';
import { isOnClimb, isWalkBreak, type Situation } from './situation';
import type { MarginReading, PaceTrend } from './state';

export const DRIFT_TOLERANCE_RATIO = 0.03;
export const READING_INTERVAL_MS = 10_000;
/** Four minutes, in which a drift just beyond the tolerance outgrows GPS error. */
const MAX_READING_COUNT = 25;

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

export function classifyPace(
  paceSecPerKm: number,
  plannedPaceSecPerKm: number,
  toleranceRatio: number = DRIFT_TOLERANCE_RATIO,
): PaceTrend['kind'] {
  const driftRatio = paceSecPerKm / plannedPaceSecPerKm - 1;
  if (Math.abs(driftRatio) <= toleranceRatio) return 'pace_steady';
  return driftRatio > 0 ? 'pace_slow' : 'pace_fast';
}

function appendReading(readings: MarginReading[], reading: MarginReading): MarginReading[] {
  const intervalMs = reading.timestampMs - (readings.at(-1)?.timestampMs ?? -Infinity);
  return intervalMs < READING_INTERVAL_MS
    ? readings
    : [...readings, reading].slice(-MAX_READING_COUNT);
}

export function updatePaceTrend({ coach, nowMs, progress }: Situation): PaceTrend | null {
  const { paceSecPerKm, plannedPaceSecPerKm, secondsAhead } = progress;
  if (!paceSecPerKm || !plannedPaceSecPerKm || secondsAhead === null) return null;
  if (!canJudgePace(progress) || isWalkBreak(progress)) return null;
  const previous = coach.paceTrend;
  const kind = classifyPace(paceSecPerKm, plannedPaceSecPerKm);
  const reading = { timestampMs: nowMs, secondsAhead: roundTo(secondsAhead, 3) };
  return {
    kind,
    startedAtMs: kind === previous?.kind ? previous.startedAtMs : nowMs,
    readings: appendReading(previous?.readings ?? [], reading),
  };
}

/** Null without a goal, because there is then no margin to read. */
export function getNextReadingAtMs(trend: PaceTrend | null, situation: Situation): number | null {
  const { nowMs, progress } = situation;
  if (progress.goalTimeSec === null) return null;
  return Math.min(trend?.readings.at(-1)?.timestampMs ?? nowMs, nowMs) + READING_INTERVAL_MS;
}
