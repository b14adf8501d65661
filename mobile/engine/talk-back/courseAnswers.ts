import { findCurrentCue } from '../coach/cues/openCues';
import { describeAidDistance, describeStation } from '../coach/rules/aid';
import { describeHillAhead, describeSlope } from '../coach/rules/hill';
import type { Situation } from '../coach/situation';
import { spellDistance } from '../coach/speech/quantities';
import { joinSentences } from '../coach/speech/sentences';
import type { RunProgress } from '../tracking';

/** Why a distance along the course may be wrong, if there is a reason. */
export function describePositionCaveat({ isOffCourse, signal }: RunProgress): string | null {
  if (signal === 'lost') return "That's from before I lost GPS";
  return isOffCourse ? "That's by my route, which you've left" : null;
}

export function answerNextAid(situation: Situation): string {
  const { course, cues, progress } = situation;
  if (!course) return "I don't know of any water on a Quick Run.";
  if (progress.nextAid) {
    const station = describeStation(progress.nextAid.poi, course, situation);
    return joinSentences(station, describePositionCaveat(progress));
  }
  return cues.aidStations.length > 0
    ? "I don't know of any more water before the finish."
    : joinSentences("I don't know where the water is here", course.notes.aid);
}

export function answerNextToilet(situation: Situation): string {
  const { course, progress } = situation;
  const { nextAid, nextToilet } = progress;
  if (!course) return "I don't know of any toilets on a Quick Run.";
  if (nextToilet) {
    const distance = describeAidDistance(nextToilet.poi, course, situation);
    return joinSentences(`Toilets ${distance}`, describePositionCaveat(progress));
  }
  return joinSentences(
    "I don't know of any toilets ahead",
    nextAid
      ? `Ask at the next station, ${describeAidDistance(nextAid.poi, course, situation)}`
      : 'Ask a marshal',
  );
}

export function answerNextHill(situation: Situation): string {
  const { course, progress, units } = situation;
  const { currentHill, nextHill } = progress;
  if (!course) return "I don't know the hills ahead on a Quick Run.";
  if (currentHill) {
    const distance = spellDistance(currentHill.endDistM - progress.courseDistanceM, units);
    const following = nextHill
      ? describeHillAhead(nextHill.hill, situation)
      : "It's the last hill on my map";
    return joinSentences(`${distance} to the top`, describePositionCaveat(progress) ?? following);
  }
  if (nextHill) {
    const { hill } = nextHill;
    const slope = describeSlope(hill, hill.endDistM - hill.startDistM, units);
    return joinSentences(
      describeHillAhead(hill, situation),
      describePositionCaveat(progress) ?? `It's ${slope}`,
    );
  }
  return course.elevation.length > 0
    ? 'No more hills on my map.'
    : "I don't know of any hills ahead. I have no elevation for this course.";
}

export function answerLocation(situation: Situation): string {
  const { coach, cues, progress, units } = situation;
  const courseArea = findCurrentCue(cues.neighborhoods, situation);
  const area = (progress.isOffCourse ? null : courseArea?.subject) ?? coach.nearby.neighborhood;
  const position =
    progress.distanceM > 0 ? `${spellDistance(progress.distanceM, units)} in` : 'at the start';
  return area
    ? `You're in ${area.title}, ${position}.`
    : `You're ${position}. I don't know this area's name.`;
}
