import { RouteFileError } from '../route-file-error.js';
import { createLines, createWaypoint, mergeContents, parsePosition } from './content.js';
import type { LinePosition, RouteFileContent } from './types.js';
import { visitXmlElements, type XmlElement } from './xml-elements.js';

interface Placemark {
  segments: LinePosition[][];
  points: LinePosition[];
  /** The positions of a <gx:Track> that has not closed yet. */
  track: LinePosition[];
  extendedData: Map<string, string>;
}

function createPlacemark(): Placemark {
  return { segments: [], points: [], track: [], extendedData: new Map() };
}

function parseTuple([lonText, latText, elevationText]: string[]): LinePosition | undefined {
  return parsePosition(latText, lonText, elevationText);
}

/** Reads "lon,lat,ele lon,lat,ele". Some editors also put spaces around the commas. */
function parseCoordinates(text = ''): LinePosition[] {
  const tuples = text.replace(/\s+/g, ' ').replace(/ ?, ?/g, ',').split(' ');
  return tuples.flatMap((tuple) => parseTuple(tuple.split(',')) ?? []);
}

function addElement(placemark: Placemark, element: XmlElement): void {
  const { name, attributes, text, childTexts } = element;
  if (name === 'linestring') {
    placemark.segments.push(parseCoordinates(childTexts.get('coordinates')));
  } else if (name === 'point') {
    placemark.points.push(...parseCoordinates(childTexts.get('coordinates')).slice(0, 1));
  } else if (name === 'coord') {
    const position = parseTuple(text.trim().split(/\s+/));
    if (position) placemark.track.push(position);
  } else if (name === 'track') {
    placemark.segments.push(placemark.track.splice(0));
  } else if ((name === 'data' || name === 'simpledata') && attributes.name) {
    placemark.extendedData.set(attributes.name.toLowerCase(), childTexts.get('value') ?? text);
  }
}

function convertPlacemark(placemark: Placemark, { childTexts }: XmlElement): RouteFileContent {
  const labels = new Map([...placemark.extendedData, ...childTexts]);
  return {
    lines: createLines(placemark.segments, labels),
    waypoints: placemark.points.map((point) => createWaypoint(point, labels)),
  };
}

export function readKml(xml: string): RouteFileContent {
  const features: RouteFileContent[] = [];
  let placemark = createPlacemark();
  visitXmlElements(xml, (element) => {
    if (element.name === 'placemark') {
      features.push(convertPlacemark(placemark, element));
      placemark = createPlacemark();
    } else {
      addElement(placemark, element);
    }
  });
  const content = mergeContents(features);
  if (content.lines.length === 0 && /<NetworkLink\b/i.test(xml)) {
    throw new RouteFileError(
      'This file only links to an online map. Export the map again without the network link option.',
    );
  }
  return content;
}
