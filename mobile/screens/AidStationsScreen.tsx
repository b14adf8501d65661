import type { ReactElement } from 'react';
import { AidStationsForm } from '../components/race/aid/AidStationsForm';
import { RaceLoader } from '../components/race/RaceLoader';
import type { RootScreenProps } from '../navigation/routes';

export function AidStationsScreen({ route }: RootScreenProps<'AidStations'>): ReactElement {
  return (
    <RaceLoader raceId={route.params.raceId}>
      {(detail) => <AidStationsForm {...detail} />}
    </RaceLoader>
  );
}
