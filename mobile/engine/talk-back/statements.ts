import type { Fact } from '../coach/memory/facts';
import { createPhrasePattern } from './normalize';

const HILLS = '(hills?|climbs?|climbing|uphills?)';
const DISLIKES_HILLS_PATTERN = createPhrasePattern(
  `(hate|dislike|dread|despise|cant stand|dont (\\w+ )?(like|love|enjoy)|not a fan|sick of|bad at) ... ${HILLS}`,
  `${HILLS} (\\w+ ){0,2}(sucks?|worst|evil)`,
);
const LIKES_HILLS_PATTERN = createPhrasePattern(`(love|like|enjoy|dont mind|good at) ... ${HILLS}`);
const RELATIVE =
  '(?:mom|mum|mother|dad|father|parents|(?:grand)?(?:sons?|daughters?|kids|children)|grand(?:ma|pa|mother|father)|sisters?|brothers?|wife|husband|partner|family|friends?|aunt|uncle|cousin|niece|nephew|baby|team|dog)';
const DEDICATION_PATTERN = new RegExp(
  `\\b(?:run|running|doing|this|ones|its)(?: \\w+){0,2} (?:for|in memory of|in honor of) (?:my )?((?:best |late |little |big )?${RELATIVE})\\b`,
);

/** What the runner has said about themselves, if the coach can use it in a later run. */
export function parseStatement(normalizedText: string): Fact | null {
  if (DISLIKES_HILLS_PATTERN.test(normalizedText)) return { type: 'hills', isDisliked: true };
  if (LIKES_HILLS_PATTERN.test(normalizedText)) return { type: 'hills', isDisliked: false };
  const relative = DEDICATION_PATTERN.exec(normalizedText)?.[1];
  return relative ? { type: 'dedication', dedicatee: `your ${relative}` } : null;
}
