import { addMinutes } from 'date-fns/addMinutes';
import { and, eq, gt } from 'drizzle-orm';
import { platformNonces } from '../../../db/schema/auth.js';
import type { Dependencies } from '../../../dependencies.js';
import { createRandomToken, hashToken } from '../secrets.js';
import { createInvalidCredentialError } from './provider-client.js';

const NONCE_TTL_MINUTES = 15;

export async function createNonce({ db, clock }: Dependencies): Promise<string> {
  const nonce = createRandomToken();
  const expiresAt = addMinutes(clock.now(), NONCE_TTL_MINUTES);
  await db.insert(platformNonces).values({ nonceHash: hashToken(nonce), expiresAt });
  return nonce;
}

export async function consumeNonce({ db, clock }: Dependencies, nonce: string): Promise<void> {
  const result = await db
    .delete(platformNonces)
    .where(
      and(
        eq(platformNonces.nonceHash, hashToken(nonce)),
        gt(platformNonces.expiresAt, clock.now()),
      ),
    );
  if (result.rowCount !== 1)
    throw createInvalidCredentialError('nonce is unknown, used or expired');
}
