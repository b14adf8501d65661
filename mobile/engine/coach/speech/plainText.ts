const URL_PATTERN = /\b(?:https?:\/\/|www\.)\S+/gi;
const HEART_EMOTICON_PATTERN = /<3+(?![\d:])/g;
const UNSPEAKABLE_PATTERN = /[^\p{L}\p{M}\p{N} .,!?'’:;%$#@+=/()-]|\p{Variation_Selector}/gu;

/**
 * Reduces text that people typed to words and punctuation. Synthesizers execute SSML tags and
 * `[[commands]]`, and read out the name of every emoji.
 */
export function sanitizeForSpeech(text: string): string {
  return text
    .replace(URL_PATTERN, 'a link')
    .replace(HEART_EMOTICON_PATTERN, ' ')
    .replaceAll('&', ' and ')
    .replace(UNSPEAKABLE_PATTERN, ' ')
    .replace(/([!?])[!?]+/g, '$1')
    .replace(/ +/g, ' ')
    .replace(/ (?=[.,!?:;](?: |$))/g, '')
    .trim();
}

export function hasSpeakableWords(text: string): boolean {
  return /[\p{L}\p{N}]/u.test(sanitizeForSpeech(text));
}
