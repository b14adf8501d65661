import type { LatLon } from '../../api/types.gen';
import {
  createLocalProjection,
  getDirection,
  getDotProduct,
  getPlanarDistanceM,
  type Vector,
} from '../../lib/geo';
import { interpolate } from '../../lib/math';
import { findIndexAfter, type RoutePoint } from './lookup';

/** GPS error, road width and the route's own error together. */
const OFFSET_SIGMA_M = 15;
/** Keeps noise from deciding between two adjacent legs. */
const OFFSET_SIGMA_PER_NOISE_M = 14;
const MAX_OFFSET_M = 55;
const MAX_OFFSET_PER_NOISE_M = 12;
/** The window is this many standard deviations of the expected distance wide. */
const WINDOW_SIGMA_COUNT = 4;
/** Without a heading, the expected distance decides between two legs. */
const NO_HEADING_WINDOW_SIGMA_COUNT = 8;
/** Above the cost of any distance within the window, so that heading decides between two legs. */
const OPPOSITE_HEADING_COST = 20;
/** An unreliable heading decides only between legs at nearly the expected distance. */
const UNRELIABLE_HEADING_COST = 10;

interface RouteSegment {
  start: Vector;
  direction: Vector;
  lengthM: number;
  /** The course distances of its ends, which are scaled to the certified length. */
  distM: number;
  endDistM: number;
}

/** A route in one plane. Far from the start its scale is slightly off, which only offsets inherit. */
export interface PlanarRoute {
  project: (position: LatLon) => Vector;
  segments: readonly RouteSegment[];
}

interface CandidateQuery {
  position: LatLon;
  /** A unit vector, or null if unknown. */
  heading: Vector | null;
  /** The match is confirmed, but noise is heavy and the heading unreliable. */
  isLegKnownInNoise: boolean;
  noiseM: number;
  expectedDistM: number;
  minDistM: number;
  maxDistM: number;
}

export interface Candidate {
  distM: number;
  /** The cosine of the angle between the heading and the route; null without a heading. */
  alignment: number | null;
}

export function buildPlanarRoute(points: readonly RoutePoint[]): PlanarRoute {
  const project = createLocalProjection(points[0]!);
  const vertices = points.map(project);
  const segments = vertices.slice(1).map((end, index) => ({
    start: vertices[index]!,
    direction: getDirection(vertices[index]!, end),
    lengthM: getPlanarDistanceM(vertices[index]!, end),
    distM: points[index]!.distM,
    endDistM: points[index + 1]!.distM,
  }));
  return { project, segments: segments.filter(({ lengthM }) => lengthM > 0) };
}

/** The point of the route's window that best fits the position, heading and expected distance. */
export function findBestCandidate(
  { project, segments }: PlanarRoute,
  query: CandidateQuery,
): Candidate | null {
  const { heading, isLegKnownInNoise, noiseM, expectedDistM, minDistM, maxDistM } = query;
  const { x, y } = project(query.position);
  const headingCost = isLegKnownInNoise ? UNRELIABLE_HEADING_COST : OPPOSITE_HEADING_COST;
  // On a known leg, a wide sigma would let the expected distance drag a standing runner forward.
  const noiseSigmaM = isLegKnownInNoise ? 0 : OFFSET_SIGMA_PER_NOISE_M * noiseM;
  const offsetVariance = (OFFSET_SIGMA_M + noiseSigmaM) ** 2;
  const maxOffsetCost = (MAX_OFFSET_M + MAX_OFFSET_PER_NOISE_M * noiseM) ** 2 / offsetVariance;
  const sigmaCount =
    heading || isLegKnownInNoise ? WINDOW_SIGMA_COUNT : NO_HEADING_WINDOW_SIGMA_COUNT;
  const distanceSigmaM = (maxDistM - minDistM) / sigmaCount;
  const firstIndex = Math.max(findIndexAfter(segments, minDistM) - 1, 0);

  let best: Candidate | null = null;
  let bestCost = Infinity;
  for (let index = firstIndex; index < segments.length; index++) {
    const segment = segments[index]!;
    if (segment.distM > maxDistM) break;
    const { start, direction, lengthM } = segment;
    const eastM = x - start.x;
    const northM = y - start.y;
    const alongM = eastM * direction.x + northM * direction.y;
    const acrossM = eastM * direction.y - northM * direction.x;
    const beyondM = alongM < 0 ? alongM : Math.max(alongM - lengthM, 0);
    const offsetCost = (acrossM * acrossM + beyondM * beyondM) / offsetVariance;
    if (offsetCost > maxOffsetCost || offsetCost >= bestCost) continue;

    const distM = interpolate(segment.distM, segment.endDistM, (alongM - beyondM) / lengthM);
    const alignment = heading && getDotProduct(heading, direction);
    // The cube keeps a heading across the route from favoring either leg.
    const cost =
      offsetCost +
      ((distM - expectedDistM) / distanceSigmaM) ** 2 +
      (headingCost * (1 - (alignment ?? 1) ** 3)) / 2;
    if (cost < bestCost) {
      best = { distM, alignment };
      bestCost = cost;
    }
  }
  return best;
}
