import { MS_PER_SEC, MS_PER_MINUTE } from '../../../lib/units';
import { findFact } from '../memory/facts';
import { hasUnusedRemark } from '../phrases/rotation';
import { isOnClimb, isWalkBreak, type Candidate, type Situation } from '../situation';

const MIN_WALK_DURATION_SEC = 25;
const MIN_RUNNING_TIME_SEC = 300;
const WALK_REMARK_INTERVAL_MS = 8 * MS_PER_MINUTE;
const AID_ZONE_RADIUS_M = 200;

function isWalkExpected({ coach, cues, progress }: Situation): boolean {
  return (
    progress.hasWalkRunPattern ||
    Boolean(findFact(coach.rememberedFacts, 'run_walk')?.intervals) ||
    isOnClimb(progress) ||
    cues.aidStations.some(
      ({ distM }) => Math.abs(distM - progress.courseDistanceM) < AID_ZONE_RADIUS_M,
    )
  );
}

export function proposeWalk(situation: Situation): Candidate | null {
  const { coach, nowMs, progress } = situation;
  const { motionDurationSec, timerSec } = progress;
  if (!isWalkBreak(progress) || motionDurationSec < MIN_WALK_DURATION_SEC) return null;
  const isWarmUp = timerSec - motionDurationSec < MIN_RUNNING_TIME_SEC;
  const isAlreadyRemarked = (coach.spokenAtMs.walk ?? 0) > nowMs - motionDurationSec * MS_PER_SEC;
  if (isWarmUp || isAlreadyRemarked || isWalkExpected(situation)) return null;
  if (!hasUnusedRemark(coach, 'walk')) return null;
  return { kind: 'walk', fact: '', remarkKey: 'walk', cooldownMs: WALK_REMARK_INTERVAL_MS };
}
