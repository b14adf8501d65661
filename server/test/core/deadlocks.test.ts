import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { toHttpError } from '../../src/middleware/error-handler.js';
import { sendMessage } from '../../src/modules/live/messages.js';
import { poll } from '../live/support.js';
import { startTestServer, type TestUser } from '../support/server.js';

const server = await startTestServer();

async function sendCheer(sender: TestUser, runner: TestUser) {
  const { body } = await runner.api.put('/shares').send({ raceId: null, isSharing: true });
  await sendMessage(server.dependencies, sender.id, {
    id: randomUUID(),
    code: body.code,
    text: 'Go!',
  });
}

function countWaitingQueries() {
  const isWaiting = sql`datname = current_database() and wait_event_type = 'Lock'`;
  return server.db.$count(sql`pg_stat_activity`, isWaiting);
}

/** Holds every cascade at `coach_memories`, after it has deleted the user's sent messages. */
function startDeletionsTogether(users: TestUser[]) {
  return server.db.transaction(async (transaction) => {
    await transaction.execute(sql`lock table coach_memories`);
    const statuses = users.map(async (user) => (await user.api.delete('/account')).status);
    await poll(countWaitingQueries).toBe(users.length);
    return statuses;
  });
}

function raiseError(condition: string) {
  return sql.raw(`do $$ begin raise ${condition}; end $$`);
}

describe('a deadlock', () => {
  it('does not fail two runners who cheered each other and delete their accounts at once', async () => {
    const [first, second] = [await server.signUp(), await server.signUp()];
    await sendCheer(first, second);
    await sendCheer(second, first);
    const statuses = await startDeletionsTogether([first, second]);
    expect(await Promise.all(statuses)).toEqual([204, 204]);
  });

  it('is reported as 503 when every attempt fails, so that the phone retries', async () => {
    const error = await server.db
      .transaction((transaction) => transaction.execute(raiseError('deadlock_detected')))
      .catch(toHttpError);
    expect(error).toMatchObject({ status: 503 });
  });

  it('is the only error that repeats a transaction', async () => {
    let attemptCount = 0;
    const result = server.db.transaction((transaction) => {
      attemptCount += 1;
      return transaction.execute(raiseError('unique_violation'));
    });
    await expect(result).rejects.toThrow();
    expect(attemptCount).toBe(1);
  });
});
