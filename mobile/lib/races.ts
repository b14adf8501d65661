import type { ProfileRace, Race } from '../api/types.gen';
import { formatDate } from './format';
import { getZonedDate, getZonedTimestampMs } from './timeZone';
import { HALF_MARATHON_M, MARATHON_M } from './units';

export const RACE_CATEGORIES = [
  { label: '10K', distanceM: 10_000 },
  { label: 'Half', distanceM: HALF_MARATHON_M },
  { label: 'Marathon', distanceM: MARATHON_M },
] as const;

export const PACING_STRATEGY_NAMES = { even: 'Even effort', negative: 'Negative split' } as const;

export type RaceCategory = (typeof RACE_CATEGORIES)[number]['label'];

/** A route that a runner drew or recorded measures a little more or less than its race. */
const CATEGORY_TOLERANCE = 0.03;

export function getRaceCategory(race: Pick<Race, 'distanceM'>): RaceCategory | undefined {
  return RACE_CATEGORIES.find(
    ({ distanceM }) => Math.abs(race.distanceM / distanceM - 1) <= CATEGORY_TOLERANCE,
  )?.label;
}

/** "Los Angeles, CA". */
export function formatRaceLocation({ city, state }: Race): string {
  return [city, state].filter(Boolean).join(', ');
}

/** "Sun, Nov 7", or "Expected Sun, Nov 7" for a date that is derived from an earlier year. */
export function formatRaceDate(race: Race, style?: Parameters<typeof formatDate>[1]): string {
  const date = formatDate(race.date, style);
  return race.isDateExpected ? `Expected ${date}` : date;
}

/** The race with the runner's own wave time, if any, as its date and start. */
export function applyWaveTime({ race, waveStartsAt }: ProfileRace): Race {
  if (!waveStartsAt) return race;
  const date = getZonedDate(Date.parse(waveStartsAt), race.timeZone);
  return { ...race, date, startsAt: waveStartsAt, isDateExpected: false };
}

/** The start time or, where that is unknown, the start of race day. */
export function getRaceStartMs(race: Race): number {
  return race.startsAt
    ? Date.parse(race.startsAt)
    : getZonedTimestampMs(race.date, 0, race.timeZone);
}

/** Compares race day with today in the race's own time zone. */
export function getRaceTiming(race: Race, nowMs: number): 'upcoming' | 'today' | 'past' {
  const today = getZonedDate(nowMs, race.timeZone);
  if (race.date === today) return 'today';
  return race.date > today ? 'upcoming' : 'past';
}

/** The race to count down to, and the others with upcoming ones first. Wave times are applied. */
export function selectNextRace(
  profileRaces: readonly ProfileRace[],
  nowMs: number,
): { nextRace: ProfileRace | undefined; otherRaces: ProfileRace[] } {
  const sorted = profileRaces
    .map((profileRace) => {
      const race = applyWaveTime(profileRace);
      return { profileRace: { ...profileRace, race }, startMs: getRaceStartMs(race) };
    })
    .sort((a, b) => a.startMs - b.startMs)
    .map(({ profileRace }) => profileRace);
  const past = sorted.filter(({ race }) => getRaceTiming(race, nowMs) === 'past').reverse();
  const [nextRace, ...later] = sorted.filter((profileRace) => !past.includes(profileRace));
  return { nextRace, otherRaces: [...later, ...past] };
}
