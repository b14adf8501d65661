/** Long enough that a word one edit away is more likely a mishearing than another word. */
const KEYWORDS = [
  ...['water', 'station', 'gatorade', 'hydration', 'toilet', 'bathroom', 'restroom', 'incline'],
  ...['elevation', 'distance', 'remaining', 'farther', 'finish', 'projected', 'elapsed'],
  ...['location', 'neighborhood', 'repeat', 'silence', 'ambulance', 'emergency', 'nauseous'],
  ...['breathe', 'lightheaded', 'dizzy', 'strength', 'seizure', 'allergic', 'inhaler', 'swollen'],
];

/** One insertion, deletion, substitution or swap of neighbors, after the first letter. */
function isOneEditAway(word: string, keyword: string): boolean {
  let index = 0;
  while (index < word.length && word[index] === keyword[index]) index += 1;
  if (index === 0) return false;
  const rest = word.slice(index);
  const keywordRest = keyword.slice(index);
  return (
    rest.slice(1) === keywordRest.slice(1) ||
    rest.slice(1) === keywordRest ||
    rest === keywordRest.slice(1) ||
    rest.charAt(1) + rest.charAt(0) + rest.slice(2) === keywordRest
  );
}

export function correctSpelling(normalizedText: string): string {
  return normalizedText
    .split(' ')
    .map((word) => KEYWORDS.find((keyword) => isOneEditAway(word, keyword)) ?? word)
    .join(' ');
}
