import { formatDuration, joinDetails } from '../../../lib/format';
import { SEC_PER_MINUTE } from '../../../lib/units';
import type { RunSnapshot } from '../../../stores/runStore';
import { colors } from '../../../theme';
import type { IconName } from '../../ui';

const MIN_PLAN_TOLERANCE_SEC = 20;
const PLAN_TOLERANCE_RATIO = 0.01;

interface RunStatus {
  label: string;
  color: string;
  icon: IconName;
}

function formatMargin(marginSec: number): string {
  return marginSec < SEC_PER_MINUTE ? `${marginSec} s` : formatDuration(marginSec);
}

export function isOnPlan(secondsAhead: number, elapsedTimeSec: number): boolean {
  const toleranceSec = Math.max(MIN_PLAN_TOLERANCE_SEC, elapsedTimeSec * PLAN_TOLERANCE_RATIO);
  return Math.round(Math.abs(secondsAhead)) <= toleranceSec;
}

function getPlanStatus(secondsAhead: number, elapsedTimeSec: number): RunStatus {
  const marginSec = Math.round(Math.abs(secondsAhead));
  const margin = `${formatMargin(marginSec)} ${secondsAhead > 0 ? 'ahead' : 'behind'}`;
  if (isOnPlan(secondsAhead, elapsedTimeSec)) {
    return {
      label: joinDetails('On plan', marginSec > 0 && margin),
      color: colors.success,
      icon: 'checkmark',
    };
  }
  return secondsAhead > 0
    ? { label: `${margin} of plan`, color: colors.caution, icon: 'arrow-up' }
    : { label: `${margin} plan`, color: colors.caution, icon: 'arrow-down' };
}

/** Why the run has no current pace, or null when nothing interrupts it. */
export function getInterruptionTitle({ progress }: RunSnapshot): string | null {
  if (progress.state === 'paused') return 'Paused';
  return progress.signal === 'lost' ? 'No signal' : null;
}

function describePause({ progress, raceId }: RunSnapshot): string {
  if (raceId !== null) return 'The race clock still runs';
  return progress.pauseCause === 'auto' ? 'Resumes when you move' : 'Press play to resume';
}

/** The one line that says how the run is going. A pause outranks GPS, which outranks the plan. */
export function getRunStatus(run: RunSnapshot): RunStatus {
  const { progress } = run;
  if (progress.state === 'paused')
    return { label: describePause(run), color: colors.caution, icon: 'pause' };
  if (progress.signal === 'lost') {
    return {
      label: 'Distance will catch up',
      color: colors.error,
      icon: 'locate',
    };
  }
  if (progress.isOffCourse) {
    return {
      label: 'Off course · follow the marshals',
      color: colors.caution,
      icon: 'git-branch-outline',
    };
  }
  if (progress.secondsAhead !== null)
    return getPlanStatus(progress.secondsAhead, progress.elapsedTimeSec);
  return progress.motion === 'walking'
    ? { label: 'Walking', color: colors.primary, icon: 'walk' }
    : { label: 'Running', color: colors.primary, icon: 'footsteps' };
}
