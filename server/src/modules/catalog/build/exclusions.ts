/** Races whose route file is wrong although its notes do not say so, with the reason. */
export const EXCLUDED_RACES = new Map([
  ['berkeley-half-marathon', 'the recorded elevation drifts to 26 m below sea level'],
  ['tucson-marathon', 'the route ends with a 100 m climb, but the race runs downhill'],
  ['old-port-half-marathon', 'the organizer has announced a new course'],
]);

/** Register listings whose position or designation year is doubtful. */
export const EXCLUDED_LISTING_TITLES = new Set([
  'Liston Range Front Lighthouse',
  'U.S. Arsenal Building',
  'W. and L. E. Gurley Building',
]);
