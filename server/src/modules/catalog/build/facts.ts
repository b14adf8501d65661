import lookUpTimeZone from '@photostructure/tz-lookup';
import type { LatLon } from '../../../http/fields.js';
import { getYear } from '../schedule.js';
import type { CatalogEntry, Schedule } from '../schemas.js';
import { inferDateRule, parseDateRule } from './date-rule.js';
import { formatSource, type RaceFacts } from './geodata.js';

/** A race that has no later known date may no longer be held. */
const MAX_DATE_AGE_YEARS = 5;

/** Returns undefined when the facts have neither a recent date nor a rule. */
export function buildSchedule(facts: RaceFacts, start: LatLon, now: Date): Schedule | undefined {
  const { date, startTime } = facts;
  const year = date ? getYear(date) : null;
  const rule = parseDateRule(facts.dateRule ?? '') ?? (date ? inferDateRule(date) : undefined);
  if (!rule || (year && now.getFullYear() - year > MAX_DATE_AGE_YEARS)) return undefined;
  const timeZone = lookUpTimeZone(start.lat, start.lon);
  return { source: formatSource(facts.sources), year, date, rule, startTime, timeZone };
}

/** An existing schedule may have been edited, so only a later date replaces its fields. */
export function mergeSchedules(existing?: Schedule, built?: Schedule): Schedule | undefined {
  if (!existing || !built) return existing ?? built;
  if ((built.date ?? '') <= (existing.date ?? '')) return existing;
  const { source, year, date, startTime = existing.startTime } = built;
  return { ...existing, source, year, date, startTime };
}

/** Takes the figures. The facts' sentences belong to their authors, so notes are written anew. */
export function buildFactLayers(
  facts: RaceFacts,
): Pick<CatalogEntry, 'aid' | 'toilets' | 'surface'> {
  const { waterMiles, gelMiles, medicalMiles, toiletMiles } = facts;
  const source = formatSource(facts.sources);
  const year = facts.aidYear ?? null;
  const hasAid = Boolean(waterMiles ?? gelMiles ?? medicalMiles);
  return {
    aid: hasAid ? { source, year, waterMiles, gelMiles, medicalMiles } : undefined,
    toilets: toiletMiles && { source, year, miles: toiletMiles },
    surface: facts.surface === 'Paved' ? { source, year: null, note: 'Paved.' } : undefined,
  };
}
