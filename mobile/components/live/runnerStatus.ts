import type { LiveSnapshot } from '../../api/types.gen';
import {
  formatDate,
  formatHoursMinutes,
  formatProjectedDuration,
  formatTimeAgo,
  formatTimeOfDay,
} from '../../lib/format';
import { SEC_PER_HOUR } from '../../lib/units';
import { getPositionAgeMs } from '../../services/live/watchedRunner';
import { colors } from '../../theme';
import type { IconName } from '../ui';

interface StatePill {
  label: string;
  color: string;
  icon?: IconName;
  hasDot?: boolean;
}

export function getStatePill(snapshot: LiveSnapshot): StatePill {
  switch (snapshot.state) {
    case 'waiting':
      return { label: 'Not started', color: colors.textSecondary, icon: 'time-outline' };
    case 'running':
      return { label: 'Live', color: colors.supporter, hasDot: true };
    case 'stopped':
      return { label: 'Stopped', color: colors.caution, icon: 'pause' };
    case 'stale':
      return {
        label: `Last update ${formatTimeAgo(getPositionAgeMs(snapshot))}`,
        color: colors.caution,
      };
    case 'finished':
      return snapshot.isComplete
        ? { label: 'Finished', color: colors.success, icon: 'flag' }
        : { label: 'Ended early', color: colors.textSecondary, icon: 'flag' };
    case 'ended':
      return { label: 'Not sharing', color: colors.textSecondary, icon: 'eye-off' };
  }
}

export function getRunTitle({ race }: LiveSnapshot): string {
  return race?.name ?? 'Quick Run';
}

/** In the spectator's own time zone, since they may follow from far away. */
export function formatStartTime({ race }: LiveSnapshot): string | null {
  if (!race) return null;
  const { date, startsAt } = race;
  return startsAt ? `${formatDate(startsAt)} at ${formatTimeOfDay(startsAt)}` : formatDate(date);
}

/** "3:49" and "Likely 3:43 to 4:01". A race of under an hour shows minutes and seconds. */
export function formatProjection({
  position,
}: LiveSnapshot): { time: string; range: string } | null {
  const projection = position?.stats?.projection;
  if (!projection) return null;
  const formatTime = (durationSec: number): string =>
    projection.lowSec < SEC_PER_HOUR
      ? formatProjectedDuration(durationSec)
      : formatHoursMinutes(durationSec);
  return {
    time: formatTime(projection.likelySec),
    range: `Likely ${formatTime(projection.lowSec)} to ${formatTime(projection.highSec)}`,
  };
}
