import { MS_PER_MINUTE } from '../../lib/units';
import type { TrackingTransition } from '../tracking';
import type { CalloutKind } from './callout';
import { addNotice, addNoticeOnce, removeNotices } from './notices';
import { composeFinish } from './rules/finish';
import { composeSplit } from './rules/split';
import { getSpokenAtMs, type Candidate, type Situation } from './situation';
import { spellMarker, spellRoundedDuration } from './speech/quantities';
import type { CoachState } from './state';

/** A city runner need not hear about every red light and underpass. */
const ROUTINE_NOTICE_INTERVAL_MS = 10 * MS_PER_MINUTE;
/** Nothing is announced from further away than this. */
const MAX_LOOKAHEAD_M = 1000;

const OFF_COURSE_NOTICE: Candidate = {
  kind: 'safety',
  fact: 'This is off the route I have. The course may have changed, so follow the marshals and signs.',
};
const PAUSE_REMINDER: Candidate = {
  kind: 'pause_reminder',
  fact: "You're moving, but the run is still paused. Tap Resume to count this.",
};
const SIGNAL_NOTICE: Candidate = {
  kind: 'signal',
  fact: "GPS signal lost. I'll add the distance when it's back.",
};
const RESUME_NOTICE: Candidate = { kind: 'resume', fact: 'Resumed.', remarkKey: 'resume' };

function startCoaching({ coach, course, nowMs }: Situation, fact: string): CoachState {
  // After a restart the course is announced afresh, except the area that was just introduced.
  const { neighborhood } = coach.announcedDistM;
  return addNotice(
    {
      ...removeNotices(coach, 'split', 'pause'),
      announcedDistM: neighborhood === undefined ? {} : { neighborhood },
      paceTrend: null,
      // The first banter comes one whole interval after the start.
      spokenAtMs: { ...coach.spokenAtMs, banter: nowMs },
    },
    { kind: 'start', fact, remarkKey: course ? 'startRace' : 'startQuickRun' },
    nowMs,
  );
}

/** Nothing is reported before the first step, while the runner is still putting the phone away. */
function isRoutineNoticeDue({ coach, nowMs, progress }: Situation, kind: CalloutKind): boolean {
  const sinceLastNoticeMs = nowMs - getSpokenAtMs(coach, kind);
  return progress.averagePaceSecPerKm !== null && sinceLastNoticeMs >= ROUTINE_NOTICE_INTERVAL_MS;
}

function announcePause(situation: Situation, isAutomatic: boolean): CoachState {
  const { coach, course, nowMs } = situation;
  if (isAutomatic && !isRoutineNoticeDue(situation, 'pause')) return coach;
  const fact = course ? 'Paused. The race clock keeps running.' : 'Paused.';
  return addNotice(
    removeNotices(coach, 'resume'),
    { kind: 'pause', fact, remarkKey: 'pause' },
    nowMs,
  );
}

function announceGoal({ coach, nowMs }: Situation, goalTimeSec: number | null): CoachState {
  const notice: Candidate =
    goalTimeSec === null
      ? { kind: 'goal', fact: "Goal cleared. I'll just report your pace." }
      : {
          kind: 'goal',
          fact: `New goal: ${spellRoundedDuration(goalTimeSec)}.`,
          remarkKey: 'goalChanged',
        };
  const cleared = { goalOffer: null, isGoalOutOfReach: false, paceTrend: null };
  return addNotice({ ...removeNotices(coach, 'goal_offer'), ...cleared }, notice, nowMs);
}

/** A detour can rejoin the route far behind where it left, and that part is announced afresh. */
function reopenCues({ coach, progress }: Situation): CoachState {
  const entries = Object.entries(coach.announcedDistM).filter(
    ([kind, distM]) => kind === 'milestone' || distM < progress.courseDistanceM + MAX_LOOKAHEAD_M,
  );
  return { ...coach, announcedDistM: Object.fromEntries(entries) };
}

/** Queues what the coach has to say about a change in the run, and drops what it made untrue. */
export function applyTransition(situation: Situation, transition: TrackingTransition): CoachState {
  const { coach, nowMs, units } = situation;
  switch (transition.type) {
    case 'started':
      return startCoaching(situation, 'The clock is running.');
    case 'restarted':
      return startCoaching(situation, 'Clock restarted at the start line.');
    case 'paused':
      return announcePause(situation, transition.cause === 'auto');
    case 'resumed': {
      const resumed = removeNotices(coach, 'pause', 'pause_reminder');
      return transition.cause === 'manual' ? addNotice(resumed, RESUME_NOTICE, nowMs) : resumed;
    }
    case 'movingWhilePaused':
      return addNotice(coach, PAUSE_REMINDER, nowMs);
    case 'split':
      return transition.units === units && !transition.isStale
        ? addNotice(coach, composeSplit(transition.split, situation), nowMs)
        : coach;
    case 'signalLost':
      return isRoutineNoticeDue(situation, 'signal')
        ? addNotice(coach, SIGNAL_NOTICE, nowMs)
        : coach;
    case 'signalRestored':
      return removeNotices(coach, 'signal');
    case 'offCourse':
      return addNoticeOnce(coach, OFF_COURSE_NOTICE, nowMs);
    case 'goalChanged':
      return announceGoal(situation, transition.goalTimeSec);
    case 'distanceCorrected': {
      const fact = `Distance set to ${spellMarker(transition.distanceM, units)}.`;
      return addNotice(coach, { kind: 'correction', fact }, nowMs);
    }
    case 'finished': {
      // No event follows the finish, so its line cannot wait for the previous one to end.
      const finished = { notices: [], goalOffer: null, speakingUntilMs: 0, micHeldUntilMs: 0 };
      return addNotice({ ...coach, ...finished }, composeFinish(situation), nowMs);
    }
    case 'backOnCourse':
      return reopenCues(situation);
    case 'abandoned':
      return coach;
  }
}
