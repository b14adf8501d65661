import { assignPoiIds, createEmptyCourse } from '../../src/modules/courses/compose.js';
import { mergeRoute } from '../../src/modules/courses/merge-route.js';
import { buildRoute } from '../../src/modules/courses/build-route.js';
import { getElevationAt } from '../../src/modules/courses/elevation.js';
import { isOnHill } from '../../src/modules/courses/hills.js';
import { getPositionAt } from '../../src/modules/courses/polyline.js';
import type { Route, RoutePoi } from '../../src/modules/courses/route.js';
import {
  courseSourceSchema,
  type CourseContent,
  type HistoricalSplit,
} from '../../src/modules/courses/schemas.js';
import { getClamped, listDistances } from '../../src/modules/courses/series.js';
import { nameTurns } from '../../src/modules/courses/turns.js';
import { createStation } from '../../src/modules/courses/stations.js';
import { drawStreets } from './draw-streets.js';
import type { DemoRace, Place } from './types.js';

const STREET_LOOKAHEAD_M = 40;
const SPLIT_COUNT = 8;
const CROWD_TITLES = ['No crowds', 'Thin crowds', 'Steady crowds', 'Dense crowds'] as const;
const SLOWDOWN_PER_GRADE = 3;
/** Pace relative to the median, and how much of it is lost between the start and the finish. */
const FIELD_GROUPS = [
  { percentile: 10, paceRatio: 0.78, fade: 0.03 },
  { percentile: 50, paceRatio: 1, fade: 0.08 },
  { percentile: 90, paceRatio: 1.27, fade: 0.14 },
];

function buildDemoRoute(race: DemoRace): Route {
  const { distanceM, elevation } = race;
  const points = drawStreets(race);
  const rawElevation = elevation.map(([distM, eleM]) => ({ distM, eleM }));
  const route = buildRoute({ distanceM, points, rawElevation }, []);
  const cues = route.pois
    .filter((turn) => turn.direction !== 'u-turn')
    .map((turn) => ({
      ...turn,
      street: points.find(({ distM }) => distM > turn.distM + STREET_LOOKAHEAD_M)?.street,
    }));
  return { ...route, pois: nameTurns(route.pois, cues, 0) };
}

function buildPois(race: DemoRace, { points }: Route): RoutePoi[] {
  const createPlaces = (kind: RoutePoi['kind'], places: Place[]): RoutePoi[] =>
    places.map(([distM, title, fact]) => ({
      kind,
      distM,
      title,
      fact,
      ...getPositionAt(points, distM),
    }));
  const stations = (['water', 'aid', 'toilet'] as const).flatMap((kind) =>
    race.stations[kind].map((distM) => createStation(points, kind, distM)),
  );
  const crowds = race.crowds.map(([distM, crowdLevel]): RoutePoi => ({
    kind: 'crowd',
    distM,
    title: CROWD_TITLES[crowdLevel],
    crowdLevel,
    ...getPositionAt(points, distM),
  }));
  return [
    ...stations,
    ...crowds,
    ...createPlaces('neighborhood', race.neighborhoods),
    ...createPlaces('landmark', race.landmarks),
  ];
}

function buildSplits(race: DemoRace, { elevation }: Route): HistoricalSplit[] {
  const stepM = Math.round(race.distanceM / SPLIT_COUNT / 1000) * 1000;
  const checkpoints = listDistances(race.distanceM, stepM);
  return FIELD_GROUPS.flatMap(({ percentile, paceRatio, fade }) =>
    checkpoints.slice(1).map((distM, index) => {
      const fromM = getClamped(checkpoints, index);
      const grade =
        (getElevationAt(elevation, distM) - getElevationAt(elevation, fromM)) / (distM - fromM);
      const slowdown = SLOWDOWN_PER_GRADE * grade + fade * (distM / race.distanceM - 0.5);
      const medianPaceSecPerKm = Math.round(race.medianPaceSecPerKm * paceRatio * (1 + slowdown));
      return { raceId: race.id, distM, percentile, medianPaceSecPerKm };
    }),
  );
}

export function buildDemoCourse(race: DemoRace, year: number): CourseContent {
  const route = buildDemoRoute(race);
  const raceId = race.id;
  const layers: CourseContent = {
    ...createEmptyCourse(raceId, race.distanceM),
    points: race.sections.map((section, seq) => ({
      raceId,
      seq,
      eleM: null,
      ...section,
      ...getPositionAt(route.points, section.distM),
    })),
    hills: route.hills.map((hill) => ({
      raceId,
      ...hill,
      name: race.hillNames.find(([distM]) => isOnHill(distM, hill))?.[1],
    })),
    pois: assignPoiIds(raceId, buildPois(race, route)),
    historicalSplits: buildSplits(race, route),
    aidStatus: 'current',
    notes: race.notes,
  };
  const sources = courseSourceSchema.shape.layer.options.map((layer) => ({
    layer,
    source: 'Fictional demo data',
    year,
  }));
  return { ...mergeRoute(layers, route), sources };
}
