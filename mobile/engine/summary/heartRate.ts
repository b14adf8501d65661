import { getMean } from '../../lib/math';
import { type HeartRateReading, type RunSample, sortSamples } from '../tracking';
import { HEART_RATE_TIMEOUT_MS, isValidHeartRate } from '../tracking/heartRate';

/** Gives each sample the nearest reading, since a watch may deliver its readings after the run. */
export function backfillHeartRate(
  samples: readonly RunSample[],
  readings: readonly HeartRateReading[],
): RunSample[] {
  const sorted = sortSamples(readings.filter(isValidHeartRate));
  let index = 0;
  return samples.map((sample) => {
    const getOffsetMs = (readingIndex: number): number =>
      Math.abs((sorted[readingIndex]?.timestampMs ?? Infinity) - sample.timestampMs);
    while (index + 1 < sorted.length && getOffsetMs(index + 1) <= getOffsetMs(index)) index++;
    if (getOffsetMs(index) > HEART_RATE_TIMEOUT_MS) return sample;
    return { ...sample, hr: Math.round(sorted[index]!.heartRateBpm) };
  });
}

export function summarizeHeartRate(samples: readonly RunSample[]): {
  averageHr: number | null;
  maxHr: number | null;
} {
  const values = samples.flatMap(({ hr, moving }) => (moving && hr !== null ? hr : []));
  if (values.length === 0) return { averageHr: null, maxHr: null };
  return {
    averageHr: Math.round(getMean(values)),
    maxHr: values.reduce((max, value) => Math.max(max, value)),
  };
}
