const NUMBER_WORDS = [
  'zero',
  'one',
  'two',
  'three',
  'four',
  'five',
  'six',
  'seven',
  'eight',
  'nine',
  'ten',
];

/** Applied in order, to reduce the ways of saying a thing to one. */
const SYNONYMS: [RegExp, string][] = [
  [/(\d) ?(½| 1\/2)/g, '$1.5'],
  [/(\d)([a-z])/g, '$1 $2'],
  [/([a-z])\.?(\d)/g, '$1 $2'],
  [/[-–—]/g, ' - '],
  [/\b(miles?|mm)\b/g, 'mi'],
  [/\b(k|kms|kilomet(er|re)s?)\b/g, 'km'],
  [/\beach\b/g, 'every'],
  [/\b((start|begin|beginn)(s|ing)?( from| after)?|after)\b/g, 'from'],
  [/\b(until|till|through|thru|up to|ending)\b/g, 'to'],
  [/\bevery (other|second|2 nd)\b/g, 'every 2'],
  [/\bevery (half|½|1\/2)/g, 'every 0.5'],
  [/\bevery (mi|km)\b/g, 'every 1 $1'],
  [/(\d)( mi| km)? and a half\b/g, '$1.5$2'],
  [/\bto (the )?(finish|end)\b/g, ''],
];

const FILLER_WORDS = new Set(
  `a about aid and approx approximately are around at fluid hydration is located mark marker markers
  marks near on onward onwards plus restrooms roughly station stations stop stops the then there
  toilet toilets water with`.split(/\s+/),
);

/** Splits typed text into numbers, "mi", "km", "every", "from", "to", "-" and unknown words. */
export function tokenizeCourseMarks(text: string): string[] {
  const digitText = text
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .replace(/[a-z]+/g, (word) =>
      NUMBER_WORDS.includes(word) ? String(NUMBER_WORDS.indexOf(word)) : word,
    );
  const canonicalText = SYNONYMS.reduce(
    (result, [pattern, word]) => result.replace(pattern, word),
    digitText,
  );
  const tokens = canonicalText.match(/\.?\d+(\.\d+)*|[^\s\d.,;:&+/|()~@#•*]+/g) ?? [];
  return tokens.filter((token) => !FILLER_WORDS.has(token));
}
