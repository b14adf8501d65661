import type { Course } from '../../../api/types.gen';
import { getSpokenCount, type Candidate, type Situation } from '../situation';
import { spellCount } from '../speech/numbers';
import { spellDistance, spellMarker, spellPace, spellRoundedDuration } from '../speech/quantities';
import { fitsInLine, formatSentence, joinSentences } from '../speech/sentences';
import { isAidExpected } from './aid';

const BRIEFED_TOPICS = ['crowds', 'wind', 'shade'] as const;

function describeGoal({ progress, units }: Situation): string {
  const { goalTimeSec, targetPaceSecPerKm } = progress;
  if (!goalTimeSec || !targetPaceSecPerKm) {
    return "No goal time today, so I'll report your pace without judging it.";
  }
  const pace = spellPace(targetPaceSecPerKm, units);
  return `Your goal is ${spellRoundedDuration(goalTimeSec)}. That's ${pace}, on average.`;
}

function describeHills(course: Course, { units }: Situation): string {
  const hardestHill = course.hills.find((hill) => hill.isHardest);
  if (!hardestHill) {
    return course.elevation.length > 0
      ? 'This course has no real hills.'
      : "I don't know this course's hills.";
  }
  const subject = course.hills.length > 1 ? 'The hardest' : 'It';
  const name = hardestHill.name ? ` is ${hardestHill.name},` : ' starts';
  return joinSentences(
    `${spellCount(course.hills.length, 'climb')} on my map`,
    `${subject}${name} at ${spellMarker(hardestHill.startDistM, units)}`,
  );
}

function describeAid(course: Course, { cues, units }: Situation): string {
  const firstStation = cues.aidStations[0];
  if (!firstStation) return "I don't know where the water is on this course, so watch for signs.";
  const stops = spellCount(cues.aidStations.length, 'water stop');
  return joinSentences(
    isAidExpected(course) ? `${stops} expected` : stops,
    `The first is at ${spellMarker(firstStation.distM, units)}`,
  );
}

function describeConditions({ notes }: Course): string[] {
  return BRIEFED_TOPICS.filter((topic) => notes[topic])
    .map((topic) => formatSentence(`${topic}: ${notes[topic]}`))
    .filter(fitsInLine);
}

/** One part a minute, for as long as the runner waits in the corral. */
export function proposeBriefing(situation: Situation): Candidate | null {
  const { coach, course, units } = situation;
  if (!course) return null;
  const partIndex = getSpokenCount(coach, 'briefing');
  const fact = [
    `${coach.raceName ?? 'Race day'}: ${spellDistance(course.distanceM, units)}.`,
    describeHills(course, situation),
    describeAid(course, situation),
    describeGoal(situation),
    ...describeConditions(course),
  ][partIndex];
  if (!fact) return null;
  return { kind: 'briefing', fact, remarkKey: partIndex === 0 ? 'briefing' : undefined };
}
