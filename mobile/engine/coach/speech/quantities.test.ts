import { spellNumerals } from './numbers';
import {
  spellDistance,
  spellDuration,
  spellMargin,
  spellPace,
  spellRoundedDuration,
} from './quantities';

describe('spellDistance', () => {
  it.each([
    [3, 'km', 'ten meters'],
    [790, 'km', 'eight hundred meters'],
    [985, 'km', 'one kilometer'],
    [21_097, 'km', 'twenty-one point one kilometers'],
    [95, 'mi', 'one hundred yards'],
    [400, 'mi', 'a quarter mile'],
    [640, 'mi', 'four tenths of a mile'],
    [740, 'mi', 'half a mile'],
    [1600, 'mi', 'one mile'],
    [42_195, 'mi', 'twenty-six point two miles'],
  ] as const)('spells %i m in %s as "%s"', (distanceM, units, expected) => {
    expect(spellDistance(distanceM, units)).toBe(expected);
  });
});

describe('spellPace', () => {
  it.each([
    [330, 'km', 'five thirty per kilometer'],
    [305, 'km', 'five oh five per kilometer'],
    [359.6, 'km', 'six minutes per kilometer'],
    [320, 'mi', 'eight thirty-five per mile'],
  ] as const)('spells %d s/km in %s as "%s"', (paceSecPerKm, units, expected) => {
    expect(spellPace(paceSecPerKm, units)).toBe(expected);
  });
});

describe('durations', () => {
  it.each([
    [0, 'zero seconds'],
    [3599.7, 'one hour'],
    [13_261, 'three hours forty-one minutes one second'],
  ])('spells %d s exactly as "%s"', (durationSec, expected) => {
    expect(spellDuration(durationSec)).toBe(expected);
  });

  it.each([
    [75, 'seventy-five seconds'],
    [500, 'eight minutes'],
    [7500, 'two hours five minutes'],
    [13_750, 'three hours forty-nine'],
  ])('rounds %d s to "%s"', (durationSec, expected) => {
    expect(spellRoundedDuration(durationSec)).toBe(expected);
  });
});

describe('spellMargin', () => {
  it.each([
    [-45, 'forty-five seconds'],
    [118, 'two minutes'],
    [161, 'two minutes forty'],
    [700, 'twelve minutes'],
  ])('spells %d s as "%s"', (marginSec, expected) => {
    expect(spellMargin(marginSec)).toBe(expected);
  });
});

describe('spellNumerals', () => {
  it.each([
    ['1st and 20th Street', 'first and twentieth Street'],
    ['in 1905, 1900 and 2007', 'in nineteen oh five, nineteen hundred and two thousand seven'],
    ['the 1920s', 'the nineteen twenties'],
    ['1,250 feet', 'one thousand two hundred fifty feet'],
    ['26.2 miles.', 'twenty-six point two miles.'],
    ['River 10K', 'River ten K'],
  ])('spells "%s"', (text, expected) => {
    expect(spellNumerals(text)).toBe(expected);
  });
});
