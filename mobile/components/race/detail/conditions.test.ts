import { buildCourse } from '../../../test/fixtures/courses';
import { getConditions } from './conditions';

it('returns nothing for a course without these layers', () => {
  expect(getConditions(buildCourse())).toEqual([]);
});

it('applies a crowd level until the next one', () => {
  const course = buildCourse({
    pois: [
      { kind: 'crowd', distM: 0, crowdLevel: 0 },
      { kind: 'crowd', distM: 7000, crowdLevel: 3 },
    ],
  });

  expect(getConditions(course)).toMatchObject([
    { layer: 'crowds', description: 'Loud for 30% of the course' },
  ]);
});

it('merges consecutive points of equal shade into segments', () => {
  const course = buildCourse();
  const points = course.points.map((point) => ({
    ...point,
    shadePct: point.distM < 4000 ? 80 : 0,
  }));

  expect(getConditions({ ...course, points })[0].segments).toEqual([
    { startDistM: 0, lengthM: 4000, value: 0.8 },
    { startDistM: 4000, lengthM: 6000, value: 0 },
  ]);
});
