import type { CourseNotes } from '../../api/types.gen';
import type { Fact } from '../coach/memory/facts';
import { createNoticeRule, removeNotices } from '../coach/notices';
import type { RemarkKey } from '../coach/phrases/types';
import type { Candidate, Situation } from '../coach/situation';
import { formatSentence } from '../coach/speech/sentences';
import type { CoachState } from '../coach/state';
import { BODY_PART } from './distress';
import { createPhrasePattern, normalizeTranscript } from './normalize';
import { parseIntent } from './parseIntent';
import { parseStatement } from './statements';

export type Reply = Omit<Candidate, 'kind'>;

const ACCEPTANCE_PATTERN = createPhrasePattern(
  'yes|yeah|yea|yep|yup|sure|ok|okay|fine|alright|deal|accept|do it|sounds good|take it',
);
const REFUSAL_PATTERN = createPhrasePattern('no|nope|nah|not|never|dont|keep (my|the) goal');
const UNMUTE_PATTERN = createPhrasePattern(
  'unmute|talk|talking|speak|come back|(voice|sound|back) on',
);
const DISCOMFORT_PATTERN = createPhrasePattern(
  'cramp\\w*|stitch|blisters?|chaf\\w+|hurt|sore|ach(es?|ing)',
);

/** A remark about the runner's own state that the parser did not understand is never answered with a joke. */
const BODILY_PATTERN = createPhrasePattern(
  `(i|im) (\\w+ )?feel|^(im|ive|i (cant|keep|think i))|my ${BODY_PART}`,
);
const CAUTION_REPLY: Reply = {
  fact: 'Go gently. If you feel unwell, stop and find medical staff.',
};

const NOTE_TOPICS: [keyof CourseNotes, RegExp][] = [
  ['wind', createPhrasePattern('(head|tail)?windy?')],
  ['shade', createPhrasePattern('shade|shady|shaded')],
  ['crowds', createPhrasePattern('crowds?|spectators')],
  ['surface', createPhrasePattern('surface|gravel|paved|pavement|cobble\\w*')],
];
const QUESTION_PATTERN = createPhrasePattern('^(is|are|will|does|any|hows?|whens?|wheres?|whats?)');

const MOODS: [RemarkKey, RegExp][] = [
  [
    'replyThanks',
    createPhrasePattern('thanks?|appreciate|cheers|love you|youre (the best|great|awesome)'),
  ],
  [
    'replyTired',
    createPhrasePattern(
      'tired|exhausted|dying|dead|killing|hard|tough|brutal|sucks?|hate|heavy|toast|cooked|gassed|spent|burning|on fire',
      'struggling|bonk\\w*|the wall|quit|give up|cant (do|go|keep)|why (am|did|do) i|motivat\\w+|pep talk|encourag\\w+|(hype|pump) me',
    ),
  ],
  [
    'replyUpbeat',
    createPhrasePattern(
      '(feel|im|doing|this is) (\\w+ )?(great|good|amazing|awesome|strong|fantastic|fun|fine)',
      'lets go|woo+\\w*|got this|crush\\w+|nailed|love this',
    ),
  ],
];

export function isGoalAcceptance(transcript: string): boolean {
  const text = normalizeTranscript(transcript);
  return (
    ACCEPTANCE_PATTERN.test(text) &&
    !REFUSAL_PATTERN.test(text) &&
    parseIntent(transcript) === 'other'
  );
}

function acknowledgeStatement(fact: Fact, coach: CoachState): Reply {
  const statedFacts = [...coach.statedFacts.filter(({ type }) => type !== fact.type), fact];
  return fact.type === 'dedication'
    ? { fact: `For ${fact.dedicatee}. I'll remember that.`, stateUpdate: { statedFacts } }
    : { fact: '', remarkKey: 'replyNoted', stateUpdate: { statedFacts } };
}

function replyToCommand(text: string, situation: Situation): Reply | null {
  const { coach } = situation;
  if (coach.isMuted && UNMUTE_PATTERN.test(text)) {
    return { fact: "I'm back.", stateUpdate: { isMuted: false } };
  }
  if (coach.goalOffer && REFUSAL_PATTERN.test(text)) {
    const { notices } = removeNotices(coach, 'goal_offer');
    return { fact: "The goal stays, and I won't nag.", stateUpdate: { goalOffer: null, notices } };
  }
  // An accepted offer has just changed the goal, and that notice is the reply.
  return createNoticeRule('goal')(situation);
}

function replyFromCourseNotes(text: string, { course }: Situation): Reply | null {
  const topic = NOTE_TOPICS.find(([, pattern]) => pattern.test(text))?.[0];
  if (!topic || !QUESTION_PATTERN.test(text)) return null;
  return { fact: formatSentence(course?.notes[topic] ?? `I don't know about the ${topic} here`) };
}

/** The reply to a transcript that asks none of the known questions. */
export function replyToConversation(transcript: string, situation: Situation): Reply {
  const text = normalizeTranscript(transcript);
  if (text === '') return { fact: "I didn't catch that. Ask me about pace, water or hills." };
  const reply = replyToCommand(text, situation) ?? replyFromCourseNotes(text, situation);
  if (reply) return reply;
  if (situation.coach.hasReportedDistress) return CAUTION_REPLY;
  const statedFact = parseStatement(text);
  if (statedFact) return acknowledgeStatement(statedFact, situation.coach);
  if (DISCOMFORT_PATTERN.test(text)) {
    return { fact: "Ease off and shorten your stride. If it's sharp or getting worse, stop." };
  }
  const remarkKey = MOODS.find(([, pattern]) => pattern.test(text))?.[0];
  if (!remarkKey && BODILY_PATTERN.test(text)) return CAUTION_REPLY;
  return { fact: '', remarkKey: remarkKey ?? 'replyUnknown' };
}
