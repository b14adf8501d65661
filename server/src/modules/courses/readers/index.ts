import { decode } from 'whatwg-encoding';
import { assertRouteFileSize, RouteFileError } from '../route-file-error.js';
import { extractRouteFiles } from './archive.js';
import { mergeContents } from './content.js';
import { readFit } from './fit.js';
import { readGeoJson } from './geojson.js';
import type { RouteFileContent } from './types.js';
import { readXml } from './xml.js';

const ZIP_SIGNATURE = { offset: 0, text: 'PK' };
const FIT_SIGNATURE = { offset: 8, text: '.FIT' };
const HTML_START = /^(<\?xml[^>]*>\s*)?<(!doctype html|html|head|body)\b/i;

function hasSignature(bytes: Uint8Array, { offset, text }: typeof ZIP_SIGNATURE): boolean {
  return String.fromCharCode(...bytes.subarray(offset, offset + text.length)) === text;
}

async function readUncompressed(bytes: Uint8Array): Promise<RouteFileContent> {
  if (hasSignature(bytes, FIT_SIGNATURE)) return readFit(bytes);
  const text = decode(bytes, 'UTF-8').trim();
  if (text === '') throw new RouteFileError('This file is empty.');
  if (HTML_START.test(text)) {
    throw new RouteFileError(
      'This is a web page (HTML), not a route file. Use the page’s download or export button.',
    );
  }
  if (text.startsWith('<')) return readXml(text);
  if (text.startsWith('{')) return readGeoJson(text);
  throw new RouteFileError('This file is not GPX, KML, KMZ, GeoJSON, TCX or FIT.');
}

/** The content decides the format, because downloads often lose or change their extension. */
export async function readRouteContent(bytes: Uint8Array): Promise<RouteFileContent> {
  assertRouteFileSize(bytes.length);
  if (!hasSignature(bytes, ZIP_SIGNATURE)) return readUncompressed(bytes);
  return mergeContents(await Promise.all(extractRouteFiles(bytes).map(readUncompressed)));
}
