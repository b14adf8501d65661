import type { TrackSample } from '../../api/types.gen';
import type { TimedDistance } from '../pacing/splits';
import type { Fix } from './sampleFilter';

/** An accepted fix with the run's totals at that time. The phone stores these. */
export interface RunSample extends Fix, TimedDistance {
  hr: number | null;
  moving: boolean;
}

/** Orders a batch by time. The sample filter then discards the duplicates. */
export function sortSamples<Sample extends { timestampMs: number }>(
  samples: readonly Sample[],
): Sample[] {
  return samples
    .filter(({ timestampMs }) => Number.isFinite(timestampMs))
    .sort((a, b) => a.timestampMs - b.timestampMs);
}

export function toTrackSample(sample: RunSample): TrackSample {
  return {
    t: new Date(sample.timestampMs).toISOString(),
    lat: sample.lat,
    lon: sample.lon,
    accuracyM: sample.accuracyM,
    speedMps: sample.speedMps ?? undefined,
    altitudeM: sample.altitudeM ?? undefined,
    hr: sample.hr ?? undefined,
    moving: sample.moving,
    distanceM: sample.distanceM,
  };
}
