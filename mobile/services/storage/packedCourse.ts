import { z } from 'zod';

import type { Course } from '../../api/types.gen';
import { zCourse, zCoursePoint } from '../../api/zod.gen';

const conditionsSchema = zCoursePoint.pick({ surface: true, shadePct: true, windExposure: true });

type PointRow = [
  lat: number,
  lon: number,
  distM: number,
  eleM: number | null,
  conditionIndex: number,
];
type ElevationRow = [distM: number, eleM: number];

function isPointRow(row: unknown): row is PointRow {
  return Array.isArray(row) && [row[0], row[1], row[2], row[3] ?? 0, row[4]].every(Number.isFinite);
}

function isElevationRow(row: unknown): row is ElevationRow {
  return Array.isArray(row) && Number.isFinite(row[0]) && Number.isFinite(row[1]);
}

/** With `z.tuple`, validating a marathon's rows would take a quarter of the time of a restore. */
function createTableSchema<Row>(isRow: (row: unknown) => row is Row): z.ZodType<Row[]> {
  return z.custom<Row[]>((rows) => Array.isArray(rows) && rows.every(isRow));
}

const packedFieldsSchema = zCourse.extend({
  /** Each distinct combination once. */
  conditions: z.array(conditionsSchema),
  points: createTableSchema(isPointRow),
  elevation: createTableSchema(isElevationRow),
});

type PackedCourse = z.infer<typeof packedFieldsSchema>;

/** Replaces the long lists of objects with tuples, which take a fraction of the storage. */
export function packCourse(course: Course): PackedCourse {
  const conditions: PackedCourse['conditions'] = [];
  const conditionIndexes = new Map<string, number>();

  function getConditionIndex(condition: z.infer<typeof conditionsSchema>): number {
    const key = JSON.stringify(condition);
    const index = conditionIndexes.get(key) ?? conditions.push(condition) - 1;
    conditionIndexes.set(key, index);
    return index;
  }

  return {
    ...course,
    points: course.points.map(({ lat, lon, distM, eleM, surface, shadePct, windExposure }) => [
      lat,
      lon,
      distM,
      eleM,
      getConditionIndex({ surface, shadePct, windExposure }),
    ]),
    elevation: course.elevation.map(({ distM, eleM }) => [distM, eleM]),
    conditions,
  };
}

function unpackCourse({ conditions, points, elevation, ...fields }: PackedCourse): Course {
  return {
    ...fields,
    points: points.map(([lat, lon, distM, eleM, conditionIndex], seq) => ({
      raceId: fields.raceId,
      seq,
      lat,
      lon,
      distM,
      eleM,
      ...conditions[conditionIndex],
    })),
    elevation: elevation.map(([distM, eleM]) => ({ distM, eleM })),
  };
}

/** Validates the output of `packCourse` and returns the original course. */
export const packedCourseSchema = packedFieldsSchema.transform(unpackCourse);
