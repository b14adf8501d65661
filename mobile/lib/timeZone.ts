import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

/** Creating a formatter costs far more than using one. */
const formattersByTimeZone = new Map<string, Intl.DateTimeFormat>();

/** Uses only the Intl options that Hermes implements; @date-fns/tz needs polyfills there. */
function getFormatter(timeZone: string): Intl.DateTimeFormat {
  const formatter =
    formattersByTimeZone.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    });
  formattersByTimeZone.set(timeZone, formatter);
  return formatter;
}

/** The wall clock of `timeZone` at `timestampMs`, to the minute, encoded as a UTC timestamp. */
function getWallClockMs(timestampMs: number, timeZone: string): number {
  const fields = getFormatter(timeZone).format(timestampMs).split(/\D+/).map(Number);
  const [month = 1, day = 1, year = 0, hour = 0, minute = 0] = fields;
  // With hour12 off, some engines print the first hour of a day as 24.
  return Date.UTC(year, month - 1, day, hour % 24, minute);
}

/** The calendar date in `timeZone` at `timestampMs`, as yyyy-MM-dd. */
export function getZonedDate(timestampMs: number, timeZone: string): string {
  return new Date(getWallClockMs(timestampMs, timeZone))
    .toISOString()
    .slice(0, 'yyyy-MM-dd'.length);
}

export function getZonedMinuteOfDay(timestampMs: number, timeZone: string): number {
  return (getWallClockMs(timestampMs, timeZone) % millisecondsInDay) / millisecondsInMinute;
}

/** The instant at which the clocks of `timeZone` show `minuteOfDay` on `isoDate`. */
export function getZonedTimestampMs(
  isoDate: string,
  minuteOfDay: number,
  timeZone: string,
): number {
  const targetMs = Date.parse(`${isoDate}T00:00:00Z`) + minuteOfDay * millisecondsInMinute;
  const refineEstimate = (estimateMs: number): number =>
    estimateMs + targetMs - getWallClockMs(estimateMs, timeZone);
  // The second pass corrects an estimate from the other side of a daylight saving change.
  return refineEstimate(refineEstimate(targetMs));
}
