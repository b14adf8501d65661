import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { RaceDetail } from '../../api/types.gen';
import type { Operation } from '../../services/api/apiClient';
import { useAccountServices } from '../useServices';
import { useRefreshRaces } from './useRaces';

export type RaceMutation<Variables> = UseMutationResult<RaceDetail, Error, Variables>;

/** A change that the server builds a new course from, so it needs a connection. */
export function useRaceMutation<Variables = void>(
  createOperation: (variables: Variables) => Operation<RaceDetail>,
): RaceMutation<Variables> {
  const { api } = useAccountServices();
  const refreshRaces = useRefreshRaces();
  return useMutation({
    mutationFn: (variables) => api.sendRequest(createOperation(variables)),
    onSuccess: (detail) => refreshRaces(detail),
  });
}
