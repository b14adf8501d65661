import type { Split } from '../../api/types.gen';
import { formatDistanceValue } from '../../lib/format';
import { getFraction, interpolate } from '../../lib/math';
import { isWholeSplit } from '../../lib/runs';
import { getPaceSecPerKm, type Units } from '../../lib/units';

const MIN_BAR_FRACTION = 0.35;
/** The least range of paces that spans the bars, so that even splits look even. */
const MIN_PACE_SPAN_SEC_PER_KM = 60;

export interface SplitRow {
  index: number;
  /** The split's number or, for the remainder at the end, its length. */
  label: string;
  paceSecPerKm: number;
  /** From 0 to 1; the fastest split has the longest bar. */
  barFraction: number;
  /** Positive when slower than planned, and null without a plan. */
  planDeltaSec: number | null;
}

function getSplitPaceSecPerKm({ distanceM, durationSec }: Split): number {
  return getPaceSecPerKm(distanceM, durationSec);
}

export function buildSplitRows(splits: Split[], units: Units): SplitRow[] {
  // The pace of a short remainder is noisy, so it does not set the scale.
  const wholeSplits = splits.filter((split) => isWholeSplit(split, units));
  const pacesSecPerKm = (wholeSplits.length > 0 ? wholeSplits : splits).map(getSplitPaceSecPerKm);
  const fastestSecPerKm = Math.min(...pacesSecPerKm);
  const slowestSecPerKm = Math.max(...pacesSecPerKm, fastestSecPerKm + MIN_PACE_SPAN_SEC_PER_KM);

  return splits.map((split) => {
    const { index, distanceM, durationSec, plannedDurationSec } = split;
    const paceSecPerKm = getSplitPaceSecPerKm(split);
    const speedFraction = getFraction(slowestSecPerKm, fastestSecPerKm, paceSecPerKm);
    return {
      index,
      label: isWholeSplit(split, units) ? String(index) : formatDistanceValue(distanceM, units, 2),
      paceSecPerKm,
      barFraction: interpolate(MIN_BAR_FRACTION, 1, speedFraction),
      planDeltaSec:
        plannedDurationSec === null ? null : Math.round(durationSec - plannedDurationSec),
    };
  });
}
