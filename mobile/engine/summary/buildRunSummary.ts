import type { RunSummary } from '../../api/types.gen';
import type { HeartRateReading } from '../tracking';
import { backfillHeartRate, summarizeHeartRate } from './heartRate';
import { buildProfile, getElevationGainM } from './profile';
import { trimSamples, type RecordedRun } from './recordedRun';
import { buildRoute } from './route';
import { buildSplits } from './splits';

/** The measured part of a summary; the coach adds the rest. */
type RunMeasurements = Omit<RunSummary, 'coachId' | 'debrief'>;

export function buildRunSummary(
  recorded: RecordedRun & { heartRates?: readonly HeartRateReading[] },
): RunMeasurements {
  const { heartRates, samples } = recorded;
  const run = trimSamples({
    ...recorded,
    samples: heartRates ? backfillHeartRate(samples, heartRates) : samples,
  });
  const profile = buildProfile(run);
  return {
    goalTimeSec: run.state.goal?.timeSec ?? null,
    ...summarizeHeartRate(run.samples),
    elevationGainM: getElevationGainM(run, profile),
    splits: { km: buildSplits(run, 'km'), mi: buildSplits(run, 'mi') },
    profile,
    route: buildRoute(run.samples),
  };
}
