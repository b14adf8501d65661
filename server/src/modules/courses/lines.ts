import type { LatLon } from '../../http/fields.js';
import {
  findStandardDistanceM,
  matchesCertifiedDistance,
  MIN_RACE_DISTANCE_M,
} from './distances.js';
import {
  addDistances,
  findPasses,
  getDistanceM,
  getPositionAt,
  measureLengthM,
} from './polyline.js';
import type { Line, LinePosition } from './readers/types.js';
import { RouteFileError } from './route-file-error.js';
import { findMinBy, getClamped } from './series.js';

const MAX_LINE_COUNT = 200;
const MAX_CANDIDATE_COUNT = 12;
const MAX_CHAIN_START_COUNT = 6;
const MAX_NAME_LENGTH = 80;
const MAX_JOIN_GAP_M = 100;
/** A second half can branch off a first half that continues to its own finish line. */
const MAX_JOIN_OVERRUN_M = 1000;
const MIN_OUTLIER_JUMP_M = 200;
/** A recording's outlier is a jump this many times longer than the steps around it. */
const MIN_OUTLIER_RATIO = 10;
const DUPLICATE_CHECK_COUNT = 10;
const DUPLICATE_TOLERANCE_M = 150;

export interface CandidateLine extends Line {
  /** The 1-based numbers of its lines in the file: "2", or "2-1" from line 2 to line 1. */
  id: string;
  lengthM: number;
}

function assertValidCoordinates({ lat, lon }: LatLon): void {
  if (Math.abs(lat) > 90 || Math.abs(lon) > 180) {
    throw new RouteFileError(
      `This file has a point at latitude ${lat}, longitude ${lon}. Its coordinates are swapped or not in degrees.`,
    );
  }
}

function isOutlier(positions: LinePosition[], index: number): boolean {
  const jumpM = getDistanceM(getClamped(positions, index - 1), getClamped(positions, index));
  if (jumpM < MIN_OUTLIER_JUMP_M || index < 2 || index >= positions.length - 2) return false;
  const getStepM = (from: number, to: number): number =>
    getDistanceM(getClamped(positions, index + from), getClamped(positions, index + to));
  return jumpM > MIN_OUTLIER_RATIO * Math.max(getStepM(-3, -1), getStepM(-1, 1), getStepM(1, 3));
}

function createCandidate({ name, positions }: Line, index: number): CandidateLine {
  positions.forEach(assertValidCoordinates);
  // Devices write 0, 0 while they have no fix.
  const fixes = positions.filter(({ lat, lon }) => lat !== 0 || lon !== 0);
  const inliers = fixes.filter((_, fixIndex) => !isOutlier(fixes, fixIndex));
  return {
    id: String(index + 1),
    name: name.slice(0, MAX_NAME_LENGTH),
    positions: inliers,
    lengthM: measureLengthM(inliers),
  };
}

interface Join {
  next: CandidateLine;
  /** The positions of the preceding line up to the junction. */
  positions: LinePosition[];
}

function listJoins(line: CandidateLine, lines: CandidateLine[]): Join[] {
  const points = addDistances(line.positions);
  const end = getClamped(points, Infinity);
  const getGapM = (next: Line): number => getDistanceM(end, getClamped(next.positions, 0));
  return lines
    .filter((next) => next !== line && getGapM(next) <= MAX_JOIN_OVERRUN_M)
    .sort((a, b) => getGapM(a) - getGapM(b))
    .flatMap((next) => {
      const junction = findPasses(points, getClamped(next.positions, 0), MAX_JOIN_GAP_M).at(-1);
      const minDistM = Math.max(line.lengthM - MAX_JOIN_OVERRUN_M, line.lengthM / 2);
      if (!junction || junction.distM < minDistM) return [];
      const keptCount = points.findLastIndex(({ distM }) => distM <= junction.distM + 1) + 1;
      return [{ next, positions: line.positions.slice(0, keptCount) }];
    });
}

/** Returns the first line joined to one, two and more of the lines that continue it. */
function listChains(first: CandidateLine, joins: Map<CandidateLine, Join[]>): CandidateLine[] {
  const chains: CandidateLine[] = [];
  const visited = new Set([first]);
  let leadingPositions: LinePosition[] = [];
  let join = joins.get(first)?.[0];
  while (join) {
    const { next } = join;
    visited.add(next);
    leadingPositions = leadingPositions.concat(join.positions);
    const positions = leadingPositions.concat(next.positions);
    const name = [...new Set([first.name, next.name])].filter(Boolean).join(' + ');
    chains.push({
      id: `${first.id}-${next.id}`,
      name,
      positions,
      lengthM: measureLengthM(positions),
    });
    join = joins.get(next)?.find((option) => !visited.has(option.next));
  }
  return chains;
}

function isDuplicate(line: CandidateLine, other: CandidateLine): boolean {
  const points = addDistances(line.positions);
  const otherPoints = addDistances(other.positions);
  return Array.from({ length: DUPLICATE_CHECK_COUNT + 1 }).every((_, index) => {
    const fraction = index / DUPLICATE_CHECK_COUNT;
    const position = getPositionAt(points, line.lengthM * fraction);
    const otherPosition = getPositionAt(otherPoints, other.lengthM * fraction);
    return getDistanceM(position, otherPosition) <= DUPLICATE_TOLERANCE_M;
  });
}

function listJoinedLines(lines: CandidateLine[], distanceM?: number): CandidateLine[] {
  if (lines.length < 2) return [];
  const joins = new Map(lines.map((line) => [line, listJoins(line, lines)]));
  const successors = new Set(lines.map((line) => joins.get(line)?.[0]?.next));
  // A line that continues no other line is the likeliest start; in a loop, every line continues one.
  const firstLines = lines
    .toSorted((a, b) => Number(successors.has(a)) - Number(successors.has(b)))
    .slice(0, MAX_CHAIN_START_COUNT);
  const isPlausible = (chain: CandidateLine, index: number): boolean => {
    if (distanceM !== undefined) return matchesCertifiedDistance(chain.lengthM, distanceM);
    const usesEveryLine = index + 2 === lines.length;
    return usesEveryLine || findStandardDistanceM(chain.lengthM) !== undefined;
  };
  return firstLines.flatMap((line) => listChains(line, joins).findLast(isPlausible) ?? []);
}

function listMatchingLines(lines: CandidateLine[], distanceM: number): CandidateLine[] {
  const getErrorM = (line: CandidateLine): number => Math.abs(line.lengthM - distanceM);
  const singleLines = lines.filter((line) => matchesCertifiedDistance(line.lengthM, distanceM));
  const matches = singleLines.length > 0 ? singleLines : listJoinedLines(lines, distanceM);
  return matches.toSorted((a, b) => getErrorM(a) - getErrorM(b));
}

/**
 * Returns the lines, alone or joined end to start, that could be the course, most likely first.
 * When none could be, returns the longest line, so that the caller can report its length.
 */
export function listCandidateLines(fileLines: Line[], distanceM?: number): CandidateLine[] {
  if (fileLines.length > MAX_LINE_COUNT) {
    throw new RouteFileError(
      `This file has ${fileLines.length} lines; the limit is ${MAX_LINE_COUNT}. Export only the course.`,
    );
  }
  const lines = fileLines.map(createCandidate).filter((line) => line.lengthM > 0);
  const longest = findMinBy(lines, (line) => -line.lengthM);
  if (!longest) throw new RouteFileError('This file has no track or route line.');
  const matches =
    distanceM === undefined
      ? [...lines, ...listJoinedLines(lines)]
          .filter((line) => line.lengthM >= MIN_RACE_DISTANCE_M)
          .sort((a, b) => b.lengthM - a.lengthM)
      : listMatchingLines(lines, distanceM);
  const candidates = matches
    .slice(0, MAX_CANDIDATE_COUNT)
    .filter((line, index) => !matches.slice(0, index).some((other) => isDuplicate(line, other)));
  return candidates.length > 0 ? candidates : [longest];
}
