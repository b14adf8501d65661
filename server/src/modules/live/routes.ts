import { z } from 'zod';
import { defineRoute } from '../../http/route.js';
import { courseSchema } from '../courses/schemas.js';
import { runParamsSchema } from '../runs/schemas.js';
import { blockSupporter, listBlockedSupporters, unblockSupporter } from './blocks.js';
import { followRunner, getFollowedCourse, saveSupporterSpot, unfollowRunner } from './follows.js';
import { getRaceInbox, listRunMessages, saveReceipt } from './inbox.js';
import {
  codeParamsSchema,
  inboxParamsSchema,
  liveSnapshotSchema,
  messageReceiptSchema,
  raceInboxSchema,
  shareRevocationSchema,
  shareSchema,
  shareUpdateSchema,
  spectatorMessageSchema,
  spotUpdateSchema,
  supporterParamsSchema,
  supporterSchema,
} from './schemas.js';
import { renderSharePage } from './share-page.js';
import { listShares, revokeShareCode, saveShare } from './shares.js';
import { listFollows } from './snapshots.js';

const shareRoutes = [
  defineRoute({
    method: 'get',
    path: '/shares',
    operationId: 'listShares',
    summary: "List the runner's shares",
    access: 'user',
    response: z.array(shareSchema),
    handler: ({ userId, baseUrl }, dependencies) => listShares(dependencies, userId, baseUrl),
  }),
  defineRoute({
    method: 'put',
    path: '/shares',
    operationId: 'saveShare',
    summary: 'Turn sharing on or off for a race or for Quick Runs',
    access: 'user',
    body: shareUpdateSchema,
    response: shareSchema,
    handler: ({ userId, body, baseUrl }, dependencies) =>
      saveShare(dependencies, userId, body, baseUrl),
  }),
  defineRoute({
    method: 'post',
    path: '/shares/revoke',
    operationId: 'revokeShareCode',
    summary: 'Replace a share code and remove its viewers',
    access: 'user',
    body: shareRevocationSchema,
    response: shareSchema,
    handler: ({ userId, body, baseUrl }, dependencies) =>
      revokeShareCode(dependencies, userId, body, baseUrl),
  }),
  defineRoute({
    method: 'get',
    path: '/live/:code',
    operationId: 'getSharePage',
    summary: 'Show the page behind a share link',
    access: 'public',
    params: z.object({ code: z.string() }),
    response: 'html',
    handler: ({ params }) => renderSharePage(params.code),
  }),
];

const followRoutes = [
  defineRoute({
    method: 'get',
    path: '/follows',
    operationId: 'listFollows',
    summary: 'List the followed runners',
    access: 'user',
    response: z.array(liveSnapshotSchema),
    handler: ({ userId }, dependencies) => listFollows(dependencies, userId),
  }),
  defineRoute({
    method: 'put',
    path: '/follows/:code',
    operationId: 'followRunner',
    summary: 'Follow a runner by share code',
    access: 'user',
    params: codeParamsSchema,
    response: liveSnapshotSchema,
    handler: async ({ userId, params }, dependencies) =>
      (await followRunner(dependencies, userId, params.code)).snapshot,
  }),
  defineRoute({
    method: 'delete',
    path: '/follows/:code',
    operationId: 'unfollowRunner',
    summary: 'Stop following a runner',
    access: 'user',
    params: codeParamsSchema,
    handler: ({ userId, params }, dependencies) =>
      unfollowRunner(dependencies, userId, params.code),
  }),
  defineRoute({
    method: 'get',
    path: '/follows/:code/course',
    operationId: 'getFollowedCourse',
    summary: "Get a followed runner's course",
    access: 'user',
    params: codeParamsSchema,
    response: courseSchema,
    handler: ({ userId, params }, dependencies) =>
      getFollowedCourse(dependencies, userId, params.code),
  }),
  defineRoute({
    method: 'put',
    path: '/follows/:code/spot',
    operationId: 'saveSupporterSpot',
    summary: 'Set or remove the point of the course at which the supporter waits',
    access: 'user',
    params: codeParamsSchema,
    body: spotUpdateSchema,
    response: liveSnapshotSchema,
    handler: ({ userId, params, body }, dependencies) =>
      saveSupporterSpot(dependencies, userId, params.code, body.distM),
  }),
];

const messageRoutes = [
  defineRoute({
    method: 'get',
    path: '/races/:raceId/inbox',
    operationId: 'getRaceInbox',
    summary: 'Get the pinned messages and supporter spots for a race',
    access: 'user',
    params: inboxParamsSchema,
    response: raceInboxSchema,
    handler: ({ userId, params }, { db }) => getRaceInbox(db, userId, params.raceId),
  }),
  defineRoute({
    method: 'get',
    path: '/runs/:id/messages',
    operationId: 'listRunMessages',
    summary: "List a run's messages and reactions",
    access: 'owner',
    params: runParamsSchema,
    response: z.array(spectatorMessageSchema),
    handler: ({ userId, params }, { db }) => listRunMessages(db, userId, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/messages/receipts',
    operationId: 'saveMessageReceipt',
    summary: 'Mark messages as delivered or spoken',
    access: 'user',
    body: messageReceiptSchema,
    handler: ({ userId, body }, dependencies) => saveReceipt(dependencies, userId, body),
  }),
];

const blockRoutes = [
  defineRoute({
    method: 'get',
    path: '/blocks',
    operationId: 'listBlockedSupporters',
    summary: 'List the blocked supporters',
    access: 'user',
    response: z.array(supporterSchema),
    handler: ({ userId }, { db }) => listBlockedSupporters(db, userId),
  }),
  defineRoute({
    method: 'put',
    path: '/blocks/:supporterId',
    operationId: 'blockSupporter',
    summary: 'Block a follower or a sender',
    access: 'user',
    params: supporterParamsSchema,
    handler: ({ userId, params }, dependencies) =>
      blockSupporter(dependencies, userId, params.supporterId),
  }),
  defineRoute({
    method: 'delete',
    path: '/blocks/:supporterId',
    operationId: 'unblockSupporter',
    summary: 'Unblock a supporter',
    access: 'user',
    params: supporterParamsSchema,
    handler: ({ userId, params }, dependencies) =>
      unblockSupporter(dependencies, userId, params.supporterId),
  }),
];

export const liveRoutes = [...shareRoutes, ...followRoutes, ...messageRoutes, ...blockRoutes];
