import { execFileSync } from 'node:child_process';
import path from 'node:path';

/** Runs Expo's CLI on the production project, without a developer's .env, and returns its output. */
export function runExpo(commandArguments, environment = {}) {
  return execFileSync('npx', ['expo', ...commandArguments], {
    cwd: path.resolve(__dirname, '../..'),
    encoding: 'utf8',
    stdio: 'pipe',
    env: {
      ...process.env,
      BABEL_ENV: 'production',
      NODE_ENV: 'production',
      EXPO_NO_DOTENV: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_OFFLINE: '1',
      EXPO_PUBLIC_API_URL: 'https://api.example.com',
      ...environment,
    },
  });
}
