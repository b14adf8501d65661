interface SocketListener {
  /** Called before each handshake. Must not reject. */
  getToken(): Promise<string | undefined>;
  onConnect(): void;
  onDisconnect(): void;
  /** `errorBody` is the server's refusal, or undefined when the server was not reached. */
  onConnectError(errorBody: unknown): void;
  onEvent(eventName: string, payload: unknown): void;
}

interface RealtimeSocket {
  /** Abandons any connection or attempt and connects again. Needs no JavaScript timer. */
  openConnection(): void;
  closeConnection(): void;
  /** Resolves with the acknowledgement, and rejects if the connection closes first. */
  emitWithAck(eventName: string, payload: object): Promise<unknown>;
  /** Drops the event unless it can be written now. */
  emitVolatile(eventName: string, payload: object): void;
}

export type SocketFactory = (url: string, listener: SocketListener) => RealtimeSocket;
