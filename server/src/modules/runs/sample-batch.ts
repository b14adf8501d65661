import { createHash } from 'node:crypto';
import type { sampleBatches } from '../../db/schema/runs.js';
import type { TrackSample } from './schemas.js';

const COORDINATE_SCALE = 1e7;

export type SampleBatchRow = typeof sampleBatches.$inferSelect;

export function encodeSampleBatch(runId: string, samples: TrackSample[]): SampleBatchRow {
  const timestampsMs = samples.map((sample) => Date.parse(sample.t));
  return {
    runId,
    digest: createHash('sha256').update(timestampsMs.join()).digest('base64url'),
    timestampsMs,
    scaledLats: samples.map((sample) => Math.round(sample.lat * COORDINATE_SCALE)),
    scaledLons: samples.map((sample) => Math.round(sample.lon * COORDINATE_SCALE)),
    distancesM: samples.map((sample) => Math.fround(sample.distanceM)),
    movingFlags: samples.map((sample) => sample.moving),
    accuraciesM: samples.map((sample) => toReal(sample.accuracyM)),
    altitudesM: samples.map((sample) => toReal(sample.altitudeM)),
    speedsMps: samples.map((sample) => toReal(sample.speedMps)),
    heartRates: samples.map((sample) => (sample.hr ? Math.round(sample.hr) : null)),
  };
}

/** PostgreSQL refuses a number that underflows `real`; Math.fround makes it 0. */
function toReal(value?: number | null): number | null {
  return typeof value === 'number' ? Math.fround(value) : null;
}

function decodeSampleBatch(batch: SampleBatchRow): TrackSample[] {
  return batch.timestampsMs.map((timestampMs, index) => ({
    t: new Date(timestampMs).toISOString(),
    lat: Number(batch.scaledLats[index]) / COORDINATE_SCALE,
    lon: Number(batch.scaledLons[index]) / COORDINATE_SCALE,
    distanceM: Number(batch.distancesM[index]),
    moving: Boolean(batch.movingFlags[index]),
    accuracyM: batch.accuraciesM[index] ?? null,
    altitudeM: batch.altitudesM[index] ?? undefined,
    speedMps: batch.speedsMps[index] ?? undefined,
    hr: batch.heartRates[index] ?? undefined,
  }));
}

/** Returns the samples in time order, once each even if batches overlap. */
export function decodeSampleBatches(batches: SampleBatchRow[]): TrackSample[] {
  return batches
    .flatMap(decodeSampleBatch)
    .sort((first, second) => Number(first.t > second.t) - Number(first.t < second.t))
    .filter((sample, index, samples) => sample.t !== samples[index - 1]?.t);
}
