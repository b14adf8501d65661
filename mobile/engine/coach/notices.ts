import type { CalloutKind } from './callout';
import type { Candidate, Rule } from './situation';
import type { CoachState } from './state';

/** After this long a notice is no longer news. */
const NOTICE_LIFETIME_MS = 40_000;

export function removeNotices(coach: CoachState, ...kinds: CalloutKind[]): CoachState {
  return { ...coach, notices: coach.notices.filter((notice) => !kinds.includes(notice.kind)) };
}

/** Queues a line about an event. It replaces a waiting line of the same kind. */
export function addNotice(coach: CoachState, candidate: Candidate, nowMs: number): CoachState {
  const { kind, fact, remarkKey } = candidate;
  const expiresAtMs = nowMs + NOTICE_LIFETIME_MS;
  const notice = { kind, fact, expiresAtMs, ...(remarkKey && { remarkKey }) };
  return { ...coach, notices: [...removeNotices(coach, kind).notices, notice] };
}

/** Queues a line unless one of its kind has already been queued in this run. */
export function addNoticeOnce(coach: CoachState, candidate: Candidate, nowMs: number): CoachState {
  if (coach.usedOnceIds.includes(candidate.kind)) return coach;
  const usedOnceIds = [...coach.usedOnceIds, candidate.kind];
  return addNotice({ ...coach, usedOnceIds }, candidate, nowMs);
}

/** A rule that proposes the waiting notice of `kind`. */
export function createNoticeRule(kind: CalloutKind): Rule {
  return ({ coach, nowMs }) => {
    if (coach.notices.length === 0) return null;
    const notice = coach.notices.find((entry) => entry.kind === kind);
    if (!notice || nowMs >= notice.expiresAtMs) return null;
    return { ...notice, stateUpdate: { notices: removeNotices(coach, kind).notices } };
  };
}
