import { z } from 'zod';
import { getDistanceM } from '../polyline.js';
import { RouteFileError } from '../route-file-error.js';
import type { Line, LinePosition, RouteFileContent } from './types.js';

/** Segments of one feature that lie further apart are separate lines, not a gap in a recording. */
const MAX_SEGMENT_GAP_M = 2000;

const coordinateSchema = z.union([z.number(), z.string().trim().min(1).pipe(z.coerce.number())]);
const positionSchema = z
  .tuple([coordinateSchema, coordinateSchema], coordinateSchema.nullable().catch(null))
  .transform(([lon, lat, elevation]): LinePosition => ({ lat, lon, elevation: elevation ?? null }));
const positionsSchema = z.array(positionSchema);

/** KML descriptions with markup arrive as { value }. */
const textSchema = z
  .union([z.string(), z.object({ value: z.string() }).transform(({ value }) => value)])
  .catch('');

const lowercaseKeysSchema = z.record(z.string().toLowerCase(), z.unknown());

const objectSchema = z.object({
  type: z.string().toLowerCase(),
  properties: lowercaseKeysSchema.nullish().catch(null),
  features: z.array(z.unknown()).optional(),
  geometries: z.array(z.unknown()).optional(),
  geometry: z.unknown().optional(),
  coordinates: z.unknown().optional(),
});

type Properties = Record<string, unknown>;

function getText(properties: Properties, keys: string[]): string {
  const texts = keys
    .map((key) => textSchema.parse(properties[key]).replace(/<[^<>]*>/g, ' '))
    .map((text) => text.replace(/\s+/g, ' ').trim());
  return [...new Set(texts)].filter(Boolean).join('; ');
}

function joinSegments(name: string, segments: LinePosition[][]): Line[] {
  const groups: LinePosition[][][] = [];
  for (const segment of segments) {
    const group = groups.at(-1);
    const end = group?.at(-1)?.at(-1);
    const [start] = segment;
    if (!start) continue;
    if (group && end && getDistanceM(end, start) <= MAX_SEGMENT_GAP_M) group.push(segment);
    else groups.push([segment]);
  }
  return groups.map((group) => ({ name, positions: group.flat() }));
}

function readPoints(positions: LinePosition[], properties: Properties): RouteFileContent {
  const labels = {
    name: getText(properties, ['name', 'title']),
    description: getText(properties, ['desc', 'description', 'cmt']),
    symbol: getText(properties, ['sym', 'type', 'marker-symbol', 'amenity']),
  };
  return { lines: [], waypoints: positions.map(({ lat, lon }) => ({ lat, lon, ...labels })) };
}

function readSegments(segments: LinePosition[][], properties: Properties): RouteFileContent {
  return { lines: joinSegments(getText(properties, ['name', 'title']), segments), waypoints: [] };
}

function readObject(value: unknown, parentProperties: Properties): RouteFileContent {
  const object = objectSchema.parse(lowercaseKeysSchema.parse(value));
  const properties = object.properties ?? parentProperties;
  switch (object.type) {
    case 'point':
      return readPoints([positionSchema.parse(object.coordinates)], properties);
    case 'multipoint':
      return readPoints(positionsSchema.parse(object.coordinates), properties);
    case 'linestring':
      return readSegments([positionsSchema.parse(object.coordinates)], properties);
    case 'multilinestring':
      return readSegments(z.array(positionsSchema).parse(object.coordinates), properties);
    default: {
      const children = object.features ?? object.geometries ?? [object.geometry];
      return mergeContents(children.filter(Boolean).map((child) => readObject(child, properties)));
    }
  }
}

export function mergeContents(contents: RouteFileContent[]): RouteFileContent {
  return {
    lines: contents.flatMap((content) => content.lines),
    waypoints: contents.flatMap((content) => content.waypoints),
  };
}

export function readGeoJsonObject(value: unknown): RouteFileContent {
  try {
    return readObject(value, {});
  } catch (error) {
    throw new RouteFileError(
      'This file has no readable map data: it is not GeoJSON, or a coordinate is not a number.',
      {
        cause: error,
      },
    );
  }
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new RouteFileError('This GeoJSON file is truncated or damaged. Download it again.', {
      cause: error,
    });
  }
}

export function readGeoJson(text: string): RouteFileContent {
  return readGeoJsonObject(parseJson(text));
}
