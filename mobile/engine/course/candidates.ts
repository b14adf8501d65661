import type { LatLon } from '../../api/types.gen';
import {
  createLocalProjection,
  getDirection,
  getDotProduct,
  projectOntoSegment,
  type Vector,
} from '../../lib/geo';
import { clamp, interpolate } from '../../lib/math';
import { findIndexAfter, type RoutePoint } from './lookup';

/** GPS error, road width and the route's own error together. */
const OFFSET_SIGMA_M = 15;
/** The window is this many standard deviations of the expected distance wide. */
const WINDOW_SIGMA_COUNT = 4;
/** Without a heading, the expected distance decides between two legs. */
const NO_HEADING_WINDOW_SIGMA_COUNT = 8;
/** Above the cost of any distance within the window, so that heading decides between two legs. */
const OPPOSITE_HEADING_COST = 20;

interface CandidateQuery {
  position: LatLon;
  /** A unit vector, or null if unknown. */
  heading: Vector | null;
  expectedDistM: number;
  minDistM: number;
  maxDistM: number;
  maxOffsetM: number;
}

export interface Candidate {
  distM: number;
  /** The cosine of the angle between the heading and the route; null without a heading. */
  alignment: number | null;
}

/** The point of the route's window that best fits the position, heading and expected distance. */
export function findBestCandidate(
  route: readonly RoutePoint[],
  query: CandidateQuery,
): Candidate | null {
  const { heading, expectedDistM, minDistM, maxDistM, maxOffsetM } = query;
  const project = createLocalProjection(query.position);
  const position = project(query.position);
  const sigmaCount = heading ? WINDOW_SIGMA_COUNT : NO_HEADING_WINDOW_SIGMA_COUNT;
  const distanceSigmaM = (maxDistM - minDistM) / sigmaCount;
  const firstIndex = clamp(findIndexAfter(route, minDistM), 1, route.length - 1);

  let best: Candidate | null = null;
  let bestCost = Infinity;
  let end = project(route[firstIndex - 1]!);
  for (let index = firstIndex; index < route.length; index++) {
    const startPoint = route[index - 1]!;
    const endPoint = route[index]!;
    if (startPoint.distM > maxDistM) break;
    const start = end;
    end = project(endPoint);
    const { fraction, offsetM } = projectOntoSegment(position, start, end);
    const offsetCost = (offsetM / OFFSET_SIGMA_M) ** 2;
    if (offsetM > maxOffsetM || offsetCost >= bestCost) continue;

    const distM = interpolate(startPoint.distM, endPoint.distM, fraction);
    const alignment = heading && getDotProduct(heading, getDirection(start, end));
    const cost =
      offsetCost +
      ((distM - expectedDistM) / distanceSigmaM) ** 2 +
      (OPPOSITE_HEADING_COST * (1 - (alignment ?? 1))) / 2;
    if (cost < bestCost) {
      best = { distM, alignment };
      bestCost = cost;
    }
  }
  return best;
}
