import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import type { Dependencies } from '../../../dependencies.js';
import {
  findMember,
  listMembers,
  listMembersById,
  listViewerSettings,
  type ViewerSettings,
} from '../squad-members.js';
import { SquadRoster, toSquadMembers } from '../squad-roster.js';
import { KeyedQueue } from './keyed-queue.js';
import { MultiMap } from './multi-map.js';
import type { Squad } from './schemas.js';
import type { LiveSocket } from './types.js';

/** A smaller roster is cheap enough to read again for each request. */
const MIN_CACHED_ROSTER_SIZE = 100;

type SquadContent = Pick<Squad, 'isMember' | 'memberCount' | 'members'>;

const NON_MEMBER_CONTENT: SquadContent = { isMember: false, memberCount: 0, members: [] };

function selectContent(roster: SquadRoster, settings: ViewerSettings | undefined): SquadContent {
  const viewer = settings && roster.findByUserId(settings.userId);
  if (!viewer) return NON_MEMBER_CONTENT;
  const members = toSquadMembers(roster.selectVisible(viewer, settings), viewer, settings);
  return { isMember: true, memberCount: roster.countOthers(viewer, settings), members };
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

  /** The cached roster only selects ids. Their rows are read again, so a runner who left is gone. */
  async getSquad(userId: string, raceId: string): Promise<Squad> {
    const viewer = await findMember(this.dependencies, raceId, userId);
    const [settings] = await listViewerSettings(this.dependencies.db, raceId, [userId]);
    if (!viewer || !settings) return this.createSquad(raceId, NON_MEMBER_CONTENT);

    const roster = await this.getRoster(raceId);
    const memberIds = roster.selectVisible(viewer, settings).map((member) => member.id);
    const rows = await listMembersById(this.dependencies, raceId, memberIds);
    return this.createSquad(raceId, {
      isMember: true,
      memberCount: roster.countOthers(viewer, settings),
      members: toSquadMembers(rows, viewer, settings),
    });
  }

  async emitSquads(): Promise<void> {
    this.rostersByRaceId.clear();
    const socketsByRaceId = new MultiMap<string, LiveSocket>();
    for (const [socket, raceId] of this.raceIdsBySocket) socketsByRaceId.add(raceId, socket);
    for (const raceId of socketsByRaceId.keys()) {
      await this.emitRaceSquads(raceId, socketsByRaceId.get(raceId));
    }
  }

  private async emitRaceSquads(raceId: string, sockets: LiveSocket[]): Promise<void> {
    const userIds = sockets.map((socket) => socket.data.userId);
    const allSettings = await listViewerSettings(this.dependencies.db, raceId, userIds);
    const settingsByUserId = new Map(allSettings.map((settings) => [settings.userId, settings]));
    const roster = await this.loadRoster(raceId);

    for (const socket of sockets) {
      if (this.raceIdsBySocket.get(socket) !== raceId) continue;
      const content = selectContent(roster, settingsByUserId.get(socket.data.userId));
      socket.emit('squad', this.createSquad(raceId, content));
      // Thousands of viewers must not delay the positions that are being relayed.
      await yieldToEventLoop();
    }
  }

  private createSquad(raceId: string, content: SquadContent): Squad {
    return { raceId, serverTimeMs: this.dependencies.clock.now().getTime(), ...content };
  }

  private getRoster(raceId: string): Promise<SquadRoster> {
    return this.raceQueue.run(
      raceId,
      () => this.rostersByRaceId.get(raceId) ?? this.loadRoster(raceId),
    );
  }

  private async loadRoster(raceId: string): Promise<SquadRoster> {
    const roster = new SquadRoster(await listMembers(this.dependencies, raceId));
    if (roster.size >= MIN_CACHED_ROSTER_SIZE) this.rostersByRaceId.set(raceId, roster);
    return roster;
  }
}
