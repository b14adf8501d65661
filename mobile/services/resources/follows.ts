import { z } from 'zod';

import { getFollowedCourse, listFollows } from '../../api/sdk.gen';
import type { Course, LiveSnapshot } from '../../api/types.gen';
import { zLiveSnapshot } from '../../api/zod.gen';
import { packCourse, packedCourseSchema } from '../storage/packedCourse';
import type { Resource } from './resourceCache';

export const FOLLOWED_COURSE_QUERY_NAME = 'followedCourse';

export const followsResource: Resource<LiveSnapshot[]> = {
  queryKey: ['follows'],
  schema: z.array(zLiveSnapshot),
  fetchData: (api) => api.sendRequest(listFollows<true>),

  applyWrite(snapshots, write) {
    if (write.kind === 'unfollowRunner')
      return snapshots?.filter(({ code }) => code !== write.code);
    if (write.kind !== 'saveSpot') return snapshots;
    return snapshots?.map((snapshot) =>
      snapshot.code === write.code ? { ...snapshot, spotDistM: write.distM } : snapshot,
    );
  },
};

export function getFollowedCourseResource(code: string): Resource<Course> {
  return {
    queryKey: [FOLLOWED_COURSE_QUERY_NAME, code],
    schema: packedCourseSchema,
    fetchData: (api) =>
      api.sendRequest((options) => getFollowedCourse({ ...options, path: { code } })),
    toStored: packCourse,
  };
}
