import { and, count, desc, eq, inArray, sql, sum, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Database } from '../../db/client.js';
import { getErrorCode } from '../../db/errors.js';
import { badges, runDetails, runs } from '../../db/schema/runs.js';
import { HttpError, NotFoundError } from '../../http/errors.js';
import { dateTimeSchema, uuidSchema } from '../../http/fields.js';
import { parseInput } from '../../http/validation.js';
import { splitIntoChunks } from '../../split-into-chunks.js';
import type { BadgeCode } from '../badges/schemas.js';
import { assertNotDeleted, toRun } from './rows.js';
import type { MonthTotal, RunDetail, RunPage, RunPageQuery } from './schemas.js';

const DETAIL_CHUNK_SIZE = 10;
const CURSOR_SEPARATOR = '_';
const INVALID_PARAMETER_VALUE = '22023';

const cursorSchema = z.object({ cursor: z.tuple([dateTimeSchema, uuidSchema]) });

function isInHistory(userId: string): SQL | undefined {
  return and(eq(runs.userId, userId), inArray(runs.state, ['finished', 'abandoned']));
}

function isBeforeCursor(cursorText: string): SQL {
  const { cursor } = parseInput(
    cursorSchema,
    { cursor: cursorText.split(CURSOR_SEPARATOR) },
    'query',
  );
  const [startedAt, id] = cursor;
  return sql`(${runs.startedAt}, ${runs.id}) < (${new Date(startedAt)}, ${id})`;
}

export async function listRuns(
  db: Database,
  userId: string,
  { cursor, limit }: RunPageQuery,
): Promise<RunPage> {
  const rows = await db
    .select()
    .from(runs)
    .where(and(isInHistory(userId), cursor ? isBeforeCursor(cursor) : undefined))
    .orderBy(desc(runs.startedAt), desc(runs.id))
    .limit(limit + 1);

  const page = rows.slice(0, limit).map(toRun);
  const last = rows.length > limit ? page.at(-1) : undefined;
  return { runs: page, nextCursor: last ? `${last.startedAt}${CURSOR_SEPARATOR}${last.id}` : null };
}

export async function listMonthTotals(
  db: Database,
  userId: string,
  timeZone: string,
): Promise<MonthTotal[]> {
  const month = sql<string>`to_char(${runs.startedAt} at time zone ${timeZone}, 'YYYY-MM')`.as(
    'month',
  );
  try {
    return await db
      .select({
        month,
        runCount: count(),
        distanceM: sum(runs.distanceM).mapWith(Number),
        movingTimeSec: sum(runs.movingTimeSec).mapWith(Number),
      })
      .from(runs)
      .where(isInHistory(userId))
      .groupBy(month)
      .orderBy(desc(month));
  } catch (error) {
    if (getErrorCode(error) !== INVALID_PARAMETER_VALUE) throw error;
    throw new HttpError(400, 'invalid_request', `timeZone: "${timeZone}" is not an IANA time zone`);
  }
}

async function listRunDetails(
  db: Database,
  userId: string,
  runIds: string[],
): Promise<RunDetail[]> {
  const codes = db
    .select({ code: badges.code })
    .from(badges)
    .where(eq(badges.runId, runs.id))
    .orderBy(badges.code);
  const rows = await db
    .select({
      run: runs,
      summary: runDetails.summary,
      callouts: runDetails.callouts,
      badgeCodes: sql<BadgeCode[]>`array${codes}`,
    })
    .from(runs)
    .leftJoin(runDetails, eq(runDetails.runId, runs.id))
    .where(and(eq(runs.userId, userId), inArray(runs.id, runIds)))
    .orderBy(runs.startedAt);
  return rows.map(({ run, callouts, ...details }) => ({
    ...toRun(run),
    ...details,
    callouts: callouts ?? [],
  }));
}

export async function getRunDetail(
  db: Database,
  userId: string,
  runId: string,
): Promise<RunDetail> {
  const [detail] = await listRunDetails(db, userId, [runId]);
  if (detail) return detail;
  await assertNotDeleted(db, userId, runId);
  throw new NotFoundError('Run');
}

/** Yields every run of the user, oldest first, in chunks of DETAIL_CHUNK_SIZE. */
export async function* iterateRunDetails(
  db: Database,
  userId: string,
): AsyncGenerator<RunDetail[]> {
  const rows = await db
    .select({ id: runs.id })
    .from(runs)
    .where(eq(runs.userId, userId))
    .orderBy(runs.startedAt);
  const runIds = rows.map((row) => row.id);
  for (const chunk of splitIntoChunks(runIds, DETAIL_CHUNK_SIZE)) {
    yield await listRunDetails(db, userId, chunk);
  }
}
