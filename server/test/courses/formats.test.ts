import { zipSync } from 'fflate';
import { describe, expect, it } from 'vitest';
import { MAX_ROUTE_FILE_BYTES } from '../../src/modules/courses/route-file-error.js';
import {
  createMarker,
  parseRoute,
  sampleTrack,
  toFit,
  toGeoJson,
  toGpx,
  toKml,
  toKmz,
  toTcx,
} from '../support/route-files.js';

const markers = [createMarker('Water', [10, 2500])];
const gpx = toGpx([sampleTrack], markers);
const textFiles = {
  GPX: gpx,
  KML: toKml(sampleTrack, markers),
  GeoJSON: toGeoJson(sampleTrack, markers),
  TCX: toTcx(sampleTrack, markers),
};
const files = { ...textFiles, KMZ: toKmz(sampleTrack, markers), FIT: toFit(sampleTrack, markers) };

describe.each(Object.entries(files))('a %s file', (_format, content) => {
  it('gives the line, the hill, the station and the turn', async () => {
    expect(await parseRoute(content)).toMatchObject({
      distanceM: 5000,
      hills: [{ startDistM: 1000, endDistM: 2000, isHardest: true }],
      pois: [
        { kind: 'water', distM: expect.closeTo(2500, -1) },
        { kind: 'turn', direction: 'right', distM: expect.closeTo(3000, -1) },
      ],
    });
  });

  it('is refused when truncated', async () => {
    await expect(parseRoute(content.slice(0, content.length * 0.8))).rejects.toThrow(/truncated/);
  });
});

describe('a file saved another way', () => {
  it.each([
    ['a UTF-8 byte order mark', `\uFEFF${gpx}`],
    ['UTF-16LE', Buffer.from(`\uFEFF${gpx}`, 'utf16le')],
    ['UTF-16BE', Buffer.from(`\uFEFF${gpx}`, 'utf16le').swap16()],
    ['Windows-1252', Buffer.from(gpx.replace('Track', 'Cañon'), 'latin1')],
    ['CRLF line endings', gpx.replaceAll('\n', '\r\n')],
    ['blank lines before the declaration', `\n\n${gpx}`],
    ['a bare ampersand', gpx.replace('Track', 'Rock & Roll')],
    [
      'a macOS ZIP archive',
      zipSync({ 'A.GPX': Buffer.from(gpx), '__MACOSX/._A.GPX': Buffer.from('x') }),
    ],
  ])('gives the same route with %s', async (_name, content) => {
    expect(await parseRoute(content)).toEqual(await parseRoute(gpx));
  });

  it.each(Object.entries(textFiles))(
    'gives the same route from uppercase %s',
    async (_format, text) => {
      expect(await parseRoute(text.toUpperCase())).toEqual(await parseRoute(text));
    },
  );
});

describe('GPX', () => {
  const [firstHalf, secondHalf] = [sampleTrack.slice(0, 100), sampleTrack.slice(100)];

  it.each([
    ['a route element', gpx.replaceAll(/<\/?trkseg>/g, '').replaceAll('trk', 'rte')],
    [
      'two segments',
      toGpx([firstHalf, secondHalf], markers).replace(/<\/trk>\n<trk>.*?<\/name>/, ''),
    ],
    ['a namespace prefix', gpx.replaceAll(/<(\/?)(?=[a-z])/g, '<$1g:')],
    ['a point without a fix', gpx.replace('<trkpt', '<trkpt lat="" lon=""/><trkpt')],
    ['a name in CDATA', gpx.replace('Water', '<![CDATA[Water]]>')],
  ])('gives the same route with %s', async (_name, content) => {
    expect(await parseRoute(content)).toEqual(await parseRoute(gpx));
  });
});

describe('KML', () => {
  const kml = textFiles.KML;
  const coords = sampleTrack.map(
    ({ lat, lon, ele }) => `<gx:coord>${lon} ${lat} ${ele}</gx:coord>`,
  );
  const nameData = '<ExtendedData><Data name="Name"><value>Water</value></Data></ExtendedData>';
  const outline = '<LinearRing><coordinates>-89,40 -89,40.1 -89.1,40</coordinates></LinearRing>';

  it.each([
    ['spaces after commas', kml.replaceAll(',', ', ')],
    [
      'a recorded track',
      kml.replace(/<LineString>.*<\/LineString>/, `<gx:Track>${coords.join('')}</gx:Track>`),
    ],
    ['a name in extended data', kml.replace('<name>Water</name>', nameData)],
    ['a polygon', kml.replace('<Placemark>', `<Placemark>${outline}</Placemark><Placemark>`)],
  ])('gives the same route with %s', async (_name, content) => {
    expect(await parseRoute(content)).toEqual(await parseRoute(kml));
  });
});

describe('TCX', () => {
  const tcx = textFiles.TCX;

  it.each([
    ['a track for each lap', tcx.replace('</Trackpoint>', '</Trackpoint></Track><Track>')],
    ['a point without a fix', tcx.replace('</Trackpoint>', '</Trackpoint><Trackpoint/>')],
    ['an activity element', tcx.replaceAll('Course>', 'Activity>')],
  ])('gives the same route with %s', async (_name, content) => {
    expect(await parseRoute(content)).toEqual(await parseRoute(tcx));
  });
});

describe('a file that is not a route', () => {
  const swappedTrack = sampleTrack.map(({ lat }) => ({ lat: -122, lon: lat }));

  it.each([
    ['no bytes', '', /empty/],
    ['a web page', '<!DOCTYPE html><html><body>Sign in</body></html>', /web page/],
    ['a PDF', '%PDF-1.7', /not GPX, KML, KMZ, GeoJSON, TCX or FIT/],
    ['other XML', '<svg></svg>', /not GPX, KML or TCX/],
    ['other JSON', '{"message":"Not Found"}', /no readable map data/],
    ['a null coordinate', '{"type":"LineString","coordinates":[[null,40]]}', /not a number/],
    ['a decimal comma', gpx.replace('lat="40.0', 'lat="40,0'), /not a number: 40,0/],
    ['a missing end tag', gpx.replace('</trkpt>', ''), /damaged/],
    ['deep nesting', `<gpx>${'<a>'.repeat(200)}${'</a>'.repeat(200)}</gpx>`, /damaged/],
    ['only waypoints', toGpx([], markers), /no track or route line/],
    ['a network link', '<kml><NetworkLink/></kml>', /links to an online map/],
    ['swapped coordinates', toGeoJson(swappedTrack), /latitude -122/],
  ])('is refused with its cause: %s', async (_name, content, message) => {
    await expect(parseRoute(content)).rejects.toThrow(message);
  });

  it('is refused above the size limit', async () => {
    await expect(parseRoute(new Uint8Array(MAX_ROUTE_FILE_BYTES + 1))).rejects.toThrow(
      /larger than 25 MB/,
    );
  });

  it('is refused when an archive expands past the size limit', async () => {
    const archive = zipSync({ 'doc.kml': new Uint8Array(MAX_ROUTE_FILE_BYTES + 1) }, { level: 1 });
    await expect(parseRoute(archive)).rejects.toThrow(/expands past 25 MB/);
  });
});
