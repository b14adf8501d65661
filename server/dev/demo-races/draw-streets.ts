import CheapRuler from 'cheap-ruler';
import type { LatLon } from '../../src/http/fields.js';
import { addDistances, measureLengthM } from '../../src/modules/courses/polyline.js';
import { getClamped } from '../../src/modules/courses/series.js';
import type { DemoRace, GridPoint, Leg } from './types.js';

/** Farmland, so that the fictional streets contradict no real town on the map. */
const START: [number, number] = [-123.17, 44.42];
const CURVE_SEGMENT_COUNT = 40;

interface StreetPoint extends LatLon {
  distM: number;
  /** The street that leads to this point. */
  street: string;
}

function drawLeg(from: GridPoint, { to, via }: Leg): GridPoint[] {
  if (!via) return [to];
  return Array.from({ length: CURVE_SEGMENT_COUNT }, (_, index) => {
    const t = (index + 1) / CURVE_SEGMENT_COUNT;
    const getCoordinate = (axis: 0 | 1): number =>
      (1 - t) ** 2 * from[axis] + 2 * t * (1 - t) * via[axis] + t ** 2 * to[axis];
    return [getCoordinate(0), getCoordinate(1)];
  });
}

function projectGridPoint([east, north]: GridPoint, blockM: number, bearingDeg: number): LatLon {
  const ruler = new CheapRuler(START[1], 'meters');
  const corner = ruler.destination(START, north * blockM, bearingDeg);
  const [lon, lat] = ruler.destination(corner, east * blockM, bearingDeg + 90);
  return { lat, lon };
}

export function drawStreets({ legs, distanceM, gridBearingDeg }: DemoRace): StreetPoint[] {
  const origin: GridPoint = [0, 0];
  const drawAtScale = (blockM: number): Omit<StreetPoint, 'distM'>[] => [
    { street: '', ...projectGridPoint(origin, blockM, gridBearingDeg) },
    ...legs.flatMap((leg, index) =>
      drawLeg(legs[index - 1]?.to ?? origin, leg).map((point) => ({
        street: leg.street,
        ...projectGridPoint(point, blockM, gridBearingDeg),
      })),
    ),
  ];
  const positions = drawAtScale(distanceM / measureLengthM(drawAtScale(1)));
  // The projection changes the length slightly, and the last point must be at distanceM.
  const correction = distanceM / measureLengthM(positions);
  return addDistances(positions).map(({ distM }, index) => ({
    ...getClamped(positions, index),
    distM: distM * correction,
  }));
}
