import type { Course, CoursePoint, Hill, Poi } from '../../../api/types.gen';
import type { Units } from '../../../lib/units';
import { createCue, type Cue, type CueWindow } from './cue';
import { createMilestoneCues, type Milestone } from './milestones';
import { findSlowdowns, type Slowdown } from './slowdowns';
import { findStretches, MIN_STRETCH_LENGTH_M, type Stretch } from './stretches';

const TURN_WINDOW: CueWindow = { fromM: -120, untilM: -5 };
const AID_WINDOW: CueWindow = { fromM: -400, untilM: -10 };
const HILL_WINDOW: CueWindow = { fromM: -800, untilM: -10 };
const CLIMB_WINDOW: CueWindow = { fromM: 0, untilM: 120 };
const CREST_WINDOW: CueWindow = { fromM: 0, untilM: 150 };
const LANDMARK_WINDOW: CueWindow = { fromM: -250, untilM: 0 };
const AREA_WINDOW: CueWindow = { fromM: 0, untilM: 600 };
const STRETCH_WINDOW: CueWindow = { fromM: -50, untilM: 180 };

const MIN_TURN_ANGLE_DEG = 40;
const MIN_COACHED_CLIMB_LENGTH_M = 250;
const MIN_SHADED_PCT = 60;
const MAX_UNSHADED_PCT = 20;

/** What the coach can announce along a course. Each list is sorted by distance. */
export interface CourseCues {
  turns: Cue<Poi>[];
  aidStations: Cue<Poi>[];
  hills: Cue<Hill>[];
  climbs: Cue<Hill>[];
  crests: Cue<Hill>[];
  neighborhoods: Cue<Poi>[];
  landmarks: Cue<Poi>[];
  crowds: Cue<Poi>[];
  surfaces: Cue<Stretch<string>>[];
  shade: Cue<Stretch<'shaded' | 'unshaded'>>[];
  wind: Cue<Stretch<'high'>>[];
  slowdowns: Cue<Slowdown>[];
  milestones: Record<Units, Cue<Milestone>[]>;
  /** Every distance at which a cue opens. Crossing one is an event. */
  triggers: { distM: number }[];
}

function createCues<Subject extends { distM: number }>(
  subjects: readonly Subject[],
  window: CueWindow,
): Cue<Subject>[] {
  return subjects
    .map((subject) => createCue(subject, subject.distM, window))
    .sort((a, b) => a.distM - b.distM);
}

/** An area ends where the next one of its kind begins. */
function createAreaCues(pois: readonly Poi[]): Cue<Poi>[] {
  return createCues(pois, AREA_WINDOW).map((cue, index, cues) => ({
    ...cue,
    untilDistM: Math.min(cue.untilDistM, cues[index + 1]?.distM ?? Infinity),
  }));
}

function classifyShade({ shadePct }: CoursePoint): 'shaded' | 'unshaded' | undefined {
  if (shadePct === undefined) return undefined;
  if (shadePct >= MIN_SHADED_PCT) return 'shaded';
  return shadePct <= MAX_UNSHADED_PCT ? 'unshaded' : undefined;
}

/** The surface on which the course begins is not a change. */
function findSurfaceChanges(points: readonly CoursePoint[]): Stretch<string>[] {
  return findStretches(points, (point) => point.surface).filter(
    (stretch, index, stretches) =>
      stretch.distM >= MIN_STRETCH_LENGTH_M && stretch.value !== stretches[index - 1]?.value,
  );
}

export function createCourseCues(course: Course | null): CourseCues {
  const { pois = [], hills = [], points = [], historicalSplits = [] } = course ?? {};
  const getPois = (...kinds: Poi['kind'][]): Poi[] =>
    pois.filter((poi) => kinds.includes(poi.kind));
  const turns = getPois('turn').filter(({ angleDeg = 90 }) => angleDeg >= MIN_TURN_ANGLE_DEG);
  const longHills = hills.filter(
    (hill) => hill.isHardest || hill.endDistM - hill.startDistM >= MIN_COACHED_CLIMB_LENGTH_M,
  );
  const exposedStretches = findStretches(points, ({ windExposure }) =>
    windExposure === 'high' ? windExposure : undefined,
  );

  const cueLists = {
    turns: createCues(turns, TURN_WINDOW),
    aidStations: createCues(getPois('water', 'aid'), AID_WINDOW),
    hills: hills.map((hill) => createCue(hill, hill.startDistM, HILL_WINDOW)),
    climbs: longHills.map((hill) => createCue(hill, hill.startDistM, CLIMB_WINDOW)),
    crests: longHills.map((hill) => createCue(hill, hill.endDistM, CREST_WINDOW)),
    neighborhoods: createAreaCues(getPois('neighborhood')),
    landmarks: createCues(getPois('landmark'), LANDMARK_WINDOW),
    crowds: createAreaCues(getPois('crowd')),
    surfaces: createCues(findSurfaceChanges(points), STRETCH_WINDOW),
    shade: createCues(findStretches(points, classifyShade), STRETCH_WINDOW),
    wind: createCues(exposedStretches, STRETCH_WINDOW),
    slowdowns: createCues(findSlowdowns(historicalSplits), AREA_WINDOW),
  };
  const milestones = {
    km: createMilestoneCues(course?.distanceM, 'km'),
    mi: createMilestoneCues(course?.distanceM, 'mi'),
  };
  const triggers = [...Object.values(cueLists), ...Object.values(milestones)]
    .flatMap((cues) => cues.map((cue) => ({ distM: cue.fromDistM })))
    .sort((a, b) => a.distM - b.distM);
  return { ...cueLists, milestones, triggers };
}
