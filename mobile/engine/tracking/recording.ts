import { roundTo } from '../../lib/math';
import { METERS_PER_UNIT, type Units } from '../../lib/units';
import { recordPercentTimes } from '../pacing/percentTimes';
import { findCompletedSplits, type TimedDistance } from '../pacing/splits';
import { getTimerSec } from './clock';
import { getSplitRules } from './goals';
import { getHeartRateBpm } from './heartRate';
import type { Fix } from './sampleFilter';
import type { TrackingDraft } from './types';

const STALE_SPLIT_AGE_SEC = 30;

/**
 * Emits the sample to store. Splits come from its totals, rounded to tenths as storage keeps them,
 * so the summary finds exactly the splits that were spoken.
 */
export function recordSample(draft: TrackingDraft, fix: Fix): void {
  const { state } = draft;
  const { course } = draft.context;
  const totals = {
    distanceM: roundTo(state.distanceM, 1),
    timerSec: roundTo(getTimerSec(state, fix.timestampMs), 1),
  };
  recordSplits(draft, totals, 'km');
  recordSplits(draft, totals, 'mi');
  if (course) {
    const { percentTimesSec, lastTotals } = state;
    state.percentTimesSec = recordPercentTimes(
      percentTimesSec,
      lastTotals,
      totals,
      course.distanceM,
    );
  }
  state.firstSampleMs ??= fix.timestampMs;
  state.lastTotals = totals;
  // Spreading `fix` and `totals` here would take a tenth of a sample's CPU time.
  draft.sample = {
    timestampMs: fix.timestampMs,
    lat: fix.lat,
    lon: fix.lon,
    accuracyM: fix.accuracyM,
    speedMps: fix.speedMps,
    altitudeM: fix.altitudeM,
    distanceM: totals.distanceM,
    timerSec: totals.timerSec,
    hr: getHeartRateBpm(state, fix.timestampMs),
    moving: state.status !== 'paused',
  };
}

function recordSplits(draft: TrackingDraft, totals: TimedDistance, units: Units): void {
  const { state, context } = draft;
  const nextIndex = (state.lastSplit[units]?.index ?? 0) + 1;
  if (totals.distanceM < nextIndex * METERS_PER_UNIT[units]) return;
  const rules = getSplitRules(state, context, units);
  const splits = findCompletedSplits(state.lastSplit[units], state.lastTotals, totals, rules);
  for (const split of splits) {
    state.lastSplit = { ...state.lastSplit, [units]: split };
    const isStale = totals.timerSec - split.timerSec > STALE_SPLIT_AGE_SEC;
    draft.transitions.push({ type: 'split', units, split, isStale });
  }
}
