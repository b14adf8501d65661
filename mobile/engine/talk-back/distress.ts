import { createPhrasePattern } from './normalize';

/** Parts whose pain is never ordinary fatigue. */
const VULNERABLE_PART =
  '(heart|head|jaw|neck|throat|arms?|shoulders?|ribs?|(?<=my |lower )back|spine|stomach|belly|abdomen|gut|kidneys?|hips?|groin|knees?|kneecap|shins?|ankles?|achilles|heels?|foot|tendon|bone|wrist|hamstring|hammy|calf|it band|eyes?)';
export const BODY_PART = `(${VULNERABLE_PART}|hands?|fingers|face|lips|tongue|ears?|skin|lungs?|body|brain|speech|words|hearing|sight|eyesight|pee|urine)`;
const ABNORMAL =
  '(wrong|weird|funny|strange|odd|off|(not|isnt|arent|wont|dont|doesnt|stopped) (\\w+ )?(work\\w*|right|mov\\w+|focus\\w*)|ringing|buzzing|muffled|jumbled|garbled|fuzzy|foggy|blue|purple|brown|limp|clos(ing|ed))';
const SEVERE =
  '(sharp|stabbing|shooting|severe(ly)?|crushing|unbearabl[ey]|excruciating|intense|terribl[ey]|horribl[ey]|serious(ly)?|bad(ly)?|worst|extreme(ly)?|all over|everywhere|whole body)';
const PERSON =
  '(someones?|somebodys?|runners?|guys?|man|woman|lady|girl|person|kid|friend|hes?|shes?)';

/** Idioms and denials, removed before the search so that their words do not count as symptoms. */
const HARMLESS_PATTERN = new RegExp(
  createPhrasePattern(
    '(no|not|never|nothing|isnt|doesnt|dont|without|zero)( (feel|have|any|more|even|that|at all|really|in|need|a|an|longer))* (chest pain|pain|hurt|dizzy|injur\\w+|nause\\w+|sick|cramp\\w*|help|medic|doctor|emergency)',
    'pain (cave|train|free|is temporary|in the (ass|butt|rear))|(youre|is|what|such) a pain( in the neck)?',
    '(give|giving|gave) me a (heart attack|headache)',
    'sick (of|and tired)|(thats|this is|this song is|how) (so )?sick|sick (song|beat|view|pace)',
    'chest (strap|monitor|band|sensor)|off my chest|(all|stuck|song|math|get) ... (in|of) my head|(got|have|had) my back|in my (ears?|face)$|(sun|sweat|wind|rain|hair) ... my (eyes|face)',
    '(fell|fall\\w*) (behind|off (the |my )?(pace|plan)|back|apart|short|in love|asleep)|(this|last|next|the) fall',
    'pass\\w* out (\\w+ )?(water|gels?|cups?|gatorade|drinks?|food|snacks|bananas?|oranges?|medals?)',
    '(dying|die|kill) for (a|some|water)',
    'cant see (the|a|any|my (watch|pace|time|screen|phone|heart rate))',
    'help me (with|find|pace|keep|stay|get|hit|hold|finish|through|up|out with|figure)|(thank\\w*|appreciate) ... help|(no|big|great|your|for the) help',
    '(pace|watch|gps|distance|split|map|course|shoe|sock)s? (\\w+ )?(fell|feel \\w+)|wrong with (the|you|my (watch|gps|phone))',
    'cant stand (the |these |this |your )?(hills?|climbs?|you|song|wind|jokes|voice|running)|not good at|feel (bad|sorry) for',
    '(would|will|doesnt|didnt|to) help$|cant (talk (right )?now|remember (my goal|the))|stroke of|at my back|not breathing hard',
    '(the|until|to) first aid (station|stop)',
    'confused (about|by)|blood sweat|(bathroom|restroom|toilet|potty|poop|pee) emergency',
  ).source,
  'g',
);

const SYMPTOM_PATTERNS = [
  // A call for help
  createPhrasePattern(
    '911|sos|mayday|ambulance|emergency|(para)?medics?|medical|med tent|em[ts]s?|doctor|nurse|hospital',
    'first aid|cpr|aed|defib\\w*|urgent care|(call|get|send|fetch) (someone|somebody|the police|a marshal)',
    '^help|help$|help me|(need|get|send|call|find|want)\\w* ... help',
  ),
  // Heart and chest
  createPhrasePattern(
    'chests?|chess (pain|hurt|is|feel|tight\\w*)|my chess|sternum|cardiac|angina|palpitat\\w+|arrh?ythmi\\w+|a ?fib',
    'heart ... (attack|skip\\w*|flutter\\w*|irregular\\w*|erratic\\w*|weird\\w*|funny|strange\\w*|racing|pounding|hammering|jump\\w+|explod\\w+|burst\\w*|stop\\w*|wont|problems?|trouble|out of|wrong|uneven\\w*|miss\\w+|flip\\w*|crazy|thump\\w+)',
    '(irregular|racing|pounding|weird|uneven|erratic) heart|skip\\w* (a )?beats?',
    '^(my )?heart (?!rate|check|at|reading|monitor|zone|number)\\w+ \\w+',
    '(feel|like|hurt|in|through|around|near|sensation|worried|scared|be|its|is it) ... my heart(?! rate)',
  ),
  // Breathing and allergy
  createPhrasePattern(
    '(cant|hard|trouble|struggl\\w+|difficult\\w*|barely|hardly|short\\w*|hurt|pain|not|isnt|stopped|problems?|fighting) ... breath(e|ing)',
    'breathing ... (wrong|weird|funny|bad|hurt|difficult|problems?|trouble|shallow|off)',
    '(cant|no|not|need|enough) ... (air|oxygen)|gasping|breathless|chok(e|ing)|suffocat\\w+|hyperventilat\\w+|panic\\w*|anxiety attack|through a straw|coughing|wh?eez\\w+',
    'asthma\\w*|inhaler|allerg\\w+|anaphyla\\w+|epi ?pen|hives|stung|bee sting|bitten|(dog|snake) ... bite?|bit (me|by)',
    'swell(ing|ed)|swollen|throat ... (clos\\w+|tight\\w*)|cant swallow',
  ),
  // Consciousness, nerves and senses
  createPhrasePattern(
    'dizzy|dissy|(feel|im|so|really|getting) disney|feel busy|faint|lightheaded|woozy|giddy|vertigo|wobbly|unsteady|stagger\\w*|stumbling|swaying|spinning|(off|my|no) balance',
    '(pass|past|black|blank|whit)\\w* out|blackout|collaps\\w+|keel\\w*|(un)?conscious\\w*|(going to|might|could) (drop|go down|topple|tip over|hit the (deck|floor|ground))( dead)?$|unresponsive|not respon\\w+',
    'seizures?|seizing|convuls\\w+|\\w*stroke|concuss\\w+|slurr?\\w*|droop\\w*|paraly\\w+',
    'numb(ness)?|tingl\\w+|pins and needles|(cant|no|lost|losing) (feel|sensation)|confus(ed|ion)|disorient\\w+|deliri\\w+|hallucinat\\w+|out of it',
    'vision|blurr\\w+|blind|see(ing)? (\\w+ )?(stars|spots|double|dots|things|flashes)|cant (see|think|speak|talk|focus|remember)',
    '(struggling to|trouble|hard time) (see|think|speak|stand|walk|stay\\w* up)\\w*( straight| properly)?$',
    '(everythings?|things|its all|worlds?|eyes|heads?) ... (black|dark|dim|fading|gr[ae]y|white|fuzzy|foggy|hazy|swimming|light|sideways|far away|closing in)',
    '(ground|road|world)s? ... (moving|tilting|tipping)|drunk|spac(ey|ed out)|groggy|dazed|loopy|drowsy|incoherent',
    'headache|migraine|head ... (pounding|splitting|explod\\w+)|who im$|dont (know|remember) ... (my name|whats happening)',
  ),
  // Heat, cold, stomach and blood sugar
  createPhrasePattern(
    'overheat\\w*|over heat\\w*|heat (exhaustion|illness|sick\\w*)|burning up|fever\\w*|hyp(o|er)(therm|glyc|natr)\\w+',
    '(stopped|not|no longer|cant|quit) sweat\\w*|cold sweats?|clammy|chills|shiver\\w*|shak(y|ing|es)|trembling|goose ?bumps',
    'nause\\w+|queasy|vomit\\w*|puk(e|ed|ing)|barf\\w*|hurl\\w*|retch\\w*|heaving|thr[oe]w\\w* up|through up|sick|unwell',
    'blood\\w*|bleed\\w*|diabet\\w+|insulin|sugars? ... (low|crash\\w*|dropp\\w+)|low sugar|(lips|turning) ... blue',
    `(${SEVERE}|very|really|so|think im) dehydrated`,
  ),
  // Injury
  createPhrasePattern(
    'pain|agony|injur\\w+|sprain\\w*|fractur\\w+|dislocat\\w+|ruptur\\w+|limping|fell|fallen|tripped|wiped out|face ?plant\\w*',
    '(took|had) a (\\w+ )?(fall|spill|tumble)|(to|might|keep) fall\\w*|slipped(?! (behind|off|back))|knocked (over|down|out)|crashed into|collided|hit the (pavement|ground|curb|deck)|(hit|struck|clipped) by|got hit|(hit|banged|smacked|cut|scraped|gashed|busted) my (head|face|chin|knees?|hands?|arm|leg|elbow)',
    `(twist|roll|turn|pull|tweak|strain|blew|broke|tore|torn|snapp|popp)\\w* (out )?(my|a|an|the) (\\w+ )?(${VULNERABLE_PART}|leg|muscle|quad|toe)`,
    '(twisted|rolled|pulled|torn|broken) (ankle|knee|hamstring|muscle|calf|leg|foot|arm|bone)',
    `(${VULNERABLE_PART}|legs?|somethings?|its) ... (pop(ped)?|snap(ped)?|tore|torn|broken?|buckl\\w+|g[ai]v(e|ing) (out|way)|locked|wont (hold|work|move|carry)|went$|blew|pulled|twisted|rolled)`,
    '(pulled|tore|broke) something|(heard|feel) (a|something) (\\w+ )?(pop|snap|crack|tear)',
    `${VULNERABLE_PART}s? ... (hurt|killing|throbbing|stabbing|pressure|squeez\\w+)|(jaw|arm|heart|head) ... ach\\w+|left arm|arm ... (heavy|weak|dead)`,
    `hurt my\\w*|(im|got|is|been) (\\w+ )?hurt|hurt (to|when)|(hurt|cramp\\w*) ... ${SEVERE}|${SEVERE} ... (hurt|cramp\\w*)`,
    '(cant|barely|hardly) (even )?(walk|stand|move|get up|lift|(run|go) (in a )?straight|keep ... (down|open|upright)|stay (up\\w*|awake|on my feet)|(put|bear) ... weight)',
  ),
  // Feeling unwell without a name for it, or seeing another runner in trouble
  createPhrasePattern(
    `${BODY_PART}s? ... ${ABNORMAL}|hot and cold|cold and (sweaty|hot)|losing (my )?(feel|sight|hearing|control)`,
    'somethings? ... (wrong|not right|isnt right|off)|wrong with me|happening to me|im (\\w+ )?(scared|frightened)(?! (of|ill|i wont))',
    '(dont|not|doesnt) (\\w+ )?feel (\\w+ ){0,2}(good|well|right|ok|okay|great|normal|hot)|im not (doing )?(so |too |quite )?(right|ok|okay|well|alright|all right|good)',
    'feel (\\w+ ){0,2}(ill|weird|strange|funny|off|odd|wrong|weak|awful|terrible|horrible|dreadful|bad)',
    'feel (\\w+ ){0,2}(peculiar|wonky|rotten|lousy|poorly|iffy|dodgy|fuzzy|foggy|floaty|abnormal|unsafe|disconnected)',
    '(think|might|may|like|am i) ... (dying|die)|in (\\w+ )?(trouble|distress)|(need|have|got) to (lie|lay|sit) down',
    `${PERSON} (is |went |has gone )?(down|on the ground|not moving)|${PERSON} ... hurt|im going down$`,
  ),
];

const VAGUE_SYMPTOM_PATTERN = createPhrasePattern(
  `my (left |right |whole )?${BODY_PART}`,
  'feel like (im going to|im not|im losing|i cant|i might|i could|something)',
  '(my|i|im) ... breathing|assistance|weaving|veering|blacking|(keep|nearly) falling|landed (wrong|badly|funny)',
  'im ... too (hot|cold)|(hot|cold) all over|im ... (worried|concerned)$|never feel this|not normal|isnt normal',
  'dots|spots|sparkles|flash\\w+|pressure|tightness|squeez\\w+|stabb\\w+|throbb\\w+|spasm\\w*|symptom|attack',
  '(im|i am|ive|i keep|getting|going|gone|so|too|very|really) (\\w+ )?(weak|ill|poorly|pale|fuzzy|foggy|floaty|limp|funny in|lost feel)',
  'on the (ground|floor)|lying|(lie|lay|sit) down|in danger|not safe|bad (way|shape)|save me|rescue|stretcher|wheelchair',
);
const ORDINARY_SENSATION_PATTERN = createPhrasePattern(
  'fine|relaxed|loose|good|great|ok|okay|better|strong|tired|heavy|sore|stiff|tight|tense|cramp\\w*|stitch|burn\\w*|on fire',
  'amazing|awesome|fantastic|fresh|smooth|steady|easy|alright|exhausted|hungry',
  '(is|are) (\\w+ )?cold|freezing|wet|sweaty|itch\\w*|blister\\w*|chaf\\w+|growl\\w+|rumbl\\w+|empty|full|says|telling|wants?|in it',
  'fly|win|run|go forever|crush|make it|finish|p ?r|cry|quit|bonk|walk|sing|dance|eat',
);

/** For a transcript with no other meaning: a report about the body that is not plain fatigue. */
export function isUnexplainedSymptom(normalizedText: string): boolean {
  return (
    VAGUE_SYMPTOM_PATTERN.test(normalizedText) &&
    normalizedText.search(HARMLESS_PATTERN) < 0 &&
    !ORDINARY_SENSATION_PATTERN.test(normalizedText)
  );
}

/** Errs towards true: a false alarm costs some jokes, and a miss could cost far more. */
export function isDistress(normalizedText: string): boolean {
  const literalText = normalizedText.replace(HARMLESS_PATTERN, '_');
  return SYMPTOM_PATTERNS.some((pattern) => pattern.test(literalText));
}
