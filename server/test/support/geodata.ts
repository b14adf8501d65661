import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { onTestFinished } from 'vitest';
import { getPosition } from './route-files.js';

type Offset = [eastM: number, northM: number];

/** Writes files by relative path into a directory that lasts for one test. */
export function createDirectory(files: Record<string, string | Buffer> = {}) {
  const directory = mkdtempSync(path.join(tmpdir(), 'geodata-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  for (const [name, content] of Object.entries(files)) {
    mkdirSync(path.dirname(path.join(directory, name)), { recursive: true });
    writeFileSync(path.join(directory, name), content);
  }
  return directory;
}

export function toLandmarkCsv(
  listings: [name: string, offset: Offset, designationDate?: string][],
) {
  const rows = listings.map(([name, offset, designationDate = ''], index) => {
    const { lat, lon } = getPosition(offset);
    return `${index},"${name}",1974-03-01,${designationDate},${lat},${lon}`;
  });
  return ['nrhp_reference,name,listed_date,landmark_designated,latitude,longitude', ...rows].join(
    '\n',
  );
}

/** Each neighborhood is a rectangle. */
export function toNeighborhoodGeoJson(
  areas: [name: string, southwest: Offset, northeast: Offset][],
) {
  const features = areas.map(([name, [west, south], [east, north]]) => {
    const corners: Offset[] = [
      [west, south],
      [east, south],
      [east, north],
      [west, north],
      [west, south],
    ];
    const ring = corners.map(getPosition).map(({ lat, lon }) => [lon, lat]);
    return {
      type: 'Feature',
      properties: { name },
      geometry: { type: 'Polygon', coordinates: [ring] },
    };
  });
  return JSON.stringify({ type: 'FeatureCollection', features });
}
