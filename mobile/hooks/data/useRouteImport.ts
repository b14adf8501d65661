import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import {
  createRace,
  createRouteDraft,
  deleteRace,
  removeRaceRoute,
  saveRaceRoute,
} from '../../api/sdk.gen';
import type { CreateRouteDraftData, NewRace, RoutePreview } from '../../api/types.gen';
import type { PickedFile } from '../../platform/files';
import { useAccountServices } from '../useServices';
import { useRaceMutation, type RaceMutation } from './useRaceMutation';
import { useRefreshRaces } from './useRaces';

const UPLOAD_TIMEOUT_MS = 180_000;

export interface RouteUpload {
  file: PickedFile;
  query: NonNullable<CreateRouteDraftData['query']>;
}

export function usePreviewRoute(): UseMutationResult<RoutePreview, Error, RouteUpload> {
  const { api } = useAccountServices();
  return useMutation({
    mutationFn: ({ file, query }) =>
      api.sendRequest((options) => createRouteDraft({ ...options, query, body: file.content }), {
        timeoutMs: UPLOAD_TIMEOUT_MS,
      }),
  });
}

export function useSaveRaceRoute(raceId: string): RaceMutation<string> {
  return useRaceMutation(
    (draftId) => (options) => saveRaceRoute({ ...options, path: { raceId }, body: { draftId } }),
  );
}

export function useRemoveRaceRoute(raceId: string): RaceMutation<void> {
  return useRaceMutation(() => (options) => removeRaceRoute({ ...options, path: { raceId } }));
}

export function useCreateRace(): RaceMutation<NewRace> {
  return useRaceMutation((body) => (options) => createRace({ ...options, body }));
}

export function useDeleteRace(raceId: string): UseMutationResult<void, Error, void> {
  const { api } = useAccountServices();
  const refreshRaces = useRefreshRaces();
  return useMutation({
    mutationFn: () => api.sendRequest((options) => deleteRace({ ...options, path: { raceId } })),
    onSuccess: () => refreshRaces(),
  });
}
