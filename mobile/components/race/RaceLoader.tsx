import type { ReactElement } from 'react';
import type { RaceDetail } from '../../api/types.gen';
import { useRaceDetail } from '../../hooks/data/useRaces';
import { ErrorState, Header, Screen, SkeletonRows } from '../ui';

interface RaceLoaderProps {
  raceId: string;
  children: (detail: RaceDetail) => ReactElement;
}

/** Shows a loading or error screen until the race is available. */
export function RaceLoader({ raceId, children }: RaceLoaderProps): ReactElement {
  const { data, isError, refetch } = useRaceDetail(raceId);
  if (data) return children(data);
  return (
    <Screen header={<Header />}>
      {isError ? (
        <ErrorState title="Couldn’t load this race" onRetry={refetch} />
      ) : (
        <SkeletonRows rowCount={5} />
      )}
    </Screen>
  );
}
