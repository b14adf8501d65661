import { gpx, kml, tcx } from '@tmcw/togeojson';
import { DOMParser, type Document, type Element } from '@xmldom/xmldom';
import { RouteFileError } from '../route-file-error.js';
import { readGeoJsonObject } from './geojson.js';
import type { RouteFileContent, Waypoint } from './types.js';
import { restoreTagCase } from './xml-case.js';

const SPECIFIED_ROOT_NAMES = ['gpx', 'kml', 'TrainingCenterDatabase'];
const ROOT_TAG = new RegExp(`<(${SPECIFIED_ROOT_NAMES.join('|')})\\b`, 'i');
const DAMAGED_MESSAGE = 'This file is truncated or its XML is damaged. Download it again.';

function parseXml(text: string): Document {
  // Recoverable faults, such as a bare ampersand in a name, are ignored; fatal ones still throw.
  const parser = new DOMParser({ locator: false, onError: () => undefined });
  try {
    return parser.parseFromString(text, 'text/xml');
  } catch (error) {
    throw new RouteFileError(DAMAGED_MESSAGE, { cause: error });
  }
}

function getElementText(parent: Element, tagName: string): string {
  return parent.getElementsByTagName(tagName).item(0)?.textContent?.trim() ?? '';
}

function readCoursePoint(element: Element): Waypoint {
  return {
    lat: Number(getElementText(element, 'LatitudeDegrees')),
    lon: Number(getElementText(element, 'LongitudeDegrees')),
    name: getElementText(element, 'Name'),
    description: getElementText(element, 'Notes'),
    symbol: getElementText(element, 'PointType'),
  };
}

/** togeojson returns each lap as its own line and leaves out course points. */
function readTcx(document: Document): RouteFileContent {
  const laps = readGeoJsonObject(tcx(document)).lines;
  return {
    lines: [{ name: laps[0]?.name ?? '', positions: laps.flatMap((lap) => lap.positions) }],
    waypoints: Array.from(document.getElementsByTagName('CoursePoint'), readCoursePoint),
  };
}

function readKml(document: Document): RouteFileContent {
  const content = readGeoJsonObject(kml(document));
  if (content.lines.length === 0 && document.getElementsByTagName('NetworkLink').length > 0) {
    throw new RouteFileError(
      'This file only links to an online map. Export the map again without the network link option.',
    );
  }
  return content;
}

export function readXml(text: string): RouteFileContent {
  const [, rootName] = ROOT_TAG.exec(text) ?? [];
  if (!rootName) throw new RouteFileError('This file is XML or HTML, but not GPX, KML or TCX.');
  // The parser would find this too, but only after reading a large file for seconds.
  if (!text.includes(`</${rootName}`)) throw new RouteFileError(DAMAGED_MESSAGE);

  const document = parseXml(SPECIFIED_ROOT_NAMES.includes(rootName) ? text : restoreTagCase(text));
  switch (rootName.toLowerCase()) {
    case 'gpx':
      return readGeoJsonObject(gpx(document));
    case 'kml':
      return readKml(document);
    default:
      return readTcx(document);
  }
}
