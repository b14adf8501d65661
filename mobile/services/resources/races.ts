import { z } from 'zod';

import { getRace, listRaces } from '../../api/sdk.gen';
import type { Race, RaceDetail } from '../../api/types.gen';
import { zRaceDetail } from '../../api/zod.gen';
import { packCourse, packedCourseSchema } from '../storage/packedCourse';
import { packedRaceSchema, packRace } from '../storage/packedRace';
import type { Resource } from './resourceCache';

export const RACE_DETAIL_QUERY_NAME = 'raceDetail';

export const raceCatalogResource: Resource<Race[]> = {
  queryKey: ['races'],
  schema: z.array(packedRaceSchema),
  fetchData: (api) => api.sendRequest(listRaces<true>),
  toStored: (races) => races.map(packRace),
};

const storedRaceDetailSchema = zRaceDetail.extend({ course: packedCourseSchema });

export function getRaceDetailResource(raceId: string): Resource<RaceDetail> {
  return {
    queryKey: [RACE_DETAIL_QUERY_NAME, raceId],
    schema: storedRaceDetailSchema,
    fetchData: (api) => api.sendRequest((options) => getRace({ ...options, path: { raceId } })),
    toStored: (detail) =>
      detail.isPreview ? null : { ...detail, course: packCourse(detail.course) },
  };
}
