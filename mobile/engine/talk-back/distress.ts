import { DANGERS, THREAT } from './dangers';
import { createPhraseMatcher } from './phraseMatcher';
import { BODY_PART, SYMPTOMS } from './symptoms';
import { WARNING_SIGNS } from './warningSigns';

const QUALIFIER = '[feel|have|any|more|even|that|at all|really|in|need|a|an|longer]';
const DENIALS = [
  `(no|not|never|nothing|isnt|doesnt|dont|without|zero) ${QUALIFIER} ${QUALIFIER} ${QUALIFIER} (
    chest pain|pain|hurt|dizzy|injur*|nause*|sick|cramp*|help|medic|doctor|emergency
  )`,
  'not breathing hard',
];

const SPECTACLE = '(song|beat|music|playlist|band|crowd|view|sign|costume|joke)';
const FIGURES_OF_SPEECH = [
  'pain (cave|train|free|is temporary|in the (ass|butt|rear)), (youre|is|such) a pain [in the neck]',
  '(give|giving|gave) me a (heart attack|headache), hurt my (feelings|pride|ego|chances)',
  'heart [is] [so] (full|happy|singing|in it), blood sweat, stroke of',
  'sick (of|and tired), (thats|that was|this is|how) [so|a] sick',
  `sick (${SPECTACLE}|pace|burn), ${SPECTACLE} (is|was|are) [so] sick`,
  `${SPECTACLE} [is|are] (give|giving|gave) me [the] (chills|goosebumps|goose bumps)`,
  'off my chest, (all|stuck|song|math|get) ... (in|of) my head, (got|have|had|at) my back',
  '(fell|fall*) (behind|off [the|my] (pace|plan)|back|apart|short|in love|asleep)',
  'slipped (behind|off|back), (dying|die|kill) for (a|some|water)',
  'cant stand [the|these|this|your] (hill|climb|you|song|wind|jokes|voice|running)',
  '(bathroom|restroom|toilet|potty|poop|pee) emergency, (the|da) bomb, in stitches, kicked me into',
  'like (i got|ive been|i was) (hit|run over) by a (truck|bus|train)',
];

const OTHER_MEANINGS = [
  'chest (strap|monitor|band|sensor), heart (check|at|reading|monitor|zone|number)',
  'in my (ear|face)$, (sun|sweat|wind|rain|hair) ... my (eyes|face), (this|last|next|the) fall',
  'pass* out [*] (water|gel|cup|gatorade|drink|food|snacks|banana|orange|medal)',
  'cant see (the|a|any|my (watch|pace|time|screen|phone|heartrate))',
  'cant talk [right] now, cant remember (my goal|the)',
  'help me (with|find|pace|keep|stay|get|hit|hold|finish|through|up|out with|figure)',
  '(thank*|appreciate) ... help, (no|big|great|your|for the) help, (would|will|doesnt|didnt|to) help$, helps',
  '(pace|watch|gps|distance|split|map|course|shoe|sock) [*] (fell|feel *)',
  'wrong with (the|you|my (watch|gps|phone)), not good at, feel (bad|sorry) for',
  '(the|until|to) first aid (station|stop), ^you (really|always|do) help',
  '(following|followed) me (on [the] (app|map|tracker|phone|instagram|strava)|online|live|from home|today)',
  'grabbed me (a|some), went down (the|that) [*] (street|road|hill), dressed (as|like) (a|an) [*] *',
  'strength [left] in my legs, rash (decision|move), (side|these) stitches',
  'confused (about|by), (scared|frightened) (of|ill|i wont)',
];

/** Phrases that contain the words of a symptom without reporting one. */
const HARMLESS_PHRASE = createPhraseMatcher(...DENIALS, ...FIGURES_OF_SPEECH, ...OTHER_MEANINGS);

const ORDINARY_SENSATION = `(
  fine|ok|alright|good|great|better|strong|relaxed|loose|fresh|smooth|steady|easy|amazing|awesome|
  fantastic|tired|exhausted|heavy|sore|stiff|tight|tense|cramp*|stitch|burn*|sunburn*|on fire|
  cold|freezing|wet|sweaty|salty|sticky|dry|desert|sand*|runny|running|chapped|itch*|blister*|chaf*|
  hungry|growl*|rumbl*|empty|full|says|telling|want|done|in it|in the game|on the prize|wandering
)`;
/** Explains the warning sign within it, and no other in the same transcript. */
const ORDINARY_REMARK = createPhraseMatcher(
  `[my] [left|right|whole] (${BODY_PART}|back|breathing) ... ${ORDINARY_SENSATION}`,
  `${ORDINARY_SENSATION} [in|on] my *, (out of|off|on|in|losing|lost|changed) my (mind|ear), out of my head`,
  'feel like * * [*] (fly|win|run|go forever|crush|make it|finish|pr|cry|quit|bonk|walk|sing|dance|eat)',
  '(hill|climb|pace) ... scary, afraid (of|i (went|started|wont finish)|ill miss), bell ... ringing',
  'crowd ... screaming, (legs|quads|calves|feet) [are] screaming',
);

const EMERGENCIES = [...SYMPTOMS, ...DANGERS];

/** Errs towards true: a false alarm costs some jokes, and a miss could cost far more. */
export function isDistress(normalizedText: string): boolean {
  const literalText = HARMLESS_PHRASE.maskMatches(normalizedText);
  return EMERGENCIES.some((emergency) => emergency.matches(literalText));
}

/** False if there is also a symptom, which can be worded as an attack: "a knife in my chest". */
export function isThreat(normalizedText: string): boolean {
  const literalText = HARMLESS_PHRASE.maskMatches(normalizedText);
  return THREAT.matches(literalText) && !SYMPTOMS.some((symptom) => symptom.matches(literalText));
}

/** Whether the text mentions the body, medicine or a hazard with no ordinary explanation. */
export function hasWarningSign(normalizedText: string): boolean {
  const unexplainedText = ORDINARY_REMARK.maskMatches(HARMLESS_PHRASE.maskMatches(normalizedText));
  return WARNING_SIGNS.some((sign) => sign.matches(unexplainedText));
}
