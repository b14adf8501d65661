import { yieldToEventLoop } from '../dev/fakes/network';
import { registerCleanup } from './cleanup';

/** Waits for network traffic, without timers and without advancing the phone's clock. */
export async function waitUntil(isDone: () => unknown): Promise<void> {
  let hasTestEnded = false;
  registerCleanup(() => (hasTestEnded = true));
  while (!isDone()) {
    if (hasTestEnded) throw new Error(`${isDone} was false until the test timed out`);
    await yieldToEventLoop();
  }
}
