import { MS_PER_SEC, MS_PER_MINUTE } from '../../../lib/units';
import { findFact } from '../memory/facts';
import { hasUnusedRemark } from '../phrases/rotation';
import {
  getSpokenAtMs,
  isOnClimb,
  isWalkBreak,
  type Candidate,
  type Situation,
} from '../situation';
import { isAidExpected } from './aid';

const MIN_WALK_DURATION_SEC = 25;
const MIN_RUNNING_TIME_SEC = 300;
const WALK_REMARK_INTERVAL_MS = 8 * MS_PER_MINUTE;
const AID_ZONE_RADIUS_M = 200;
/** A station whose position comes from old data may really stand this far away. */
const EXPECTED_AID_ZONE_RADIUS_M = 400;

function isWalkExpected({ coach, course, cues, progress }: Situation): boolean {
  const aidRadiusM =
    course && isAidExpected(course) ? EXPECTED_AID_ZONE_RADIUS_M : AID_ZONE_RADIUS_M;
  return (
    progress.hasWalkRunPattern ||
    Boolean(findFact(coach.rememberedFacts, 'run_walk')?.intervals) ||
    isOnClimb(progress) ||
    cues.aidStations.some(({ distM }) => Math.abs(distM - progress.courseDistanceM) < aidRadiusM)
  );
}

export function proposeWalk(situation: Situation): Candidate | null {
  const { coach, nowMs, progress } = situation;
  const { motionDurationSec, timerSec } = progress;
  if (!isWalkBreak(progress) || motionDurationSec < MIN_WALK_DURATION_SEC) return null;
  const isWarmUp = timerSec - motionDurationSec < MIN_RUNNING_TIME_SEC;
  const isAlreadyRemarked = getSpokenAtMs(coach, 'walk') > nowMs - motionDurationSec * MS_PER_SEC;
  if (isWarmUp || isAlreadyRemarked || isWalkExpected(situation)) return null;
  if (!hasUnusedRemark(coach, 'walk')) return null;
  return { kind: 'walk', fact: '', remarkKey: 'walk', cooldownMs: WALK_REMARK_INTERVAL_MS };
}
