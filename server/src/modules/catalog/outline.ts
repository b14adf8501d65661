import { assignPoiIds } from '../courses/compose.js';
import { getElevationAt } from '../courses/elevation.js';
import { isOnHill } from '../courses/hills.js';
import { getPositionAt } from '../courses/polyline.js';
import type { RoutePoi, RoutePoint } from '../courses/route.js';
import {
  hillSchema,
  type CourseContent,
  type CourseSource,
  type ElevationSample,
  type Hill,
  type HistoricalSplit,
} from '../courses/schemas.js';
import { getClamped, roundTo, sortByDistance } from '../courses/series.js';
import { nameTurns } from '../courses/turns.js';
import { buildAidNote, buildStations, getAidStatus } from './aid.js';
import {
  listMileMarkerDistances,
  type CatalogEntry,
  type CatalogLandmark,
  type Layer,
} from './schemas.js';

/** Sorts by distM. Of several items at one distance, the last is kept. */
function dedupeByDistance<Item extends { distM: number }>(items: Item[]): Item[] {
  return sortByDistance([...new Map(items.map((item) => [item.distM, item])).values()]);
}

function listLandmarks({ landmarks, registerLandmarks }: CatalogEntry): CatalogLandmark[] {
  return [...(landmarks?.items ?? []), ...(registerLandmarks?.items ?? [])];
}

function buildPoints(entry: CatalogEntry): RoutePoint[] {
  const { start, extremePoints = [], finish } = entry.route;
  return dedupeByDistance([
    ...entry.neighborhoods.items.flatMap(({ center }) => center ?? []),
    ...listLandmarks(entry).map(({ distM, lat, lon }) => ({ distM, lat, lon })),
    ...extremePoints,
    { distM: 0, ...start },
    { distM: entry.distanceM, ...finish },
  ]);
}

/** Adds each hill's base and crest to the mile markers, which alone would flatten its grade. */
function buildElevation({ elevation, hills, distanceM }: CatalogEntry): ElevationSample[] {
  if (!elevation) return [];
  const markers = listMileMarkerDistances(distanceM).map((distM, index) => ({
    distM,
    eleM: getClamped(elevation.mileMarkersM, index),
  }));
  const hillEnds = (hills?.items ?? []).flatMap(({ startDistM, endDistM, baseEleM, gainM }) => [
    { distM: startDistM, eleM: baseEleM },
    { distM: endDistM, eleM: roundTo(baseEleM + gainM, 1) },
  ]);
  return dedupeByDistance([...markers, ...hillEnds]);
}

function buildHills({ id, hills, hillNames }: CatalogEntry): Hill[] {
  return (hills?.items ?? []).map((hill) =>
    hillSchema.parse({
      ...hill,
      raceId: id,
      name: hillNames?.items.find(({ distM }) => isOnHill(distM, hill))?.name,
    }),
  );
}

function buildPlaces(entry: CatalogEntry, points: RoutePoint[]): RoutePoi[] {
  const createPoi = (kind: RoutePoi['kind'], distM: number, title: string): RoutePoi => ({
    kind,
    distM,
    title,
    ...getPositionAt(points, distM),
  });
  const turns = (entry.turns?.items ?? []).map((turn) => ({
    ...createPoi('turn', turn.distM, turn.street),
    ...turn,
  }));
  return [
    ...entry.neighborhoods.items.map(({ distM, title }) => createPoi('neighborhood', distM, title)),
    ...listLandmarks(entry).map((landmark): RoutePoi => ({ kind: 'landmark', ...landmark })),
    ...(entry.crowds?.items ?? []).map(({ distM, title, crowdLevel }) => ({
      ...createPoi('crowd', distM, title),
      crowdLevel,
    })),
    ...nameTurns(turns, turns, 0),
  ];
}

function buildSplits({ id, splits }: CatalogEntry): HistoricalSplit[] {
  if (!splits) return [];
  return splits.percentiles.flatMap(({ percentile, pacesSecPerKm }) =>
    splits.checkpointsM.map((distM, index) => ({
      raceId: id,
      distM,
      medianPaceSecPerKm: getClamped(pacesSecPerKm, index),
      percentile,
    })),
  );
}

function listSources(entry: CatalogEntry): CourseSource[] {
  const layers: [CourseSource['layer'], Layer | undefined][] = [
    ['date', entry.schedule],
    ['route', entry.route],
    ['elevation', entry.elevation],
    ['hills', entry.hills],
    ['hills', entry.hillNames],
    ['neighborhoods', entry.neighborhoods],
    ['landmarks', entry.landmarks],
    ['landmarks', entry.registerLandmarks],
    ['aid', entry.aid],
    ['toilets', entry.toilets],
    ['crowds', entry.crowds],
    ['surface', entry.surface],
    ['shade', entry.shade],
    ['wind', entry.wind],
    ['splits', entry.splits],
  ];
  return layers.flatMap(([layer, origin]) =>
    origin ? { layer, source: origin.source, year: origin.year } : [],
  );
}

/** The course that an entry gives without a route file. raceYear dates its aid stations. */
export function buildOutlineCourse(entry: CatalogEntry, raceYear: number): CourseContent {
  const points = buildPoints(entry);
  const elevation = buildElevation(entry);
  return {
    raceId: entry.id,
    distanceM: entry.distanceM,
    geometry: 'outline',
    points: points.map((point, seq) => ({
      raceId: entry.id,
      seq,
      ...point,
      eleM: entry.elevation ? roundTo(getElevationAt(elevation, point.distM), 1) : null,
    })),
    elevation,
    elevationGainM: entry.elevation?.gainM ?? null,
    pois: assignPoiIds(entry.id, [...buildPlaces(entry, points), ...buildStations(entry, points)]),
    hills: buildHills(entry),
    historicalSplits: buildSplits(entry),
    aidStatus: getAidStatus(entry, raceYear),
    notes: {
      aid: buildAidNote(entry),
      crowds: entry.crowds?.note,
      surface: entry.surface?.note,
      shade: entry.shade?.note,
      wind: entry.wind?.note,
    },
    sources: listSources(entry),
  };
}
