import type { ShareRow } from '../../../db/schema/live.js';
import type { Dependencies } from '../../../dependencies.js';
import { HttpError } from '../../../http/errors.js';
import { isShareOpen } from '../access.js';
import { listSpots, listUnspokenMessages } from '../inbox.js';
import type { ShareVersion } from '../revisions.js';
import type { LiveSample } from '../schemas.js';
import { ensureShare, findShare } from '../shares.js';
import { KeyedQueue } from './keyed-queue.js';
import { MultiMap } from './multi-map.js';
import type { PositionBuffer } from './position-buffer.js';
import { getRunRoom } from './rooms.js';
import type { ClientPayload, RunnerStatus } from './schemas.js';
import type { LiveSocket } from './types.js';

interface RunnerSession {
  socket: LiveSocket;
  runId: string;
  /** A copy that `sync` keeps current, so a sample needs no query. */
  share: ShareRow;
  /** Every message up to this `seq` has been emitted or left out. */
  cursor: number;
  lastSample?: LiveSample;
}

function setRunnerRoom(socket: LiveSocket, room: string | undefined): void {
  const previousRoom = socket.data.runnerRoom;
  if (previousRoom === room) return;
  socket.data.runnerRoom = room;
  if (previousRoom) void socket.leave(previousRoom);
  if (room) void socket.join(room);
}

/** The sockets of this process that have joined as a runner. */
export class RunnerSessions {
  readonly byShareId = new MultiMap<string, RunnerSession>();
  private readonly bySocket = new Map<LiveSocket, RunnerSession>();
  private readonly shareQueue = new KeyedQueue();

  constructor(
    private readonly dependencies: Dependencies,
    private readonly positions: PositionBuffer,
  ) {}

  /** The share is looked up by the socket's user, so nobody can join another runner's room. */
  async join(
    socket: LiveSocket,
    { runId, raceId, cursor }: ClientPayload<'run:join'>,
  ): Promise<RunnerStatus> {
    this.remove(socket);
    const share = await ensureShare(this.dependencies.db, socket.data.userId, raceId);
    const session = { socket, runId, share, cursor: Math.min(cursor, share.lastMessageSeq) };
    this.bySocket.set(socket, session);
    this.byShareId.add(share.id, session);

    // The share is read again: a change announced before the registration reached no session.
    return this.shareQueue.run(share.id, async () => {
      const status = await this.reloadStatus(session);
      await this.deliverMessages(session, session.share.lastMessageSeq);
      return status;
    });
  }

  leave(socket: LiveSocket, runId: string): void {
    if (this.bySocket.get(socket)?.runId === runId) this.remove(socket);
  }

  remove(socket: LiveSocket): void {
    const session = this.bySocket.get(socket);
    if (!session) return;
    this.bySocket.delete(socket);
    this.byShareId.delete(session.share.id, session);
    setRunnerRoom(socket, undefined);
  }

  relaySample(socket: LiveSocket, sample: LiveSample): void {
    const session = this.bySocket.get(socket);
    if (!session) throw new HttpError(409, 'not_joined', 'sample requires an earlier run:join');

    const { share, runId, lastSample } = session;
    const now = this.dependencies.clock.now();
    const isVisible =
      share.runId === runId && share.runPhase === 'running' && isShareOpen(share, now);
    if (!isVisible || (lastSample && sample.t < lastSample.t)) return;

    session.lastSample = sample;
    const position = Object.assign(sample, { code: share.code, receivedAtMs: now.getTime() });
    socket.to(getRunRoom(share.code)).emit('position', position);
    this.positions.add(runId, position, !lastSample || lastSample.isStopped !== sample.isStopped);
  }

  /** Emits what the share's runner has not seen. `version` is undefined for a deleted share. */
  async sync(shareId: string, version: ShareVersion | undefined): Promise<void> {
    for (const session of this.byShareId.get(shareId)) {
      if (!version) {
        this.remove(session.socket);
      } else if (
        session.share.revision < version.revision ||
        session.cursor < version.lastMessageSeq
      ) {
        await this.shareQueue.run(shareId, () => this.updateSession(session, version));
      }
    }
  }

  private isCurrent(session: RunnerSession): boolean {
    return this.bySocket.get(session.socket) === session;
  }

  private async updateSession(session: RunnerSession, version: ShareVersion): Promise<void> {
    if (session.share.revision < version.revision) {
      const status = await this.reloadStatus(session);
      if (this.isCurrent(session)) session.socket.emit('run:status', status);
    }
    await this.deliverMessages(session, version.lastMessageSeq);
  }

  private async reloadStatus(session: RunnerSession): Promise<RunnerStatus> {
    const { db, clock } = this.dependencies;
    // A deleted share keeps its last copy until the next `sync` removes the session.
    const share =
      (await findShare(db, session.share.userId, session.share.raceId)) ?? session.share;
    const spots = await listSpots(db, share);
    session.share = share;
    if (this.isCurrent(session)) setRunnerRoom(session.socket, getRunRoom(share.code));
    return { code: share.code, isSharing: isShareOpen(share, clock.now()), spots };
  }

  private async deliverMessages(session: RunnerSession, lastMessageSeq: number): Promise<void> {
    const { socket, share, runId, cursor } = session;
    if (cursor >= lastMessageSeq) return;

    const messages = await listUnspokenMessages(this.dependencies.db, share, runId, cursor);
    if (!this.isCurrent(session)) return;
    for (const message of messages) socket.emit('message', message);
    session.cursor = Math.max(lastMessageSeq, messages.at(-1)?.seq ?? 0);
  }
}
