import {
  formatCount,
  formatCourseMark,
  formatDate,
  formatDistance,
  formatDuration,
  formatElevation,
  formatHoursMinutes,
  formatPace,
  formatSignedDuration,
  formatTimeAgo,
  formatTimeOfDay,
} from './format';

it('formats a distance in either unit', () => {
  expect([formatDistance(42_195, 'mi'), formatDistance(42_195, 'km')]).toEqual([
    '26.2 mi',
    '42.2 km',
  ]);
});

it('names a position on a course', () => {
  expect(formatCourseMark(23_657, 'mi')).toBe('Mile 14.7');
});

it.each([
  [552, 'mi', '1,811 ft'],
  [552, 'km', '552 m'],
  [-0.2, 'km', '0 m'],
] as const)('formats an elevation of %d m for units %s', (elevationM, units, expected) => {
  expect(formatElevation(elevationM, units)).toBe(expected);
});

it.each([
  [0, '0:00'],
  [359.6, '6:00'],
  [3599.5, '1:00:00'],
  [13_432, '3:43:52'],
  [-3, '0:00'],
])('formats a duration of %d s as %s', (durationSec, expected) => {
  expect(formatDuration(durationSec)).toBe(expected);
});

it.each([
  [4, '+0:04'],
  [-66, '−1:06'],
  [-0.4, '0:00'],
])('formats a difference of %d s as %s', (durationSec, expected) => {
  expect(formatSignedDuration(durationSec)).toBe(expected);
});

it('carries a rounded minute into the hour', () => {
  expect(formatHoursMinutes(14_380)).toBe('4:00');
});

it('converts a pace to minutes per mile', () => {
  expect(formatPace(320, 'mi')).toBe('8:35 /mi');
});

it.each([null, 0, NaN, Infinity])('shows dashes for a pace of %s', (paceSecPerKm) => {
  expect(formatPace(paceSecPerKm, 'km')).toBe('– /km');
});

it('formats a calendar date with its weekday', () => {
  expect(formatDate('2027-11-07')).toBe('Sun, Nov 7');
});

it('formats a time of day in the given zone', () => {
  expect(formatTimeOfDay('2027-11-07T14:10:00Z', 'America/New_York')).toBe('9:10 AM');
});

it.each([
  [59_000, 'just now'],
  [240_000, '4 min ago'],
  [7_200_000, '2 hr ago'],
  [86_400_000, '1 day ago'],
])('formats an age of %d ms as "%s"', (elapsedMs, expected) => {
  expect(formatTimeAgo(elapsedMs)).toBe(expected);
});

it('pluralizes a count other than 1', () => {
  expect([formatCount(1, 'run'), formatCount(2000, 'run')]).toEqual(['1 run', '2,000 runs']);
});
