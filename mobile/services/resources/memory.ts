import { z } from 'zod';

import { getMemory } from '../../api/sdk.gen';
import type { CoachMemory } from '../../api/types.gen';
import { zCoachMemory } from '../../api/zod.gen';
import type { Resource } from './resourceCache';

export const memoryResource: Resource<CoachMemory[]> = {
  queryKey: ['memory'],
  schema: z.array(zCoachMemory),
  fetchData: (api) => api.sendRequest(getMemory<true>),

  applyWrite(facts, write) {
    switch (write.kind) {
      case 'saveMemory':
        return write.facts;
      case 'deleteMemoryFact':
        return facts?.filter(({ key }) => key !== write.key);
      case 'resetMemory':
        return [];
      default:
        return facts;
    }
  },
};
