import { z } from 'zod';
import { RouteFileError } from '../route-file-error.js';
import { createLines, createWaypoint, mergeContents, type Labels } from './content.js';
import type { LinePosition, RouteFileContent } from './types.js';

const coordinateSchema = z.union([z.number(), z.string().trim().min(1).pipe(z.coerce.number())]);
const positionSchema = z
  .tuple([coordinateSchema, coordinateSchema], coordinateSchema.nullable().catch(null))
  .transform(([lon, lat, elevation]): LinePosition => ({ lat, lon, elevation: elevation ?? null }));
const positionsSchema = z.array(positionSchema);

/** A description with markup that was converted from KML is { value }. */
const labelSchema = z
  .union([z.string(), z.object({ value: z.string() }).transform(({ value }) => value)])
  .catch('');

const lowercaseKeySchema = z.string().toLowerCase();
const lowercaseKeysSchema = z.record(lowercaseKeySchema, z.unknown());
const labelsSchema = z
  .record(lowercaseKeySchema, labelSchema)
  .transform((properties): Labels => new Map(Object.entries(properties)));

const objectSchema = z.object({
  type: z.string().toLowerCase(),
  properties: labelsSchema.nullish().catch(null),
  features: z.array(z.unknown()).optional(),
  geometries: z.array(z.unknown()).optional(),
  geometry: z.unknown().optional(),
  coordinates: z.unknown().optional(),
});

function readPoints(positions: LinePosition[], labels: Labels): RouteFileContent {
  return { lines: [], waypoints: positions.map((position) => createWaypoint(position, labels)) };
}

function readSegments(segments: LinePosition[][], labels: Labels): RouteFileContent {
  return { lines: createLines(segments, labels), waypoints: [] };
}

function readObject(value: unknown, parentLabels: Labels): RouteFileContent {
  const object = objectSchema.parse(lowercaseKeysSchema.parse(value));
  const labels = object.properties ?? parentLabels;
  switch (object.type) {
    case 'point':
      return readPoints([positionSchema.parse(object.coordinates)], labels);
    case 'multipoint':
      return readPoints(positionsSchema.parse(object.coordinates), labels);
    case 'linestring':
      return readSegments([positionsSchema.parse(object.coordinates)], labels);
    case 'multilinestring':
      return readSegments(z.array(positionsSchema).parse(object.coordinates), labels);
    default: {
      const children = object.features ?? object.geometries ?? [object.geometry];
      return mergeContents(children.filter(Boolean).map((child) => readObject(child, labels)));
    }
  }
}

export function readGeoJson(text: string): RouteFileContent {
  try {
    return readObject(JSON.parse(text), new Map());
  } catch (error) {
    const message =
      error instanceof SyntaxError
        ? 'This GeoJSON file is truncated or damaged. Download it again.'
        : 'This file has no readable map data: it is not GeoJSON, or a coordinate is not a number.';
    throw new RouteFileError(message, { cause: error });
  }
}
