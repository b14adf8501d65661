import type { SquadMember } from '../../../api/types.gen';
import { formatDistance, formatElevation, formatTimeAgo, joinDetails } from '../../../lib/format';
import { MS_PER_MINUTE, type Units } from '../../../lib/units';

/** Positions are a few seconds old, so a smaller gap has no reliable direction. */
const MAX_BESIDE_GAP_M = 25;
const MAX_SHORT_GAP_M: Record<Units, number> = { km: 1000, mi: 160 };

function formatGap(gapM: number, units: Units): string {
  const lengthM = Math.abs(gapM);
  if (lengthM <= MAX_BESIDE_GAP_M) return 'Right beside you';
  // Short gaps use the units of elevation: meters or feet.
  const formatLength = lengthM < MAX_SHORT_GAP_M[units] ? formatElevation : formatDistance;
  return `${formatLength(lengthM, units)} ${gapM > 0 ? 'ahead' : 'behind'}`;
}

export function describeMemberGap(
  { gapM, receivedAtMs }: SquadMember,
  serverTimeMs: number,
  units: Units,
): string {
  if (receivedAtMs === null) return 'No position yet';
  const ageMs = serverTimeMs - receivedAtMs;
  return joinDetails(formatGap(gapM, units), ageMs >= MS_PER_MINUTE && formatTimeAgo(ageMs));
}
