import { yieldToEventLoop } from '../dev/fakes/network';

/** Captured before a test replaces it with fake timers. */
const getRealTimeMs = Date.now;
const TIMEOUT_MS = 10_000;

/** Waits for socket traffic. It uses no timers and leaves the phone's clock unchanged. */
export async function waitUntil(isDone: () => unknown): Promise<void> {
  const deadlineMs = getRealTimeMs() + TIMEOUT_MS;
  while (!isDone()) {
    if (getRealTimeMs() > deadlineMs) throw new Error(`${isDone} is false after ${TIMEOUT_MS} ms`);
    await yieldToEventLoop();
  }
}
