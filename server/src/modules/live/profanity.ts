import { RegExpMatcher, englishDataset, englishRecommendedTransformers } from 'obscenity';

/** Cheers and running talk that contain a listed word. */
const ALLOWED_PHRASES = [
  "(?:kick|haul|whoop|bust|mov)(?:e|s|ed|ing|in'?)?[ -](?:(?:some|that|your|ur|major|serious) )*(?:ass|arse)",
  "kick(?:s|ed|ing)? (?:its|(?:that|this|the) \\w+'?s) (?:ass|arse)",
  '(?:your|ur|my|her|his|their) (?:ass|arse) (?:off|in gear|moving|up|over|across|to)',
  'bad[ -]?ass(?:es|ery)?',
  '(?:magna|summa) cum laude',
  'sexy',
];

/** Names, places and ordinary words that the dataset matches. */
const ALLOWED_WORDS = [
  "(?<!\\b(?:a|my|your|ur|his|you|u|suck|sucks|eat|little|tiny) )dick(?:'s|ie|y)?(?![ -]?(?:head|face|wad|pic))",
  'dick(?:ens|enson|erson|ey|inson|son|man)',
  'cock(?:burn|er|rell|tails?|pit|y)',
  'cumm(?:ings?|ins)',
  'van dyke',
  'dykstra',
  'anal(?:ia|isa|ise|iese|y)',
  'penistone',
  'shiitakes?',
  'shital',
  '(?:ak|dar|deek|dik|har|i|lak|ni|rak)shit(?:a|h|ha)?',
  'fuk(?:uda|uoka|ushima|umoto|uyama|ui)',
  'fag(?:an|en|er|undes)',
  'negro(?:n|ni|nis|ponte)',
  'ass(?:ad|af|efa|isi|unta|ateague)',
];

const ALLOWED_TEXT = new RegExp(
  `\\b(?:${[...ALLOWED_PHRASES, ...ALLOWED_WORDS].join('|')})\\b`,
  'gi',
);
const INVISIBLE_OR_COMBINING = /[\p{Cf}\p{Mn}]/gu;
const SPELLED_OUT_WORD = /(?<![\w'])[a-z](?:[ .\-_][a-z]\b){2,}/gi;

const matcher = new RegExpMatcher({
  ...englishDataset.build(),
  ...englishRecommendedTransformers,
});

/** Reduces `text` to what a listener would hear: no accents, zero-width marks or "s p a c i n g". */
function normalizeText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(INVISIBLE_OR_COMBINING, '')
    .replaceAll('’', "'")
    .replace(/\s+/g, ' ')
    .replace(SPELLED_OUT_WORD, (letters) => letters.replace(/[^a-z]/gi, ''));
}

/** Whether a message or a display name is unfit to be read aloud to a runner. */
export function containsProfanity(text: string): boolean {
  return matcher.hasMatch(normalizeText(text).replace(ALLOWED_TEXT, ' '));
}
