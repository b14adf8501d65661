/** Something on the course that can be announced from `fromDistM` until `untilDistM`. */
export interface Cue<Subject> {
  subject: Subject;
  distM: number;
  fromDistM: number;
  untilDistM: number;
}

/** Offsets from a subject's own distance; negative is before it. */
export interface CueWindow {
  fromM: number;
  untilM: number;
}

export function createCue<Subject>(
  subject: Subject,
  distM: number,
  window: CueWindow,
): Cue<Subject> {
  return { subject, distM, fromDistM: distM + window.fromM, untilDistM: distM + window.untilM };
}
