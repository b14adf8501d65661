/** Returns items[index] with index clamped to the array's bounds. */
export function getClamped<Item>(items: readonly Item[], index: number): Item {
  const item = items[Math.max(0, Math.min(items.length - 1, index))];
  if (item === undefined) throw new RangeError('items.length is 0; the minimum is 1');
  return item;
}

export function roundTo(value: number, decimalCount: number): number {
  const factor = 10 ** decimalCount;
  return Math.round(value * factor) / factor;
}

export function sumValues(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

/** Returns the upper of the two middle values when their count is even. */
export function getMedian(values: readonly number[]): number {
  const sorted = values.toSorted((a, b) => a - b);
  return getClamped(sorted, Math.floor(sorted.length / 2));
}

/** Returns the change from each value to the next. */
export function listDifferences(values: readonly number[]): number[] {
  return values.slice(1).map((value, index) => value - getClamped(values, index));
}

export function findMinBy<Item>(
  items: readonly Item[],
  getValue: (item: Item) => number,
): Item | undefined {
  if (items.length === 0) return undefined;
  return items.reduce((min, item) => (getValue(item) < getValue(min) ? item : min));
}

export function sortByDistance<Item extends { distM: number }>(items: readonly Item[]): Item[] {
  return items.toSorted((a, b) => a.distM - b.distM);
}

/** Returns 0, stepM, 2 * stepM and so on. The last step is adjusted to end at distanceM. */
export function listDistances(distanceM: number, stepM: number): number[] {
  const stepCount = Math.max(1, Math.round(distanceM / stepM));
  return [...Array.from({ length: stepCount }, (_, index) => index * stepM), distanceM];
}

/** Returns the index of the last sample at or before distM, or 0. Samples are sorted by distM. */
export function findSampleIndex(samples: readonly { distM: number }[], distM: number): number {
  let low = 0;
  let high = samples.length - 1;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (getClamped(samples, middle).distM <= distM) low = middle;
    else high = middle - 1;
  }
  return low;
}

export function interpolateAt<Sample extends { distM: number }>(
  samples: readonly Sample[],
  distM: number,
  getValue: (sample: Sample) => number,
): number {
  const index = findSampleIndex(samples, distM);
  const before = getClamped(samples, index);
  const after = getClamped(samples, index + 1);
  const spanM = after.distM - before.distM;
  const fraction = spanM > 0 ? Math.max(0, (distM - before.distM) / spanM) : 0;
  return getValue(before) + (getValue(after) - getValue(before)) * fraction;
}

/** The window narrows toward both ends, so the first and last values do not move. */
function mapWindows(
  values: readonly number[],
  radius: number,
  reduceWindow: (window: number[]) => number,
): number[] {
  return values.map((_, index) => {
    const localRadius = Math.min(radius, index, values.length - 1 - index);
    return reduceWindow(values.slice(index - localRadius, index + localRadius + 1));
  });
}

export function applyMeanFilter(values: readonly number[], radius: number): number[] {
  return mapWindows(values, radius, (window) => sumValues(window) / window.length);
}

export function applyMedianFilter(values: readonly number[], radius: number): number[] {
  return mapWindows(values, radius, getMedian);
}
