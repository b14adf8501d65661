const MIXED_CASE_NAMES = [
  'Placemark',
  'MultiGeometry',
  'LineString',
  'Point',
  'TrainingCenterDatabase',
  'Course',
  'Lap',
  'Track',
  'Trackpoint',
  'CoursePoint',
  'PointType',
  'LatitudeDegrees',
  'LongitudeDegrees',
  'AltitudeMeters',
  'Notes',
];
const NAMES_BY_LOWERCASE = new Map(MIXED_CASE_NAMES.map((name) => [name.toLowerCase(), name]));

/** XML names are case-sensitive, so tags in another letter case get their specified spelling back. */
export function restoreTagCase(text: string): string {
  return text.replace(
    /<([/?]?)([\w:]{1,64})([^<>]*)>/g,
    (_, prefix: string, name: string, attributes: string) => {
      const lowercaseName = name.toLowerCase();
      return `<${prefix}${NAMES_BY_LOWERCASE.get(lowercaseName) ?? lowercaseName}${attributes.toLowerCase()}>`;
    },
  );
}
