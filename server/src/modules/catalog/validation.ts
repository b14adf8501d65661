import { METERS_PER_MILE } from '../courses/distances.js';
import { isOnHill } from '../courses/hills.js';
import { catalogEntryFieldsSchema, listMileMarkerDistances, type CatalogEntry } from './schemas.js';

function listDistancesByLayer(entry: CatalogEntry): Record<string, number[]> {
  const listItemDistances = (layer?: { items?: { distM: number }[] }): number[] =>
    layer?.items?.map(({ distM }) => distM) ?? [];
  const { waterMiles = [], gelMiles = [], medicalMiles = [] } = entry.aid ?? {};
  return {
    hills: entry.hills?.items.map(({ endDistM }) => endDistM) ?? [],
    turns: listItemDistances(entry.turns),
    neighborhoods: listItemDistances(entry.neighborhoods),
    landmarks: listItemDistances(entry.landmarks),
    registerLandmarks: listItemDistances(entry.registerLandmarks),
    crowds: listItemDistances(entry.crowds),
    aid: [...waterMiles, ...gelMiles, ...medicalMiles].map((mile) => mile * METERS_PER_MILE),
    toilets: entry.toilets?.miles.map((mile) => mile * METERS_PER_MILE) ?? [],
    splits: entry.splits?.checkpointsM ?? [],
  };
}

function checkDistances(entry: CatalogEntry): string[] {
  return Object.entries(listDistancesByLayer(entry)).flatMap(([layerName, distancesM]) =>
    distancesM
      .filter((distM) => distM > entry.distanceM)
      .map((distM) => `${layerName} has an item at ${Math.round(distM)} m, past the finish`),
  );
}

function checkMileMarkers({ elevation, distanceM }: CatalogEntry): string[] {
  const expectedCount = listMileMarkerDistances(distanceM).length;
  const actualCount = elevation?.mileMarkersM.length ?? expectedCount;
  if (actualCount === expectedCount) return [];
  return [`elevation.mileMarkersM.length is ${actualCount}; expected ${expectedCount}`];
}

function checkHillNames({ hills, hillNames }: CatalogEntry): string[] {
  return (hillNames?.items ?? [])
    .filter(({ distM }) => !hills?.items.some((hill) => isOnHill(distM, hill)))
    .map(({ name, distM }) => `hillNames has "${name}" at ${distM} m, which is on no hill`);
}

export const catalogEntrySchema = catalogEntryFieldsSchema.superRefine((entry, context) => {
  const messages = [...checkDistances(entry), ...checkMileMarkers(entry), ...checkHillNames(entry)];
  for (const message of messages) context.addIssue(message);
});
