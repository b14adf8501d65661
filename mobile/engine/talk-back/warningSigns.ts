import { PERSON } from './dangers';
import { createPhraseMatcher, type PhraseMatcher } from './phraseMatcher';
import { BODY_PART } from './symptoms';

const MENTION_OF_BODY = createPhraseMatcher(
  `(my|his|her) [left|right|whole|entire|upper|lower] (${BODY_PART}|back), my (left|right) side, (my|i|im) ... breathing`,
  '^(head|eye|face|lip|tongue|throat|jaw|neck|lung|skin|arm|hand|finger) (is|are|feel|going|keep|wont)',
);

const UNUSUAL_SENSATION = createPhraseMatcher(
  'feel like (im going to|im not|im losing|i cant|i might|i could|something)',
  'weaving, veering, zigzagging, blacking, (keep|nearly) falling, landed (wrong|badly|funny|on my)',
  'im ... too (hot|cold), (hot|cold) all over, im [*] boiling, chattering, sleepy, bloated, sloshing',
  'im ... (worried|concerned)$, never feel this, not normal, isnt normal, getting worse, wont go away',
  'dots, spots, sparkles, flashes, flashing, halos, zigzag, ringing',
  'pressure, discomfort, tightness, weakness, squeez*, stabb*, throbb*, spasm*, twitch*, flutter*, symptom, attack',
  '(im|ive|i keep|getting|going|gone|went|so|too|very|really|all) [*] (weak|ill|poorly|pale|fuzzy|foggy|floaty|limp|funny in|lost feel)',
  'on the (ground|floor), lying, (lie|lay|sit) down, crawling, cant stop (coughing|crying)',
);

const MEDICAL_TERM = createPhraseMatcher(
  'medicine, medication, meds, pill, prescription, dose, injection, blocker, thinner, my condition',
  'reaction, episode, flare, infect*, in shock, bruis*, bandage, tourniquet, splint, stretcher, wheelchair',
);

const HAZARD = createPhraseMatcher(
  'assistance, danger*, unsafe, not safe, bad (way|shape), save me, rescue, urgent*, accident',
  'afraid, terrified, scary, scaring, creep*, suspicious, sketchy, aggressive, screaming, trapped',
  'lightning, (thick|theres) smoke, (broken|on|some) glass, stepped on a nail',
  'bee, wasp, hornet, yellow jacket, snake, rattlesnake, coyote, a bear, mountain lion, loose dog',
  `${PERSON} ... (look (bad|awful|terrible|pale|gray)|doesnt look|isnt ok|not ok|slumped|crumpled)`,
);

/** Words that occur in emergencies and in small talk alike. */
export const WARNING_SIGNS: PhraseMatcher[] = [
  MENTION_OF_BODY,
  UNUSUAL_SENSATION,
  MEDICAL_TERM,
  HAZARD,
];
