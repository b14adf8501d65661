import { unwrapQueryError } from '../db/errors.js';

/** Runs a command's main function. A failure prints one line and exits with status 1. */
export async function runCommand(main: () => unknown): Promise<void> {
  try {
    await main();
  } catch (thrown) {
    const error = unwrapQueryError(thrown);
    const message = (error instanceof Error && error.message) || String(error);
    // Open connections would keep the process alive, so it exits once the line is flushed.
    process.stderr.write(`${message.replaceAll(/\s+/g, ' ')}\n`, () => process.exit(1));
  }
}
