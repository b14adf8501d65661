import {
  formatDistanceValue,
  formatDuration,
  formatPaceValue,
  UNIT_NAMES,
  UNKNOWN_VALUE,
} from '../../../lib/format';
import { colors } from '../../../theme';
import type { StatSelector } from './RunStat';

export const selectTime: StatSelector = ({ progress }) => ({
  label: 'Time',
  value: formatDuration(Math.floor(progress.timerSec)),
  isTabular: true,
});

export const selectDistance: StatSelector = ({ progress, coach: { settings } }) => ({
  label: UNIT_NAMES[settings.units].plural,
  value: formatDistanceValue(progress.distanceM, settings.units, 2),
  isTabular: true,
});

export const selectAveragePace: StatSelector = ({ progress, coach: { settings } }) => ({
  label: 'Avg pace',
  value: formatPaceValue(progress.averagePaceSecPerKm, settings.units),
});

export const selectHeartRate: StatSelector = ({ progress }) => ({
  label: 'Heart',
  value: String(progress.heartRateBpm ?? UNKNOWN_VALUE),
  isTabular: true,
});

export const selectCurrentSplit: StatSelector = ({ progress, coach: { settings } }) => {
  const splitStartSec = progress.lastSplit[settings.units]?.timerSec ?? 0;
  return {
    label: `This ${UNIT_NAMES[settings.units].singular.toLowerCase()}`,
    value: formatDuration(Math.floor(progress.timerSec) - splitStartSec),
    isTabular: true,
  };
};

export const selectNextAid: StatSelector = ({
  progress: { nextAid },
  course,
  coach: { settings },
}) => {
  const style = { icon: 'water', labelColor: colors.water } as const;
  if (!nextAid)
    return {
      ...style,
      label: 'Water',
      value: course?.aidStatus === 'unknown' ? 'Not listed' : 'None left',
    };
  return {
    ...style,
    label: course?.aidStatus === 'expected' ? 'Likely water' : 'Water',
    value: formatDistanceValue(nextAid.distanceM, settings.units),
    unit: settings.units,
  };
};

export const selectNextHill: StatSelector = ({ progress, course, coach: { settings } }) => {
  const style = { icon: 'trending-up', labelColor: colors.caution } as const;
  const { currentHill, nextHill, courseDistanceM } = progress;
  const { units } = settings;
  if (currentHill) {
    const value = formatDistanceValue(currentHill.endDistM - courseDistanceM, units);
    return { ...style, label: 'To the top', value, unit: units };
  }
  if (nextHill) {
    const label = nextHill.hill.isHardest ? 'Hardest hill' : 'Next hill';
    return { ...style, label, value: formatDistanceValue(nextHill.distanceM, units), unit: units };
  }
  return { ...style, label: 'Hills', value: course?.elevation.length ? 'None left' : 'Not listed' };
};
