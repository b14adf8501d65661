import type { TrackingState } from './state';
import type { TrackingDraft } from './types';

const MIN_HEART_RATE_BPM = 30;
const MAX_HEART_RATE_BPM = 240;
export const HEART_RATE_TIMEOUT_MS = 60_000;

export interface HeartRateReading {
  timestampMs: number;
  heartRateBpm: number;
}

export function isValidHeartRate({ heartRateBpm }: HeartRateReading): boolean {
  return heartRateBpm >= MIN_HEART_RATE_BPM && heartRateBpm <= MAX_HEART_RATE_BPM;
}

export function recordHeartRate({ state }: TrackingDraft, reading: HeartRateReading): void {
  const { timestampMs, heartRateBpm } = reading;
  const isOutdated = state.heartRate !== null && timestampMs < state.heartRate.timestampMs;
  if (isOutdated || !isValidHeartRate(reading)) return;
  state.heartRate = { timestampMs, bpm: Math.round(heartRateBpm) };
}

export function getHeartRateBpm({ heartRate }: TrackingState, nowMs: number): number | null {
  return heartRate && nowMs - heartRate.timestampMs <= HEART_RATE_TIMEOUT_MS ? heartRate.bpm : null;
}
