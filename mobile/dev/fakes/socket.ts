import type { SocketFactory } from '../../platform/socket';

/** Passes each handshake and acknowledgement to `trackRequest`, so that a simulation can wait. */
export function trackSocketRequests(
  createSocket: SocketFactory,
  trackRequest: <T>(request: Promise<T>) => Promise<T>,
): SocketFactory {
  return (url, listener) => {
    let endHandshake = (): void => undefined;
    const socket = createSocket(url, {
      ...listener,
      onConnect() {
        listener.onConnect();
        endHandshake();
      },
      onDisconnect() {
        listener.onDisconnect();
        endHandshake();
      },
      onConnectError(errorBody) {
        listener.onConnectError(errorBody);
        endHandshake();
      },
    });

    return {
      ...socket,
      openConnection() {
        socket.openConnection();
        endHandshake();
        void trackRequest(new Promise<void>((resolve) => (endHandshake = resolve)));
      },
      closeConnection() {
        endHandshake();
        socket.closeConnection();
      },
      emitWithAck: (eventName, payload) => trackRequest(socket.emitWithAck(eventName, payload)),
    };
  };
}
