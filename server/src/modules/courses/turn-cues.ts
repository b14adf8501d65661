import { findPasses } from './polyline.js';
import type { Waypoint } from './readers/types.js';
import type { RoutePoint } from './route.js';
import type { TurnCue } from './turns.js';

const MAX_CUE_COUNT = 2000;
const MAX_CUE_OFFSET_M = 30;
const NAMED_TURN_CUE = /\b(left|right)\b[^;]{0,20}? onto ([\p{L}\d .'’-]{2,60})(?=[;,/(]|$)/iu;

/** Reads street names from waypoints such as "Turn left onto Elm Street". */
export function findTurnCues(points: readonly RoutePoint[], waypoints: Waypoint[]): TurnCue[] {
  const cues = waypoints.flatMap((waypoint) => {
    // The description comes first because devices truncate names to ten characters.
    const [, side, street] = NAMED_TURN_CUE.exec(`${waypoint.description}; ${waypoint.name}`) ?? [];
    return side && street ? { waypoint, side, street: street.trim() } : [];
  });
  return cues.slice(0, MAX_CUE_COUNT).flatMap(({ waypoint, side, street }) => {
    const direction = side.toLowerCase() === 'left' ? 'left' : 'right';
    const passes = findPasses(points, waypoint, MAX_CUE_OFFSET_M);
    return passes.map(({ distM }): TurnCue => ({ distM, direction, street }));
  });
}
