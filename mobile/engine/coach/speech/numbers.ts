const SMALL_NUMBER_WORDS = (
  'zero one two three four five six seven eight nine ten ' +
  'eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen'
).split(' ');
const TENS_WORDS = 'zero ten twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');
const SCALES = [
  { size: 1_000_000, word: 'million' },
  { size: 1000, word: 'thousand' },
  { size: 100, word: 'hundred' },
];
const IRREGULAR_ORDINALS: Record<string, string> = {
  one: 'first',
  two: 'second',
  three: 'third',
  five: 'fifth',
  eight: 'eighth',
  nine: 'ninth',
  twelve: 'twelfth',
};
const YEAR_PATTERN = /^(1[5-9]|20)\d\d$/;
const NUMERAL_PATTERN = /(\d{1,3}(?:,\d{3})+|\d{1,9})(\.\d+)?(?:(st|nd|rd|th|s)\b|(?=([a-z]))|)/gi;

/** Spells a non-negative integer. */
export function spellInteger(value: number): string {
  const scale = SCALES.find(({ size }) => value >= size);
  if (scale) {
    const head = `${spellInteger(Math.floor(value / scale.size))} ${scale.word}`;
    return value % scale.size === 0 ? head : `${head} ${spellInteger(value % scale.size)}`;
  }
  if (value < SMALL_NUMBER_WORDS.length) return SMALL_NUMBER_WORDS[value] ?? '';
  const tens = TENS_WORDS[Math.floor(value / 10)] ?? '';
  return value % 10 === 0 ? tens : `${tens}-${SMALL_NUMBER_WORDS[value % 10]}`;
}

/** Rounds to one decimal: "thirteen point one". */
export function spellDecimal(value: number): string {
  const tenths = Math.round(value * 10);
  const whole = spellInteger(Math.floor(tenths / 10));
  return tenths % 10 === 0 ? whole : `${whole} point ${spellInteger(tenths % 10)}`;
}

/** "one mile", "two point five miles". */
export function spellCount(value: number, singularNoun: string): string {
  const words = spellDecimal(value);
  return `${words} ${singularNoun}${words === 'one' ? '' : 's'}`;
}

/** Two groups of digits as a clock or a year is read: "five oh eight", "nineteen twelve". */
export function spellDigitPair(high: number, low: number): string {
  return `${spellInteger(high)} ${low < 10 ? 'oh ' : ''}${spellInteger(low)}`;
}

function spellOrdinal(value: number): string {
  return spellInteger(value).replace(
    /[a-z]+$/,
    (word) => IRREGULAR_ORDINALS[word] ?? `${word.replace(/y$/, 'ie')}th`,
  );
}

function spellYear(year: number): string {
  const century = Math.floor(year / 100);
  if (year % 1000 < 10) return spellInteger(year);
  if (year % 100 === 0) return `${spellInteger(century)} hundred`;
  return spellDigitPair(century, year % 100);
}

/** Spells the numerals in course text: street ordinals, years, decades and counts. */
export function spellNumerals(text: string): string {
  return text.replace(
    NUMERAL_PATTERN,
    (_match, digits: string, fraction?: string, suffix?: string, nextLetter?: string) => {
      const value = Number(digits.replaceAll(',', '') + (fraction ?? ''));
      const words = YEAR_PATTERN.test(digits) && !fraction ? spellYear(value) : spellDecimal(value);
      if (suffix === undefined) return nextLetter ? `${words} ` : words;
      return suffix === 's' ? `${words.replace(/y$/, 'ie')}s` : spellOrdinal(Math.round(value));
    },
  );
}
