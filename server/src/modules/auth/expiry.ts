import { lte } from 'drizzle-orm';
import { passwordResets, platformCodes, platformNonces, sessions } from '../../db/schema/auth.js';
import type { Dependencies } from '../../dependencies.js';

export async function deleteExpiredCredentials({ db, clock }: Dependencies): Promise<void> {
  for (const table of [sessions, passwordResets, platformNonces, platformCodes]) {
    await db.delete(table).where(lte(table.expiresAt, clock.now()));
  }
}
