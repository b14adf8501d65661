import { getCrossingTimeSec, START_TOTALS, type TimedDistance } from '../pacing/splits';
import type { RunContext, RunSample, TrackingState } from '../tracking';
import { getLastSignalMs, getTimerSec } from '../tracking/clock';

/** A run with its stored samples, in time order. */
export interface RecordedRun {
  state: TrackingState;
  context: RunContext;
  samples: readonly RunSample[];
}

/** Removes a warm-up that was recorded before the clock restarted. */
export function dropWarmUp({ state, context, samples }: RecordedRun): RecordedRun {
  const firstMs = state.firstSampleMs ?? Infinity;
  return { state, context, samples: samples.filter(({ timestampMs }) => timestampMs >= firstMs) };
}

/** Removes what was recorded beyond a finish line while that finish was being confirmed. */
export function dropCoolDown({ state, context, samples }: RecordedRun): RecordedRun {
  const lastMs = state.endedAtMs ?? Infinity;
  return { state, context, samples: samples.filter(({ timestampMs }) => timestampMs <= lastMs) };
}

export function getFinalTotals(state: TrackingState): TimedDistance {
  const timerSec = getTimerSec(state, state.endedAtMs ?? getLastSignalMs(state));
  return { distanceM: state.distanceM, timerSec };
}

/** The timer when the run first reached `distM`. */
export function getTimerSecAt({ state, samples }: RecordedRun, distM: number): number {
  const totals = [START_TOTALS, ...samples, getFinalTotals(state)];
  const index = totals.findIndex(({ distanceM }) => distanceM >= Math.min(distM, state.distanceM));
  return getCrossingTimeSec(totals[index - 1] ?? START_TOTALS, totals[index]!, distM);
}
