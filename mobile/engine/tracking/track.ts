import { z } from 'zod';

import { getCrossProduct, getDirection, getPlanarDistanceM, type Vector } from '../../lib/geo';
import { interpolate } from '../../lib/math';
import { getDurationSec, MS_PER_SEC } from '../../lib/units';

const GRACE_PERIOD_MS = 10_000;
const GRACE_PERIOD_PER_NOISE_MS = 4000;
export const MAX_GRACE_PERIOD_MS = 25_000;
/** A longer interval between fixes is a signal gap. */
export const SIGNAL_TIMEOUT_MS = 20_000;
const INITIAL_NOISE_M = 0.3;
const HEAVY_NOISE_M = 1;
const NOISE_SMOOTHING = 0.1;
const HEADING_BASELINE_M = 10;
const HEADING_BASELINE_PER_NOISE_M = 14;
/** After a gap or a stop, the noise must be measured again before a heading can be trusted. */
const MIN_HEADING_TRACK_MS = 9000;

export const vectorSchema = z.object({ x: z.number(), y: z.number() });

export const trackPointSchema = vectorSchema.extend({ timestampMs: z.number() });
export type TrackPoint = z.infer<typeof trackPointSchema>;

export const trackSchema = z.object({
  /** The fixes of the last grace period and the one before, in meters, oldest first. */
  points: z.array(trackPointSchema),
  /** The mean sideways jitter of a fix. Phones and recordings rarely report it truthfully. */
  noiseM: z.number(),
  /** The sideways offset of the fix before the newest, if it has two neighbors. */
  sidewaysOffsetM: z.number().nullable().default(null),
});
export type Track = z.infer<typeof trackSchema>;

export function createTrack(): Track {
  return { points: [], noiseM: INITIAL_NOISE_M, sidewaysOffsetM: null };
}

export function isNoisy({ noiseM }: Track): boolean {
  return noiseM > HEAVY_NOISE_M;
}

/** With more noise it takes longer to tell standing from moving. */
export function getGracePeriodMs(noiseM: number): number {
  return Math.min(GRACE_PERIOD_MS + GRACE_PERIOD_PER_NOISE_MS * noiseM, MAX_GRACE_PERIOD_MS);
}

export function appendTrackPoint(track: Track, point: TrackPoint): Track {
  const points = [...track.points, point];
  const sidewaysOffsetM = points.length >= 3 ? getSidewaysOffsetM(points, points.length - 2) : null;
  const noiseM = updateNoiseM(track, sidewaysOffsetM);
  const windowStartMs = point.timestampMs - getGracePeriodMs(noiseM);
  while (points.length > 2 && points[1]!.timestampMs < windowStartMs) points.shift();
  return { points, noiseM, sidewaysOffsetM };
}

/** Keeps only the newest point. */
export function truncateTrack(track: Track): Track {
  return { ...track, points: track.points.slice(-1), sidewaysOffsetM: null };
}

export function getSpeedMps(from: TrackPoint, to: TrackPoint): number {
  const durationSec = getDurationSec(from.timestampMs, to.timestampMs);
  return durationSec > 0 ? getPlanarDistanceM(from, to) / durationSec : 0;
}

/** The direction of travel, or null if the movement is too small to tell from noise. */
export function getHeading({ points, noiseM }: Track): Vector | null {
  const newest = points[points.length - 1]!;
  if (newest.timestampMs - points[0]!.timestampMs < MIN_HEADING_TRACK_MS) return null;
  const baselineM = HEADING_BASELINE_M + HEADING_BASELINE_PER_NOISE_M * noiseM;
  for (let index = points.length - 2; index >= 0; index--) {
    const point = points[index]!;
    if (getPlanarDistanceM(point, newest) >= baselineM) return getDirection(point, newest);
  }
  return null;
}

/** The position at `timestampMs` if the track's mean velocity holds. */
export function extrapolateTrack({ points }: Track, timestampMs: number): TrackPoint {
  const oldest = points[0]!;
  const newest = points[points.length - 1]!;
  const spanMs = newest.timestampMs - oldest.timestampMs;
  const fraction = spanMs > 0 ? (timestampMs - oldest.timestampMs) / spanMs : 0;
  return {
    x: interpolate(oldest.x, newest.x, fraction),
    y: interpolate(oldest.y, newest.y, fraction),
    timestampMs,
  };
}

/**
 * Jitter is the change between the latest two sideways offsets, in which a steady bend cancels. For
 * a random walk that change is √3 times one offset.
 */
function updateNoiseM({ noiseM, points, sidewaysOffsetM }: Track, offsetM: number | null): number {
  if (offsetM === null || sidewaysOffsetM === null || points.length < 3) return noiseM;
  return interpolate(noiseM, Math.abs(offsetM - sidewaysOffsetM) / Math.sqrt(3), NOISE_SMOOTHING);
}

/**
 * The signed offset of a fix from the line between its neighbors, scaled to fixes 1 s apart. Over a
 * few seconds GPS error is a random walk, which grows with the square root of the interval.
 */
function getSidewaysOffsetM(points: readonly TrackPoint[], index: number): number {
  const before = points[index - 1]!;
  const point = points[index]!;
  const after = points[index + 1]!;
  const step = { x: point.x - before.x, y: point.y - before.y };
  const beforeMs = point.timestampMs - before.timestampMs;
  const afterMs = after.timestampMs - point.timestampMs;
  const harmonicMeanSec = (2 * beforeMs * afterMs) / (beforeMs + afterMs) / MS_PER_SEC;
  return getCrossProduct(step, getDirection(before, after)) / Math.sqrt(harmonicMeanSec);
}
