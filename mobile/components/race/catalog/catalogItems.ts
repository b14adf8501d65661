import type { Race } from '../../../api/types.gen';
import { formatDate } from '../../../lib/format';
import { getRaceCategory, type RaceCategory } from '../../../lib/races';

export interface CatalogFilter {
  category: RaceCategory | null;
  /** A postal code. */
  state: string | null;
}

export const EMPTY_FILTER: CatalogFilter = { category: null, state: null };

/** A race, or the title of the section that follows. */
export type CatalogItem = Race | string;

export function filterRaces(races: Race[], { category, state }: CatalogFilter): Race[] {
  return races.filter(
    (race) =>
      (state === null || race.state === state) &&
      (category === null || getRaceCategory(race) === category),
  );
}

export function sortByDate(races: readonly Race[]): Race[] {
  return [...races].sort((a, b) => Date.parse(a.date) - Date.parse(b.date));
}

function getMonthKey(race: Race | undefined): string | undefined {
  return race?.date.slice(0, 'yyyy-MM'.length);
}

/** `races` must be sorted by date. */
export function insertMonthTitles(races: Race[]): CatalogItem[] {
  return races.flatMap((race, index) =>
    getMonthKey(race) === getMonthKey(races[index - 1])
      ? [race]
      : [formatDate(race.date, 'month'), race],
  );
}
