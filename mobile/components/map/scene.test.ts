import { getDistanceM } from '../../lib/geo';
import { buildCourse, buildOutlineCourse, COURSE_ORIGIN } from '../../test/fixtures/courses';
import { buildAidMarkers, buildCourseLines } from './scene';

const hills = [{ startDistM: 4010, endDistM: 4990, avgGradePct: 5 }];

function getEndDistancesM(lines, id) {
  const { coordinates } = lines.find((line) => line.id === id);
  return [coordinates[0], coordinates.at(-1)].map((end) =>
    Math.round(getDistanceM(COURSE_ORIGIN, end)),
  );
}

it('draws the hardest climb between its exact ends', () => {
  expect(getEndDistancesM(buildCourseLines(buildCourse({ hills })), 'climb')).toEqual([4010, 4990]);
});

it('draws the covered part up to the runner', () => {
  expect(getEndDistancesM(buildCourseLines(buildCourse(), 1234), 'covered')).toEqual([0, 1234]);
});

it('draws an outline as one dashed line', () => {
  expect(buildCourseLines(buildOutlineCourse({ hills }))).toMatchObject([{ isDashed: true }]);
});

it('places no aid marker on an outline', () => {
  expect(buildAidMarkers(buildOutlineCourse({ pois: [{ kind: 'water', distM: 3000 }] }))).toEqual(
    [],
  );
});
