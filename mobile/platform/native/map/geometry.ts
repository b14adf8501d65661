import type { LatLon } from '../../../api/types.gen';
import { offsetPosition } from '../../../lib/geo';
import type { MapLine, MapMarker } from '../../map';

interface Bounds {
  ne: GeoJSON.Position;
  sw: GeoJSON.Position;
}

function toPosition({ lat, lon }: LatLon): GeoJSON.Position {
  return [lon, lat];
}

/** The box around `coordinates`, extended by `marginM` on each side. Null without coordinates. */
export function getBounds(coordinates: LatLon[], marginM: number): Bounds | null {
  if (coordinates.length === 0) return null;
  const getCorner = (selectValue: (a: number, b: number) => number): LatLon =>
    coordinates.reduce((a, b) => ({
      lat: selectValue(a.lat, b.lat),
      lon: selectValue(a.lon, b.lon),
    }));
  return {
    ne: toPosition(offsetPosition(getCorner(Math.max), { x: marginM, y: marginM })),
    sw: toPosition(offsetPosition(getCorner(Math.min), { x: -marginM, y: -marginM })),
  };
}

export function toLineFeatures(lines: MapLine[]): GeoJSON.FeatureCollection {
  return {
    type: 'FeatureCollection',
    features: lines.map(({ coordinates, ...properties }, index) => ({
      type: 'Feature',
      geometry: { type: 'LineString', coordinates: coordinates.map(toPosition) },
      properties: { ...properties, index },
    })),
  };
}

export function toMarkerFeatures(markers: MapMarker[]): GeoJSON.FeatureCollection {
  return {
    type: 'FeatureCollection',
    features: markers.map(({ coordinate, ...properties }, index) => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: toPosition(coordinate) },
      properties: { ...properties, index },
    })),
  };
}
