import { parseApiUrl, parseMapboxToken } from './environment';

describe('parseApiUrl', () => {
  it.each([
    ['https://api.example.com', 'https://api.example.com'],
    [' https://api.example.com/ \n', 'https://api.example.com'],
    ['https://example.com:8443/milecall/', 'https://example.com:8443/milecall'],
  ])('normalizes %j', (value, expected) => {
    expect(parseApiUrl(value)).toBe(expected);
  });

  it.each([
    undefined,
    '',
    'api.example.com',
    'http://api.example.com',
    'https://',
    'https://example.com/?key=1',
  ])('rejects %j and names the variable', (value) => {
    expect(() => parseApiUrl(value)).toThrow('EXPO_PUBLIC_API_URL');
  });
});

describe('parseMapboxToken', () => {
  it.each([undefined, '', ' '])('treats %j as no token', (value) => {
    expect(parseMapboxToken(value)).toBeNull();
  });

  it('trims a public token', () => {
    expect(parseMapboxToken(' pk.abc\n')).toBe('pk.abc');
  });

  it('rejects a secret token', () => {
    expect(() => parseMapboxToken('sk.abc')).toThrow('must be a public token');
  });
});
