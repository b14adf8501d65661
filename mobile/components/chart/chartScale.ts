import { getFraction, interpolate } from '../../lib/math';
import { convertDistance, METERS_PER_UNIT, type Units } from '../../lib/units';

const TICK_STEPS = [0.1, 0.25, 0.5, 1, 2, 5, 10, 20, 50];
const LARGEST_TICK_STEP = 100;
const MAX_TICK_INTERVAL_COUNT = 7;

/** The plot area of a chart whose x axis runs from 0 to `distanceM`. */
export interface ChartFrame {
  width: number;
  height: number;
  distanceM: number;
}

export interface ChartSample {
  distM: number;
  /** Null leaves a gap in the line. */
  value: number | null;
}

export interface ValueScaleOptions {
  /** The least range of values that fills the band, so that noise does not look like hills. */
  minSpan: number;
  /** Where the lowest and the highest value lie, from 0 (bottom) to 1 (top). */
  band: readonly [lowestValue: number, highestValue: number];
}

export function getChartX(frame: ChartFrame, distM: number): number {
  return getFraction(0, frame.distanceM, distM) * frame.width;
}

/** Returns a function from a value to its y coordinate. */
export function createValueScale(
  frame: ChartFrame,
  samples: readonly ChartSample[],
  { minSpan, band }: ValueScaleOptions,
): (value: number) => number {
  const values = samples.flatMap(({ value }) => value ?? []);
  const min = Math.min(...values);
  const max = Math.max(...values, min + minSpan);
  return (value) =>
    frame.height * (1 - interpolate(band[0], band[1], getFraction(min, max, value)));
}

export function getDistanceTicks(
  distanceM: number,
  units: Units,
): { distM: number; label: string }[] {
  const distance = convertDistance(distanceM, units);
  const step =
    TICK_STEPS.find((candidate) => distance / candidate <= MAX_TICK_INTERVAL_COUNT) ??
    LARGEST_TICK_STEP;
  return Array.from({ length: Math.floor(distance / step) + 1 }, (_, index) => ({
    distM: index * step * METERS_PER_UNIT[units],
    label: index === 0 ? `0 ${units}` : String(Number((index * step).toFixed(2))),
  }));
}
