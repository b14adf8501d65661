import type { ReactElement } from 'react';
import { QuickRunSetup } from '../components/run/setup/QuickRunSetup';
import { RaceSetup } from '../components/run/setup/RaceSetup';
import { ErrorState, Header, Screen, SkeletonRows } from '../components/ui';
import { useProfileRace, useProfileRaces } from '../hooks/data/useProfileRaces';
import type { RootScreenProps } from '../navigation/routes';

export function RaceSetupScreen({ route }: RootScreenProps<'RaceSetup'>): ReactElement {
  const raceId = route.params?.raceId;
  const profileRaces = useProfileRaces();
  const profileRace = useProfileRace(raceId);

  if (raceId === undefined) return <QuickRunSetup />;
  if (profileRace) return <RaceSetup key={raceId} profileRace={profileRace} />;
  return (
    <Screen header={<Header title="Race setup" />}>
      {profileRaces.isPending ? (
        <SkeletonRows rowCount={6} />
      ) : (
        <ErrorState title="This race isn’t on your profile" onRetry={profileRaces.refetch} />
      )}
    </Screen>
  );
}
