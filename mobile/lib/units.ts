export type Units = 'km' | 'mi';

export const METERS_PER_KM = 1000;
export const METERS_PER_MILE = 1609.344;
export const METERS_PER_FOOT = 0.3048;
export const MS_PER_SEC = 1000;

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
