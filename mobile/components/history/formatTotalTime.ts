import { SEC_PER_HOUR, SEC_PER_MINUTE } from '../../lib/units';

/** "42 min" or "9 hr 12 min". A sum of many runs written as "9:12" would read as a pace. */
export function formatTotalTime(durationSec: number): string {
  const hours = Math.floor(durationSec / SEC_PER_HOUR);
  const minutes = Math.floor((durationSec % SEC_PER_HOUR) / SEC_PER_MINUTE);
  return hours > 0 ? `${hours} hr ${minutes} min` : `${minutes} min`;
}
