import { z } from 'zod';

import { listMonthTotals } from '../../api/sdk.gen';
import type { MonthTotal } from '../../api/types.gen';
import { zMonthTotal } from '../../api/zod.gen';
import type { Resource } from './resourceCache';
import { runListQuery } from './runs';

export const monthTotalsResource: Resource<MonthTotal[]> = {
  // Nested under the run list's key, so that invalidating the list also invalidates the totals.
  queryKey: [...runListQuery.queryKey, 'totals'],
  schema: z.array(zMonthTotal),
  fetchData(api) {
    const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
    return api.sendRequest((options) => listMonthTotals({ ...options, query: { timeZone } }));
  },
};
