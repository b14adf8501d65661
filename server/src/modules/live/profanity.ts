import {
  RegExpMatcher,
  englishDataset,
  englishRecommendedTransformers,
  type MatchPayload,
} from 'obscenity';

/** Cheers and bib numbers that the dataset would match. */
const CHEER_PATTERNS = [
  "(?:kick|haul|whoop|bust|mov)(?:e|s|ed|ing|in'?)?[ -](?:(?:some|so much|that|your|ur|major|serious) )*(?:a+ss+|arse)",
  "kick(?:s|ed|ing)? (?:its|\\w+'s|(?:that|this|the) \\w+'?s) (?:ass|arse)",
  '(?:your|ur|my|her|his|their) (?:ass|arse) (?:off|in gear|moving|up|over|across|to)',
  'bad[ -]ass(?:es|ery)?',
  'half[ -]ass(?:ed|ing)?',
  'ass[ -]kick(?:er|ing)',
  '(?:magna|summa) cum laude',
  "(?:don'?t|do not|not to) kill (?:your|ur)sel(?:f|ves)",
  'sexy',
  'cock(?:y|er)',
  // Leetspeak decoding would turn bib 455 or bib A55 into a word.
  '(?:bib [a-z])?\\d+',
];

/** After one of these words, a name such as Dick is an insult. */
const INSULT_DETERMINERS =
  'an?|my|your|ur|his|you|u|sucks?|eat|big|little|tiny|fat|old|dirty|cheap|stupid|ugly';
const NAME_START = `(?<!\\b(?:${INSULT_DETERMINERS}) )`;

/** Names of people and places that the dataset would match. */
const NAME_PATTERNS = [
  '(?:love|thank|of|for|see|miss|with|to) (?:you|u) (?:dick|hooker)',
  `${NAME_START}dick(?:'?s|ie|e?y)?(?![ -]?(?:head|face|wad|pic))`,
  `${NAME_START}hooker`,
  "(?<!\\b(?:i'?m|am|is|are|you'?re) )cumming",
  'cum(?:in|mins|mings)',
  'van dyke',
  'fagin|shittu|twatt|wanke|boober',
  'porn(?:th?ip|chai|siri)',
];

const ALLOWED_TEXT = new RegExp(
  `\\b(?:${[...CHEER_PATTERNS, ...NAME_PATTERNS].join('|')})\\b`,
  'gi',
);

/** Surnames that are accepted only capitalized and after a capitalized given name. */
const AMBIGUOUS_FULL_NAME = /\b([A-Z][a-z]+) (?:Dykes?|Cocks|Fu)\b/g;
const INSULT_DETERMINER = new RegExp(`^(?:${INSULT_DETERMINERS})$`, 'i');

/** Insults and misspellings that the dataset lacks. */
const EXTRA_INSULT_PATTERNS = [
  '(?:dumb|jack|fat|lard)ass(?:es)?',
  'a[sz]{2}h[o0]les?',
  'kill (?:your|ur)sel(?:f|ves)|go die|kys|stfu|gtfo|mofo',
  '(?:fcuk|phuc?k|fuq|fucc)(?:s|ed|ers?|ing?)?|fkn',
  'b(?:ia|io|eo|y)?tch(?:es)?',
  '(?:shyt|cvnt|kunt|dikhead|douchebag)s?',
  '(?:spic|wetback|gook)s?',
];

const EXTRA_INSULTS = new RegExp(`\\b(?:${EXTRA_INSULT_PATTERNS.join('|')})\\b`, 'i');

const MASKED_WORD = /\b[a-z]+[*#][a-z*#]*/g;
const MASKABLE_STEMS = [
  'asshole',
  'bitch',
  'bullshit',
  'cock',
  'cunt',
  'dick',
  'faggot',
  'fuck',
  'motherfuck',
  'nigg',
  'pussy',
  'shit',
  'slut',
  'whore',
];

/** Stems that are profane within any word. */
const UNAMBIGUOUS_STEMS =
  /fuck|bitch|nigger|faggot|cocksuck|masturbat|ejaculat|fellatio|bestiality|\b(?:cunt|porn|whore|pussies|shit(?!a[kl]))/i;

// Other terms also occur inside names, such as Anushka and Riddick, so they count only with these.
const PROFANE_PREFIX = /^(?:bull|horse|dog|bat|dip|ape|dumb|mother|mutha)?$/i;
const PROFANE_SUFFIX =
  /^(?:e|ed|er|ing?|y|ie|ish|ist|ot|(?:hole|head|face|hat|bag|wad|wipe|show|stain|sucker))?[sz]?$/i;

const INVISIBLE_OR_COMBINING = /[\p{Cf}\p{Mn}]/gu;
const SPELLED_OUT_WORD = /(?<![\w'])[a-z](?:[ .\-_/*][a-z]\b){2,}/gi;

const matcher = new RegExpMatcher({ ...englishDataset.build(), ...englishRecommendedTransformers });

/** Reduces `text` to what a listener would hear: no accents, zero-width marks or "s p a c i n g". */
function normalizeText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(INVISIBLE_OR_COMBINING, '')
    .replaceAll('’', "'")
    .replace(/\s+/g, ' ')
    .replace(SPELLED_OUT_WORD, (letters) => letters.replace(/[^a-z]/gi, ''));
}

/** Whether the word around a match is the term itself, an inflection or a compound insult. */
function isProfaneWord(text: string, { startIndex, endIndex }: MatchPayload): boolean {
  let suffixIndex = endIndex + 1;
  while (suffixIndex < text.length && text[suffixIndex] === text[endIndex]) suffixIndex++;

  const prefix =
    text
      .slice(0, startIndex)
      .split(/[^a-z]/i)
      .at(-1) ?? '';
  const [suffix = ''] = text.slice(suffixIndex).split(/[^a-z]/i, 1);
  return PROFANE_PREFIX.test(prefix) && PROFANE_SUFFIX.test(suffix);
}

/** Whether `word` starts with a profane stem in which `*` or `#` replaces letters. */
function isMaskedProfanity(word: string): boolean {
  return MASKABLE_STEMS.some((stem) =>
    [...stem].every((letter, index) => [letter, '*', '#'].includes(word.charAt(index))),
  );
}

function removeAllowedText(text: string): string {
  return text
    .replace(ALLOWED_TEXT, ' ')
    .replace(AMBIGUOUS_FULL_NAME, (fullName, givenName: string) =>
      INSULT_DETERMINER.test(givenName) ? fullName : givenName,
    );
}

/** Whether a message or a display name is unfit to be read aloud to a runner. */
export function containsProfanity(text: string): boolean {
  const checkedText = removeAllowedText(normalizeText(text));
  const maskedWords = checkedText.toLowerCase().match(MASKED_WORD) ?? [];
  return (
    maskedWords.some(isMaskedProfanity) ||
    EXTRA_INSULTS.test(checkedText) ||
    UNAMBIGUOUS_STEMS.test(checkedText) ||
    matcher.getAllMatches(checkedText).some((match) => isProfaneWord(checkedText, match))
  );
}
