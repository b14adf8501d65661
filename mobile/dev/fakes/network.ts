import type { Platform } from '../../platform';
import type { SocketFactory } from '../../platform/socket';
import { subscribeToField, type FakeDevice } from './device';
import { trackSocketRequests } from './socket';

export interface FakeNetwork extends Pick<Platform, 'connectivity' | 'createSocket' | 'fetch'> {
  /** Resolves once the app's promise chains have run and no request is in flight. */
  waitUntilIdle(): Promise<void>;
}

/** Browsers lack setImmediate, and delay a nested setTimeout by 4 ms. */
export function yieldToEventLoop(): Promise<unknown> {
  return new Promise((resolve) => {
    if (typeof setImmediate === 'function') return void setImmediate(resolve, undefined);
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = () => resolve(port1.close());
    port2.postMessage(null);
  });
}

export function createFakeNetwork(
  device: FakeDevice,
  sendRequest: typeof fetch,
  createSocket: SocketFactory,
): FakeNetwork {
  const pendingRequests = new Set<Promise<unknown>>();

  function trackRequest<T>(request: Promise<T>): Promise<T> {
    pendingRequests.add(request);
    return request.finally(() => pendingRequests.delete(request));
  }

  async function downloadResponse(input: RequestInfo | URL, init?: RequestInit): Promise<Response> {
    const response = await sendRequest(input, init);
    await response.clone().text();
    return response;
  }

  return {
    connectivity: {
      subscribe(listener) {
        listener(device.getState().isOnline);
        return subscribeToField(device, 'isOnline', listener);
      },
    },

    createSocket: trackSocketRequests(createSocket, trackRequest),

    async fetch(input, init) {
      if (!device.getState().isOnline) throw new TypeError('Network request failed');
      return trackRequest(downloadResponse(input, init));
    },

    async waitUntilIdle() {
      do {
        await Promise.allSettled(pendingRequests);
        await yieldToEventLoop();
      } while (pendingRequests.size > 0);
    },
  };
}
