import { sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { races } from '../../src/db/schema/races.js';
import { loadCatalog } from '../../src/modules/catalog/entries.js';
import { syncCatalog } from '../../src/modules/catalog/sync.js';
import { startTestServer } from '../support/server.js';

const NOW = new Date('2027-01-10T12:00:00Z');

const { db, signUp } = await startTestServer();
const user = await signUp();

async function fetchBoston() {
  return (await user.api.get('/races/boston-marathon').expect(200)).body;
}

describe('syncCatalog', () => {
  it('stores each entry once when two processes start together', async () => {
    await Promise.all([syncCatalog(db, NOW), syncCatalog(db, NOW)]);
    const { body } = await user.api.get('/races').expect(200);
    expect(body).toHaveLength((await loadCatalog()).length);
  });

  it('rewrites no row when nothing changed', async () => {
    const readRowVersions = () =>
      db
        .select({ version: sql`xmin` })
        .from(races)
        .orderBy(races.id);
    await syncCatalog(db, NOW);
    const versions = await readRowVersions();
    await syncCatalog(db, NOW);
    expect(await readRowVersions()).toEqual(versions);
  });

  it('serves a course from the entry alone', async () => {
    await syncCatalog(db, NOW);
    const { course } = await fetchBoston();
    expect(course.geometry).toBe('outline');
    expect(course.hills).toContainEqual(
      expect.objectContaining({ name: 'Heartbreak Hill', isHardest: true }),
    );
  });

  it('moves a past race to its expected date', async () => {
    await syncCatalog(db, new Date('2035-01-01T00:00:00Z'));
    expect((await fetchBoston()).race).toMatchObject({
      date: '2035-04-16',
      isDateExpected: true,
      startsAt: '2035-04-16T14:00:00.000Z',
      timeZone: 'America/New_York',
    });
  });
});
