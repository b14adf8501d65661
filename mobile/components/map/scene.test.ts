import { getDistanceM } from '../../lib/geo';
import { buildCourse, buildOutlineCourse, COURSE_ORIGIN } from '../../test/fixtures/courses';
import { buildAidMarkers, buildCourseLines, buildDistanceMarkers } from './scene';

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

it('starts the covered part at the start of a section', () => {
  const lines = buildCourseLines(buildCourse(), 1234, { startDistM: 1000, endDistM: 2000 });
  expect(getEndDistancesM(lines, 'covered')).toEqual([1000, 1234]);
});

it('draws an outline as one dashed line', () => {
  expect(buildCourseLines(buildOutlineCourse({ hills }))).toMatchObject([{ isDashed: true }]);
});

it('marks the distances between the start and the finish', () => {
  expect(buildDistanceMarkers(buildCourse(), 'km').map(({ label }) => label)).toEqual([
    '2 km',
    '4 km',
    '6 km',
    '8 km',
  ]);
});

it('has no aid marker on an outline', () => {
  expect(buildAidMarkers(buildOutlineCourse({ pois: [{ kind: 'water', distM: 3000 }] }))).toEqual(
    [],
  );
});
