/** Runs a command. A thrown error becomes one line on standard error and exit code 1. */
export function runCommand(main: () => void | Promise<void>): void {
  Promise.resolve()
    .then(main)
    .catch((error: unknown) => {
      const message = error instanceof Error ? error.message : String(error);
      console.error(message.replace(/\s*\n\s*/g, ' '));
      process.exitCode = 1;
    });
}
