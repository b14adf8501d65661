import type { Course, CoursePoint } from '../../../api/types.gen';
import { getSum } from '../../../lib/math';
import { getPois } from '../courseFacts';

const MAX_CROWD_LEVEL = 3;
const WIND_INTENSITIES = { low: 0, med: 0.5, high: 1 } as const;

/** A stretch of the course over which a layer has one value. */
export interface Segment<Value = number> {
  startDistM: number;
  lengthM: number;
  value: Value;
}

interface Condition {
  layer: 'crowds' | 'surface' | 'shade' | 'wind';
  description: string;
  /** Intensity from 0 to 1 along the course; empty where only a note is known. */
  segments: Segment[];
}

function buildSegments<Item extends { distM: number }, Value>(
  items: Item[],
  distanceM: number,
  getValue: (item: Item) => Value | undefined,
): Segment<Value>[] {
  const changes = items
    .map((item) => ({ startDistM: item.distM, value: getValue(item) }))
    .filter(({ value }, index, all) => index === 0 || value !== all[index - 1]?.value);
  return changes.flatMap(({ startDistM, value }, index) => {
    const lengthM = (changes[index + 1]?.startDistM ?? distanceM) - startDistM;
    return value === undefined ? [] : [{ startDistM, lengthM, value }];
  });
}

function describeCoverage(prefix: string, segments: Segment[], distanceM: number): string {
  if (segments.length === 0) return '';
  const lengthM = getSum(
    segments.filter(({ value }) => value >= 0.5).map((segment) => segment.lengthM),
  );
  return `${prefix} for ${Math.round((100 * lengthM) / distanceM)}% of the course`;
}

function describeSurfaces(points: CoursePoint[]): string {
  const surfaces = [...new Set(points.flatMap(({ surface }) => surface ?? []))];
  return surfaces.length > 0 ? `Runs on ${surfaces.join(', ')}` : '';
}

/** The layers that the course has data for. A source's own note is preferred to a derived one. */
export function getConditions(course: Course): Condition[] {
  const { points, distanceM, notes } = course;
  const crowds = buildSegments(
    getPois(course, 'crowd'),
    distanceM,
    ({ crowdLevel = 0 }) => crowdLevel / MAX_CROWD_LEVEL,
  );
  const shade = buildSegments(points, distanceM, ({ shadePct }) => shadePct && shadePct / 100);
  const wind = buildSegments(
    points,
    distanceM,
    ({ windExposure }) => windExposure && WIND_INTENSITIES[windExposure],
  );
  const conditions: Condition[] = [
    { layer: 'crowds', segments: crowds, description: describeCoverage('Loud', crowds, distanceM) },
    {
      layer: 'shade',
      segments: shade,
      description: describeCoverage('Mostly shaded', shade, distanceM),
    },
    { layer: 'wind', segments: wind, description: describeCoverage('Exposed', wind, distanceM) },
    { layer: 'surface', segments: [], description: describeSurfaces(points) },
  ];
  return conditions
    .map((condition) => ({
      ...condition,
      description: notes[condition.layer] ?? condition.description,
    }))
    .filter(({ description }) => description !== '');
}
