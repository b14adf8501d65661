import { and, eq, type SQL } from 'drizzle-orm';
import { follows, shares } from '../../db/schema/live.js';
import type { Dependencies } from '../../dependencies.js';
import { HttpError, NotFoundError } from '../../http/errors.js';
import type { RateLimit } from '../../rate-limiter.js';
import type { Course } from '../courses/schemas.js';
import { getCourse } from '../races/service.js';
import { reviseShares } from './revisions.js';
import type { LiveSnapshot } from './schemas.js';
import { parseShareCode } from './share-code.js';
import { findFollowView, type FollowView } from './snapshots.js';

const MAX_FOLLOW_COUNT = 50;
const NEW_CODE_RATE_LIMIT: RateLimit = { name: 'share codes', maxCount: 20, windowSec: 600 };

function isFollow(userId: string, code: string): SQL | undefined {
  return and(eq(follows.userId, userId), eq(follows.code, code));
}

function requireShareCode(typedCode: string): string {
  const code = parseShareCode(typedCode);
  if (!code) throw new NotFoundError('Share code');
  return code;
}

async function getFollowView(
  dependencies: Dependencies,
  userId: string,
  typedCode: string,
): Promise<FollowView> {
  const view = await findFollowView(dependencies, userId, requireShareCode(typedCode));
  if (!view) throw new NotFoundError('Share code');
  return view;
}

/** The only lookup of a share by its code, so its rate limit covers every way to guess one. */
async function insertFollow(
  { db, rateLimiter }: Dependencies,
  userId: string,
  code: string,
): Promise<void> {
  await rateLimiter.consume(NEW_CODE_RATE_LIMIT, userId);
  const [share] = await db.select({ id: shares.id }).from(shares).where(eq(shares.code, code));
  if (!share) throw new NotFoundError('Share code');

  const followCount = await db.$count(follows, eq(follows.userId, userId));
  if (followCount >= MAX_FOLLOW_COUNT) {
    const message = `The user follows ${followCount} runners; the maximum is ${MAX_FOLLOW_COUNT}`;
    throw new HttpError(409, 'too_many_follows', message);
  }
  await db.insert(follows).values({ userId, code, shareId: share.id }).onConflictDoNothing();
}

/** Follows the code if it is new to the user. */
export async function followRunner(
  dependencies: Dependencies,
  userId: string,
  typedCode: string,
): Promise<FollowView> {
  const code = requireShareCode(typedCode);
  const view = await findFollowView(dependencies, userId, code);
  if (view) return view;

  await insertFollow(dependencies, userId, code);
  return getFollowView(dependencies, userId, code);
}

export async function unfollowRunner(
  dependencies: Dependencies,
  userId: string,
  typedCode: string,
): Promise<void> {
  const code = requireShareCode(typedCode);
  if ((await dependencies.db.$count(follows, isFollow(userId, code))) === 0) return;

  await reviseShares(dependencies, eq(shares.code, code), (transaction) =>
    transaction.delete(follows).where(isFollow(userId, code)),
  );
}

export function isOnCourse({ race }: LiveSnapshot, distM: number): boolean {
  return race !== null && distM <= Math.ceil(race.distanceM);
}

/** Returns the runner's course, with their own route and aid stations. */
export async function getFollowedCourse(
  dependencies: Dependencies,
  userId: string,
  typedCode: string,
): Promise<Course> {
  const { share, snapshot } = await getFollowView(dependencies, userId, typedCode);
  if (snapshot.state === 'ended' || !snapshot.race) throw new NotFoundError('Course');
  return getCourse(dependencies.db, share.userId, snapshot.race.id);
}

export async function saveSupporterSpot(
  dependencies: Dependencies,
  userId: string,
  typedCode: string,
  spotDistM: number | null,
): Promise<LiveSnapshot> {
  const { share, snapshot } = await getFollowView(dependencies, userId, typedCode);
  if (snapshot.state === 'ended') throw new HttpError(409, 'sharing_ended', 'Sharing has ended');
  if (spotDistM !== null && !isOnCourse(snapshot, spotDistM)) {
    throw new HttpError(400, 'outside_course', `distM is ${spotDistM}, which is not on the course`);
  }

  await reviseShares(dependencies, eq(shares.id, share.id), (transaction) =>
    transaction.update(follows).set({ spotDistM }).where(isFollow(userId, snapshot.code)),
  );
  return { ...snapshot, spotDistM };
}
