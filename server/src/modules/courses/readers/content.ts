import type { LatLon } from '../../../http/fields.js';
import { getDistanceM } from '../polyline.js';
import { RouteFileError } from '../route-file-error.js';
import type { Line, LinePosition, RouteFileContent, Waypoint } from './types.js';

/** Segments of one feature that lie further apart are separate lines, not a gap in a recording. */
const MAX_SEGMENT_GAP_M = 2000;
const MAX_QUOTED_LENGTH = 30;

/** A feature's labels, by lowercase key. */
export type Labels = ReadonlyMap<string, string>;

/** Joins the labels under `keys` as plain text. A description may contain HTML. */
function formatLabels(labels: Labels, keys: string[]): string {
  const texts = keys
    .map((key) => (labels.get(key) ?? '').replace(/<[^<>]*>/g, ' '))
    .map((text) => text.replace(/\s+/g, ' ').trim());
  return [...new Set(texts)].filter(Boolean).join('; ');
}

function formatName(labels: Labels): string {
  return formatLabels(labels, ['name', 'title']);
}

export function createWaypoint({ lat, lon }: LatLon, labels: Labels): Waypoint {
  return {
    lat,
    lon,
    name: formatName(labels),
    description: formatLabels(labels, ['desc', 'description', 'cmt', 'notes']),
    symbol: formatLabels(labels, ['sym', 'type', 'pointtype', 'marker-symbol', 'amenity']),
  };
}

/** Joins one feature's consecutive segments into lines. */
export function createLines(segments: LinePosition[][], labels: Labels): Line[] {
  const groups: LinePosition[][][] = [];
  for (const segment of segments) {
    const group = groups.at(-1);
    const end = group?.at(-1)?.at(-1);
    const [start] = segment;
    if (!start) continue;
    if (group && end && getDistanceM(end, start) <= MAX_SEGMENT_GAP_M) group.push(segment);
    else groups.push([segment]);
  }
  return groups.map((group) => ({ name: formatName(labels), positions: group.flat() }));
}

function parseDegrees(text: string): number {
  const degrees = Number(text);
  if (Number.isFinite(degrees)) return degrees;
  const quoted = text.trim().slice(0, MAX_QUOTED_LENGTH);
  throw new RouteFileError(`This file has a coordinate that is not a number: ${quoted}`);
}

/** Returns undefined for coordinates with no digit, which a device writes while it has no fix. */
export function parsePosition(
  latText = '',
  lonText = '',
  elevationText = '',
): LinePosition | undefined {
  if (!/\d/.test(latText) || !/\d/.test(lonText)) return undefined;
  const elevation = Number.parseFloat(elevationText);
  return {
    lat: parseDegrees(latText),
    lon: parseDegrees(lonText),
    elevation: Number.isFinite(elevation) ? elevation : null,
  };
}

export function mergeContents(contents: RouteFileContent[]): RouteFileContent {
  return {
    lines: contents.flatMap((content) => content.lines),
    waypoints: contents.flatMap((content) => content.waypoints),
  };
}
