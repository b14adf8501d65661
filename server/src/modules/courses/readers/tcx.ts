import { createLines, createWaypoint, parsePosition, type Labels } from './content.js';
import type { Line, LinePosition, RouteFileContent, Waypoint } from './types.js';
import { visitXmlElements } from './xml-elements.js';

export function readTcx(xml: string): RouteFileContent {
  const lines: Line[] = [];
  const waypoints: Waypoint[] = [];
  let positions: LinePosition[] = [];
  let coordinates: Labels | undefined;

  /** A point's <Position> closes before the point does, and is absent while there is no fix. */
  const consumePosition = (elevationText?: string): LinePosition | undefined => {
    const latText = coordinates?.get('latitudedegrees');
    const lonText = coordinates?.get('longitudedegrees');
    coordinates = undefined;
    return parsePosition(latText, lonText, elevationText);
  };

  visitXmlElements(xml, ({ name, childTexts }) => {
    if (name === 'position') {
      coordinates = childTexts;
    } else if (name === 'trackpoint') {
      const position = consumePosition(childTexts.get('altitudemeters'));
      if (position) positions.push(position);
    } else if (name === 'coursepoint') {
      const position = consumePosition();
      if (position) waypoints.push(createWaypoint(position, childTexts));
    } else if (name === 'course' || name === 'activity') {
      lines.push(...createLines([positions], childTexts));
      positions = [];
    }
  });
  return { lines, waypoints };
}
