import { convertPace } from '../../../lib/units';
import { findFact, type Fact } from '../memory/facts';
import { getRaceFraction, isOnClimb, type Candidate, type Situation } from '../situation';
import { spellDuration, spellMargin, spellPace } from '../speech/quantities';

/** The part of a race, as fractions of its distance, in which each kind of fact is of use. */
const RACE_WINDOWS: Partial<Record<Fact['type'], [number, number]>> = {
  start_habit: [0, 0.1],
  course: [0.03, 0.3],
  best: [0.06, 0.3],
  finish_habit: [0.6, 0.75],
  dedication: [0.8, 0.98],
};
const MIN_PACE_COMPARISON_DISTANCE_M = 1300;
const USUAL_PACE_TOLERANCE_SEC = 5;
const MIN_LONGEST_RUN_MARGIN_M = 300;

type Recollection = Pick<Candidate, 'fact' | 'remarkKey'>;

function compareWithUsualPace(usualSecPerKm: number, situation: Situation): Recollection | null {
  const { course, progress, units } = situation;
  const { averagePaceSecPerKm, distanceM } = progress;
  if (course || !averagePaceSecPerKm || distanceM < MIN_PACE_COMPARISON_DISTANCE_M) return null;
  const differenceSec = convertPace(averagePaceSecPerKm - usualSecPerKm, units);
  const difference = spellMargin(differenceSec);
  const comparison =
    Math.abs(differenceSec) < USUAL_PACE_TOLERANCE_SEC
      ? 'right on it'
      : `${difference} ${differenceSec < 0 ? 'quicker' : 'easier'}`;
  return { fact: `Your usual pace is ${spellPace(usualSecPerKm, units)}. Today is ${comparison}.` };
}

function recallFact(fact: Fact, situation: Situation): Recollection | null {
  switch (fact.type) {
    case 'usual_pace':
      return compareWithUsualPace(fact.paceSecPerKm, situation);
    case 'longest_run':
      return situation.progress.distanceM > fact.distanceM + MIN_LONGEST_RUN_MARGIN_M
        ? { fact: 'This is now your longest run with me.', remarkKey: 'milestone' }
        : null;
    case 'start_habit':
      return fact.isFast
        ? { fact: 'Last time you started too fast.', remarkKey: 'rememberedHabit' }
        : null;
    case 'finish_habit':
      return fact.isFading && !isOnClimb(situation.progress)
        ? { fact: 'Last time you faded late, so stay smooth now.', remarkKey: 'rememberedHabit' }
        : null;
    case 'course':
      return {
        fact: `Last time here: ${spellDuration(fact.timeSec)}.`,
        remarkKey: 'rememberedTime',
      };
    case 'best':
      return findFact(situation.coach.rememberedFacts, 'course')?.timeSec === fact.timeSec
        ? null
        : { fact: `Your best at this distance is ${spellDuration(fact.timeSec)}.` };
    case 'dedication':
      return { fact: `You told me you run for ${fact.dedicatee}.`, remarkKey: 'dedication' };
    default:
      return null;
  }
}

function isFactDue(fact: Fact, situation: Situation): boolean {
  if (situation.coach.usedOnceIds.includes(fact.type)) return false;
  const window = RACE_WINDOWS[fact.type];
  if (!window) return true;
  const raceFraction = getRaceFraction(situation);
  return raceFraction !== null && raceFraction >= window[0] && raceFraction < window[1];
}

export function proposeMemory(situation: Situation): Candidate | null {
  const { statedFacts, rememberedFacts } = situation.coach;
  for (const fact of [...statedFacts, ...rememberedFacts]) {
    const recollection = isFactDue(fact, situation) && recallFact(fact, situation);
    if (recollection) return { kind: 'memory', ...recollection, onceId: fact.type };
  }
  return null;
}
