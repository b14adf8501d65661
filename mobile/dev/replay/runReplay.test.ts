import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { runUntil } from '../../test/coachRun';
import { buildCourse } from '../../test/fixtures/courses';
import { simulateRun } from '../simulation/simulateRun';
import type { Report } from './report';
import { runReplay } from './runReplay';

const directory = mkdtempSync(path.join(tmpdir(), 'replay-'));
afterAll(() => rmSync(directory, { recursive: true }));

function writeFile(name: string, content: string) {
  const filePath = path.join(directory, name);
  writeFileSync(filePath, content);
  return filePath;
}

const course = buildCourse({ distanceM: 2000, pois: [{ kind: 'water', distM: 800 }] });
const rows = simulateRun({ points: course.points, phases: [runUntil(2050)] });
const csvLines = rows.map(({ timestampMs, lat, lon }) => `${timestampMs},${lat},${lon}`);
const traceArgs = [
  '--trace',
  writeFile('run.csv', ['timestampMs,latitude,longitude', ...csvLines].join('\n')),
];
const raceArgs = [...traceArgs, '--course', writeFile('course.json', JSON.stringify(course))];

function getReport(...args: string[]): Report {
  return JSON.parse(runReplay([...args, '--json']));
}

describe('the replay command', () => {
  it('prints a transcript', () => {
    expect(runReplay(raceArgs)).toMatch(/2:0\d +0\.40 km +aid +Water in four hundred meters\./);
  });

  it('reports the totals and one progress row for each trace row', () => {
    const report = getReport(...raceArgs);

    expect(report).toMatchObject({ state: 'finished', distanceM: 2000 });
    expect(report.progress).toHaveLength(rows.length);
  });

  it('asks each question at its time', () => {
    const { callouts } = getReport(
      ...raceArgs,
      '--question',
      '90:pace',
      '--question',
      '30:next water',
    );

    expect(callouts.filter(({ intent }) => intent)).toMatchObject([
      { elapsedSec: 30, intent: 'next_aid' },
      { elapsedSec: 90, intent: 'pace' },
    ]);
  });

  it('reads a course that has only points and pois, with null for unknown values', () => {
    const minimal = { points: course.points, pois: [{ ...course.pois[0], fact: null }] };

    expect(
      runReplay([...traceArgs, '--course', writeFile('minimal.json', JSON.stringify(minimal))]),
    ).toContain('Water expected in');
  });

  it.each([
    [[], '--trace is missing'],
    [[...traceArgs, '--coach', 'mean'], '--coach is "mean"'],
    [[...traceArgs, '--goal-sec', '3:30'], '--goal-sec is "3:30"; expected a positive number'],
    [[...traceArgs, '--question', 'pace'], 'expected SEC:TEXT'],
    [[...traceArgs, '--question', '1:30:pace'], 'expected SEC:TEXT'],
    [[...traceArgs, '--goal-sec', '12600000'], 'seconds up to 86400'],
    [
      [...traceArgs, '--course', writeFile('route.gpx', '<gpx/>')],
      'route.gpx: expected a UTF-8 JSON file',
    ],
    [[...traceArgs, '--course', writeFile('empty.json', '{}')], 'empty.json: points:'],
  ])('names the cause of bad input, case %#', (args, message) => {
    expect(() => runReplay(args)).toThrow(message);
  });
});
