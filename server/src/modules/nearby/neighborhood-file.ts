import { z } from 'zod';
import { latSchema, lonSchema } from '../../http/fields.js';
import { parseFileValue } from '../courses/data-files.js';
import { limitPointCount } from '../courses/polyline.js';
import type { Neighborhood } from './boundary.js';
import { getBounds } from './bounds.js';
import { formatNeighborhoodTitle } from './neighborhood-names.js';
import { placeNameSchema } from './schemas.js';

export const NEIGHBORHOOD_FILE_NAME = 'poi/neighborhoods.geojson';

/** Bounds the size of a response, which carries the rings to the phone. */
const MAX_RING_POINT_COUNT = 100;

const positionSchema = z.tuple([lonSchema, latSchema], z.number());
const polygonSchema = z.array(z.array(positionSchema).min(4)).min(1);

const featureSchema = z.object({
  properties: z.object({ name: placeNameSchema }),
  geometry: z.discriminatedUnion('type', [
    z.object({ type: z.literal('Polygon'), coordinates: polygonSchema }),
    z.object({ type: z.literal('MultiPolygon'), coordinates: z.array(polygonSchema).min(1) }),
  ]),
});

const collectionSchema = z.object({ features: z.array(featureSchema).min(1) });

/** Parses a GeoJSON collection of named polygons. */
export function parseNeighborhoodFile(text: string): Neighborhood[] {
  const { features } = parseFileValue(collectionSchema, JSON.parse(text), 'GeoJSON');
  return features.map(({ properties, geometry }, index) => {
    const rings = geometry.type === 'Polygon' ? geometry.coordinates : geometry.coordinates.flat();
    const boundary = rings
      .map((ring) => ring.map(([lon, lat]) => ({ lat, lon })))
      .map((ring) => limitPointCount(ring, MAX_RING_POINT_COUNT));
    const title = formatNeighborhoodTitle(properties.name);
    return { id: index, title, boundary, ...getBounds(boundary.flat()) };
  });
}
