import { getSum } from '../../lib/math';
import { isDistress, isUnexplainedSymptom } from './distress';
import { EVIDENCE_BY_INTENT, KEYWORDS_BY_INTENT } from './evidence';
import type { Intent } from './intents';
import { createPhrasePattern, normalizeTranscript } from './normalize';
import { correctSpelling } from './spelling';

const OPINION_PATTERN = createPhrasePattern(
  '(i|we) (?!would|feel)(\\w+ )?(hate|love|like|dislike|dread|enjoy|cant stand)|(kill|destroy|wreck|murder)(ing|ed) me|sucks?|sucked',
  '(this|that|these|those) \\w+ (is|was|are|were) (\\w+ )?(brutal|awful|hard|tough|evil|easy|fun|great|nothing|insane|rough|killer|worst|joke)',
  'giv(e|ing) me a heart attack|(crushed|nailed|smashed|stupid) (\\w+ )?hills?|hills are|^(that was|this is|what) (a|one|some)|dressed (as|like)|costume',
  'run(ning)? (this |today |it )?(for|in memory of|in honor of) (my|mom|dad)|(great|good|fun|hard) time|time of my life',
);
/** Requests for an assistant, whose words would otherwise be read as being about the run. */
const OFF_TOPIC_PATTERN = createPhrasePattern(
  'weather|(of|to|will it) rain|a joke|this song|your name',
);
const REQUEST_PATTERN = createPhrasePattern(
  'hows?|whens?|wheres?|whats?(?! a )|which|any(more)?|next|another|need|want|tell|^give|check|to know|got to',
  'am i|^(is|was|are)|is (it|there|this)|are (we|there)|(can|could|will|do|does|did|should|have) (i|we|you|it)|^go|shut|mute|quiet|stop',
);

function findBestIntent(text: string): Intent | null {
  if (isDistress(text)) return 'distress';
  if (OFF_TOPIC_PATTERN.test(text)) return 'other';
  // "I hate hills" names a subject without asking about it.
  if (OPINION_PATTERN.test(text) && !REQUEST_PATTERN.test(text)) return 'other';
  let best: { intent: Intent | null; score: number } = { intent: null, score: 0 };
  for (const [intent, evidence] of EVIDENCE_BY_INTENT) {
    const score = getSum(evidence.map(({ pattern, weight }) => (pattern.test(text) ? weight : 0)));
    if (score > best.score) best = { intent, score };
  }
  return best.intent;
}

function guessIntent(text: string): Intent {
  if (isUnexplainedSymptom(text)) return 'distress';
  if (!REQUEST_PATTERN.test(text)) return 'other';
  return KEYWORDS_BY_INTENT.find(([, pattern]) => pattern.test(text))?.[0] ?? 'other';
}

export function parseIntent(transcript: string): Intent {
  const text = normalizeTranscript(transcript);
  return findBestIntent(text) ?? findBestIntent(correctSpelling(text)) ?? guessIntent(text);
}
