import { positionLabels } from './labelLayout';

function getSides(xValues: number[]) {
  const anchors = xValues.map((x, index) => ({ id: String(index), text: 'Runner', x, y: 100 }));
  return positionLabels(anchors, 390).map(({ side }) => side);
}

it('moves a label to the left of a marker near the right edge', () => {
  expect(getSides([350])).toEqual(['left']);
});

it('uses both sides of coinciding markers and omits further labels', () => {
  expect(getSides([195, 195, 195])).toEqual(['right', 'left']);
});
