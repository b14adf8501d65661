import type { LatLon } from '../../http/fields.js';
import { isInBounds, type Bounds } from './bounds.js';

/** Finds places by bounding box, through cells of one degree of latitude and longitude. */
export class GridIndex<Place extends LatLon> {
  private readonly placesByCell = new Map<string, Place[]>();

  constructor(places: Place[]) {
    for (const place of places) {
      const cell = `${Math.floor(place.lat)},${Math.floor(place.lon)}`;
      const cellPlaces = this.placesByCell.get(cell) ?? [];
      cellPlaces.push(place);
      this.placesByCell.set(cell, cellPlaces);
    }
  }

  listPlaces(bounds: Bounds): Place[] {
    const cells: Place[][] = [];
    // Near a pole, a box of a few kilometers is wider than 360 degrees.
    const west = Math.max(bounds.west, -180);
    const east = Math.min(bounds.east, 180);
    for (let lat = Math.floor(bounds.south); lat <= bounds.north; lat += 1) {
      for (let lon = Math.floor(west); lon <= east; lon += 1) {
        cells.push(this.placesByCell.get(`${lat},${lon}`) ?? []);
      }
    }
    return cells.flatMap((places) => places.filter((place) => isInBounds(place, bounds)));
  }
}
