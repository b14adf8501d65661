const cleanups: (() => unknown)[] = [];

/** Runs `cleanUp` after the current test, in reverse order of registration. */
export function registerCleanup(cleanUp: () => unknown): void {
  cleanups.unshift(cleanUp);
}

afterEach(async () => {
  for (const cleanUp of cleanups.splice(0)) await cleanUp();
});
