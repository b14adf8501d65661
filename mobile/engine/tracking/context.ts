import type { Course, Poi } from '../../api/types.gen';
import { buildPlanarRoute, type PlanarRoute } from '../course/candidates';
import { buildGradeSegments, type GradeSegment } from '../course/grades';
import { buildStartLine, type StartLine } from '../course/startLine';

/** What the engine derives from a course once. It is never stored. */
export interface RunContext {
  course: Course | null;
  /** Null in a Quick Run and for a course that is only an outline. */
  route: PlanarRoute | null;
  startLine: StartLine | null;
  grades: readonly GradeSegment[];
  aidStations: readonly Poi[];
  toilets: readonly Poi[];
  turns: readonly Poi[];
}

export function createRunContext(course: Course | null): RunContext {
  const points = course?.geometry === 'route' && course.points.length >= 2 ? course.points : null;
  const pois = course?.pois ?? [];
  return {
    course,
    route: points && buildPlanarRoute(points),
    startLine: points && buildStartLine(points),
    grades: course ? buildGradeSegments(course) : [],
    aidStations: pois.filter(({ kind }) => kind === 'water' || kind === 'aid'),
    toilets: pois.filter(({ kind }) => kind === 'toilet'),
    turns: pois.filter(({ kind }) => kind === 'turn'),
  };
}
