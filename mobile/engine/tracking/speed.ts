import { z } from 'zod';

import { getFraction, interpolate } from '../../lib/math';
import { getDurationSec } from '../../lib/units';

const HISTORY_INTERVAL_MS = 5000;
const MIN_WINDOW_MS = 8000;
const SHORT_WINDOW_MS = 39_000;
const LONG_WINDOW_MS = 150_000;
/** A smaller difference between the two windows is noise; a larger one is a change of pace. */
const NOISE_DIFFERENCE_MPS = 0.07;
const REAL_DIFFERENCE_MPS = 0.22;
/** Both grow with the square root of the noise relative to the speed. */
const NORMAL_NOISE_M = 0.38;
const MIN_SCALED_NOISE_M = 0.02;
const NORMAL_SPEED_MPS = 3;
const MIN_SCALED_SPEED_MPS = 2;
const REPORTED_SPEED_TIME_CONSTANT_SEC = 10;
const REPORTED_SPEED_TIMEOUT_MS = 5000;

const readingSchema = z.object({ timestampMs: z.number(), distanceM: z.number() });
type OdometerReading = z.infer<typeof readingSchema>;

export const speedHistorySchema = z.object({
  /** Odometer readings over the long window, oldest first. */
  readings: z.array(readingSchema),
  /** The receiver's Doppler speed, smoothed. */
  reported: z.object({ timestampMs: z.number(), speedMps: z.number() }).nullable(),
});
type SpeedHistory = z.infer<typeof speedHistorySchema>;

export const EMPTY_SPEED_HISTORY: SpeedHistory = { readings: [], reported: null };

export function recordSpeed(
  history: SpeedHistory,
  reading: OdometerReading,
  reportedSpeedMps: number | null,
): SpeedHistory {
  const { timestampMs } = reading;
  let { readings, reported } = history;
  const newestMs = readings[readings.length - 1]?.timestampMs ?? -Infinity;
  if (timestampMs - newestMs >= HISTORY_INTERVAL_MS) {
    readings = [...readings, reading];
    while (timestampMs - readings[0]!.timestampMs > LONG_WINDOW_MS) readings.shift();
  }
  if (reportedSpeedMps !== null) {
    const previous = reported ?? { timestampMs, speedMps: reportedSpeedMps };
    const intervalSec = getDurationSec(previous.timestampMs, timestampMs);
    const weight = Math.min(intervalSec / REPORTED_SPEED_TIME_CONSTANT_SEC, 1);
    reported = { timestampMs, speedMps: interpolate(previous.speedMps, reportedSpeedMps, weight) };
  }
  return { readings, reported };
}

/**
 * The speed to show. Without a reported speed, a long window keeps it steady, and a short window
 * takes over as far as the two differ by more than noise explains.
 */
export function estimateSpeedMps(
  { readings, reported }: SpeedHistory,
  current: OdometerReading,
  noiseM: number,
): number | null {
  if (reported && current.timestampMs - reported.timestampMs <= REPORTED_SPEED_TIMEOUT_MS) {
    return reported.speedMps;
  }
  const oldest = readings[0];
  if (!oldest || current.timestampMs - oldest.timestampMs < MIN_WINDOW_MS) return null;

  const shortStart = readings.findLast(
    (reading) => current.timestampMs - reading.timestampMs >= SHORT_WINDOW_MS,
  );
  const longSpeedMps = getMeanSpeedMps(oldest, current);
  const shortSpeedMps = getMeanSpeedMps(shortStart ?? oldest, current);
  const noiseScale = Math.max(noiseM, MIN_SCALED_NOISE_M) / NORMAL_NOISE_M;
  const speedScale = NORMAL_SPEED_MPS / Math.max(longSpeedMps, MIN_SCALED_SPEED_MPS);
  const differenceMps = Math.abs(shortSpeedMps - longSpeedMps) / Math.sqrt(noiseScale * speedScale);
  const weight = getFraction(NOISE_DIFFERENCE_MPS, REAL_DIFFERENCE_MPS, differenceMps);
  return interpolate(longSpeedMps, shortSpeedMps, weight);
}

function getMeanSpeedMps(from: OdometerReading, to: OdometerReading): number {
  return (to.distanceM - from.distanceM) / getDurationSec(from.timestampMs, to.timestampMs);
}
