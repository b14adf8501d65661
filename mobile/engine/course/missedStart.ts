import { z } from 'zod';

import type { LatLon } from '../../api/types.gen';
import { getDistanceM, type Vector } from '../../lib/geo';
import { getDurationSec, MS_PER_SEC } from '../../lib/units';
import { findBestCandidate, type PlanarRoute } from './candidates';
import { MAX_RUNNING_SPEED_MPS } from './matching';
import type { StartCrossing, StartLine } from './startLine';

const START_AREA_RADIUS_M = 1000;
/** With CONFIRMATION_M this is under 1 km, so the real crossing still restarts a warm-up. */
const START_AREA_ENTRY_DIST_M = 500;
const MAX_ENTRY_DIST_M = 5000;
const CONFIRMATION_M = 300;
const FOLLOW_MARGIN_M = 150;
const MIN_SPEED_MPS = 1;
/** Keeps one noisy fix from discarding an entry. */
const PROGRESS_TOLERANCE_M = 15;

const routeEntrySchema = z.object({
  /** The first fix on the route. */
  timestampMs: z.number(),
  distM: z.number(),
  lastDistM: z.number(),
});
type RouteEntry = z.infer<typeof routeEntrySchema>;

export const missedStartSchema = z.object({
  /** The first and the latest fix in the start area. */
  arrivedAtMs: z.number(),
  lastSeenAtMs: z.number(),
  entry: routeEntrySchema.nullable(),
});
type MissedStart = z.infer<typeof missedStartSchema>;

interface Observation extends LatLon {
  timestampMs: number;
  heading: Vector | null;
}

/**
 * Detects a runner who left the start area along the route although no crossing was observed, as
 * after a signal gap or a position jump at the line. `previous` is null until the runner arrives.
 */
export function detectMissedStart(
  previous: MissedStart | null,
  observation: Observation,
  route: PlanarRoute,
  startLine: StartLine,
): { missedStart: MissedStart | null; crossing: StartCrossing | null } {
  const { timestampMs } = observation;
  const isInStartArea = getDistanceM(observation, startLine.position) <= START_AREA_RADIUS_M;
  if (!previous) {
    const arrival = { arrivedAtMs: timestampMs, lastSeenAtMs: timestampMs, entry: null };
    return { missedStart: isInStartArea ? arrival : null, crossing: null };
  }

  const entry = previous.entry
    ? followEntry(previous.entry, observation, route)
    : findEntry(previous.lastSeenAtMs, observation, route);
  const lastSeenAtMs = isInStartArea ? timestampMs : previous.lastSeenAtMs;
  return {
    missedStart: { ...previous, lastSeenAtMs, entry },
    crossing: entry && estimateCrossing(entry, timestampMs, previous.arrivedAtMs),
  };
}

function findDistM(
  observation: Observation,
  route: PlanarRoute,
  expectedDistM: number,
  marginM: number,
): number | undefined {
  return findBestCandidate(route, {
    position: observation,
    heading: observation.heading,
    isLegKnownInNoise: false,
    noiseM: 0,
    expectedDistM,
    minDistM: expectedDistM - marginM,
    maxDistM: expectedDistM + marginM,
  })?.distM;
}

function findEntry(
  lastSeenAtMs: number,
  observation: Observation,
  route: PlanarRoute,
): RouteEntry | null {
  const { timestampMs } = observation;
  const reachM = MAX_RUNNING_SPEED_MPS * getDurationSec(lastSeenAtMs, timestampMs);
  const maxDistM = Math.min(START_AREA_ENTRY_DIST_M + reachM, MAX_ENTRY_DIST_M);
  const distM = findDistM(observation, route, 0, maxDistM);
  return distM ? { timestampMs, distM, lastDistM: distM } : null;
}

/** Returns null once the runner leaves the route or stops advancing along it. */
function followEntry(
  entry: RouteEntry,
  observation: Observation,
  route: PlanarRoute,
): RouteEntry | null {
  const distM = findDistM(observation, route, entry.lastDistM, FOLLOW_MARGIN_M);
  const requiredM = MIN_SPEED_MPS * getDurationSec(entry.timestampMs, observation.timestampMs);
  if (distM === undefined || distM - entry.distM + PROGRESS_TOLERANCE_M < requiredM) return null;
  return { ...entry, lastDistM: distM };
}

/** Dates the start back at the speed measured since the entry. */
function estimateCrossing(
  entry: RouteEntry,
  nowMs: number,
  earliestMs: number,
): StartCrossing | null {
  const coveredM = entry.lastDistM - entry.distM;
  if (coveredM < CONFIRMATION_M) return null;
  const speedMps = coveredM / getDurationSec(entry.timestampMs, nowMs);
  const timestampMs = Math.round(entry.timestampMs - (entry.distM / speedMps) * MS_PER_SEC);
  return { timestampMs: Math.max(timestampMs, earliestMs), distanceM: entry.lastDistM };
}
