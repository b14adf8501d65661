import { z } from 'zod';

import type { LatLon } from '../../api/types.gen';
import {
  createLocalProjection,
  getCrossProduct,
  getDirection,
  getDotProduct,
  type Vector,
} from '../../lib/geo';
import { interpolate } from '../../lib/math';
import { getPositionAt, type RoutePoint } from './lookup';

const DIRECTION_BASELINE_M = 40;
const HALF_WIDTH_M = 50;
/** A fix this far past the line still counts as at the line, because a standing fix drifts. */
const LINE_TOLERANCE_M = 5;
const MIN_CONFIRMATION_M = 15;
/** After a longer stretch without fixes, the time of the crossing is unknown. */
const MAX_CONFIRMATION_M = 300;
const MAX_EXTRAPOLATION_MS = 3000;

export interface StartLine {
  position: LatLon;
  direction: Vector;
}

/** The latest fix at or behind the line. `alongM` is negative behind it. */
export const startApproachSchema = z.object({ timestampMs: z.number(), alongM: z.number() });
type StartApproach = z.infer<typeof startApproachSchema>;

export interface StartCrossing {
  timestampMs: number;
  /** The runner's distance past the line at the fix that confirmed the crossing. */
  distanceM: number;
}

export function buildStartLine(route: readonly RoutePoint[]): StartLine {
  const position = getPositionAt(route, 0);
  const project = createLocalProjection(position);
  const ahead = getPositionAt(route, DIRECTION_BASELINE_M);
  return { position, direction: getDirection(project(position), project(ahead)) };
}

export function detectStartCrossing(
  approach: StartApproach | null,
  fix: LatLon & { timestampMs: number },
  line: StartLine,
): { approach: StartApproach | null; crossing: StartCrossing | null } {
  const offset = createLocalProjection(line.position)(fix);
  const alongM = getDotProduct(offset, line.direction);
  if (alongM <= LINE_TOLERANCE_M) {
    const isAligned = Math.abs(getCrossProduct(offset, line.direction)) <= HALF_WIDTH_M;
    return {
      approach: isAligned ? { timestampMs: fix.timestampMs, alongM } : null,
      crossing: null,
    };
  }
  if (!approach || alongM < MIN_CONFIRMATION_M) return { approach, crossing: null };
  if (alongM > MAX_CONFIRMATION_M) return { approach: null, crossing: null };

  const fraction = -approach.alongM / (alongM - approach.alongM);
  const crossingMs = interpolate(approach.timestampMs, fix.timestampMs, fraction);
  const timestampMs = Math.round(Math.max(crossingMs, approach.timestampMs - MAX_EXTRAPOLATION_MS));
  return { approach: null, crossing: { timestampMs, distanceM: alongM } };
}
