import { and, eq } from 'drizzle-orm';
import type { Database } from '../../db/client.js';
import { courseCorrections, type CorrectionRow } from '../../db/schema/course-accuracy.js';
import { races } from '../../db/schema/races.js';
import { formatLength } from '../courses/distances.js';
import { getDistanceM, getPositionAt } from '../courses/polyline.js';
import type { Route } from '../courses/route.js';
import { correctSharedRoute, getSharedRoute } from '../races/public-races.js';
import { editRoute } from './route-edits.js';

async function requireRoute(db: Database, raceId: string): Promise<Route> {
  const route = await getSharedRoute(db, raceId);
  if (!route) throw new Error(`Race ${raceId} has no imported route`);
  return route;
}

export function listPendingCorrections(db: Database): Promise<CorrectionRow[]> {
  return db
    .select()
    .from(courseCorrections)
    .where(eq(courseCorrections.status, 'pending'))
    .orderBy(courseCorrections.raceId, courseCorrections.raceDate, courseCorrections.startDistM);
}

function describeFinding(
  { kind, startDistM, endDistM, points }: CorrectionRow,
  route: Route,
): string {
  if (kind === 'aid_station')
    return `walked at ${formatLength(startDistM)}, where no station is listed`;
  const offsetsM = points.map((point) =>
    getDistanceM(point, getPositionAt(route.points, point.distM)),
  );
  const maxOffsetM = Math.round(Math.max(...offsetsM));
  return `ran up to ${maxOffsetM} m off the route for ${endDistM - startDistM} m from ${formatLength(startDistM)}`;
}

export async function describeCorrection(db: Database, correction: CorrectionRow): Promise<string> {
  const { id, raceId, raceDate, runCount, observedCount, startDistM } = correction;
  const route = await requireRoute(db, raceId);
  const { lat, lon } = getPositionAt(route.points, startDistM);
  const finding = `${runCount} of ${observedCount} runners ${describeFinding(correction, route)}`;
  return [id, raceId, raceDate, `${lat},${lon}`, finding].join('  ');
}

async function closeCorrection(
  db: Database,
  id: number,
  status: 'applied' | 'rejected',
): Promise<CorrectionRow> {
  const [correction] = await db
    .update(courseCorrections)
    .set({ status })
    .where(and(eq(courseCorrections.id, id), eq(courseCorrections.status, 'pending')))
    .returning();
  if (!correction) throw new Error(`No pending correction has id ${id}`);
  return correction;
}

export async function rejectCorrection(db: Database, id: number): Promise<void> {
  await closeCorrection(db, id, 'rejected');
}

/** Publishes a new version of the race's course. */
export async function applyCorrection(db: Database, id: number): Promise<void> {
  await db.transaction(async (transaction) => {
    const correction = await closeCorrection(transaction, id, 'applied');
    // The lock keeps two operators from overwriting each other's edit of one route.
    await transaction
      .select({ id: races.id })
      .from(races)
      .where(eq(races.id, correction.raceId))
      .for('no key update');
    const route = await requireRoute(transaction, correction.raceId);
    await correctSharedRoute(transaction, correction.raceId, editRoute(route, correction));
  });
}
