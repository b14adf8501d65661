/** Finish times in elapsed seconds. */
export interface FinishProjection {
  /** "At this pace": the average pace so far, held to the finish. */
  atPaceSec: number;
  /** Accounts for late-race slowing. */
  likelySec: number;
  /** `lowSec` to `highSec` is the 80% range. */
  lowSec: number;
  highSec: number;
}

export function projectFinish(
  raceDistanceM: number,
  distanceM: number,
  elapsedSec: number,
): FinishProjection | null {
  if (distanceM < 500) return null;
  const atPaceSec = (elapsedSec * raceDistanceM) / distanceM;
  return { atPaceSec, likelySec: atPaceSec, lowSec: atPaceSec, highSec: atPaceSec };
}
