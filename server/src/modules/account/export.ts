import { Readable } from 'node:stream';
import { eq, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Database } from '../../db/client.js';
import { shares, spectatorMessages, type MessageRow } from '../../db/schema/live.js';
import { raceRoutes } from '../../db/schema/races.js';
import type { Dependencies } from '../../dependencies.js';
import { dateTimeSchema } from '../../http/fields.js';
import { generateJsonArray } from '../../http/json-array.js';
import { badgeSchema } from '../badges/schemas.js';
import { listBadges } from '../badges/service.js';
import { courseSchema, type Course } from '../courses/schemas.js';
import { listBlockedSupporters } from '../live/blocks.js';
import { toSpectatorMessage } from '../live/inbox.js';
import { toSentMessage } from '../live/messages.js';
import {
  sentMessageSchema,
  shareSchema,
  spectatorMessageSchema,
  supporterSchema,
} from '../live/schemas.js';
import { listShares } from '../live/shares.js';
import { factListSchema } from '../memory/schemas.js';
import { listFacts } from '../memory/service.js';
import { listProfileRaces } from '../races/profile-races.js';
import { profileRaceSchema } from '../races/schemas.js';
import { getCourse } from '../races/service.js';
import { iterateRunDetails } from '../runs/history.js';
import { runDetailSchema } from '../runs/schemas.js';
import { userSchema } from './schemas.js';
import { getUser } from './users.js';

/** Omits share codes, which would give live access to whoever receives the file. */
export const accountExportSchema = z
  .object({
    exportedAt: dateTimeSchema,
    user: userSchema,
    runs: z.array(runDetailSchema.omit({ shareCode: true })),
    badges: z.array(badgeSchema),
    memory: factListSchema,
    profileRaces: z.array(profileRaceSchema),
    importedCourses: z.array(courseSchema),
    shares: z.array(shareSchema.omit({ code: true, url: true })),
    sentMessages: z.array(sentMessageSchema),
    receivedMessages: z.array(spectatorMessageSchema),
    blockedSupporters: z.array(supporterSchema),
  })
  .meta({ id: 'AccountExport' });

const exportHeadSchema = accountExportSchema.omit({ runs: true });

type ExportHead = z.infer<typeof exportHeadSchema>;

async function listImportedCourses(db: Database, userId: string): Promise<Course[]> {
  const routes = await db
    .select({ raceId: raceRoutes.raceId })
    .from(raceRoutes)
    .where(eq(raceRoutes.ownerId, userId));
  const courses: Course[] = [];
  for (const { raceId } of routes) courses.push(await getCourse(db, userId, raceId));
  return courses;
}

async function listMessages(db: Database, filter: SQL): Promise<MessageRow[]> {
  const rows = await db
    .select({ message: spectatorMessages })
    .from(spectatorMessages)
    .innerJoin(shares, eq(shares.id, spectatorMessages.shareId))
    .where(filter)
    .orderBy(spectatorMessages.createdAt);
  return rows.map((row) => row.message);
}

async function readExportHead(
  dependencies: Dependencies,
  userId: string,
  baseUrl: string,
): Promise<ExportHead> {
  const { db, clock } = dependencies;
  const sentRows = await listMessages(db, eq(spectatorMessages.senderId, userId));
  const receivedRows = await listMessages(db, eq(shares.userId, userId));
  return {
    exportedAt: clock.now().toISOString(),
    user: await getUser(db, userId),
    badges: await listBadges(db, userId),
    memory: await listFacts(db, userId),
    profileRaces: await listProfileRaces(db, userId),
    importedCourses: await listImportedCourses(db, userId),
    shares: await listShares(dependencies, userId, baseUrl),
    sentMessages: sentRows.map(toSentMessage),
    receivedMessages: receivedRows.map(toSpectatorMessage),
    blockedSupporters: await listBlockedSupporters(db, userId),
  };
}

async function* iterateExportedRuns(db: Database, userId: string): AsyncGenerator<unknown[]> {
  for await (const runs of iterateRunDetails(db, userId)) {
    yield accountExportSchema.shape.runs.parse(runs);
  }
}

async function* generateExportJson(db: Database, head: ExportHead): AsyncGenerator<string> {
  const openHeadJson = JSON.stringify(exportHeadSchema.parse(head)).slice(0, -'}'.length);
  yield `${openHeadJson},"runs":`;
  yield* generateJsonArray(iterateExportedRuns(db, head.user.id));
  yield '}';
}

/** Streams the JSON, because years of runs would block the process if serialized at once. */
export async function exportAccount(
  dependencies: Dependencies,
  userId: string,
  baseUrl: string,
): Promise<Readable> {
  const head = await readExportHead(dependencies, userId, baseUrl);
  return Readable.from(generateExportJson(dependencies.db, head));
}
