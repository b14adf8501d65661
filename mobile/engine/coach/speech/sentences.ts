import type { Voice } from '../roster';

/** Under 8 s in the slowest voice. Only a supporter's message may be longer. */
export const MAX_LINE_WORD_COUNT = 20;

/** About 165 words a minute, a little slower than the phones' voices at rate 1. */
const WORD_DURATION_MS = 365;

function countWords(text: string): number {
  return text.split(' ').length;
}

export function estimateDurationMs(text: string, voice: Voice): number {
  return Math.round((countWords(text) * WORD_DURATION_MS) / voice.rate);
}

/** Capitalizes `text` and ends it with a period unless it has final punctuation. */
export function formatSentence(text: string): string {
  const sentence = text.charAt(0).toUpperCase() + text.slice(1);
  return /[.!?]$/.test(sentence) ? sentence : `${sentence}.`;
}

export function fitsInLine(text: string): boolean {
  return countWords(text) <= MAX_LINE_WORD_COUNT;
}

/** Joins `lead` with each of the `details` that is present and still fits in a line. */
export function joinSentences(
  lead: string,
  ...details: (string | false | null | undefined)[]
): string {
  return details.reduce<string>((line, detail) => {
    const extendedLine = detail ? `${line} ${formatSentence(detail)}` : line;
    return fitsInLine(extendedLine) ? extendedLine : line;
  }, formatSentence(lead));
}
