import type { CourseNotes } from '../../api/types.gen';
import type { Fact } from '../coach/memory/facts';
import { createNoticeRule, removeNotices } from '../coach/notices';
import type { RemarkKey } from '../coach/phrases/types';
import type { Candidate, Situation } from '../coach/situation';
import { formatSentence } from '../coach/speech/sentences';
import type { CoachState } from '../coach/state';
import { PERSON } from './dangers';
import { normalizeTranscript } from './normalize';
import { parseIntent } from './parseIntent';
import { createPhraseMatcher, findMatchingKey, type PhraseMatcher } from './phraseMatcher';
import { parseStatement } from './statements';
import { BODY_PART } from './symptoms';

export type Reply = Omit<Candidate, 'kind'>;

const ACCEPTANCE = createPhraseMatcher(
  'yes, yeah, yea, yep, yup, sure, ok, fine, alright, deal, accept, do it, sounds good, take it',
);
const REFUSAL = createPhraseMatcher('no, nope, nah, not, never, dont, keep (my|the) goal');
const UNMUTE_REQUEST = createPhraseMatcher(
  'unmute, talk, talking, speak, come back, (voice|sound|back) on',
);
const DISCOMFORT = createPhraseMatcher('cramp*, stitch, blister, chaf*, hurt, sore, ache, aching');

/** A report that is not understood may be an emergency, so it is never answered with a joke. */
const REPORT = createPhraseMatcher(
  '(i|im) [*] feel, ^(im|ive|my|something|everything), ^i (cant|keep|think|have|got|dont), help',
  `my (${BODY_PART}|back), ^[a|this|that|the|theres a|some] [*] ${PERSON}`,
);
const SAFE_DEFAULT_REPLY: Reply = {
  fact: "I didn't get that. If anyone is unwell or unsafe, stop and get help, or call nine one one.",
};
const AFTER_DISTRESS_REPLY: Reply = {
  fact: 'Go gently. If you feel unwell, stop and find medical staff.',
};

const NOTE_TOPICS: [keyof CourseNotes, PhraseMatcher][] = [
  ['wind', createPhraseMatcher('wind, windy, headwind, tailwind')],
  ['shade', createPhraseMatcher('shade, shady, shaded')],
  ['crowds', createPhraseMatcher('crowd, spectators')],
  ['surface', createPhraseMatcher('surface, gravel, paved, pavement, cobble*')],
];
const QUESTION = createPhraseMatcher('^(is|are|will|does|any|how|when|where|what)');

const MOODS: [RemarkKey, PhraseMatcher][] = [
  [
    'replyThanks',
    createPhraseMatcher('thank, appreciate, cheers, love you, youre (the best|great|awesome)'),
  ],
  [
    'replyTired',
    createPhraseMatcher(
      'tired, exhausted, dying, dead, toast, cooked, gassed, spent, heavy, burning, on fire',
      'killing, hard, tough, brutal, suck, hate, struggling, bonk*, the wall',
      'quit, give up, cant (do|go|keep), why (am|did|do) i',
      'motivat*, pep talk, encourag*, (hype|pump) me',
    ),
  ],
  [
    'replyUpbeat',
    createPhraseMatcher(
      '(feel|im|doing|this is) [*] (great|good|amazing|awesome|strong|fantastic|fun|fine|ok)',
      'lets go, woo, wooo*, woohoo, got this, crushed, crushing, nailed, love this',
    ),
  ],
];

export function isGoalAcceptance(transcript: string): boolean {
  const text = normalizeTranscript(transcript);
  return ACCEPTANCE.matches(text) && !REFUSAL.matches(text) && parseIntent(transcript) === 'other';
}

function acknowledgeStatement(fact: Fact, coach: CoachState): Reply {
  const statedFacts = [...coach.statedFacts.filter(({ type }) => type !== fact.type), fact];
  return fact.type === 'dedication'
    ? { fact: `For ${fact.dedicatee}. I'll remember that.`, stateUpdate: { statedFacts } }
    : { fact: '', remarkKey: 'replyNoted', stateUpdate: { statedFacts } };
}

function replyToCommand(text: string, situation: Situation): Reply | null {
  const { coach } = situation;
  if (coach.isMuted && UNMUTE_REQUEST.matches(text)) {
    return { fact: "I'm back.", stateUpdate: { isMuted: false } };
  }
  if (coach.goalOffer && REFUSAL.matches(text)) {
    const { notices } = removeNotices(coach, 'goal_offer');
    return { fact: "The goal stays, and I won't nag.", stateUpdate: { goalOffer: null, notices } };
  }
  // An accepted offer has just changed the goal, and that notice is the reply.
  return createNoticeRule('goal')(situation);
}

function replyFromCourseNotes(text: string, { course }: Situation): Reply | null {
  const topic = findMatchingKey(NOTE_TOPICS, text);
  if (!topic || !QUESTION.matches(text)) return null;
  return { fact: formatSentence(course?.notes[topic] ?? `I don't know about the ${topic} here`) };
}

/** The reply to a transcript that asks none of the known questions. */
export function replyToConversation(transcript: string, situation: Situation): Reply {
  const text = normalizeTranscript(transcript);
  if (text === '') return { fact: "I didn't catch that. Ask me about pace, water or hills." };
  const reply = replyToCommand(text, situation) ?? replyFromCourseNotes(text, situation);
  if (reply) return reply;
  if (situation.coach.hasReportedDistress) return AFTER_DISTRESS_REPLY;
  const statedFact = parseStatement(text);
  if (statedFact) return acknowledgeStatement(statedFact, situation.coach);
  if (DISCOMFORT.matches(text)) {
    return { fact: "Ease off and shorten your stride. If it's sharp or getting worse, stop." };
  }
  const remarkKey = findMatchingKey(MOODS, text);
  if (!remarkKey && REPORT.matches(text)) return SAFE_DEFAULT_REPLY;
  return { fact: '', remarkKey: remarkKey ?? 'replyUnknown' };
}
