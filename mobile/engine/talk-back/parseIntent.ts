import { getSum } from '../../lib/math';
import { isDistress, isUnexplainedSymptom } from './distress';
import { EVIDENCE_BY_INTENT, KEYWORDS_BY_INTENT } from './evidence';
import type { Intent } from './intents';
import { createPhrasePattern, normalizeTranscript } from './normalize';
import { correctSpelling } from './spelling';

const OPINION_PATTERN = createPhrasePattern(
  '(i|we) (\\w+ )?(hate|love|like|dislike|dread|enjoy|cant stand)|killing me|killed me|sucks?|sucked',
  '(this|that|these|those) \\w+ (is|was|are|were) (\\w+ )?(brutal|awful|hard|tough|evil|easy|fun|great|nothing|insane|rough|killer|worst|joke)',
  'giv(e|ing) me a heart attack|(crushed|nailed|smashed|stupid) (\\w+ )?hills?|hills are|^(that was|this is|what) (a|one|some)|dressed (as|like)|costume',
  'run(ning)? (this |today |it )?(for|in memory of|in honor of) (my|mom|dad)|(great|good|fun|hard) time|time of my life',
);
const REQUEST_PATTERN = createPhrasePattern(
  'hows?|whens?|wheres?|whats?(?! a )|which|any|next|another|need|want|tell|^give|check|to know|got to',
  'am i|^is|is (it|there|this)|are (we|there)|(can|could|will|do|does|did|should|have) (i|we|you|it)|^go|shut|mute|quiet|stop',
);

function findBestIntent(text: string): Intent | null {
  if (isDistress(text)) return 'distress';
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
