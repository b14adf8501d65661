import { buildProfileRace, buildRaceDetail } from '../test/fixtures/api';
import {
  applyWaveTime,
  formatRaceLocation,
  getRaceCategory,
  getRaceTiming,
  selectNextRace,
} from './races';

const { race } = buildRaceDetail(undefined, { date: '2026-05-03', timeZone: 'America/Chicago' });

it.each([
  [42_600, 'Marathon'],
  [21_097, 'Half'],
  [16_093, undefined],
])('categorizes a race of %d m as %s', (distanceM, expected) => {
  expect(getRaceCategory({ distanceM })).toBe(expected);
});

it('omits the unknown parts of a location', () => {
  expect(formatRaceLocation({ ...race, city: '', state: '' })).toBe('');
});

it.each([
  ['2026-05-03T04:59:00Z', 'upcoming'],
  ['2026-05-04T04:59:00Z', 'today'],
  ['2026-05-04T05:00:00Z', 'past'],
])("at %s reports the race as %s in the race's zone", (now, expected) => {
  expect(getRaceTiming(race, Date.parse(now))).toBe(expected);
});

it('replaces an expected date with the date of the wave time', () => {
  const profileRace = buildProfileRace(
    { ...race, isDateExpected: true },
    { waveStartsAt: '2026-05-10T13:00:00Z' },
  );

  expect(applyWaveTime(profileRace)).toMatchObject({ date: '2026-05-10', isDateExpected: false });
});

it('selects the soonest upcoming race and lists past races last', () => {
  const profileRaces = ['2026-03-01', '2026-09-01', '2026-06-01'].map((date) =>
    buildProfileRace({ ...race, id: date, date, startsAt: null }),
  );

  const { nextRace, otherRaces } = selectNextRace(profileRaces, Date.parse('2026-04-20'));

  expect([nextRace, ...otherRaces].map((entry) => entry?.raceId)).toEqual([
    '2026-06-01',
    '2026-09-01',
    '2026-03-01',
  ]);
});
