import type { Fact } from '../coach/memory/facts';
import { createPhraseMatcher } from './phraseMatcher';

const HILLS = '(hill|uphill|climb|climbing)';
const DISLIKE_OF_HILLS = createPhraseMatcher(
  `(hate|dislike|dread|despise|cant stand|not a fan|sick of|bad at) ... ${HILLS}`,
  `dont [*] (like|love|enjoy) ... ${HILLS}, ${HILLS} [*] [*] (suck|worst|evil)`,
);
const LIKING_FOR_HILLS = createPhraseMatcher(`(love|like|enjoy|dont mind|good at) ... ${HILLS}`);

const RELATIVE = `[best|late|little|big] (
  mom|mum|mother|dad|father|parents|grandma|grandpa|grandmother|grandfather|
  son|daughter|kids|children|baby|grandson|granddaughter|grandkids|grandchildren|
  sister|brother|wife|husband|partner|family|aunt|uncle|cousin|niece|nephew|friend|team|dog
)`;
const DEDICATEE = createPhraseMatcher(RELATIVE);
const DEDICATION = createPhraseMatcher(
  `(run|running|doing|this|ones|its) [*] [*] (for|in memory of|in honor of) [my] ${RELATIVE}`,
);

/** What the runner has said about themselves, if the coach can use it in a later run. */
export function parseStatement(normalizedText: string): Fact | null {
  if (DISLIKE_OF_HILLS.matches(normalizedText)) return { type: 'hills', isDisliked: true };
  if (LIKING_FOR_HILLS.matches(normalizedText)) return { type: 'hills', isDisliked: false };
  const relative = DEDICATEE.findMatch(DEDICATION.findMatch(normalizedText) ?? '');
  return relative ? { type: 'dedication', dedicatee: `your ${relative}` } : null;
}
