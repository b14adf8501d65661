import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { readSplits } from './readSplits';
import { readTrace } from './readTrace';

const directory = mkdtempSync(join(tmpdir(), 'milecall-readers-'));
afterAll(() => rmSync(directory, { recursive: true }));

function writeCsv(text: string) {
  const path = join(directory, 'input.csv');
  writeFileSync(path, text);
  return path;
}

describe('readTrace', () => {
  const HEADER = 'timestampMs,latitude,longitude';

  it.each([
    ['a byte order mark and CRLF', `\ufeff${HEADER}\r\n0,40.5,-100\r\n1000,40.6,-100\r\n`],
    [
      'semicolons and decimal commas',
      'timestampMs;latitude;longitude\n0;40,5;-100\n1000;40,6;-100',
    ],
    ['a title and empty rows', `Morning run\n\n${HEADER}\n0,40.5,-100\n,,\n1000,40.6,-100`],
    [
      'reordered columns and rows',
      'Longitude, Latitude, Timestamp ms\n-100, 40.6, 1000\n-100, 40.5, 0',
    ],
  ])('reads a file with %s', (_, text) => {
    expect(readTrace(writeCsv(text))).toMatchObject([
      { timestampMs: 0, lat: 40.5, lon: -100, accuracyM: null },
      { timestampMs: 1000, lat: 40.6, lon: -100, accuracyM: null },
    ]);
  });

  it('reads an empty position as unknown, not as zero', () => {
    expect(readTrace(writeCsv(`${HEADER}\n0,,\n1000,40,-100`))[0]!.lat).toBeNaN();
  });

  it.each([
    ['header row of timestampMs, latitude, longitude', 'time,lat,lon\n0,40,-100'],
    ['no rows follow the header', HEADER],
    ['line 3: column latitude is "north"', `${HEADER}\n0,40,-100\n1000,north,-100`],
    ['line 2: 5 cells; the header has 3', `${HEADER}\n0,40,5,-100,2`],
    ['expected milliseconds', `${HEADER}\n1776693600,40,-100\n1776693601,40,-100`],
    ['no row has a latitude and longitude', `${HEADER}\n0,477218588,-1193046471`],
  ])('fails with "%s"', (message, text) => {
    expect(() => readTrace(writeCsv(text))).toThrow(message);
  });
});

describe('readSplits', () => {
  it('keeps a finisher who missed a checkpoint', () => {
    expect(readSplits(writeCsv('bib,5000,10000\n7,,3000')).finishers).toEqual([
      [
        { distM: 0, elapsedSec: 0 },
        { distM: 10_000, elapsedSec: 3000 },
      ],
    ]);
  });

  it('leaves out rows without a finish or with decreasing times', () => {
    expect(readSplits(writeCsv('5000,10000\n1500,\n1500,1400\n1500,3000')).finishers).toHaveLength(
      1,
    );
  });

  it.each([
    ['the header has "5K"', '5K,10K\n1500,3000'],
    ['line 2: column 5000 is "25:00"', '5000,10000\n25:00,50:00'],
    ['no row has increasing times', '5000,10000\n1500,1490'],
  ])('fails with "%s"', (message, text) => {
    expect(() => readSplits(writeCsv(text))).toThrow(message);
  });
});
