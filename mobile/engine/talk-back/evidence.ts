import type { Intent } from './intents';
import { createPhrasePattern } from './normalize';

/** The words name the subject, whatever else the sentence says: "how far to the toilet". */
const SUBJECT = 10;
/** The words are a usual way to ask this question. */
const PHRASING = 6;
/** The words decide only when nothing stronger is present. */
const HINT = 2;

export interface Evidence {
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
        SUBJECT + HINT,
        'toilet\\w*|(bath|rest|wash|mens|womens|ladies|boys|girls) ?rooms?|lavator\\w+|latrines?|loos?|lou|w ?c|outhouses?|urinals?',
        'porta|porta(pot|john|loo|let)\\w*|pott(y|ies)|(the|a|next|nearest) (johns?|can$|head$)|honey buckets?|facilit(y|ies)|privy',
        'pee|piss|poo|poop\\w*|urinate|tinkle|whiz+|bladder|bowels?|diarrh\\w+|the (runs|trots)|number (two|2)|relieve myself',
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
        'gatorade|powerade|nuun|maurten|electrolytes?|gels?|(re)?fuel\\w*|nutrition|snacks?|bananas?|oranges|salt|cups?|bottles?',
        '(mouth|throat)s? ... dry|(dry|cotton) ?mouth|(fill|top) (up|off)|feed (zone|station)',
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
        'heartbreak|rollers|bumps?|level (off|out)|(the|this) top|go(es|ing)? up( again| soon|$)',
        '(next|big|another|more|any|last|this|that|a) (he[ae]ls?|hells?|halls?|hulls?|rises?)',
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
        'repeat|replay|rewind|pardon|(say|said|tell me|play|read|hear) (\\w+ ){0,3}again|come again|one more time|once more',
        'what ?(did|d)? you (say|said|tell)|whatd you|whatcha say|(what were|were) you saying|you said what|say what|run that (back|by)',
        '(didnt|did not|cant|dont) (\\w+ )?(hear|catch|understand|get that|make (that|it) out)|missed (that|it|what|the last|you)',
        'what was that( again| last \\w+)?$|last (thing|part|bit|message|callout)',
        '^(im |wait |sorry )*(what|huh|again|sorry|excuse me|eh|whats that|what now|that again|go back)$',
      ),
    ],
  ],
  [
    'mute',
    [
      createEvidence(
        SUBJECT + HINT,
        'mute[ds]?|moot|newt|silen(ce|t)|s?hush|sh+|shut (\\w+ ){0,2}(up|it|off|mouth)|shutup|zip it|^can it|pipe down|stfu|sock in it',
        '^(be |go |stay |keep |some )?quiet|(be|go|stay|keep|some|need|want|and|of) quiet|quiet (down|mode|time|now)',
        '(stop|quit|no|enough|less|dont|cut|hold|pause|cease|kill|disable) ... (talk\\w*|speak\\w*|chat\\w*|yap\\w*|coaching|commentary|updates|call ?outs|voice|audio|noise|nagging|yelling|blab\\w*|announc\\w+|comments)',
        '(turn|switch) ... off|(voice|sound|audio|volume|coaching) off|leave me (alone|be)|give it a rest|knock it off|cut it out|go away',
        'talk\\w* too much|dont want to hear|(run in|some|need) peace|break from (you|the)|(tired|sick) of (\\w+ ){0,2}(you|voice)',
        '^(ok |okay |thats )*(enough|stop|stop it)( already| now| (out )?(of|from) you)?$|(only|listen to|hear) (my |the )?music',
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
        `sub ?\\w*|(break\\w*|under|beat|crack) ${GOAL_TIME}|b ?q|p ?[rb]|pee [rb]|personal (best|record)|qualif\\w+|cut ?off`,
        '(make|making|hit|hitting|reach|meet|beat|miss|get|still|about) ... (goal|my time|target time)|goal ... (possible|reach|alive|on|doable|realistic)',
        '(when|what time) ... (finish|done|cross|get (in|there)|arrive|come in|end up)|(going to|will i|ill) (\\w+ )?(finish|make it|end up|come in)',
        '(at|keep|hold|holding|maintain|stay) (up )?this (pace|rate|speed|up)|what time ... (will|going to|on for|expect|get)',
      ),
      createEvidence(HINT, 'finish|goal'),
      createEvidence(PHRASING, '(my|expected|likely) finish|finish ... look\\w*'),
    ],
  ],
  [
    'elapsed_time',
    [
      createEvidence(
        SUBJECT,
        'elapsed|stop ?watch|timer|clock|duration|(total|running|run|race|current|chip|gun|overall|moving) time|time (so far|check|on (my )?feet)',
        '(how long|how much time|how many (minutes|hours)) ... (been|so far|since|ago|passed|gone|taken|in|into|out here|running|am i|did i|have i (run|ran))',
        'since (i|we|the) (start\\w*|began|gun)|when did (i|we) start|(minutes|hours) (in|so far)',
      ),
      createEvidence(PHRASING - HINT, 'time|thyme|minutes|my watch'),
    ],
  ],
  [
    'distance_left',
    [
      createEvidence(
        PHRASING,
        'remain\\w*|left|to go|farther|(much|many) (\\w+ )?(more|longer|father)|more (mile|kilometer)|home ?stretch',
        '(far|long|distance|close|near|nearly|almost|mile|kilometer|until|where\\w*) ... (finish|end|over|done|line|home)',
        '(almost|nearly|we) (there|done|over|home)|(there|done|over|finish) yet|(are we|am i) (getting )?(close|near)|when ... (end|over)',
      ),
      createEvidence(HINT, 'how far|how long|distance|how many (mile|kilometer)|finish line'),
    ],
  ],
  [
    'location',
    [
      createEvidence(
        SUBJECT,
        '(where|wear|were|ware) (am i|are we|im|we at|we are|is this|on the)|where ... (am i|are we)|whereabouts|locat\\w+|position|im lost',
        'neighbou?rhood|borough|district|landmarks?|(what|which|whats|name of) (\\w+ ){0,2}(street|road|town|city|area|place|part|park|bridge|building|section|hood|avenue)',
        '(what|which|current) (mile|kilometer)(?! (pace|split|time))|(mile|kilometer) (marker|mark|am i|is this|are we)|markers?|around (here|me)',
        '(how far|how many \\w+|how much|what distance) ... (gone|come|covered|along|so far|(have|did) (i|we) (run|ran|done|do|go))|how far (am i |are we )?in(to)?',
        'distance (so far|covered|run|done)|(my|total|current) (distance|mile$)',
      ),
      createEvidence(HINT, '^where$'),
    ],
  ],
  [
    'pace',
    [
      createEvidence(
        PHRASING + HINT,
        'pace|speed|splits?|velocity|mph|(per|minutes? a?) ?(mile|kilometer|hour)|(my|current|average|whats the) (peace|piece|base|face|place|tempo)',
        'how (fast|slow|quick)\\w*|(too|going|running|am i|go|getting) (\\w+ )?(fast|slow|quick)\\w*|(fast|quick) enough|(mile|kilometer) time|last (mile|kilometer)',
      ),
      createEvidence(
        PHRASING - HINT,
        'on (track|target|schedule|plan|time)|(am i|are we|im|far|much) ... (ahead|behind)|ahead or behind|slow\\w* down|pick it up|ease (up|off)|back off',
        'how (am i|are we|m i|we) (doing?|looking|running|going)|hows it (going|looking)|averag\\w+|status|what am i (running|doing|clocking|hitting)|^(peace|piece|tempo)( check)?$',
      ),
    ],
  ],
];
