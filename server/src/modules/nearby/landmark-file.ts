import { z } from 'zod';
import { createTextSchema, type LatLon } from '../../http/fields.js';
import { parseCsv } from '../courses/csv.js';
import { parseFileValue } from '../courses/data-files.js';
import { classifyListing, formatListingTitle, type ListingType } from './register-names.js';
import { latTextSchema, lonTextSchema, placeNameSchema } from './schemas.js';

export const LANDMARK_FILE_NAME = 'poi/landmarks.csv';

export const NOTABILITY_BY_TYPE: Record<ListingType, number> = { private: 0, minor: 1, public: 2 };
export const UNDATED_LISTING_FACT = 'It is on the National Register of Historic Places.';
const NATIONAL_LANDMARK_NOTABILITY_BONUS = 2;
const REGISTER_FOUNDING_YEAR = 1966;
const MAX_REFERENCE_LENGTH = 300;

export interface Landmark extends LatLon {
  id: string;
  title: string;
  fact: string;
  notability: number;
}

/** True for a public place or a National Historic Landmark. */
export function isNotable({ notability }: Landmark): boolean {
  return notability >= NOTABILITY_BY_TYPE.public;
}

/** Only the year is read, so the order of day and month does not matter. */
const yearSchema = z
  .string()
  .regex(/^$|(19|20)\d\d/, 'must be empty or a date with a four-digit year')
  .transform((date) => Number(/(19|20)\d\d/.exec(date)?.[0]) || null);

const listingSchema = z.object({
  nrhp_reference: createTextSchema(MAX_REFERENCE_LENGTH),
  name: placeNameSchema,
  listed_date: yearSchema,
  landmark_designated: yearSchema,
  latitude: latTextSchema,
  longitude: lonTextSchema,
});

type Listing = z.infer<typeof listingSchema>;

/** A designation also lists the place, so one that precedes the listing belongs to another row. */
function getDesignationYear({ listed_date, landmark_designated }: Listing): number | null {
  if (landmark_designated === null || listed_date === null) return landmark_designated;
  const isConsistent = listed_date <= Math.max(landmark_designated, REGISTER_FOUNDING_YEAR);
  return isConsistent ? landmark_designated : null;
}

function describeListing(listedYear: number | null, designationYear: number | null): string {
  if (designationYear) return `It was named a National Historic Landmark in ${designationYear}.`;
  if (listedYear) return `It joined the National Register of Historic Places in ${listedYear}.`;
  return UNDATED_LISTING_FACT;
}

function convertListing(listing: Listing): Landmark {
  const title = formatListingTitle(listing.name) || listing.name;
  const designationYear = getDesignationYear(listing);
  const notabilityBonus = designationYear ? NATIONAL_LANDMARK_NOTABILITY_BONUS : 0;
  return {
    id: listing.nrhp_reference,
    title,
    fact: describeListing(listing.listed_date, designationYear),
    notability: NOTABILITY_BY_TYPE[classifyListing(title)] + notabilityBonus,
    lat: listing.latitude,
    lon: listing.longitude,
  };
}

/** Parses a CSV export of the National Register of Historic Places. */
export function parseLandmarkFile(text: string): Landmark[] {
  const [header = [], ...rows] = parseCsv(text);
  const columns = header.map((name) => name.toLowerCase().replaceAll(' ', '_'));
  const missingColumns = Object.keys(listingSchema.shape).filter((name) => !columns.includes(name));
  if (missingColumns.length > 0) {
    throw new Error(`the first row lacks the column names ${missingColumns.join(', ')}`);
  }
  if (rows.length === 0) throw new Error('the file has no data rows');
  return rows.map((row, rowIndex) => {
    const record = Object.fromEntries(columns.map((name, index) => [name, row[index]]));
    return convertListing(parseFileValue(listingSchema, record, `data row ${rowIndex + 1}`));
  });
}
