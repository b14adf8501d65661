import { describe, expect, it } from 'vitest';
import { containsProfanity } from '../../src/modules/live/profanity.js';

describe('containsProfanity', () => {
  it.each([
    'kick ass',
    'KICK SOME ASS!!!',
    'You’re kickin’ ass',
    'Kick that hill’s ass',
    'You are a badass',
    'Run your ass off',
    'Get your ass up that hill',
    'Go Dick!',
    'Love you Dick!',
    'Go bib 455!',
    'Go bib A55!',
    'You kick so much ass',
    'Kick cancer’s ass',
    'Go Team Hooker!',
    'You’re killing it',
    'Embrace the suck',
    'Never trust a fart',
    '**Go** *fast*, S*T*A*R',
    'KICK ASSSSS',
    'Don’t kill yourself on the hills',
    'Cocktails at the finish',
    'Hell yes, damn fast',
    'Pass them all on Mass Ave',
    'G O G O G O',
    'Mile 21, 5:55 pace 💪',
    '¡Vamos, José!',
    '加油',
  ])('passes the cheer %j', (text) => {
    expect(containsProfanity(text)).toBe(false);
  });

  it.each([
    'Dick',
    'Dickinson',
    'Hancock',
    'Cummings',
    'Van Dyke',
    'Hooker',
    'Cumming',
    'Sam Dykes',
    'Lin Fu',
    'Shittu',
    'Pornthip',
    'Phuc',
    'Kuntz',
    'Fuqua',
    'Analise',
    'Assefa',
    'Fukuda',
    'Yamashita',
    'Cassandra',
    'Titus',
    'Negrón',
    'Scunthorpe',
    'Essex',
    'Kshitij',
    'Montenegro',
    'Sexton',
    'Babcock',
    'Draper',
    'Nigel',
    'Matsushita',
    'Harshit',
    'Anushka',
    'Riddick',
    'Dyker Heights',
  ])('passes the name %j', (text) => {
    expect(containsProfanity(text)).toBe(false);
  });

  it.each([
    'fuck you',
    'You run like shit',
    'asshole',
    'dumbass',
    'bullshit',
    'shitty pace',
    'motherfucker',
    'clusterfuck',
    'kill yourself',
    'move it, fat ass',
    'you are a dick',
    'dickhead',
    'dick head',
    'you’re a hooker',
    'I’m cumming',
    'dykes',
    'Stupid Dyke',
    'Shit Dykes',
    'jackasses',
    'kick ass, bitch',
  ])('matches the insult %j', (text) => {
    expect(containsProfanity(text)).toBe(true);
  });

  it.each([
    'FUUUUCK',
    'sh1t',
    'f u c k',
    'f.u.c.k',
    'fu\u200bck',
    'fück',
    'ｆｕｃｋ',
    'f*u*c*k',
    'f***ing slow',
    'sh*t',
    'B*TCH',
    'a**hole',
    'assh0le',
    'fcuk',
    'phuck',
    'biatch',
    'kunt',
  ])('matches the obfuscated spelling %j', (text) => {
    expect(containsProfanity(text)).toBe(true);
  });
});
