import type { ReactElement } from 'react';
import { useRunValue } from '../../../hooks/run/useRun';
import {
  ELEVATION_UNITS,
  formatDistanceValue,
  formatDuration,
  formatElevationValue,
  formatPaceValue,
  UNKNOWN_VALUE,
} from '../../../lib/format';
import type { Units } from '../../../lib/units';
import { Stat, StatRow } from '../../ui';

/** Below this, the distance to the line is given in meters or feet. */
const MAX_SHORT_DISTANCE_M = 300;

function formatLineDistance(
  distanceM: number | null,
  units: Units,
): { value: string; unit?: string } {
  if (distanceM === null) return { value: UNKNOWN_VALUE };
  if (distanceM > MAX_SHORT_DISTANCE_M)
    return { value: formatDistanceValue(distanceM, units), unit: units };
  return { value: formatElevationValue(distanceM, units), unit: ELEVATION_UNITS[units] };
}

export function CorralStats(): ReactElement | null {
  const lineDistance = useRunValue(({ progress, coach }) =>
    formatLineDistance(progress.distanceToStartM, coach.settings.units),
  );
  const plan = useRunValue(({ progress, coach }) => ({
    goalTimeSec: progress.goalTimeSec,
    paceSecPerKm: progress.targetPaceSecPerKm,
    units: coach.settings.units,
  }));
  if (!lineDistance || !plan) return null;

  return (
    <StatRow>
      <Stat label="To the line" {...lineDistance} />
      <Stat
        label="Goal"
        value={plan.goalTimeSec === null ? 'Finish' : formatDuration(plan.goalTimeSec)}
      />
      {plan.paceSecPerKm !== null && (
        <Stat
          label="Pace"
          value={formatPaceValue(plan.paceSecPerKm, plan.units)}
          unit={`/${plan.units}`}
        />
      )}
    </StatRow>
  );
}
