import type { CalloutKind } from '../coach/callout';
import type { Question } from '../coach/events';
import { getSpokenAtMs, type Candidate, type Situation } from '../coach/situation';
import { replyToConversation, type Reply } from './conversation';
import { answerLocation, answerNextAid, answerNextHill, answerNextToilet } from './courseAnswers';
import { isThreat } from './distress';
import type { Intent } from './intents';
import { normalizeTranscript } from './normalize';
import { parseIntent } from './parseIntent';
import {
  answerDistanceLeft,
  answerElapsedTime,
  answerHeartRate,
  answerPace,
  answerProjectedFinish,
} from './progressAnswers';

type Answerer = (situation: Situation) => string;

/** After this long, the distance in a line is out of date. */
const MAX_VERBATIM_AGE_MS = 30_000;
const UPDATED_ANSWERS: Partial<Record<CalloutKind, Answerer>> = {
  aid: answerNextAid,
  hill: answerNextHill,
};
const OTHER_KINDS_WITH_DISTANCE: CalloutKind[] = [
  'turn',
  'hill_climb',
  'supporter',
  'milestone',
  'answer',
];

const DISTRESS_ANSWER: Candidate = {
  kind: 'safety',
  intent: 'distress',
  fact: 'Stop now and move to the side. Find medical staff or call nine one one. Tell someone near you.',
  stateUpdate: { hasReportedDistress: true, goalOffer: null, notices: [] },
};

/** Stopping at once is the wrong advice for a runner who is being followed or attacked. */
const THREAT_ANSWER: Candidate = {
  ...DISTRESS_ANSWER,
  fact: 'Get to a safe place near other people, then stop. Call nine one one, or find medical staff.',
};

const MUTE_REPLY: Reply = {
  fact: "Muted. I'll still answer questions.",
  remarkKey: 'replyMuted',
  stateUpdate: { isMuted: true },
};

function repeatLastLine(situation: Situation): string {
  const { lastLine } = situation.coach;
  if (!lastLine) return "I haven't said anything yet.";
  const ageMs = situation.nowMs - getSpokenAtMs(situation.coach, lastLine.kind);
  if (ageMs <= MAX_VERBATIM_AGE_MS) return lastLine.text;
  const answerAgain = UPDATED_ANSWERS[lastLine.kind];
  if (answerAgain) return answerAgain(situation);
  return OTHER_KINDS_WITH_DISTANCE.includes(lastLine.kind)
    ? `Earlier I said: ${lastLine.text}`
    : lastLine.text;
}

const ANSWERERS: Record<Exclude<Intent, 'distress' | 'mute' | 'other'>, Answerer> = {
  next_aid: answerNextAid,
  next_toilet: answerNextToilet,
  next_hill: answerNextHill,
  location: answerLocation,
  pace: answerPace,
  distance_left: answerDistanceLeft,
  projected_finish: answerProjectedFinish,
  elapsed_time: answerElapsedTime,
  heart_rate: answerHeartRate,
  repeat: repeatLastLine,
};

export function answerQuestion(question: Question, situation: Situation): Candidate {
  const transcript = 'text' in question ? question.text : '';
  const intent = 'intent' in question ? question.intent : parseIntent(transcript);
  switch (intent) {
    case 'distress':
      return isThreat(normalizeTranscript(transcript)) ? THREAT_ANSWER : DISTRESS_ANSWER;
    case 'mute':
      return { ...MUTE_REPLY, kind: 'answer', intent };
    case 'other':
      return { ...replyToConversation(transcript, situation), kind: 'answer', intent };
    default:
      return { fact: ANSWERERS[intent](situation), kind: 'answer', intent };
  }
}
