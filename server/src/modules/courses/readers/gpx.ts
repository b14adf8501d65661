import { createLines, createWaypoint, mergeContents, parsePosition } from './content.js';
import type { LinePosition, RouteFileContent } from './types.js';
import { visitXmlElements, type XmlElement } from './xml-elements.js';

function readPosition({ attributes, childTexts }: XmlElement): LinePosition | undefined {
  return parsePosition(attributes.lat, attributes.lon, childTexts.get('ele'));
}

export function readGpx(xml: string): RouteFileContent {
  const features: RouteFileContent[] = [];
  let segments: LinePosition[][] = [[]];
  visitXmlElements(xml, (element) => {
    const { name, childTexts } = element;
    if (name === 'trkpt' || name === 'rtept') {
      const position = readPosition(element);
      if (position) segments.at(-1)?.push(position);
    } else if (name === 'trkseg') {
      segments.push([]);
    } else if (name === 'trk' || name === 'rte') {
      features.push({ lines: createLines(segments, childTexts), waypoints: [] });
      segments = [[]];
    } else if (name === 'wpt') {
      const position = readPosition(element);
      if (position) features.push({ lines: [], waypoints: [createWaypoint(position, childTexts)] });
    }
  });
  return mergeContents(features);
}
