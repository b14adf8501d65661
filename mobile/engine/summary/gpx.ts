import type { TrackSample } from '../../api/types.gen';

const GPX_NAMESPACE = 'http://www.topografix.com/GPX/1/1';
const HEART_RATE_NAMESPACE = 'http://www.garmin.com/xmlschemas/TrackPointExtension/v1';
const COORDINATE_DECIMAL_COUNT = 7;
/** Characters that XML 1.0 forbids even as references. */
const INVALID_XML_PATTERN = /[^\t\n\r\u0020-\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu;

/** A GPX 1.1 track, with heart rate in the extension that Strava and Garmin Connect read. */
export function formatGpx(title: string, samples: readonly TrackSample[]): string {
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    `<gpx version="1.1" creator="Milecall" xmlns="${GPX_NAMESPACE}" xmlns:gpxtpx="${HEART_RATE_NAMESPACE}">`,
    `<trk><name>${escapeXml(title)}</name><type>running</type><trkseg>`,
    ...samples.map(formatTrackPoint),
    '</trkseg></trk>',
    '</gpx>',
    '',
  ].join('\n');
}

function formatTrackPoint({ t, lat, lon, altitudeM, hr }: TrackSample): string {
  const position = `lat="${lat.toFixed(COORDINATE_DECIMAL_COUNT)}" lon="${lon.toFixed(COORDINATE_DECIMAL_COUNT)}"`;
  const elevation = altitudeM === undefined ? '' : `<ele>${altitudeM.toFixed(1)}</ele>`;
  const extensions =
    hr === undefined
      ? ''
      : `<extensions><gpxtpx:TrackPointExtension><gpxtpx:hr>${Math.round(hr)}</gpxtpx:hr></gpxtpx:TrackPointExtension></extensions>`;
  return `<trkpt ${position}>${elevation}<time>${t}</time>${extensions}</trkpt>`;
}

function escapeXml(text: string): string {
  return text
    .replace(INVALID_XML_PATTERN, '')
    .replace(/[&<>]/g, (character) => `&#${character.charCodeAt(0)};`);
}
