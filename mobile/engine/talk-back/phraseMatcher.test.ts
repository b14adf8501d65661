import { createPhraseMatcher } from './phraseMatcher';

describe('createPhraseMatcher', () => {
  it.each([
    ['hill', 'any hills left', 'uphill'],
    ['i', 'am i slow', 'is it far'],
    ['water, next aid', 'the next aid', 'first aid'],
    ['climb*', 'still climbing', 'reclimb'],
    ['(next|a big) hill', 'a big hill', 'big hill'],
    ['im [very|so] cold', 'im cold', 'im not cold'],
    ['my * hurt', 'my knee hurt', 'my hurt'],
    ['zone #', 'zone 2', 'zone out'],
    ['far ... end', 'far is it to the end', 'far 1 2 3 4 5 6 end'],
    ['^help', 'help me', 'no help'],
    ['go$', 'got to go', 'go faster'],
  ])('finds "%s" in "%s" and not in "%s"', (phrases, matchingText, otherText) => {
    const matcher = createPhraseMatcher(phrases);

    expect(matcher.matches(matchingText)).toBe(true);
    expect(matcher.matches(otherText)).toBe(false);
  });

  it('masks every match', () => {
    const matcher = createPhraseMatcher('no (pain|gain)');

    expect(matcher.maskMatches('no pain no gain right')).toBe('_ _ right');
  });

  it('rejects regular expression syntax', () => {
    expect(() => createPhraseMatcher('hills?')).toThrow('Unknown symbol "?" in "hills?"');
  });
});
