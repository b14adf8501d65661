import { isRunRoom } from './rooms.js';
import type { LiveServer } from './types.js';

/** Tells each runner how many users are in their room, on any process. */
export class WatcherCounter {
  private readonly changedRooms = new Set<string>();

  constructor(private readonly io: LiveServer) {
    const markChanged = (room: string): void => {
      if (isRunRoom(room)) this.changedRooms.add(room);
    };
    io.sockets.adapter.on('join-room', markChanged).on('leave-room', markChanged);
  }

  async emitChangedCounts(): Promise<void> {
    const rooms = [...this.changedRooms];
    this.changedRooms.clear();
    try {
      await Promise.all(rooms.map((room) => this.emitCount(room)));
    } catch (error) {
      for (const room of rooms) this.changedRooms.add(room);
      throw error;
    }
  }

  private async emitCount(room: string): Promise<void> {
    const sockets = await this.io.in(room).fetchSockets();
    const userIds = new Set(sockets.map((socket) => socket.data.userId));
    const runnerSockets = sockets.filter((socket) => socket.data.runnerRoom === room);
    for (const socket of runnerSockets)
      socket.emit('run:watchers', { watcherCount: userIds.size - 1 });
  }
}
