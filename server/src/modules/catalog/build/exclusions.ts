/** Races whose route file is wrong although its notes do not say so, with the reason. */
export const EXCLUDED_RACES = new Map([
  ['tucson-marathon', 'the route ends with a 100 m climb, but the race runs downhill'],
]);

/** Register listings whose position or designation year is doubtful. */
export const EXCLUDED_LISTING_TITLES = new Set([
  'Liston Range Front Lighthouse',
  'U.S. Arsenal Building',
]);
