import { positionLabels } from './labelLayout';

const MAP = { width: 390, height: 200, minTop: 0, fontScale: 1 };

function getLabelBounds(anchors, linePixels = []) {
  const completeAnchors = anchors.map((anchor, index) => ({
    id: String(index),
    y: 100,
    radiusPx: 8,
    ...anchor,
  }));
  return positionLabels(completeAnchors, { ...MAP, linePixels }).map(({ bounds }) => bounds);
}

it('moves a label to the left of a marker near the right edge', () => {
  const [{ left, width }] = getLabelBounds([{ x: 350, label: 'Runner' }]);

  expect(left + width).toBeLessThan(350);
});

it('moves a label to the side that has no other marker', () => {
  const [{ left, width }] = getLabelBounds([{ x: 195, label: 'Runner' }, { x: 230 }]);

  expect(left + width).toBeLessThan(195);
});

it('moves a label above a marker that has a neighbor on each side', () => {
  const [{ top, height }] = getLabelBounds([{ x: 195, label: 'Runner' }, { x: 230 }, { x: 160 }]);

  expect(top + height).toBeLessThan(100);
});

it('moves a label to the side that has no line', () => {
  const [{ left, width }] = getLabelBounds([{ x: 195, label: 'Runner' }], [{ x: 230, y: 100 }]);
  expect(left + width).toBeLessThan(195);
});

it('omits a label when all four sides of its marker are taken', () => {
  expect(getLabelBounds(Array(5).fill({ x: 195, label: 'Runner' }))).toHaveLength(4);
});
