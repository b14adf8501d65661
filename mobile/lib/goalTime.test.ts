import { formatDuration } from './format';
import { assessGoalTime, getDefaultGoalTimeSec, parseGoalTime } from './goalTime';

const MARATHON_M = 42_195;
const TEN_K_M = 10_000;

describe('parseGoalTime', () => {
  it.each([
    '3:45',
    '3:45:00',
    '03:45:00',
    '3h45',
    '3H 45M',
    '3 hours and 45 minutes',
    '3 hrs 45',
    '3.45',
    '3,45',
    '3 45',
    '345',
    '34500',
    '3.75 hours',
    '225 min',
    'sub 3:45',
    ' 3:45\u00a0',
    '３：４５',
  ])('reads %j as 3:45:00 for a marathon', (text) => {
    expect(parseGoalTime(text, MARATHON_M)).toBe(13_500);
  });

  it.each([
    ['48:30', TEN_K_M, '48:30'],
    ['1:05', TEN_K_M, '1:05:00'],
    ['65:00', TEN_K_M, '1:05:00'],
    ['50', TEN_K_M, '50:00'],
    ['48m30', TEN_K_M, '48:30'],
    ['4830', TEN_K_M, '48:30'],
    ['4', MARATHON_M, '4:00:00'],
    ['sub-4', MARATHON_M, '4:00:00'],
  ])('reads %j for distanceM %d as %s', (text, distanceM, expected) => {
    expect(formatDuration(parseGoalTime(text, distanceM))).toBe(expected);
  });

  it.each(['', 'fast', '0', '0:00', '-3:45', '3:75', '3.5', '45m 3h', '3:45 pm', '1:2:3:4'])(
    'returns null for %j',
    (text) => {
      expect(parseGoalTime(text, MARATHON_M)).toBeNull();
    },
  );
});

describe('assessGoalTime', () => {
  it.each([
    [6300, 'tooFast'],
    [13_500, 'plausible'],
    [36_000, 'tooSlow'],
  ])('rates a marathon in %d s as %s', (goalTimeSec, expected) => {
    expect(assessGoalTime(goalTimeSec, MARATHON_M)).toBe(expected);
  });
});

describe('getDefaultGoalTimeSec', () => {
  it('rounds up to five minutes', () => {
    expect(formatDuration(getDefaultGoalTimeSec(MARATHON_M))).toBe('4:15:00');
  });
});
