import { getSum } from '../../lib/math';
import { hasWarningSign, isDistress } from './distress';
import { EVIDENCE_BY_INTENT } from './evidence';
import { FALLBACK_KEYWORDS } from './fallbackKeywords';
import type { Intent } from './intents';
import { normalizeTranscript } from './normalize';
import { createPhraseMatcher, findMatchingKey } from './phraseMatcher';
import { correctSpelling } from './spelling';

const OPINION = createPhraseMatcher(
  '(i|we) [really|so|do|dont|still|absolutely|totally|seriously] (hate|love|like|dislike|dread|enjoy|cant stand)',
  '(killing|killed|destroy*|wreck*|murder*) me, suck, sucked, (give|giving) me a heart attack, heart is [so] (full|happy)',
  '(this|that|these|those) * (is|was|are|were) [*] (brutal|awful|hard|tough|evil|easy|fun|great|nothing|insane|rough|killer|worst|joke)',
  '(crushed|nailed|smashed|stupid) [*] hill, hills are, ^(that was|this is|such) (a|one|some)',
  'taste, disgusting, gross, delicious, helped, (dropped|spilled) (my|a|the)',
  'dressed (as|like), costume, (great|good|fun|hard) time, time of my life',
  '(run|running) [this|today|it] (for|in memory of|in honor of) (my|mom|dad)',
);
/** Meant for an assistant or another runner, in words that would be read as being about the run. */
const OFF_TOPIC_REMARK = createPhraseMatcher(
  'weather, (of|to|will it) rain, a joke, this song, your name',
  'on your (left|right), coming through',
);
const REQUEST = createPhraseMatcher(
  'how, when, where, what, which, any, anymore, anything, next, another',
  'need, want, tell, ^give, check, to know, got to, ^go, shut, mute, quiet, stop',
  'am i, ^(is|was|are), is (it|there|this), are (we|there)',
  '(can|could|will|do|does|did|should|have) (i|we|you|it)',
);

function findBestSupportedIntent(text: string): Intent | null {
  let best: { intent: Intent | null; score: number } = { intent: null, score: 0 };
  for (const [intent, evidence] of EVIDENCE_BY_INTENT) {
    const score = getSum(
      evidence.map(({ matcher, weight }) => (matcher.matches(text) ? weight : 0)),
    );
    if (score > best.score) best = { intent, score };
  }
  return best.intent;
}

function recognizeIntent(text: string): Intent | null {
  if (isDistress(text)) return 'distress';
  if (!REQUEST.matches(text)) {
    // A statement can name a subject without asking about it: "bloated from water", "I hate hills".
    if (hasWarningSign(text)) return 'distress';
    if (OPINION.matches(text)) return 'other';
  }
  return OFF_TOPIC_REMARK.matches(text) ? 'other' : findBestSupportedIntent(text);
}

function guessIntent(text: string): Intent {
  if (hasWarningSign(text)) return 'distress';
  if (!REQUEST.matches(text)) return 'other';
  return findMatchingKey(FALLBACK_KEYWORDS, text) ?? 'other';
}

export function parseIntent(transcript: string): Intent {
  const text = normalizeTranscript(transcript);
  return recognizeIntent(text) ?? recognizeIntent(correctSpelling(text)) ?? guessIntent(text);
}
