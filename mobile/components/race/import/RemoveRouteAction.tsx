import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { RaceDetail } from '../../../api/types.gen';
import { useDeleteRace, useRemoveRaceRoute } from '../../../hooks/data/useRouteImport';
import type { RootNavigation } from '../../../navigation/routes';
import { DestructiveAction } from '../../app/DestructiveAction';
import { showToast } from '../../ui';

/** A private race is nothing but its route, so removing that deletes the race. */
export function RemoveRouteAction({ detail }: { detail: RaceDetail }): ReactElement | null {
  const { race, hasOwnRoute } = detail;
  const navigation = useNavigation<RootNavigation>();
  const raceDeletion = useDeleteRace(race.id);
  const routeRemoval = useRemoveRaceRoute(race.id);

  function deleteRace(): void {
    raceDeletion.mutate(undefined, {
      onSuccess() {
        showToast('Race deleted', 'info');
        navigation.popToTop();
      },
    });
  }

  function removeRoute(): void {
    routeRemoval.mutate(undefined, {
      onSuccess() {
        showToast('Route removed', 'info');
        navigation.goBack();
      },
    });
  }

  if (race.origin === 'private') {
    return (
      <DestructiveAction
        label="Delete this race"
        title="Delete this race?"
        message={`${race.name} and its route will be deleted. Your runs stay in History.`}
        confirmLabel="Delete race"
        request={raceDeletion}
        onConfirm={deleteRace}
      />
    );
  }
  if (!hasOwnRoute && !routeRemoval.isPending) return null;
  return (
    <DestructiveAction
      label="Remove my route"
      title="Remove your route?"
      message={`${race.name} will use the catalog’s course again.`}
      confirmLabel="Remove route"
      request={routeRemoval}
      onConfirm={removeRoute}
    />
  );
}
