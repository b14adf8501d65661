import { canJudgePace, classifyPace } from '../coach/paceTrend';
import { describeMargin } from '../coach/planStanding';
import { describeHeartRate } from '../coach/rules/heartRate';
import { describePaceDrift } from '../coach/rules/pace';
import type { Situation } from '../coach/situation';
import {
  spellDistance,
  spellDuration,
  spellPace,
  spellRoundedDuration,
} from '../coach/speech/quantities';
import { joinSentences } from '../coach/speech/sentences';
import { describePositionCaveat } from './courseAnswers';

const NOT_STARTED_ANSWER = "You haven't started yet.";
const FINISHED_ANSWER = "You've finished.";

function describeCurrentPace(situation: Situation, paceSecPerKm: number): string {
  const { coach, progress, units } = situation;
  const { plannedPaceSecPerKm } = progress;
  const pace = spellPace(paceSecPerKm, units);
  const isJudged = canJudgePace(progress) && !coach.hasReportedDistress && !coach.isGoalOutOfReach;
  if (!plannedPaceSecPerKm || !isJudged) return pace;
  return classifyPace(paceSecPerKm, plannedPaceSecPerKm) === 'pace_steady'
    ? `${pace}, on pace`
    : describePaceDrift(situation, paceSecPerKm);
}

function explainMissingPace({ progress }: Situation): string {
  if (progress.state === 'finished') return FINISHED_ANSWER;
  if (progress.pauseCause === 'manual') return "You're stopped: the run is paused";
  if (progress.state === 'paused') return "You're stopped";
  if (progress.signal === 'lost') return 'No GPS signal, so no pace right now';
  return progress.averagePaceSecPerKm ? "You're stopped" : "I don't have your pace yet";
}

export function answerPace(situation: Situation): string {
  const { progress, units } = situation;
  const { averagePaceSecPerKm, paceSecPerKm } = progress;
  if (progress.state === 'corral') return NOT_STARTED_ANSWER;
  const average = averagePaceSecPerKm ? `Averaging ${spellPace(averagePaceSecPerKm, units)}` : null;
  if (!paceSecPerKm) return joinSentences(explainMissingPace(situation), average);
  const pace = describeCurrentPace(situation, paceSecPerKm);
  return joinSentences(pace, describeMargin(situation) ?? average);
}

export function answerDistanceLeft({ progress, units }: Situation): string {
  if (progress.state === 'finished') return FINISHED_ANSWER;
  if (progress.remainingDistanceM !== null) {
    const distance = spellDistance(progress.remainingDistanceM, units);
    return joinSentences(`${distance} to go`, describePositionCaveat(progress));
  }
  return joinSentences(
    'A Quick Run ends when you say so',
    progress.distanceM > 0 && `You've covered ${spellDistance(progress.distanceM, units)}`,
  );
}

export function answerProjectedFinish({ course, progress }: Situation): string {
  if (!course) return "A Quick Run has no finish line, so I can't project a time.";
  if (progress.state === 'finished') return `You finished in ${spellDuration(progress.timerSec)}.`;
  if (!progress.projection) return "It's too early to project a finish. Ask me again soon.";
  const atPace = spellRoundedDuration(progress.projection.atPaceSec);
  const likely = spellRoundedDuration(progress.projection.likelySec);
  return joinSentences(
    `At this pace, ${atPace}`,
    likely === atPace ? "That's also your likely finish" : `Likely finish, ${likely}`,
  );
}

export function answerElapsedTime({ course, progress }: Situation): string {
  if (progress.state === 'corral') return NOT_STARTED_ANSWER;
  const clockName = course ? 'on the race clock' : 'of moving time';
  return joinSentences(`${spellDuration(progress.timerSec)} ${clockName}`);
}

export function answerHeartRate({ progress }: Situation): string {
  return progress.heartRateBpm === null
    ? "I don't know your heart rate. It needs a paired watch."
    : `${describeHeartRate(progress.heartRateBpm)}.`;
}
