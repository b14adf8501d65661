import { getCrossingTimeSec, START_TOTALS, type TimedDistance } from '../pacing/splits';
import type { RunContext, RunSample, TrackingState } from '../tracking';
import { getLastSignalMs, getTimerSec } from '../tracking/clock';

/** A run with its stored samples, in time order. */
export interface RecordedRun {
  state: TrackingState;
  context: RunContext;
  samples: readonly RunSample[];
}

/** Removes the samples from before the clock restarted and from after a finish that was dated back. */
export function trimSamples({ state, context, samples }: RecordedRun): RecordedRun {
  const firstMs = state.firstSampleMs ?? Infinity;
  const lastMs = state.endedAtMs ?? Infinity;
  const isInRun = ({ timestampMs }: RunSample): boolean =>
    timestampMs >= firstMs && timestampMs <= lastMs;
  return { state, context, samples: samples.filter(isInRun) };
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
