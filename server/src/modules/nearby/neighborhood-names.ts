/** Misspelled or outdated names in Zillow's boundaries. */
const CORRECTED_NAMES = new Map([
  ['Colorado University', 'University of Colorado'],
  ['Downown Berkeley', 'Downtown Berkeley'],
  ['Fondern-Cherokee Heights', 'Fondren-Cherokee Heights'],
  ['Lakewide', 'Lakeside'],
  ['Marymoore', 'Marymoor'],
  ['Matinez park', 'Martinez Park'],
  ['Monohan', 'Monohon'],
  ['Old bend', 'Old Bend'],
  ['Reservorir', 'Reservoir'],
  ['South Captol', 'South Capitol'],
  ['West Calhoun', 'West Maka Ska'],
  ['Wildbood', 'Wildwood'],
]);

/** Some areas are filed under the name of their residents' group or zoning district. */
const ORGANIZATION_SUFFIX_PATTERN =
  /( (Neighborhood|Community|Civic|Homeowners))? (Association|Alliance|Coalition|Commission|UCD)\b/g;

/** Joins the names of a combined area, as in "Lakeside/Lester Park". */
const NAME_SEPARATOR_PATTERN = / - | ?\/ ?| & /g;

/** Returns the name as a resident would say it. */
export function formatNeighborhoodTitle(name: string): string {
  return (CORRECTED_NAMES.get(name) ?? name)
    .replace(/ \(.*\)$/, '')
    .replaceAll(ORGANIZATION_SUFFIX_PATTERN, '')
    .replaceAll(NAME_SEPARATOR_PATTERN, ' and ')
    .replace('Downtown CBD', 'Downtown')
    .replaceAll(/\bMt\.? /g, 'Mount ');
}
