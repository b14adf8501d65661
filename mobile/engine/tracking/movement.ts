import { z } from 'zod';

import type { Vector } from '../../lib/geo';
import { getDurationSec } from '../../lib/units';
import { createGait, gaitSchema, stopGait, updateGait } from './gait';
import { advanceOdometer, createOdometer, odometerSchema } from './odometer';
import type { Fix } from './sampleFilter';
import { EMPTY_SPEED_HISTORY, estimateSpeedMps, recordSpeed, speedHistorySchema } from './speed';
import { advanceStopAnchor, hasDeparted, isStationary, isStationaryGap } from './stops';
import {
  appendTrackPoint,
  createTrack,
  extrapolateTrack,
  SIGNAL_TIMEOUT_MS,
  type Track,
  type TrackPoint,
  trackPointSchema,
  trackSchema,
  truncateTrack,
} from './track';

/** How the runner moves, from GPS alone: it knows nothing of the course or the Pause button. */
export const movementSchema = z.object({
  track: trackSchema,
  odometer: odometerSchema,
  /** The odometer's distance at each point of `track`, while the runner is moving. */
  trackDistancesM: z.array(z.number()),
  /** Trails a stopped runner, as `advanceStopAnchor` describes; null while moving. */
  stopAnchor: trackPointSchema.nullable().default(null),
  /** When the runner last stopped or departed. */
  changedAtMs: z.number(),
  speedHistory: speedHistorySchema,
  gait: gaitSchema,
});
type Movement = z.infer<typeof movementSchema>;

export function createMovement(timestampMs: number): Movement {
  return {
    track: createTrack(),
    odometer: createOdometer(0, null),
    trackDistancesM: [],
    stopAnchor: null,
    changedAtMs: timestampMs,
    speedHistory: EMPTY_SPEED_HISTORY,
    gait: createGait(timestampMs),
  };
}

/** `step` is the displacement since the previous fix, or null if that is not known. */
export function updateMovement(movement: Movement, fix: Fix, step: Vector | null): Movement {
  const { points } = movement.track;
  const previous = points[points.length - 1];
  const point = locateFix(movement.track, fix.timestampMs, step);
  const track = appendTrackPoint(movement.track, point);

  if (previous && point.timestampMs - previous.timestampMs > SIGNAL_TIMEOUT_MS) {
    const afterGap = { ...movement, speedHistory: EMPTY_SPEED_HISTORY };
    if (!movement.stopAnchor) return advanceMovement(afterGap, truncateTrack(track), fix);
    if (isStationaryGap(previous, point)) {
      return { ...movement, track: truncateTrack(track), stopAnchor: point };
    }
    return advanceMovement(endStop(afterGap, previous.timestampMs), truncateTrack(track), fix);
  }
  if (!movement.stopAnchor) {
    const advanced = advanceMovement(movement, track, fix);
    return isStationary(track) ? beginStop(advanced) : advanced;
  }
  const stopAnchor = advanceStopAnchor(track, movement.stopAnchor);
  if (!hasDeparted(track, stopAnchor)) return { ...movement, track, stopAnchor };
  return advanceMovement(endStop(movement, stopAnchor.timestampMs), truncateTrack(track), fix);
}

/** Treats the runner as moving from `timestampMs`, with a new grace period. */
export function endStop(movement: Movement, timestampMs: number): Movement {
  return {
    ...movement,
    track: truncateTrack(movement.track),
    trackDistancesM: [movement.odometer.distanceM],
    stopAnchor: null,
    changedAtMs: timestampMs,
  };
}

export function getCurrentSpeedMps({ track, odometer, speedHistory }: Movement): number | null {
  const newest = track.points[track.points.length - 1];
  if (!newest) return null;
  const reading = { timestampMs: newest.timestampMs, distanceM: odometer.distanceM };
  return estimateSpeedMps(speedHistory, reading, track.noiseM);
}

function locateFix(track: Track, timestampMs: number, step: Vector | null): TrackPoint {
  const previous = track.points[track.points.length - 1];
  if (!previous) return { x: 0, y: 0, timestampMs };
  if (!step) return extrapolateTrack(track, timestampMs);
  return { x: previous.x + step.x, y: previous.y + step.y, timestampMs };
}

function advanceMovement(movement: Movement, track: Track, fix: Fix): Movement {
  const { timestampMs } = fix;
  const { points } = track;
  const odometer = advanceOdometer(movement.odometer, track);
  const { distanceM } = odometer;
  const trackDistancesM = [...movement.trackDistancesM, distanceM];
  while (trackDistancesM.length > points.length) trackDistancesM.shift();
  const speedHistory = recordSpeed(movement.speedHistory, { timestampMs, distanceM }, fix.speedMps);

  let { gait } = movement;
  if (points.length > 1) {
    const spanSec = getDurationSec(points[0]!.timestampMs, timestampMs);
    const speedMps = fix.speedMps ?? (distanceM - trackDistancesM[0]!) / spanSec;
    gait = updateGait(gait, speedMps, timestampMs);
  }
  const { changedAtMs } = movement;
  return { track, odometer, trackDistancesM, stopAnchor: null, changedAtMs, speedHistory, gait };
}

/** Dates the stop to the start of the grace period, and removes the drift measured since. */
function beginStop(movement: Movement): Movement {
  const { points } = movement.track;
  const { x, y, timestampMs } = points[0]!;
  return {
    track: movement.track,
    odometer: createOdometer(movement.trackDistancesM[0]!, { x, y }),
    trackDistancesM: [],
    stopAnchor: points[points.length - 1]!,
    changedAtMs: timestampMs,
    speedHistory: EMPTY_SPEED_HISTORY,
    gait: stopGait(movement.gait, timestampMs),
  };
}
