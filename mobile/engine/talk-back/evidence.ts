import type { Intent } from './intents';
import { createPhrasePattern } from './normalize';

/** The words outrank any other subject: "is there a toilet at the next water station". */
const OVERRIDING = 20;
/** The words name the subject, whatever else the sentence says: "how far to the toilet". */
const SUBJECT = 10;
/** The words are a usual way to ask this question. */
const PHRASING = 6;
/** The words decide only when nothing stronger is present. */
const HINT = 2;

interface Evidence {
  pattern: RegExp;
  weight: number;
}

function createEvidence(weight: number, ...phrases: string[]): Evidence {
  return { pattern: createPhrasePattern(...phrases), weight };
}

const GOAL_TIME = '(\\d+|one|two|three|four|five|six|(for|fif|six|nine)ty|an hour|the hour)';

/** Each entry counts once. The highest total wins, and the earlier intent wins a tie. */
export const EVIDENCE_BY_INTENT: [Intent, Evidence[]][] = [
  [
    'next_toilet',
    [
      createEvidence(
        OVERRIDING,
        'toilet\\w*|(bath|rest|wash|mens|womens|ladies|boys|girls) ?rooms?|lavator\\w+|latrines?|loos?|lou|w ?c|outhouses?|urinals?',
        'porta|porta(pot|john|loo|let)\\w*|pott(y|ies)|(the|a|any|next|nearest) (johns?|can$|head$)|honey buckets?|facilit(y|ies)|privy|gents',
        'pee|piss|poo|poop(ing)?|urinate|tinkle|whiz+|bladder|bowels?|diarrh\\w+|the runs|trots|number (two|2)|(relieve|wet|soil) (myself|my (pants|shorts))',
        '(take|need|for) a (leak|dump|crap|shit)|to (crap|shit)|crapper|shitter|natures? ... call\\w*|call of nature|(pit|bio|comfort) (stop|break)',
      ),
      createEvidence(
        PHRASING,
        '^(i |ive )?(\\w+ )?(got|need|have) to go( (so |really |real )?(bad\\w*|now))?$',
      ),
    ],
  ],
  [
    'next_aid',
    [
      createEvidence(
        SUBJECT,
        'water\\w*|aid|drinks?|thirst\\w*|parched|(re|de)?hydrat\\w+|fluids?|liquids?|refreshments?|beverages?|sip|refill\\w*|fountains?',
        'gatorade|powerade|nuun|maurten|electrolytes?|gels?|(re)?fuel\\w*|nutrition|calories|carbs|snacks?|bananas?|oranges|salt|cups?|bottles?',
        '(mouth|throat)s? ... (dry|desert|sand\\w*)|(dry|cotton) ?mouth|(fill|top) (up|off)|feed (zone|station)',
      ),
      createEvidence(
        PHRASING + HINT,
        'stations?|tables?|(next|nearest|a|another) (\\w+ )?stop|food|(something|anything) to eat',
      ),
    ],
  ],
  [
    'next_hill',
    [
      createEvidence(
        SUBJECT,
        '(up|down)?hill[sy]?|climb\\w*|inclines?|elevation|ascents?|slopes?|grad(e|ient)|steep\\w*|flat\\w*|terrain|mountains?|summit|crest',
        'heartbreak|(big|steep|tough) one|rollers|bumps?|level (off|out)|(the|this) top|go(es|ing)? up( again| soon|$)',
        '(next|big|another|more|any|last|this|that|a) (he[ae]ls?|hells?|halls?|hails?|hulls?|rises?)',
      ),
    ],
  ],
  [
    'heart_rate',
    [
      createEvidence(SUBJECT + HINT, 'heart|beats|beating|cardio'),
      createEvidence(
        PHRASING + HINT,
        '(what|which|my|in) zone|zone (\\d|one|two|three|four|five)|red ?lin\\w+|my (pulls|polls)',
      ),
    ],
  ],
  [
    'repeat',
    [
      createEvidence(
        SUBJECT + PHRASING,
        'repeat\\w*|replay|rewind|pardon|(say|said|tell me|play|read|hear) (\\w+ ){0,3}again|come again|one more time|once more|another time|say (that|it) over',
        'what ?(did|d)? (you|s?he|they|it) (say|said|tell|mention)|(that|what) you said|whatd you|whatcha say|(what were|were) you saying|you said what|say what$|run that (back|by)',
        '(didnt|did not|cant|dont) (\\w+ )?(hear|catch|understand|get that|make (that|it) out)|missed (that|it|what|the last|you)',
        'what was (that|the)( again| message| last one)?$|(cut|cutting) out|(broke|breaking) up|last (thing|part|bit|message|callout)',
        '^(im |wait |sorry |huh )*(what|huh|again|sorry|excuse me|eh|whats that|what now|that again|go back)$',
      ),
    ],
  ],
  [
    'mute',
    [
      createEvidence(
        SUBJECT + HINT,
        'mute[ds]?|moot|newt|silen(ce|t)|s?hush|sh+|shut (\\w+ ){0,2}(up|it|off|mouth)|shutup|zip it|^can it|pipe down|stfu|sock in it|lid on it|button it|keep it down|lay off|not (talk|speak)|out of my (ears?|head)|^(off|not now)$',
        '^(be |go |stay |keep |some )?quiet|(be|go|stay|keep|some|need|want|and|of) quiet|quiet (down|mode|time|now)',
        '(stop|quit|chill|easy|no|enough|less|dont|cut|hold|pause|cease|kill|disable) ... (talk\\w*|speak\\w*|chat\\w*|yap\\w*|coaching|commentary|updates|call ?outs|voice|audio|noise|nagging|yelling|blab\\w*|announc\\w+|comments|jokes|banter|roast\\w*|say (any|a word|another)\\w*|interrupt\\w*|bother\\w*)',
        '(turn|switch) ... off|(voice|sound|audio|volume|coaching) off|leave me (alone|be)|give it a rest|knock it off|cut it out|go away',
        'talk\\w* too much|dont want to hear|(run in|some|need) peace|break from (you|the)|(tired|sick) of (\\w+ ){0,2}(you|voice)',
        '^(ok |okay |thats )*(enough|stop|stop it)( already| now| (out )?(of|from) you)?$|(only|listen to|hear|want|enjoy) (my |the )?(music|podcast)|^(you can )?take (a break|five)|dont need (you|the|any)',
      ),
    ],
  ],
  [
    'projected_finish',
    [
      createEvidence(
        SUBJECT,
        'project\\w+|predict\\w*|estimate\\w*|eta|(finish|final|end|expected|likely|arrival) (time|forecast)|time ... finish',
        'on (pace|track|course|target|schedule) (for|to)|(heading|headed|tracking|trending|pace) (for|to\\w*)|looking at',
        `sub\\d*|(break\\w*|under|beat|crack|good for|on for|((will|can) i|going to) (still )?(hit|run|make|get|do)) ${GOAL_TIME}|b ?q|p ?[rb]|pee [rb]|personal (best|record)|qualif\\w+|cut ?off`,
        '(make|making|hit|hitting|reach|meet|beat|miss|get|still|about) ... (goal(?! pace)|my time|target time)|goal ... (possible|reach|alive|on|doable|realistic)',
        'still (possible|doable|in (reach|play|the cards)|on for)|within reach|will ... time be|time ... going to be|how long ... take',
        '(when|what time) ... (finish|done|cross|get (in|there)|arrive|come in|end up)|(going to|will i|ill) (\\w+ )?(finish|make it|end up|come in)',
        '(at|keep|hold|holding|maintain|stay) (up )?this (pace|rate|speed|up)|this pace (get|give|put|mean|work|equal)\\w*|(this|that) puts? me|what will i (run|do|get)|what time ... (will|going to|on for|expect|get)',
      ),
      createEvidence(HINT, 'finish|goal'),
      createEvidence(
        PHRASING,
        '(my|expected|likely) finish|finish ... look\\w*|(shot|chances?|odds) (at|of|for)',
      ),
    ],
  ],
  [
    'elapsed_time',
    [
      createEvidence(
        SUBJECT,
        'elapsed|stop ?watch|timer|clock|duration|(total|running|run|race|current|chip|gun|overall|moving) time|time (so far|check|on (my )?feet)',
        '(how long|how much time|how many (minutes|hours)) ... (been|so far|since|ago|passed|gone|taken|in|into|out here|running|am i|did i|have i (run|ran))',
        'since (i|we|the) (start\\w*|began|gun)|when did (i|we) start|been ... how long|(minutes|hours?) (in|so far|yet)',
      ),
      createEvidence(PHRASING - HINT, 'time|thyme|minutes|(my|the) watch'),
    ],
  ],
  [
    'distance_left',
    [
      createEvidence(
        PHRASING,
        'remain\\w*|left|to go|farther|(much|many) (\\w+ )?(more|longer|father)|more (mile|kilometer)|home ?stretch',
        '(far|long|distance|close|near|nearly|almost|mile|kilometer|until|where\\w*) ... (finish|end|over|done|line|home)',
        '(almost|nearly|we) (there|done|over|home)|(there|done|over|finish) yet|(are we|am i) (getting )?(close|near)|whens? ... (end|over)',
        '(finish|end) ... (near|close|soon|coming|far)',
      ),
      createEvidence(HINT, 'how far|how long|distance|how many (mile|kilometer)|finish line'),
    ],
  ],
  [
    'location',
    [
      createEvidence(
        SUBJECT,
        '(where|wear|were|ware) (am i|are we|im|we at|we are|is this|on the)|where ... (am i|are we)|whereabouts|coordinates|on the map|locat\\w+|position|im lost',
        'neighbou?rhood|borough|district|landmarks?|(what|which|whats|name of) (\\w+ ){0,2}(street|road|town|city|area|place|part|park|bridge|building|monument|statue|church|section|hood|avenue)',
        '(what|which|current) (mile|kilometer)(?! (pace|split|time))|(mile|kilometer) (marker|mark|am i|is this|are we)|markers?|around (here|me)',
        '(how far|how many \\w+|how much|what distance) ... (gone|come|covered|along|so far|(have|did) (i|we) (run|ran|done|do|go))|how far (am i |are we )?in(to)?',
        'distance (so far|covered|run|done)|(my|total|current) (distance|mile$)',
      ),
      createEvidence(
        HINT,
        '^where$|(are we|am i) (still )?(in|at)|^is this \\w+$|(we|i) (reached|passing)',
      ),
    ],
  ],
  [
    'pace',
    [
      createEvidence(
        PHRASING + HINT,
        'pace|speed|splits?|velocity|mph|(per|minutes? a?) ?(mile|kilometer|hour)|(my|current|average|whats the) (peace|piece|base|face|place|tempo)',
        'how (fast|slow|quick)\\w*|(too|going|running|am i|go|getting) (\\w+ )?(fast|slow|quick)\\w*|(fast|quick) enough|(mile|kilometer) time|last (mile|kilometer)',
        '(losing|lost|gaining|making( up| good)?|bank\\w*) ... time|in the bank|time ... (banked|hand|spare|lost)|(ok|okay|good|doing) (on|for) time|(seconds?|minutes?) (ahead|behind|up|down|off)|cushion|buffer|margin|(am i|should i) ... (hard|easy|harder|easier)',
      ),
      createEvidence(
        PHRASING - HINT,
        'on (track|target|schedule|time|goal)|plan|(am i|are we|im|far|much) ... (ahead|behind)|ahead or behind|slow\\w* down|pick it up|ease (up|off)|back off',
        'how (am i|are we|m i|we) (doing?|looking|running|going|tracking)|hows it (going|looking)|averag\\w+|status|what am i (running|doing|clocking|hitting)|^(peace|piece|tempo)( check)?$',
      ),
    ],
  ],
];

/** Words too common to count in a statement. They decide a question that nothing above matched. */
export const KEYWORDS_BY_INTENT: [Intent, RegExp][] = [
  [
    'next_aid',
    createPhrasePattern(
      'feed|sugar|hungry|energy|ice|sponges?|wet|volunteers|supplies|juice|chews|stops',
    ),
  ],
  ['next_toilet', createPhrasePattern('stalls?|bush(es)?|business|hold it|relief|can i go')],
  [
    'next_hill',
    createPhrasePattern(
      'profile|rise|rolling|level|peak|descent|vert|altitude|he[ae]ls?|(more|much|still|all) (up|down)|up or down|get easier',
    ),
  ],
  [
    'projected_finish',
    createPhrasePattern(
      'forecast|outlook|result|record|manage|achiev\\w+|realistic|make it|on for|target',
    ),
  ],
  [
    'pace',
    createPhrasePattern(
      '(fast|slow|quick)\\w*|steady|dragging|fading|lagging|slipping|keeping up|overdoing|pushing|rhythm|space|stats|numbers|update',
    ),
  ],
  [
    'distance_left',
    createPhrasePattern('end|ends|done|longer|far|half ?way|close|over soon|progress'),
  ],
  [
    'location',
    createPhrasePattern(
      '(running|going) (past|through|by)|passing|nearby|town|street|city|river|lake|where is this',
    ),
  ],
  ['repeat', createPhrasePattern('again$|said|missed|message')],
];
