import { registerCleanup } from './cleanup';

/** For a test that provokes a failure which the services log. */
export function muteWarnings(): void {
  const spy = jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  registerCleanup(() => spy.mockRestore());
}
