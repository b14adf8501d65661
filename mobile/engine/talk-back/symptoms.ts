import { createPhraseMatcher, type PhraseMatcher } from './phraseMatcher';

const HEART = '(heart|heartrate)';
/** Parts whose pain is never ordinary fatigue. */
const VULNERABLE_PART = `(
  heart|head|eye|jaw|neck|throat|shoulder|arm|wrist|rib|my back|lower back|spine|
  stomach|belly|abdomen|gut|kidney|hip|groin|hamstring|hammy|it band|knee|kneecap|
  shin|calf|ankle|achilles|heel|foot|tendon|bone
)`;
export const BODY_PART = `(
  ${VULNERABLE_PART}|hand|fingers|face|lips|tongue|ear|skin|lung|body|brain|
  speech|words|hearing|sight|eyesight|pee|urine
)`;
const ABNORMAL = `(
  wrong|weird|funny|strange|odd|off|ringing|buzzing|muffled|jumbled|garbled|fuzzy|foggy|
  blue|purple|brown|limp|closing|closed|
  (not|isnt|arent|wont|dont|doesnt|stopped) [*] (work*|right|mov*|focus*)
)`;
const SEVERE = `(
  sharp|stabbing|shooting|severe*|crushing|unbearabl*|excruciating|intense|terribl*|horribl*|
  serious*|bad|badly|worst|extreme*|all over|everywhere|whole body
)`;
const PERSON = '(someone|somebody|runner|guy|man|woman|lady|girl|person|kid|friend|he|hes|she)';

const CALL_FOR_HELP = createPhraseMatcher(
  '911, sos, mayday, ambulance, emergency, first aid, cpr, aed, defib*, urgent care, hospital',
  'medic, paramedic, medical, med tent, emt, ems, doctor, nurse',
  '(call|get|send|fetch) (someone|somebody|the police|a marshal)',
  '^help, help$, help me, (need*|get*|send*|call*|find*|want*) ... help',
);

const HEART_SYMPTOM = createPhraseMatcher(
  'chest, chess (pain|hurt|is|feel|tight*), my chess, sternum',
  'cardiac, angina, palpitat*, arrhythmi*, arhythmi*, afib, a fib, skip* [a] beat',
  `${HEART} ... (skip*|flutter*|irregular*|erratic*|uneven*|miss*|flip*|jump*|stop*|wont|out of)`,
  `${HEART} ... (racing|pounding|hammering|thump*|explod*|burst*|crazy)`,
  `${HEART} ... (attack|weird*|funny|strange*|problem|trouble|wrong)`,
  `(irregular|racing|pounding|weird|uneven|erratic) ${HEART}`,
  '(feel|like|hurt|in|through|around|near|sensation|worried|scared|be|its|is it) ... my heart',
  // Any other statement about the heart itself.
  '^[my] heart * *',
);

const BREATHING_SYMPTOM = createPhraseMatcher(
  '(cant|not|isnt|stopped|barely|hardly|short*|hurt|pain) ... (breathe|breathing)',
  '(hard|trouble|struggl*|difficult*|problem|fighting) ... (breathe|breathing)',
  'breathing ... (wrong|weird|funny|bad|hurt|difficult|problem|trouble|shallow|off)',
  '(cant|no|not|need|enough) ... (air|oxygen), through a straw',
  'gasping, breathless, choke, choking, suffocat*, hyperventilat*, coughing, wheez*, weez*',
  'asthma*, inhaler, panic*, anxiety attack',
);

const ALLERGY_SYMPTOM = createPhraseMatcher(
  'allerg*, anaphyla*, epipen, epi pen, hives, swelling, swelled, swollen',
  'stung, bee sting, bitten, (dog|snake) ... (bit|bite), bit (me|by)',
  'throat ... (clos*|tight*), cant swallow',
);

const FAINTING_SYMPTOM = createPhraseMatcher(
  'dizzy, (feel|im|so|really|getting) disney, feel busy, faint, lightheaded, woozy, giddy, vertigo',
  'wobbly, unsteady, stagger*, stumbling, swaying, spinning, (off|my|no) balance',
  '(ground|road|world) ... (moving|tilting|tipping)',
  '(pass*|past|black*|blank*|whit*) out, blackout, collaps*, keel*',
  'conscious*, unconscious*, unresponsive, not respon*',
  '(going to|might|could) (drop|go down|topple|tip over|hit the (deck|floor|ground)) [dead]$',
);

const NEUROLOGICAL_SYMPTOM = createPhraseMatcher(
  'seizure, seizing, convuls*, stroke, concuss*, slur*, droop*, paraly*',
  'numb, numbness, tingl*, pins and needles, (cant|no|lost|losing) (feel|sensation)',
  'confused, confusion, disorient*, deliri*, hallucinat*, out of it, incoherent',
  'drunk, spacey, spaced out, groggy, dazed, loopy, drowsy',
  'who im$, (dont remember|forgot|forget) (where im|how i got here)',
  '(dont (know|remember|understand)|no idea) ... (my name|whats (happening|going on$)|what day it is)',
  'vision, blurr*, blind, (see|seeing) [*] (stars|spots|double|dots|things|flashes)',
  'cant (see|think|speak|talk|focus|remember), losing [my] (feel|sight|hearing|control)',
  '(struggling to|trouble|hard time) (see*|think*|speak*|stand*|walk*|stay* up*) [straight|properly]$',
  '(everything|things|its all|world|eyes|head) ... (black|dark|dim|fading|gray|grey|white|light)',
  '(everything|things|its all|world|eyes|head) ... (fuzzy|foggy|hazy|swimming|sideways|far away|closing in)',
  'headache, migraine, head ... (pounding|splitting|explod*)',
);

const TEMPERATURE_SYMPTOM = createPhraseMatcher(
  'overheat*, over heat*, heatstroke, sunstroke, heat (exhaustion|illness|sick*), burning up, fever*',
  'hypotherm*, hypertherm*, chills, shiver*, shaky, shaking, shakes, trembling, goosebumps, goose bumps',
  '(stopped|not|no longer|cant|quit) sweat*, cold sweat, clammy',
  'skin ... (hot|dry|cold|pale|gray|grey|red|prickl*), hot and (cold|dry), cold and (sweaty|hot)',
  `(${SEVERE}|very|really|so|think im) dehydrated`,
);

const STOMACH_OR_BLOOD_SYMPTOM = createPhraseMatcher(
  'nause*, queasy, sick, unwell, vomit*, puk*, barf*, hurl*, retch*, heaving, (throw*|threw|through) up',
  'blood*, bleed*, (lips|turning) ... blue',
  'diabet*, insulin, hypoglyc*, hyperglyc*, hyponatr*, sugar ... (low|crash*|dropp*), low sugar',
);

const FALL_OR_COLLISION = createPhraseMatcher(
  'fell, fallen, tripped, slipped, wiped out, faceplant*, face plant*',
  '(took|had) a [*] (fall|spill|tumble), (to|might|keep) fall*',
  'knocked (over|down|out), crashed into, collided, (hit|struck|clipped) by, got hit',
  '(car|truck|bus|van|bike|cyclist|scooter|driver|someone|somebody|dog) ... (hit|struck|clipped|attack*|ran into|ran over)',
  'ran me over, run over by, (got|been) run over, (being|got|was) attacked',
  'hit the (pavement|ground|curb|deck)',
  '(hit|banged|smacked|cut|scraped|gashed|busted) my (head|face|chin|knee|hand|arm|leg|elbow)',
);

const INJURY = createPhraseMatcher(
  'pain, agony, injur*, sprain*, fractur*, dislocat*, ruptur*, limping',
  `(twist*|roll*|turn*|pull*|tweak*|strain*|blew|broke*|tore|torn|snapp*|popp*) [out] (my|a|an|the) [*] (${VULNERABLE_PART}|back|leg|muscle|quad|toe)`,
  '(twisted|rolled|pulled|torn|broken) (ankle|knee|hamstring|muscle|calf|leg|foot|arm|bone)',
  `(${VULNERABLE_PART}|leg|something|its) ... (
    pop|popped|snap|snapped|tore|torn|broke|broken|blew|pulled|twisted|rolled|went$|
    buckl*|locked|(gave|give|giving) (out|way)|wont (hold|work|move|carry)
  )`,
  '(pulled|tore|broke) something, (heard|feel) (a|something) [*] (pop|snap|crack|tear)',
  `${VULNERABLE_PART} ... (hurt|killing|throbbing|stabbing|pressure|squeez*)`,
  '(jaw|arm|heart|head) ... (ache|aching|achy), left arm, arm ... (heavy|weak|dead)',
  'hurt (my|myself|to|when), (im|got|is|been) [*] hurt',
  `(hurt|cramp*) ... ${SEVERE}, ${SEVERE} ... (hurt|cramp*)`,
  `(cant|barely|hardly) [even] (
    walk|stand|move|get up|lift|(run|go) [in a] straight|(put|bear) ... weight|
    keep ... (down|open|upright)|stay (up*|awake|on my feet)
  )`,
);

const UNNAMED_ILLNESS = createPhraseMatcher(
  `(${BODY_PART}|heartrate) ... ${ABNORMAL}`,
  'something ... (wrong|not right|isnt right|off), wrong with me, happening to me',
  '(dont|not|doesnt) [*] feel [*] [*] (good|well|right|ok|great|normal|hot)',
  'im not [doing] [so|too|quite] (right|ok|well|alright|all right|good)',
  'feel [*] [*] (ill|weird|strange|funny|off|odd|wrong|weak|awful|terrible|horrible|dreadful|bad)',
  'feel [*] [*] (peculiar|wonky|rotten|lousy|poorly|iffy|dodgy|fuzzy|foggy|floaty|abnormal|unsafe|disconnected)',
  'im [*] (scared|frightened), (think|might|may|like|am i) ... (dying|die), in [*] (trouble|distress)',
  '(need|have|got) to (lie|lay|sit) down, im going down$',
);

const OTHER_PERSON_IN_TROUBLE = createPhraseMatcher(
  `${PERSON} [is|went|has gone] (down|on the ground|not moving), ${PERSON} ... hurt`,
);

/** Each of these is distress, whatever else the transcript says. */
export const SYMPTOMS: PhraseMatcher[] = [
  CALL_FOR_HELP,
  HEART_SYMPTOM,
  BREATHING_SYMPTOM,
  ALLERGY_SYMPTOM,
  FAINTING_SYMPTOM,
  NEUROLOGICAL_SYMPTOM,
  TEMPERATURE_SYMPTOM,
  STOMACH_OR_BLOOD_SYMPTOM,
  FALL_OR_COLLISION,
  INJURY,
  UNNAMED_ILLNESS,
  OTHER_PERSON_IN_TROUBLE,
];

/** Distress only in a transcript that has no other meaning. */
export const VAGUE_SYMPTOM = createPhraseMatcher(
  `my [left|right|whole] (${BODY_PART}|back), (my|i|im) ... breathing`,
  'feel like (im going to|im not|im losing|i cant|i might|i could|something)',
  'weaving, veering, blacking, (keep|nearly) falling, landed (wrong|badly|funny)',
  'im ... too (hot|cold), (hot|cold) all over',
  'im ... (worried|concerned)$, never feel this, not normal, isnt normal',
  'dots, spots, sparkles, flashes, flashing',
  'pressure, tightness, squeez*, stabb*, throbb*, spasm*, symptom, attack',
  '(im|ive|i keep|getting|going|gone|so|too|very|really) [*] (weak|ill|poorly|pale|fuzzy|foggy|floaty|limp|funny in|lost feel)',
  'on the (ground|floor), lying, (lie|lay|sit) down',
  'assistance, in danger, not safe, bad (way|shape), save me, rescue, stretcher, wheelchair',
);
