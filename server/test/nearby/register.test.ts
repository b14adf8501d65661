import { describe, expect, it } from 'vitest';
import { parseLandmarkFile } from '../../src/modules/nearby/landmark-file.js';
import { formatNeighborhoodTitle } from '../../src/modules/nearby/neighborhood-names.js';
import { classifyListing, formatListingTitle } from '../../src/modules/nearby/register-names.js';
import { toLandmarkCsv } from '../support/geodata.js';

describe('listing names', () => {
  it.each([
    ['Fremont Post Office, Old', 'Old Fremont Post Office'],
    ['McCurdy Smokehouse (Additional Documentation)', 'McCurdy Smokehouse'],
    ['B & O Freight Terminal', 'B and O Freight Terminal'],
  ])('formats "%s" as "%s"', (name, expected) => {
    expect(formatListingTitle(name)).toBe(expected);
  });

  it.each([
    ['Brooklyn Bridge', 'public'],
    ['Wheeler Opera House', 'public'],
    ['Trinity Presbyterian Church', 'minor'],
    ['John Church House', 'private'],
    ['Park View Apartments', 'private'],
    ['Shadow Lawn', 'private'],
    ['Bridge No. 5772', 'private'],
  ])('classifies "%s" as %s', (title, expected) => {
    expect(classifyListing(title)).toBe(expected);
  });
});

describe('formatNeighborhoodTitle', () => {
  it.each([
    ['Lakeside/Lester Park', 'Lakeside and Lester Park'],
    ['German Village Commission', 'German Village'],
    ['Brewery District (including Whittier Peninsula)', 'Brewery District'],
    ['Mt. Adams', 'Mount Adams'],
    ['South Captol', 'South Capitol'],
  ])('formats "%s" as "%s"', (name, expected) => {
    expect(formatNeighborhoodTitle(name)).toBe(expected);
  });
});

describe('parseLandmarkFile', () => {
  const csv = toLandmarkCsv([['Mill Bridge', [0, 0]]]);
  const readFact = (designationDate?: string) =>
    parseLandmarkFile(toLandmarkCsv([['Mill Bridge', [0, 0], designationDate]]))[0]?.fact;

  it('words listed_date as a listing, not as a construction date', () => {
    expect(readFact()).toBe('It joined the National Register of Historic Places in 1974.');
  });

  it('prefers a National Historic Landmark designation', () => {
    expect(readFact('1987-05-28')).toBe('It was named a National Historic Landmark in 1987.');
  });

  it('ignores a designation that precedes the listing', () => {
    expect(readFact('1970-01-01')).toBe(readFact());
  });

  it.each([
    ['CRLF and blank lines', `${csv.replaceAll('\n', '\r\n\r\n')}\r\n,,,,,\r\n`],
    ['an uppercase header', csv.replace(/.*/, (header) => header.toUpperCase())],
    ['dates that a spreadsheet reformatted', csv.replace('1974-03-01', '3/1/1974')],
  ])('reads a file with %s', (_, text) => {
    expect(parseLandmarkFile(text)).toEqual(parseLandmarkFile(csv));
  });

  it('refuses a two-digit year', () => {
    expect(() => parseLandmarkFile(csv.replace('1974-03-01', '3/1/74'))).toThrow(
      'data row 1: listed_date: must be empty or a date with a four-digit year',
    );
  });
});
