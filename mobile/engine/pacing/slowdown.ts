import { clamp } from '../../lib/math';
import { getPaceSecPerKm } from '../../lib/units';

/** A model has one stage for each interval of this length. */
export const STAGE_INTERVAL_M = 5000;
const REFERENCE_PACE_SEC_PER_KM = 340;
/** Inputs are limited to the range of the fitted data, outside which a quadratic diverges. */
const MAX_LOG_PACE = 0.65;
const MAX_LOG_RELATIVE_PACE = 0.4;

/** Predicts slowdown: log(remaining time ÷ remaining time at the average pace so far). */
export interface SlowdownStage {
  /** One for each of `getSlowdownFeatures`. */
  weights: number[];
  /** Added to the prediction, these give the 80% range. */
  lowOffset: number;
  highOffset: number;
}

export interface SlowdownModel {
  distanceM: number;
  /** The stage at index `i` divides the distance so far into `i + 1` segments. */
  stages: SlowdownStage[];
}

/** A race so far. */
export interface RaceHistory {
  distanceM: number;
  getElapsedSec(distM: number): number;
}

/** 1, log average pace, each segment's log pace relative to it, then their squares and products. */
export function getSlowdownFeatures(history: RaceHistory, segmentCount: number): number[] {
  const { distanceM } = history;
  const elapsedSec = history.getElapsedSec(distanceM);
  const pace = getPaceSecPerKm(distanceM, elapsedSec) / REFERENCE_PACE_SEC_PER_KM;
  const inputs = [1, getLimitedLog(pace, MAX_LOG_PACE)];

  // The first segment follows from the average and the others.
  let startSec = history.getElapsedSec(distanceM / segmentCount);
  for (let segment = 2; segment <= segmentCount; segment++) {
    const endSec = history.getElapsedSec((distanceM * segment) / segmentCount);
    const relativePace = ((endSec - startSec) * segmentCount) / elapsedSec;
    inputs.push(getLimitedLog(relativePace, MAX_LOG_RELATIVE_PACE));
    startSec = endSec;
  }

  const features: number[] = [];
  for (let first = 0; first < inputs.length; first++) {
    for (let second = first; second < inputs.length; second++) {
      features.push(inputs[first]! * inputs[second]!);
    }
  }
  return features;
}

export function applyWeights(weights: readonly number[], features: readonly number[]): number {
  let sum = 0;
  for (let index = 0; index < features.length; index++) sum += weights[index]! * features[index]!;
  return sum;
}

function getLimitedLog(ratio: number, limit: number): number {
  return ratio > 0 ? clamp(Math.log(ratio), -limit, limit) : -limit;
}
