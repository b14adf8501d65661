import CheapRuler from 'cheap-ruler';
import { zipSync } from 'fflate';
import { FitBaseType, FitEncoder } from 'fit-file-parser';
import { importRoute } from '../../src/modules/courses/import-route.js';
import type { ImportOptions } from '../../src/modules/courses/import-schemas.js';
import { addDistances, getPositionAt } from '../../src/modules/courses/polyline.js';
import { requireRoute } from '../../src/modules/courses/route-file.js';
import { getClamped, interpolateAt, listDistances } from '../../src/modules/courses/series.js';

type Offset = [eastM: number, northM: number];
type Track = { lat: number; lon: number; ele?: number }[];
type Marker = { lat: number; lon: number; name: string };

const ruler = new CheapRuler(40, 'meters');

/** Returns the position at an offset from a fixed origin in Illinois. */
export function getPosition([eastM, northM]: Offset) {
  const [lon, lat] = ruler.offset([-89, 40], eastM, northM);
  return { lat, lon };
}

export function createMarker(name: string, offset: Offset) {
  return { name, ...getPosition(offset) };
}

/** Returns a function that interpolates between [distM, eleM] pairs. */
export function createProfile(...pairs: [number, number][]) {
  const samples = pairs.map(([distM, eleM]) => ({ distM, eleM }));
  return (distM: number) => interpolateAt(samples, distM, ({ eleM }) => eleM);
}

export function drawTrack(
  corners: Offset[],
  getElevation?: (distM: number) => number,
  stepM = 20,
): Track {
  const points = addDistances(corners.map(getPosition));
  return listDistances(getClamped(points, Infinity).distM, stepM).map((distM) => ({
    ...getPositionAt(points, distM),
    ele: getElevation?.(distM),
  }));
}

/** 5 km: north, then a right turn at 3 km. A 40 m climb lies between 1 and 2 km. */
export const sampleTrack = drawTrack(
  [
    [0, 0],
    [0, 3000],
    [2000, 3000],
  ],
  createProfile([1000, 100], [2000, 140]),
);

export function toGpx(tracks: Track[], markers: Marker[] = []) {
  const waypoints = markers.map(
    ({ lat, lon, name }) => `<wpt lat="${lat}" lon="${lon}"><name>${name}</name></wpt>`,
  );
  const lines = tracks.flatMap((track, index) => [
    `<trk><name>Track ${index + 1}</name><trkseg>`,
    ...track.map(
      ({ lat, lon, ele }) => `<trkpt lat="${lat}" lon="${lon}"><ele>${ele ?? ''}</ele></trkpt>`,
    ),
    '</trkseg></trk>',
  ]);
  return ['<?xml version="1.0"?>', '<gpx version="1.1">', ...waypoints, ...lines, '</gpx>'].join(
    '\n',
  );
}

export function toKml(track: Track, markers: Marker[] = []) {
  const points = markers.map(
    ({ lat, lon, name }) =>
      `<Placemark><name>${name}</name><Point><coordinates>${lon},${lat}</coordinates></Point></Placemark>`,
  );
  const coordinates = track.map(({ lat, lon, ele }) => `${lon},${lat},${ele ?? 0}`).join(' ');
  const line = `<Placemark><LineString><coordinates>${coordinates}</coordinates></LineString></Placemark>`;
  return `<kml xmlns="http://www.opengis.net/kml/2.2"><Document>${points.join('')}${line}</Document></kml>`;
}

export function toKmz(track: Track, markers: Marker[] = []) {
  return zipSync({
    'doc.kml': Buffer.from(toKml(track, markers)),
    'images/icon.png': Buffer.from('png'),
  });
}

export function toGeoJson(track: Track, markers: Marker[] = []) {
  const createFeature = (type: string, coordinates: unknown, name?: string) => ({
    type: 'Feature',
    properties: { name },
    geometry: { type, coordinates },
  });
  const line = createFeature(
    'LineString',
    track.map(({ lat, lon, ele }) => [lon, lat, ele]),
  );
  const points = markers.map(({ lat, lon, name }) => createFeature('Point', [lon, lat], name));
  return JSON.stringify({ type: 'FeatureCollection', features: [line, ...points] });
}

export function toTcx(track: Track, markers: Marker[] = []) {
  const toPosition = ({ lat, lon }: Track[number]) =>
    `<Position><LatitudeDegrees>${lat}</LatitudeDegrees><LongitudeDegrees>${lon}</LongitudeDegrees></Position>`;
  const trackpoints = track.map(
    (point) =>
      `<Trackpoint>${toPosition(point)}<AltitudeMeters>${point.ele}</AltitudeMeters></Trackpoint>`,
  );
  const coursePoints = markers.map(
    (marker) => `<CoursePoint><Notes>${marker.name}</Notes>${toPosition(marker)}</CoursePoint>`,
  );
  const course = `<Course><Track>${trackpoints.join('')}</Track>${coursePoints.join('')}</Course>`;
  return `<TrainingCenterDatabase><Courses>${course}</Courses></TrainingCenterDatabase>`;
}

const FIT_RECORD = { message: 20, lat: 0, lon: 1, altitude: 2 };
const FIT_COURSE_POINT = { message: 32, lat: 2, lon: 3, name: 6 };

export function toFit(track: Track, markers: Marker[] = []) {
  const toSemicircles = (number: number, degrees: number) => ({
    number,
    size: 4,
    baseType: FitBaseType.Sint32,
    value: Math.round((degrees * 2 ** 31) / 180),
  });
  const encoder = new FitEncoder();
  for (const { lat, lon, ele = 0 } of track) {
    encoder.writeMessage(FIT_RECORD.message, [
      toSemicircles(FIT_RECORD.lat, lat),
      toSemicircles(FIT_RECORD.lon, lon),
      {
        number: FIT_RECORD.altitude,
        size: 2,
        baseType: FitBaseType.Uint16,
        value: Math.round((ele + 500) * 5),
      },
    ]);
  }
  for (const { lat, lon, name } of markers) {
    const value = FitEncoder.string(name);
    encoder.writeMessage(FIT_COURSE_POINT.message, [
      toSemicircles(FIT_COURSE_POINT.lat, lat),
      toSemicircles(FIT_COURSE_POINT.lon, lon),
      { number: FIT_COURSE_POINT.name, size: value.length, baseType: FitBaseType.String, value },
    ]);
  }
  return encoder.close();
}

export async function parseRoute(content: string | Uint8Array, options?: ImportOptions) {
  return requireRoute(await importRoute(Buffer.from(content), options));
}
