import { parseMessageText } from './messageText';

describe('parseMessageText', () => {
  it.each(['a', '👨‍👩‍👧‍👦', '🇺🇸', '💪🏾', 'e\u0301'])('accepts 140 times %s', (grapheme) => {
    expect(parseMessageText(grapheme.repeat(140))).toMatchObject({
      remainingCount: 0,
      isSendable: true,
    });
  });

  it('refuses 141 graphemes', () => {
    expect(parseMessageText('a'.repeat(141))).toMatchObject({
      remainingCount: -1,
      isSendable: false,
    });
  });

  it('refuses whitespace', () => {
    expect(parseMessageText(' \n ').isSendable).toBe(false);
  });

  it('joins pasted lines', () => {
    expect(parseMessageText(' Go,\r\ngo! ').text).toBe('Go, go!');
  });
});
