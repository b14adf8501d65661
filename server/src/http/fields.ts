import { z } from 'zod';

const MIN_YEAR = 2000;
const MAX_YEAR = 2099;
const MAX_RACE_ID_LENGTH = 100;

/** PostgreSQL cannot store NUL in text, nor a lone surrogate in jsonb. */
function isStorableText(text: string): boolean {
  return !text.includes('\0') && !/\p{Surrogate}/u.test(text);
}

function isInSupportedYears(isoText: string): boolean {
  const year = new Date(isoText).getUTCFullYear();
  return year >= MIN_YEAR && year <= MAX_YEAR;
}

/** Trimmed text that is safe to store. Lengths count UTF-16 code units. */
export function createTextSchema(maxLength: number, minLength = 1): z.ZodString {
  return z
    .string()
    .trim()
    .min(minLength)
    .max(maxLength)
    .refine(isStorableText, 'must not contain NUL or a lone surrogate');
}

const yearRangeMessage = `year must be from ${MIN_YEAR} to ${MAX_YEAR}`;

export const dateTimeSchema = z.iso
  .datetime({ offset: true, abort: true })
  .refine(isInSupportedYears, yearRangeMessage);

export const dateSchema = z.iso.date({ abort: true }).refine(isInSupportedYears, yearRangeMessage);

export const uuidSchema = z.uuid().toLowerCase();

export const raceIdSchema = z
  .string()
  .max(MAX_RACE_ID_LENGTH)
  .regex(/^[a-z0-9][a-z0-9-]*$/);

export const latSchema = z.number().min(-90).max(90);
export const lonSchema = z.number().min(-180).max(180);
export const latLonSchema = z.object({ lat: latSchema, lon: lonSchema }).meta({ id: 'LatLon' });

export type LatLon = z.infer<typeof latLonSchema>;
