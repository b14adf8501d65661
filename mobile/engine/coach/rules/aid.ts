import type { Course, Poi } from '../../../api/types.gen';
import { METERS_PER_KM } from '../../../lib/units';
import { findOpenCue } from '../cues/openCues';
import { getSpokenCount, type Candidate, type Situation } from '../situation';
import { spellDistance } from '../speech/quantities';
import { joinSentences } from '../speech/sentences';

const MERGE_WINDOW_SEC = 60;
const MIN_MERGE_WINDOW_M = 200;
/** Points closer than this are one stop. */
const SAME_STOP_DISTANCE_M = 50;
const STATIONS_PER_REMARK = 2;

/** Whether the aid data is undated or old, and the runner has not confirmed it. */
export function isAidExpected(course: Course): boolean {
  return course.aidStatus === 'expected' || course.aidStatus === 'unknown';
}

/** "in a quarter mile", or "expected in a quarter mile". */
export function describeAidDistance(poi: Poi, course: Course, situation: Situation): string {
  const distance = spellDistance(poi.distM - situation.progress.courseDistanceM, situation.units);
  return `${isAidExpected(course) ? 'expected in' : 'in'} ${distance}`;
}

export function describeStation(station: Poi, course: Course, situation: Situation): string {
  const hasToilets = course.pois.some(
    (poi) => poi.kind === 'toilet' && Math.abs(poi.distM - station.distM) < SAME_STOP_DISTANCE_M,
  );
  const name = station.kind === 'aid' ? 'Aid station' : 'Water';
  const distance = describeAidDistance(station, course, situation);
  return `${name}${hasToilets ? ' and toilets' : ''} ${distance}`;
}

export function proposeAid(situation: Situation): Candidate | null {
  const { coach, course, cues, progress, units } = situation;
  const cue = findOpenCue(cues.aidStations, 'aid', situation);
  if (!cue || !course) return null;

  // A station whose own line would fall inside the cooldown joins this line.
  const speedMps = progress.paceSecPerKm ? METERS_PER_KM / progress.paceSecPerKm : 0;
  const mergeLimitDistM = cue.distM + Math.max(MIN_MERGE_WINDOW_M, speedMps * MERGE_WINDOW_SEC);
  const lastCue = cues.aidStations.findLast(({ distM }) => distM <= mergeLimitDistM) ?? cue;
  const gapM = lastCue.distM - cue.distM;
  const followUp =
    gapM < SAME_STOP_DISTANCE_M ? '' : `, and more ${spellDistance(gapM, units)} later`;
  const isLast = cues.aidStations.length > 2 && lastCue === cues.aidStations.at(-1);
  return {
    kind: 'aid',
    fact: joinSentences(
      describeStation(cue.subject, course, situation) + followUp,
      isLast && "It's the last I know of",
    ),
    remarkKey: getSpokenCount(coach, 'aid') % STATIONS_PER_REMARK === 0 ? 'aid' : undefined,
    announcedDistM: lastCue.distM,
  };
}
