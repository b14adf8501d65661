export function clamp(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

/** Linear interpolation; a `fraction` outside 0 to 1 extrapolates. */
export function interpolate(start: number, end: number, fraction: number): number {
  return start + (end - start) * fraction;
}

/** The inverse of `interpolate`, limited to 0 to 1. An empty range gives 1. */
export function getFraction(start: number, end: number, value: number): number {
  return start === end ? 1 : clamp((value - start) / (end - start), 0, 1);
}

export function roundTo(value: number, decimalCount: number): number {
  const scale = 10 ** decimalCount;
  return Math.round(value * scale) / scale;
}

export function getSum(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** NaN for an empty array. */
export function getMean(values: readonly number[]): number {
  return getSum(values) / values.length;
}
