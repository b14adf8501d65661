import { sql } from 'drizzle-orm';
import type { Database } from '../../../db/client.js';
import type { LivePosition } from '../schemas.js';

const SAVE_DELAY_MS = 4000;

interface PendingPosition {
  position: LivePosition;
  dueAtMs: number;
}

/** The join drops a run that was deleted meanwhile, which would otherwise fail the whole batch. */
async function savePositions(
  db: Database,
  positions: (LivePosition & { runId: string })[],
): Promise<void> {
  await db.execute(sql`
    insert into live_positions (
      run_id, t, received_at_ms, lat, lon, distance_m, pace_sec_per_km, elapsed_sec,
      is_stopped, is_off_course, stats
    )
    select
      "runId", t, "receivedAtMs", lat, lon, "distanceM", "paceSecPerKm", "elapsedSec",
      coalesce("isStopped", false), coalesce("isOffCourse", false), stats
    from json_to_recordset(${JSON.stringify(positions)}) as batch (
      "runId" uuid, t float8, "receivedAtMs" float8, lat float8, lon float8, "distanceM" float8,
      "paceSecPerKm" float8, "elapsedSec" float8, "isStopped" bool, "isOffCourse" bool, stats jsonb
    )
    join runs on runs.id = "runId"
    on conflict (run_id) do update set
      t = excluded.t,
      received_at_ms = excluded.received_at_ms,
      lat = excluded.lat,
      lon = excluded.lon,
      distance_m = excluded.distance_m,
      pace_sec_per_km = excluded.pace_sec_per_km,
      elapsed_sec = excluded.elapsed_sec,
      is_stopped = excluded.is_stopped,
      is_off_course = excluded.is_off_course,
      stats = coalesce(excluded.stats, live_positions.stats)
    where not live_positions.is_final and live_positions.received_at_ms <= excluded.received_at_ms
  `);
}

/** Holds each run's newest position and saves them in batches, off the relay path. */
export class PositionBuffer {
  private readonly pendingByRunId = new Map<string, PendingPosition>();

  constructor(private readonly db: Database) {}

  /** An urgent position is saved by the next flush, any other after SAVE_DELAY_MS. */
  add(runId: string, position: LivePosition, isUrgent: boolean): void {
    const pending = this.pendingByRunId.get(runId);
    const unsavedStats = position.stats ? undefined : pending?.position.stats;
    this.pendingByRunId.set(runId, {
      position: unsavedStats ? { ...position, stats: unsavedStats } : position,
      dueAtMs: isUrgent ? 0 : (pending?.dueAtMs ?? position.receivedAtMs + SAVE_DELAY_MS),
    });
  }

  findUnsaved(runId: string): LivePosition | undefined {
    return this.pendingByRunId.get(runId)?.position;
  }

  /** Saves the positions that are due at `nowMs`. After a failure they stay pending. */
  async flush(nowMs: number): Promise<void> {
    const dueEntries = [...this.pendingByRunId].filter(([, { dueAtMs }]) => dueAtMs <= nowMs);
    if (dueEntries.length === 0) return;

    await savePositions(
      this.db,
      dueEntries.map(([runId, { position }]) => ({ runId, ...position })),
    );
    for (const [runId, pending] of dueEntries) {
      if (this.pendingByRunId.get(runId) === pending) this.pendingByRunId.delete(runId);
    }
  }
}
