import { confirmAidStations, resetAidStations } from '../../api/sdk.gen';
import type { AidStation } from '../../api/types.gen';
import { useRaceMutation, type RaceMutation } from './useRaceMutation';

export function useConfirmAidStations(raceId: string): RaceMutation<AidStation[]> {
  return useRaceMutation(
    (stations) => (options) =>
      confirmAidStations({ ...options, path: { raceId }, body: { stations } }),
  );
}

export function useResetAidStations(raceId: string): RaceMutation<void> {
  return useRaceMutation(() => (options) => resetAidStations({ ...options, path: { raceId } }));
}
