import { z } from 'zod';

import type { Course } from '../../api/types.gen';
import { zCourse, zCoursePoint } from '../../api/zod.gen';

const conditionsSchema = zCoursePoint.pick({ surface: true, shadePct: true, windExposure: true });

const packedFieldsSchema = zCourse.extend({
  /** Each distinct combination once. */
  conditions: z.array(conditionsSchema),
  /** lat, lon, distM, eleM and an index into `conditions`. */
  points: z.array(z.tuple([z.number(), z.number(), z.number(), z.number().nullable(), z.number()])),
  /** distM and eleM. */
  elevation: z.array(z.tuple([z.number(), z.number()])),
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
