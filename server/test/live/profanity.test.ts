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
    'kick ass, bitch',
  ])('matches the insult %j', (text) => {
    expect(containsProfanity(text)).toBe(true);
  });

  it.each(['FUUUUCK', 'sh1t', 'f u c k', 'f.u.c.k', 'fu\u200bck', 'fück', 'ｆｕｃｋ'])(
    'matches the obfuscated spelling %j',
    (text) => {
      expect(containsProfanity(text)).toBe(true);
    },
  );
});
