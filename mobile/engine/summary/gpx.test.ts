import { formatGpx } from '.';

const sample = {
  t: '2026-04-20T14:00:00.000Z',
  lat: 40,
  lon: -0.0000004,
  accuracyM: 5,
  moving: true,
  distanceM: 0,
};

describe('formatGpx', () => {
  it('writes a point in plain decimals, without unknown values', () => {
    expect(formatGpx('Run', [sample])).toContain(
      '<trkpt lat="40.0000000" lon="-0.0000004"><time>2026-04-20T14:00:00.000Z</time></trkpt>',
    );
  });

  it('writes altitude and heart rate in the order of the GPX schema', () => {
    expect(formatGpx('Run', [{ ...sample, altitudeM: 12.34, hr: 150 }])).toMatch(
      /<ele>12\.3<\/ele><time>.+<gpxtpx:hr>150<\/gpxtpx:hr>/,
    );
  });

  it('keeps a title as text', () => {
    expect(formatGpx('</name> & 🏃\u0000', [])).toContain('<name>&#60;/name&#62; &#38; 🏃</name>');
  });
});
