import type { LatLon } from '../../../http/fields.js';

export interface LinePosition extends LatLon {
  /** In the file's unit, which may be feet. */
  elevation: number | null;
}

export interface Line {
  name: string;
  positions: LinePosition[];
}

export interface Waypoint extends LatLon {
  name: string;
  description: string;
  /** The icon or type that the authoring tool assigned. */
  symbol: string;
}

export interface RouteFileContent {
  lines: Line[];
  waypoints: Waypoint[];
}
