import { getErrorMessage } from '../modules/courses/error-message.js';

/** Runs a command's main function. A failure prints one line and exits with status 1. */
export async function runCommand(main: () => unknown): Promise<void> {
  try {
    await main();
  } catch (error) {
    const message = getErrorMessage(error);
    // Open connections would keep the process alive, so it exits once the line is flushed.
    process.stderr.write(`${message.replaceAll(/\s+/g, ' ')}\n`, () => process.exit(1));
  }
}
