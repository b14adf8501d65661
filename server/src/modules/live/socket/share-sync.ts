import type { Database } from '../../../db/client.js';
import { listShareVersions } from '../revisions.js';
import type { RunnerSessions } from './runner-sessions.js';
import type { WatchSessions } from './watch-sessions.js';

/**
 * Keeps this process's sessions consistent with PostgreSQL. An announcement only says which share
 * to compare; the same comparison runs periodically for all of them, so a lost one only delays.
 */
export class ShareSync {
  constructor(
    private readonly db: Database,
    private readonly sessionGroups: (WatchSessions | RunnerSessions)[],
  ) {}

  listShareIds(): string[] {
    return [...new Set(this.sessionGroups.flatMap((group) => group.byShareId.keys()))];
  }

  async syncShare(shareId: string): Promise<void> {
    const hasSessions = this.sessionGroups.some((group) => group.byShareId.has(shareId));
    if (hasSessions) await this.syncShares([shareId]);
  }

  syncAllShares(): Promise<void> {
    return this.syncShares(this.listShareIds());
  }

  private async syncShares(shareIds: string[]): Promise<void> {
    if (shareIds.length === 0) return;
    const versions = await listShareVersions(this.db, shareIds);
    const versionsById = new Map(versions.map((version) => [version.id, version]));
    for (const shareId of shareIds) {
      for (const group of this.sessionGroups) await group.sync(shareId, versionsById.get(shareId));
    }
  }
}
