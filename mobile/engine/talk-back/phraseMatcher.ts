const MAX_GAP_WORD_COUNT = 5;
/** A shorter word plus "s" is another word: "i" and "is", "a" and "as". */
const MIN_PLURAL_STEM_LENGTH = 3;

const TOKEN_PATTERN = /\.\.\.|[a-z0-9]+\*?|\S/g;
const REGEX_BY_SYMBOL = new Map([
  [',', '|'],
  ['|', '|'],
  ['(', '(?:'],
  [')', ')'],
  ['[', '(?:'],
  [']', ')?'],
  ['*', '\\w+ '],
  ['#', '\\d+ '],
  ['...', `(?:\\w+ ){0,${MAX_GAP_WORD_COUNT}}`],
  ['^', '^'],
  ['$', '$'],
]);

export interface PhraseMatcher {
  matches: (normalizedText: string) => boolean;
  /** The words of the first match. */
  findMatch: (normalizedText: string) => string | undefined;
  /** Replaces every match with a placeholder word that no phrase names. */
  maskMatches: (normalizedText: string) => string;
}

/** The expression for a word includes the space after it. */
function compileToken(token: string, phrases: string): string {
  const symbolRegex = REGEX_BY_SYMBOL.get(token);
  if (symbolRegex) return symbolRegex;
  if (!/^[a-z0-9]/.test(token)) throw new Error(`Unknown symbol "${token}" in "${phrases}"`);
  if (token.endsWith('*')) return `${token.slice(0, -1)}\\w* `;
  return token.length >= MIN_PLURAL_STEM_LENGTH ? `${token}s? ` : `${token} `;
}

function compilePhrases(phrases: string): string {
  const tokens = phrases.match(TOKEN_PATTERN) ?? [];
  return tokens.map((token) => compileToken(token, phrases)).join('');
}

/**
 * Finds phrases, as whole words, in the output of `normalizeTranscript`. Each argument is a
 * comma-separated list of phrases in this notation:
 *
 * | Notation          | Matches                                           |
 * | ----------------- | ------------------------------------------------- |
 * | `hill`            | The word, also with a final "s": "hill", "hills"  |
 * | `climb*`          | A word with this beginning: "climb", "climbing"   |
 * | `(next\|a big)`   | One of the choices                                |
 * | `[very\|so]`      | One of the choices, or nothing                    |
 * | `*`               | Any one word; `[*]` is one word or none           |
 * | `#`               | A number in digits                                |
 * | `...`             | Up to five words                                  |
 * | `^help`, `help$`  | The word at the start, or at the end, of the text |
 */
export function createPhraseMatcher(...phraseLists: string[]): PhraseMatcher {
  const pattern = new RegExp(`\\b(?:${phraseLists.map(compilePhrases).join('|')})`, 'g');
  // V8 compiles an expression on first use, which would delay the first answer.
  pattern.test('');
  return {
    matches: (text) => `${text} `.search(pattern) >= 0,
    findMatch: (text) => `${text} `.match(pattern)?.[0].trimEnd(),
    maskMatches: (text) => `${text} `.replace(pattern, '_ ').trimEnd(),
  };
}

/** The key of the first entry whose matcher finds a phrase in the text. */
export function findMatchingKey<Key>(
  entries: readonly [Key, PhraseMatcher][],
  normalizedText: string,
): Key | undefined {
  return entries.find(([, matcher]) => matcher.matches(normalizedText))?.[0];
}
