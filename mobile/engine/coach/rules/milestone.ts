import { convertDistance } from '../../../lib/units';
import type { RunProgress } from '../../tracking';
import { findOpenCue } from '../cues/openCues';
import type { Candidate, Situation } from '../situation';
import { spellDistance, spellDuration } from '../speech/quantities';
import { formatSentence } from '../speech/sentences';

/** The line can be spoken some way past `distM`, and should give the time at that distance. */
function estimateCrossingSec(distM: number, progress: RunProgress): number {
  const paceSecPerKm = progress.paceSecPerKm ?? progress.averagePaceSecPerKm ?? 0;
  return progress.timerSec - convertDistance(progress.distanceM - distM, 'km') * paceSecPerKm;
}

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
      ? `Halfway in ${spellDuration(estimateCrossingSec(cue.distM, progress))}`
      : `${spellDistance(progress.remainingDistanceM ?? 0, units)} to go`;
  return { ...base, fact: formatSentence(fact), remarkKey: milestone.type };
}
