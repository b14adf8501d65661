import type { RouteHill } from './route.js';
import type { ElevationSample } from './schemas.js';
import { findMinBy, roundTo } from './series.js';

/** Ground that rises more gently than this counts as flat. */
const FLAT_GRADE = 0.015;
/** A climb ends once the road falls this far below a FLAT_GRADE line drawn from its crest. */
const MAX_INTERRUPTION_M = 5;
const MIN_GAIN_M = 10;
const MIN_GRADE_PCT = 2;

type Climb = Omit<RouteHill, 'isHardest'>;

function getExcessGainM(from: ElevationSample, to: ElevationSample): number {
  return to.eleM - from.eleM - (to.distM - from.distM) * FLAT_GRADE;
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

function findClimbs(elevation: readonly ElevationSample[]): Climb[] {
  const climbs: Climb[] = [];
  let [base] = elevation;
  if (!base) return climbs;
  let crest = base;
  for (const sample of elevation) {
    const pastCrestM = getExcessGainM(crest, sample);
    if (pastCrestM > 0) {
      crest = sample;
    } else if (pastCrestM < -MAX_INTERRUPTION_M || getExcessGainM(base, sample) <= 0) {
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

export function findHills(elevation: readonly ElevationSample[]): RouteHill[] {
  return markHardest(
    findClimbs(elevation).filter(
      (climb) => climb.gainM >= MIN_GAIN_M && climb.avgGradePct >= MIN_GRADE_PCT,
    ),
  );
}
