import type { Dependencies } from '../../../dependencies.js';
import { followRunner } from '../follows.js';
import { listSentMessages } from '../messages.js';
import { listShareVersions, type ShareVersion } from '../revisions.js';
import type { LiveSnapshot } from '../schemas.js';
import { parseShareCode } from '../share-code.js';
import {
  applyPosition,
  listFollowerViews,
  toEndedSnapshot,
  type FollowView,
} from '../snapshots.js';
import { KeyedQueue } from './keyed-queue.js';
import { MultiMap } from './multi-map.js';
import type { PositionBuffer } from './position-buffer.js';
import { getRunRoom } from './rooms.js';
import type { WatchResult } from './schemas.js';
import type { LiveSocket } from './types.js';

/** Outlives an eviction from the room, so that the socket is readmitted when access returns. */
interface WatchSession extends FollowView {
  socket: LiveSocket;
}

function getFollowKey({ userId, snapshot }: FollowView): string {
  return `${userId}:${snapshot.code}`;
}

function updateRoom({ socket, snapshot }: WatchSession): void {
  const room = getRunRoom(snapshot.code);
  void (snapshot.state === 'ended' ? socket.leave(room) : socket.join(room));
}

/** The codes that the sockets of this process watch. */
export class WatchSessions {
  readonly byShareId = new MultiMap<string, WatchSession>();
  private readonly bySocket = new MultiMap<LiveSocket, WatchSession>();
  private readonly shareQueue = new KeyedQueue();

  constructor(
    private readonly dependencies: Dependencies,
    private readonly positions: PositionBuffer,
  ) {}

  async watch(socket: LiveSocket, typedCode: string): Promise<WatchResult> {
    const { db } = this.dependencies;
    const view = await followRunner(this.dependencies, socket.data.userId, typedCode);
    const { share, userId } = view;
    const session = { ...view, socket };
    this.unwatch(socket, typedCode);
    this.bySocket.add(socket, session);
    this.byShareId.add(share.id, session);

    // A change announced before the registration reached no session, so look for one now.
    const [version] = await listShareVersions(db, [share.id]);
    await this.sync(share.id, version);
    const messages =
      share.lastMessageSeq > 0 ? await listSentMessages(db, userId, session.share) : [];
    updateRoom(session);
    return { snapshot: this.getSnapshot(session), messages };
  }

  unwatch(socket: LiveSocket, typedCode: string): void {
    const code = parseShareCode(typedCode);
    const session = this.bySocket.get(socket).find(({ snapshot }) => snapshot.code === code);
    if (session) this.removeSession(session);
  }

  remove(socket: LiveSocket): void {
    for (const session of this.bySocket.get(socket)) this.removeSession(session);
  }

  /** Checks access again after a change. `version` is undefined for a deleted share. */
  async sync(shareId: string, version: ShareVersion | undefined): Promise<void> {
    const revision = version?.revision ?? Infinity;
    if (this.listOutdated(shareId, revision).length === 0) return;
    await this.shareQueue.run(shareId, () => this.reloadSessions(shareId, revision));
  }

  private listOutdated(shareId: string, revision: number): WatchSession[] {
    return this.byShareId.get(shareId).filter(({ share }) => share.revision < revision);
  }

  private async reloadSessions(shareId: string, revision: number): Promise<void> {
    const sessions = this.listOutdated(shareId, revision);
    if (sessions.length === 0) return;

    const views = await listFollowerViews(this.dependencies, shareId);
    const viewsByKey = new Map(views.map((view) => [getFollowKey(view), view]));
    for (const session of sessions)
      this.updateSession(session, viewsByKey.get(getFollowKey(session)));
  }

  /** `view` is undefined when the follow or the share was deleted. */
  private updateSession(session: WatchSession, view: FollowView | undefined): void {
    if (!this.bySocket.get(session.socket).includes(session)) return;

    const hadAccess = session.snapshot.state !== 'ended';
    session.snapshot = view?.snapshot ?? toEndedSnapshot(session.snapshot);
    if (view) session.share = view.share;
    else this.removeSession(session);
    updateRoom(session);

    // Repeating `ended` would tell a blocked viewer when the runner starts and finishes.
    if (hadAccess || session.snapshot.state !== 'ended') {
      session.socket.emit('snapshot', this.getSnapshot(session));
    }
  }

  private removeSession(session: WatchSession): void {
    this.bySocket.delete(session.socket, session);
    this.byShareId.delete(session.share.id, session);
    void session.socket.leave(getRunRoom(session.snapshot.code));
  }

  private getSnapshot({ share, snapshot }: WatchSession): LiveSnapshot {
    const position = share.runId && this.positions.findUnsaved(share.runId);
    return position ? applyPosition(snapshot, position) : snapshot;
  }
}
