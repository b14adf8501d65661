import { io } from 'socket.io-client';

import type { SocketFactory } from './socket';

export const createSocketIoSocket: SocketFactory = (url, listener) => {
  const socket = io(url, {
    transports: ['websocket'],
    autoConnect: false,
    forceNew: true,
    auth: (sendAuth) => void listener.getToken().then((token) => sendAuth({ token })),
  });
  socket.on('connect', listener.onConnect);
  socket.on('disconnect', listener.onDisconnect);
  socket.on('connect_error', (error) =>
    listener.onConnectError('data' in error ? error.data : undefined),
  );
  socket.onAny(listener.onEvent);

  return {
    // `connect` alone waits for the reconnection timer, which Android suspends in the background.
    openConnection: () => void socket.disconnect().connect(),
    closeConnection: () => void socket.disconnect(),
    emitWithAck: (eventName, payload) => socket.emitWithAck(eventName, payload),
    emitVolatile: (eventName, payload) => void socket.volatile.emit(eventName, payload),
  };
};
