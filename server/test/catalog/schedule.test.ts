import { describe, expect, it } from 'vitest';
import { inferDateRule, parseDateRule } from '../../src/modules/catalog/build/date-rule.js';
import { getNextEdition } from '../../src/modules/catalog/schedule.js';
import type { Schedule } from '../../src/modules/catalog/schemas.js';
import { buildEntry } from './support.js';

function getEditionAt(now: string, fields: Partial<Schedule> = {}) {
  return getNextEdition({ ...buildEntry().schedule, ...fields }, new Date(now));
}

describe('getNextEdition', () => {
  it("keeps the known date until midnight in the race's time zone", () => {
    expect(getEditionAt('2026-11-02T05:59:00Z')).toMatchObject({
      date: '2026-11-01',
      isDateExpected: false,
    });
  });

  it('rolls a past date forward by its rule and marks it as expected', () => {
    expect(getEditionAt('2026-11-02T06:00:00Z')).toMatchObject({
      date: '2027-11-07',
      isDateExpected: true,
    });
  });

  it('skips every edition that has passed', () => {
    expect(getEditionAt('2029-12-01T00:00:00Z').date).toBe('2030-11-03');
  });

  it('expects no second edition in a year whose race was held early', () => {
    expect(getEditionAt('2026-10-27T12:00:00Z', { date: '2026-10-25' }).date).toBe('2027-11-07');
  });

  it('expects a date when only the rule is known', () => {
    expect(getEditionAt('2026-01-10T12:00:00Z', { date: undefined })).toMatchObject({
      date: '2026-11-01',
      isDateExpected: true,
    });
  });

  it('keeps the calendar day when the rule has no weekday', () => {
    expect(getEditionAt('2028-01-10T12:00:00Z', { rule: { onOrAfter: '07-04' } }).date).toBe(
      '2028-07-04',
    );
  });

  it.each([
    ['2026-10-31', '2026-10-31T13:00:00.000Z'],
    ['2026-11-01', '2026-11-01T14:00:00.000Z'],
  ])('follows daylight saving time on %s', (date, expected) => {
    expect(getEditionAt('2026-01-10T12:00:00Z', { date }).startsAt).toBe(expected);
  });

  it('has no start instant without a start time', () => {
    expect(getEditionAt('2026-01-10T12:00:00Z', { startTime: undefined }).startsAt).toBeNull();
  });
});

describe('date rules', () => {
  it.each([
    ['third Monday of April', { weekday: 'Monday', onOrAfter: '04-15' }],
    ['last Sunday of April', { weekday: 'Sunday', onOrAfter: '04-24' }],
    ['Memorial Day', undefined],
  ])('parses "%s"', (text, expected) => {
    expect(parseDateRule(text)).toEqual(expected);
  });

  it.each([
    ['2026-10-11', { weekday: 'Sunday', onOrAfter: '10-08' }],
    ['2026-08-30', { weekday: 'Sunday', onOrAfter: '08-25' }],
    ['2026-07-24', { onOrAfter: '07-24' }],
  ])('infers the rule of %s', (date, expected) => {
    expect(inferDateRule(date)).toEqual(expected);
  });
});
