import type { Vector } from '../../lib/geo';

export const LABEL_HEIGHT = 26;
export const MAX_LABEL_WIDTH = 120;
/** From a marker's center to the near edge of its label. */
export const LABEL_OFFSET = 18;

interface LabelAnchor extends Vector {
  id: string;
  text: string;
}

interface PositionedLabel extends LabelAnchor {
  side: 'left' | 'right';
}

function getLeftEdge({ x, side }: PositionedLabel): number {
  return side === 'right' ? x + LABEL_OFFSET : x - LABEL_OFFSET - MAX_LABEL_WIDTH;
}

function isOverlapping(a: PositionedLabel, b: PositionedLabel): boolean {
  return (
    Math.abs(a.y - b.y) < LABEL_HEIGHT &&
    Math.abs(getLeftEdge(a) - getLeftEdge(b)) < MAX_LABEL_WIDTH
  );
}

/** Puts each label on a free side of its marker, in order, and omits one with no free side. */
export function positionLabels(anchors: LabelAnchor[], mapWidth: number): PositionedLabel[] {
  const labels: PositionedLabel[] = [];
  const isFree = (candidate: PositionedLabel): boolean =>
    getLeftEdge(candidate) >= 0 &&
    getLeftEdge(candidate) + MAX_LABEL_WIDTH <= mapWidth &&
    !labels.some((label) => isOverlapping(label, candidate));

  for (const anchor of anchors) {
    const label = (['right', 'left'] as const).map((side) => ({ ...anchor, side })).find(isFree);
    if (label) labels.push(label);
  }
  return labels;
}
