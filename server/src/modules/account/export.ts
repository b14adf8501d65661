import { z } from 'zod';
import type { Dependencies } from '../../dependencies.js';
import { dateTimeSchema } from '../../http/fields.js';
import { badgeSchema } from '../badges/schemas.js';
import { listBadges } from '../badges/service.js';
import { factListSchema } from '../memory/schemas.js';
import { listFacts } from '../memory/service.js';
import { listRunDetails } from '../runs/history.js';
import { runDetailSchema } from '../runs/schemas.js';
import { userSchema } from './schemas.js';
import { getUser } from './users.js';

export const accountExportSchema = z
  .object({
    exportedAt: dateTimeSchema,
    user: userSchema,
    runs: z.array(runDetailSchema),
    badges: z.array(badgeSchema),
    memory: factListSchema,
  })
  .meta({ id: 'AccountExport' });

export async function exportAccount(
  { db, clock }: Dependencies,
  userId: string,
): Promise<z.infer<typeof accountExportSchema>> {
  return {
    exportedAt: clock.now().toISOString(),
    user: await getUser(db, userId),
    runs: await listRunDetails(db, userId),
    badges: await listBadges(db, userId),
    memory: await listFacts(db, userId),
  };
}
