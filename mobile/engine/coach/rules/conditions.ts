import type { Cue } from '../cues/cue';
import { findCurrentCue, findOpenCue } from '../cues/openCues';
import type { Stretch } from '../cues/stretches';
import type { Candidate, Situation } from '../situation';
import { spellDistance } from '../speech/quantities';
import { formatSentence } from '../speech/sentences';

/** Indexed by crowd level. */
const CROWD_FACTS = [
  'Expect a quiet stretch here.',
  'Crowds are usually thin here.',
  'Expect a good crowd here.',
  'Expect big crowds here.',
];
const MIN_DENSE_CROWD_LEVEL = 2;

function describeStretch(
  condition: string,
  cue: Cue<Stretch<unknown>>,
  { progress, units }: Situation,
): string {
  const remainingM = cue.subject.lengthM - Math.max(0, progress.courseDistanceM - cue.distM);
  return formatSentence(`${condition} for ${spellDistance(remainingM, units)}`);
}

export function isQuietStretch(situation: Situation): boolean {
  const cue = findCurrentCue(situation.cues.crowds, situation);
  return (cue?.subject.crowdLevel ?? Infinity) < MIN_DENSE_CROWD_LEVEL;
}

export function proposeCrowd(situation: Situation): Candidate | null {
  const cue = findOpenCue(situation.cues.crowds, 'crowd', situation);
  const level = cue?.subject.crowdLevel ?? -1;
  const fact = CROWD_FACTS[level];
  if (!cue || !fact) return null;
  const remarkKey = level >= MIN_DENSE_CROWD_LEVEL ? 'crowdDense' : 'crowdThin';
  return { kind: 'crowd', fact, remarkKey, announcedDistM: cue.distM };
}

export function proposeSurface(situation: Situation): Candidate | null {
  const cue = findOpenCue(situation.cues.surfaces, 'surface', situation);
  if (!cue) return null;
  const fact = describeStretch(
    `Surface change: ${cue.subject.value.toLowerCase()}`,
    cue,
    situation,
  );
  return { kind: 'surface', fact, remarkKey: 'surface', announcedDistM: cue.distM };
}

export function proposeShade(situation: Situation): Candidate | null {
  const cue = findOpenCue(situation.cues.shade, 'shade', situation);
  if (!cue) return null;
  const isShaded = cue.subject.value === 'shaded';
  const fact = describeStretch(isShaded ? 'Shade' : 'Little shade', cue, situation);
  return { kind: 'shade', fact, remarkKey: isShaded ? 'shade' : 'sun', announcedDistM: cue.distM };
}

export function proposeWind(situation: Situation): Candidate | null {
  const cue = findOpenCue(situation.cues.wind, 'wind', situation);
  if (!cue) return null;
  const fact = describeStretch('Open to the wind', cue, situation);
  return { kind: 'wind', fact, remarkKey: 'wind', announcedDistM: cue.distM };
}
