import type { Callout } from './callout';
import { countPhraseUse, getNextRemark, hasUnusedRemark } from './phrases/rotation';
import { COACHES, NEUTRAL_VOICE } from './roster';
import { getSpokenCount, type Candidate, type Situation } from './situation';
import { spellNumerals } from './speech/numbers';
import { sanitizeForSpeech } from './speech/plainText';
import { estimateDurationMs, fitsInLine } from './speech/sentences';
import type { CoachState } from './state';

/** A breath between consecutive lines. */
const LINE_GAP_MS = 1000;

export interface CoachResult {
  state: CoachState;
  callouts: Callout[];
}

/** Facts other than banter quote course data and names. A message keeps its numerals. */
function prepareFact({ kind, fact }: Candidate): string {
  if (kind === 'banter') return fact;
  return sanitizeForSpeech(kind === 'message' ? fact : spellNumerals(fact));
}

/** A fact stands alone rather than take a remark that is stale, too long or out of place. */
function selectRemark(coach: CoachState, { remarkKey }: Candidate, fact: string): string | null {
  if (!remarkKey || coach.hasReportedDistress) return null;
  const remark = getNextRemark(coach, remarkKey);
  if (fact === '') return remark;
  return hasUnusedRemark(coach, remarkKey) && fitsInLine(`${fact} ${remark}`) ? remark : null;
}

function createCallout(candidate: Candidate, text: string, situation: Situation): Callout {
  const { coach, nowMs, progress } = situation;
  const { kind, intent, messageId } = candidate;
  const isNeutral = kind === 'safety' || coach.hasReportedDistress;
  const voice = isNeutral ? NEUTRAL_VOICE : COACHES[coach.settings.coachId].voice;
  return {
    kind,
    text,
    timestampMs: nowMs,
    triggerDistM: progress.distanceM,
    voice,
    interrupts: kind === 'safety',
    estimatedDurationMs: estimateDurationMs(text, voice),
    ...(intent && { intent }),
    ...(messageId && { messageId }),
  };
}

function recordCallout(coach: CoachState, candidate: Candidate, callout: Callout): CoachState {
  const { kind, announcedDistM, onceId } = candidate;
  const speakingUntilMs = callout.timestampMs + callout.estimatedDurationMs + LINE_GAP_MS;
  return {
    ...coach,
    ...candidate.stateUpdate,
    speakingUntilMs,
    nextSelectionAtMs: speakingUntilMs,
    nextSelectionDistM: null,
    lastLine: candidate.intent === 'repeat' ? coach.lastLine : { kind, text: callout.text },
    spokenAtMs: { ...coach.spokenAtMs, [kind]: callout.timestampMs },
    spokenCounts: { ...coach.spokenCounts, [kind]: getSpokenCount(coach, kind) + 1 },
    announcedDistM:
      announcedDistM === undefined
        ? coach.announcedDistM
        : { ...coach.announcedDistM, [kind]: announcedDistM },
    usedOnceIds: onceId ? [...coach.usedOnceIds, onceId] : coach.usedOnceIds,
  };
}

/** Words a candidate in the coach's character and records it as spoken. */
export function deliverCandidate(candidate: Candidate, situation: Situation): CoachResult {
  const { coach } = situation;
  const fact = prepareFact(candidate);
  const remark = selectRemark(coach, candidate, fact);
  const callout = createCallout(candidate, remark ? `${fact} ${remark}`.trim() : fact, situation);
  const state = recordCallout(coach, candidate, callout);
  if (!remark || !candidate.remarkKey) return { state, callouts: [callout] };
  const phraseCounts = countPhraseUse(state, candidate.remarkKey);
  return { state: { ...state, phraseCounts }, callouts: [callout] };
}
