import { parseArgs } from 'node:util';
import type { Database } from '../db/client.js';
import { aggregateCourseData } from '../modules/course-accuracy/aggregation.js';
import {
  applyCorrection,
  describeCorrection,
  listPendingCorrections,
  rejectCorrection,
} from '../modules/course-accuracy/review.js';
import { runCommand } from './run-command.js';
import { withDatabase } from './with-database.js';

const USAGE = 'Usage: course:review [list | aggregate | apply ID | reject ID]';

async function printCorrections(db: Database): Promise<void> {
  const corrections = await listPendingCorrections(db);
  if (corrections.length === 0) console.log('No pending corrections');
  for (const correction of corrections) console.log(await describeCorrection(db, correction));
}

await runCommand(async () => {
  const [action = 'list', ...operands] = parseArgs({ allowPositionals: true }).positionals;
  if ((action === 'list' || action === 'aggregate') && operands.length === 0) {
    await withDatabase(async (db) => {
      if (action === 'aggregate') await aggregateCourseData(db, new Date());
      await printCorrections(db);
    });
  } else if ((action === 'apply' || action === 'reject') && /^\d{1,9}$/.test(operands.join())) {
    const id = Number(operands[0]);
    await withDatabase((db) => (action === 'apply' ? applyCorrection : rejectCorrection)(db, id));
    console.log(`${action === 'apply' ? 'Applied' : 'Rejected'} correction ${id}`);
  } else {
    throw new Error(USAGE);
  }
});
