import { convertPace } from '../../../lib/units';
import { findOpenCue } from '../cues/openCues';
import type { Candidate, Situation } from '../situation';
import { spellRoundedDuration, UNIT_NOUNS } from '../speech/quantities';

export function proposeHistory(situation: Situation): Candidate | null {
  const { cues, units } = situation;
  const cue = findOpenCue(cues.slowdowns, 'history', situation);
  if (!cue) return null;
  const loss = spellRoundedDuration(convertPace(cue.subject.lossSecPerKm, units));
  return {
    kind: 'history',
    fact: `Most runners slow here, by about ${loss} a ${UNIT_NOUNS[units]}.`,
    remarkKey: 'history',
    announcedDistM: cue.distM,
  };
}
