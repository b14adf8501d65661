import { createValueScale, getDistanceTicks } from './chartScale';

const frame = { width: 300, height: 100, distanceM: 1000 };
const toSamples = (values) => values.map((value, distM) => ({ distM, value }));

it.each([
  [42_195, 'mi', ['0 mi', '5', '10', '15', '20', '25']],
  [10_000, 'km', ['0 km', '2', '4', '6', '8', '10']],
  [350, 'km', ['0 km', '0.1', '0.2', '0.3']],
] as const)('labels an axis of %d m in %s', (distanceM, units, expected) => {
  expect(getDistanceTicks(distanceM, units).map(({ label }) => label)).toEqual(expected);
});

it('keeps a range below minSpan flat', () => {
  const getY = createValueScale(frame, toSamples([180, null, 185]), { minSpan: 50, band: [0, 1] });

  expect(getY(180) - getY(185)).toBeCloseTo(10);
});

it('puts the lowest value on top in a reversed band', () => {
  const getY = createValueScale(frame, toSamples([300, 400]), { minSpan: 60, band: [1, 0.5] });

  expect([getY(300), getY(400)]).toEqual([0, 50]);
});
