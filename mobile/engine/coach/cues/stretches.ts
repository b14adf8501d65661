import type { CoursePoint } from '../../../api/types.gen';

export const MIN_STRETCH_LENGTH_M = 200;

export interface Stretch<Value> {
  value: Value;
  distM: number;
  lengthM: number;
}

/** Splits the course where `getValue` changes, leaving out unknown and very short stretches. */
export function findStretches<Value>(
  points: readonly CoursePoint[],
  getValue: (point: CoursePoint) => Value | undefined,
): Stretch<Value>[] {
  const stretches: Stretch<Value | undefined>[] = [];
  for (const point of points) {
    const value = getValue(point);
    const current = stretches.at(-1);
    if (current) current.lengthM = point.distM - current.distM;
    if (!current || current.value !== value) {
      stretches.push({ value, distM: point.distM, lengthM: 0 });
    }
  }
  return stretches.filter(
    (stretch): stretch is Stretch<Value> =>
      stretch.value !== undefined && stretch.lengthM >= MIN_STRETCH_LENGTH_M,
  );
}
