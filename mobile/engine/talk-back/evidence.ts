import type { Intent } from './intents';
import { createPhraseMatcher, type PhraseMatcher } from './phraseMatcher';

/** Outranks any other subject: "is there a toilet at the next water station". */
const OVERRIDING_SUBJECT = 20;
/** Outranks the subject that it mentions: "repeat that about the hill". */
const COMMAND = 16;
/** Wins against one other subject: "heart rate on this hill". */
const STRONG_SUBJECT = 12;
/** Names the subject, however the question is put: "how far to the water". */
const SUBJECT = 10;
/** Names the subject, but also occurs in other questions: "pace", "station". */
const WEAK_SUBJECT = 8;
/** A usual way to ask this question. */
const PHRASING = 6;
/** A way to ask this question that also occurs in others. */
const WEAK_PHRASING = 4;
/** Decides only when nothing stronger is present. */
const HINT = 2;

interface Evidence {
  weight: number;
  matcher: PhraseMatcher;
}

function createEvidence(weight: number, ...phraseLists: string[]): Evidence {
  return { weight, matcher: createPhraseMatcher(...phraseLists) };
}

const UNIT = '(mile|kilometer)';
const GOAL_TIME = '(#|one|two|three|four|five|six|forty|fifty|sixty|ninety|an hour|the hour)';

const TOILET_EVIDENCE = [
  createEvidence(
    OVERRIDING_SUBJECT,
    'toilet*, bathroom, restroom, washroom, (bath|rest|wash|mens|womens|ladies|boys|girls) room',
    'lavator*, latrine, loo, lou, wc, w c, outhouse, urinal, privy, gents, facility, facilities',
    'porta, portapot*, portajohn, portaloo, portalet, potty, potties, honey bucket, crapper, shitter',
    '(the|a|any|next|nearest) (john|can$|head$)',
    'pee, piss, poo, poop, pooping, urinate, tinkle, whiz*, number (two|2)',
    'bladder, bowel, diarrh*, the runs, trots, (relieve|wet|soil) (myself|my pants|my shorts)',
    '(take|need|for) a (leak|dump|crap|shit), to (crap|shit)',
    'nature ... call*, call of nature, (pit|bio|comfort) (stop|break)',
  ),
  createEvidence(PHRASING, '^[i|ive] [*] (got|need|have) to go [so|really|real] [bad*|now]$'),
];

const AID_EVIDENCE = [
  createEvidence(
    SUBJECT,
    'water*, aid, drink, sip, fluid, liquid, refreshment, beverage, fountain, cup, bottle',
    'thirst*, parched, hydrat*, rehydrat*, dehydrat*, refill*, (fill|top) (up|off)',
    '(mouth|throat) ... (dry|desert|sand*), (dry|cotton) mouth, cottonmouth',
    'gatorade, powerade, nuun, maurten, electrolyte, salt',
    'gel, fuel*, refuel*, nutrition, calories, carbs, snack, banana, oranges, feed (zone|station)',
  ),
  createEvidence(
    WEAK_SUBJECT,
    'station, table, (next|nearest|a|another) [*] stop, food, (something|anything) to eat',
  ),
];

const HILL_EVIDENCE = [
  createEvidence(
    SUBJECT,
    'hill, hilly, uphill, downhill, climb*, incline, ascent, slope, mountain, rollers, bump, heartbreak',
    'elevation, grade, gradient, terrain, steep*, flat*, level (off|out)',
    'summit, crest, (the|this) top, (big|steep|tough) one, (go|goes|going) up (again|soon|$)',
    'descen*, (we|it|road|course) [start*] (go|goes|going) down$',
    '(next|big|another|more|any|last|this|that|a) (heel|heal|hell|hall|hail|hull|rise)',
  ),
];

const HEART_RATE_EVIDENCE = [
  createEvidence(STRONG_SUBJECT, 'heart, heartrate, beats, beating, cardio'),
  createEvidence(
    WEAK_SUBJECT,
    '(what|which|my|in) zone, zone (#|one|two|three|four|five), redlin*, red lin*, my (pulls|polls|strap)',
  ),
];

const REPEAT_EVIDENCE = [
  createEvidence(
    COMMAND,
    'repeat*, replay, rewind, pardon, come again, one more time, once more, another time',
    '(say|said|tell me|play|read|hear) [*] [*] [*] again, say (that|it) over, (run|play) (that|it) (back|by)',
    '(what|whatd) [did] (you|he|she|they|it) (say|said|tell|mention), (that|what) you said',
    'whatd you, whatcha say, were you saying, you said what, say what$',
    'what was (that|the|it) [again|message|last one]$, last (thing|part|bit|message|callout)',
    '(didnt|did not|cant|dont) [*] (hear|catch|understand|get that|make (that|it) out)',
    'missed (that|it|what|the last|you), (cut|cutting) out, (broke|breaking) up',
    '^[im] [wait|sorry|huh] [wait|sorry] (what|huh|eh|again|sorry|excuse me|whats that|what now|that again|go back)$',
  ),
];

const MUTE_EVIDENCE = [
  createEvidence(
    STRONG_SUBJECT,
    'mute, muted, moot, newt, silence, silent, hush, shush, sh, shh*, stfu',
    'shutup, shut [*] [*] (up|it|off|mouth), zip it, ^can it, button it, (sock in|lid on) it',
    'pipe down, keep it down, lay off, give it a rest, knock it off, cut it out',
    '^quiet, (be|go|stay|keep|some|need|want|and|of) quiet, quiet (down|mode|time|now)',
    `(stop|quit|chill|easy|no|enough|less|dont|cut|hold|pause|cease|kill|disable) ... (
      talk*|speak*|chat*|yap*|blab*|nagging|yelling|interrupt*|bother*|say (any*|a word|another)|
      coaching|commentary|comments|updates|callout|call out|announc*|jokes|banter|roast*|voice|audio|noise
    )`,
    'not (talk|speak), talk* too much, dont want to hear, (tired|sick) of [*] [*] (you|voice)',
    '(turn|switch) ... off, (voice|sound|audio|volume|coaching) off, ^(off|not now)$',
    'leave me (alone|be), let me (run|focus|concentrate|think), go away, out of my (ear|head), dont need (you|the|any)',
    '(run in|some|need) peace, break from (you|the), ^[you can] take (a break|five)',
    '^[ok] [thats|(can|could|will|would) you] (enough|stop|stop it) [already|now|[out] (of|from) you]$',
    '(only|listen to|hear|want|enjoy) [my|the] (music|podcast)',
  ),
];

const PROJECTED_FINISH_EVIDENCE = [
  createEvidence(
    SUBJECT,
    'project*, predict*, forecast* ... (time|finish), estimate*, eta, time ... finish',
    '(finish|final|end|expected|likely|arrival|goal) (time|forecast)',
    'on (pace|track|course|target|schedule) (for|to), looking at',
    '(heading|headed|tracking|trending|pace) (for|to|toward)',
    `sub, sub2, sub3, sub4, sub5, (break*|under|beat|crack|good for|on for) ${GOAL_TIME}`,
    `(will i|can i|going to) [still] (hit|run|make|get|do) ${GOAL_TIME}`,
    'bq, pr, personal (best|record), qualif*, cutoff, cut off',
    '(make|making|hit|hitting|reach|meet|beat|miss|get|still|about) ... (goal|my time|target time)',
    'goal ... (possible|reach|alive|on|doable|realistic)',
    'still (possible|doable|in reach|in play|in the cards|on for|on$), within reach',
    'clock ... (going to|will) ... (end|finish)',
    'will ... time be, time ... going to be, how long ... take, what will i (run|do|get)',
    '(when|what time) ... (finish|done|cross|get in|get there|arrive|come in|end up)',
    'what time ... (will|going to|on for|expect|get)',
    '(going to|will i|ill) [*] (finish|make it|end up|come in)',
    '(at|keep|hold|holding|maintain|stay) [up] this (pace|rate|speed|up), if i (hold|keep|maintain)',
    'this pace (get*|give*|put*|mean*|work*|equal*), (this|that) put me',
  ),
  createEvidence(
    PHRASING,
    '(my|expected|likely) finish, finish ... look*, (shot|chance|odds) (at|of|for)',
  ),
  createEvidence(HINT, 'finish, goal'),
];

const ELAPSED_TIME_EVIDENCE = [
  createEvidence(
    SUBJECT,
    'elapsed, stopwatch, stop watch, timer, clock, duration',
    '(total|running|run|race|current|chip|gun|overall|moving) time, time (so far|check|on [my] feet)',
    `(how long|how much time|how many minutes|how many hours) ... (
      been|so far|since|ago|passed|gone|taken|in|into|out here|running|am i|did i|have i (run|ran)
    )`,
    'since (i|we|the) (start*|began|gun), when did (i|we) start',
    'been ... how long, (minutes|hour) (in|so far|yet)',
  ),
  createEvidence(WEAK_PHRASING, 'time, thyme, minutes, (my|the) watch'),
];

const DISTANCE_LEFT_EVIDENCE = [
  createEvidence(
    PHRASING,
    `remain*, left, to go, farther, (much|many) [*] (more|longer|father), more ${UNIT}`,
    `(far|long|distance|close|near|nearly|almost|${UNIT}|until|where*) ... (finish|end|over|done|line|home)`,
    '(almost|nearly|we) (there|done|over|home), (there|done|over|finish) yet, homestretch, home stretch',
    '(are we|am i) [getting] (close|near), when ... (end|over)',
    '(finish|end) ... (near|close|soon|coming|far)',
  ),
  createEvidence(
    SUBJECT,
    `(last|final) ${UNIT} yet, (is this|am i (in|on)) the (last|final) ${UNIT}$`,
  ),
  createEvidence(HINT, `how far, how long, distance, how many ${UNIT}, finish line`),
];

const LOCATION_EVIDENCE = [
  createEvidence(
    SUBJECT,
    '(where|wear|were|ware) (am i|are we|im|we at|we are|is this|on the), where ... (am i|are we)',
    'whereabouts, coordinates, on the map, locat*, position, (im|am i|are we) lost, around (here|me)',
    '(right|wrong) (way|direction|road|turn), (on|off) [the] (course|route)$',
    'neighborhood, neighbourhood, borough, district, landmark, about this (area|place|town|part)',
    `(what|which|name of) [*] [*] (
      street|road|avenue|town|city|area|place|part|section|hood|park|bridge|building|monument|statue|church
    )`,
    `(what|which|current) ${UNIT}, ${UNIT} (mark|am i|is this|are we), marker`,
    '(how far|how many *|how much|what distance) ... (gone|come|covered|along|so far|(have|did) (i|we) (run|ran|done|do|go))',
    'how far [am i|are we] (in|into), distance (so far|covered|run|done), (my|total|current) (distance|mile$)',
  ),
  createEvidence(
    HINT,
    '^where$, (are we|am i) [still] (in|at), ^is this *$, (we|i) (reached|passing)',
  ),
];

const PACE_EVIDENCE = [
  createEvidence(
    WEAK_SUBJECT,
    `pace, speed, split, velocity, mph, (what|this|my|good) clip, (per|minute [a]) (${UNIT}|hour), last ${UNIT}`,
    '(go|went|going|start*) [out] too (hot|hard)',
    'how (fast*|slow*|quick*), (too|going|running|am i|go|getting) [*] (fast*|slow*|quick*)',
    '(fast|quick) enough, (am i|should i) ... (hard|easy|harder|easier)',
    '(losing|lost|gaining|making|bank*) ... time, time ... (banked|hand|spare|lost), in the bank',
    '(ok|good|doing) (on|for) time, (second|minute) (ahead|behind|up|down|off), cushion, buffer, margin',
  ),
  createEvidence(
    WEAK_PHRASING,
    'on (track|target|schedule|time|goal), plan, averag*, status',
    '(am i|are we|im|far|much) ... (ahead|behind), ahead or behind',
    'slow* down, pick it up, ease (up|off), back off',
    'how (am i|are we|m i|we) (doing|doin|looking|running|going|tracking), hows it (going|looking)',
    'what am i (running|doing|clocking|hitting), what are we running [right] [now]$, ^(peace|piece|tempo) [check|ok|good]$',
  ),
  // What a recognizer returns for "pace".
  createEvidence(
    WEAK_SUBJECT,
    '(my|current|average|whats the) (peace|piece|base|face|place|tempo)',
  ),
];

/** Each piece of evidence counts once. The highest total wins, and the earlier intent wins a tie. */
export const EVIDENCE_BY_INTENT: [Intent, Evidence[]][] = [
  ['next_toilet', TOILET_EVIDENCE],
  ['next_aid', AID_EVIDENCE],
  ['next_hill', HILL_EVIDENCE],
  ['heart_rate', HEART_RATE_EVIDENCE],
  ['repeat', REPEAT_EVIDENCE],
  ['mute', MUTE_EVIDENCE],
  ['projected_finish', PROJECTED_FINISH_EVIDENCE],
  ['elapsed_time', ELAPSED_TIME_EVIDENCE],
  ['distance_left', DISTANCE_LEFT_EVIDENCE],
  ['location', LOCATION_EVIDENCE],
  ['pace', PACE_EVIDENCE],
];
