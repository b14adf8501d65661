import { z } from 'zod';

import type { Course } from '../../api/types.gen';
import { zCourse, zCoursePoint } from '../../api/zod.gen';
import { readText } from '../data/readTable';

const { shape } = zCourse;

/** Only `points` is required. `sources` is ignored, because the engine does not read it. */
const courseFileSchema = zCourse
  .omit({ sources: true })
  .partial()
  .extend({
    points: z.array(zCoursePoint.extend({ eleM: zCoursePoint.shape.eleM.default(null) })).min(2),
    pois: shape.pois.default([]),
    hills: shape.hills.default([]),
  });

function parseJson(path: string): unknown {
  const text = readText(path);
  try {
    // Null and absent both mean unknown.
    return JSON.parse(text, (_key, value: unknown) => value ?? undefined);
  } catch (cause) {
    throw new Error(`${path}: expected a UTF-8 JSON file; ${(cause as Error).message}`, { cause });
  }
}

/** Reads the output of `course:build`. */
export function readCourse(path: string): Course {
  const { data, error } = courseFileSchema.safeParse(parseJson(path));
  if (!data) {
    const issue = error.issues[0];
    throw new Error(`${path}: ${issue?.path.join('.') || 'course'}: ${issue?.message}`);
  }
  const { points, pois, hills } = data;
  return {
    raceId: 'replay',
    version: 'replay',
    distanceM: points.at(-1)?.distM ?? 0,
    geometry: 'route',
    elevation: points.flatMap(({ distM, eleM }) => (eleM === null ? [] : [{ distM, eleM }])),
    elevationGainM: null,
    historicalSplits: [],
    aidStatus: 'unknown',
    notes: {},
    sources: [],
    ...data,
    pois: pois.sort((a, b) => a.distM - b.distM),
    hills: hills.sort((a, b) => a.startDistM - b.startDistM),
  };
}
