import type { Poi } from '../../../api/types.gen';
import { findIndexAfter } from '../../course/lookup';
import { collectCluster, findOpenCue } from '../cues/openCues';
import type { RemarkKey } from '../phrases/types';
import { getSpokenCount, type Candidate, type Situation } from '../situation';
import { spellInteger } from '../speech/numbers';
import { spellDistance } from '../speech/quantities';
import { joinSentences } from '../speech/sentences';

const MAX_MERGED_GAP_M = 100;
/** A turn this soon after the line's last one is mentioned now, and announced again in its time. */
const MAX_PREVIEW_GAP_M = 250;
const MAX_LISTED_TURN_COUNT = 3;
const LAST_TURN_MAX_REMAINING_M = 1500;
/** A city course has dozens of turns, and most need only the direction. */
const TURNS_PER_REMARK = 5;

function describeFirstTurn({ direction, street, title }: Poi, distance: string): string {
  if (!direction) return `${title} in ${distance}`;
  if (direction === 'u-turn') return `U-turn in ${distance}`;
  return `${direction} turn ${street ? `onto ${street} ` : ''}in ${distance}`;
}

function describeFollowingTurns(turns: readonly Poi[]): string {
  return turns.length >= MAX_LISTED_TURN_COUNT
    ? `, then ${spellInteger(turns.length)} more in a row`
    : turns.map(({ direction = 'another' }) => `, then ${direction}`).join('');
}

export function proposeTurn(situation: Situation): Candidate | null {
  const { coach, course, cues, progress, units } = situation;
  const cue = progress.isOnRoute && findOpenCue(cues.turns, 'turn', situation);
  if (!cue || !course) return null;

  const { subjects, endDistM } = collectCluster(cues.turns, cue, MAX_MERGED_GAP_M);
  const distance = spellDistance(cue.distM - progress.courseDistanceM, units);
  const next = cues.turns[findIndexAfter(cues.turns, endDistM)];
  const previewedDirection =
    next && next.distM - endDistM <= MAX_PREVIEW_GAP_M && next.subject.direction;
  const isLast = !next && course.distanceM - endDistM < LAST_TURN_MAX_REMAINING_M;
  const routineRemarkKey: RemarkKey | undefined =
    getSpokenCount(coach, 'turn') % TURNS_PER_REMARK === 0 ? 'turn' : undefined;
  return {
    kind: 'turn',
    fact: joinSentences(
      describeFirstTurn(cue.subject, distance) + describeFollowingTurns(subjects.slice(1)),
      previewedDirection && `A ${previewedDirection} follows`,
      isLast && (subjects.length > 1 ? 'Last turns' : 'Last turn'),
    ),
    remarkKey: isLast ? 'lastTurn' : routineRemarkKey,
    cooldownMs: 0,
    announcedDistM: endDistM,
  };
}
