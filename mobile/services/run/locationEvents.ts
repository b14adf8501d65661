import type { RunEvent } from '../../engine';
import { sortSamples, type LocationSample } from '../../engine/tracking';

const MAX_CLOCK_SKEW_MS = 10_000;

/**
 * The engine discards every sample that is older than its newest, so none may lie in the future.
 * Future samples are shifted rather than dropped, because a slow phone clock affects all of them.
 */
export function toLocationEvents(samples: LocationSample[], nowMs: number): RunEvent[] {
  const skewMs = (sortSamples(samples).at(-1)?.timestampMs ?? nowMs) - nowMs;
  const events = samples.map(({ timestampMs, ...fields }): RunEvent => {
    const isInFuture = timestampMs > nowMs + MAX_CLOCK_SKEW_MS;
    return { ...fields, type: 'location', timestampMs: timestampMs - (isInFuture ? skewMs : 0) };
  });
  return sortSamples(events);
}
