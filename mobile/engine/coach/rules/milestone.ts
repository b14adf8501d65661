import { findOpenCue } from '../cues/openCues';
import type { Candidate, Situation } from '../situation';
import { spellDistance, spellRoundedDuration } from '../speech/quantities';
import { formatSentence } from '../speech/sentences';

export function proposeMilestone(situation: Situation): Candidate | null {
  const { cues, progress, units } = situation;
  const cue = findOpenCue(cues.milestones[units], 'milestone', situation, progress.distanceM);
  if (!cue) return null;
  const milestone = cue.subject;
  const base = { kind: 'milestone', announcedDistM: cue.distM } as const;
  if (milestone.type === 'distance') {
    return { ...base, fact: `That's ${milestone.name}.`, remarkKey: 'milestone' };
  }
  const fact =
    milestone.type === 'halfway'
      ? `Halfway in ${spellRoundedDuration(progress.timerSec)}`
      : `${spellDistance(progress.remainingDistanceM ?? 0, units)} to go`;
  return { ...base, fact: formatSentence(fact), remarkKey: milestone.type };
}
