import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

import { getGeodataPath } from '../../dev/data/geodata';
import type { Report } from '../../dev/replay/report';
import { runReplay } from '../../dev/replay/runReplay';
import { COACH_IDS } from '../../engine/coach/roster';
import { fitsInLine } from '../../engine/coach/speech/sentences';
import { MARATHON_M } from '../../lib/units';

function runScript(...args: string[]) {
  return execFileSync('npm', ['run', '-s', ...args], {
    cwd: resolve(__dirname, '../../..'),
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
}

const directory = mkdtempSync(join(tmpdir(), 'milecall-replay-'));
afterAll(() => rmSync(directory, { recursive: true }));

const coursePath = join(directory, 'course.json');
const routePath = getGeodataPath('routes', 'boston-marathon.gpx');
const tracePath = getGeodataPath('traces', 'boston-marathon-2016.csv');
const replayArgs = ['--trace', tracePath, '--course', coursePath, '--json'];

describe('the Boston Marathon recording, replayed on the output of course:build', () => {
  let report: Report;

  beforeAll(() => {
    writeFileSync(coursePath, runScript('course:build', '--prefix', 'server', '--', routePath));
    report = JSON.parse(runScript('replay', '--', ...replayArgs));
  });

  it('measures within 0.2% of a marathon', () => {
    expect(Math.abs(report.distanceM / MARATHON_M - 1)).toBeLessThan(0.002);
  });

  it('announces the four Newton hills', () => {
    const hills = report.callouts.filter(
      ({ kind, triggerDistM }) => kind === 'hill' && triggerDistM > 24_000 && triggerDistM < 34_000,
    );

    expect(hills).toHaveLength(4);
  });

  it('announces the last right and left', () => {
    const turns = report.callouts.filter(
      ({ kind, triggerDistM }) => kind === 'turn' && triggerDistM > 40_500,
    );

    expect(turns.map(({ text }) => text).join(' ')).toMatch(/Right turn.*the last turn, a left/);
  });

  it('is coached to the finish', () => {
    expect(report.state).toBe('finished');
    expect(report.callouts.at(-1)?.kind).toBe('finish');
  });

  it.each(COACH_IDS)('has only short lines without digits from the %s coach', (coachId) => {
    const options = `--coach ${coachId} --goal-sec 13500 --units mi --frequency high`.split(' ');
    const { callouts }: Report = JSON.parse(runReplay([...replayArgs, ...options]));

    expect(callouts.filter(({ text }) => !fitsInLine(text) || /\d/.test(text))).toEqual([]);
  });
});
