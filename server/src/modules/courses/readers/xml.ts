import { RouteFileError } from '../route-file-error.js';
import { readGpx } from './gpx.js';
import { readKml } from './kml.js';
import { readTcx } from './tcx.js';
import type { RouteFileContent } from './types.js';
import { DAMAGED_XML_MESSAGE } from './xml-elements.js';

const ROOT_TAG = /<((?:\w+:)?(gpx|kml|TrainingCenterDatabase))\b/i;

export function readXml(xml: string): RouteFileContent {
  const [, qualifiedName, rootName] = ROOT_TAG.exec(xml) ?? [];
  if (!rootName) throw new RouteFileError('This file is XML or HTML, but not GPX, KML or TCX.');
  // The parser would find this too, but only after reading the whole file.
  if (!xml.includes(`</${qualifiedName}`)) throw new RouteFileError(DAMAGED_XML_MESSAGE);

  switch (rootName.toLowerCase()) {
    case 'gpx':
      return readGpx(xml);
    case 'kml':
      return readKml(xml);
    default:
      return readTcx(xml);
  }
}
