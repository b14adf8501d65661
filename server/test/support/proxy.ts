import net from 'node:net';
import { pipeline } from 'node:stream';
import { listenOnLoopback } from './loopback.js';

/** As in libpq, a host that starts with a slash is the directory of a Unix socket. */
function connectUpstream({ hostname, port, searchParams }: URL) {
  const host = searchParams.get('host') ?? (decodeURIComponent(hostname) || process.env.PGHOST);
  const portNumber = Number(searchParams.get('port') ?? (port || process.env.PGPORT || 5432));
  return host?.startsWith('/')
    ? net.connect(`${host}/.s.PGSQL.${portNumber}`)
    : net.connect(portNumber, host);
}

/** A TCP proxy in front of PostgreSQL or Redis. While it is down it drops every connection. */
export async function startProxy(upstreamUrl: string) {
  const sockets = new Set<net.Socket>();
  let isDown = false;
  const listener = net.createServer((socket) => {
    if (isDown) return void socket.destroy();
    sockets.add(socket);
    const upstream = connectUpstream(new URL(upstreamUrl));
    pipeline(socket, upstream, socket, () => sockets.delete(socket));
  });
  const url = new URL(upstreamUrl);
  url.host = `127.0.0.1:${await listenOnLoopback(listener)}`;
  url.searchParams.delete('host');
  url.searchParams.delete('port');

  function setDown(value: boolean) {
    isDown = value;
    if (isDown) sockets.forEach((socket) => socket.destroy());
  }
  return { url: url.href, listener, setDown };
}
