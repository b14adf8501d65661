import { getZonedDate, getZonedMinuteOfDay, getZonedTimestampMs } from './timeZone';

describe('getZonedTimestampMs', () => {
  it.each([
    ['2027-04-19', 10 * 60, 'America/New_York', '2027-04-19T14:00:00Z'],
    ['2027-12-12', 5 * 60, 'Pacific/Honolulu', '2027-12-12T15:00:00Z'],
    ['2027-01-10', 0, 'Pacific/Auckland', '2027-01-09T11:00:00Z'],
  ])('converts %s, minute %d in %s', (isoDate, minuteOfDay, timeZone, expected) => {
    expect(getZonedTimestampMs(isoDate, minuteOfDay, timeZone)).toBe(Date.parse(expected));
  });

  it('uses the new offset on the morning that daylight saving time ends', () => {
    expect(getZonedTimestampMs('2027-11-07', 7 * 60, 'America/Los_Angeles')).toBe(
      Date.parse('2027-11-07T15:00:00Z'),
    );
  });
});

it('returns the date of the zone when UTC is already a day ahead', () => {
  expect(getZonedDate(Date.parse('2027-04-20T03:00:00Z'), 'America/Chicago')).toBe('2027-04-19');
});

it('counts minutes from 0 in the first hour of the day', () => {
  expect(getZonedMinuteOfDay(Date.parse('2027-04-19T04:05:00Z'), 'America/New_York')).toBe(5);
});
