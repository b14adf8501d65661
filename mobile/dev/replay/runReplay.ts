import { createRun, type RunEvent } from '../../engine';
import { MS_PER_SEC } from '../../lib/units';
import { readTrace } from '../data/readTrace';
import { parseOptions } from './options';
import { readCourse } from './readCourse';
import { replayRun } from './replayRun';
import { buildReport, formatTranscript } from './report';

/** Returns the standard output of `npm run replay -- ...args`. */
export function runReplay(args: string[]): string {
  const options = parseOptions(args);
  const rows = readTrace(options.trace);
  const course = options.course === undefined ? null : readCourse(options.course);
  const startMs = rows[0]?.timestampMs ?? 0;
  const state = createRun({
    mode: course ? 'race' : 'quick',
    goalTimeSec: options['goal-sec'] ?? null,
    pacingStrategy: 'even',
    runWalk: null,
    settings: { coachId: options.coach, units: options.units, calloutFrequency: options.frequency },
    race: null,
    memory: [],
    seed: Math.abs(Math.round(startMs / MS_PER_SEC)),
  });
  const questions = options.question.map(({ elapsedSec, text }): RunEvent => ({
    type: 'question',
    text,
    timestampMs: startMs + elapsedSec * MS_PER_SEC,
  }));
  const events: RunEvent[] = [{ type: 'start', timestampMs: startMs }, ...questions];
  const replay = replayRun({ state, course, rows, events });
  const report = buildReport(replay, rows);
  return options.json ? JSON.stringify(report) : formatTranscript(report, replay);
}
