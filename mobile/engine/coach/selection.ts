import { findIndexAfter } from '../course/lookup';
import { deliverCandidate, type CoachResult } from './delivery';
import { getActiveScopes, RULES, type RuleEntry } from './priorities';
import { SUPPORTER_NOTICE_DISTANCE_M } from './rules/supporters';
import { getSpokenAtMs, type Candidate, type Situation } from './situation';

const SELECTION_INTERVAL_MS = 30_000;
const DEFAULT_COOLDOWN_MS = 60_000;

function getEarliestStartMs(candidate: Candidate, rule: RuleEntry, situation: Situation): number {
  const { coach } = situation;
  if (candidate.kind === 'safety') return coach.micHeldUntilMs;
  if (coach.isMuted) return Infinity;
  return Math.max(
    getSpokenAtMs(coach, candidate.kind) + (candidate.cooldownMs ?? DEFAULT_COOLDOWN_MS),
    coach.speakingUntilMs + (rule.silenceMs ?? 0),
    coach.micHeldUntilMs,
  );
}

/** The next course distance at which a cue opens, a pinned message plays or a supporter is near. */
function findNextTriggerDistM({ coach, cues, progress }: Situation): number | null {
  const positionM = progress.courseDistanceM;
  const { pinnedMessages, spots } = coach.supporters;
  // Each of the three lists is sorted by distance.
  const trigger = cues.triggers[findIndexAfter(cues.triggers, positionM)];
  const message = pinnedMessages.find(({ pinnedDistM }) => (pinnedDistM ?? 0) > positionM);
  const spot = spots.find(({ distM }) => distM - SUPPORTER_NOTICE_DISTANCE_M > positionM);
  const nextDistM = Math.min(
    trigger?.distM ?? Infinity,
    message?.pinnedDistM ?? Infinity,
    (spot?.distM ?? Infinity) - SUPPORTER_NOTICE_DISTANCE_M,
  );
  return nextDistM < Infinity ? nextDistM : null;
}

/** Speaks the highest candidate that may start now, or notes when and where to select again. */
export function selectCallout(situation: Situation): CoachResult {
  const { coach, nowMs, progress } = situation;
  const activeScopes = getActiveScopes(progress);
  let nextSelectionAtMs = nowMs + SELECTION_INTERVAL_MS;
  for (const rule of RULES) {
    if (!activeScopes[rule.scope] || (rule.isPushing && coach.hasReportedDistress)) continue;
    const dueAtMs = rule.getDueAtMs?.(situation) ?? nowMs;
    if (dueAtMs > nowMs) {
      nextSelectionAtMs = Math.min(nextSelectionAtMs, dueAtMs);
      continue;
    }
    const candidate = rule.propose(situation);
    if (!candidate) continue;
    const startMs = getEarliestStartMs(candidate, rule, situation);
    if (startMs <= nowMs) return deliverCandidate(candidate, situation);
    nextSelectionAtMs = Math.min(nextSelectionAtMs, startMs);
  }
  const nextSelectionDistM = findNextTriggerDistM(situation);
  return { state: { ...coach, nextSelectionAtMs, nextSelectionDistM }, callouts: [] };
}
