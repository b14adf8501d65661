import type { LatLon } from '../../http/fields.js';
import { getElevationAt } from './elevation.js';
import { findPasses } from './polyline.js';
import type { RoutePoint } from './route.js';
import type { ElevationSample } from './schemas.js';
import { getClamped, roundTo } from './series.js';

/** Mid-span is over water, so a route that comes this close to it is on the bridge. */
const MAX_MIDSPAN_OFFSET_M = 60;
/** A profile that rises this far above a bridge's ends was measured on the deck. */
const MIN_MEASURED_RISE_M = 10;

interface Bridge {
  midspan: LatLon;
  lengthM: number;
  /** The water level plus the published clearance. Without it, the deck is a straight line. */
  crestEleM?: number;
}

/** Bridges whose deck cannot be inferred from terrain elevation. docs/courses.md has the sources. */
const BRIDGES: Record<string, Bridge> = {
  ambassador: { midspan: { lat: 42.312, lon: -83.0741 }, lengthM: 2286, crestEleM: 175 + 46 },
  brooklyn: { midspan: { lat: 40.7057, lon: -73.9964 }, lengthM: 1834, crestEleM: 38.7 },
  macArthur: { midspan: { lat: 25.7871, lon: -80.1826 }, lengthM: 752, crestEleM: 20.7 },
  richmondLee: { midspan: { lat: 37.5308, lon: -77.4504 }, lengthM: 1400 },
};

/** Returns the deck's start, crest and end, or nothing if the profile already has the climb. */
function buildDeck(
  { lengthM, crestEleM }: Bridge,
  midspanDistM: number,
  elevation: ElevationSample[],
): ElevationSample[] | undefined {
  const getSample = (distM: number): ElevationSample => ({
    distM,
    eleM: getElevationAt(elevation, distM),
  });
  const start = getSample(midspanDistM - lengthM / 2);
  const end = getSample(midspanDistM + lengthM / 2);
  const straightEleM = (start.eleM + end.eleM) / 2;
  if (getSample(midspanDistM).eleM - straightEleM >= MIN_MEASURED_RISE_M) return undefined;
  return [start, { distM: midspanDistM, eleM: crestEleM ?? straightEleM }, end];
}

function isOnDeck(distM: number, deck: ElevationSample[]): boolean {
  return distM > getClamped(deck, 0).distM && distM < getClamped(deck, Infinity).distM;
}

/** Raises the profile to the deck of each known bridge that the route crosses. */
export function addBridgeDecks(
  elevation: ElevationSample[],
  points: RoutePoint[],
): ElevationSample[] {
  if (elevation.length === 0) return elevation;
  const decks = Object.values(BRIDGES).flatMap((bridge) =>
    findPasses(points, bridge.midspan, MAX_MIDSPAN_OFFSET_M)
      .map(({ distM }) => buildDeck(bridge, distM, elevation))
      .filter((deck) => deck !== undefined),
  );
  return elevation.map(({ distM, eleM }) => {
    const deck = decks.find((candidate) => isOnDeck(distM, candidate));
    return { distM, eleM: deck ? Math.max(eleM, roundTo(getElevationAt(deck, distM), 1)) : eleM };
  });
}
