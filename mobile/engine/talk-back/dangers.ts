import { createPhraseMatcher, type PhraseMatcher } from './phraseMatcher';

export const PERSON = `(
  someone|somebody|runner|guy|man|men|woman|lady|girl|boy|person|people|kid|child|friend|buddy|
  partner|wife|husband|stranger|spectator|he|hes|she|shes|they|theyre
)`;
const VEHICLE = '(car|truck|bus|van|suv|vehicle|motorcycle|bike|cyclist|scooter|driver)';

const CALL_FOR_HELP = createPhraseMatcher(
  '911, (call|dial|ring) (999|112), sos, mayday, ambulance, emergency, urgent care, hospital, the er',
  'first aid, cpr, aed, defib*, medic, paramedic, medical, med tent, emt, ems, doctor, nurse',
  '(call|get|send|fetch) (someone|somebody|anyone|anybody|a marshal|security)',
  '(call|get|send|fetch|need|find|alert) [the|a|an] (police|cop|officer|sheriff), ^(police|cop)$',
  '^help, help$, help (me|him|her|us), (need*|get*|send*|call*|find*|want*) ... help',
);

const FALL_OR_COLLISION = createPhraseMatcher(
  'fell, fallen, tripped, slipped, wiped out, faceplant*, face plant*, (went|gone) down hard',
  '(took|had) a [*] (fall|spill|tumble|header|dive), (to|might|keep|from|after) fall*, tumbled, toppled',
  'knocked [me] (over|down|out), (crashed|slammed|smashed|plowed) into, collided, collision',
  '(hit|struck|clipped) by, got (hit|doored|trampled), ran me over, run over by, (got|been) run over',
  `(${VEHICLE}|someone|somebody|dog) ... (hit|struck|clipped|attack*|ran into|ran over)`,
  '(hit|ate|kissed) [the] (pavement|ground|curb|deck|asphalt|concrete|dirt)',
  `(hit|banged|bumped|smacked|smashed|slammed|cracked|whacked|split|cut|sliced|scraped|busted) [open] my (
    head|skull|forehead|face|nose|chin|lip|knee|hand|arm|leg|foot|elbow
  )`,
);

export const THREAT = createPhraseMatcher(
  '(following|followed|chasing|chased|tailing|trailing|circling|cornered|coming (after|at)) me',
  '(being|been|got|getting|was|im) (followed|chased|attacked|jumped|robbed|grabbed|threatened)',
  '(grabb*|punch*|kicked|shov*|tackl*|attack*|threaten*|touching|spray*|robbed|stabbed) me',
  `${PERSON} ... (wont (leave me|let (me|go)|go away|back off)|after me|keep following)`,
  'stalk*, harass*, assault*, grop*, mugged, mugging, mugger, kidnap*, abduct*, rape*, attacker',
  'knife, machete, weapon, pistol, rifle, (a|his|her) gun, gunman, gunshot, gunfire, shooter',
  '(kicked|punched|hit|elbowed|struck) in the (head|face|stomach|throat|eye)',
  '(been|got|was) (shot|stabbed), shots fired, (heard|hear) shots, bomb$, explosion, stampede',
  '(dont|not) feel safe',
);

const OTHER_PERSON_IN_TROUBLE = createPhraseMatcher(
  `${PERSON} [is|went|has gone] down, ${PERSON} ... (went down|dropped [dead]$|hurt|clutching)`,
  `${PERSON} ... (on the (ground|floor)|face down|(not|isnt|stopped) moving|(wont|cant) (wake|get up))`,
);

/** Emergencies that are reported without naming a symptom. */
export const DANGERS: PhraseMatcher[] = [
  CALL_FOR_HELP,
  FALL_OR_COLLISION,
  THREAT,
  OTHER_PERSON_IN_TROUBLE,
];
