import { spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, describe, expect, it } from 'vitest';
import { courseSchema } from '../../src/modules/courses/schemas.js';
import { sampleTrack, toGpx } from '../support/route-files.js';

const directory = mkdtempSync(join(tmpdir(), 'course-build-'));
writeFileSync(join(directory, 'Prairie.GPX'), toGpx([sampleTrack]));
writeFileSync(join(directory, 'manifest.json'), '[{ "file": "Prairie.GPX", "distanceM": 4900 }]');
afterAll(() => rmSync(directory, { recursive: true }));

function runCourseBuild(...args: string[]) {
  return spawnSync(process.execPath, ['--import', 'tsx', 'src/cli/course-build.ts', ...args], {
    encoding: 'utf8',
    env: { ...process.env, INIT_CWD: directory },
  });
}

describe('course:build', () => {
  it("prints the course of a path relative to the caller's directory", () => {
    const { stdout } = runCourseBuild('Prairie.GPX', '--distance-m', '5100');
    expect(courseSchema.parse(JSON.parse(stdout))).toMatchObject({
      raceId: 'prairie',
      distanceM: 5100,
    });
  });

  it("builds a directory with its manifest's distances", () => {
    runCourseBuild('.', '--output-directory', 'out');
    expect(JSON.parse(readFileSync(join(directory, 'out/prairie.json'), 'utf8')).distanceM).toBe(
      4900,
    );
  });

  it("refuses a file's option for a directory", () => {
    const { stderr } = runCourseBuild('.', '--output-directory', 'out', '--distance-m', '5100');
    expect(stderr).toMatch(/^Usage: /);
  });

  it('exits with one line for a file that is not a route', () => {
    expect(runCourseBuild('manifest.json')).toMatchObject({
      status: 1,
      stdout: '',
      stderr: 'This file is not GPX, KML, KMZ, GeoJSON, TCX or FIT.\n',
    });
  });
});
