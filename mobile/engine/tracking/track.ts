import { z } from 'zod';

import { getDirection, getPlanarDistanceM, projectOntoSegment, type Vector } from '../../lib/geo';
import { interpolate } from '../../lib/math';
import { getDurationSec } from '../../lib/units';

const GRACE_PERIOD_MS = 10_000;
const GRACE_PERIOD_PER_NOISE_MS = 4000;
export const MAX_GRACE_PERIOD_MS = 25_000;
/** A longer interval between fixes is a signal gap. */
export const SIGNAL_TIMEOUT_MS = 20_000;
const INITIAL_NOISE_M = 0.3;
const HEAVY_NOISE_M = 2;
const NOISE_SMOOTHING = 0.1;
const HEADING_BASELINE_M = 10;
const HEADING_BASELINE_PER_NOISE_M = 10;

export const vectorSchema = z.object({ x: z.number(), y: z.number() });

const trackPointSchema = vectorSchema.extend({ timestampMs: z.number() });
export type TrackPoint = z.infer<typeof trackPointSchema>;

export const trackSchema = z.object({
  /** The fixes of the last grace period and the one before, in meters, oldest first. */
  points: z.array(trackPointSchema),
  /** The mean sideways jitter of a fix. Phones and recordings rarely report it truthfully. */
  noiseM: z.number(),
});
export type Track = z.infer<typeof trackSchema>;

export function createTrack(): Track {
  return { points: [], noiseM: INITIAL_NOISE_M };
}

export function isNoisy({ noiseM }: Track): boolean {
  return noiseM > HEAVY_NOISE_M;
}

/** With more noise it takes longer to tell standing from moving. */
export function getGracePeriodMs(noiseM: number): number {
  return Math.min(GRACE_PERIOD_MS + GRACE_PERIOD_PER_NOISE_MS * noiseM, MAX_GRACE_PERIOD_MS);
}

export function appendTrackPoint(track: Track, point: TrackPoint): Track {
  const points = track.points.concat(point);
  const noiseM = interpolate(track.noiseM, measureJitterM(points) ?? track.noiseM, NOISE_SMOOTHING);
  const windowStartMs = point.timestampMs - getGracePeriodMs(noiseM);
  while (points.length > 2 && points[1]!.timestampMs < windowStartMs) points.shift();
  return { points, noiseM };
}

/** Keeps only the newest point. */
export function truncateTrack(track: Track): Track {
  return { ...track, points: track.points.slice(-1) };
}

export function getSpeedMps(from: TrackPoint, to: TrackPoint): number {
  const durationSec = getDurationSec(from.timestampMs, to.timestampMs);
  return durationSec > 0 ? getPlanarDistanceM(from, to) / durationSec : 0;
}

/** The direction of travel, or null if the movement is too small to tell from noise. */
export function getHeading({ points, noiseM }: Track): Vector | null {
  const newest = points[points.length - 1]!;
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

/** How far the second newest fix lies from the line between its neighbors, per second. */
function measureJitterM(points: readonly TrackPoint[]): number | null {
  const count = points.length;
  if (count < 3) return null;
  const before = points[count - 3]!;
  const after = points[count - 1]!;
  const intervalSec = getDurationSec(before.timestampMs, after.timestampMs) / 2;
  return projectOntoSegment(points[count - 2]!, before, after).offsetM / Math.max(intervalSec, 1);
}
