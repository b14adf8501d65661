export type Units = 'km' | 'mi';

export const METERS_PER_KM = 1000;
export const METERS_PER_MILE = 1609.344;
export const METERS_PER_FOOT = 0.3048;
export const HALF_MARATHON_M = 21_097.5;
export const MARATHON_M = 42_195;
export const MS_PER_SEC = 1000;
export const SEC_PER_MINUTE = 60;
export const SEC_PER_HOUR = 3600;
export const SEC_PER_DAY = 86_400;
export const MS_PER_MINUTE = SEC_PER_MINUTE * MS_PER_SEC;
export const MS_PER_HOUR = SEC_PER_HOUR * MS_PER_SEC;

export const METERS_PER_UNIT: Record<Units, number> = { km: METERS_PER_KM, mi: METERS_PER_MILE };

/** Converts meters to kilometers or miles. */
export function convertDistance(distanceM: number, units: Units): number {
  return distanceM / METERS_PER_UNIT[units];
}

/** Converts seconds per kilometer to seconds per kilometer or mile. */
export function convertPace(paceSecPerKm: number, units: Units): number {
  return (paceSecPerKm * METERS_PER_UNIT[units]) / METERS_PER_KM;
}

export function getPaceSecPerKm(distanceM: number, durationSec: number): number {
  return (durationSec / distanceM) * METERS_PER_KM;
}

export function getDurationSec(startMs: number, endMs: number): number {
  return (endMs - startMs) / MS_PER_SEC;
}
