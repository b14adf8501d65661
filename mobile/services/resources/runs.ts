import type { InfiniteData } from '@tanstack/react-query';
import { z } from 'zod';

import { getRun } from '../../api/sdk.gen';
import type { Run, RunDetail, RunPage, RunUpload } from '../../api/types.gen';
import { zRunDetail, zRunPage } from '../../api/zod.gen';
import { hasEnded } from '../run/runState';
import type { Write } from '../sync/writes';
import type { CachedQuery, Resource } from './resourceCache';

export const RUN_DETAIL_QUERY_NAME = 'runDetail';
const STORED_PAGE_COUNT = 3;

export type RunPages = InfiniteData<RunPage, string | null>;

const EMPTY_PAGES: RunPages = { pages: [{ runs: [], nextCursor: null }], pageParams: [null] };

function toRun({ summary, callouts, badgeCodes, ...fields }: RunUpload, userId: string): Run {
  return { ...fields, userId, shareCode: null };
}

/** Applies a rename or a delete. */
function editRun<T extends Run>(run: T, write: Write): T | undefined {
  if (write.kind === 'deleteRun' && write.runId === run.id) return undefined;
  if (write.kind !== 'renameRun' || write.runId !== run.id) return run;
  return { ...run, title: write.title, updatedAt: write.updatedAt };
}

function mapPages(data: RunPages, mapRuns: (runs: Run[], pageIndex: number) => Run[]): RunPages {
  const pages = data.pages.map((page, index) => ({ ...page, runs: mapRuns(page.runs, index) }));
  return { ...data, pages };
}

export function keepNewestPages({ pages, pageParams }: RunPages): RunPages {
  return {
    pages: pages.slice(0, STORED_PAGE_COUNT),
    pageParams: pageParams.slice(0, STORED_PAGE_COUNT),
  };
}

export const runListQuery: CachedQuery<RunPages> = {
  queryKey: ['runs'],
  schema: z.object({ pages: z.array(zRunPage), pageParams: z.array(z.string().nullable()) }),

  toStored: keepNewestPages,

  applyWrite(data, write, userId) {
    if (write.kind === 'saveRun' && hasEnded(write.run.state)) {
      return mapPages(data ?? EMPTY_PAGES, (runs, pageIndex) => [
        ...(pageIndex === 0 ? [toRun(write.run, userId)] : []),
        ...runs.filter(({ id }) => id !== write.runId),
      ]);
    }
    if (!data || (write.kind !== 'renameRun' && write.kind !== 'deleteRun')) return data;
    return mapPages(data, (runs) => runs.flatMap((run) => editRun(run, write) ?? []));
  },
};

/** The runs of all pages, newest first. */
export function flattenRunPages({ pages }: RunPages): Run[] {
  const runsById = new Map(pages.flatMap(({ runs }) => runs).map((run) => [run.id, run]));
  return [...runsById.values()].sort((a, b) => Date.parse(b.startedAt) - Date.parse(a.startedAt));
}

export function getRunDetailResource(runId: string): Resource<RunDetail> {
  return {
    queryKey: [RUN_DETAIL_QUERY_NAME, runId],
    schema: zRunDetail,
    fetchData: (api) => api.sendRequest((options) => getRun({ ...options, path: { id: runId } })),

    applyWrite(detail, write, userId) {
      if (write.kind !== 'saveRun' || write.runId !== runId)
        return detail && editRun(detail, write);
      const { summary = null, callouts = [], badgeCodes = [] } = write.run;
      return { ...toRun(write.run, userId), summary, callouts, badgeCodes };
    },
  };
}
