import type { Vector } from '../../lib/geo';

const LABEL_HEIGHT = 24;
const LABEL_PADDING = 10;
const MAX_LABEL_WIDTH = 120;
/** An upper estimate for a name or a distance in the `micro` text variant. */
const CHARACTER_WIDTH = 6.5;
/** From a marker's center to the near edge of its label. */
const LABEL_OFFSET = 14;

interface Rectangle {
  left: number;
  top: number;
  width: number;
  height: number;
}

interface LabelAnchor extends Vector {
  id: string;
  radiusPx: number;
  label?: string;
}

interface PositionedLabel {
  id: string;
  text: string;
  bounds: Rectangle;
}

interface LayoutOptions {
  width: number;
  height: number;
  minTop: number;
  fontScale: number;
  /** Pixels along the lines. A label takes the free side that covers the fewest of them. */
  linePixels: Vector[];
}

function isOverlapping(a: Rectangle, b: Rectangle): boolean {
  return (
    a.left < b.left + b.width &&
    b.left < a.left + a.width &&
    a.top < b.top + b.height &&
    b.top < a.top + a.height
  );
}

function isInsideMap({ left, top, width, height }: Rectangle, map: LayoutOptions): boolean {
  return left >= 0 && top >= map.minTop && left + width <= map.width && top + height <= map.height;
}

function countCoveredPixels({ left, top, width, height }: Rectangle, pixels: Vector[]): number {
  return pixels.filter(
    ({ x, y }) => x >= left && x <= left + width && y >= top && y <= top + height,
  ).length;
}

function getMarkerBounds({ x, y, radiusPx }: LabelAnchor): Rectangle {
  const size = 2 * radiusPx;
  return { left: x - radiusPx, top: y - radiusPx, width: size, height: size };
}

/** To the right of the marker, to its left, above it and below it. */
function getCandidateBounds({ x, y }: Vector, width: number): Rectangle[] {
  return [
    { left: x + LABEL_OFFSET, top: y - LABEL_HEIGHT / 2 },
    { left: x - LABEL_OFFSET - width, top: y - LABEL_HEIGHT / 2 },
    { left: x - width / 2, top: y - LABEL_OFFSET - LABEL_HEIGHT },
    { left: x - width / 2, top: y + LABEL_OFFSET },
  ].map((corner) => ({ ...corner, width, height: LABEL_HEIGHT }));
}

/** Positions labels in order so that none covers a marker or another label, and omits the rest. */
export function positionLabels(anchors: LabelAnchor[], options: LayoutOptions): PositionedLabel[] {
  const occupiedBounds = anchors.map(getMarkerBounds);
  const isFree = (candidate: Rectangle): boolean =>
    isInsideMap(candidate, options) &&
    !occupiedBounds.some((bounds) => isOverlapping(bounds, candidate));
  const labels: PositionedLabel[] = [];

  for (const { id, label: text, ...center } of anchors) {
    if (!text) continue;
    const textWidth = text.length * CHARACTER_WIDTH * options.fontScale;
    const width = Math.min(textWidth + 2 * LABEL_PADDING, MAX_LABEL_WIDTH);
    const [best] = getCandidateBounds(center, width)
      .filter(isFree)
      .map((bounds) => ({ bounds, coveredCount: countCoveredPixels(bounds, options.linePixels) }))
      .sort((a, b) => a.coveredCount - b.coveredCount);
    if (!best) continue;
    const { bounds } = best;
    occupiedBounds.push(bounds);
    labels.push({ id, text, bounds });
  }
  return labels;
}
