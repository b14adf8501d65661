import { existsSync } from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const MACOS_PATHS = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

export const CHROMIUM_ARGUMENTS = [
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-gpu',
  '--disable-quic',
  '--disable-sync',
  '--no-first-run',
  // Each context would load the address bar's pop-ups in a renderer of their own. This argument
  // replaces Playwright's, so it repeats the features that use the network in the background.
  '--disable-features=WebUIOmniboxPopup,WebUIOmniboxAimPopup,' +
    'AimEnabled,MediaRouter,NetworkTimeServiceQuerying,OptimizationHints,PreconnectToSearch',
  // Hinting rounds glyph widths, so text would wrap differently than on a phone.
  '--font-render-hinting=none',
];

function listCandidatePaths(): string[] {
  const directories: string[] = process.env.PATH?.split(path.delimiter) ?? [];
  const searchPaths = EXECUTABLE_NAMES.flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  );
  return [...searchPaths, ...MACOS_PATHS];
}

/** Exits the process if there is none, since Playwright prints a stack trace for a thrown error. */
export function findChromium(): string {
  const configuredPath = process.env.CHROMIUM_PATH;
  const executablePath = (configuredPath ? [configuredPath] : listCandidatePaths()).find(
    existsSync,
  );
  if (executablePath) return executablePath;

  console.error(
    configuredPath
      ? `CHROMIUM_PATH is "${configuredPath}", which does not exist`
      : 'Cannot find Chromium; install it, or set CHROMIUM_PATH to its executable',
  );
  process.exit(1);
}
