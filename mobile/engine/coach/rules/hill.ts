import type { Hill } from '../../../api/types.gen';
import type { Units } from '../../../lib/units';
import { findOpenCue } from '../cues/openCues';
import { findFact } from '../memory/facts';
import type { RemarkKey } from '../phrases/types';
import { getSpokenCount, type Candidate, type Situation } from '../situation';
import { spellInteger } from '../speech/numbers';
import { spellDistance } from '../speech/quantities';
import { joinSentences } from '../speech/sentences';
import type { CoachState } from '../state';

export function describeHillAhead(hill: Hill, { cues, progress, units }: Situation): string {
  const distance = spellDistance(hill.startDistM - progress.courseDistanceM, units);
  if (hill.isHardest && cues.hills.length > 1) {
    return `${hill.name ? `${hill.name}, the hardest climb,` : 'The hardest hill'} in ${distance}`;
  }
  const noun = progress.currentHill ? 'Another hill' : 'Hill';
  if (!hill.name) return `${noun} in ${distance}`;
  return /hill|climb/i.test(hill.name)
    ? `${hill.name} in ${distance}`
    : `${noun} in ${distance}: ${hill.name}`;
}

export function describeSlope(hill: Hill, lengthM: number, units: Units): string {
  return `${spellDistance(lengthM, units)} at ${spellInteger(Math.round(hill.avgGradePct))} percent`;
}

function selectApproachRemark(hill: Hill, coach: CoachState): RemarkKey {
  const opinion = findFact([...coach.statedFacts, ...coach.rememberedFacts], 'hills');
  const isFirst = getSpokenCount(coach, 'hill') === 0;
  if (opinion?.isDisliked && (isFirst || hill.isHardest)) return 'dislikedHill';
  return hill.isHardest ? 'hardestHill' : 'hill';
}

export function proposeHill(situation: Situation): Candidate | null {
  const cue = findOpenCue(situation.cues.hills, 'hill', situation);
  if (!cue) return null;
  return {
    kind: 'hill',
    fact: joinSentences(describeHillAhead(cue.subject, situation)),
    remarkKey: selectApproachRemark(cue.subject, situation.coach),
    announcedDistM: cue.distM,
  };
}

export function proposeClimb(situation: Situation): Candidate | null {
  const cue = findOpenCue(situation.cues.climbs, 'hill_climb', situation);
  const remainingM = cue ? cue.subject.endDistM - situation.progress.courseDistanceM : 0;
  if (!cue || remainingM <= 0) return null;
  return {
    kind: 'hill_climb',
    fact: `Climbing: ${describeSlope(cue.subject, remainingM, situation.units)}.`,
    remarkKey: 'climb',
    announcedDistM: cue.distM,
  };
}

export function proposeCrest(situation: Situation): Candidate | null {
  const { crests, hills } = situation.cues;
  const cue = findOpenCue(crests, 'hill_crest', situation);
  if (!cue) return null;
  const isLast = hills.length > 1 && cue.subject === hills.at(-1)?.subject;
  return {
    kind: 'hill_crest',
    fact: isLast ? 'Top of the last hill on my map.' : "That's the top.",
    remarkKey: 'crest',
    announcedDistM: cue.distM,
  };
}
