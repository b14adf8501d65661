import { z } from 'zod';
import { defineRoute } from '../../http/route.js';
import { backfillHeartRate } from './heart-rate.js';
import { getRunDetail, listMonthTotals, listRuns } from './history.js';
import { streamOwnSamples, storeSamples } from './samples.js';
import {
  heartRateBackfillSchema,
  monthTotalQuerySchema,
  monthTotalSchema,
  runDetailSchema,
  runPageQuerySchema,
  runPageSchema,
  runParamsSchema,
  runRenameSchema,
  runSchema,
  runUploadSchema,
  sampleBatchSchema,
  trackSampleSchema,
} from './schemas.js';
import { deleteRun, renameRun, saveRun } from './service.js';

const MAX_RUN_BODY_BYTES = 2 * 1024 * 1024;
const MAX_BATCH_BODY_BYTES = 512 * 1024;

// A phone that was offline for a whole marathon uploads hundreds of batches at once.
const SAMPLE_UPLOAD_LIMIT = { name: 'sample batches', maxCount: 1200, windowSec: 60 };
const WHOLE_TRACK_LIMIT = { name: 'whole-track requests', maxCount: 60, windowSec: 60 };

export const runRoutes = [
  defineRoute({
    method: 'post',
    path: '/runs',
    operationId: 'saveRun',
    summary: "Create or update a run by the phone's id",
    access: 'owner',
    maxBodyBytes: MAX_RUN_BODY_BYTES,
    body: runUploadSchema,
    response: runSchema,
    handler: ({ userId, body }, dependencies) => saveRun(dependencies, userId, body),
  }),
  defineRoute({
    method: 'get',
    path: '/runs',
    operationId: 'listRuns',
    summary: 'Read a page of finished and abandoned runs, newest first',
    access: 'user',
    query: runPageQuerySchema,
    response: runPageSchema,
    handler: ({ userId, query }, { db }) => listRuns(db, userId, query),
  }),
  defineRoute({
    method: 'get',
    path: '/runs/totals',
    operationId: 'listMonthTotals',
    summary: 'Total the history by month, newest first',
    access: 'user',
    query: monthTotalQuerySchema,
    response: z.array(monthTotalSchema),
    handler: ({ userId, query }, { db }) => listMonthTotals(db, userId, query.timeZone),
  }),
  defineRoute({
    method: 'get',
    path: '/runs/:id',
    operationId: 'getRun',
    summary: 'Read a run with its summary, callouts and badges',
    access: 'owner',
    params: runParamsSchema,
    response: runDetailSchema,
    handler: ({ userId, params }, { db }) => getRunDetail(db, userId, params.id),
  }),
  defineRoute({
    method: 'patch',
    path: '/runs/:id',
    operationId: 'renameRun',
    summary: 'Rename a run',
    access: 'owner',
    params: runParamsSchema,
    body: runRenameSchema,
    response: runSchema,
    handler: ({ userId, params, body }, dependencies) =>
      renameRun(dependencies, userId, params.id, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/runs/:id',
    operationId: 'deleteRun',
    summary: 'Delete a run with its samples, messages and badges',
    access: 'owner',
    params: runParamsSchema,
    handler: ({ userId, params }, dependencies) => deleteRun(dependencies, userId, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/runs/:id/samples',
    operationId: 'uploadSamples',
    summary: 'Store a batch of samples',
    access: 'owner',
    rateLimit: SAMPLE_UPLOAD_LIMIT,
    maxBodyBytes: MAX_BATCH_BODY_BYTES,
    params: runParamsSchema,
    body: sampleBatchSchema,
    handler: ({ userId, params, body }, dependencies) =>
      storeSamples(dependencies, userId, params.id, body.samples),
  }),
  defineRoute({
    method: 'get',
    path: '/runs/:id/samples',
    operationId: 'listSamples',
    summary: "Read all of a run's samples in time order",
    access: 'owner',
    rateLimit: WHOLE_TRACK_LIMIT,
    params: runParamsSchema,
    response: z.array(trackSampleSchema),
    handler: ({ userId, params }, { db }) => streamOwnSamples(db, userId, params.id),
  }),
  defineRoute({
    method: 'put',
    path: '/runs/:id/heart-rate',
    operationId: 'backfillHeartRate',
    summary: "Add a watch's late readings to the samples and the summary",
    access: 'owner',
    rateLimit: WHOLE_TRACK_LIMIT,
    maxBodyBytes: MAX_RUN_BODY_BYTES,
    params: runParamsSchema,
    body: heartRateBackfillSchema,
    response: runDetailSchema,
    handler: ({ userId, params, body }, { db }) =>
      backfillHeartRate(db, userId, params.id, body.readings),
  }),
];
