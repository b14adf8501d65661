import { mkdirSync, mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { runExpo } from './runExpo';

const MAX_BUNDLE_BYTES = 7_000_000;
const EXPORT_TIMEOUT_MS = 900_000;
/** The Hermes compiler has no Arm Linux build, so the limit applies to minified JavaScript there. */
const HAS_HERMES_COMPILER = !(process.platform === 'linux' && process.arch === 'arm64');

/** Metro caches inlined EXPO_PUBLIC_ values under TMPDIR, so a real build must not share this one. */
const cacheDirectory = path.join(tmpdir(), 'milecall-release-cache');
const outputDirectory = mkdtempSync(path.join(tmpdir(), 'milecall-release-'));

const readJson = (filePath) => JSON.parse(readFileSync(filePath, 'utf8'));

function getBundlePath(platform) {
  const { fileMetadata } = readJson(path.join(outputDirectory, 'metadata.json'));
  return path.join(outputDirectory, fileMetadata[platform].bundle);
}

function listAppSources(platform) {
  const { sources } = readJson(`${getBundlePath(platform)}.map`);
  return sources.filter((source) => !source.includes('node_modules/'));
}

beforeAll(() => {
  const formatArguments = HAS_HERMES_COMPILER ? [] : ['--no-bytecode'];
  mkdirSync(cacheDirectory, { recursive: true });
  runExpo(['export', '--source-maps', '--output-dir', outputDirectory, ...formatArguments], {
    TMPDIR: cacheDirectory,
  });
}, EXPORT_TIMEOUT_MS);

afterAll(() => rmSync(outputDirectory, { recursive: true, force: true }));

describe.each(['ios', 'android'])('the %s bundle', (platform) => {
  it('contains the production entry and the native adapters', () => {
    expect(listAppSources(platform)).toEqual(
      expect.arrayContaining(['/mobile/index.ts', '/mobile/platform/native/index.ts']),
    );
  });

  it('contains nothing from dev/ or the tests', () => {
    const pattern = /\/(dev|test|e2e)\/|\.test\./;

    expect(listAppSources(platform).filter((source) => pattern.test(source))).toEqual([]);
  });

  it('is smaller than 7 MB', () => {
    expect(statSync(getBundlePath(platform)).size).toBeLessThan(MAX_BUNDLE_BYTES);
  });
});
