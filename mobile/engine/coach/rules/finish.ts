import type { RunProgress } from '../../tracking';
import { findFact } from '../memory/facts';
import type { Candidate, Situation } from '../situation';
import { spellDistance, spellDuration } from '../speech/quantities';
import { joinSentences } from '../speech/sentences';
import type { CoachState } from '../state';

export type Outcome = 'quickRun' | 'endedEarly' | 'goalMet' | 'goalMissed' | 'finished';

const OUTCOME_REMARKS = {
  quickRun: 'finishQuickRun',
  endedEarly: 'finishEarly',
  goalMet: 'finishGoalMet',
  goalMissed: 'finishRace',
  finished: 'finishRace',
} as const;

export function getOutcome(progress: RunProgress): Outcome {
  if (progress.remainingDistanceM === null) return 'quickRun';
  if (!progress.isComplete) return 'endedEarly';
  if (progress.goalTimeSec === null) return 'finished';
  return Math.round(progress.timerSec) <= progress.goalTimeSec ? 'goalMet' : 'goalMissed';
}

export function isNewBest(coach: CoachState, progress: RunProgress): boolean {
  const best = findFact(coach.rememberedFacts, 'best');
  return best !== undefined && progress.isComplete && Math.round(progress.timerSec) < best.timeSec;
}

export function composeFinish({ coach, progress, units }: Situation): Candidate {
  const outcome = getOutcome(progress);
  const isWholeRace = outcome !== 'quickRun' && outcome !== 'endedEarly';
  const subject = isWholeRace ? 'Finished' : spellDistance(progress.distanceM, units);
  return {
    kind: 'finish',
    fact: joinSentences(
      `${subject} in ${spellDuration(progress.timerSec)}`,
      isNewBest(coach, progress) && 'A new best',
    ),
    remarkKey: OUTCOME_REMARKS[outcome],
  };
}
