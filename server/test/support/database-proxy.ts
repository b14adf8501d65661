import net from 'node:net';
import { pipeline } from 'node:stream';
import { listenOnLoopback } from './loopback.js';

/** A TCP proxy in front of the test database. While it is down it drops every connection. */
export async function startProxy(databaseUrl: string) {
  const target = new URL(databaseUrl);
  const sockets = new Set<net.Socket>();
  let isDown = false;
  const listener = net.createServer((socket) => {
    if (isDown) return void socket.destroy();
    sockets.add(socket);
    const upstream = net.connect(Number(target.port || 5432), target.hostname);
    pipeline(socket, upstream, socket, () => sockets.delete(socket));
  });
  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${await listenOnLoopback(listener)}`;

  function setDown(value: boolean) {
    isDown = value;
    if (isDown) sockets.forEach((socket) => socket.destroy());
  }
  return { url: url.href, listener, setDown };
}
