import { TZDate } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';
import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';
import type { Database } from '../../src/db/client.js';
import { savePublicRaces, type RaceDefinition } from '../../src/modules/races/public-races.js';
import { buildDemoCourse } from './build-course.js';
import { halfMarathon } from './half-marathon.js';
import { marathon } from './marathon.js';
import { tenK } from './ten-k.js';
import type { DemoRace } from './types.js';

const LOCATION = { city: 'Alder Bay', state: 'OR', timeZone: 'America/Los_Angeles' };

function defineDemoRace(race: DemoRace, now: Date): RaceDefinition {
  const today = startOfDay(new TZDate(now, LOCATION.timeZone));
  const start = setHours(addDays(today, race.daysAhead), race.startHour);
  return {
    facts: {
      id: race.id,
      name: race.name,
      aliases: [],
      date: formatISO(start, { representation: 'date' }),
      isDateExpected: false,
      startsAt: start.toISOString(),
      ...LOCATION,
    },
    course: buildDemoCourse(race, today.getFullYear()),
  };
}

export async function seedDemoRaces(db: Database, now: Date): Promise<void> {
  const definitions = [tenK, halfMarathon, marathon].map((race) => defineDemoRace(race, now));
  await savePublicRaces(db, 'demo', definitions);
}
