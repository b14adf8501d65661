/** Several times what fits in 8 s of speech. */
const MAX_TRANSCRIPT_LENGTH = 500;

/** Slang, abbreviations and what recognizers return for a breathless word, by standard form. */
const VARIANTS_BY_WORD: Record<string, string[]> = {
  water: ['h2o', 'h 2 o', 'h two o', 'agua', 'waiter', 'wader', 'walter', 'warder', 'what er'],
  aid: ['aide', 'ade', 'aids', 'aides'],
  'aid station': ['eight station', '8 station', 'a station', 'ate station', 'aidstation'],
  gatorade: ['gator aid', 'gator ade', 'gatoraid'],
  gel: ['jell', 'jel', 'goo', 'gu'],
  hill: ['hil', 'hille'],
  uphill: ['up hill'],
  downhill: ['down hill'],
  climb: ['clime', 'clim'],
  pace: ['paste', 'pase', 'pays', 'pacing', 'paced', 'paces', 'goal pace', 'mile pace'],
  split: ['mile split', 'mile time', 'mile times', 'kilometer time', 'kilometer split', 'k time'],
  pr: ['p r', 'pb', 'p b', 'pee r', 'pee b'],
  bq: ['b q'],
  heart: ['hart', 'hearth', 'hearts', 'ticker'],
  // One word, so that phrases about the heart itself do not match it.
  heartrate: [
    ...['heart rate', 'heartbeat', 'heart beat', 'hr', 'h r', 'bpm', 'b p m', 'pulse'],
    ...[
      'hart rate',
      'hearth rate',
      'hearts rate',
      'hard rate',
      'hot rate',
      'art rate',
      'hurt rate',
    ],
    ...['heart rates', 'heart rain', 'heart raid', 'heart ate', 'pulls rate'],
  ],
  heartbreak: ['heart break'],
  finish: ['finnish', 'finis', 'finishing', 'finished', 'finishes'],
  'finish line': ['finishline'],
  eta: ['e t a', 'etta'],
  mile: ['miles', 'mi', 'myles', 'mileage'],
  kilometer: [
    'kilometers',
    'kilometre',
    'kilometres',
    'km',
    'kms',
    'k',
    'ks',
    'kays',
    'klicks',
    'clicks',
  ],
  far: ['fars'],
  farther: ['further'],
  elapsed: ['lapsed', 'elapse', 'a lapsed'],
  porta: ['port a', 'port o', 'porto', 'porter', 'porte', 'portal'],
  pee: ['pea', 'p', 'peeing', 'wee'],
  breathe: ['breath', 'breeth', 'breve'],
  dizzy: ['dizy', 'dissy', 'dizzie', 'dizziness', 'dizzier'],
  faint: ['feint', 'fainting', 'fainted'],
  pain: ['pane', 'panes', 'pains', 'painful', 'payne'],
  hurt: ['hurts', 'hertz', 'hurting'],
  feel: ['feels', 'feeling', 'feelin', 'felt'],
  lightheaded: ['light headed', 'lite headed', 'light head', 'lightheadedness'],
  '911': ['nine one one', '9 1 1', 'nine eleven', '9 11', 'nine 11'],
  sos: ['s o s'],
  cpr: ['c p r'],
  aed: ['a e d'],
  emt: ['e m t'],
  break: ['brake'],
  cant: ['can not', 'cannot', 'couldnt', 'unable to'],
  dont: ['do not'],
  im: ['i am'],
  whats: ['what is', 'watts', 'wats'],
  'going to': ['gonna', 'gunna', 'bout to', 'about to', 'finna'],
  'got to': ['gotta'],
  'want to': ['wanna'],
  repeat: ['re pete', 're peat', 'repete'],
  ok: ['okay'],
  // An exclamation, which must not look like a question.
  'such a': ['what a'],
  until: ['til', 'till'],
  unmute: ['un mute', 'off mute'],
  you: ['u', 'ya'],
};

const WORD_BY_VARIANT = new Map(
  Object.entries(VARIANTS_BY_WORD).flatMap(([word, variants]) =>
    variants.map((variant) => [variant, word] as const),
  ),
);
const LONGEST_VARIANTS_FIRST = [...WORD_BY_VARIANT.keys()].sort((a, b) => b.length - a.length);
const VARIANT_PATTERN = new RegExp(`\\b(?:${LONGEST_VARIANTS_FIRST.join('|')})\\b`, 'g');
const HESITATION = /\b(?:u+h+|u+m+|ah+|oh+|ugh+|hm+)\b/;
const PADDING = /\b(?:hey|yo|please|just|actually|kinda|kind of|sorta|sort of)\b/;
const FORM_OF_ADDRESS = /\b(?:dude|coach|blaze|sarge|willow|roxy|alistair)\b/;
const EXPLETIVE =
  /\b(?:(?:freak|frick|fuck|eff)ing?|damn|the (?:hell|heck|fuck)(?= (?:is|am|are|do)\b))\b/;
const FILLER_PATTERN = new RegExp(
  [HESITATION, PADDING, FORM_OF_ADDRESS, EXPLETIVE].map(({ source }) => source).join('|'),
  'g',
);

/** Lower-case words in standard form, without punctuation, fillers or stammered repeats. */
export function normalizeTranscript(transcript: string): string {
  return transcript
    .slice(0, MAX_TRANSCRIPT_LENGTH)
    .toLowerCase()
    .replace(/['’`]/g, '')
    .replace(/[^a-z0-9]+/g, ' ')
    .replace(FILLER_PATTERN, '')
    .replace(/ +/g, ' ')
    .replace(VARIANT_PATTERN, (variant) => WORD_BY_VARIANT.get(variant) ?? variant)
    .replace(/\b(\w+)(?: \1\b)+/g, '$1')
    .trim();
}
