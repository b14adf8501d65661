import type { Dependencies } from '../../../dependencies.js';
import { splitIntoChunks } from '../../../split-into-chunks.js';
import { listMembers, listViewers, readRoster, type MemberRow } from '../squad-members.js';
import type { SquadRoster, SquadViewer } from '../squad-roster.js';
import { KeyedQueue } from './keyed-queue.js';
import { MultiMap } from './multi-map.js';
import type { Squad, SquadMember } from './schemas.js';
import type { LiveSocket } from './types.js';

/** A smaller roster is cheap enough to read again for each request. */
const MIN_CACHED_ROSTER_SIZE = 100;
/** Bounds the synchronous work between two queries, which delays the relay of positions. */
const VIEWER_CHUNK_SIZE = 25;

/** Leader first. Coordinates are never sent, since a member's GPS position may be off the course. */
function toSquadMembers(rows: MemberRow[], viewer: SquadViewer): SquadMember[] {
  return rows
    .map(({ id, displayName, distanceM, receivedAtMs }) => ({
      id,
      displayName,
      distanceM,
      gapM: Math.round(distanceM - viewer.distanceM),
      receivedAtMs,
      isPinned: viewer.pinnedMemberIds.includes(id),
    }))
    .sort((first, second) => second.distanceM - first.distanceM);
}

/** Serves all of this process's Squad viewers from one roster query per race and interval. */
export class SquadFeed {
  private readonly raceIdsBySocket = new Map<LiveSocket, string>();
  private readonly rostersByRaceId = new Map<string, SquadRoster>();
  private readonly raceQueue = new KeyedQueue();

  constructor(private readonly dependencies: Dependencies) {}

  watch(socket: LiveSocket, raceId: string): Promise<Squad> {
    this.raceIdsBySocket.set(socket, raceId);
    return this.getSquad(socket.data.userId, raceId);
  }

  unwatch(socket: LiveSocket, raceId: string): void {
    if (this.raceIdsBySocket.get(socket) === raceId) this.remove(socket);
  }

  remove(socket: LiveSocket): void {
    this.raceIdsBySocket.delete(socket);
  }

  async getSquad(userId: string, raceId: string): Promise<Squad> {
    const squadsByUserId = await this.readSquads(raceId, [userId]);
    return squadsByUserId.get(userId) ?? this.createEmptySquad(raceId);
  }

  async emitSquads(): Promise<void> {
    this.rostersByRaceId.clear();
    const socketsByRaceId = new MultiMap<string, LiveSocket>();
    for (const [socket, raceId] of this.raceIdsBySocket) socketsByRaceId.add(raceId, socket);
    for (const raceId of socketsByRaceId.keys()) {
      for (const sockets of splitIntoChunks(socketsByRaceId.get(raceId), VIEWER_CHUNK_SIZE)) {
        await this.emitRaceSquads(raceId, sockets);
      }
    }
  }

  private async emitRaceSquads(raceId: string, sockets: LiveSocket[]): Promise<void> {
    const userIds = sockets.map((socket) => socket.data.userId);
    const squadsByUserId = await this.readSquads(raceId, userIds);
    for (const socket of sockets) {
      if (this.raceIdsBySocket.get(socket) !== raceId) continue;
      socket.emit('squad', squadsByUserId.get(socket.data.userId) ?? this.createEmptySquad(raceId));
    }
  }

  /** The cached roster only selects ids. Their rows are read again, so a runner who left is gone. */
  private async readSquads(raceId: string, userIds: string[]): Promise<Map<string, Squad>> {
    const viewers = await listViewers(this.dependencies, raceId, userIds);
    if (viewers.length === 0) return new Map();

    const roster = await this.getRoster(raceId);
    const selections = viewers.map((viewer) => ({ viewer, ids: roster.selectVisibleIds(viewer) }));
    const memberIds = [...new Set(selections.flatMap(({ ids }) => ids))];
    const rows = await listMembers(this.dependencies, raceId, memberIds);
    const rowsById = new Map(rows.map((row) => [row.id, row]));
    return new Map(
      selections.map(({ viewer, ids }) => {
        const visibleRows = ids.flatMap((id) => rowsById.get(id) ?? []);
        const squad = {
          ...this.createEmptySquad(raceId),
          isMember: true,
          memberCount: roster.countOthers(viewer),
          members: toSquadMembers(visibleRows, viewer),
        };
        return [viewer.userId, squad];
      }),
    );
  }

  private createEmptySquad(raceId: string): Squad {
    const serverTimeMs = this.dependencies.clock.now().getTime();
    return { raceId, serverTimeMs, isMember: false, memberCount: 0, members: [] };
  }

  private getRoster(raceId: string): Promise<SquadRoster> {
    return this.raceQueue.run(raceId, async () => {
      const roster =
        this.rostersByRaceId.get(raceId) ?? (await readRoster(this.dependencies, raceId));
      if (roster.size >= MIN_CACHED_ROSTER_SIZE) this.rostersByRaceId.set(raceId, roster);
      return roster;
    });
  }
}
