import type { LiveSample } from '../../api/types.gen';
import type { SocketFactory } from '../../platform/socket';

const MIN_SAMPLE_INTERVAL_MS = 200;

/** In accelerated time the app would exceed the server's event limit, so only the newest is sent. */
export function throttleSamples(createSocket: SocketFactory): SocketFactory {
  return (url, listener) => {
    const socket = createSocket(url, listener);
    let pendingSample: Partial<LiveSample> | null = null;

    function flushSample(): void {
      // Not volatile: this stands for many samples, and none follows while the clock is frozen.
      if (pendingSample) void Promise.allSettled([socket.emitWithAck('sample', pendingSample)]);
      pendingSample = null;
    }

    function deferSample(sample: Partial<LiveSample>): void {
      if (!pendingSample) setTimeout(flushSample, MIN_SAMPLE_INTERVAL_MS);
      pendingSample = { stats: pendingSample?.stats, ...sample };
    }

    return {
      ...socket,
      emitVolatile: (eventName, payload) =>
        eventName === 'sample' ? deferSample(payload) : socket.emitVolatile(eventName, payload),
      async emitWithAck(eventName, payload) {
        if (eventName !== 'sample') return socket.emitWithAck(eventName, payload);
        deferSample(payload);
        return { data: null };
      },
    };
  };
}
