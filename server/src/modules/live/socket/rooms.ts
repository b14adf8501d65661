const RUN_ROOM_PREFIX = 'run:';

export function getRunRoom(shareCode: string): string {
  return RUN_ROOM_PREFIX + shareCode;
}

export function isRunRoom(room: string): boolean {
  return room.startsWith(RUN_ROOM_PREFIX);
}

export function getUserRoom(userId: string): string {
  return `user:${userId}`;
}

export function getSessionRoom(sessionId: string): string {
  return `session:${sessionId}`;
}
