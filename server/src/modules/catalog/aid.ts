import { METERS_PER_MILE } from '../courses/distances.js';
import type { RoutePoi, RoutePoint } from '../courses/route.js';
import type { Course } from '../courses/schemas.js';
import { createStation } from '../courses/stations.js';
import type { CatalogEntry } from './schemas.js';

const MAX_CURRENT_AID_AGE_YEARS = 2;
const SAME_STATION_TOLERANCE_MILES = 0.25;

const listFormat = new Intl.ListFormat('en-US');

function convertMiles(miles: number): number {
  return Math.round(miles * METERS_PER_MILE);
}

/** Every station promises water, so gel or medical help away from water is only in the note. */
export function buildStations({ aid, toilets }: CatalogEntry, points: RoutePoint[]): RoutePoi[] {
  const waterStations = (aid?.waterMiles ?? []).map((mile) => {
    const isHere = (other: number): boolean =>
      Math.abs(other - mile) <= SAME_STATION_TOLERANCE_MILES;
    const supplies = ['Water'];
    if (aid?.gelMiles?.some(isHere)) supplies.push('gel');
    if (aid?.medicalMiles?.some(isHere)) supplies.push('medical help');
    const station = createStation(
      points,
      supplies.length > 1 ? 'aid' : 'water',
      convertMiles(mile),
    );
    return { ...station, title: listFormat.format(supplies) };
  });
  const toiletStations = (toilets?.miles ?? []).map((mile) =>
    createStation(points, 'toilet', convertMiles(mile)),
  );
  return [...waterStations, ...toiletStations];
}

function describeMiles(supply: string, miles: number[] = [], waterMiles: number[] = []): string {
  if (miles.every((mile) => waterMiles.includes(mile))) return '';
  return `${supply} at ${miles.length > 1 ? 'miles' : 'mile'} ${listFormat.format(miles.map(String))}.`;
}

export function buildAidNote({ aid }: CatalogEntry): string | undefined {
  const sentences = [
    aid?.note,
    describeMiles('Gel', aid?.gelMiles, aid?.waterMiles),
    describeMiles('Medical help', aid?.medicalMiles, aid?.waterMiles),
  ];
  return sentences.filter(Boolean).join(' ') || undefined;
}

export function getAidStatus({ aid }: CatalogEntry, raceYear: number): Course['aidStatus'] {
  if (!aid?.waterMiles) return 'unknown';
  const isCurrent = aid.year !== null && raceYear - aid.year <= MAX_CURRENT_AID_AGE_YEARS;
  return isCurrent ? 'current' : 'expected';
}
