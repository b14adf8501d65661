import { createPhraseMatcher, type PhraseMatcher } from './phraseMatcher';

const HEART = '(heart|heartrate)';
/** Parts whose pain is never ordinary fatigue. */
const VULNERABLE_PART = `(
  heart|head|eye|jaw|neck|throat|shoulder|arm|wrist|rib|my back|lower back|spine|
  stomach|belly|abdomen|gut|kidney|hip|groin|hamstring|hammy|it band|knee|kneecap|
  shin|calf|ankle|achilles|heel|foot|tendon|bone
)`;
export const BODY_PART = `(
  ${VULNERABLE_PART}|hand|finger|thumb|elbow|collarbone|pelvis|muscle|joint|tummy|torso|insides|skin|lung|airway|
  windpipe|body|brain|mind|memory|skull|forehead|temple|face|cheek|smile|nose|mouth|lip|tongue|
  tooth|teeth|ear|pupil|speech|words|hearing|sight|eyesight|coordination|pee|urine
)`;
const ABNORMAL = `(
  wrong|weird|funny|strange|odd|off|ringing|buzzing|muffled|jumbled|garbled|fuzzy|foggy|
  blue|purple|brown|limp|closing|closed|puff*|swell*|bulging|twitch*|jerk*|sagging|crooked|
  (not|isnt|arent|wont|dont|doesnt|stopped) [*] (work*|right|mov*|focus*)
)`;
const SEVERE = `(
  sharp|stabbing|shooting|severe*|crushing|unbearabl*|excruciating|intense|terribl*|horribl*|
  serious*|bad|badly|worst|extreme*|all over|everywhere|whole body
)`;

const HEART_SYMPTOM = createPhraseMatcher(
  'chest, chess (pain|hurt|is|feel|tight*), my chess, sternum',
  'cardiac, angina, palpitat*, arrhythmi*, arhythmi*, afib, a fib, skip* [a] beat',
  'breastbone, breast bone, ribcage, rib cage, tachycardi*, bradycardi*, svt, coronary, fibrillat*',
  'pacemaker ... (shock*|fir*|alarm*), my (pacemaker|icd|stent), nitro, nitroglyc*, aspirin',
  '(no|weak|cant find [a|my|his|her]) heartrate$, heartrate ... (all over|wont (come|go|slow))',
  `${HEART} ... (skip*|flutter*|irregular*|erratic*|uneven*|miss*|flip*|jump*|stop*|wont|out of)`,
  `${HEART} ... (racing|pounding|hammering|thump*|explod*|burst*|crazy)`,
  `${HEART} ... (attack|weird*|funny|strange*|problem|trouble|wrong)`,
  `(irregular|racing|pounding|weird|uneven|erratic) ${HEART}`,
  '(feel|like|hurt|in|through|around|near|sensation|worried|scared|be|its|is it) ... my heart',
  // Any other statement about the heart itself.
  '^my heart * *, ^heart (is|feel|keep|going|doing|wont|cant|isnt|aint|has) *',
);

const BREATHING_SYMPTOM = createPhraseMatcher(
  '(cant|not|isnt|stopped|barely|hardly|short*|hurt|pain) ... (breathe|breathing)',
  '(hard|trouble|struggl*|difficult*|problem|fighting) ... (breathe|breathing)',
  'breathing ... (wrong|weird|funny|bad|hurt|difficult|problem|trouble|shallow|off)',
  '(cant|no|not|need|enough) ... (air|oxygen), through a straw',
  'gasping, breathless, choke, choking, suffocat*, hyperventilat*, coughing, wheez*, weez*',
  'asthma*, inhaler, puffer, albuterol, ventolin, panic*, anxiety attack',
  'lung ... (wont|cant|not|arent|hurt|tight*|clos*|seiz*|fluid|rattl*|gurgl*), cant (inhale|exhale)',
  'cough* up, wrong (pipe|way down), stuck in my throat',
);

const ALLERGY_SYMPTOM = createPhraseMatcher(
  'allerg*, anaphyla*, epipen, epi, auto injector, benadryl, antihistamine',
  'hive, welt, rash, itch* (all over|everywhere), swelling, swelled, swollen, puffy, puff* up',
  'stung, (bee|wasp|hornet) sting, bitten, (dog|snake|spider) ... (bit|bite), snakebite, bit (me|by)',
  'throat ... (clos*|tight*|thick|narrow*|itch*), (cant|hard to|trouble) swallow*',
);

const FAINTING_SYMPTOM = createPhraseMatcher(
  'dizzy, (feel|im|so|really|getting) disney, feel busy, faint, lightheaded, woozy, giddy, vertigo',
  'wobbly, unsteady, stagger*, stumbling, swaying, spinning, (off|my|no) balance',
  '(ground|road|world) ... (moving|tilting|tipping|round and round)',
  '(pass*|past|black*|blank*|whit*) out, blackout, collaps*, keel*',
  'conscious*, unconscious*, unresponsive, not respon*',
  '(going to|might|could) (drop|go down|topple|tip over|hit the (deck|floor|ground)) [dead]$',
);

const NEUROLOGICAL_SYMPTOM = createPhraseMatcher(
  'seizure, seizing, convuls*, epilep*, aura, having a fit, foaming, aneurysm, clot',
  'stroke, concuss*, slur*, droop*, paraly*, drool*, gibberish',
  '(left|right|one) (side|arm|hand|leg) ... (weak*|dead|limp|useless|drag*|wont|not work*)',
  'half [of] my (body|face), (one|left|right) side of my, (cant|wont) (smile|grip|form words)',
  'numb, numbness, tingl*, pins and needles, (cant|no|lost|losing) (feel|sensation)',
  'confused, confusion, disorient*, deliri*, hallucinat*, out of it, incoherent',
  'drunk, spacey, spaced out, groggy, dazed, loopy, drowsy, letharg*, brain fog, foggy headed',
  'who im$, (dont remember|forgot|forget) (where im|how i got here)',
  '(dont (know|remember|understand)|no idea) ... (my name|whats (happening|going on$)|what day it is)',
  '(head|face|tongue|lip|jaw|eye|eyelid) ... (heavy|tight|itch*|cloudy), (cloudy|hazy|foggy) (eye|sight)',
  '(cant|losing) [keep|hold] [my] (focus|balance), out of focus, everything (look|seem|sound) [*] (smoky|misty|cloudy|slow|distant|wavy)',
  'vision, blurr*, blind, (see|seeing) [*] (stars|spots|double|dots|things|flashes)',
  'cant (see|think|speak|talk|focus|remember), losing [my] (feel|sight|hearing|control)',
  '(struggling to|trouble|problem|hard time|(hard|difficult) to) (see*|think*|speak*|stand*|walk*|stay* up*) [up|straight|properly]$',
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
  'blood*, bleed*, nosebleed, hemorrhag*, gushing, spurting, (lips|turning) ... blue',
);

const METABOLIC_SYMPTOM = createPhraseMatcher(
  'diabet*, insulin, glucagon, ketone, ketoacid*, hypo, hypoglyc*, hyperglyc*, dexcom, cgm',
  '(sugar|glucose) ... (low|high|crash*|dropp*|tank*|plummet*|monitor|reading|alarm*|level)',
  'low (sugar|glucose|sodium), hyponatr*, water intoxication, overhydrat*, rhabdo*, overdos*, poison*',
  'pregnan*, contractions, miscarr*',
);

const INJURY = createPhraseMatcher(
  'pain, agony, injur*, sprain*, fractur*, dislocat*, ruptur*, limping, doubled over',
  'wound, wounded, gash*, lacerat*, punctur*, impaled, stitches, bone ... (out|through|showing)',
  `(twist*|roll*|turn*|pull*|tweak*|strain*|blew|broke*|tore|torn|snapp*|popp*) [out] (my|a|an|the) [*] (${VULNERABLE_PART}|back|leg|muscle|quad|toe)`,
  '(twisted|rolled|pulled|torn|broken) (ankle|knee|hamstring|muscle|calf|leg|foot|arm|bone)',
  `(${VULNERABLE_PART}|leg|something|its) ... (
    pop|popped|snap|snapped|tore|torn|broke|broken|blew|pulled|twisted|rolled|went$|
    buckl*|locked|(gave|give|giving) (out|way)|wont (hold|work|move|carry)
  )`,
  '(pulled|tore|broke) something, (heard|feel) (a|something) [*] (pop|snap|crack|tear)',
  `${VULNERABLE_PART} ... (hurt|killing|throbbing|stabbing|pressure|squeez*)`,
  '(jaw|arm|heart|head|(left|right) side|kidney) ... (ache|aching|achy), left arm, arm ... (heavy|weak|dead)',
  `${SEVERE} (pressure|tightness|discomfort)`,
  'hurt (my|myself|to|when), (hit|cut|burned) myself, (im|got|is|been) [*] hurt',
  `(hurt|cramp*) ... ${SEVERE}, ${SEVERE} ... (hurt|cramp*)`,
  '(no|not|dont|hardly|barely|lost|losing) ... strength',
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

export const SYMPTOMS: PhraseMatcher[] = [
  HEART_SYMPTOM,
  BREATHING_SYMPTOM,
  ALLERGY_SYMPTOM,
  FAINTING_SYMPTOM,
  NEUROLOGICAL_SYMPTOM,
  TEMPERATURE_SYMPTOM,
  STOMACH_OR_BLOOD_SYMPTOM,
  METABOLIC_SYMPTOM,
  INJURY,
  UNNAMED_ILLNESS,
];
