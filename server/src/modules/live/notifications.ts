import type { Dependencies } from '../../dependencies.js';
import type { LiveNotification } from './notifier.js';
import type { LiveSnapshot } from './schemas.js';
import { listFollowerViews } from './snapshots.js';

function createNotification(
  kind: LiveNotification['kind'],
  snapshot: LiveSnapshot,
): LiveNotification {
  const { code, runnerName, race, isComplete } = snapshot;
  const raceSuffix = race ? ` ${race.name}` : '';
  if (kind === 'started') {
    return {
      kind,
      code,
      title: `${runnerName} is running${raceSuffix}`,
      body: 'Follow along and send a cheer.',
    };
  }
  if (race && !isComplete) {
    return {
      kind,
      code,
      title: `${runnerName} ended${raceSuffix} early`,
      body: 'You can still send a message.',
    };
  }
  return {
    kind,
    code,
    title: `${runnerName} finished${raceSuffix}`,
    body: 'See their time and splits.',
  };
}

export async function notifyFollowers(
  dependencies: Dependencies,
  shareId: string,
  kind: LiveNotification['kind'],
): Promise<void> {
  const views = await listFollowerViews(dependencies, shareId);
  for (const { userId, snapshot } of views) {
    if (snapshot.state !== 'ended')
      dependencies.notifier.send(userId, createNotification(kind, snapshot));
  }
}
