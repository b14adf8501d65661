import type { ReactElement } from 'react';
import {
  ELEVATION_UNITS,
  formatDistanceValue,
  formatDuration,
  formatElevationValue,
  formatPaceValue,
  UNKNOWN_VALUE,
} from '../../../lib/format';
import type { Units } from '../../../lib/units';
import { StatRow } from '../../ui';
import { RunStat, type StatSelector } from '../active/RunStat';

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

const selectLineDistance: StatSelector = ({ progress, coach: { settings } }) => ({
  label: 'To the line',
  ...formatLineDistance(progress.distanceToStartM, settings.units),
});

const selectGoalOrDistance: StatSelector = ({ progress, course, coach: { settings } }) =>
  progress.goalTimeSec === null
    ? {
        label: 'Distance',
        value: formatDistanceValue(course?.distanceM ?? 0, settings.units),
        unit: settings.units,
      }
    : { label: 'Goal', value: formatDuration(progress.goalTimeSec) };

const selectTargetPace: StatSelector = ({ progress, coach: { settings } }) =>
  progress.targetPaceSecPerKm === null
    ? { label: 'Pace', value: 'By feel' }
    : {
        label: 'Pace',
        value: formatPaceValue(progress.targetPaceSecPerKm, settings.units),
        unit: `/${settings.units}`,
      };

export function CorralStats(): ReactElement {
  return (
    <StatRow>
      <RunStat selectStat={selectLineDistance} />
      <RunStat selectStat={selectGoalOrDistance} />
      <RunStat selectStat={selectTargetPace} />
    </StatRow>
  );
}
