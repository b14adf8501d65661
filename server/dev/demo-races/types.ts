import type { Course, CoursePoint } from '../../src/modules/courses/schemas.js';

/** City blocks east and north of the start. The route is scaled to the race's distance. */
export type GridPoint = [east: number, north: number];

export interface Leg {
  street: string;
  to: GridPoint;
  /** The control point of a curved street. */
  via?: GridPoint;
}

type Section = Required<Pick<CoursePoint, 'distM' | 'surface' | 'shadePct' | 'windExposure'>>;
export type Place = [distM: number, title: string, fact: string];

export interface DemoRace {
  id: string;
  name: string;
  distanceM: number;
  daysAhead: number;
  startHour: number;
  medianPaceSecPerKm: number;
  gridBearingDeg: number;
  legs: Leg[];
  elevation: [distM: number, eleM: number][];
  hillNames: [distM: number, name: string][];
  stations: Record<'water' | 'aid' | 'toilet', number[]>;
  neighborhoods: Place[];
  landmarks: Place[];
  crowds: [distM: number, crowdLevel: 0 | 1 | 2 | 3][];
  sections: Section[];
  notes: Course['notes'];
}
