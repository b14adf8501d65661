import { findClosestGroup, getGroupPaceSecPerKm, groupFinishers } from './pastRunners';

const splits = [
  [50, 10_000, 400],
  [50, 5000, 360],
  [10, 5000, 240],
].map(([percentile, distM, medianPaceSecPerKm]) => ({
  raceId: 'race',
  percentile,
  distM,
  medianPaceSecPerKm,
}));
const groups = groupFinishers(splits, 10_000);
const [fastGroup, medianGroup] = groups;

it('sums unordered splits into a finish time', () => {
  expect(medianGroup.finishTimeSec).toBe(3800);
});

it('continues the last pace from the last checkpoint to the finish', () => {
  expect(fastGroup.finishTimeSec).toBe(2400);
});

it('weights the paces on both sides of a checkpoint', () => {
  expect(getGroupPaceSecPerKm(medianGroup, 4750, 5750)).toBeCloseTo(390);
});

it('selects the group nearest to the goal', () => {
  expect(findClosestGroup(groups, 2700)).toBe(fastGroup);
});

it('selects the median without a goal', () => {
  expect(findClosestGroup(groups, null)).toBe(medianGroup);
});
