import {
  RegExpMatcher,
  englishDataset,
  englishRecommendedTransformers,
  type MatchPayload,
} from 'obscenity';

/** Cheers, names and numbers that the dataset would match. */
const ALLOWED_PATTERNS = [
  "(?:kick|haul|whoop|bust|mov)(?:e|s|ed|ing|in'?)?[ -](?:(?:some|that|your|ur|major|serious) )*(?:a+ss+|arse)",
  "kick(?:s|ed|ing)? (?:its|(?:that|this|the) \\w+'?s) (?:ass|arse)",
  '(?:your|ur|my|her|his|their) (?:ass|arse) (?:off|in gear|moving|up|over|across|to)',
  'bad[ -]ass(?:es|ery)?',
  'ass[ -]kick(?:er|ing)',
  '(?:magna|summa) cum laude',
  "(?:don'?t|do not|not to) kill (?:your|ur)self",
  'sexy',
  'cock(?:y|er)',
  '(?:love|thank|of|for|see|miss|with|to) (?:you|u) dick',
  "(?<!\\b(?:a|my|your|ur|his|you|u|sucks?|eat|big|little|tiny) )dick(?:'s|ie|e?y)?(?![ -]?(?:head|face|wad|pic))",
  'van dyke',
  'fagin',
  'cum(?:in|mins|mings)',
  // Leetspeak would turn bib 455 into a word.
  '\\d+',
];

const ALLOWED_TEXT = new RegExp(`\\b(?:${ALLOWED_PATTERNS.join('|')})\\b`, 'gi');

/** Insults that the dataset lacks. */
const EXTRA_INSULTS = /\b(?:(?:dumb|jack|fat|lard)ass|kill (?:your|ur)self|kys|stfu|f\*+k)\b/i;

/** Stems that are profane within any word. */
const UNAMBIGUOUS_STEMS =
  /fuck|bitch|nigger|faggot|cocksuck|masturbat|ejaculat|fellatio|bestiality|\b(?:cunt|porn|whore|pussies|shit(?!a[kl]))/i;

// Other terms also occur inside names, such as Anushka and Riddick, so they count only with these.
const PROFANE_PREFIX = /^(?:bull|horse|dog|bat|dip|ape|dumb|mother|mutha)?$/i;
const PROFANE_SUFFIX =
  /^(?:e|ed|er|ing?|y|ie|ish|ist|ot|(?:hole|head|face|hat|bag|wad|wipe|show|stain|sucker))?[sz]?$/i;

const INVISIBLE_OR_COMBINING = /[\p{Cf}\p{Mn}]/gu;
const SPELLED_OUT_WORD = /(?<![\w'])[a-z](?:[ .\-_][a-z]\b){2,}/gi;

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

/** Whether a message or a display name is unfit to be read aloud to a runner. */
export function containsProfanity(text: string): boolean {
  const checkedText = normalizeText(text).replace(ALLOWED_TEXT, ' ');
  return (
    EXTRA_INSULTS.test(checkedText) ||
    UNAMBIGUOUS_STEMS.test(checkedText) ||
    matcher.getAllMatches(checkedText).some((match) => isProfaneWord(checkedText, match))
  );
}
