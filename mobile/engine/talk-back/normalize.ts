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
  pace: ['paste', 'pase', 'pays', 'pacing', 'paced', 'paces'],
  heart: ['hart', 'hearth', 'hearts', 'ticker'],
  'heart rate': [
    ...['heartrate', 'heartbeat', 'heart beat', 'hr', 'h r', 'bpm', 'b p m', 'pulse', 'pulls rate'],
    ...['hard rate', 'hot rate', 'art rate', 'hurt rate', 'heart rain', 'heart raid', 'heart ate'],
  ],
  heartbreak: ['heart break'],
  finish: ['finnish', 'finis', 'finishing', 'finished', 'finishes'],
  'finish line': ['finishline'],
  eta: ['e t a', 'etta'],
  mile: ['miles', 'mi', 'myles', 'mileage'],
  kilometer: ['kilometers', 'kilometre', 'kilometres', 'km', 'kms', 'k', 'ks', 'kays', 'klicks'],
  far: ['fars'],
  farther: ['further'],
  elapsed: ['lapsed', 'elapse', 'a lapsed'],
  porta: ['port a', 'port o', 'porto', 'porter', 'porte', 'portal'],
  pee: ['pea', 'p', 'peeing', 'wee'],
  breathe: ['breath', 'breeth', 'breve'],
  dizzy: ['dizy', 'dizzie', 'dizziness', 'dizzier'],
  faint: ['feint', 'fainting', 'fainted'],
  pain: ['pane', 'panes', 'pains', 'painful', 'payne'],
  hurt: ['hurts', 'hertz', 'hurting'],
  feel: ['feels', 'feeling', 'feelin', 'felt'],
  lightheaded: ['light headed', 'lite headed', 'light head', 'lightheadedness'],
  '911': ['nine one one', '9 1 1', 'nine eleven', '9 11', 'nine 11'],
  cant: ['can not', 'cannot', 'couldnt', 'unable to'],
  dont: ['do not'],
  im: ['i am'],
  whats: ['what is', 'watts', 'wats'],
  'going to': ['gonna', 'gunna', 'bout to', 'about to', 'finna'],
  'got to': ['gotta'],
  'want to': ['wanna'],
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
const FILLER_PATTERN =
  /\b(?:u+h+|u+m+|ah+|oh+|ugh+|hm+|hey|yo|please|just|actually|kinda|kind of|sorta|sort of|dude|coach|blaze|sarge|willow|roxy|alistair|(?:fr[ei]a?[ck]+|fuck|eff)ing?|damn|the (?:hell|heck|fuck)(?= (?:is|am|are|do)\b))\b/g;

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

/**
 * Matches any of the `phrases` as whole words of a normalized transcript. Each is a regular
 * expression in which ` ... ` stands for up to five words. A plural or a contracted "is" matches too.
 */
export function createPhrasePattern(...phrases: string[]): RegExp {
  const source = phrases.join('|').replaceAll(' ... ', '(?: \\w+){0,5} ');
  return new RegExp(`\\b(?:${source})s?\\b`);
}
