import { z } from 'zod';

import type { RunSample } from '../../engine/tracking';
import { roundTo } from '../../lib/math';

/** About 0.1 m. */
const COORDINATE_DECIMAL_COUNT = 6;

const number = z.number();
const optionalNumber = z.number().nullable();

const sampleTupleSchema = z.tuple([
  number,
  number,
  number,
  number,
  number,
  number,
  optionalNumber,
  optionalNumber,
  optionalNumber,
  optionalNumber,
]);

function roundOptional(value: number | null, decimalCount: number): number | null {
  return value === null ? null : roundTo(value, decimalCount);
}

export function encodeSample(sample: RunSample): z.infer<typeof sampleTupleSchema> {
  return [
    Math.round(sample.timestampMs),
    roundTo(sample.lat, COORDINATE_DECIMAL_COUNT),
    roundTo(sample.lon, COORDINATE_DECIMAL_COUNT),
    roundTo(sample.distanceM, 1),
    roundTo(sample.timerSec, 1),
    Number(sample.moving),
    roundOptional(sample.accuracyM, 0),
    roundOptional(sample.altitudeM, 1),
    roundOptional(sample.speedMps, 2),
    sample.hr,
  ];
}

export const encodedSampleSchema = sampleTupleSchema.transform(
  ([timestampMs, lat, lon, distanceM, timerSec, moving, ...sensorValues]): RunSample => {
    const [accuracyM, altitudeM, speedMps, hr] = sensorValues;
    const position = { timestampMs, lat, lon, accuracyM, altitudeM, speedMps };
    return { ...position, distanceM, timerSec, moving: moving === 1, hr };
  },
);
