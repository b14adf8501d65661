import { z } from 'zod';

import { createLocalProjection, isValidPosition, type Vector } from '../../lib/geo';
import { getDurationSec } from '../../lib/units';
import type { LocationSample } from './types';

const MAX_SAMPLE_ACCURACY_M = 30;
export const MAX_SPEED_MPS = 12;
const MIN_ALTITUDE_M = -500;
const MAX_ALTITUDE_M = 9000;
const REANCHOR_SAMPLE_COUNT = 3;
/** Discards duplicates and reversed time, and bounds the number of fixes in a time window. */
const MIN_SAMPLE_INTERVAL_MS = 500;

const fixSchema = z.object({
  timestampMs: z.number(),
  lat: z.number(),
  lon: z.number(),
  accuracyM: z.number().nullable(),
  speedMps: z.number().nullable(),
  altitudeM: z.number().nullable(),
});
/** A location sample whose values are all valid or null. */
export type Fix = z.infer<typeof fixSchema>;

export const sampleFilterSchema = z.object({
  lastFix: fixSchema.nullable(),
  /** Consecutive fixes that are jumps from `lastFix` but consistent with each other. */
  outliers: z.object({ lastFix: fixSchema, count: z.number() }).nullable(),
});
type SampleFilter = z.infer<typeof sampleFilterSchema>;

interface FilterResult {
  filter: SampleFilter;
  /** Null if the sample is discarded. */
  fix: Fix | null;
  /** The movement since the previous fix. Null for the first fix and after re-anchoring. */
  step: Vector | null;
}

export function filterSample(filter: SampleFilter, sample: LocationSample): FilterResult {
  const { lastFix, outliers } = filter;
  const fix = parseFix(sample);
  const newestMs = (outliers?.lastFix ?? lastFix)?.timestampMs ?? -Infinity;
  if (!fix || fix.timestampMs - newestMs < MIN_SAMPLE_INTERVAL_MS) {
    return { filter, fix: null, step: null };
  }
  const step = lastFix && measureStep(lastFix, fix);
  if (!lastFix || step) return { filter: { lastFix: fix, outliers: null }, fix, step };

  const count = outliers && measureStep(outliers.lastFix, fix) ? outliers.count + 1 : 1;
  if (count >= REANCHOR_SAMPLE_COUNT) {
    return { filter: { lastFix: fix, outliers: null }, fix, step: null };
  }
  return { filter: { lastFix, outliers: { lastFix: fix, count } }, fix: null, step: null };
}

function parseFix(sample: LocationSample): Fix | null {
  const { timestampMs, lat, lon } = sample;
  if (!isValidPosition(sample) || (sample.accuracyM ?? 0) > MAX_SAMPLE_ACCURACY_M) return null;
  return {
    timestampMs: Math.round(timestampMs),
    lat,
    lon,
    accuracyM: keepInRange(sample.accuracyM, 0, MAX_SAMPLE_ACCURACY_M),
    speedMps: keepInRange(sample.speedMps, 0, MAX_SPEED_MPS),
    altitudeM: keepInRange(sample.altitudeM, MIN_ALTITUDE_M, MAX_ALTITUDE_M),
  };
}

function keepInRange(value: number | null | undefined, min: number, max: number): number | null {
  return value != null && value >= min && value <= max ? value : null;
}

/** The displacement between two fixes, or null if it is a jump. */
function measureStep(from: Fix, to: Fix): Vector | null {
  const step = createLocalProjection(from)(to);
  const maxLengthM = MAX_SPEED_MPS * getDurationSec(from.timestampMs, to.timestampMs);
  return step.x * step.x + step.y * step.y <= maxLengthM * maxLengthM ? step : null;
}
