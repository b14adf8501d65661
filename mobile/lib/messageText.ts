import { countGraphemes } from 'unicode-segmenter/grapheme';

import { formatCount } from './format';

const MAX_GRAPHEME_COUNT = 140;

interface MessageText {
  /** What is sent: one line, without surrounding spaces. */
  text: string;
  /** In graphemes; negative when `text` is too long. */
  remainingCount: number;
  isSendable: boolean;
}

export function parseMessageText(typedText: string): MessageText {
  const text = typedText.replace(/\s+/g, ' ').trim();
  const remainingCount = MAX_GRAPHEME_COUNT - countGraphemes(text);
  return { text, remainingCount, isSendable: text !== '' && remainingCount >= 0 };
}

export function describeRemainingCount(remainingCount: number): string {
  const characters = formatCount(Math.abs(remainingCount), 'character');
  return remainingCount < 0 ? `${characters} too long` : `${characters} left`;
}
