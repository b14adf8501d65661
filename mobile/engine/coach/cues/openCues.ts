import { findIndexAfter } from '../../course/lookup';
import type { CalloutKind } from '../callout';
import type { Situation } from '../situation';
import type { Cue } from './cue';

/** No cue stays open further than this past its subject. */
const MAX_OPEN_DISTANCE_M = 600;

/** The first cue that is open at the runner's position and has not been announced as `kind`. */
export function findOpenCue<Subject>(
  cues: readonly Cue<Subject>[],
  kind: CalloutKind,
  { coach, progress }: Situation,
  positionM: number = progress.courseDistanceM,
): Cue<Subject> | null {
  if (cues.length === 0) return null;
  const announcedDistM = coach.announcedDistM[kind] ?? -Infinity;
  const firstIndex = findIndexAfter(
    cues,
    Math.max(announcedDistM, positionM - MAX_OPEN_DISTANCE_M),
  );
  for (let index = firstIndex; ; index += 1) {
    const cue = cues[index];
    if (!cue || cue.fromDistM > positionM) return null;
    if (positionM < cue.untilDistM) return cue;
  }
}

/** The last cue that the runner has reached: for areas, the one that they are in. */
export function findCurrentCue<Subject>(
  cues: readonly Cue<Subject>[],
  { progress }: Situation,
): Cue<Subject> | undefined {
  return cues[findIndexAfter(cues, progress.courseDistanceM) - 1];
}

/** `first` and the cues after it, for as long as each is within `maxGapM` of the previous one. */
export function collectCluster<Subject>(
  cues: readonly Cue<Subject>[],
  first: Cue<Subject>,
  maxGapM: number,
): { subjects: Subject[]; endDistM: number } {
  const subjects: Subject[] = [];
  let endDistM = first.distM;
  for (const cue of cues.slice(cues.indexOf(first))) {
    if (cue.distM - endDistM > maxGapM) break;
    subjects.push(cue.subject);
    endDistM = cue.distM;
  }
  return { subjects, endDistM };
}
