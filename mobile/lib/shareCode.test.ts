import { formatShareCode, parseShareCode } from './shareCode';

describe('parseShareCode', () => {
  it.each([
    '7KQ4MX92TD',
    '7kq4m-x92td',
    ' 7KQ4M X92TD\n',
    '7KQ4M – X92TD',
    '\u202a7KQ4M\u2011X92TD\u200b',
    '７ＫＱ４Ｍ－Ｘ９２ＴＤ',
    'milecall://live/7KQ4MX92TD',
    'HTTPS://MILECALL.EXAMPLE/LIVE/7KQ4M-X92TD/?from=chat',
    'Follow my run live: https://milecall.example/live/7KQ4MX92TD. See you!',
  ])('reads %j', (text) => {
    expect(parseShareCode(text)).toBe('7KQ4MX92TD');
  });

  it('reads O, I and L as digits', () => {
    expect(parseShareCode('OIL4M-X92TD')).toBe('0114MX92TD');
  });

  it.each(['', '7KQ4M', '7KQ4M-X92TDX', '7KQ4M-X92TU', 'https://milecall.example/live/'])(
    'finds no code in %j',
    (text) => {
      expect(parseShareCode(text)).toBeNull();
    },
  );
});

it('formats a share code in two groups', () => {
  expect(formatShareCode('7KQ4MX92TD')).toBe('7KQ4M-X92TD');
});
