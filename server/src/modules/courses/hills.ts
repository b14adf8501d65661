import type { RouteHill } from './route.js';
import type { ElevationSample } from './schemas.js';
import { findMinBy, roundTo, sumValues } from './series.js';

/** Ground that rises more gently than this counts as flat. */
const FLAT_GRADE = 0.015;
/** A long climb is gentler than a hill, and counts because of its height. */
const LONG_CLIMB_GRADE = 0.01;
const MIN_LONG_CLIMB_GAIN_M = 40;
/** A climb ends once the road falls this far below a line that rises from its crest at minGrade. */
const MAX_INTERRUPTION_M = 5;
const MIN_GAIN_M = 10;
const MIN_GRADE_PCT = 2;
/** A climb of this height is a hill even below MIN_GRADE_PCT. */
const MIN_GENTLE_GAIN_M = 20;
/** A climb must be this many times the standard deviation of the noise around it. */
const MIN_GAIN_TO_NOISE_RATIO = 3;
const NOISE_MARGIN_M = 300;

type Climb = Omit<RouteHill, 'isHardest'>;

function getExcessGainM(from: ElevationSample, to: ElevationSample, grade: number): number {
  return to.eleM - from.eleM - (to.distM - from.distM) * grade;
}

function measureClimb(base: ElevationSample, crest: ElevationSample): Climb {
  const gainM = crest.eleM - base.eleM;
  return {
    startDistM: base.distM,
    endDistM: crest.distM,
    gainM: roundTo(gainM, 1),
    avgGradePct: roundTo((100 * gainM) / (crest.distM - base.distM), 1),
  };
}

function findClimbs(elevation: readonly ElevationSample[], minGrade: number): Climb[] {
  const climbs: Climb[] = [];
  let [base] = elevation;
  if (!base) return climbs;
  let crest = base;
  for (const sample of elevation) {
    const pastCrestM = getExcessGainM(crest, sample, minGrade);
    if (pastCrestM > 0) {
      crest = sample;
    } else if (pastCrestM < -MAX_INTERRUPTION_M || getExcessGainM(base, sample, minGrade) <= 0) {
      if (crest !== base) climbs.push(measureClimb(base, crest));
      base = sample;
      crest = sample;
    }
  }
  return crest === base ? climbs : [...climbs, measureClimb(base, crest)];
}

/** Height counts most: a climb of half the gain must be four times as steep to be as hard. */
function scoreDifficulty(climb: Climb): number {
  return climb.gainM * Math.sqrt(climb.avgGradePct);
}

export function markHardest<Item extends Climb>(
  climbs: readonly Item[],
): (Item & { isHardest: boolean })[] {
  const hardest = findMinBy(climbs, (climb) => -scoreDifficulty(climb));
  return climbs.map((climb) => ({ ...climb, isHardest: climb === hardest }));
}

function isHill({ gainM, avgGradePct }: Climb): boolean {
  return gainM >= (avgGradePct >= MIN_GRADE_PCT ? MIN_GAIN_M : MIN_GENTLE_GAIN_M);
}

function exceedsNoise(climb: Climb, noise: readonly ElevationSample[]): boolean {
  const fromM = climb.startDistM - NOISE_MARGIN_M;
  const toM = climb.endDistM + NOISE_MARGIN_M;
  const squares = noise
    .filter(({ distM }) => distM >= fromM && distM <= toM)
    .map(({ eleM }) => eleM ** 2);
  const deviationM = Math.sqrt(sumValues(squares) / Math.max(1, squares.length));
  return climb.gainM >= MIN_GAIN_TO_NOISE_RATIO * deviationM;
}

export function isOnHill(distM: number, hill: Climb): boolean {
  return distM >= hill.startDistM && distM <= hill.endDistM;
}

export function getOverlapM(climb: Climb, other: Climb): number {
  return Math.min(climb.endDistM, other.endDistM) - Math.max(climb.startDistM, other.startDistM);
}

/** A long climb replaces the hills on it, unless they are most of its gain. */
function addLongClimbs(hills: Climb[], elevation: readonly ElevationSample[]): Climb[] {
  const longClimbs = findClimbs(elevation, LONG_CLIMB_GRADE).filter((climb) => {
    const hillGains = hills
      .filter((hill) => getOverlapM(hill, climb) > 0)
      .map(({ gainM }) => gainM);
    return climb.gainM >= Math.max(MIN_LONG_CLIMB_GAIN_M, 2 * sumValues(hillGains));
  });
  const otherHills = hills.filter((hill) =>
    longClimbs.every((climb) => getOverlapM(hill, climb) <= 0),
  );
  return [...otherHills, ...longClimbs].sort((a, b) => a.startDistM - b.startDistM);
}

export function findHills(
  elevation: readonly ElevationSample[],
  noise: readonly ElevationSample[] = [],
): RouteHill[] {
  const hills = findClimbs(elevation, FLAT_GRADE).filter(
    (climb) => isHill(climb) && exceedsNoise(climb, noise),
  );
  return markHardest(addLongClimbs(hills, elevation));
}
