import type { Size } from '../../hooks/useLayout';
import type { Vector } from '../../lib/geo';
import { clamp } from '../../lib/math';

export const MAX_ZOOM = 32;

/** A pixel of the fitted map is drawn at `pixel * zoom + offset`. */
export interface Camera {
  zoom: number;
  offset: Vector;
}

export const FITTED_CAMERA: Camera = { zoom: 1, offset: { x: 0, y: 0 } };

export function getCenter({ width, height }: Size): Vector {
  return { x: width / 2, y: height / 2 };
}

/** Moves the map by `change`, but shows nothing beyond the edges of the fitted map. */
export function panCamera({ zoom, offset }: Camera, change: Vector, size: Size): Camera {
  return {
    zoom,
    offset: {
      x: clamp(offset.x + change.x, size.width * (1 - zoom), 0),
      y: clamp(offset.y + change.y, size.height * (1 - zoom), 0),
    },
  };
}

interface ZoomChange {
  factor: number;
  /** The pixel to zoom around. */
  focus: Vector;
  /** Where `focus` is drawn afterwards. By default it does not move. */
  destination?: Vector;
}

export function zoomCamera(
  camera: Camera,
  { factor, focus, destination = focus }: ZoomChange,
  size: Size,
): Camera {
  const zoom = clamp(camera.zoom * factor, 1, MAX_ZOOM);
  const ratio = zoom / camera.zoom;
  const offset = {
    x: (camera.offset.x - focus.x) * ratio,
    y: (camera.offset.y - focus.y) * ratio,
  };
  return panCamera({ zoom, offset }, destination, size);
}
