import type { Intent } from './intents';
import { createPhraseMatcher, type PhraseMatcher } from './phraseMatcher';

/** Words too common to count in a statement. They decide a question that has no other evidence. */
export const FALLBACK_KEYWORDS: [Intent, PhraseMatcher][] = [
  [
    'next_aid',
    createPhraseMatcher(
      'feed, sugar, hungry, energy, juice, chews, ice, sponge, wet, volunteers, supplies, stops',
    ),
  ],
  ['next_toilet', createPhraseMatcher('stall, bush, bushes, business, hold it, relief, can i go')],
  [
    'next_hill',
    createPhraseMatcher(
      'profile, rise, rolling, level, peak, descent, vert, altitude, heel, heal',
      '(more|much|still|all) (up|down), up or down, get easier',
    ),
  ],
  [
    'projected_finish',
    createPhraseMatcher(
      'forecast, outlook, result, record, manage, achiev*, realistic, make it, on for, target',
    ),
  ],
  [
    'pace',
    createPhraseMatcher(
      'fast*, slow*, quick*, steady, dragging, fading, lagging, slipping, keeping up',
      'overdoing, pushing, rhythm, space, stats, numbers, update',
    ),
  ],
  [
    'distance_left',
    createPhraseMatcher('end, done, longer, far, halfway, half way, close, over soon, progress'),
  ],
  [
    'location',
    createPhraseMatcher(
      '(running|going) (past|through|by), passing, nearby, town, street, city, river, lake',
      'downtown, uptown, midtown, campus, sights, (to|worth) (see|seeing|look at|a look)',
    ),
  ],
  ['repeat', createPhraseMatcher('again$, said, missed, message')],
];
