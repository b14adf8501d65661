import simplify from 'simplify-js';
import type { LatLon } from '../../api/types.gen';
import { createLocalProjection, offsetPosition, type Vector } from '../../lib/geo';
import type { MapPadding } from '../../platform/map';
import { mapStyle } from '../../theme/map';
import type { Camera } from './camera';

const SIMPLIFY_TOLERANCE_PX = 0.6;

interface Viewport {
  width: number;
  height: number;
  padding: MapPadding;
}

export interface MapProjection {
  pixelsPerM: number;
  toPixel(coordinate: LatLon): Vector;
  toCoordinate(pixel: Vector): LatLon;
}

function getExtent(values: number[]): { center: number; length: number } {
  const min = values.reduce((a, b) => Math.min(a, b));
  const max = values.reduce((a, b) => Math.max(a, b));
  return { center: (min + max) / 2, length: Math.max(max - min, mapStyle.minExtentM) };
}

/** Centers `coordinates` within the viewport's padding, north up. Null without coordinates. */
export function fitProjection(
  coordinates: readonly LatLon[],
  { width, height, padding }: Viewport,
): MapProjection | null {
  const [origin] = coordinates;
  if (!origin) return null;

  const toMeters = createLocalProjection(origin);
  const positions = coordinates.map(toMeters);
  const east = getExtent(positions.map(({ x }) => x));
  const north = getExtent(positions.map(({ y }) => y));

  const innerWidth = Math.max(1, width - padding.left - padding.right);
  const innerHeight = Math.max(1, height - padding.top - padding.bottom);
  const pixelsPerM = Math.min(innerWidth / east.length, innerHeight / north.length);
  const centerX = padding.left + innerWidth / 2;
  const centerY = padding.top + innerHeight / 2;

  return {
    pixelsPerM,
    toPixel(coordinate) {
      const { x, y } = toMeters(coordinate);
      return {
        x: centerX + (x - east.center) * pixelsPerM,
        y: centerY - (y - north.center) * pixelsPerM,
      };
    },
    toCoordinate({ x, y }) {
      return offsetPosition(origin, {
        x: east.center + (x - centerX) / pixelsPerM,
        y: north.center - (y - centerY) / pixelsPerM,
      });
    },
  };
}

export function applyCamera(fitted: MapProjection, { zoom, offset }: Camera): MapProjection {
  return {
    pixelsPerM: fitted.pixelsPerM * zoom,
    toPixel(coordinate) {
      const { x, y } = fitted.toPixel(coordinate);
      return { x: x * zoom + offset.x, y: y * zoom + offset.y };
    },
    toCoordinate: ({ x, y }) =>
      fitted.toCoordinate({ x: (x - offset.x) / zoom, y: (y - offset.y) / zoom }),
  };
}

export function createUniformPadding(padding: number): MapPadding {
  return { top: padding, right: padding, bottom: padding, left: padding };
}

/** SVG path data for a line, without the vertices that make no visible difference. */
export function buildLinePath(coordinates: readonly LatLon[], projection: MapProjection): string {
  return simplify(coordinates.map(projection.toPixel), SIMPLIFY_TOLERANCE_PX)
    .map(({ x, y }, index) => `${index === 0 ? 'M' : 'L'}${x.toFixed(1)} ${y.toFixed(1)}`)
    .join('');
}
