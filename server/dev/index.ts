import { networkInterfaces } from 'node:os';
import { resolveArgumentPath } from '../src/cli/resolve-path.js';
import { runCommand } from '../src/cli/run-command.js';
import { loadConfig } from '../src/config.js';
import { createDependencies, type Dependencies } from '../src/dependencies.js';
import { serveUntilSignal } from '../src/lifecycle.js';
import { importGeodata } from '../src/modules/races/geodata-import.js';
import { prepareDatabase } from '../src/server.js';
import { consoleMailer } from './console-mailer.js';
import { createConsoleNotifier } from './console-notifier.js';
import { devDatabaseUrl, ensureDevDatabase } from './database.js';
import { seedDemoRaces } from './demo-races/index.js';
import { seedTestLogins, TEST_LOGINS, TEST_PASSWORD } from './test-logins.js';

const DEV_ENVIRONMENT = {
  JWT_SECRET: 'a-secret-that-only-the-dev-entry-uses',
  LOG_LEVEL: 'warn',
  // The browser preview is served from another port.
  CORS_ORIGIN: '*',
};

async function seedDatabase({ db, clock }: Dependencies): Promise<void> {
  await seedTestLogins(db);
  await seedDemoRaces(db, clock.now());
  const geodataDirectory = process.env.GEODATA_DIRECTORY;
  if (geodataDirectory) await importGeodata(db, resolveArgumentPath(geodataDirectory), console.log);
}

function listLanAddresses(): string[] {
  return Object.values(networkInterfaces())
    .flatMap((addresses) => addresses ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address);
}

function printStartupMessage(port: number): void {
  const lines = [
    `Milecall API   http://localhost:${port}`,
    ...listLanAddresses().map((address) => `From a phone   http://${address}:${port}`),
    ...TEST_LOGINS.map(({ email }) => `Test login     ${email} / ${TEST_PASSWORD}`),
  ];
  console.log(`\n${lines.join('\n')}\n`);
}

await runCommand(async () => {
  const config = loadConfig({ ...DEV_ENVIRONMENT, ...process.env, DATABASE_URL: devDatabaseUrl });
  await ensureDevDatabase();
  const dependencies = createDependencies(config, {
    mailer: consoleMailer,
    notifier: createConsoleNotifier(),
  });
  await prepareDatabase(dependencies);
  await seedDatabase(dependencies);
  await serveUntilSignal(dependencies, printStartupMessage);
});
