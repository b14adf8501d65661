import type { RunEvent } from '../../engine';
import { sortSamples, type LocationSample } from '../../engine/tracking';

const MAX_CLOCK_SKEW_MS = 10_000;
/** A skew that is constant for this long is a clock offset, not a cached fix or a late batch. */
const MIN_STABLE_DURATION_MS = 10_000;
const MAX_SKEW_JITTER_MS = 4000;

type LocationEventMapper = (samples: LocationSample[], nowMs: number) => RunEvent[];

/** Converts sample times to system time. Android samples carry GPS time, which can differ from it. */
export function createLocationEventMapper(): LocationEventMapper {
  let offsetMs = 0;
  let candidate = { skewMs: Infinity, sinceMs: 0 };

  function updateOffset(skewMs: number, nowMs: number): void {
    if (Math.abs(skewMs - candidate.skewMs) > MAX_SKEW_JITTER_MS) {
      candidate = { skewMs, sinceMs: nowMs };
    } else if (nowMs - candidate.sinceMs >= MIN_STABLE_DURATION_MS) {
      offsetMs = Math.abs(candidate.skewMs) > MAX_CLOCK_SKEW_MS ? candidate.skewMs : 0;
    }
  }

  return (samples, nowMs) => {
    const newestSample = sortSamples(samples).at(-1);
    if (!newestSample) return [];
    const skewMs = newestSample.timestampMs - nowMs;
    updateOffset(skewMs, nowMs);
    const events = samples.map(({ timestampMs, ...fields }): RunEvent => {
      // After a sample from the future, the engine would discard all others until that time.
      const isInFuture = timestampMs - offsetMs > nowMs + MAX_CLOCK_SKEW_MS;
      const shiftMs = isInFuture ? skewMs : offsetMs;
      return { ...fields, type: 'location', timestampMs: timestampMs - shiftMs };
    });
    return sortSamples(events);
  };
}
