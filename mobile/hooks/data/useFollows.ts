import { useMutation, useQuery, type UseMutationResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { Course, LiveSnapshot } from '../../api/types.gen';
import { followsResource, getFollowedCourseResource } from '../../services/resources/follows';
import { useAccountServices } from '../useServices';
import { useOptimisticData, useResource, type DataResult } from './useResource';

export function useFollows(): DataResult<LiveSnapshot[]> {
  return useResource(followsResource);
}

/** One item of `useFollows`. A change to another runner causes no re-render. */
export function useFollow(code: string): LiveSnapshot | undefined {
  const { resourceCache } = useAccountServices();
  const { data } = useQuery({
    ...resourceCache.getQueryOptions(followsResource),
    select: (follows) => follows.filter((follow) => follow.code === code),
  });
  return useOptimisticData(followsResource, data)?.[0];
}

export function useFollowRunner(): UseMutationResult<void, Error, string> {
  return useMutation({ mutationFn: useAccountServices().live.spectator.followRunner });
}

/** Has no data for a Quick Run. */
export function useFollowedCourse({ code, race }: LiveSnapshot): DataResult<Course> {
  const resource = useMemo(() => getFollowedCourseResource(code), [code]);
  return useResource(resource, race !== null);
}
