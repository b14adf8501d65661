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

function describeStreet({ street }: Poi): string {
  return street ? ` onto ${street}` : '';
}

function describeFirstTurn(turn: Poi, distance: string): string {
  if (!turn.direction) return `${turn.title} in ${distance}`;
  if (turn.direction === 'u-turn') return `U-turn in ${distance}`;
  return `${turn.direction} turn${describeStreet(turn)} in ${distance}`;
}

function describeFollowingTurns(turns: readonly Poi[]): string {
  return turns.length >= MAX_LISTED_TURN_COUNT
    ? `, then ${spellInteger(turns.length)} more in a row`
    : turns.map(({ direction = 'another' }) => `, then ${direction}`).join('');
}

function isLastTurn(distM: number, { course, cues }: Situation): boolean {
  const remainingM = (course?.distanceM ?? Infinity) - distM;
  return distM === cues.turns.at(-1)?.distM && remainingM < LAST_TURN_MAX_REMAINING_M;
}

/**
 * The last turn is described in full, because its own line is lost if the position leaves the route
 * between the two corners, as it often does among the tall buildings around a finish.
 */
function previewNextTurn(afterDistM: number, situation: Situation): string | null {
  const { turns } = situation.cues;
  const nextIndex = findIndexAfter(turns, afterDistM);
  const next = turns[nextIndex]?.subject;
  if (!next?.direction || next.distM - afterDistM > MAX_PREVIEW_GAP_M) return null;
  if (isLastTurn(next.distM, situation)) {
    return `Then the last turn, a ${next.direction}${describeStreet(next)}`;
  }
  const isSameDirection = next.direction === turns[nextIndex - 1]?.subject.direction;
  return `${isSameDirection ? 'Another' : 'A'} ${next.direction} follows`;
}

export function proposeTurn(situation: Situation): Candidate | null {
  const { coach, cues, progress, units } = situation;
  const cue = progress.isOnRoute && findOpenCue(cues.turns, 'turn', situation);
  if (!cue) return null;

  const { subjects, endDistM } = collectCluster(cues.turns, cue, MAX_MERGED_GAP_M);
  const distance = spellDistance(cue.distM - progress.courseDistanceM, units);
  const isLast = isLastTurn(endDistM, situation);
  const routineRemarkKey: RemarkKey | undefined =
    getSpokenCount(coach, 'turn') % TURNS_PER_REMARK === 0 ? 'turn' : undefined;
  return {
    kind: 'turn',
    fact: joinSentences(
      describeFirstTurn(cue.subject, distance) + describeFollowingTurns(subjects.slice(1)),
      previewNextTurn(endDistM, situation),
      isLast && (subjects.length > 1 ? 'Last turns' : 'Last turn'),
    ),
    remarkKey: isLast ? 'lastTurn' : routineRemarkKey,
    cooldownMs: 0,
    announcedDistM: endDistM,
  };
}
