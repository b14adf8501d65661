import { parsePhrasings } from '../../dev/bench/phrasings';
import labelledPhrasings from '../../dev/bench/talkBackPhrasings.json';
import { parseIntent } from './parseIntent';

const phrasings = parsePhrasings(labelledPhrasings);
const misses = phrasings.filter(({ text, intent }) => parseIntent(text) !== intent);

describe('parseIntent', () => {
  it('recognizes 99% of the labelled phrasings', () => {
    expect(misses.length / phrasings.length).toBeLessThan(0.01);
  });

  it('recognizes every labelled distress phrasing', () => {
    expect(misses.filter(({ intent }) => intent === 'distress')).toEqual([]);
  });

  it('takes no other labelled phrasing for distress', () => {
    expect(misses.filter(({ text }) => parseIntent(text) === 'distress')).toEqual([]);
  });

  it.each([
    ['puts distress before any question', "where's the water, I feel dizzy", 'distress'],
    ['finds a symptom beside a denied one', 'no pain but I am lightheaded', 'distress'],
    ['takes disorientation for distress', "I don't know where I am or what's going on", 'distress'],
    ['takes an unexplained remark about the body for distress', 'my tongue is massive', 'distress'],
    ['finds a warning sign beside ordinary fatigue', 'legs are tired and I see spots', 'distress'],
    ['puts a warning sign before the subject it names', 'so bloated from the water', 'distress'],
    ['takes a threat for distress', 'a man is following me', 'distress'],
    ['does not take a supporter for a threat', 'my mom is following me on the app', 'other'],
    ['ignores a figure of speech', 'this hill is killing me', 'other'],
    [
      'answers the question after a complaint',
      'this hill is killing me, how far to the top',
      'next_hill',
    ],
    ['prefers the subject to the phrasing', 'how much farther to the toilet', 'next_toilet'],
    ['reads a homophone', 'wears the next aide station', 'next_aid'],
    ['reads a misspelling', 'any bathrom', 'next_toilet'],
    ['reads a stammer with fillers', 'uh how, how... um, FAST?', 'pace'],
    ['reads a typographic apostrophe', 'I can’t breathe', 'distress'],
    ['does not take "unmute" for "mute"', 'unmute', 'other'],
  ])('%s', (_behavior, transcript, expected) => {
    expect(parseIntent(transcript)).toBe(expected);
  });
});
