import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { CatalogFilterBar } from '../components/race/catalog/CatalogFilterBar';
import {
  EMPTY_FILTER,
  filterRaces,
  insertMonthTitles,
  sortByDate,
} from '../components/race/catalog/catalogItems';
import { CatalogList } from '../components/race/catalog/CatalogList';
import {
  EmptyState,
  ErrorState,
  IconButton,
  OfflineBanner,
  Screen,
  ScreenTitle,
  SearchField,
  SkeletonRows,
} from '../components/ui';
import { useRaceCatalog } from '../hooks/data/useRaces';
import { formatCount } from '../lib/format';
import { createRaceSearch, MAX_QUERY_LENGTH } from '../lib/raceSearch';
import type { TabScreenProps } from '../navigation/routes';

export function RaceCatalogScreen({ navigation }: TabScreenProps<'RaceCatalog'>): ReactElement {
  const catalog = useRaceCatalog();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const deferredQuery = useDeferredValue(query.trim());

  const races = useMemo(() => sortByDate(catalog.data ?? []), [catalog.data]);
  const searchRaces = useMemo(() => createRaceSearch(races), [races]);
  const items = useMemo(() => {
    if (deferredQuery === '') return insertMonthTitles(filterRaces(races, filter));
    const matches = filterRaces(searchRaces(deferredQuery), filter);
    return matches.length > 0 ? [formatCount(matches.length, 'race'), ...matches] : [];
  }, [deferredQuery, filter, races, searchRaces]);

  const openRouteImport = (): void => navigation.navigate('RouteImport');

  function clearFilters(): void {
    setQuery('');
    setFilter(EMPTY_FILTER);
  }

  return (
    <Screen isScrollable={catalog.isError}>
      <ScreenTitle
        title="Races"
        trailing={
          <IconButton icon="add" label="Add a race from a route file" onPress={openRouteImport} />
        }
      />
      {catalog.data && <OfflineBanner />}
      <SearchField
        label="Search by race or city"
        value={query}
        maxLength={MAX_QUERY_LENGTH}
        onChangeText={setQuery}
      />
      <CatalogFilterBar races={races} filter={filter} onChange={setFilter} />
      {catalog.isPending && <SkeletonRows rowCount={7} />}
      {catalog.isError && <ErrorState title="Couldn’t load races" onRetry={catalog.refetch} />}
      {catalog.data && (
        <CatalogList
          // Each search gets its own list. FlashList mutates its layouts while it renders, so a
          // deferred render that React discards would corrupt the list that is on screen.
          key={JSON.stringify([deferredQuery, filter])}
          items={items}
          onRefresh={catalog.refetch}
          onImport={openRouteImport}
          emptyState={
            <EmptyState
              icon="search"
              title="No races match"
              message="Try another name or city, or add your race from the organizer’s route file."
              action={{ label: 'Import a route', icon: 'add', onPress: openRouteImport }}
              secondaryAction={{ label: 'Show all races', onPress: clearFilters }}
            />
          }
        />
      )}
    </Screen>
  );
}
